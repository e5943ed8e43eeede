"""The /ws route: authentication, heartbeat, and delivery of queued frames."""

import asyncio
import logging
from contextlib import suppress
from datetime import UTC, datetime
from typing import TypeVar

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from platen.auth.access_tokens import decode_access_token
from platen.database import CONNECTION_ERRORS
from platen.errors import ApiError
from platen.realtime.registry import SubscriberRegistry
from platen.realtime.schemas import (
    AuthenticateMessage,
    PingMessage,
    PongMessage,
    ReadyMessage,
)
from platen.realtime.subscriber import CloseCode, Subscriber, get_close_code
from platen.schemas import ApiModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 5
READY_FRAME = ReadyMessage().model_dump_json()
PONG_FRAME = PongMessage().model_dump_json()

Message = TypeVar("Message", bound=ApiModel)

logger = logging.getLogger(__name__)
router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = await _run_subscription(websocket)
    states = (websocket.client_state, websocket.application_state)
    if WebSocketState.DISCONNECTED in states:
        return
    # A client that is disconnecting or has stopped reading gets no close frame.
    with suppress(WebSocketDisconnect, TimeoutError):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(close_code, close_code.name.lower())


async def _run_subscription(websocket: WebSocket) -> CloseCode:
    registry: SubscriberRegistry = websocket.app.state.subscriber_registry
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await _receive_message(websocket, AuthenticateMessage)
            if message is None:
                return CloseCode.PROTOCOL_VIOLATION
            settings = websocket.app.state.settings
            claims = decode_access_token(settings, message.access_token)
            subscriber = await registry.subscribe(claims)
    except ApiError as error:
        return get_close_code(error)
    except CONNECTION_ERRORS as error:
        logger.warning("socket authentication did not complete: %r", error)
        return CloseCode.TRY_AGAIN_LATER
    try:
        return await _exchange_frames(websocket, subscriber)
    finally:
        registry.unsubscribe(subscriber)


async def _exchange_frames(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    """Run until the subscriber is closed or its access token expires."""
    subscriber.send(READY_FRAME)
    token_lifetime = subscriber.claims.expires_at - datetime.now(UTC)
    async with asyncio.TaskGroup() as tasks:
        sender = tasks.create_task(_send_frames(websocket, subscriber))
        receiver = tasks.create_task(_answer_pings(websocket, subscriber))
        await asyncio.wait(
            [subscriber.close_code], timeout=token_lifetime.total_seconds()
        )
        sender.cancel()
        receiver.cancel()
    if subscriber.close_code.done():
        return subscriber.close_code.result()
    return CloseCode.UNAUTHENTICATED


async def _send_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    try:
        while True:
            await websocket.send_text(await subscriber.frames.get())
    except WebSocketDisconnect:
        subscriber.close(CloseCode.NORMAL)


async def _answer_pings(websocket: WebSocket, subscriber: Subscriber) -> None:
    while await _receive_message(websocket, PingMessage):
        subscriber.send(PONG_FRAME)
    subscriber.close(CloseCode.PROTOCOL_VIOLATION)


async def _receive_message(
    websocket: WebSocket, expected_class: type[Message]
) -> Message | None:
    """Return None if the client disconnects or sends any other frame."""
    frame = await websocket.receive()
    try:
        return expected_class.model_validate_json(frame.get("text") or "")
    except ValidationError:
        return None
