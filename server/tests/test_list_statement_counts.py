"""User, kiosk and notification lists run a fixed number of SQL statements."""

import pytest

from tests.support.notifications import create_notification


@pytest.mark.parametrize(
    "path", ["/users", "/admin/users", "/admin/kiosks", "/notifications"]
)
async def test_statement_count_does_not_grow_with_rows(
    factory, organization, admin, admin_client, executed_statements, path
):
    statement_counts = set()
    for _ in range(3):
        await factory.create_user(organization)
        await factory.create_kiosk(organization)
        await create_notification(factory, admin)
        executed_statements.clear()
        (await admin_client.get(path)).raise_for_status()
        statement_counts.add(len(executed_statements))

    assert len(statement_counts) == 1
