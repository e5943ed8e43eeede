"""Assigning and releasing a task."""

from datetime import UTC, datetime

import pytest

from tests.support.responses import get_error
from tests.support.task_actions import send_action, send_assignment


async def test_reassignment_names_the_new_assignee(
    lead_client, started_task, colleague
):
    task = (await send_assignment(lead_client, started_task, colleague)).json()

    assert task["assigneeId"] == str(colleague.id)
    assert task["assigneeName"] == colleague.display_name


async def test_assigning_to_the_current_assignee_is_refused(
    lead_client, started_task, technician
):
    response = await send_assignment(lead_client, started_task, technician)

    assert get_error(response) == (409, "invalid_transition")


@pytest.mark.parametrize("role", ["technician", "lead", "admin"])
async def test_limit_applies_to_every_role(
    factory, organization, printer, lead_client, open_task, role
):
    await factory.update(organization, max_active_per_tech=1)
    assignee = await factory.create_user(organization, role)
    await factory.create_task(printer, assignee, assignee)

    response = await send_assignment(lead_client, open_task, assignee)

    assert get_error(response) == (422, "task_limit_reached")


async def test_assigning_to_a_disabled_user_is_a_field_error(
    factory, lead_client, open_task, colleague
):
    await factory.update(colleague, active=False)

    response = await send_assignment(lead_client, open_task, colleague)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == ["assigneeId"]


async def test_assigning_to_a_deleted_user_is_404(
    factory, lead_client, open_task, colleague
):
    await factory.update(colleague, active=False, deleted_at=datetime.now(UTC))

    response = await send_assignment(lead_client, open_task, colleague)

    assert get_error(response) == (404, "not_found")


async def test_lead_releases_the_task_of_another_user(lead_client, started_task):
    task = (await send_action(lead_client, started_task, "release")).json()

    assert (task["status"], task["assigneeId"]) == ("open", None)


async def test_release_that_hides_the_task_returns_it_without_actions(
    factory, organization, technician_client, started_task
):
    await factory.update(organization, self_claim=False, features=[])

    task = (await send_action(technician_client, started_task, "release")).json()

    assert (task["status"], task["allowedActions"]) == ("open", [])
