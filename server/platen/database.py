"""The engine, and the session dependency that gives each request one transaction."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Annotated

from asyncpg import PostgresError
from fastapi import Depends, Request
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from platen.errors import DatabaseUnavailableError

POOL_SIZE = 10
# Requests leave these free, so that events and sockets never queue behind them.
REALTIME_CONNECTION_COUNT = 2
# Shorter than the app's request timeout, so that the app receives the 503.
CONNECTION_TIMEOUT_SECONDS = 10
CONNECTION_ERRORS = (OSError, PostgresError, exc.DBAPIError, exc.TimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]

logger = logging.getLogger(__name__)


def create_database_engine(database_url: str) -> AsyncEngine:
    """Create an engine for a plain postgresql:// URL."""
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq options such as sslmode work.
        connect_args={"dsn": database_url, "timeout": CONNECTION_TIMEOUT_SECONDS},
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        # Parameters can be tokens, and exceptions are logged.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    """Provide sessions to a command or a job, and close their connections after."""
    engine = create_database_engine(database_url)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


def _report_unavailable_database(cause: Exception) -> DatabaseUnavailableError:
    logger.warning("database unavailable: %r", cause)
    return DatabaseUnavailableError()


def create_connection_semaphore() -> asyncio.Semaphore:
    """Return the FIFO queue in which requests wait for a pooled connection.

    The pool itself is not FIFO: new requests starve waiting ones until they time out.
    """
    return asyncio.Semaphore(POOL_SIZE - REALTIME_CONNECTION_COUNT)


async def _open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Commit if the route returns, and roll back if it raises."""
    state = request.app.state
    async with AsyncExitStack() as stack:
        try:
            async with asyncio.timeout(CONNECTION_TIMEOUT_SECONDS):
                await stack.enter_async_context(state.connection_semaphore)
            session = await stack.enter_async_context(state.session_factory())
            await session.connection()
        except CONNECTION_ERRORS as error:
            raise _report_unavailable_database(error) from error
        try:
            yield session
            await session.commit()
        except ConnectionError as error:
            raise _report_unavailable_database(error) from error
        except exc.DBAPIError as error:
            if error.connection_invalidated:
                raise _report_unavailable_database(error) from error
            raise


# The function scope commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(_open_session, scope="function")]
