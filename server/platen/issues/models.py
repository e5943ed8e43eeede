"""The issues table."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from platen.models import (
    Base,
    InsertTime,
    OrganizationId,
    PrimaryKey,
    build_enum_type,
    build_scoped_foreign_key,
)


class IssueSource(StrEnum):
    KIOSK = auto()
    STAFF = auto()
    APP = auto()


class IssueState(StrEnum):
    OPEN = auto()
    LINKED = auto()
    RESOLVED = auto()


class Issue(Base):
    __tablename__ = "issues"
    __table_args__ = (
        build_scoped_foreign_key("printer_id", "printers"),
        build_scoped_foreign_key("task_id", "tasks"),
        CheckConstraint(
            "state = 'resolved' OR (state = 'linked') = (task_id IS NOT NULL)",
            name="state_matches_task",
        ),
        CheckConstraint(
            "(state = 'resolved') = (resolved_at IS NOT NULL)",
            name="state_matches_resolved_at",
        ),
        Index(
            "uq_issues_unresolved_code",
            "printer_id",
            "code",
            unique=True,
            postgresql_where=text("resolved_at IS NULL AND code IS NOT NULL"),
        ),
        Index(
            "uq_issues_unresolved_summary",
            "printer_id",
            text("lower(summary)"),
            unique=True,
            postgresql_where=text("resolved_at IS NULL AND code IS NULL"),
        ),
        Index(None, "printer_id", "resolved_at"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationId]
    printer_id: Mapped[UUID]
    task_id: Mapped[UUID | None] = mapped_column(index=True)
    summary: Mapped[str] = mapped_column(String(200))
    code: Mapped[str | None] = mapped_column(String(64))
    source: Mapped[IssueSource] = mapped_column(
        build_enum_type(IssueSource, "issue_source")
    )
    state: Mapped[IssueState] = mapped_column(
        build_enum_type(IssueState, "issue_state"), default=IssueState.OPEN
    )
    report_count: Mapped[int] = mapped_column(default=1)
    # Only an issue that a reading opened can be resolved by a later reading.
    opened_by_reading: Mapped[bool] = mapped_column(default=False)
    # A low supply alerts a second time when it runs out, and never a third.
    depletion_alerted: Mapped[bool] = mapped_column(default=False)
    reported_at: Mapped[InsertTime]
    last_reported_at: Mapped[InsertTime]
    resolved_at: Mapped[datetime | None]
