"""The migrations, and the errors of commands that run without them."""

import psycopg

from tests.support.commands import run_command
from tests.support.databases import (
    build_database_url,
    create_migrated_database,
    run_alembic,
)


def test_migrations_match_the_models(settings):
    assert "No new upgrade operations" in run_alembic(settings.database_url, "check")


def test_downgrade_removes_every_table_and_enum():
    with create_migrated_database() as database_url:
        run_alembic(database_url, "downgrade", "base")

        with psycopg.connect(database_url) as connection:
            type_names = connection.execute(
                "SELECT typname FROM pg_type "
                "WHERE typnamespace = 'public'::regnamespace AND typtype IN ('c', 'e')"
            ).fetchall()

    assert type_names == [("alembic_version",)]


def test_missing_database_is_reported_without_a_traceback():
    database_url = build_database_url("platen_test_missing")

    result = run_command(database_url, "alembic", "upgrade", "head")

    assert result.stderr.startswith("database error at DATABASE_URL:")
    assert "platen_test_missing" in result.stderr


def test_command_on_an_unmigrated_database_names_the_migration_command():
    with create_migrated_database() as database_url:
        run_alembic(database_url, "downgrade", "base")

        result = run_command(
            database_url, "platen", "reset-sign-in-limit", "ada@team.example"
        )

    assert "migrated with `alembic upgrade head`" in result.stderr
