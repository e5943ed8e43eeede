"""Effects of a task on its issues. Callers hold the lock on the task's printer."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode, NotFoundError
from platen.issues.models import Issue, IssueState
from platen.issues.service import require_open, resolve_issues_manually
from platen.printers.models import Printer
from platen.printers.service import publish_printer_changes
from platen.tasks.models import Task

SELECT_ISSUES = select(Issue).where(
    Issue.org_id == bindparam("org_id"), Issue.id.in_(bindparam("issue_ids"))
)


async def link_issues(
    session: AsyncSession, task: Task, issue_ids: Collection[UUID]
) -> None:
    """Link issues, which must be open and belong to the task's printer."""
    issues = await session.scalars(
        SELECT_ISSUES, {"org_id": task.org_id, "issue_ids": list(issue_ids)}
    )
    issues_by_id = {issue.id: issue for issue in issues}
    if unknown_ids := set(issue_ids) - issues_by_id.keys():
        raise NotFoundError("issue", min(unknown_ids))
    for issue in issues_by_id.values():
        _require_linkable(issue, task)
        issue.state = IssueState.LINKED
        issue.task_id = task.id


async def unlink_issues(session: AsyncSession, task: Task) -> None:
    """Return the task's linked issues to open."""
    await session.execute(
        update(Issue)
        .where(Issue.task_id == task.id, Issue.state == IssueState.LINKED)
        .values(state=IssueState.OPEN, task_id=None)
    )


async def record_service(session: AsyncSession, printer: Printer, task: Task) -> None:
    """Resolve a completed task's issues and set its printer's last service time."""
    await resolve_issues_manually(session, printer, Issue.task_id == task.id)
    printer.last_serviced_at = task.completed_at
    await publish_printer_changes(session, printer)


def _require_linkable(issue: Issue, task: Task) -> None:
    if issue.printer_id != task.printer_id:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"issue belongs to another printer: issue_id={issue.id}",
            field_errors={"issueIds": "must belong to the task's printer"},
        )
    require_open(issue)
