"""POST /tasks/:id/notes, sent directly and from the offline queue."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.responses import get_error
from tests.support.task_actions import fetch_task, send_action, send_assignment

QUEUED_AT = "2020-05-01T08:00:00Z"


async def test_note_is_appended_without_a_new_version(technician_client, started_task):
    response = await send_action(technician_client, started_task, "note", text=" Hi ")

    entry = response.json()
    assert response.status_code == 201
    assert (entry["kind"], entry["action"], entry["text"]) == ("note", None, "Hi")
    task = await fetch_task(technician_client, started_task)
    assert (task["notes"], task["version"]) == ([entry], started_task.version)


async def test_notes_keep_their_order(technician_client, started_task):
    texts = [f"Note {index}" for index in range(20)]

    for text in texts:
        await send_action(
            technician_client, started_task, "note", text=text, queuedAt=QUEUED_AT
        )

    task = await fetch_task(technician_client, started_task)
    assert [entry["text"] for entry in task["notes"]] == texts


async def test_retry_returns_the_stored_note_after_the_task_closed(
    technician_client, lead_client, started_task
):
    note_id = str(uuid4())
    first = await send_action(technician_client, started_task, "note", id=note_id)
    await send_action(lead_client, started_task, "cancel")

    retry = await send_action(technician_client, started_task, "note", id=note_id)

    assert (retry.status_code, retry.json()) == (201, first.json())


async def test_id_of_another_author_conflicts(
    technician_client, lead_client, started_task
):
    note = (await send_action(lead_client, started_task, "note")).json()

    response = await send_action(technician_client, started_task, "note", id=note["id"])

    assert get_error(response) == (409, "id_conflict")


async def test_id_of_a_note_on_another_task_conflicts(
    lead_client, started_task, open_task
):
    note = (await send_action(lead_client, started_task, "note")).json()

    response = await send_action(lead_client, open_task, "note", id=note["id"])

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize("intervening_action", ["priority", "cancel"])
async def test_queued_note_is_accepted_after_the_task_changed(
    technician_client, lead_client, started_task, intervening_action
):
    await send_action(lead_client, started_task, intervening_action)

    response = await send_action(
        technician_client, started_task, "note", queuedAt=QUEUED_AT
    )

    assert (response.status_code, response.json()["taskVersion"]) == (201, 2)


async def test_queued_note_is_created_at_the_server_time(
    technician_client, started_task
):
    start_time = datetime.now(UTC)

    response = await send_action(
        technician_client, started_task, "note", queuedAt=QUEUED_AT
    )

    assert response.json()["queuedAt"] == QUEUED_AT
    assert datetime.fromisoformat(response.json()["createdAt"]) >= start_time


@pytest.mark.parametrize(
    ("queued_at", "expected"), [(QUEUED_AT, (201, None)), (None, (404, "not_found"))]
)
async def test_former_assignee_who_cannot_view_the_task_sends_only_queued_notes(
    factory,
    organization,
    technician_client,
    lead_client,
    open_task,
    colleague,
    queued_at,
    expected,
):
    await factory.update(organization, features=[])
    await send_action(technician_client, open_task, "claim")
    await send_assignment(lead_client, await factory.reload(open_task), colleague)

    response = await send_action(
        technician_client, await factory.reload(open_task), "note", queuedAt=queued_at
    )

    assert get_error(response) == expected


async def test_queued_note_is_404_for_a_user_never_assigned_to_the_hidden_task(
    factory, organization, create_client, colleague, started_task
):
    await factory.update(organization, features=[])
    client = await create_client(colleague)

    response = await send_action(client, started_task, "note", queuedAt=QUEUED_AT)

    assert get_error(response) == (404, "not_found")


async def test_queued_note_is_404_for_another_organization(lead_client, foreign_task):
    response = await send_action(lead_client, foreign_task, "note", queuedAt=QUEUED_AT)

    assert get_error(response) == (404, "not_found")
