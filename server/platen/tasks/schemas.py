"""Request and response schemas for tasks and their timeline."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from platen.issues.schemas import IssueSummary
from platen.pagination import PageQuery
from platen.photos.schemas import PhotoSummary
from platen.printers.schemas import PrinterSummary
from platen.schemas import (
    SINGLE_LINE,
    ApiModel,
    Omittable,
    PatchModel,
    Text,
    Timestamp,
    Version,
)
from platen.tasks.models import (
    NoteKind,
    TaskAction,
    TaskPriority,
    TaskStatus,
    TaskType,
    TimelineAction,
)

Title = Annotated[Text, Field(min_length=3, max_length=120), SINGLE_LINE]
Description = Annotated[Text, Field(max_length=2000)]
IssueIds = Annotated[list[UUID], Field(max_length=100)]


class TaskScope(StrEnum):
    MINE = auto()
    AVAILABLE = auto()
    TEAM = auto()
    HISTORY = auto()


class TaskListQuery(PageQuery):
    """Paging and filters apply to the history scope. Other scopes are not paged."""

    scope: TaskScope
    closed_from: Timestamp | None = Field(default=None, description="Inclusive")
    closed_to: Timestamp | None = Field(default=None, description="Exclusive")
    printer_id: UUID | None = None
    assignee_id: UUID | None = None


class TaskSummary(ApiModel):
    id: UUID
    version: int
    task_number: int
    title: str
    description: str
    type: TaskType
    priority: TaskPriority
    status: TaskStatus
    printer_id: UUID
    printer_name: str
    assignee_id: UUID | None
    assignee_name: str | None
    due_at: datetime | None
    created_by: UUID
    created_at: datetime
    updated_at: datetime
    completed_at: datetime | None
    closed_at: datetime | None
    resolution: str | None
    cancel_reason: str | None
    allowed_actions: list[TaskAction]


class TaskPage(ApiModel):
    items: list[TaskSummary]
    next_cursor: str | None = None


class TimelineEntry(ApiModel):
    """taskVersion and the assignee are the task's values after this entry."""

    id: UUID
    task_id: UUID
    author_id: UUID
    author_name: str
    kind: NoteKind
    text: str
    action: TimelineAction | None
    task_version: int
    assignee_id: UUID | None
    assignee_name: str | None
    priority: TaskPriority | None
    queued_at: datetime | None
    created_at: datetime


class TaskDetail(TaskSummary):
    issue_ids: list[UUID]
    printer: PrinterSummary
    issues: list[IssueSummary]
    notes: list[TimelineEntry]
    photos: list[PhotoSummary]


class TaskCreate(ApiModel):
    """The client-generated id makes a retry idempotent."""

    id: UUID
    printer_id: UUID
    title: Title
    type: TaskType
    priority: TaskPriority
    description: Description | None = None
    due_at: Timestamp | None = None
    issue_ids: IssueIds | None = None
    assignee_id: UUID | None = None


class TaskUpdate(PatchModel):
    version: Version
    title: Omittable[Title] = None
    description: Omittable[Description] = None
    type: Omittable[TaskType] = None
    due_at: Timestamp | None = None
    issue_ids: Omittable[IssueIds] = None


class VersionedRequest(ApiModel):
    version: Version


class CompleteRequest(VersionedRequest):
    resolution: Annotated[Text, Field(min_length=5, max_length=1000)]


class AssignRequest(VersionedRequest):
    assignee_id: UUID


class PriorityRequest(VersionedRequest):
    priority: TaskPriority


class CancelRequest(VersionedRequest):
    reason: Annotated[Text, Field(max_length=1000)] | None = None


class NoteCreate(VersionedRequest):
    """With queuedAt, a stale version or a closed task does not refuse the note."""

    id: UUID
    text: Annotated[Text, Field(min_length=1, max_length=1000)]
    queued_at: Timestamp | None = None
