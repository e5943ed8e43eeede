"""Managing intake keys."""

from platen.hashing import hash_token
from platen.intake.models import IntakeKey
from tests.support.responses import get_error


def create_key(client, **fields):
    return client.post("/admin/intake-keys", json={"name": "Help desk"} | fields)


async def test_key_is_shown_only_at_creation(kiosk, admin_client):
    created = (await create_key(admin_client, kioskId=str(kiosk.id))).json()

    [listed] = (await admin_client.get("/admin/intake-keys")).json()["items"]

    assert created.pop("key").startswith(listed["keyPrefix"])
    assert listed == created


async def test_key_names_its_kiosk(kiosk, admin_client):
    response = await create_key(admin_client, kioskId=str(kiosk.id))

    assert response.json()["kioskName"] == kiosk.name


async def test_key_is_stored_as_a_hash(factory, admin_client):
    key = (await create_key(admin_client)).json()["key"]

    [stored_key] = await factory.list_rows(IntakeKey)

    assert stored_key.key_hash == hash_token(key)
    assert key not in vars(stored_key).values()


async def test_key_is_not_an_access_token(kiosk_client):
    assert get_error(await kiosk_client.get("/printers")) == (401, "unauthenticated")
