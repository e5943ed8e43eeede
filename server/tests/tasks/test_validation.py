"""Invalid task input gets a field error and changes nothing."""

import pytest

from platen.tasks.models import Task
from tests.support.responses import get_error
from tests.support.task_actions import fetch_task, send_action, send_new_task


def format_test_id(value):
    return repr(value)[:20]


@pytest.mark.parametrize(
    ("action", "field", "value"),
    [
        ("complete", "resolution", ""),
        ("complete", "resolution", " \n\t    "),
        ("complete", "resolution", "  done  "),
        ("complete", "resolution", "x" * 1001),
        ("complete", "resolution", "Fixed\0it"),
        ("complete", "resolution", None),
        ("note", "text", "  "),
        ("note", "text", "x" * 1001),
        ("note", "text", "a\0"),
        ("note", "id", "note-1"),
        ("note", "queuedAt", "0001-01-01T00:00:00+14:00"),
        ("cancel", "reason", "x" * 1001),
        ("cancel", "reason", "\0"),
        ("priority", "priority", "highest"),
        ("assign", "assigneeId", "42"),
        ("edit", "title", None),
        ("edit", "title", "ab"),
        ("edit", "description", None),
        ("edit", "type", None),
        ("edit", "issueIds", None),
        ("edit", "priority", "low"),
        ("pause", "version", None),
        ("pause", "version", -1),
        ("pause", "version", 2**31),
    ],
    ids=format_test_id,
)
async def test_invalid_action_field_changes_nothing(
    factory, printer, lead, lead_client, action, field, value
):
    task = await factory.create_task(printer, lead, lead, status="in_progress")
    before = await fetch_task(lead_client, task)

    response = await send_action(lead_client, task, action, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == [field]
    assert await fetch_task(lead_client, task) == before


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1042"),
        ("printerId", None),
        ("title", " ab "),
        ("title", "x" * 121),
        ("title", "Jam\0"),
        ("description", "x" * 2001),
        ("type", "cleaning"),
        ("dueAt", "2027-03-01T09:00:00"),
        ("dueAt", "9999-12-31T23:59:59-12:00"),
    ],
    ids=format_test_id,
)
async def test_invalid_new_task_is_not_stored(
    factory, lead_client, printer, field, value
):
    response = await send_new_task(lead_client, printer, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == [field]
    assert await factory.list_rows(Task) == []


async def test_longest_text_is_stored_unchanged(lead_client, printer):
    fields = {"title": "🖨" * 120, "description": "<b>'%\\é" * 285 + "12345"}

    task = (await send_new_task(lead_client, printer, **fields)).json()

    assert {name: task[name] for name in fields} == fields


async def test_lone_surrogate_is_refused(lead_client, open_task):
    response = await lead_client.post(
        f"/tasks/{open_task.id}/cancel",
        content=rb'{"version": 1, "reason": "Half an emoji \ud83d"}',
        headers={"Content-Type": "application/json"},
    )

    assert list(response.json()["fieldErrors"]) == ["reason"]


@pytest.mark.parametrize(
    "path",
    [
        "/tasks/1042",
        "/tasks",
        "/tasks?scope=all",
        "/tasks?scope=history&limit=0",
        "/tasks?scope=history&limit=201",
        "/tasks?scope=history&cursor=abc",
        "/tasks?scope=history&cursor=é",
        "/tasks?scope=history&closedFrom=yesterday",
        "/tasks?scope=history&printerId=7",
    ],
)
async def test_malformed_path_or_query_is_refused(lead_client, path):
    assert get_error(await lead_client.get(path)) == (422, "validation_failed")
