"""Which sockets receive which events."""

import asyncio

import pytest

from platen.events import TaskChanged, publish_events
from platen.issues.models import IssueSource
from platen.issues.service import report_issue
from platen.organizations.models import Feature
from tests.support.images import upload_photo
from tests.support.sockets import SocketFactory
from tests.support.task_actions import send_action, send_new_task


@pytest.fixture
async def organization(factory):
    """Technicians cannot view other users' tasks."""
    return await factory.create_organization(features=[Feature.PHOTOS])


@pytest.fixture
async def task(factory, printer, lead):
    return await factory.create_task(printer, lead)


async def apply_action(client, task, action, **fields):
    (await send_action(client, task, action, **fields)).raise_for_status()


async def test_assignee_receives_the_task_and_its_notification(
    sockets, task, technician, technician_client, lead_client
):
    socket = await sockets.subscribe(technician)

    await apply_action(lead_client, task, "assign", assigneeId=str(technician.id))

    [task_row] = (await technician_client.get("/tasks?scope=mine")).json()["items"]
    [notification] = (await technician_client.get("/notifications")).json()["items"]
    events = await socket.receive_events()
    assert {event["type"]: event["data"] for event in events} == {
        "task.updated": task_row,
        "notification.created": notification,
    }


async def test_former_viewer_receives_only_a_removal(
    sockets, task, technician, admin, lead_client
):
    socket = await sockets.subscribe(technician)

    await apply_action(lead_client, task, "assign", assigneeId=str(admin.id))

    removed_task = {"id": str(task.id), "version": task.version + 1}
    assert await socket.receive_events() == [
        {"type": "task.removed", "data": removed_task}
    ]


async def test_user_who_cannot_view_a_task_receives_nothing_about_it(
    factory, sockets, printer, technician, admin, lead_client
):
    task = await factory.create_task(printer, admin, admin)
    socket = await sockets.subscribe(technician)

    await apply_action(lead_client, task, "note")
    await apply_action(lead_client, task, "priority", priority="urgent")

    assert await socket.receive_events() == []


async def test_viewer_receives_timeline_updated_for_a_new_note(
    sockets, task, technician, lead_client
):
    socket = await sockets.subscribe(technician)

    await apply_action(lead_client, task, "note")

    assert await socket.receive_events() == [
        {"type": "timeline.updated", "data": {"taskId": str(task.id)}}
    ]


async def test_viewer_receives_timeline_updated_for_a_new_photo(
    sockets, task, technician, lead_client
):
    socket = await sockets.subscribe(technician)

    await upload_photo(lead_client, task)

    assert await socket.receive_event_types() == ["timeline.updated"]


async def test_viewer_receives_task_created_for_a_new_task(
    sockets, printer, technician, lead_client
):
    socket = await sockets.subscribe(technician)

    await send_new_task(lead_client, printer)

    assert await socket.receive_event_types() == ["task.created"]


async def test_printer_deletion_sends_its_id(
    sockets, printer, technician, admin_client
):
    socket = await sockets.subscribe(technician)

    await admin_client.delete(f"/admin/printers/{printer.id}")

    assert await socket.receive_events() == [
        {"type": "printer.removed", "data": {"id": str(printer.id)}}
    ]


async def test_printer_rename_updates_the_rows_of_its_tasks(
    sockets, printer, task, technician, admin_client
):
    socket = await sockets.subscribe(technician)

    await admin_client.patch(f"/admin/printers/{printer.id}", json={"name": "Annex"})

    rows = {event["type"]: event["data"] for event in await socket.receive_events()}
    assert rows["task.updated"]["printerName"] == "Annex"


async def test_no_event_reaches_another_organization(
    factory, sockets, printer, task, admin_client
):
    other_admin = await factory.create_user(
        await factory.create_organization(), "admin"
    )
    socket = await sockets.subscribe(other_admin)

    await apply_action(admin_client, task, "priority", priority="urgent")
    await admin_client.patch(f"/admin/printers/{printer.id}", json={"name": "Annex"})
    await admin_client.patch("/admin/settings", json={"selfClaim": False})

    assert await socket.receive_events() == []


async def test_role_change_reaches_that_user(sockets, technician, admin_client):
    socket = await sockets.subscribe(technician)

    await admin_client.patch(f"/admin/users/{technician.id}", json={"role": "lead"})

    assert await socket.receive_events() == [{"type": "access.changed", "data": None}]


async def test_lost_permission_applies_to_an_open_socket(
    sockets, task, technician, admin_client
):
    socket = await sockets.subscribe(technician)

    await admin_client.patch("/admin/settings", json={"selfClaim": False})
    await apply_action(admin_client, task, "priority", priority="low")

    assert await socket.receive_event_types() == ["access.changed"]


async def test_rolled_back_write_sends_nothing(session_factory, sockets, printer, lead):
    socket = await sockets.subscribe(lead)

    async with session_factory() as session:
        await report_issue(session, printer, "Paper jam", source=IssueSource.STAFF)
        await session.rollback()

    assert await socket.receive_events() == []


@pytest.mark.parametrize(("socket_count", "expected_query_count"), [(0, 0), (3, 1)])
async def test_task_is_loaded_once_and_only_if_its_organization_has_a_socket(
    factory,
    sockets,
    task,
    lead,
    executed_statements,
    socket_count,
    expected_query_count,
):
    observer = await factory.create_user(await factory.create_organization())
    observer_socket = await sockets.subscribe(observer)
    for _ in range(socket_count):
        await sockets.subscribe(lead)
    executed_statements.clear()

    async with factory.session_factory.begin() as session:
        event = TaskChanged(org_id=task.org_id, task_id=task.id, previous=None)
        await publish_events(session, event)
    await observer_socket.receive_events()

    task_queries = [sql for sql in executed_statements if "FROM tasks" in sql]
    assert len(task_queries) == expected_query_count


async def test_write_through_one_process_reaches_a_socket_on_another(
    factory, exit_stack, start_server, create_client, task, lead
):
    first, second = await asyncio.gather(start_server(), start_server())
    socket = await SocketFactory(second.socket_url, factory, exit_stack).subscribe(lead)

    await apply_action(await create_client(lead, first), task, "claim")

    assert await socket.receive_event_types() == ["task.updated"]
