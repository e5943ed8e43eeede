"""Every list and detail runs a fixed number of SQL statements."""

import pytest

from tests.support.images import upload_photo
from tests.support.notifications import create_notification
from tests.support.task_actions import send_action

PATHS = [
    "/tasks?scope=mine",
    "/tasks?scope=available",
    "/tasks?scope=team",
    "/tasks?scope=history",
    "/tasks/{task.id}",
    "/printers",
    "/printers/{task.printer_id}",
    "/notifications",
    "/users",
    "/admin/users",
    "/admin/kiosks",
    "/admin/printers",
    "/admin/intake-keys",
]


@pytest.fixture
async def task(factory, printer, admin):
    return await factory.create_task(printer, admin)


@pytest.fixture
def add_rows(factory, organization, printer, task, admin, admin_client):
    """Adds a row to every list, and to every list within the two details."""

    async def add_rows():
        kiosk = await factory.create_kiosk(organization)
        new_printer = await factory.create_printer(organization, kiosk_id=kiosk.id)
        await factory.create_user(organization)
        await factory.create_task(printer, admin)
        await factory.create_task(new_printer, admin, admin)
        await factory.create_task(new_printer, admin, admin, status="completed")
        await factory.create_issue(printer, task_id=task.id)
        await create_notification(factory, admin, printer_id=new_printer.id)
        key = {"name": "Agent", "kioskId": str(kiosk.id)}
        (await admin_client.post("/admin/intake-keys", json=key)).raise_for_status()
        (await send_action(admin_client, task, "note")).raise_for_status()
        (await upload_photo(admin_client, task)).raise_for_status()

    return add_rows


@pytest.mark.parametrize("path", PATHS)
async def test_statement_count_does_not_grow_with_rows(
    admin_client, task, add_rows, executed_statements, path
):
    statement_counts = set()
    for _ in range(3):
        await add_rows()
        executed_statements.clear()
        (await admin_client.get(path.format(task=task))).raise_for_status()
        statement_counts.add(len(executed_statements))

    assert len(statement_counts) == 1
