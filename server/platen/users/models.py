"""Tables for an account's membership of an organization and its push tokens."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    String,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from platen.models import Base, InsertTime, OrganizationId, PrimaryKey, build_enum_type


class Role(StrEnum):
    TECHNICIAN = auto()
    LEAD = auto()
    ADMIN = auto()


class Permission(StrEnum):
    CLAIM_TASKS = auto()
    MANAGE_TASKS = auto()
    MANAGE_ORGANIZATION = auto()
    VIEW_TEAM_TASKS = auto()
    REPORT_ISSUES = auto()
    ATTACH_PHOTOS = auto()
    SCAN_PRINTERS = auto()


class User(Base):
    """A membership. A deleted one keeps its row, so that past work stays named."""

    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("id", "org_id"),
        CheckConstraint("deleted_at IS NULL OR NOT active", name="deleted_is_inactive"),
        Index(
            "uq_users_account_id",
            "account_id",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationId] = mapped_column(index=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    display_name: Mapped[str] = mapped_column(String(80))
    role: Mapped[Role] = mapped_column(build_enum_type(Role, "user_role"))
    active: Mapped[bool] = mapped_column(default=True)
    notify_assigned: Mapped[bool] = mapped_column(default=True)
    notify_priority_change: Mapped[bool] = mapped_column(default=True)
    notify_new_urgent: Mapped[bool] = mapped_column(default=True)
    notify_issue_reported: Mapped[bool] = mapped_column(default=True)
    invitation_pending: Mapped[bool] = mapped_column(default=False)
    alerts_emailed_at: Mapped[datetime | None]
    created_at: Mapped[InsertTime]
    deleted_at: Mapped[datetime | None]


class PushToken(Base):
    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(String(512), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[InsertTime]
