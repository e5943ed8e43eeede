"""Which tasks, lists and actions each user gets through the task routes."""

import pytest

from tests.support.responses import get_error, get_item_ids
from tests.support.task_actions import fetch_task, send_action, send_assignment

ACTIONS = [
    "start",
    "pause",
    "complete",
    "release",
    "priority",
    "edit",
    "cancel",
    "note",
]


async def test_task_of_another_organization_is_404(admin_client, foreign_task):
    response = await admin_client.get(f"/tasks/{foreign_task.id}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_on_a_task_of_another_organization_is_404(
    admin_client, foreign_task, action
):
    response = await send_action(admin_client, foreign_task, action)

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("foreign_task")
@pytest.mark.parametrize("scope", ["available", "team", "history"])
async def test_lists_exclude_other_organizations(
    factory, admin_client, foreign_printer, foreign_user, scope
):
    await factory.create_task(foreign_printer, foreign_user, status="cancelled")

    assert get_item_ids(await admin_client.get(f"/tasks?scope={scope}")) == []


async def test_task_of_a_colleague_is_404_without_team_visibility(
    factory, organization, create_client, colleague, started_task
):
    await factory.update(organization, features=[])
    client = await create_client(colleague)

    response = await client.get(f"/tasks/{started_task.id}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_on_a_hidden_task_is_404(
    factory, organization, create_client, colleague, started_task, action
):
    await factory.update(organization, features=[])

    response = await send_action(await create_client(colleague), started_task, action)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("action", ["priority", "edit", "cancel"])
async def test_assignee_cannot_use_the_actions_of_a_lead(
    technician_client, started_task, action
):
    response = await send_action(technician_client, started_task, action)

    assert get_error(response) == (403, "forbidden")


async def test_technician_cannot_assign(technician_client, started_task, colleague):
    response = await send_assignment(technician_client, started_task, colleague)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("status", "action"),
    [("assigned", "start"), ("in_progress", "pause"), ("in_progress", "complete")],
)
async def test_only_the_assignee_starts_pauses_or_completes_a_task(
    factory, admin_client, started_task, status, action
):
    await factory.update(started_task, status=status)

    response = await send_action(admin_client, started_task, action)

    assert get_error(response) == (403, "forbidden")


async def test_technician_cannot_release_the_task_of_a_colleague(
    create_client, colleague, started_task
):
    client = await create_client(colleague)

    response = await send_action(client, started_task, "release")

    assert get_error(response) == (403, "forbidden")


async def test_former_assignee_with_an_outdated_copy_gets_a_version_conflict(
    lead_client, technician_client, started_task, colleague
):
    await send_assignment(lead_client, started_task, colleague)

    response = await send_action(technician_client, started_task, "complete")

    assert get_error(response) == (409, "version_conflict")


async def test_technician_cannot_list_the_team(technician_client):
    response = await technician_client.get("/tasks?scope=team")

    assert get_error(response) == (403, "forbidden")


async def test_available_is_forbidden_when_self_claim_is_off(
    factory, organization, technician_client
):
    await factory.update(organization, self_claim=False)

    response = await technician_client.get("/tasks?scope=available")

    assert get_error(response) == (403, "forbidden")


async def test_allowed_actions_follow_a_role_change_on_the_next_request(
    factory, technician, technician_client, open_task
):
    before = await fetch_task(technician_client, open_task)

    await factory.update(technician, role="lead")

    after = await fetch_task(technician_client, open_task)
    added_actions = set(after["allowedActions"]) - set(before["allowedActions"])
    assert added_actions == {"assign", "priority", "edit", "cancel"}
