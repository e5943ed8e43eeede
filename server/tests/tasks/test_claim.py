"""Claiming a task, and the order of its checks."""

import pytest

from platen.tasks.models import TaskStatus
from tests.support.responses import format_ids, get_error, get_item_ids
from tests.support.task_actions import send_action

ACTIVE_STATUSES = [TaskStatus.ASSIGNED, TaskStatus.IN_PROGRESS, TaskStatus.PAUSED]


async def test_claim_moves_task_from_available_to_mine(technician_client, open_task):
    await send_action(technician_client, open_task, "claim")

    mine = await technician_client.get("/tasks?scope=mine")
    available = await technician_client.get("/tasks?scope=available")
    assert (get_item_ids(mine), get_item_ids(available)) == (format_ids(open_task), [])


async def test_claim_is_forbidden_when_self_claim_is_off(
    factory, organization, lead_client, open_task
):
    await factory.update(organization, self_claim=False)

    response = await send_action(lead_client, open_task, "claim")

    assert get_error(response) == (403, "forbidden")


async def test_claim_is_forbidden_even_if_the_setting_hides_the_task(
    factory, organization, technician_client, open_task
):
    await factory.update(organization, self_claim=False, features=[])

    response = await send_action(technician_client, open_task, "claim")

    assert get_error(response) == (403, "forbidden")


async def test_organization_is_checked_before_self_claim(
    factory, organization, technician_client, foreign_task
):
    await factory.update(organization, self_claim=False)

    response = await send_action(technician_client, foreign_task, "claim")

    assert get_error(response) == (404, "not_found")


async def test_claim_retried_after_a_lost_response_succeeds_at_the_limit(
    factory, organization, technician_client, open_task
):
    await factory.update(organization, max_active_per_tech=1)
    first = await send_action(technician_client, open_task, "claim")

    retry = await send_action(technician_client, open_task, "claim")

    assert (retry.status_code, retry.json()) == (200, first.json())


@pytest.mark.parametrize("status", ACTIVE_STATUSES)
async def test_claim_of_own_task_changes_nothing(
    factory, printer, lead, technician, technician_client, status
):
    task = await factory.create_task(printer, lead, technician, status=status)

    body = (await send_action(technician_client, task, "claim")).json()

    assert (body["status"], body["version"]) == (status, task.version)


@pytest.mark.parametrize("status", ACTIVE_STATUSES)
async def test_lost_claim_is_409_even_if_the_task_is_no_longer_visible(
    factory, organization, printer, lead, colleague, technician_client, status
):
    await factory.update(organization, features=[])
    task = await factory.create_task(printer, lead, colleague, status=status, version=2)

    response = await send_action(technician_client, task, "claim", version=1)

    assert get_error(response) == (409, "task_already_claimed")


async def test_claim_at_the_limit_leaves_the_task_open(
    factory, printer, lead, technician, technician_client, open_task
):
    for status in [*ACTIVE_STATUSES, TaskStatus.ASSIGNED, TaskStatus.PAUSED]:
        await factory.create_task(printer, lead, technician, status=status)

    response = await send_action(technician_client, open_task, "claim")

    assert get_error(response) == (422, "task_limit_reached")
    assert response.json()["message"].startswith("Task limit reached")
    assert (await factory.reload(open_task)).status is TaskStatus.OPEN


@pytest.mark.usefixtures("started_task")
async def test_version_is_checked_before_the_limit(
    factory, organization, technician_client, open_task
):
    await factory.update(organization, max_active_per_tech=1)

    response = await send_action(technician_client, open_task, "claim", version=7)

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize("status", [TaskStatus.COMPLETED, TaskStatus.CANCELLED])
async def test_closed_task_does_not_count_toward_the_limit(
    factory, organization, printer, lead, lead_client, open_task, status
):
    await factory.update(organization, max_active_per_tech=1)
    await factory.create_task(printer, lead, lead, status=status)

    response = await send_action(lead_client, open_task, "claim")

    assert response.status_code == 200
