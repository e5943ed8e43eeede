"""Property: after any sequence of writes, old lists plus events equal a fresh fetch."""

import pytest

from tests.support.random_writes import RandomWriter
from tests.support.replica import Replica

WRITE_COUNT = 48
WRITES_PER_COMPARISON = 4


@pytest.fixture
async def replicas(factory, organization, sockets, create_client):
    await factory.update(organization, features=[])
    replicas = []
    for role in ("admin", "lead", "technician", "technician"):
        user = await factory.create_user(organization, role)
        replica = Replica(
            user, await create_client(user), await sockets.subscribe(user)
        )
        await replica.reload_lists()
        replicas.append(replica)
    return replicas


@pytest.fixture(params=[1, 2, 3], ids="seed={}".format)
async def writer(request, factory, organization, replicas, client):
    response = await replicas[0].client.post("/admin/intake-keys", json={"name": "All"})
    client.headers["Authorization"] = f"Bearer {response.json()['key']}"
    kiosk = await factory.create_kiosk(organization)
    return RandomWriter(request.param, replicas, kiosk, intake_client=client)


async def test_lists_plus_events_equal_a_fresh_fetch_for_each_role(replicas, writer):
    accepted_write_count = 0
    for write_number in range(1, WRITE_COUNT + 1):
        response = await writer.send_write()
        accepted_write_count += response.is_success
        for replica in replicas:
            await replica.apply_events()
            if write_number % WRITES_PER_COMPARISON == 0:
                assert replica.derive_lists() == await replica.fetch_lists()

    assert accepted_write_count > WRITE_COUNT / 2
