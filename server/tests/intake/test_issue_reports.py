"""POST /intake/issues."""

import asyncio

import pytest

from platen.issues import service
from platen.issues.models import Issue
from platen.notifications.models import Notification
from tests.support.responses import get_error


async def test_kiosk_key_reports_as_kiosk(send_report):
    response = await send_report()

    assert (response.status_code, response.json()["source"]) == (201, "kiosk")


async def test_organization_key_reports_as_staff(create_intake_client, printer):
    staff_client = await create_intake_client()

    response = await staff_client.post(
        "/intake/issues", json={"serial": printer.serial, "summary": "Smudged pages"}
    )

    assert response.json()["source"] == "staff"


async def test_serial_matches_regardless_of_case_and_spaces(send_report, printer):
    response = await send_report(serial=" ab-12 ")

    assert response.json()["printerId"] == str(printer.id)


async def test_100_concurrent_identical_reports_leave_one_issue(factory, send_report):
    await asyncio.gather(*(send_report() for _ in range(100)))

    assert [issue.report_count for issue in await factory.list_rows(Issue)] == [100]


@pytest.mark.parametrize(
    ("first", "second", "expected_report_count"),
    [
        ({"summary": "Paper jam"}, {"summary": " PAPER  jam "}, 2),
        ({"code": "E-41"}, {"code": " e-41", "summary": "Other wording"}, 2),
        ({"code": 41}, {"code": "41"}, 2),
        ({"code": ""}, {"code": None}, 2),
        ({"code": "e-41"}, {"code": "e-42"}, 1),
        ({"code": "e-41"}, {}, 1),
        ({"summary": "Paper jam"}, {"summary": "Paper torn"}, 1),
    ],
)
async def test_reports_match_by_code_or_else_by_summary(
    send_report, first, second, expected_report_count
):
    await send_report(**first)

    response = await send_report(**second)

    assert response.json()["reportCount"] == expected_report_count


async def test_repeated_report_updates_only_the_last_report_time(factory, send_report):
    await send_report()
    [original] = await factory.list_rows(Issue)

    await send_report()

    repeated = await factory.reload(original)
    assert repeated.reported_at == original.reported_at
    assert repeated.last_reported_at > original.last_reported_at


async def test_repeated_report_alerts_no_one(factory, send_report):
    await send_report()
    await send_report()

    assert len(await factory.list_rows(Notification)) == 1


async def test_repeated_report_does_not_name_the_linked_task(
    factory, printer, admin, send_report
):
    task = await factory.create_task(printer, admin)
    issue = await factory.create_issue(printer, task_id=task.id)

    body = (await send_report(summary=issue.summary)).json()

    assert (body["state"], body["taskId"]) == ("linked", None)


async def test_report_after_resolution_opens_a_new_issue(factory, printer, send_report):
    await factory.create_issue(printer, code="e-41", state="resolved")

    body = (await send_report(code="e-41")).json()

    assert (body["state"], body["reportCount"]) == ("open", 1)


@pytest.mark.parametrize(
    ("code", "expected"), [("second", (422, "quota_exceeded")), ("first", (201, None))]
)
async def test_issue_limit_applies_only_to_a_new_issue(
    send_report, monkeypatch, code, expected
):
    monkeypatch.setattr(service, "MAX_OPEN_ISSUES_PER_PRINTER", 1)
    await send_report(code="first")

    assert get_error(await send_report(code=code)) == expected


@pytest.mark.parametrize("summary", [" a ", "x" * 201, "Paper\0jam", None])
async def test_invalid_summary_is_named_in_the_error(send_report, summary):
    response = await send_report(summary=summary)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == ["summary"]
