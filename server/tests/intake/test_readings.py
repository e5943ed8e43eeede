"""How a sequence of readings changes a printer's levels, issues and alerts."""

from datetime import UTC, datetime, timedelta

import pytest

from platen.issues.models import Issue
from platen.notifications.models import Notification


async def list_alert_titles(factory):
    notifications = await factory.list_rows(Notification)
    notifications.sort(key=lambda notification: notification.created_at)
    return [notification.title for notification in notifications]


async def test_reading_appears_in_printer_detail(printer, admin_client, send_reading):
    await send_reading(toner_pct=62, trays=[{"level": 200, "maxCapacity": 250}])

    detail = (await admin_client.get(f"/printers/{printer.id}")).json()

    assert (detail["tonerPct"], detail["paperPct"]) == (62, 80)
    assert detail["lastReadingAt"] is not None


async def test_unknown_and_irrelevant_levels_raise_no_alert(factory, send_reading):
    levels = [("toner", -2), ("toner", -3), ("toner", -61)]
    levels += [("wasteToner", 0), ("opc", 2), (None, 1)]

    result = await send_reading(
        supplies=[
            {"name": "Part\0", "type": supply_type, "level": level, "maxCapacity": 100}
            for supply_type, level in levels
        ],
        trays=[{"level": 0, "maxCapacity": 100}, {"level": 250, "maxCapacity": 500}],
    )

    assert (result["status"], result["tonerPct"]) == ("ok", None)
    assert await list_alert_titles(factory) == []


async def test_omitted_fields_change_nothing(send_reading):
    first_result = await send_reading(toner_pct=9, stateReasons=["media-jam"])

    assert await send_reading() == first_result


async def test_unchanged_reading_keeps_the_version(factory, printer, send_reading):
    await send_reading(toner_pct=9)
    await send_reading(toner_pct=9)

    assert (await factory.reload(printer)).version == printer.version + 1


async def test_level_fluctuating_around_15_is_one_report(factory, send_reading):
    for toner_pct in (14, 16, 14, 16):
        await send_reading(toner_pct)

    [issue] = await factory.list_rows(Issue)
    assert (issue.code, issue.state, issue.report_count) == ("toner_low", "open", 1)


@pytest.mark.parametrize(
    ("reading", "expected_status"),
    [
        ({"toner_pct": 20, "stateReasons": []}, "ok"),
        ({"toner_pct": 19, "stateReasons": []}, "attention"),
        ({"toner_pct": -3, "stateReasons": []}, "attention"),
        ({"toner_pct": 90, "stateReasons": ["toner-low"]}, "attention"),
        ({"toner_pct": 90}, "attention"),
    ],
)
async def test_supply_issue_resolves_at_20_percent_without_a_state_reason(
    send_reading, reading, expected_status
):
    await send_reading(toner_pct=9, stateReasons=["toner-low"])

    assert (await send_reading(**reading))["status"] == expected_status


async def test_depleted_supply_updates_the_issue_summary(factory, send_reading):
    await send_reading(toner_pct=9)
    await send_reading(toner_pct=0)

    [issue] = await factory.list_rows(Issue)
    assert issue.summary == "Toner empty"


async def test_depleted_supply_alerts_exactly_once_more(factory, send_reading):
    for toner_pct in (9, 5, 0, 0, 1, 0):
        await send_reading(toner_pct)

    assert await list_alert_titles(factory) == [
        "Issue reported: Toner low",
        "Issue reported: Toner empty",
    ]


async def test_reading_without_the_condition_resolves_its_issue(send_reading):
    await send_reading(stateReasons=["media-jam-error"])

    assert (await send_reading(stateReasons=["none"]))["status"] == "ok"


async def test_reading_does_not_resolve_a_linked_issue(
    factory, printer, admin, send_reading
):
    task = await factory.create_task(printer, admin)
    await factory.create_issue(
        printer, code="paper_jam", opened_by_reading=True, task_id=task.id
    )

    assert (await send_reading(stateReasons=["none"]))["openIssueCount"] == 1


async def test_reading_does_not_resolve_a_reported_issue(send_report, send_reading):
    await send_report(code="paper_jam")

    assert (await send_reading(stateReasons=["none"]))["openIssueCount"] == 1


@pytest.mark.parametrize(("minutes_ago", "expected_alert_count"), [(55, 0), (65, 1)])
async def test_returning_condition_alerts_only_after_an_hour(
    factory, printer, send_reading, minutes_ago, expected_alert_count
):
    resolved_at = datetime.now(UTC) - timedelta(minutes=minutes_ago)
    await factory.create_issue(
        printer, code="paper_jam", state="resolved", resolved_at=resolved_at
    )

    result = await send_reading(stateReasons=["media-jam"])

    assert result["openIssueCount"] == 1
    assert len(await list_alert_titles(factory)) == expected_alert_count


async def test_offline_state_reason_lasts_until_the_next_reading(send_reading):
    first_result = await send_reading(stateReasons=["shutdown"])
    second_result = await send_reading()

    assert (first_result["status"], second_result["status"]) == ("offline", "ok")


async def test_reading_opens_at_most_100_issues(send_reading):
    state_reasons = [f"vendor-{number}-error" for number in range(101)]

    assert (await send_reading(stateReasons=state_reasons))["openIssueCount"] == 100
