"""Creating, editing, retiring and deleting printers."""

import asyncio

import pytest

from platen.printers import administration
from platen.tasks.models import TaskStatus
from tests.support.responses import get_error, get_item_ids
from tests.support.task_actions import send_new_task

NEW_PRINTER = {"name": "Library Mono 1", "model": "LaserJet M611", "serial": "AB-12"}


def create_printer(client, **fields):
    return client.post("/admin/printers", json=NEW_PRINTER | fields)


def update_printer(client, printer, **fields):
    return client.patch(f"/admin/printers/{printer.id}", json=fields)


async def test_created_printer_is_listed(admin_client):
    response = await create_printer(admin_client)

    assert response.status_code == 201
    listed = await admin_client.get("/admin/printers")
    assert listed.json()["items"] == [response.json()]


async def test_serial_is_unique_regardless_of_case_and_spaces(admin_client):
    await create_printer(admin_client, serial="AB-12")

    response = await create_printer(admin_client, serial=" ab-12 ")

    assert get_error(response) == (409, "duplicate_serial")
    assert list(response.json()["fieldErrors"]) == ["serial"]


async def test_another_organization_can_use_the_same_serial(factory, admin_client):
    await factory.create_printer(await factory.create_organization(), serial="AB-12")

    response = await create_printer(admin_client, serial="AB-12")

    assert response.status_code == 201


async def test_one_of_concurrent_creations_with_one_serial_succeeds(admin_client):
    responses = await asyncio.gather(*(create_printer(admin_client) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 4


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "  "), ("name", "x" * 81), ("model", "a\0b"), ("serial", "x" * 65)],
)
async def test_invalid_field_is_named_in_the_error(admin_client, field, value):
    response = await create_printer(admin_client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == [field]


async def test_creation_past_the_printer_limit_is_refused(
    admin_client, printer, monkeypatch
):
    monkeypatch.setattr(administration, "MAX_PRINTERS_PER_ORGANIZATION", 1)

    assert get_error(await create_printer(admin_client)) == (422, "quota_exceeded")


async def test_update_changes_only_the_given_fields_and_the_version(admin_client):
    created = (await create_printer(admin_client)).json()

    response = await admin_client.patch(
        f"/admin/printers/{created['id']}", json={"name": "Annex", "serial": "ab-12"}
    )

    changes = {"name": "Annex", "serial": "ab-12", "version": created["version"] + 1}
    assert response.json() == created | changes


async def test_update_to_another_printers_serial_is_refused(printer, admin_client):
    await create_printer(admin_client, serial="AB-12")

    response = await update_printer(admin_client, printer, serial="ab-12")

    assert get_error(response) == (409, "duplicate_serial")


async def test_retired_printer_can_be_restored(printer, admin_client):
    retired = await update_printer(admin_client, printer, retired=True)
    restored = await update_printer(admin_client, printer, retired=False)

    assert (retired.json()["status"], restored.json()["status"]) == ("retired", "ok")


async def test_retiring_clears_the_report_interval(factory, printer, admin_client):
    await factory.update(printer, report_interval_seconds=60)

    await update_printer(admin_client, printer, retired=True)

    assert (await factory.reload(printer)).report_interval_seconds is None


async def test_changing_the_kiosk_ends_offline_and_clears_the_report_interval(
    factory, organization, printer, admin_client
):
    kiosk = await factory.create_kiosk(organization)
    await factory.update(printer, offline=True, report_interval_seconds=60)
    await factory.create_issue(printer, code="offline")

    response = await update_printer(admin_client, printer, kioskId=str(kiosk.id))

    assert response.json()["status"] == "ok"
    assert (await factory.reload(printer)).report_interval_seconds is None


async def test_resubmitting_the_same_kiosk_keeps_offline(
    factory, printer, admin_client
):
    await factory.update(printer, offline=True)

    response = await update_printer(admin_client, printer, kioskId=None)

    assert response.json()["status"] == "offline"


async def test_deleting_a_printer_with_an_open_task_is_refused(
    factory, printer, admin, admin_client
):
    await factory.create_task(printer, admin)

    response = await admin_client.delete(f"/admin/printers/{printer.id}")

    assert get_error(response) == (409, "printer_has_open_tasks")


async def test_deleted_printer_leaves_the_list(printer, admin_client):
    response = await admin_client.delete(f"/admin/printers/{printer.id}")

    assert response.status_code == 204
    assert get_item_ids(await admin_client.get("/printers")) == []


async def test_deleted_printers_serial_can_be_reused(printer, admin_client):
    await admin_client.delete(f"/admin/printers/{printer.id}")

    response = await create_printer(admin_client, serial=printer.serial)

    assert response.status_code == 201


async def test_deleted_printer_stays_named_in_history(
    factory, printer, admin, admin_client
):
    await factory.create_task(printer, admin, admin, status=TaskStatus.COMPLETED)
    (await admin_client.delete(f"/admin/printers/{printer.id}")).raise_for_status()

    [task] = (await admin_client.get("/tasks?scope=history")).json()["items"]

    assert task["printerName"] == printer.name


async def test_concurrent_deletion_and_task_creation_do_not_both_succeed(
    printer, admin_client
):
    deletion, creation = await asyncio.gather(
        admin_client.delete(f"/admin/printers/{printer.id}"),
        send_new_task(admin_client, printer),
    )

    assert (deletion.status_code, creation.status_code) in [(204, 404), (409, 201)]
