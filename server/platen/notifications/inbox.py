"""Reads a user's notifications and marks them read or unread."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import NotFoundError
from platen.notifications.models import Notification
from platen.notifications.schemas import NotificationPage, NotificationSummary
from platen.pagination import PageQuery, fetch_page
from platen.policy import Actor
from platen.printers.models import Printer

SELECT_NOTIFICATION_SUMMARIES = select(
    Notification.id,
    Notification.kind,
    Notification.title,
    Notification.task_id,
    Notification.printer_id,
    Printer.name.label("printer_name"),
    Notification.read,
    Notification.created_at,
).outerjoin(Printer, Printer.id == Notification.printer_id)


async def list_notifications(
    session: AsyncSession, actor: Actor, page: PageQuery
) -> NotificationPage:
    rows, next_cursor = await fetch_page(
        session,
        SELECT_NOTIFICATION_SUMMARIES.where(Notification.user_id == actor.id),
        page,
        sort_key=(Notification.created_at, Notification.id),
    )
    unread_count = await session.scalars(
        select(func.count()).where(Notification.user_id == actor.id, ~Notification.read)
    )
    return NotificationPage(
        items=[NotificationSummary.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        unread_count=unread_count.one(),
    )


async def set_notification_read(
    session: AsyncSession, actor: Actor, notification_id: UUID, read: bool
) -> NotificationSummary:
    conditions = (Notification.id == notification_id, Notification.user_id == actor.id)
    await session.execute(update(Notification).where(*conditions).values(read=read))
    result = await session.execute(SELECT_NOTIFICATION_SUMMARIES.where(*conditions))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("notification", notification_id)
    return NotificationSummary.model_validate(row)


async def mark_all_read(session: AsyncSession, actor: Actor) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == actor.id, ~Notification.read)
        .values(read=True)
    )
