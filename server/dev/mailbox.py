"""A MailSender that prints each mail and keeps it in a directory."""

import time
from base64 import b64encode
from dataclasses import replace
from pathlib import Path

from pydantic import TypeAdapter

from platen.mail.sender import LOGO_CONTENT_ID, LOGO_PNG, Mail

MAIL_ADAPTER = TypeAdapter(Mail)
LOGO_DATA_URL = f"data:image/png;base64,{b64encode(LOGO_PNG).decode()}"


def embed_logo(mail: Mail) -> Mail:
    """Replace the reference to the attached logo, which a browser cannot resolve."""
    html = mail.html.replace(f"cid:{LOGO_CONTENT_ID}", LOGO_DATA_URL)
    return replace(mail, html=html)


class Mailbox:
    """Uses files, so that the API can also list the mail that the worker sent."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    async def send(self, mail: Mail) -> None:
        print(f"\nTo: {mail.to}\nSubject: {mail.subject}\n\n{mail.text}\n", flush=True)
        partial_path = self._directory / f"{time.time_ns()}.partial"
        partial_path.write_bytes(MAIL_ADAPTER.dump_json(embed_logo(mail)))
        partial_path.rename(partial_path.with_suffix(".json"))

    def list_mail(self) -> list[Mail]:
        """Return all mail, newest first."""
        paths = sorted(self._directory.glob("*.json"), reverse=True)
        return [MAIL_ADAPTER.validate_json(path.read_bytes()) for path in paths]
