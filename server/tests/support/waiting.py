"""Polling for a condition that another process or connection makes true."""

import asyncio
import inspect
from collections.abc import Callable

from sqlalchemy import text

from platen.database import SessionFactory

POLL_INTERVAL_SECONDS = 0.02
COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until(
    condition: Callable[[], object], timeout_seconds: float = 15
) -> None:
    """Call condition, which may be async, until it returns a truthy value."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_blocked_connections(
    session_factory: SessionFactory, expected_count: int
) -> None:
    async def has_expected_count() -> bool:
        async with session_factory() as session:
            blocked_count: int = await session.scalar(COUNT_BLOCKED_CONNECTIONS)
        return blocked_count == expected_count

    await wait_until(has_expected_count)
