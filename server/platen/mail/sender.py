"""The MailSender interface and its SMTP implementation."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from importlib.resources import files
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

SMTP_TIMEOUT_SECONDS = 15
LOGO_CONTENT_ID = "logo@platen"
LOGO_PNG = files("platen.mail").joinpath("templates/logo.png").read_bytes()


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str
    html: str


class MailError(Exception):
    """The mail server could not be reached, or accepts no mail from this sender."""


class MailRefusedError(MailError):
    """The mail server works, but refused this recipient or message."""

    def __init__(self, message: str, *, is_permanent: bool) -> None:
        super().__init__(message)
        self.is_permanent = is_permanent


class MailSender(Protocol):
    async def send(self, mail: Mail) -> None:
        """Deliver one mail, or raise MailError."""


class SmtpMailSender:
    """Sends each mail over its own connection to an smtp:// or smtps:// URL."""

    def __init__(self, smtp_url: str, mail_from: str) -> None:
        self._url = urlsplit(smtp_url)
        self._mail_from = mail_from

    async def send(self, mail: Mail) -> None:
        try:
            await self._submit_message(self._build_message(mail), mail.to)
        except aiosmtplib.SMTPRecipientsRefused as error:
            is_permanent = error.recipients[0].code >= 500
            raise MailRefusedError(str(error), is_permanent=is_permanent) from error
        except aiosmtplib.SMTPDataError as error:
            is_permanent = error.code >= 500
            raise MailRefusedError(str(error), is_permanent=is_permanent) from error
        except (aiosmtplib.SMTPNotSupported, ValueError) as error:
            # The address cannot be encoded for this server.
            raise MailRefusedError(str(error), is_permanent=True) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(f"SMTP delivery failed: {error}") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._mail_from
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        _, html_part = message.iter_parts()
        html_part.add_related(LOGO_PNG, "image", "png", cid=f"<{LOGO_CONTENT_ID}>")
        return message

    async def _submit_message(self, message: EmailMessage, recipient: str) -> None:
        url = self._url
        uses_implicit_tls = url.scheme == "smtps"
        # Credentials never travel unencrypted. None means STARTTLS where offered.
        requires_start_tls = bool(url.username) and not uses_implicit_tls
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=url.hostname,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=uses_implicit_tls,
            start_tls=True if requires_start_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
