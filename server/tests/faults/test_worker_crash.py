"""A worker that is killed while it completes tasks."""

import asyncio
from contextlib import suppress

import httpx

from platen.issues.models import Issue
from platen.locks import select_for_update
from platen.tasks.models import Task, TaskStatus

TASK_COUNT = 30
ACKNOWLEDGED_COUNT_AT_KILL = 5
# Status, version, timeline actions, issue states, and whether the printer was serviced.
UNCHANGED = ("in_progress", 1, (), ("linked",), False)
COMPLETED = ("completed", 2, ("complete",), ("resolved",), True)


async def create_started_task(factory, organization, assignee):
    printer = await factory.create_printer(organization)
    task = await factory.create_task(
        printer, assignee, assignee, status=TaskStatus.IN_PROGRESS
    )
    await factory.create_issue(printer, task_id=task.id)
    return task


async def complete_until_killed(server, client, tasks):
    """Return the tasks whose completion the server acknowledged."""
    acknowledged_tasks = []

    async def complete_task(task):
        body = {"version": task.version, "resolution": "Replaced the fuser"}
        with suppress(httpx.TransportError):
            response = await client.post(f"/tasks/{task.id}/complete", json=body)
            response.raise_for_status()
            acknowledged_tasks.append(task)
        if len(acknowledged_tasks) == ACKNOWLEDGED_COUNT_AT_KILL:
            server.process.kill()

    await asyncio.gather(*map(complete_task, tasks))
    return acknowledged_tasks


async def fetch_task_state(client, task):
    detail = (await client.get(f"/tasks/{task.id}")).json()
    return (
        detail["status"],
        detail["version"],
        tuple(entry["action"] for entry in detail["notes"]),
        tuple(issue["state"] for issue in detail["issues"]),
        detail["printer"]["lastServicedAt"] is not None,
    )


async def test_kill_keeps_acknowledged_writes_and_leaves_no_partial_write(
    factory, session_factory, organization, server, create_client, lead, lead_client
):
    tasks = [
        await create_started_task(factory, organization, lead)
        for _ in range(TASK_COUNT)
    ]
    client = await create_client(lead, server)

    async with session_factory.begin() as session:
        # This lock blocks the first task's partly written transaction until the kill.
        await session.execute(select_for_update(Issue).filter_by(task_id=tasks[0].id))
        acknowledged_tasks = await complete_until_killed(server, client, tasks)
    async with session_factory.begin() as session:
        # Waits until PostgreSQL has ended the killed worker's transactions.
        await session.execute(select_for_update(Task))

    states = {task: await fetch_task_state(lead_client, task) for task in tasks}
    assert {states[task] for task in acknowledged_tasks} == {COMPLETED}
    assert set(states.values()) == {COMPLETED, UNCHANGED}
