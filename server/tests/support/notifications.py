"""Inserts and reads notifications."""

from datetime import UTC, datetime, timedelta

from platen.notifications.models import Notification, NotificationKind


async def create_notification(factory, user, age_minutes=0, **columns):
    defaults = {
        "org_id": user.org_id,
        "user_id": user.id,
        "kind": NotificationKind.ASSIGNED,
        "title": "Assigned to you: Replace the fuser",
        "created_at": datetime.now(UTC) - timedelta(minutes=age_minutes),
    }
    return await factory.insert(Notification(**defaults | columns))


async def get_titles_by_user(factory, kind):
    titles_by_user = {}
    for notification in await factory.list_rows(
        Notification, Notification.kind == kind
    ):
        titles_by_user.setdefault(notification.user_id, []).append(notification.title)
    return titles_by_user
