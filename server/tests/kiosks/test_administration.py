"""Creating, changing and deleting kiosks."""

import pytest

from tests.support.responses import get_error, get_item_ids


@pytest.fixture
async def kiosk(factory, organization):
    return await factory.create_kiosk(organization, notes="Key at the desk")


@pytest.fixture
async def printer(factory, organization, kiosk):
    return await factory.create_printer(organization, kiosk_id=kiosk.id)


@pytest.fixture
async def intake_key(admin_client, kiosk):
    body = {"name": "Agent", "kioskId": str(kiosk.id)}
    return (await admin_client.post("/admin/intake-keys", json=body)).json()["key"]


def send_new_kiosk(client, **fields):
    return client.post(
        "/admin/kiosks", json={"name": "A", "location": "Lobby"} | fields
    )


async def test_whitespace_in_the_name_is_collapsed(admin_client):
    response = await send_new_kiosk(admin_client, name=" Kiosk \n  A ")

    assert response.json()["name"] == "Kiosk A"


async def test_blank_notes_are_stored_as_null(admin_client):
    assert (await send_new_kiosk(admin_client, notes=" ")).json()["notes"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "a" * 81),
        ("location", None),
        ("location", "a" * 121),
        ("notes", "a" * 501),
        ("notes", "a\x00"),
    ],
)
async def test_invalid_field_is_named_in_the_error(admin_client, field, value):
    response = await send_new_kiosk(admin_client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == [field]


async def test_list_counts_current_printers_and_intake_keys(
    factory, admin_client, organization, kiosk, printer, intake_key
):
    deleted_printer = await factory.create_printer(organization, kiosk_id=kiosk.id)
    await admin_client.delete(f"/admin/printers/{deleted_printer.id}")

    [item] = (await admin_client.get("/admin/kiosks")).json()["items"]

    assert (item["printerCount"], item["intakeKeyCount"]) == (1, 1)


@pytest.mark.parametrize(
    ("body", "expected_notes"),
    [({"name": "B"}, "Key at the desk"), ({"notes": None}, None)],
)
async def test_notes_are_kept_if_omitted_and_cleared_by_null(
    admin_client, kiosk, body, expected_notes
):
    response = await admin_client.patch(f"/admin/kiosks/{kiosk.id}", json=body)

    assert response.json()["notes"] == expected_notes


async def test_edit_gives_the_kiosks_printers_a_new_version(
    admin_client, kiosk, printer
):
    await admin_client.patch(f"/admin/kiosks/{kiosk.id}", json={"location": "Atrium"})

    body = (await admin_client.get(f"/printers/{printer.id}")).json()
    assert (body["kiosk"]["location"], body["version"]) == ("Atrium", 2)


async def test_deleted_kiosk_leaves_the_list(admin_client, kiosk):
    await admin_client.delete(f"/admin/kiosks/{kiosk.id}")

    assert get_item_ids(await admin_client.get("/admin/kiosks")) == []


async def test_deletion_detaches_printers(admin_client, kiosk, printer):
    await admin_client.delete(f"/admin/kiosks/{kiosk.id}")

    assert (await admin_client.get(f"/printers/{printer.id}")).json()["kiosk"] is None


async def test_kiosk_of_a_deleted_printer_can_be_deleted(admin_client, kiosk, printer):
    await admin_client.delete(f"/admin/printers/{printer.id}")

    assert (await admin_client.delete(f"/admin/kiosks/{kiosk.id}")).status_code == 204
