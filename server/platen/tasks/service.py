"""Creating and editing a task, and the actions that keep its assignee."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode
from platen.issues.queries import list_task_issues
from platen.issues.task_links import link_issues, record_service, unlink_issues
from platen.locks import (
    lock_organization,
    lock_printer,
    lock_printer_and_task,
    lock_task,
    lock_user,
)
from platen.policy import Actor, authorize_task_action, require_permission
from platen.printers.service import require_not_retired
from platen.tasks.assignment import require_assignable
from platen.tasks.changes import apply_task_change, record_task_change
from platen.tasks.models import Task, TaskAction, TaskStatus, TimelineAction
from platen.tasks.schemas import (
    CancelRequest,
    CompleteRequest,
    PriorityRequest,
    TaskCreate,
    TaskUpdate,
    VersionedRequest,
)
from platen.users.models import Permission

MAX_UNCLOSED_TASKS = 10_000

COUNT_UNCLOSED_TASKS = select(func.count()).where(
    Task.org_id == bindparam("org_id"), Task.closed_at.is_(None)
)
SELECT_CREATOR_ID = select(Task.created_by).where(Task.id == bindparam("id"))
INSERT_TASK = insert(Task).on_conflict_do_nothing().returning(Task)


async def create_task(session: AsyncSession, actor: Actor, request: TaskCreate) -> None:
    """Create a task. Its creator's retry changes nothing."""
    require_permission(actor, Permission.MANAGE_TASKS)
    organization = await lock_organization(session, actor.org_id)
    if await session.scalar(SELECT_CREATOR_ID, {"id": request.id}) == actor.id:
        return
    if request.assignee_id:
        assignee = await lock_user(session, actor.org_id, request.assignee_id)
        await require_assignable(session, assignee, organization.max_active_per_tech)
    printer = await lock_printer(session, actor.org_id, request.printer_id)
    require_not_retired(printer)
    await require_task_quota(session, actor.org_id)

    organization.last_task_number += 1
    task = await session.scalar(
        INSERT_TASK,
        {
            **request.model_dump(by_alias=False, exclude={"issue_ids"}),
            "org_id": actor.org_id,
            "task_number": organization.last_task_number,
            "description": request.description or "",
            "status": TaskStatus.ASSIGNED if request.assignee_id else TaskStatus.OPEN,
            "created_by": actor.id,
        },
    )
    if task is None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"task id is in use: id={request.id}")
    if request.issue_ids:
        await link_issues(session, task, request.issue_ids)
    await record_task_change(session, actor, task, TimelineAction.CREATE, previous=None)


async def require_task_quota(session: AsyncSession, org_id: UUID) -> None:
    result = await session.execute(COUNT_UNCLOSED_TASKS, {"org_id": org_id})
    if result.scalar_one() >= MAX_UNCLOSED_TASKS:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"too many tasks that are not closed: limit={MAX_UNCLOSED_TASKS}",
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
