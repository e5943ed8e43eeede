"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]


def build_database_url(database_name: str) -> str:
    url = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost"))
    return url.set(database=database_name).render_as_string(hide_password=False)


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(build_database_url("postgres"), autocommit=True)


def run_alembic(database_url: str, *arguments: str) -> str:
    return subprocess.check_output(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        text=True,
    )


@contextmanager
def create_migrated_database() -> Iterator[str]:
    """Yield the URL of a new database built by the migrations, and then drop it."""
    name = f"platen_test_{secrets.token_hex(6)}"
    with connect_to_maintenance_database() as connection:
        connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
        try:
            run_alembic(build_database_url(name), "upgrade", "head")
            yield build_database_url(name)
        finally:
            connection.execute(SQL("DROP DATABASE {} (FORCE)").format(Identifier(name)))
