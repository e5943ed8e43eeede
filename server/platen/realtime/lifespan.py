"""Starts and stops a worker's event listener with the application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from platen.config import Settings
from platen.realtime.listener import run_listener
from platen.realtime.registry import SubscriberRegistry


@asynccontextmanager
async def run_realtime(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    registry = SubscriberRegistry(app.state.session_factory)
    app.state.subscriber_registry = registry
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(
            run_listener(settings.database_url, app.state.session_factory, registry)
        )
        yield
        listener.cancel()
