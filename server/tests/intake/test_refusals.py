"""Requests that both intake routes refuse without storing anything."""

import pytest

from platen.intake.models import IntakeKey
from platen.issues.models import Issue
from platen.printers.models import Printer
from tests.support.responses import get_error


@pytest.fixture(params=["/intake/issues", "/intake/readings"])
def assert_refused(request, factory, kiosk_client):
    async def assert_refused(printer, expected_error, **fields):
        body = {"serial": printer.serial, "summary": "Jam", "stateReasons": ["jam"]}

        response = await kiosk_client.post(request.param, json=body | fields)

        assert get_error(response) == expected_error
        assert not await factory.list_rows(Issue)
        assert not await factory.list_rows(
            Printer, Printer.last_reading_at.is_not(None)
        )

    return assert_refused


async def test_revoked_key_is_401(factory, printer, admin_client, assert_refused):
    [intake_key] = await factory.list_rows(IntakeKey)
    await admin_client.delete(f"/admin/intake-keys/{intake_key.id}")

    await assert_refused(printer, (401, "unauthenticated"))


async def test_deleted_kiosks_key_is_401(kiosk, printer, admin_client, assert_refused):
    await admin_client.delete(f"/admin/kiosks/{kiosk.id}")

    await assert_refused(printer, (401, "unauthenticated"))


async def test_another_kiosks_serial_is_404(factory, organization, assert_refused):
    other_kiosk = await factory.create_kiosk(organization)
    other_printer = await factory.create_printer(organization, kiosk_id=other_kiosk.id)

    await assert_refused(other_printer, (404, "not_found"))


async def test_another_organizations_serial_is_404(factory, assert_refused):
    [intake_key] = await factory.list_rows(IntakeKey)
    await factory.update(intake_key, kiosk_id=None)
    foreign_printer = await factory.create_printer(await factory.create_organization())

    await assert_refused(foreign_printer, (404, "not_found"))


async def test_retired_printer_is_409(factory, printer, assert_refused):
    await factory.update(printer, retired=True)

    await assert_refused(printer, (409, "printer_retired"))


async def test_oversized_body_is_413(printer, assert_refused):
    await assert_refused(printer, (413, "payload_too_large"), padding="x" * 65536)
