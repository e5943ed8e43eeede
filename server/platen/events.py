"""Events that a write publishes with NOTIFY, which delivers them only on commit.

Payloads carry ids. Each worker loads the record and applies the policy per socket.
"""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.tasks.models import Task, TaskPriority, TaskStatus

EVENT_CHANNEL = "platen_events"


class PreviousTaskState(BaseModel):
    status: TaskStatus
    assignee_id: UUID | None
    priority: TaskPriority


class TaskChanged(BaseModel):
    """A task was changed or, if previous is None, created."""

    type: Literal["task_changed"] = "task_changed"
    org_id: UUID
    task_id: UUID
    previous: PreviousTaskState | None


class TimelineChanged(BaseModel):
    """A note or a photo was added to a task."""

    type: Literal["timeline_changed"] = "timeline_changed"
    org_id: UUID
    task_id: UUID


class PrinterChanged(BaseModel):
    """A printer was created, changed or deleted."""

    type: Literal["printer_changed"] = "printer_changed"
    org_id: UUID
    printer_id: UUID


class NotificationCreated(BaseModel):
    type: Literal["notification_created"] = "notification_created"
    org_id: UUID
    user_id: UUID
    notification_id: UUID


class AccessChanged(BaseModel):
    """One membership changed or, if user_id is None, the organization's settings."""

    type: Literal["access_changed"] = "access_changed"
    org_id: UUID
    user_id: UUID | None = None


class SessionEnded(BaseModel):
    """A sign-in session was revoked, so its sockets must close."""

    type: Literal["session_ended"] = "session_ended"
    session_id: UUID


Event = Annotated[
    TaskChanged
    | TimelineChanged
    | PrinterChanged
    | NotificationCreated
    | AccessChanged
    | SessionEnded,
    Field(discriminator="type"),
]

EVENT_ADAPTER = TypeAdapter[Event](Event)
NOTIFY_PAYLOADS = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


def copy_task_state(task: Task) -> PreviousTaskState:
    return PreviousTaskState(
        status=task.status, assignee_id=task.assignee_id, priority=task.priority
    )


async def publish_events(session: AsyncSession, *events: Event) -> None:
    """Send one NOTIFY per event, in order, with a single statement."""
    if events:
        payloads = [event.model_dump_json() for event in events]
        await session.execute(NOTIFY_PAYLOADS, {"payloads": payloads})


def parse_event(payload: str) -> Event:
    return EVENT_ADAPTER.validate_json(payload)
