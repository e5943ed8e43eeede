"""Receives events on a dedicated LISTEN connection, and reconnects when it fails."""

import asyncio
import logging

import asyncpg

from platen.database import CONNECTION_TIMEOUT_SECONDS, SessionFactory
from platen.events import EVENT_CHANNEL, parse_event
from platen.realtime.dispatch import dispatch_event
from platen.realtime.registry import SubscriberRegistry

HEARTBEAT_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def run_listener(
    database_url: str, session_factory: SessionFactory, registry: SubscriberRegistry
) -> None:
    """Run until cancelled. Any failure closes the sockets, so that apps refetch."""
    while True:
        payloads = asyncio.Queue[str]()
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(_receive_payloads(database_url, registry, payloads))
                tasks.create_task(
                    _dispatch_payloads(session_factory, registry, payloads)
                )
        except ExceptionGroup:
            logger.exception("event listener failed; closing sockets and reconnecting")
        registry.suspend()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _receive_payloads(
    database_url: str, registry: SubscriberRegistry, payloads: asyncio.Queue[str]
) -> None:
    connection = await asyncpg.connect(database_url, timeout=CONNECTION_TIMEOUT_SECONDS)
    try:
        terminated = asyncio.Future[None]()
        connection.add_termination_listener(lambda _: terminated.set_result(None))
        await connection.add_listener(
            EVENT_CHANNEL,
            lambda _connection, _pid, _channel, payload: payloads.put_nowait(
                str(payload)
            ),
        )
        registry.resume()
        while not terminated.done():
            # Only a query reveals a connection that the network dropped silently.
            await connection.execute("SELECT 1", timeout=CONNECTION_TIMEOUT_SECONDS)
            await asyncio.wait([terminated], timeout=HEARTBEAT_INTERVAL_SECONDS)
        raise ConnectionError("LISTEN connection was closed")
    finally:
        connection.terminate()


async def _dispatch_payloads(
    session_factory: SessionFactory,
    registry: SubscriberRegistry,
    payloads: asyncio.Queue[str],
) -> None:
    """Dispatch in commit order. A backlog shares one wait for a pooled connection."""
    while True:
        batch = [await payloads.get()]
        batch += [payloads.get_nowait() for _ in range(payloads.qsize())]
        async with session_factory() as session:
            for payload in batch:
                await dispatch_event(session, registry, parse_event(payload))
