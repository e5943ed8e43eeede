"""The notifications table."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from platen.models import (
    Base,
    InsertTime,
    OrganizationId,
    PrimaryKey,
    build_enum_type,
    build_scoped_foreign_key,
)


class NotificationKind(StrEnum):
    ASSIGNED = auto()
    PRIORITY_CHANGE = auto()
    NEW_URGENT = auto()
    ISSUE_REPORTED = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        build_scoped_foreign_key("user_id", "users"),
        build_scoped_foreign_key("task_id", "tasks"),
        build_scoped_foreign_key("printer_id", "printers"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
        Index(
            "ix_notifications_email_pending",
            "user_id",
            postgresql_where=text("email_pending"),
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationId]
    user_id: Mapped[UUID]
    kind: Mapped[NotificationKind] = mapped_column(
        build_enum_type(NotificationKind, "notification_kind")
    )
    title: Mapped[str] = mapped_column(Text)
    task_id: Mapped[UUID | None]
    printer_id: Mapped[UUID | None]
    # Several when printers that went offline together share one notification.
    issue_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    read: Mapped[bool] = mapped_column(default=False)
    email_pending: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[InsertTime]
