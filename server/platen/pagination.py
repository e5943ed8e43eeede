"""Keyset paging over (timestamp, id), newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from pydantic import Field, TypeAdapter

from platen.errors import ValidationFailedError
from platen.schemas import ApiModel, Timestamp

CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=200)


def encode_cursor(timestamp: datetime, record_id: UUID) -> str:
    """Encode the sort key of a page's last row."""
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((timestamp, record_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError(
            {"cursor": "must be the nextCursor of an earlier page"}
        ) from error
