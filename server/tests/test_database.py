"""How requests wait for the connection pool when it is exhausted."""

import asyncio

import pytest

from platen import database
from platen.locks import lock_task
from tests.support.responses import get_error
from tests.support.task_actions import send_action
from tests.support.waiting import wait_for_blocked_connections


@pytest.fixture
async def blocked_requests(settings, factory, printer, lead, lead_client):
    """Keeps more requests waiting for a row lock than the pool has connections."""
    task = await factory.create_task(printer, lead)
    async with (
        database.open_session_factory(settings.database_url) as session_factory,
        session_factory() as session,
    ):
        await lock_task(session, task.org_id, task.id)
        requests = asyncio.gather(
            *(
                send_action(lead_client, task, "note")
                for _ in range(2 * database.POOL_SIZE)
            )
        )
        await wait_for_blocked_connections(
            session_factory, database.POOL_SIZE - database.REALTIME_CONNECTION_COUNT
        )
        yield
    await requests


@pytest.mark.usefixtures("blocked_requests")
async def test_request_that_gets_no_connection_in_time_is_503(monkeypatch, client):
    monkeypatch.setattr(database, "CONNECTION_TIMEOUT_SECONDS", 0)

    assert get_error(await client.get("/health")) == (503, "service_unavailable")


@pytest.mark.usefixtures("blocked_requests")
async def test_requests_leave_connections_free_for_realtime(app):
    free_count = database.POOL_SIZE - app.state.engine.pool.checkedout()

    assert free_count == database.REALTIME_CONNECTION_COUNT
