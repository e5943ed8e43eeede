"""The job that marks printers offline after their report timeout."""

from datetime import UTC, datetime, timedelta

import pytest

from platen.intake.offline_detection import mark_offline_printers
from platen.issues.models import Issue
from platen.notifications.models import Notification


async def run_job(session_factory):
    async with session_factory.begin() as session:
        await mark_offline_printers(session)


async def set_last_reading(factory, printer, minutes_ago=60, interval_seconds=60):
    await factory.update(
        printer,
        last_reading_at=datetime.now(UTC) - timedelta(minutes=minutes_ago),
        report_interval_seconds=interval_seconds,
    )


@pytest.mark.parametrize(
    ("interval_seconds", "minutes_ago", "expected_offline"),
    [
        (60, 14, False),
        (60, 16, True),
        (600, 29, False),
        (600, 31, True),
        (None, 10_000, False),
    ],
)
async def test_timeout_is_three_intervals_and_at_least_15_minutes(
    factory, session_factory, printer, interval_seconds, minutes_ago, expected_offline
):
    await set_last_reading(factory, printer, minutes_ago, interval_seconds)

    await run_job(session_factory)

    assert (await factory.reload(printer)).offline is expected_offline


async def test_report_interval_persists_when_a_reading_omits_it(
    factory, printer, send_reading
):
    await send_reading(reportIntervalSeconds=300)
    await send_reading()

    assert (await factory.reload(printer)).report_interval_seconds == 300


async def test_repeated_runs_leave_one_offline_issue(factory, session_factory, printer):
    await set_last_reading(factory, printer)

    await run_job(session_factory)
    await run_job(session_factory)

    assert [issue.code for issue in await factory.list_rows(Issue)] == ["offline"]
    assert (await factory.reload(printer)).open_issue_count == 1


async def test_retired_printer_is_skipped(factory, session_factory, printer):
    await set_last_reading(factory, printer)
    await factory.update(printer, retired=True)

    await run_job(session_factory)

    assert await factory.list_rows(Issue) == []


async def test_printers_of_one_run_share_a_notification_per_organization(
    factory, session_factory, organization, lead
):
    other_organization = await factory.create_organization()
    other_lead = await factory.create_user(other_organization, "lead")
    for owner in (organization, organization, other_organization):
        await set_last_reading(factory, await factory.create_printer(owner))

    await run_job(session_factory)

    notifications = await factory.list_rows(Notification)
    assert sorted((row.title, row.user_id) for row in notifications) == [
        ("2 printers went offline", lead.id),
        ("Issue reported: Printer offline", other_lead.id),
    ]


async def test_next_reading_returns_the_printer_to_ok(
    factory, session_factory, printer, send_reading
):
    await set_last_reading(factory, printer)
    await run_job(session_factory)

    assert (await send_reading())["status"] == "ok"
