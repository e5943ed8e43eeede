"""Stores new notifications and publishes their events."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from platen.events import NotificationCreated, publish_events
from platen.notifications.models import Notification


async def store_notifications(
    session: AsyncSession, notifications: Sequence[Notification]
) -> None:
    session.add_all(notifications)
    await session.flush()
    events = [
        NotificationCreated(
            org_id=notification.org_id,
            user_id=notification.user_id,
            notification_id=notification.id,
        )
        for notification in notifications
    ]
    await publish_events(session, *events)
