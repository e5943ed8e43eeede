"""Tables for tasks and their append-only timeline."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Identity,
    Index,
    String,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from platen.models import (
    Base,
    InsertTime,
    OrganizationId,
    PrimaryKey,
    build_enum_type,
    build_scoped_foreign_key,
)


class TaskType(StrEnum):
    REPAIR = auto()
    MAINTENANCE = auto()
    SUPPORT = auto()


class TaskPriority(StrEnum):
    """Priorities in list order."""

    URGENT = auto()
    HIGH = auto()
    NORMAL = auto()
    LOW = auto()


class TaskStatus(StrEnum):
    OPEN = auto()
    ASSIGNED = auto()
    IN_PROGRESS = auto()
    PAUSED = auto()
    COMPLETED = auto()
    CANCELLED = auto()


class TaskAction(StrEnum):
    """An operation that a user can request on a task."""

    CLAIM = auto()
    ASSIGN = auto()
    START = auto()
    PAUSE = auto()
    COMPLETE = auto()
    RELEASE = auto()
    PRIORITY = auto()
    EDIT = auto()
    CANCEL = auto()
    NOTE = auto()
    PHOTO = auto()


class TimelineAction(StrEnum):
    """The change of a task that a timeline entry records."""

    CREATE = auto()
    CLAIM = auto()
    ASSIGN = auto()
    START = auto()
    RESUME = auto()
    PAUSE = auto()
    COMPLETE = auto()
    RELEASE = auto()
    PRIORITY = auto()
    EDIT = auto()
    CANCEL = auto()


class NoteKind(StrEnum):
    NOTE = auto()
    STATUS_CHANGE = auto()
    ASSIGNMENT = auto()


PRIORITY_TYPE = build_enum_type(TaskPriority, "task_priority")
CLOSED_PREDICATE = text("closed_at IS NOT NULL")
UNCLOSED_PREDICATE = text("closed_at IS NULL")


class Task(Base):
    """A task. Queries filter on closed_at, not status, to use the partial indexes."""

    __tablename__ = "tasks"
    __table_args__ = (
        UniqueConstraint("id", "org_id"),
        UniqueConstraint("task_number", "org_id"),
        build_scoped_foreign_key("printer_id", "printers"),
        build_scoped_foreign_key("assignee_id", "users"),
        build_scoped_foreign_key("created_by", "users"),
        CheckConstraint(
            "status = 'cancelled' OR (status = 'open') = (assignee_id IS NULL)",
            name="status_matches_assignee",
        ),
        CheckConstraint(
            "(status IN ('completed', 'cancelled')) = (closed_at IS NOT NULL)",
            name="status_matches_closed_at",
        ),
        CheckConstraint(
            "(status = 'completed') = (completed_at IS NOT NULL)",
            name="status_matches_completed_at",
        ),
        CheckConstraint(
            "(status = 'completed') = (resolution IS NOT NULL)",
            name="status_matches_resolution",
        ),
        Index(
            "ix_tasks_unclosed_by_assignee",
            "org_id",
            "assignee_id",
            postgresql_where=UNCLOSED_PREDICATE,
        ),
        Index(
            "ix_tasks_unclosed_by_printer",
            "printer_id",
            postgresql_where=UNCLOSED_PREDICATE,
        ),
        Index(
            "ix_tasks_history",
            "org_id",
            "closed_at",
            "id",
            postgresql_where=CLOSED_PREDICATE,
        ),
        Index(
            "ix_tasks_history_by_assignee",
            "assignee_id",
            "closed_at",
            "id",
            postgresql_where=CLOSED_PREDICATE,
        ),
        Index(
            "ix_tasks_history_by_printer",
            "printer_id",
            "closed_at",
            "id",
            postgresql_where=CLOSED_PREDICATE,
        ),
        Index(None, "printer_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationId]
    printer_id: Mapped[UUID]
    task_number: Mapped[int]
    version: Mapped[int] = mapped_column(default=1)
    title: Mapped[str] = mapped_column(String(120))
    description: Mapped[str] = mapped_column(String(2000), default="")
    type: Mapped[TaskType] = mapped_column(build_enum_type(TaskType, "task_type"))
    priority: Mapped[TaskPriority] = mapped_column(PRIORITY_TYPE)
    status: Mapped[TaskStatus] = mapped_column(
        build_enum_type(TaskStatus, "task_status")
    )
    assignee_id: Mapped[UUID | None]
    due_at: Mapped[datetime | None]
    resolution: Mapped[str | None] = mapped_column(String(1000))
    cancel_reason: Mapped[str | None] = mapped_column(String(1000))
    created_by: Mapped[UUID]
    created_at: Mapped[InsertTime]
    updated_at: Mapped[InsertTime]
    completed_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]


class TaskNote(Base):
    """A timeline entry: a user's note, or the record of one change of the task."""

    __tablename__ = "task_notes"
    __table_args__ = (
        build_scoped_foreign_key("task_id", "tasks"),
        build_scoped_foreign_key("author_id", "users"),
        build_scoped_foreign_key("assignee_id", "users"),
        CheckConstraint(
            "(kind = 'note') = (action IS NULL)", name="kind_matches_action"
        ),
        Index(None, "task_id", "sequence_number"),
    )

    id: Mapped[PrimaryKey]
    # Entries are inserted under the task's lock, so this is their commit order.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    org_id: Mapped[OrganizationId]
    task_id: Mapped[UUID]
    author_id: Mapped[UUID]
    kind: Mapped[NoteKind] = mapped_column(build_enum_type(NoteKind, "note_kind"))
    text: Mapped[str] = mapped_column(String(1000))
    action: Mapped[TimelineAction | None] = mapped_column(
        build_enum_type(TimelineAction, "timeline_action")
    )
    # The task's version and assignee after this entry.
    task_version: Mapped[int]
    assignee_id: Mapped[UUID | None]
    # The new priority, on a priority change only.
    priority: Mapped[TaskPriority | None] = mapped_column(PRIORITY_TYPE)
    queued_at: Mapped[datetime | None]
    created_at: Mapped[InsertTime]
