"""SmtpMailSender against a real SMTP server."""

from dataclasses import replace

import pytest

from platen.mail.sender import Mail, MailError, MailRefusedError
from tests.support.smtp import SmtpServer

MAIL = Mail("tech@team.example", "Subject", "Café", "<p>Café</p>")


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    with server.accept_connections(enable_SMTPUTF8=False):
        yield server


async def test_message_has_text_and_html_with_the_logo(smtp_server):
    await smtp_server.create_sender().send(MAIL)

    [message] = smtp_server.messages
    text, html, logo = (part for part in message.walk() if not part.is_multipart())
    assert text.get_content().strip() == MAIL.text
    assert html.get_content().strip() == MAIL.html
    assert logo.get_content_type() == "image/png"


@pytest.mark.parametrize(
    ("reply", "is_permanent"), [("550 No such user", True), ("450 Try later", False)]
)
async def test_refusal_is_permanent_only_for_a_5xx_reply(
    smtp_server, reply, is_permanent
):
    smtp_server.refusals_by_address[MAIL.to] = reply

    with pytest.raises(MailRefusedError) as raised:
        await smtp_server.create_sender().send(MAIL)

    assert raised.value.is_permanent is is_permanent


@pytest.mark.parametrize(
    "address", ["josé@team.example", "=?utf-8?q?a=0ab?=@team.example"]
)
async def test_address_that_cannot_be_encoded_is_refused(smtp_server, address):
    with pytest.raises(MailRefusedError):
        await smtp_server.create_sender().send(replace(MAIL, to=address))


async def test_credentials_are_not_sent_without_tls(smtp_server):
    with pytest.raises(MailError, match="STARTTLS") as raised:
        await smtp_server.create_sender("user:password@").send(MAIL)

    assert not isinstance(raised.value, MailRefusedError)
