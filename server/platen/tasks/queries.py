"""Reads of task rows, as lists, printer details and events show them."""

from typing import Any, TypeAlias
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import NotFoundError
from platen.pagination import fetch_page
from platen.policy import (
    Actor,
    build_task_visibility_filter,
    list_allowed_actions,
    require_permission,
)
from platen.printers.models import Printer
from platen.tasks.models import Task
from platen.tasks.schemas import TaskListQuery, TaskPage, TaskScope, TaskSummary
from platen.users.models import Permission, User

RECENT_TASK_COUNT = 10

# SQLAlchemy has no static column types for a select of more than ten columns.
TaskRow: TypeAlias = Row[*tuple[Any, ...]]

# printer_name is a subquery, which runs only for returned rows. As a join, it would
# let the planner scan every printer for a short list.
SELECT_TASK_SUMMARIES = select(
    Task.id,
    Task.version,
    Task.task_number,
    Task.title,
    Task.description,
    Task.type,
    Task.priority,
    Task.status,
    Task.printer_id,
    select(Printer.name).where(Printer.id == Task.printer_id).label("printer_name"),
    Task.assignee_id,
    User.display_name.label("assignee_name"),
    Task.due_at,
    Task.created_by,
    Task.created_at,
    Task.updated_at,
    Task.completed_at,
    Task.closed_at,
    Task.resolution,
    Task.cancel_reason,
).outerjoin_from(Task, User, User.id == Task.assignee_id)
SUMMARY_COLUMN_NAMES = SELECT_TASK_SUMMARIES.selected_columns.keys()
IN_ORGANIZATION = Task.org_id == bindparam("org_id")
SELECT_TASK = SELECT_TASK_SUMMARIES.where(IN_ORGANIZATION, Task.id == bindparam("id"))
SELECT_UNCLOSED = SELECT_TASK_SUMMARIES.where(
    IN_ORGANIZATION, Task.closed_at.is_(None)
).order_by(Task.priority, Task.due_at.nulls_last(), Task.created_at, Task.id)
SELECT_CLOSED = SELECT_TASK_SUMMARIES.where(Task.closed_at.is_not(None))
SELECT_RECENT = SELECT_TASK_SUMMARIES.order_by(Task.created_at.desc()).limit(
    RECENT_TASK_COUNT
)

SCOPE_STATEMENTS = {
    TaskScope.MINE: SELECT_UNCLOSED.where(Task.assignee_id == bindparam("user_id")),
    TaskScope.AVAILABLE: SELECT_UNCLOSED.where(Task.assignee_id.is_(None)),
    TaskScope.TEAM: SELECT_UNCLOSED,
}
SCOPE_PERMISSIONS = {
    TaskScope.AVAILABLE: Permission.CLAIM_TASKS,
    TaskScope.TEAM: Permission.MANAGE_TASKS,
}


def build_task_summary(row: TaskRow, actor: Actor) -> TaskSummary:
    fields = dict(zip(SUMMARY_COLUMN_NAMES, row, strict=True))
    fields["allowed_actions"] = list_allowed_actions(actor, row)
    return TaskSummary.model_validate(fields)


async def get_task_row(session: AsyncSession, org_id: UUID, task_id: UUID) -> TaskRow:
    """Return a task of the organization. The caller checks its visibility."""
    result = await session.execute(SELECT_TASK, {"org_id": org_id, "id": task_id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("task", task_id)
    return row


async def list_unclosed_tasks(
    session: AsyncSession, actor: Actor, scope: TaskScope
) -> TaskPage:
    if permission := SCOPE_PERMISSIONS.get(scope):
        require_permission(actor, permission)
    rows = await session.execute(
        SCOPE_STATEMENTS[scope], {"org_id": actor.org_id, "user_id": actor.id}
    )
    return TaskPage(items=[build_task_summary(row, actor) for row in rows])


async def list_closed_tasks(
    session: AsyncSession, actor: Actor, query: TaskListQuery
) -> TaskPage:
    conditions = [build_task_visibility_filter(actor)]
    if Permission.VIEW_TEAM_TASKS not in actor.permissions:
        # The visibility filter implies this, in a form that no index can serve.
        conditions.append(Task.assignee_id == actor.id)
    if query.assignee_id:
        conditions.append(Task.assignee_id == query.assignee_id)
    if query.printer_id:
        conditions.append(Task.printer_id == query.printer_id)
    if query.closed_from:
        conditions.append(Task.closed_at >= query.closed_from)
    if query.closed_to:
        conditions.append(Task.closed_at < query.closed_to)

    rows, next_cursor = await fetch_page(
        session,
        SELECT_CLOSED.where(*conditions),
        query,
        sort_key=(Task.closed_at, Task.id),
    )
    return TaskPage(
        items=[build_task_summary(row, actor) for row in rows], next_cursor=next_cursor
    )


async def list_recent_tasks(
    session: AsyncSession, actor: Actor, printer_id: UUID
) -> list[TaskSummary]:
    """Return the printer's newest tasks among those that the actor can view."""
    rows = await session.execute(
        SELECT_RECENT.where(
            Task.printer_id == printer_id, build_task_visibility_filter(actor)
        )
    )
    return [build_task_summary(row, actor) for row in rows]
