"""Simultaneous requests, each in its own transaction on a pooled connection."""

import asyncio
from collections import Counter
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from platen.database import POOL_SIZE
from platen.locks import lock_task, lock_user
from platen.tasks.models import Task, TaskNote
from tests.support.responses import format_ids, get_error
from tests.support.task_actions import send_action, send_assignment, send_new_task
from tests.support.waiting import wait_for_blocked_connections


@pytest.fixture(autouse=True)
async def open_pool_connections(client):
    """Keeps one concurrent request from finishing while the others still connect."""
    await asyncio.gather(*(client.get("/health") for _ in range(POOL_SIZE)))


async def count_outcomes(requests):
    return Counter(map(get_error, await asyncio.gather(*requests)))


async def test_one_of_20_simultaneous_claims_wins(
    factory, organization, create_client, open_task
):
    users = [await factory.create_user(organization) for _ in range(20)]
    clients = [await create_client(user) for user in users]

    outcomes = await count_outcomes(
        send_action(client, open_task, "claim") for client in clients
    )

    assert outcomes == {(200, None): 1, (409, "task_already_claimed"): 19}
    assert len(await factory.list_rows(TaskNote)) == 1


async def test_user_with_4_of_5_tasks_who_claims_10_ends_with_5(
    factory, printer, lead, technician, technician_client
):
    for _ in range(4):
        await factory.create_task(printer, lead, technician)
    tasks = [await factory.create_task(printer, lead) for _ in range(10)]

    outcomes = await count_outcomes(
        send_action(technician_client, task, "claim") for task in tasks
    )

    assert outcomes == {(200, None): 1, (422, "task_limit_reached"): 9}
    assert len(await factory.list_rows(Task, Task.assignee_id == technician.id)) == 5


async def test_claim_assign_and_create_together_keep_the_limit(
    factory, printer, lead, technician, technician_client, lead_client
):
    requests = []
    for _ in range(6):
        tasks = [await factory.create_task(printer, lead) for _ in range(2)]
        requests += [
            send_action(technician_client, tasks[0], "claim"),
            send_assignment(lead_client, tasks[1], technician),
            send_new_task(lead_client, printer, assigneeId=str(technician.id)),
        ]

    outcomes = await count_outcomes(requests)

    assert outcomes[422, "task_limit_reached"] == 13
    assert len(await factory.list_rows(Task, Task.assignee_id == technician.id)) == 5


async def test_simultaneous_retries_of_one_claim_all_succeed(
    factory, technician_client, open_task
):
    outcomes = await count_outcomes(
        send_action(technician_client, open_task, "claim") for _ in range(5)
    )

    assert outcomes == {(200, None): 5}
    assert (await factory.reload(open_task)).version == 2


async def test_deletion_releases_the_task_of_a_claim_in_flight(
    factory, session_factory, technician, technician_client, admin_client, open_task
):
    async with asyncio.TaskGroup() as requests, session_factory.begin() as session:
        await lock_task(session, open_task.org_id, open_task.id)
        claim = requests.create_task(send_action(technician_client, open_task, "claim"))
        await wait_for_blocked_connections(session_factory, 1)
        requests.create_task(admin_client.delete(f"/admin/users/{technician.id}"))
        await wait_for_blocked_connections(session_factory, 2)

    assert claim.result().status_code == 200
    assert (await factory.reload(open_task)).assignee_id is None


async def test_claim_that_waited_for_the_deletion_of_its_user_is_refused(
    factory, session_factory, technician, technician_client, open_task
):
    async with asyncio.TaskGroup() as requests, session_factory.begin() as session:
        user = await lock_user(session, technician.org_id, technician.id)
        claim = requests.create_task(send_action(technician_client, open_task, "claim"))
        await wait_for_blocked_connections(session_factory, 1)
        user.active = False
        user.deleted_at = datetime.now(UTC)

    assert get_error(claim.result()) == (403, "not_authorized")
    assert (await factory.reload(open_task)).assignee_id is None


async def test_one_of_several_edits_of_a_version_wins(lead_client, open_task):
    outcomes = await count_outcomes(
        send_action(lead_client, open_task, "edit", title=f"Title {index}")
        for index in range(8)
    )

    assert outcomes == {(200, None): 1, (409, "version_conflict"): 7}


async def test_complete_and_cancel_close_a_task_once(
    technician_client, lead_client, started_task
):
    outcomes = await count_outcomes(
        [
            send_action(technician_client, started_task, "complete"),
            send_action(lead_client, started_task, "cancel"),
        ]
    )

    assert outcomes == {(200, None): 1, (409, "task_closed"): 1}


async def test_simultaneous_completions_keep_the_open_issue_count_exact(
    factory, printer, lead, lead_client
):
    tasks = [
        await factory.create_task(printer, lead, lead, status="in_progress")
        for _ in range(8)
    ]
    for task in tasks:
        await factory.create_issue(printer, task_id=task.id)

    outcomes = await count_outcomes(
        send_action(lead_client, task, "complete") for task in tasks
    )

    assert outcomes == {(200, None): 8}
    assert (await factory.reload(printer)).open_issue_count == 0


async def test_simultaneous_creations_get_consecutive_numbers(lead_client, printer):
    responses = await asyncio.gather(
        *(send_new_task(lead_client, printer) for _ in range(10))
    )

    task_numbers = [response.json()["taskNumber"] for response in responses]
    assert sorted(task_numbers) == list(range(1001, 1011))


async def test_simultaneous_retries_create_one_task(factory, lead_client, printer):
    task_id = str(uuid4())

    outcomes = await count_outcomes(
        send_new_task(lead_client, printer, id=task_id) for _ in range(5)
    )

    assert outcomes == {(201, None): 5}
    assert len(await factory.list_rows(Task)) == 1


async def test_issue_is_linked_to_one_of_several_new_tasks(
    factory, lead_client, printer
):
    issue_ids = format_ids(await factory.create_issue(printer))

    outcomes = await count_outcomes(
        send_new_task(lead_client, printer, issueIds=issue_ids) for _ in range(5)
    )

    assert outcomes == {(201, None): 1, (409, "issue_not_open"): 4}


async def test_simultaneous_retries_store_one_note(factory, lead_client, open_task):
    note_id = str(uuid4())

    outcomes = await count_outcomes(
        send_action(lead_client, open_task, "note", id=note_id) for _ in range(5)
    )

    assert outcomes == {(201, None): 5}
    assert len(await factory.list_rows(TaskNote)) == 1
