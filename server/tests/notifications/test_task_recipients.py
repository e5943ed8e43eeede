"""Who is notified of each change of a task."""

import pytest

from platen.notifications.models import Notification
from platen.tasks.models import TaskPriority
from tests.support.notifications import get_titles_by_user
from tests.support.task_actions import send_action, send_assignment, send_new_task

pytestmark = pytest.mark.usefixtures("technician", "lead", "admin")


@pytest.fixture
async def open_task(factory, printer, lead):
    return await factory.create_task(printer, lead, title="Fix tray")


@pytest.fixture
async def assigned_task(factory, printer, lead, technician):
    return await factory.create_task(printer, lead, technician, title="Fix tray")


async def test_assignment_notifies_the_assignee(
    factory, lead_client, open_task, technician
):
    await send_assignment(lead_client, open_task, technician)

    assert await get_titles_by_user(factory, "assigned") == {
        technician.id: ["Assigned to you: Fix tray"]
    }


async def test_notification_links_to_the_task_and_its_printer(
    factory, lead_client, printer, technician
):
    response = await send_new_task(lead_client, printer, assigneeId=str(technician.id))

    [notification] = await factory.list_rows(Notification)
    assert str(notification.task_id) == response.json()["id"]
    assert notification.printer_id == printer.id


async def test_reassignment_notifies_both_assignees(
    factory, lead_client, assigned_task, technician, admin
):
    await send_assignment(lead_client, assigned_task, admin)

    assert await get_titles_by_user(factory, "assigned") == {
        admin.id: ["Assigned to you: Fix tray"],
        technician.id: ["Reassigned: Fix tray"],
    }


@pytest.mark.parametrize(
    ("action", "kind", "expected_title"),
    [
        ("release", "assigned", "Returned to the pool: Fix tray"),
        ("cancel", "assigned", "Cancelled: Fix tray"),
        ("priority", "priority_change", "Now high priority: Fix tray"),
    ],
)
async def test_leads_action_notifies_the_assignee(
    factory, lead_client, assigned_task, technician, action, kind, expected_title
):
    await send_action(lead_client, assigned_task, action)

    assert await get_titles_by_user(factory, kind) == {technician.id: [expected_title]}


@pytest.mark.parametrize("action", ["start", "release", "priority", "edit", "cancel"])
async def test_action_on_the_actors_own_task_notifies_no_one(
    factory, lead_client, printer, lead, action
):
    task = await factory.create_task(printer, lead, lead)

    (await send_action(lead_client, task, action)).raise_for_status()

    assert await factory.list_rows(Notification) == []


async def test_claim_notifies_no_one(factory, technician_client, open_task):
    (await send_action(technician_client, open_task, "claim")).raise_for_status()

    assert await factory.list_rows(Notification) == []


async def test_release_notifies_leads_while_self_claim_is_off(
    factory, organization, technician_client, assigned_task, lead, admin
):
    await factory.update(organization, self_claim=False)

    await send_action(technician_client, assigned_task, "release")

    assert await get_titles_by_user(factory, "assigned") == {
        user.id: ["Needs an assignee: Fix tray"] for user in (lead, admin)
    }


async def test_lead_whose_task_is_released_gets_one_notification(
    factory, organization, admin_client, printer, lead
):
    await factory.update(organization, self_claim=False)
    task = await factory.create_task(printer, lead, lead, title="Fix tray")

    await send_action(admin_client, task, "release")

    assert await get_titles_by_user(factory, "assigned") == {
        lead.id: ["Returned to the pool: Fix tray"]
    }


async def test_new_urgent_task_notifies_the_other_active_members(
    factory, organization, lead_client, printer, technician, admin
):
    await factory.create_user(organization, active=False)
    await factory.create_user(await factory.create_organization())

    await send_new_task(lead_client, printer, priority="urgent", title="Fix tray")

    assert await get_titles_by_user(factory, "new_urgent") == {
        user.id: ["Urgent: Fix tray"] for user in (technician, admin)
    }


async def test_new_urgent_task_skips_technicians_while_self_claim_is_off(
    factory, organization, lead_client, printer, admin
):
    await factory.update(organization, self_claim=False)

    await send_new_task(lead_client, printer, priority="urgent")

    assert set(await get_titles_by_user(factory, "new_urgent")) == {admin.id}


async def test_open_task_that_becomes_urgent_sends_new_urgent(
    factory, lead_client, open_task, technician
):
    await send_action(lead_client, open_task, "priority", priority="urgent")

    assert technician.id in await get_titles_by_user(factory, "new_urgent")


async def test_urgent_task_that_is_released_sends_new_urgent(
    factory, technician_client, assigned_task, lead
):
    await factory.update(assigned_task, priority=TaskPriority.URGENT)

    await send_action(technician_client, assigned_task, "release")

    assert lead.id in await get_titles_by_user(factory, "new_urgent")


async def test_edit_of_an_urgent_task_notifies_no_one(factory, lead_client, open_task):
    await factory.update(open_task, priority=TaskPriority.URGENT)

    (await send_action(lead_client, open_task, "edit")).raise_for_status()

    assert await factory.list_rows(Notification) == []


@pytest.mark.parametrize(
    ("preference", "expected_kinds"),
    [
        ("assigned", {"new_urgent", "priority_change"}),
        ("priorityChange", {"new_urgent", "assigned"}),
        ("newUrgent", {"assigned", "priority_change"}),
    ],
)
async def test_preference_turns_off_only_its_kind(
    technician_client,
    lead_client,
    printer,
    open_task,
    assigned_task,
    technician,
    preference,
    expected_kinds,
):
    await technician_client.patch("/me", json={"notifyPrefs": {preference: False}})

    await send_new_task(lead_client, printer, priority="urgent")
    await send_assignment(lead_client, open_task, technician)
    await send_action(lead_client, assigned_task, "priority")

    items = (await technician_client.get("/notifications")).json()["items"]
    assert {item["kind"] for item in items} == expected_kinds
