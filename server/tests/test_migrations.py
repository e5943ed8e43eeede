"""The migrations match the models and can be reverted."""

import psycopg

from tests.support.databases import create_migrated_database, run_alembic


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
