"""A printer's detail. Its schema is here because task schemas import printers'."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import NotFoundError
from platen.issues.queries import list_open_issues
from platen.issues.schemas import IssueSummary
from platen.policy import Actor
from platen.printers.queries import build_printer_summary, find_printer_row
from platen.printers.schemas import PrinterSummary
from platen.tasks.queries import list_recent_tasks
from platen.tasks.schemas import TaskSummary


class PrinterDetail(PrinterSummary):
    last_reading_at: datetime | None
    open_issues: list[IssueSummary]
    recent_tasks: list[TaskSummary]


async def get_printer_detail(
    session: AsyncSession, actor: Actor, printer_id: UUID
) -> PrinterDetail:
    row = await find_printer_row(session, actor.org_id, printer_id)
    if row is None:
        raise NotFoundError("printer", printer_id)
    return PrinterDetail(
        **dict(build_printer_summary(row)),
        last_reading_at=row["last_reading_at"],
        open_issues=await list_open_issues(session, actor, printer_id),
        recent_tasks=await list_recent_tasks(session, actor, printer_id),
    )
