"""ASGI middleware that refuses an oversized request body without buffering it.

Starlette's own limit answers in plain text, and clients need an ErrorResponse.
"""

import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 64 * 1024
MAX_PHOTO_BYTES = 10 * 1024 * 1024
PHOTO_UPLOAD_PATH = re.compile(r"/tasks/[^/]+/photos$")


def _get_body_limit(path: str, content_type: str) -> int:
    if content_type.startswith("multipart/") and PHOTO_UPLOAD_PATH.search(path):
        return MAX_PHOTO_BYTES + MAX_BODY_BYTES
    return MAX_BODY_BYTES


def _require_size_within(byte_count: int, limit: int) -> None:
    if byte_count > limit:
        # FastAPI turns any other exception type into a 400 while it reads a body.
        raise HTTPException(413, f"request body too large: max_bytes={limit}")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        limit = _get_body_limit(scope["path"], headers.get("content-type", ""))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _require_size_within(int(headers.get("content-length", 0)), limit)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _require_size_within(received_bytes, limit)
            return message

        await self.app(scope, receive_within_limit, send)
