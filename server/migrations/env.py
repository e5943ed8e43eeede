"""Runs Alembic against the database at DATABASE_URL."""

import asyncio
import logging

from alembic import context
from sqlalchemy import Connection

# Importing a models module registers its tables in Base.metadata.
import platen.auth.models
import platen.intake.models
import platen.issues.models
import platen.kiosks.models
import platen.notifications.models
import platen.organizations.models
import platen.photos.models
import platen.printers.models
import platen.tasks.models
import platen.users.models  # noqa: F401
from platen.config import DatabaseSettings, load_settings
from platen.database import CONNECTION_ERRORS, create_database_engine
from platen.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        # Celery's PostgreSQL transport creates its own tables in this database.
        include_name=lambda name, _type, _parents: "kombu_" not in (name or ""),
    )
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    except CONNECTION_ERRORS as error:
        raise SystemExit(f"database error at DATABASE_URL: {error}") from error
    finally:
        await engine.dispose()


logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)
asyncio.run(migrate_database())
