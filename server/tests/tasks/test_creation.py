"""POST /tasks."""

from uuid import uuid4

import pytest

from platen.issues.models import IssueState
from platen.tasks import creation
from platen.tasks.models import Task
from tests.support.responses import format_ids, get_error, get_item_ids
from tests.support.task_actions import send_new_task


async def test_new_task_appears_in_available(lead_client, technician_client, printer):
    response = await send_new_task(lead_client, printer)

    assert response.status_code == 201
    available = await technician_client.get("/tasks?scope=available")
    assert get_item_ids(available) == [response.json()["id"]]


async def test_text_is_trimmed(lead_client, printer):
    response = await send_new_task(
        lead_client, printer, title="  Tray 2 jams ", description="\nFirst\nSecond\n"
    )

    assert response.json()["title"] == "Tray 2 jams"
    assert response.json()["description"] == "First\nSecond"


async def test_due_date_keeps_its_instant(lead_client, printer):
    response = await send_new_task(lead_client, printer, dueAt="2027-03-01T09:00+05:30")

    assert response.json()["dueAt"] == "2027-03-01T03:30:00Z"


async def test_task_created_with_an_assignee_is_assigned(
    lead_client, printer, technician
):
    response = await send_new_task(lead_client, printer, assigneeId=str(technician.id))

    task = response.json()
    assert (task["status"], task["assigneeId"]) == ("assigned", str(technician.id))


@pytest.mark.usefixtures("started_task")
async def test_assignee_at_the_limit_is_refused(
    factory, organization, lead_client, printer, technician
):
    await factory.update(organization, max_active_per_tech=1)

    response = await send_new_task(lead_client, printer, assigneeId=str(technician.id))

    assert get_error(response) == (422, "task_limit_reached")


async def test_each_organization_numbers_its_own_tasks(
    factory, create_client, lead_client, printer, foreign_organization, foreign_printer
):
    foreign_lead = await factory.create_user(foreign_organization, "lead")

    responses = [
        await send_new_task(lead_client, printer),
        await send_new_task(await create_client(foreign_lead), foreign_printer),
        await send_new_task(lead_client, printer),
    ]

    task_numbers = [response.json()["taskNumber"] for response in responses]
    assert task_numbers == [1001, 1001, 1002]


async def test_retry_returns_the_stored_task(factory, lead_client, printer):
    issue = await factory.create_issue(printer)
    fields = {"id": str(uuid4()), "issueIds": format_ids(issue)}
    first = await send_new_task(lead_client, printer, **fields)

    retry = await send_new_task(lead_client, printer, **fields)

    assert (retry.status_code, retry.json()) == (201, first.json())


async def test_id_of_another_creator_conflicts(admin_client, printer, open_task):
    response = await send_new_task(admin_client, printer, id=str(open_task.id))

    assert get_error(response) == (409, "id_conflict")


async def test_id_of_another_organization_conflicts(lead_client, printer, foreign_task):
    response = await send_new_task(lead_client, printer, id=str(foreign_task.id))

    assert get_error(response) == (409, "id_conflict")


async def test_retired_printer_accepts_no_task(factory, lead_client, printer):
    await factory.update(printer, retired=True)

    response = await send_new_task(lead_client, printer)

    assert get_error(response) == (409, "printer_retired")


async def test_issues_become_linked(factory, lead_client, printer):
    issues = [await factory.create_issue(printer) for _ in range(2)]

    response = await send_new_task(lead_client, printer, issueIds=format_ids(*issues))

    task = response.json()
    assert task["issueIds"] == format_ids(*issues)
    assert [issue["state"] for issue in task["issues"]] == ["linked", "linked"]


async def test_issue_linked_to_another_task_is_refused(
    factory, lead_client, printer, open_task
):
    issue = await factory.create_issue(printer, task_id=open_task.id)

    response = await send_new_task(lead_client, printer, issueIds=format_ids(issue))

    assert get_error(response) == (409, "issue_not_open")


async def test_refused_issue_leaves_no_task(factory, lead_client, printer):
    issue = await factory.create_issue(printer, state=IssueState.RESOLVED)

    response = await send_new_task(lead_client, printer, issueIds=format_ids(issue))

    assert get_error(response) == (409, "issue_not_open")
    assert await factory.list_rows(Task) == []


async def test_issue_of_another_printer_is_refused(
    factory, organization, lead_client, printer
):
    issue = await factory.create_issue(await factory.create_printer(organization))

    response = await send_new_task(lead_client, printer, issueIds=format_ids(issue))

    assert get_error(response) == (422, "validation_failed")


async def test_quota_counts_only_tasks_that_are_not_closed(
    monkeypatch, factory, lead, lead_client, printer
):
    monkeypatch.setattr(creation, "MAX_UNCLOSED_TASKS", 1)
    await factory.create_task(printer, lead, status="cancelled")

    outcomes = [get_error(await send_new_task(lead_client, printer)) for _ in range(2)]

    assert outcomes == [(201, None), (422, "quota_exceeded")]
