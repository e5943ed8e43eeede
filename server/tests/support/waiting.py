"""Polling for a condition that another process or connection makes true."""

import asyncio
import inspect
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(
    condition: Callable[[], object], timeout_seconds: float = 15
) -> None:
    """Call condition, which may be async, until it returns a truthy value."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
