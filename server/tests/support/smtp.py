"""A real SMTP server on a loopback port, which a test starts and stops."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from platen.mail.sender import SmtpMailSender
from tests.support.server_process import find_free_port


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.refusals_by_address = {}

    def create_sender(self, credentials=""):
        url = f"smtp://{credentials}127.0.0.1:{self.port}"
        return SmtpMailSender(url, "Platen <platen@platen.example>")

    @contextmanager
    def accept_connections(self, **options):
        controller = Controller(
            self, hostname="127.0.0.1", port=self.port, ready_timeout=30, **options
        )
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    def list_recipients(self):
        return [message["To"] for message in self.messages]

    # aiosmtpd finds its hooks by these names.
    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.refusals_by_address.get(address, "250 OK")

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(
            message_from_bytes(envelope.content, policy=policy.default)
        )
        return "250 OK"
