"""Synchronizes a locked printer's issues with the conditions that it reports."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.intake.interpretation import Condition, is_condition_cleared
from platen.issues.models import Issue, IssueSource, IssueState
from platen.issues.service import MAX_OPEN_ISSUES_PER_PRINTER
from platen.printers.models import Printer

# A condition that returns this soon after it was resolved opens without an alert.
ALERT_SUPPRESSION_PERIOD = timedelta(hours=1)

SELECT_RECENT_ISSUES = select(Issue).where(
    Issue.printer_id == bindparam("printer_id"),
    or_(
        Issue.resolved_at.is_(None),
        Issue.resolved_at > func.now() - ALERT_SUPPRESSION_PERIOD,
    ),
)


@dataclass
class IssueChanges:
    has_changes: bool = False
    issues_to_alert: list[Issue] = field(default_factory=list)


async def list_recent_issues(session: AsyncSession, printer: Printer) -> list[Issue]:
    """Return issues that are unresolved or within ALERT_SUPPRESSION_PERIOD."""
    return list(await session.scalars(SELECT_RECENT_ISSUES, {"printer_id": printer.id}))


def resolve_cleared_issues(printer: Printer, recent_issues: Sequence[Issue]) -> bool:
    """Resolve the unlinked issues whose condition ended, and return whether any did."""
    cleared_issues = [
        issue
        for issue in recent_issues
        if issue.opened_by_reading
        and issue.state is IssueState.OPEN
        and issue.code
        and is_condition_cleared(
            issue.code,
            state_reason_codes=printer.state_reason_codes,
            toner_pct=printer.toner_pct,
            paper_pct=printer.paper_pct,
        )
    ]
    for issue in cleared_issues:
        issue.state = IssueState.RESOLVED
        issue.resolved_at = datetime.now(UTC)
    return bool(cleared_issues)


def record_conditions(
    session: AsyncSession,
    printer: Printer,
    conditions: Sequence[Condition],
    recent_issues: Sequence[Issue],
) -> IssueChanges:
    """Give each condition an issue. One that persists is not a new report."""
    open_issues = [issue for issue in recent_issues if issue.resolved_at is None]
    open_issues_by_code = {issue.code: issue for issue in open_issues}
    resolved_codes = {issue.code for issue in recent_issues if issue.resolved_at}
    changes = IssueChanges()
    for condition in conditions:
        if issue := open_issues_by_code.get(condition.code):
            _update_depletion(issue, condition, changes)
        elif len(open_issues) < MAX_OPEN_ISSUES_PER_PRINTER:
            issue = _build_issue(printer, condition)
            session.add(issue)
            open_issues.append(issue)
            changes.has_changes = True
            if condition.code not in resolved_codes:
                changes.issues_to_alert.append(issue)
    return changes


def _build_issue(printer: Printer, condition: Condition) -> Issue:
    return Issue(
        org_id=printer.org_id,
        printer_id=printer.id,
        summary=condition.summary,
        code=condition.code,
        source=IssueSource.KIOSK,
        opened_by_reading=True,
        depletion_alerted=condition.is_depleted,
    )


def _update_depletion(
    issue: Issue, condition: Condition, changes: IssueChanges
) -> None:
    """Alert once when a supply runs out. From then on the summary tracks the supply."""
    if condition.is_depleted and not issue.depletion_alerted:
        issue.depletion_alerted = True
        changes.issues_to_alert.append(issue)
    if issue.depletion_alerted and issue.summary != condition.summary:
        issue.summary = condition.summary
        changes.has_changes = True
