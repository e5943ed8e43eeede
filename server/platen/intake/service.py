"""Records the issue reports and readings that arrive with an intake key."""

from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode
from platen.intake.conditions import (
    list_recent_issues,
    record_conditions,
    resolve_cleared_issues,
)
from platen.intake.interpretation import (
    compute_paper_pct,
    compute_toner_pct,
    interpret_state_reasons,
    list_conditions,
)
from platen.intake.models import IntakeKey
from platen.intake.schemas import IssueReport, Reading, ReadingResult
from platen.issues import codes
from platen.issues.models import IssueSource
from platen.issues.schemas import IssueSummary
from platen.issues.service import report_issue
from platen.locks import select_for_update
from platen.notifications.issue_alerts import notify_issue_reported
from platen.printers.models import Printer
from platen.printers.queries import build_serial_filter
from platen.printers.service import publish_printer_changes, require_not_retired
from platen.printers.status import compute_printer_status


async def record_issue_report(
    session: AsyncSession, intake_key: IntakeKey, report: IssueReport
) -> IssueSummary:
    printer = await _lock_reported_printer(session, intake_key, report.serial)
    source = IssueSource.KIOSK if intake_key.kiosk_id else IssueSource.STAFF
    issue = await report_issue(
        session, printer, report.summary, source=source, code=report.code
    )
    # An intake key cannot view tasks.
    return IssueSummary.model_validate(issue).model_copy(update={"task_id": None})


async def record_reading(
    session: AsyncSession, intake_key: IntakeKey, reading: Reading
) -> ReadingResult:
    printer = await _lock_reported_printer(session, intake_key, reading.serial)
    require_not_retired(printer)
    recent_issues = await list_recent_issues(session, printer)
    previous_result = _build_reading_result(printer)

    _store_reading(printer, reading)
    has_resolved_issues = resolve_cleared_issues(printer, recent_issues)
    changes = record_conditions(
        session, printer, list_conditions(reading), recent_issues
    )

    # Commits that notify are serialized, so an unchanged reading must not notify.
    has_new_result = _build_reading_result(printer) != previous_result
    if has_new_result or has_resolved_issues or changes.has_changes:
        await publish_printer_changes(session, printer)
    for issue in changes.issues_to_alert:
        await notify_issue_reported(session, issue)
    return _build_reading_result(printer)


async def _lock_reported_printer(
    session: AsyncSession, intake_key: IntakeKey, serial: str
) -> Printer:
    printer = await session.scalar(
        select_for_update(Printer).where(build_serial_filter(intake_key.org_id, serial))
    )
    if printer is None or intake_key.kiosk_id not in (None, printer.kiosk_id):
        raise ApiError(
            ErrorCode.NOT_FOUND,
            f"printer not found in the scope of this intake key: serial={serial}",
        )
    return printer


def _store_reading(printer: Printer, reading: Reading) -> None:
    printer.last_reading_at = datetime.now(UTC)
    if reading.supplies is not None:
        printer.toner_pct = compute_toner_pct(reading.supplies)
    if reading.trays is not None:
        printer.paper_pct = compute_paper_pct(reading.trays)
    if reading.report_interval_seconds is not None:
        printer.report_interval_seconds = reading.report_interval_seconds
    if reading.state_reasons is None:
        # Earlier reasons still apply, except that any reading ends offline.
        reason_codes = set(printer.state_reason_codes) - {codes.OFFLINE}
    else:
        conditions = interpret_state_reasons(reading.state_reasons)
        reason_codes = {condition.code for condition in conditions}
    printer.state_reason_codes = sorted(reason_codes)
    printer.offline = codes.OFFLINE in reason_codes


def _build_reading_result(printer: Printer) -> ReadingResult:
    return ReadingResult(
        serial=printer.serial,
        status=compute_printer_status(
            retired=printer.retired,
            offline=printer.offline,
            open_issue_count=printer.open_issue_count,
        ),
        toner_pct=printer.toner_pct,
        paper_pct=printer.paper_pct,
        open_issue_count=printer.open_issue_count,
    )
