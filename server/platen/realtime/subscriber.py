"""One authenticated socket: its user, its bounded frame queue and why it closed."""

import asyncio
from enum import IntEnum

from platen.auth.access_tokens import AccessTokenClaims
from platen.errors import ApiError, ErrorCode
from platen.policy import Actor

MAX_QUEUED_FRAMES = 256


class CloseCode(IntEnum):
    """RFC 6455 codes, and private ones that are 4000 plus an HTTP status."""

    NORMAL = 1000
    PROTOCOL_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    NOT_AUTHORIZED = 4403


def get_close_code(authentication_error: ApiError) -> CloseCode:
    if authentication_error.code is ErrorCode.NOT_AUTHORIZED:
        return CloseCode.NOT_AUTHORIZED
    return CloseCode.UNAUTHENTICATED


class Subscriber:
    def __init__(self, claims: AccessTokenClaims, actor: Actor) -> None:
        self.claims = claims
        self.actor = actor
        self.frames = asyncio.Queue[str](MAX_QUEUED_FRAMES)
        self.close_code = asyncio.Future[CloseCode]()

    def send(self, frame: str) -> None:
        """Queue a frame without waiting, so that a slow reader delays no other."""
        if self.close_code.done():
            return
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)
