"""Printer rules that kiosks, issues, tasks and intake share."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode
from platen.events import PrinterChanged, publish_events
from platen.issues import codes
from platen.issues.models import Issue, IssueState
from platen.locks import select_for_update
from platen.printers.models import Printer

INCREMENT_VERSIONS = (
    update(Printer)
    .where(Printer.id == any_(bindparam("printer_ids", type_=ARRAY(Uuid))))
    .values(
        version=Printer.version + 1,
        open_issue_count=select(func.count())
        .where(Issue.printer_id == Printer.id, Issue.resolved_at.is_(None))
        .scalar_subquery(),
    )
    .returning(Printer)
    .execution_options(synchronize_session=False, populate_existing=True)
)
RESOLVE_ISSUES = (
    update(Issue)
    .where(Issue.resolved_at.is_(None))
    .values(state=IssueState.RESOLVED, resolved_at=func.clock_timestamp())
)


async def publish_printer_changes(session: AsyncSession, *printers: Printer) -> None:
    """Recount open issues, increment versions and notify, for locked printers.

    Every write that changes a PrinterSummary field ends with this call.
    """
    changed_printers = await session.scalars(
        INCREMENT_VERSIONS, {"printer_ids": [printer.id for printer in printers]}
    )
    events = [
        PrinterChanged(org_id=printer.org_id, printer_id=printer.id)
        for printer in changed_printers
    ]
    await publish_events(session, *events)


def require_not_retired(printer: Printer) -> None:
    if printer.retired:
        raise ApiError(
            ErrorCode.PRINTER_RETIRED, f"printer is retired: serial={printer.serial}"
        )


async def reset_offline_state(session: AsyncSession, printer: Printer) -> None:
    """Leave offline and expect no reading until one sets an interval again."""
    printer.report_interval_seconds = None
    if printer.offline:
        printer.offline = False
        await session.execute(
            RESOLVE_ISSUES.where(
                Issue.printer_id == printer.id,
                Issue.code == codes.OFFLINE,
                Issue.state == IssueState.OPEN,
            )
        )


async def publish_kiosk_change(session: AsyncSession, kiosk_id: UUID) -> None:
    """Republish a kiosk's printers, whose rows embed it."""
    printers = await _lock_kiosk_printers(session, kiosk_id)
    await publish_printer_changes(session, *printers)


async def detach_kiosk_printers(session: AsyncSession, kiosk_id: UUID) -> None:
    printers = await _lock_kiosk_printers(session, kiosk_id)
    for printer in printers:
        printer.kiosk_id = None
        await reset_offline_state(session, printer)
    await publish_printer_changes(session, *printers)


async def _lock_kiosk_printers(
    session: AsyncSession, kiosk_id: UUID
) -> Sequence[Printer]:
    statement = select_for_update(Printer).where(Printer.kiosk_id == kiosk_id)
    return (await session.scalars(statement.order_by(Printer.id))).all()
