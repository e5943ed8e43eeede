"""A kiosk with one printer, and clients that send intake keys."""

import pytest


@pytest.fixture
async def kiosk(factory, organization):
    return await factory.create_kiosk(organization)


@pytest.fixture
async def printer(factory, organization, kiosk):
    return await factory.create_printer(organization, kiosk_id=kiosk.id, serial="AB-12")


@pytest.fixture
def create_intake_client(admin_client, create_client):
    async def create_intake_client(kiosk=None):
        body = {"name": "Reporter", "kioskId": kiosk and str(kiosk.id)}
        response = await admin_client.post("/admin/intake-keys", json=body)
        client = await create_client()
        client.headers["Authorization"] = f"Bearer {response.json()['key']}"
        return client

    return create_intake_client


@pytest.fixture
async def kiosk_client(create_intake_client, kiosk):
    return await create_intake_client(kiosk)


@pytest.fixture
def send_report(kiosk_client, printer):
    def send_report(**fields):
        body = {"serial": printer.serial, "summary": "Card reader is loose"}
        return kiosk_client.post("/intake/issues", json=body | fields)

    return send_report


@pytest.fixture
def send_reading(kiosk_client, printer):
    """Sends a reading that must be accepted, and returns the response body."""

    async def send_reading(toner_pct=None, **fields):
        body = {"serial": printer.serial}
        if toner_pct is not None:
            toner = {"type": "toner", "level": toner_pct, "maxCapacity": 100}
            body["supplies"] = [toner]
        response = await kiosk_client.post("/intake/readings", json=body | fields)
        return response.raise_for_status().json()

    return send_reading
