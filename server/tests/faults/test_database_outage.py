"""A server whose connections to the test database are dropped and refused."""

import asyncio
from contextlib import asynccontextmanager

import pytest
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from platen.locks import lock_organization
from platen.realtime.subscriber import CloseCode
from tests.support.databases import connect_to_maintenance_database
from tests.support.responses import get_error
from tests.support.sockets import wait_for_close_code
from tests.support.waiting import wait_until

ALLOW_CONNECTIONS = SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
DROP_CONNECTIONS = (
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = %s"
)
DROP_BLOCKED_CONNECTIONS = f"{DROP_CONNECTIONS} AND wait_event_type = 'Lock'"
UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
def database_name(settings):
    return make_url(settings.database_url).database


@pytest.fixture
def interrupt_database(app, database_name):
    @asynccontextmanager
    async def interrupt_database():
        # Only the server process is meant to hold broken connections afterwards.
        await app.state.engine.dispose()
        identifier = Identifier(database_name)
        with connect_to_maintenance_database() as connection:
            connection.execute(ALLOW_CONNECTIONS.format(identifier, False))
            try:
                connection.execute(DROP_CONNECTIONS, [database_name])
                yield
            finally:
                connection.execute(ALLOW_CONNECTIONS.format(identifier, True))

    return interrupt_database


@pytest.fixture
async def server_client(create_client, admin, server):
    """A client whose server has a pooled connection."""
    client = await create_client(admin, server)
    (await client.get("/printers")).raise_for_status()
    return client


async def test_requests_get_503_and_then_recover_without_a_restart(
    server_client, interrupt_database
):
    async with interrupt_database():
        assert get_error(await server_client.get("/printers")) == UNAVAILABLE
        assert get_error(await server_client.get("/health")) == UNAVAILABLE

    assert (await server_client.get("/printers")).status_code == 200


async def test_request_that_loses_its_connection_during_a_query_gets_503(
    session_factory, database_name, organization, server_client
):
    async with session_factory.begin() as session:
        await lock_organization(session, organization.id)
        request = asyncio.create_task(
            server_client.patch("/admin/settings", json={"selfClaim": False})
        )
        with connect_to_maintenance_database() as connection:
            await wait_until(
                lambda: (
                    connection.execute(
                        DROP_BLOCKED_CONNECTIONS, [database_name]
                    ).rowcount
                )
            )

    assert get_error(await request) == UNAVAILABLE


async def test_outage_closes_sockets(sockets, lead, interrupt_database):
    socket = await sockets.subscribe(lead)

    async with interrupt_database():
        close_code = await wait_for_close_code(socket.connection)

    assert close_code == CloseCode.TRY_AGAIN_LATER


async def test_socket_opened_after_an_outage_receives_events(
    sockets, lead, server_client, interrupt_database
):
    old_socket = await sockets.subscribe(lead)
    async with interrupt_database():
        await wait_for_close_code(old_socket.connection)
        # As the app does before it reconnects.
        await server_client.get("/me")

    new_socket = await sockets.subscribe(lead)
    await server_client.patch("/admin/settings", json={"selfClaim": False})

    assert await new_socket.receive_event_types() == ["access.changed"]
