"""Creating a task. The organization's lock serializes its numbering and quota."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode
from platen.issues.task_links import link_issues
from platen.locks import (
    lock_organization,
    lock_printer,
    lock_user,
)
from platen.policy import Actor, require_permission
from platen.printers.service import require_not_retired
from platen.tasks.assignment import require_assignable
from platen.tasks.changes import record_task_change
from platen.tasks.models import Task, TaskStatus, TimelineAction
from platen.tasks.schemas import (
    TaskCreate,
)
from platen.users.models import Permission

MAX_UNCLOSED_TASKS = 10_000

COUNT_UNCLOSED_TASKS = select(func.count()).where(
    Task.org_id == bindparam("org_id"), Task.closed_at.is_(None)
)
SELECT_CREATOR_ID = select(Task.created_by).where(Task.id == bindparam("id"))
# One statement, because each round trip under the lock delays other creations.
SELECT_CREATOR_AND_TASK_COUNT = select(
    SELECT_CREATOR_ID.scalar_subquery(), COUNT_UNCLOSED_TASKS.scalar_subquery()
)
INSERT_TASK = insert(Task).on_conflict_do_nothing().returning(Task)


async def create_task(session: AsyncSession, actor: Actor, request: TaskCreate) -> None:
    """Create a task. Its creator's retry changes nothing."""
    require_permission(actor, Permission.MANAGE_TASKS)
    organization = await lock_organization(session, actor.org_id)
    result = await session.execute(
        SELECT_CREATOR_AND_TASK_COUNT, {"id": request.id, "org_id": actor.org_id}
    )
    creator_id, unclosed_task_count = result.one()
    if creator_id == actor.id:
        return
    if request.assignee_id:
        assignee = await lock_user(session, actor.org_id, request.assignee_id)
        await require_assignable(session, assignee, organization.max_active_per_tech)
    printer = await lock_printer(session, actor.org_id, request.printer_id)
    require_not_retired(printer)
    _require_task_quota(unclosed_task_count)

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


def _require_task_quota(unclosed_task_count: int) -> None:
    if unclosed_task_count >= MAX_UNCLOSED_TASKS:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"too many tasks that are not closed: limit={MAX_UNCLOSED_TASKS}",
        )
