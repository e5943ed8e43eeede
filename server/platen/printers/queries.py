"""Reads of printer rows, as lists, task details and events show them."""

from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.kiosks.models import Kiosk
from platen.kiosks.schemas import KioskSummary
from platen.printers.models import Printer
from platen.printers.schemas import PrinterSummary
from platen.printers.status import compute_printer_status

SELECT_PRINTER_ROWS = (
    select(
        Printer.id,
        Printer.version,
        Printer.name,
        Printer.model,
        Printer.serial,
        Printer.retired,
        Printer.offline,
        Printer.open_issue_count,
        Printer.toner_pct,
        Printer.paper_pct,
        Printer.last_reading_at,
        Printer.last_serviced_at,
        Printer.kiosk_id,
        Kiosk.name.label("kiosk_name"),
        Kiosk.location.label("kiosk_location"),
        Kiosk.notes.label("kiosk_notes"),
    )
    .outerjoin(Kiosk, Kiosk.id == Printer.kiosk_id)
    .where(Printer.org_id == bindparam("org_id"))
)
SELECT_PRINTER_LIST = SELECT_PRINTER_ROWS.where(Printer.deleted_at.is_(None)).order_by(
    func.lower(Printer.name), Printer.id
)
SELECT_PRINTER = SELECT_PRINTER_ROWS.where(Printer.id == bindparam("id"))
SELECT_UNDELETED_PRINTER = SELECT_PRINTER.where(Printer.deleted_at.is_(None))


def build_serial_filter(org_id: UUID, serial: str) -> ColumnElement[bool]:
    """Match the organization's printer with this serial, regardless of case."""
    return and_(
        Printer.org_id == org_id,
        func.lower(Printer.serial) == func.lower(serial),
        Printer.deleted_at.is_(None),
    )


def _build_kiosk_summary(row: RowMapping) -> KioskSummary:
    return KioskSummary(
        id=row["kiosk_id"],
        name=row["kiosk_name"],
        location=row["kiosk_location"],
        notes=row["kiosk_notes"],
    )


def build_printer_summary(row: RowMapping) -> PrinterSummary:
    kiosk = _build_kiosk_summary(row) if row["kiosk_id"] else None
    status = compute_printer_status(
        retired=row["retired"],
        offline=row["offline"],
        open_issue_count=row["open_issue_count"],
    )
    return PrinterSummary.model_validate({**row, "kiosk": kiosk, "status": status})


async def list_printers(session: AsyncSession, org_id: UUID) -> list[PrinterSummary]:
    result = await session.execute(SELECT_PRINTER_LIST, {"org_id": org_id})
    return [build_printer_summary(row) for row in result.mappings()]


async def get_printer_summary(
    session: AsyncSession, org_id: UUID, printer_id: UUID
) -> PrinterSummary:
    """Return a printer that is known to exist, even if it has been deleted."""
    result = await session.execute(SELECT_PRINTER, {"org_id": org_id, "id": printer_id})
    return build_printer_summary(result.mappings().one())


async def find_printer_row(
    session: AsyncSession, org_id: UUID, printer_id: UUID
) -> RowMapping | None:
    """Return None if the printer is deleted or belongs to another organization."""
    result = await session.execute(
        SELECT_UNDELETED_PRINTER, {"org_id": org_id, "id": printer_id}
    )
    return result.mappings().one_or_none()
