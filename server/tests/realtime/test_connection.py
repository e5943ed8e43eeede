"""A socket's authentication, heartbeat and reasons for closing."""

from datetime import timedelta

import pytest

from platen.realtime import router
from platen.realtime.subscriber import CloseCode
from tests.support.sign_in import revoke_token
from tests.support.sockets import wait_for_close_code


async def test_ping_is_answered_with_pong(sockets, technician):
    socket = await sockets.subscribe(technician)

    await socket.send_message(type="ping")

    assert await socket.receive_message() == {"type": "pong"}


async def test_idle_socket_holds_no_database_connection(app, sockets, technician):
    await sockets.subscribe(technician)

    assert app.state.engine.pool.checkedout() == 0


@pytest.mark.parametrize(
    "frame", ["not json", b"binary", '{"type": "ping"}', '{"type": "authenticate"}']
)
async def test_first_frame_must_authenticate(sockets, frame):
    connection = await sockets.connect()

    await connection.send(frame)

    assert await wait_for_close_code(connection) == CloseCode.PROTOCOL_VIOLATION


async def test_socket_that_never_authenticates_is_closed(sockets, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    connection = await sockets.connect()

    assert await wait_for_close_code(connection) == CloseCode.TRY_AGAIN_LATER


async def test_invalid_token_is_refused(sockets, technician):
    socket = await sockets.authenticate(technician, "not-a-token")

    assert await wait_for_close_code(socket.connection) == CloseCode.UNAUTHENTICATED


async def test_disabled_user_is_refused(factory, sockets, technician):
    await factory.update(technician, active=False)

    socket = await sockets.authenticate(technician)

    assert await wait_for_close_code(socket.connection) == CloseCode.NOT_AUTHORIZED


async def test_socket_closes_when_its_token_expires(factory, sockets, technician):
    token = await factory.create_access_token(technician, lifetime=timedelta(seconds=2))

    socket = await sockets.authenticate(technician, token)

    assert await wait_for_close_code(socket.connection) == CloseCode.UNAUTHENTICATED


async def test_logout_closes_only_the_socket_of_its_session(
    factory, client, sockets, technician
):
    token = await factory.create_access_token(technician)
    socket = await sockets.subscribe(technician, token)
    other_session_socket = await sockets.subscribe(technician)

    await revoke_token(client, token)

    assert await wait_for_close_code(socket.connection) == CloseCode.UNAUTHENTICATED
    assert await other_session_socket.receive_events() == []


@pytest.mark.parametrize(
    ("method", "body"), [("PATCH", {"active": False}), ("DELETE", None)]
)
async def test_disabling_or_deleting_a_user_closes_their_socket(
    sockets, technician, admin_client, method, body
):
    socket = await sockets.subscribe(technician)

    await admin_client.request(method, f"/admin/users/{technician.id}", json=body)

    assert await wait_for_close_code(socket.connection) == CloseCode.NOT_AUTHORIZED
