"""The periodic job that marks printers offline after their report timeout."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import extract, func
from sqlalchemy.ext.asyncio import AsyncSession

from platen.intake.conditions import list_recent_issues, record_conditions
from platen.intake.interpretation import OFFLINE
from platen.issues.models import Issue
from platen.locks import select_for_update
from platen.notifications.issue_alerts import notify_printers_offline
from platen.printers.models import Printer
from platen.printers.service import publish_printer_changes

MISSED_INTERVAL_LIMIT = 3
MIN_REPORT_TIMEOUT = timedelta(minutes=15)

SECONDS_SINCE_READING = extract("epoch", func.now() - Printer.last_reading_at)
LOCK_OVERDUE_PRINTERS = (
    select_for_update(Printer)
    .where(
        ~Printer.offline,
        ~Printer.retired,
        Printer.report_interval_seconds * MISSED_INTERVAL_LIMIT < SECONDS_SINCE_READING,
        Printer.last_reading_at < func.now() - MIN_REPORT_TIMEOUT,
    )
    .order_by(Printer.id)
)


async def mark_offline_printers(session: AsyncSession) -> None:
    """Open an offline issue per overdue printer, with one alert per organization."""
    printers = (await session.scalars(LOCK_OVERDUE_PRINTERS)).all()
    issues_by_organization: defaultdict[UUID, list[Issue]] = defaultdict(list)
    for printer in printers:
        recent_issues = await list_recent_issues(session, printer)
        printer.offline = True
        changes = record_conditions(session, printer, [OFFLINE], recent_issues)
        for issue in changes.issues_to_alert:
            issues_by_organization[printer.org_id].append(issue)
    await publish_printer_changes(session, *printers)
    for issues in issues_by_organization.values():
        await notify_printers_offline(session, issues)
