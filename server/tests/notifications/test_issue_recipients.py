"""Who is notified of a reported issue, and of printers that went offline."""

import pytest

from platen.notifications.issue_alerts import (
    notify_issue_reported,
    notify_printers_offline,
)
from platen.tasks.models import TaskStatus
from tests.support.notifications import get_titles_by_user


@pytest.fixture
def report_jam(factory, session_factory, printer):
    """Reports an issue and returns the resulting titles by user id."""

    async def report_jam():
        issue = await factory.create_issue(printer, summary="Paper jam")
        async with session_factory.begin() as session:
            await notify_issue_reported(session, issue)
        return await get_titles_by_user(factory, "issue_reported")

    return report_jam


async def test_issue_notifies_leads_and_admins(report_jam, technician, lead, admin):
    assert await report_jam() == {
        user.id: ["Issue reported: Paper jam"] for user in (lead, admin)
    }


@pytest.mark.parametrize(
    ("status", "is_notified"),
    [(TaskStatus.PAUSED, True), (TaskStatus.COMPLETED, False)],
)
async def test_issue_notifies_a_technician_with_an_active_task_on_the_printer(
    factory, report_jam, printer, technician, lead, status, is_notified
):
    await factory.create_task(printer, lead, technician, status=status)

    assert (technician.id in await report_jam()) is is_notified


async def test_preference_turns_issue_notifications_off(factory, report_jam, lead):
    await factory.update(lead, notify_issue_reported=False)

    assert await report_jam() == {}


async def test_offline_notification_covers_each_recipients_printers(
    factory, session_factory, organization, printer, technician, lead
):
    await factory.create_task(printer, lead, technician)
    issues = [
        await factory.create_issue(offline_printer, summary="Printer offline")
        for offline_printer in (printer, await factory.create_printer(organization))
    ]

    async with session_factory.begin() as session:
        await notify_printers_offline(session, issues)

    assert await get_titles_by_user(factory, "issue_reported") == {
        lead.id: ["2 printers went offline"],
        technician.id: ["Issue reported: Printer offline"],
    }
