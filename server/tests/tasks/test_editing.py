"""PATCH /tasks/:id."""

from datetime import UTC, datetime

from platen.issues.models import IssueState
from tests.support.responses import format_ids, get_error
from tests.support.task_actions import fetch_task, send_action


async def test_edit_changes_only_the_included_fields(
    factory, lead_client, printer, open_task
):
    await factory.update(open_task, due_at=datetime.now(UTC), description="Tray 2")
    await factory.create_issue(printer, task_id=open_task.id)
    before = await fetch_task(lead_client, open_task)

    after = (await send_action(lead_client, open_task, "edit", type="support")).json()

    changed_fields = {name for name in after if after[name] != before[name]}
    assert changed_fields == {"title", "type", "version", "updatedAt", "notes"}


async def test_null_clears_the_due_date(factory, lead_client, open_task):
    await factory.update(open_task, due_at=datetime.now(UTC))

    response = await send_action(lead_client, open_task, "edit", dueAt=None)

    assert response.json()["dueAt"] is None


async def test_edit_without_a_difference_keeps_the_version(lead_client, open_task):
    response = await send_action(
        lead_client, open_task, "edit", title=open_task.title, issueIds=[], dueAt=None
    )

    assert response.json()["version"] == open_task.version


async def test_linking_an_issue_increments_the_version(
    factory, lead_client, printer, open_task
):
    issue = await factory.create_issue(printer)

    response = await send_action(
        lead_client,
        open_task,
        "edit",
        title=open_task.title,
        issueIds=format_ids(issue),
    )

    assert response.json()["version"] == open_task.version + 1


async def test_edit_replaces_the_linked_issues(
    factory, lead_client, printer, open_task
):
    removed = await factory.create_issue(printer, task_id=open_task.id)
    kept = await factory.create_issue(printer, task_id=open_task.id)
    added = await factory.create_issue(printer)

    response = await send_action(
        lead_client, open_task, "edit", issueIds=format_ids(kept, added, added)
    )

    assert response.json()["issueIds"] == format_ids(kept, added)
    assert (await factory.reload(removed)).state is IssueState.OPEN


async def test_refused_issue_rolls_back_the_whole_edit(
    factory, lead_client, printer, open_task
):
    await factory.create_issue(printer, task_id=open_task.id)
    resolved = await factory.create_issue(printer, state=IssueState.RESOLVED)
    before = await fetch_task(lead_client, open_task)

    response = await send_action(
        lead_client, open_task, "edit", issueIds=format_ids(resolved)
    )

    assert get_error(response) == (409, "issue_not_open")
    assert await fetch_task(lead_client, open_task) == before
