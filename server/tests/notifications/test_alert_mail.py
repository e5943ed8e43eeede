"""Which unread notifications the job mails, and when."""

import pytest

from platen.issues.models import IssueState
from platen.notifications.alert_mail import send_alert_mail
from platen.users.models import User
from tests.support.clock import backdate_column
from tests.support.notifications import create_notification


@pytest.fixture
def run_mail_job(session_factory, mail_sender):
    """Runs the job and returns the mail of that run."""

    async def run_mail_job():
        mail_sender.sent_mails.clear()
        await send_alert_mail(session_factory, mail_sender)
        return mail_sender.sent_mails

    return run_mail_job


async def test_users_notifications_share_one_mail(
    factory, technician, lead, run_mail_job
):
    for user in (technician, lead, technician):
        await create_notification(factory, user, age_minutes=6)

    subjects = sorted(mail.subject for mail in await run_mail_job())

    assert subjects == ["1 unread alert in Platen", "2 unread alerts in Platen"]


async def test_mail_names_the_printer_and_its_location(
    factory, organization, technician, run_mail_job
):
    kiosk = await factory.create_kiosk(organization, location="Lobby")
    printer = await factory.create_printer(organization, name="Mono", kiosk_id=kiosk.id)
    await create_notification(factory, technician, age_minutes=6, printer_id=printer.id)

    [mail] = await run_mail_job()

    assert "Assigned to you: Replace the fuser\n  Mono, Lobby" in mail.text


@pytest.mark.parametrize(
    ("age_minutes", "expected_count"), [(4, 0), (5, 1), (24 * 60, 1), (8 * 24 * 60, 0)]
)
async def test_notification_is_mailed_between_five_minutes_and_seven_days(
    factory, technician, run_mail_job, age_minutes, expected_count
):
    await create_notification(factory, technician, age_minutes)

    assert len(await run_mail_job()) == expected_count


async def test_read_notification_is_not_mailed(factory, technician, run_mail_job):
    await create_notification(factory, technician, age_minutes=6, read=True)

    assert await run_mail_job() == []


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_subjects"),
    [(14, []), (15, ["1 unread alert in Platen"])],
)
async def test_next_mail_waits_15_minutes_and_has_only_new_notifications(
    factory,
    session_factory,
    technician,
    run_mail_job,
    elapsed_minutes,
    expected_subjects,
):
    await create_notification(factory, technician, age_minutes=6)
    await run_mail_job()
    await create_notification(factory, technician, age_minutes=6)

    await backdate_column(
        session_factory, User.alerts_emailed_at, minutes=elapsed_minutes
    )

    assert [mail.subject for mail in await run_mail_job()] == expected_subjects


@pytest.mark.parametrize(
    ("states", "expected_count"),
    [
        ([IssueState.OPEN], 1),
        ([IssueState.RESOLVED], 0),
        ([IssueState.RESOLVED, IssueState.OPEN], 1),
    ],
)
async def test_notification_is_omitted_once_all_its_issues_are_resolved(
    factory, lead, printer, run_mail_job, states, expected_count
):
    issue_ids = [
        (await factory.create_issue(printer, state=state)).id for state in states
    ]
    await create_notification(factory, lead, age_minutes=6, issue_ids=issue_ids)

    assert len(await run_mail_job()) == expected_count


async def test_nothing_is_mailed_without_the_feature(
    factory, organization, technician, run_mail_job
):
    await factory.update(organization, features=[])
    await create_notification(factory, technician, age_minutes=6)

    assert await run_mail_job() == []


async def test_disabled_user_gets_no_mail(factory, technician, run_mail_job):
    await create_notification(factory, technician, age_minutes=6)
    await factory.update(technician, active=False)

    assert await run_mail_job() == []
