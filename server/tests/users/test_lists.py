"""The lead's member list and the admin's user list."""

from platen.tasks.models import TaskStatus
from tests.support.responses import format_ids, get_item_ids


async def test_member_list_counts_only_active_tasks(
    factory, lead_client, printer, lead, technician
):
    for status in set(TaskStatus) - {TaskStatus.OPEN}:
        await factory.create_task(printer, lead, technician, status=status)

    items = (await lead_client.get("/users")).json()["items"]

    assert {item["id"]: item["activeTaskCount"] for item in items} == {
        str(technician.id): 3,
        str(lead.id): 0,
    }


async def test_member_list_shows_no_email_address(lead_client):
    [item] = (await lead_client.get("/users")).json()["items"]

    assert set(item) == {"id", "displayName", "role", "activeTaskCount"}


async def test_only_the_admin_list_has_disabled_users(
    factory, organization, admin_client, admin
):
    disabled = await factory.create_user(organization, display_name="abe", active=False)

    members = await admin_client.get("/users")
    managed_users = await admin_client.get("/admin/users")

    assert get_item_ids(members) == format_ids(admin)
    assert get_item_ids(managed_users) == format_ids(disabled, admin)
