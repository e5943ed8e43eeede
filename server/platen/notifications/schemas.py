"""Request and response schemas for notifications."""

from datetime import datetime
from uuid import UUID

from platen.notifications.models import NotificationKind
from platen.schemas import ApiModel, PatchModel


class NotificationSummary(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    task_id: UUID | None
    printer_id: UUID | None
    printer_name: str | None
    read: bool
    created_at: datetime


class NotificationPage(ApiModel):
    items: list[NotificationSummary]
    next_cursor: str | None
    unread_count: int


class NotificationUpdate(PatchModel):
    read: bool
