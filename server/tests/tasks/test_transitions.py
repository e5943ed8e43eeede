"""Every pair of status and action, and what each change records."""

import pytest

from platen.tasks.models import TaskStatus
from tests.support.responses import get_error
from tests.support.task_actions import (
    fetch_task,
    send_action,
    send_new_task,
)

ACTIVE_STATUSES = ["assigned", "in_progress", "paused"]
UNCLOSED_STATUSES = ["open", *ACTIVE_STATUSES]
SAME_STATUS = {status: status for status in UNCLOSED_STATUSES}
TRANSITIONS = {
    "claim": {"open": "assigned"},
    "assign": dict.fromkeys(UNCLOSED_STATUSES, "assigned"),
    "start": {"assigned": "in_progress", "paused": "in_progress"},
    "pause": {"in_progress": "paused"},
    "complete": {"in_progress": "completed"},
    "release": dict.fromkeys(ACTIVE_STATUSES, "open"),
    "priority": SAME_STATUS,
    "edit": SAME_STATUS,
    "cancel": dict.fromkeys(UNCLOSED_STATUSES, "cancelled"),
}
VALID_PAIRS = [
    (status, action) for action in TRANSITIONS for status in TRANSITIONS[action]
]
# Claiming an active task has its own outcomes, which test_claim.py covers.
INVALID_PAIRS = [
    (status, action)
    for action in TRANSITIONS
    for status in UNCLOSED_STATUSES
    if action != "claim" and status not in TRANSITIONS[action]
]


@pytest.fixture
async def task(factory, printer, lead, status):
    """The lead's own task, so that only its status limits the lead's actions."""
    assignee = None if status == "open" else lead
    return await factory.create_task(
        printer, lead, assignee, status=TaskStatus(status), version=4
    )


@pytest.fixture
def request_action(lead_client, task, colleague):
    def request_action(action, **fields):
        if action == "assign":
            fields["assigneeId"] = str(colleague.id)
        return send_action(lead_client, task, action, **fields)

    return request_action


@pytest.mark.parametrize(("status", "action"), VALID_PAIRS)
async def test_valid_action_sets_status_and_increments_version(
    lead_client, task, request_action, status, action
):
    response = await request_action(action)

    stored = await fetch_task(lead_client, task)
    assert response.json() == stored
    assert (stored["status"], stored["version"]) == (TRANSITIONS[action][status], 5)


@pytest.mark.parametrize(("status", "action"), INVALID_PAIRS)
async def test_invalid_transition_changes_nothing(
    lead_client, task, request_action, action
):
    before = await fetch_task(lead_client, task)

    response = await request_action(action)

    assert get_error(response) == (409, "invalid_transition")
    assert await fetch_task(lead_client, task) == before


@pytest.mark.parametrize("status", ["completed", "cancelled"])
@pytest.mark.parametrize("action", [*TRANSITIONS, "note"])
async def test_closed_task_is_final(lead_client, task, request_action, action):
    before = await fetch_task(lead_client, task)

    response = await request_action(action)

    assert get_error(response) == (409, "task_closed")
    assert await fetch_task(lead_client, task) == before


@pytest.mark.parametrize(("status", "action"), [*VALID_PAIRS, ("assigned", "note")])
async def test_stale_version_changes_nothing(lead_client, task, request_action, action):
    before = await fetch_task(lead_client, task)

    response = await request_action(action, version=3)

    assert get_error(response) == (409, "version_conflict")
    assert await fetch_task(lead_client, task) == before


@pytest.mark.parametrize(
    ("status", "action", "expected_action", "expected_kind"),
    [
        ("open", "claim", "claim", "assignment"),
        ("open", "assign", "assign", "assignment"),
        ("assigned", "release", "release", "assignment"),
        ("assigned", "start", "start", "status_change"),
        ("paused", "start", "resume", "status_change"),
        ("in_progress", "pause", "pause", "status_change"),
        ("in_progress", "complete", "complete", "status_change"),
        ("assigned", "priority", "priority", "status_change"),
        ("assigned", "edit", "edit", "status_change"),
        ("assigned", "cancel", "cancel", "status_change"),
    ],
)
async def test_change_appends_one_timeline_entry(
    lead, request_action, action, expected_action, expected_kind
):
    task = (await request_action(action)).json()

    [entry] = task["notes"]
    expected = {
        "action": expected_action,
        "kind": expected_kind,
        "authorId": str(lead.id),
        "authorName": lead.display_name,
        "taskVersion": task["version"],
        "assigneeId": task["assigneeId"],
        "assigneeName": task["assigneeName"],
        "priority": "high" if action == "priority" else None,
    }
    assert {name: entry[name] for name in expected} == expected


@pytest.mark.parametrize("status", ["assigned"])
async def test_repeated_action_is_a_version_conflict(request_action):
    await request_action("start")

    assert get_error(await request_action("start")) == (409, "version_conflict")


async def test_timeline_lists_changes_oldest_first(
    lead_client, technician_client, printer
):
    task = (await send_new_task(lead_client, printer)).json()

    for action in ["claim", "start", "pause", "start", "complete"]:
        response = await technician_client.post(
            f"/tasks/{task['id']}/{action}",
            json={"version": task["version"], "resolution": "Cleared the jam"},
        )
        task = response.raise_for_status().json()

    actions = [entry["action"] for entry in task["notes"]]
    assert actions == ["create", "claim", "start", "pause", "resume", "complete"]


async def test_setting_the_current_priority_keeps_the_version(lead_client, open_task):
    response = await send_action(lead_client, open_task, "priority", priority="normal")

    assert response.json()["version"] == open_task.version
