"""HTTP routes for the caller's own notifications."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from platen.auth.dependencies import CurrentUser
from platen.database import DatabaseSession
from platen.notifications import inbox
from platen.notifications.schemas import (
    NotificationPage,
    NotificationSummary,
    NotificationUpdate,
)
from platen.pagination import PageQuery

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    session: DatabaseSession, actor: CurrentUser, page: Annotated[PageQuery, Query()]
) -> NotificationPage:
    return await inbox.list_notifications(session, actor, page)


@router.post("/read-all", status_code=204)
async def mark_all_notifications_read(
    session: DatabaseSession, actor: CurrentUser
) -> None:
    await inbox.mark_all_read(session, actor)


@router.patch("/{notification_id}")
async def update_notification(
    session: DatabaseSession,
    actor: CurrentUser,
    notification_id: UUID,
    body: NotificationUpdate,
) -> NotificationSummary:
    return await inbox.set_notification_read(session, actor, notification_id, body.read)
