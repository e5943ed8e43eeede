"""Reads of issues, which name a linked task only to a caller who can view it."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.issues.models import Issue
from platen.issues.schemas import IssueSummary
from platen.policy import Actor, build_task_visibility_filter
from platen.tasks.models import Task

SELECT_ISSUES = select(
    Issue.id,
    Issue.printer_id,
    Issue.summary,
    Issue.code,
    Issue.source,
    Issue.state,
    Issue.report_count,
    Issue.reported_at,
    Issue.last_reported_at,
    Task.id.label("task_id"),
    Task.task_number,
).order_by(Issue.reported_at, Issue.id)
SELECT_TASK_ISSUES = SELECT_ISSUES.join_from(Issue, Task).where(
    Task.id == bindparam("task_id")
)


async def list_task_issues(session: AsyncSession, task_id: UUID) -> list[IssueSummary]:
    """Return the issues of a task that the caller can view, oldest first."""
    result = await session.execute(SELECT_TASK_ISSUES, {"task_id": task_id})
    return [IssueSummary.model_validate(row) for row in result.mappings()]


async def list_open_issues(
    session: AsyncSession, actor: Actor, printer_id: UUID
) -> list[IssueSummary]:
    """Return a printer's unresolved issues, oldest first."""
    return await _list_issues(
        session, actor, Issue.printer_id == printer_id, Issue.resolved_at.is_(None)
    )


async def get_issue_summary(
    session: AsyncSession, actor: Actor, issue_id: UUID
) -> IssueSummary:
    """Return an issue that the actor has just written."""
    [issue] = await _list_issues(session, actor, Issue.id == issue_id)
    return issue


async def _list_issues(
    session: AsyncSession, actor: Actor, *conditions: ColumnElement[bool]
) -> list[IssueSummary]:
    is_visible = and_(Task.id == Issue.task_id, build_task_visibility_filter(actor))
    result = await session.execute(
        SELECT_ISSUES.outerjoin_from(Issue, Task, is_visible).where(
            Issue.org_id == actor.org_id, *conditions
        )
    )
    return [IssueSummary.model_validate(row) for row in result.mappings()]
