"""What completing and cancelling do to the task, its issues and its printer."""

from datetime import UTC, datetime

import pytest

from platen.issues.models import IssueState
from tests.support.responses import get_error
from tests.support.task_actions import send_action


async def test_completion_stores_the_trimmed_resolution(
    technician_client, started_task
):
    response = await send_action(
        technician_client, started_task, "complete", resolution="  Fixed\n"
    )

    assert response.json()["resolution"] == "Fixed"


async def test_completion_time_is_the_closing_and_service_time(
    technician_client, started_task
):
    start_time = datetime.now(UTC)

    task = (await send_action(technician_client, started_task, "complete")).json()

    assert datetime.fromisoformat(task["completedAt"]) >= start_time
    assert task["completedAt"] == task["closedAt"] == task["printer"]["lastServicedAt"]


async def test_completion_resolves_only_linked_issues(
    factory, technician_client, printer, started_task
):
    linked = await factory.create_issue(printer, task_id=started_task.id)
    unlinked = await factory.create_issue(printer)

    await send_action(technician_client, started_task, "complete")

    assert (await factory.reload(linked)).state is IssueState.RESOLVED
    assert (await factory.reload(unlinked)).state is IssueState.OPEN


@pytest.mark.parametrize(
    ("printer_columns", "expected_status"),
    [({}, "ok"), ({"offline": True}, "offline"), ({"retired": True}, "retired")],
)
async def test_printer_status_after_its_last_issue_is_completed(
    factory, technician_client, printer, started_task, printer_columns, expected_status
):
    await factory.update(printer, **printer_columns)
    await factory.create_issue(printer, task_id=started_task.id)

    task = (await send_action(technician_client, started_task, "complete")).json()

    assert task["printer"]["status"] == expected_status
    assert task["printer"]["openIssueCount"] == 0


async def test_completing_a_supply_issue_clears_that_level(
    factory, technician_client, printer, started_task
):
    await factory.update(printer, toner_pct=4, paper_pct=60)
    await factory.create_issue(printer, task_id=started_task.id, code="toner_low")

    task = (await send_action(technician_client, started_task, "complete")).json()

    assert (task["printer"]["tonerPct"], task["printer"]["paperPct"]) == (None, 60)


async def test_cancellation_keeps_the_assignee(lead_client, technician, started_task):
    response = await send_action(lead_client, started_task, "cancel")

    assert response.json()["assigneeId"] == str(technician.id)


@pytest.mark.parametrize(
    ("reason", "expected"), [(" Duplicate ", "Duplicate"), ("  ", None), (None, None)]
)
async def test_cancellation_reason_is_optional(
    lead_client, open_task, reason, expected
):
    response = await send_action(lead_client, open_task, "cancel", reason=reason)

    assert response.json()["cancelReason"] == expected


async def test_cancellation_returns_linked_issues_to_open(
    factory, lead_client, printer, open_task
):
    issue = await factory.create_issue(printer, task_id=open_task.id)

    await send_action(lead_client, open_task, "cancel")

    stored = await factory.reload(issue)
    assert (stored.state, stored.task_id) == (IssueState.OPEN, None)


async def test_closed_task_of_a_deleted_printer_is_still_final(
    factory, lead, lead_client, printer
):
    task = await factory.create_task(printer, lead, status="cancelled")
    await factory.update(printer, deleted_at=datetime.now(UTC))

    response = await send_action(lead_client, task, "cancel")

    assert get_error(response) == (409, "task_closed")
