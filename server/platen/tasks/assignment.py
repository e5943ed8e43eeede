"""Actions that change a task's assignee, and the active task limit."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode
from platen.locks import LOCK_USER, lock_task, lock_user, select_for_update
from platen.policy import Actor, authorize_task_action, require_permission
from platen.tasks.changes import apply_task_change
from platen.tasks.models import Task, TaskAction, TaskStatus, TimelineAction
from platen.tasks.schemas import AssignRequest, VersionedRequest
from platen.tasks.state_machine import require_not_closed, require_version
from platen.users.models import Permission, User

ACTIVE_TASK_CONDITIONS = (
    Task.org_id == bindparam("org_id"),
    Task.assignee_id == bindparam("user_id"),
    Task.closed_at.is_(None),
)
COUNT_ACTIVE_TASKS = select(func.count()).where(*ACTIVE_TASK_CONDITIONS)
LOCK_ACTIVE_TASKS = (
    select_for_update(Task).where(*ACTIVE_TASK_CONDITIONS).order_by(Task.id)
)


async def claim_task(
    session: AsyncSession, actor: Actor, task_id: UUID, request: VersionedRequest
) -> None:
    # Lock the user row so that concurrent claims cannot exceed max_active_per_tech,
    # and so that a user who is being deleted or disabled is left with no task.
    user = await session.scalar(LOCK_USER, {"id": actor.id, "org_id": actor.org_id})
    if user is None or not user.active:
        raise ApiError(
            ErrorCode.NOT_AUTHORIZED,
            f"membership ended during the request: user_id={actor.id}",
        )
    task = await lock_task(session, actor.org_id, task_id)
    # No visibility check: a user who lost the race may be unable to view the task.
    require_permission(actor, Permission.CLAIM_TASKS)
    require_not_closed(task)
    if task.assignee_id == actor.id:
        # A retry after a lost response.
        return
    if task.status is not TaskStatus.OPEN:
        raise ApiError(
            ErrorCode.TASK_ALREADY_CLAIMED, f"task already claimed: task_id={task.id}"
        )
    require_version(task, request.version)
    await require_assignable(session, user, actor.max_active_tasks)
    await apply_task_change(
        session, actor, task, TimelineAction.CLAIM, assignee_id=user.id
    )


async def assign_task(
    session: AsyncSession, actor: Actor, task_id: UUID, request: AssignRequest
) -> None:
    assignee = await lock_user(session, actor.org_id, request.assignee_id)
    task = await lock_task(session, actor.org_id, task_id)
    authorize_task_action(actor, task, TaskAction.ASSIGN, request.version)
    if task.assignee_id == assignee.id:
        raise ApiError(
            ErrorCode.INVALID_TRANSITION,
            f"user is already the assignee: task_id={task.id} user_id={assignee.id}",
        )
    await require_assignable(session, assignee, actor.max_active_tasks)
    await apply_task_change(
        session, actor, task, TimelineAction.ASSIGN, assignee_id=assignee.id
    )


async def release_task(
    session: AsyncSession, actor: Actor, task_id: UUID, request: VersionedRequest
) -> None:
    task = await lock_task(session, actor.org_id, task_id)
    authorize_task_action(actor, task, TaskAction.RELEASE, request.version)
    await apply_task_change(
        session, actor, task, TimelineAction.RELEASE, assignee_id=None
    )


async def release_user_tasks(
    session: AsyncSession, actor: Actor, user_id: UUID
) -> None:
    """Return the active tasks of a locked user to the pool."""
    tasks = await session.scalars(
        LOCK_ACTIVE_TASKS, {"org_id": actor.org_id, "user_id": user_id}
    )
    for task in tasks:
        await apply_task_change(
            session, actor, task, TimelineAction.RELEASE, assignee_id=None
        )


async def require_assignable(
    session: AsyncSession, user: User, max_active_tasks: int
) -> None:
    """Raise unless a locked user is active and below max_active_tasks."""
    if not user.active:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"assignee is disabled: user_id={user.id}",
            field_errors={"assigneeId": "must be an active member"},
        )
    result = await session.execute(
        COUNT_ACTIVE_TASKS, {"org_id": user.org_id, "user_id": user.id}
    )
    if result.scalar_one() >= max_active_tasks:
        raise ApiError(
            ErrorCode.TASK_LIMIT_REACHED,
            f"Task limit reached: user_id={user.id} limit={max_active_tasks}",
        )
