"""Keyset paging over (timestamp, id), newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import TypeVarTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from platen.errors import ValidationFailedError
from platen.schemas import ApiModel, Timestamp

CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


Columns = TypeVarTuple("Columns")


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=200)


def encode_cursor(timestamp: datetime, record_id: UUID) -> str:
    """Encode the sort key of a page's last row."""
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((timestamp, record_id))).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError(
            {"cursor": "must be the nextCursor of an earlier page"}
        ) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*Columns],
    page: PageQuery,
    sort_key: tuple[QueryableAttribute[datetime | None], QueryableAttribute[UUID]],
) -> tuple[Sequence[Row[*Columns]], str | None]:
    """Return a page of a statement that selects sort_key, and the next cursor."""
    if page.cursor:
        statement = statement.where(tuple_(*sort_key) < _decode_cursor(page.cursor))
    statement = statement.order_by(*(column.desc() for column in sort_key))
    rows = (await session.execute(statement.limit(page.limit + 1))).all()
    if len(rows) <= page.limit:
        return rows, None
    rows = rows[: page.limit]
    timestamp, record_id = (getattr(rows[-1], column.key) for column in sort_key)
    return rows, encode_cursor(timestamp, record_id)
