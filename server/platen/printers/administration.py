"""Creating, editing and deleting printers.

The organization's lock serializes the serial, kiosk and printer count checks.
"""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode
from platen.events import PrinterChanged, TaskChanged, copy_task_state, publish_events
from platen.issues.models import Issue
from platen.kiosks.queries import get_kiosk
from platen.locks import lock_organization, lock_printer
from platen.printers.models import Printer
from platen.printers.queries import build_serial_filter
from platen.printers.schemas import PrinterCreate, PrinterUpdate
from platen.printers.service import (
    RESOLVE_ISSUES,
    publish_printer_changes,
    reset_offline_state,
)
from platen.tasks.models import Task

MAX_PRINTERS_PER_ORGANIZATION = 10_000


async def create_printer(
    session: AsyncSession, org_id: UUID, body: PrinterCreate
) -> UUID:
    await lock_organization(session, org_id)
    printer = Printer(id=uuid4(), org_id=org_id, **dict(body))
    if body.kiosk_id:
        await get_kiosk(session, org_id, body.kiosk_id)
    await _require_unique_serial(session, printer, body.serial)
    await _require_printer_quota(session, org_id)
    session.add(printer)
    await publish_events(session, PrinterChanged(org_id=org_id, printer_id=printer.id))
    return printer.id


async def update_printer(
    session: AsyncSession, org_id: UUID, printer_id: UUID, body: PrinterUpdate
) -> None:
    await lock_organization(session, org_id)
    printer = await lock_printer(session, org_id, printer_id)
    if body.kiosk_id:
        await get_kiosk(session, org_id, body.kiosk_id)
    if body.serial:
        await _require_unique_serial(session, printer, body.serial)
    is_renamed = body.name not in (None, printer.name)
    previous_kiosk_id = printer.kiosk_id
    for name, value in body.get_changes().items():
        setattr(printer, name, value)
    if printer.kiosk_id != previous_kiosk_id:
        await reset_offline_state(session, printer)
    if printer.retired:
        # Its readings are refused, so it would go offline as soon as it is restored.
        printer.report_interval_seconds = None
    await publish_printer_changes(session, printer)
    if is_renamed:
        await _republish_unclosed_tasks(session, printer)


async def delete_printer(session: AsyncSession, org_id: UUID, printer_id: UUID) -> None:
    printer = await lock_printer(session, org_id, printer_id)
    has_open_tasks = exists().where(
        Task.printer_id == printer_id, Task.closed_at.is_(None)
    )
    if await session.scalar(select(has_open_tasks)):
        raise ApiError(
            ErrorCode.PRINTER_HAS_OPEN_TASKS,
            f"printer has tasks that are not closed: printer_id={printer_id}",
        )
    printer.deleted_at = datetime.now(UTC)
    printer.kiosk_id = None
    # The details of its past tasks still show its status.
    printer.retired = True
    await session.execute(RESOLVE_ISSUES.where(Issue.printer_id == printer_id))
    await publish_printer_changes(session, printer)


async def _republish_unclosed_tasks(session: AsyncSession, printer: Printer) -> None:
    """Resend the task rows that embed the printer's name, at the same version."""
    tasks = await session.scalars(
        select(Task).where(Task.printer_id == printer.id, Task.closed_at.is_(None))
    )
    events = [
        TaskChanged(org_id=task.org_id, task_id=task.id, previous=copy_task_state(task))
        for task in tasks
    ]
    await publish_events(session, *events)


async def _require_unique_serial(
    session: AsyncSession, printer: Printer, serial: str
) -> None:
    is_duplicate = exists().where(
        build_serial_filter(printer.org_id, serial), Printer.id != printer.id
    )
    if await session.scalar(select(is_duplicate)):
        raise ApiError(
            ErrorCode.DUPLICATE_SERIAL,
            f"serial is already in use: serial={serial}",
            field_errors={"serial": "is already in use"},
        )


async def _require_printer_quota(session: AsyncSession, org_id: UUID) -> None:
    printer_count = await session.scalars(
        select(func.count()).where(
            Printer.org_id == org_id, Printer.deleted_at.is_(None)
        )
    )
    if printer_count.one() >= MAX_PRINTERS_PER_ORGANIZATION:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"too many printers: limit={MAX_PRINTERS_PER_ORGANIZATION}",
        )
