"""What accompanies every change of a task: version, timeline entry, event, alerts."""

from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from platen.events import (
    PreviousTaskState,
    TaskChanged,
    copy_task_state,
    publish_events,
)
from platen.notifications.task_alerts import notify_task_changed
from platen.policy import Actor
from platen.tasks.models import NoteKind, Task, TaskNote, TimelineAction
from platen.tasks.state_machine import TARGET_STATUSES

ENTRY_KINDS_AND_TEXTS = {
    TimelineAction.CREATE: (NoteKind.STATUS_CHANGE, "Created"),
    TimelineAction.CLAIM: (NoteKind.ASSIGNMENT, "Taken"),
    TimelineAction.ASSIGN: (NoteKind.ASSIGNMENT, "Assigned"),
    TimelineAction.START: (NoteKind.STATUS_CHANGE, "Started"),
    TimelineAction.RESUME: (NoteKind.STATUS_CHANGE, "Resumed"),
    TimelineAction.PAUSE: (NoteKind.STATUS_CHANGE, "Paused"),
    TimelineAction.COMPLETE: (NoteKind.STATUS_CHANGE, "Completed"),
    TimelineAction.RELEASE: (NoteKind.ASSIGNMENT, "Released"),
    TimelineAction.PRIORITY: (NoteKind.STATUS_CHANGE, "Priority changed"),
    TimelineAction.EDIT: (NoteKind.STATUS_CHANGE, "Edited"),
    TimelineAction.CANCEL: (NoteKind.STATUS_CHANGE, "Cancelled"),
}


async def apply_task_change(
    session: AsyncSession,
    actor: Actor,
    task: Task,
    action: TimelineAction,
    **column_values: object,
) -> None:
    """Set column_values on a locked task, then record and publish the change."""
    previous = copy_task_state(task)
    for column_name, value in column_values.items():
        setattr(task, column_name, value)
    task.status = TARGET_STATUSES.get(action, task.status)
    task.version += 1
    task.updated_at = datetime.now(UTC)
    await record_task_change(session, actor, task, action, previous)


async def record_task_change(
    session: AsyncSession,
    actor: Actor,
    task: Task,
    action: TimelineAction,
    previous: PreviousTaskState | None,
) -> None:
    kind, text = ENTRY_KINDS_AND_TEXTS[action]
    session.add(
        TaskNote(
            org_id=task.org_id,
            task_id=task.id,
            author_id=actor.id,
            kind=kind,
            text=text,
            action=action,
            task_version=task.version,
            assignee_id=task.assignee_id,
            priority=task.priority if action is TimelineAction.PRIORITY else None,
        )
    )
    await publish_events(
        session, TaskChanged(org_id=task.org_id, task_id=task.id, previous=previous)
    )
    await notify_task_changed(session, actor, task, previous)
