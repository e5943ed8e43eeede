"""A WebSocket client that can tell when it has received every committed event."""

import asyncio
import json
import secrets
from uuid import UUID

from websockets.asyncio.client import connect

from platen.events import PrinterChanged, publish_events

RECEIVE_TIMEOUT_SECONDS = 30
# No random UUID has this prefix, because its version digit is 4.
MARKER_ID_PREFIX = "00000000-0000-0000"


class SocketClient:
    def __init__(self, connection, session_factory, org_id):
        self.connection = connection
        self.session_factory = session_factory
        self.org_id = org_id

    async def send_message(self, **message):
        await self.connection.send(json.dumps(message))

    async def receive_message(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            return json.loads(await self.connection.recv())

    async def receive_events(self):
        """Return all pending events, by reading up to a marker committed after them."""
        marker_id = UUID(int=secrets.randbits(64))
        async with self.session_factory.begin() as session:
            marker = PrinterChanged(org_id=self.org_id, printer_id=marker_id)
            await publish_events(session, marker)
        events = []
        while str(marker_id) not in str(event := await self.receive_message()):
            if MARKER_ID_PREFIX not in str(event):
                events.append(event)
        return events

    async def receive_event_types(self):
        return [event["type"] for event in await self.receive_events()]


async def wait_for_close_code(connection):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        await connection.wait_closed()
    return connection.close_code


class SocketFactory:
    """Opens sockets that close with exit_stack."""

    def __init__(self, socket_url, factory, exit_stack):
        self.socket_url = socket_url
        self.factory = factory
        self.exit_stack = exit_stack

    async def connect(self):
        return await self.exit_stack.enter_async_context(
            connect(self.socket_url, proxy=None, max_queue=None)
        )

    async def authenticate(self, user, access_token=None):
        access_token = access_token or await self.factory.create_access_token(user)
        socket = SocketClient(
            await self.connect(), self.factory.session_factory, user.org_id
        )
        await socket.send_message(type="authenticate", accessToken=access_token)
        return socket

    async def subscribe(self, user, access_token=None):
        socket = await self.authenticate(user, access_token)
        assert await socket.receive_message() == {"type": "ready"}
        return socket
