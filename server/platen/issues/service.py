"""Reporting and dismissing issues. Every write holds the printer's lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode, NotFoundError
from platen.issues import codes
from platen.issues.models import Issue, IssueSource, IssueState
from platen.issues.schemas import IssueCreate
from platen.locks import lock_printer
from platen.notifications.issue_alerts import notify_issue_reported
from platen.policy import Actor, require_permission
from platen.printers.models import Printer
from platen.printers.service import (
    RESOLVE_ISSUES,
    publish_printer_changes,
    require_not_retired,
    reset_offline_state,
)
from platen.users.models import Permission

MAX_OPEN_ISSUES_PER_PRINTER = 100


async def report_app_issue(
    session: AsyncSession, actor: Actor, report: IssueCreate
) -> Issue:
    require_permission(actor, Permission.REPORT_ISSUES)
    printer = await lock_printer(session, actor.org_id, report.printer_id)
    return await report_issue(
        session, printer, report.summary, source=IssueSource.APP, actor_id=actor.id
    )


async def report_issue(
    session: AsyncSession,
    printer: Printer,
    summary: str,
    *,
    source: IssueSource,
    code: str | None = None,
    actor_id: UUID | None = None,
) -> Issue:
    """Open an issue, or count a repeated report of an unresolved one."""
    require_not_retired(printer)
    if repeated_issue := await _count_repeated_report(session, printer, summary, code):
        return repeated_issue
    if printer.open_issue_count >= MAX_OPEN_ISSUES_PER_PRINTER:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"too many unresolved issues: serial={printer.serial} "
            f"limit={MAX_OPEN_ISSUES_PER_PRINTER}",
        )
    issue = Issue(
        org_id=printer.org_id,
        printer_id=printer.id,
        summary=summary,
        code=code,
        source=source,
    )
    session.add(issue)
    await session.flush()
    await publish_printer_changes(session, printer)
    await notify_issue_reported(session, issue, actor_id)
    return issue


async def dismiss_issue(session: AsyncSession, actor: Actor, issue_id: UUID) -> None:
    require_permission(actor, Permission.MANAGE_TASKS)
    printer_id = await session.scalar(
        select(Issue.printer_id).where(
            Issue.id == issue_id, Issue.org_id == actor.org_id
        )
    )
    if printer_id is None:
        raise NotFoundError("issue", issue_id)
    printer = await lock_printer(session, actor.org_id, printer_id)
    issue = await session.get_one(Issue, issue_id)
    require_open(issue)
    await resolve_issues_manually(session, printer, Issue.id == issue_id)
    if issue.code == codes.OFFLINE:
        await reset_offline_state(session, printer)
    await publish_printer_changes(session, printer)


async def resolve_issues_manually(
    session: AsyncSession, printer: Printer, condition: ColumnElement[bool]
) -> None:
    """Resolve matching issues. A supply's level is unknown until the next reading."""
    resolved_codes = set(
        await session.scalars(RESOLVE_ISSUES.where(condition).returning(Issue.code))
    )
    if codes.TONER_LOW in resolved_codes:
        printer.toner_pct = None
    if codes.PAPER_LOW in resolved_codes:
        printer.paper_pct = None


def require_open(issue: Issue) -> None:
    if issue.state is not IssueState.OPEN:
        raise ApiError(
            ErrorCode.ISSUE_NOT_OPEN,
            f"issue is not open: issue_id={issue.id} state={issue.state}",
        )


async def _count_repeated_report(
    session: AsyncSession, printer: Printer, summary: str, code: str | None
) -> Issue | None:
    is_same_issue = (
        Issue.code == code
        if code
        else and_(
            Issue.code.is_(None), func.lower(Issue.summary) == func.lower(summary)
        )
    )
    return await session.scalar(
        update(Issue)
        .where(
            Issue.printer_id == printer.id, Issue.resolved_at.is_(None), is_same_issue
        )
        .values(
            report_count=Issue.report_count + 1,
            last_reported_at=func.clock_timestamp(),
        )
        .returning(Issue)
    )
