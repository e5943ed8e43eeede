"""Creates, migrates and drops the development database."""

import os
import subprocess
import sys

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.config import SERVER_DIRECTORY


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL must name a database")
    return database_name


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True)
    except psycopg.OperationalError as error:
        url = make_url(database_url)
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Missing prerequisite: PostgreSQL at {url.host or 'localhost'}:"
            f"{url.port or 5432}. Start it, or set DATABASE_URL ({reason})"
        ) from error


def create_missing_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).rowcount:
            return
        try:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
        except psycopg.errors.InsufficientPrivilege as error:
            raise SystemExit(
                f"Missing prerequisite: CREATEDB for role {connection.info.user}"
            ) from error


def migrate_database(database_url: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", "upgrade", "head"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


def drop_database(database_url: str) -> None:
    name = Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(name))
