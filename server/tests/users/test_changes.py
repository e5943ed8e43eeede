"""Changing, disabling and deleting users, and the last-admin rule."""

import asyncio

import pytest

from platen.tasks.models import Task, TaskStatus
from platen.users.models import PushToken, Role, User
from tests.support.responses import format_ids, get_error, get_item_ids
from tests.support.task_actions import fetch_task, send_action


def update_user(client, user, **fields):
    return client.patch(f"/admin/users/{user.id}", json=fields)


def delete_user(client, user):
    return client.delete(f"/admin/users/{user.id}")


def disable_user(client, user):
    return update_user(client, user, active=False)


def demote_user(client, user):
    return update_user(client, user, role="lead")


async def test_role_change_applies_to_the_next_request(
    admin_client, technician_client, technician
):
    await update_user(admin_client, technician, role="lead")

    assert "manage_tasks" in (await technician_client.get("/me")).json()["permissions"]


async def test_rename_keeps_the_other_fields(admin_client, lead):
    user = (await update_user(admin_client, lead, displayName=" Ada ")).json()

    assert (user["displayName"], user["role"], user["active"]) == ("Ada", "lead", True)


@pytest.mark.parametrize("remove_user", [disable_user, delete_user])
async def test_removed_user_is_not_authorized(
    admin_client, technician_client, technician, remove_user
):
    await remove_user(admin_client, technician)

    assert get_error(await technician_client.get("/me")) == (403, "not_authorized")


@pytest.mark.parametrize("remove_user", [disable_user, delete_user])
async def test_removed_users_active_tasks_return_to_the_pool(
    factory, admin_client, printer, admin, technician, remove_user
):
    task = await factory.create_task(
        printer, admin, technician, status=TaskStatus.IN_PROGRESS
    )

    await remove_user(admin_client, technician)

    body = await fetch_task(admin_client, task)
    assert (body["status"], body["assigneeId"], body["version"]) == ("open", None, 2)


async def test_enabled_user_regains_access(admin_client, technician_client, technician):
    await disable_user(admin_client, technician)

    await update_user(admin_client, technician, active=True)

    assert (await technician_client.get("/me")).status_code == 200


async def test_deleted_user_stays_named_in_past_work(
    factory, admin_client, printer, admin, technician
):
    task = await factory.create_task(
        printer, admin, technician, status=TaskStatus.COMPLETED
    )

    await delete_user(admin_client, technician)

    body = await fetch_task(admin_client, task)
    assert body["assigneeName"] == technician.display_name


async def test_deleted_user_leaves_the_list(admin_client, admin, technician):
    await delete_user(admin_client, technician)

    assert get_item_ids(await admin_client.get("/admin/users")) == format_ids(admin)


async def test_deleted_user_cannot_be_enabled(admin_client, technician):
    await delete_user(admin_client, technician)

    response = await update_user(admin_client, technician, active=True)

    assert get_error(response) == (404, "not_found")


async def test_deletion_removes_push_tokens(factory, admin_client, technician):
    await factory.insert(PushToken(token="device", user_id=technician.id))

    await delete_user(admin_client, technician)

    assert await factory.list_rows(PushToken) == []


@pytest.mark.parametrize("change_user", [demote_user, disable_user, delete_user])
async def test_last_active_admin_is_kept(
    factory, organization, admin_client, admin, change_user
):
    await factory.create_user(organization, Role.ADMIN, active=False)
    await factory.create_user(await factory.create_organization(), Role.ADMIN)

    response = await change_user(admin_client, admin)

    assert get_error(response) == (409, "last_admin")
    assert (await admin_client.get("/admin/users")).status_code == 200


@pytest.mark.parametrize("change_user", [demote_user, disable_user, delete_user])
async def test_two_admins_who_remove_each_other_leave_one_admin(
    factory, create_client, organization, admin_client, admin, change_user
):
    other_admin = await factory.create_user(organization, Role.ADMIN)
    other_client = await create_client(other_admin)

    await asyncio.gather(
        change_user(admin_client, other_admin), change_user(other_client, admin)
    )

    assert len(await factory.list_rows(User, User.role == Role.ADMIN, User.active)) == 1


@pytest.mark.parametrize("deletion_index", range(5))
async def test_user_deleted_while_claiming_is_left_with_no_task(
    factory, admin_client, technician_client, printer, admin, technician, deletion_index
):
    tasks = [await factory.create_task(printer, admin) for _ in range(4)]
    requests = [send_action(technician_client, task, "claim") for task in tasks]
    requests.insert(deletion_index, delete_user(admin_client, technician))

    responses = await asyncio.gather(*requests)

    assert responses[deletion_index].status_code == 204
    assert await factory.list_rows(Task, Task.assignee_id == technician.id) == []
