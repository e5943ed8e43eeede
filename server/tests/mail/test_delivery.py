"""How both mail jobs behave when the SMTP server is down or refuses an address."""

import pytest

from platen.mail.sender import MailError
from platen.notifications.alert_mail import send_alert_mail
from platen.users.invitations import send_invitations
from tests.support.notifications import create_notification
from tests.support.smtp import SmtpServer
from tests.support.task_actions import send_new_task

ADDRESSES = ["first@team.example", "second@team.example"]


@pytest.fixture
def smtp_server():
    return SmtpServer()


@pytest.fixture(params=[send_invitations, send_alert_mail])
async def run_mail_job(request, factory, session_factory, organization, smtp_server):
    """Runs a job that has one mail pending for each of ADDRESSES."""
    for address in ADDRESSES:
        user = await factory.create_user(
            organization, email=address, invitation_pending=True
        )
        await create_notification(factory, user, age_minutes=6)
    return lambda: request.param(session_factory, smtp_server.create_sender())


async def test_pending_mail_is_sent_once(smtp_server, run_mail_job):
    with smtp_server.accept_connections():
        await run_mail_job()
        await run_mail_job()

    assert sorted(smtp_server.list_recipients()) == ADDRESSES


async def test_pending_mail_is_sent_after_an_outage(smtp_server, run_mail_job):
    with pytest.raises(MailError):
        await run_mail_job()

    with smtp_server.accept_connections():
        await run_mail_job()

    assert sorted(smtp_server.list_recipients()) == ADDRESSES


@pytest.mark.parametrize(("refused", "accepted"), [ADDRESSES, ADDRESSES[::-1]])
async def test_refused_address_does_not_block_other_mail(
    smtp_server, run_mail_job, refused, accepted
):
    smtp_server.refusals_by_address[refused] = "450 Mailbox busy"

    with smtp_server.accept_connections():
        await run_mail_job()

    assert smtp_server.list_recipients() == [accepted]


@pytest.mark.parametrize(
    ("reply", "is_retried"), [("450 Mailbox busy", True), ("550 No such user", False)]
)
async def test_only_a_temporary_refusal_is_retried(
    smtp_server, run_mail_job, reply, is_retried
):
    smtp_server.refusals_by_address[ADDRESSES[0]] = reply

    with smtp_server.accept_connections():
        await run_mail_job()
        smtp_server.refusals_by_address.clear()
        await run_mail_job()

    assert (ADDRESSES[0] in smtp_server.list_recipients()) is is_retried


async def test_task_is_assigned_while_smtp_and_the_worker_are_down(
    mail_sender, lead_client, printer, technician, smtp_server, monkeypatch
):
    monkeypatch.setattr(mail_sender, "send", smtp_server.create_sender().send)

    response = await send_new_task(lead_client, printer, assigneeId=str(technician.id))

    assert response.status_code == 201
