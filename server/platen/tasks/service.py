"""Editing a task, and the actions that keep its assignee."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from platen.issues.queries import list_task_issues
from platen.issues.task_links import link_issues, record_service, unlink_issues
from platen.locks import (
    lock_printer_and_task,
    lock_task,
)
from platen.policy import Actor, authorize_task_action
from platen.tasks.changes import apply_task_change
from platen.tasks.models import TaskAction, TaskStatus, TimelineAction
from platen.tasks.schemas import (
    CancelRequest,
    CompleteRequest,
    PriorityRequest,
    TaskUpdate,
    VersionedRequest,
)


async def edit_task(
    session: AsyncSession, actor: Actor, task_id: UUID, request: TaskUpdate
) -> None:
    """Apply the included fields. If none differs, the version stays the same."""
    _, task = await lock_printer_and_task(session, actor.org_id, task_id)
    authorize_task_action(actor, task, TaskAction.EDIT, request.version)
    column_values = {
        name: value
        for name, value in request.get_changes().items()
        if name not in ("version", "issue_ids") and value != getattr(task, name)
    }
    linked_ids = {issue.id for issue in await list_task_issues(session, task_id)}
    issue_ids = linked_ids if request.issue_ids is None else set(request.issue_ids)
    if issue_ids != linked_ids:
        await unlink_issues(session, task)
        await link_issues(session, task, issue_ids)
    if column_values or issue_ids != linked_ids:
        await apply_task_change(
            session, actor, task, TimelineAction.EDIT, **column_values
        )


async def change_task_priority(
    session: AsyncSession, actor: Actor, task_id: UUID, request: PriorityRequest
) -> None:
    task = await lock_task(session, actor.org_id, task_id)
    authorize_task_action(actor, task, TaskAction.PRIORITY, request.version)
    if request.priority is not task.priority:
        await apply_task_change(
            session, actor, task, TimelineAction.PRIORITY, priority=request.priority
        )


async def start_task(
    session: AsyncSession, actor: Actor, task_id: UUID, request: VersionedRequest
) -> None:
    task = await lock_task(session, actor.org_id, task_id)
    authorize_task_action(actor, task, TaskAction.START, request.version)
    is_paused = task.status is TaskStatus.PAUSED
    action = TimelineAction.RESUME if is_paused else TimelineAction.START
    await apply_task_change(session, actor, task, action)


async def pause_task(
    session: AsyncSession, actor: Actor, task_id: UUID, request: VersionedRequest
) -> None:
    task = await lock_task(session, actor.org_id, task_id)
    authorize_task_action(actor, task, TaskAction.PAUSE, request.version)
    await apply_task_change(session, actor, task, TimelineAction.PAUSE)


async def complete_task(
    session: AsyncSession, actor: Actor, task_id: UUID, request: CompleteRequest
) -> None:
    printer, task = await lock_printer_and_task(session, actor.org_id, task_id)
    authorize_task_action(actor, task, TaskAction.COMPLETE, request.version)
    now = datetime.now(UTC)
    await apply_task_change(
        session,
        actor,
        task,
        TimelineAction.COMPLETE,
        resolution=request.resolution,
        completed_at=now,
        closed_at=now,
    )
    await record_service(session, printer, task)


async def cancel_task(
    session: AsyncSession, actor: Actor, task_id: UUID, request: CancelRequest
) -> None:
    _, task = await lock_printer_and_task(session, actor.org_id, task_id)
    authorize_task_action(actor, task, TaskAction.CANCEL, request.version)
    await apply_task_change(
        session,
        actor,
        task,
        TimelineAction.CANCEL,
        cancel_reason=request.reason or None,
        closed_at=datetime.now(UTC),
    )
    await unlink_issues(session, task)
