"""Routes for viewing printers, and for managing them as an admin."""

from uuid import UUID

from fastapi import APIRouter

from platen.auth.dependencies import CurrentAdmin, CurrentUser
from platen.database import DatabaseSession
from platen.printers import administration, queries
from platen.printers.detail import PrinterDetail, get_printer_detail
from platen.printers.schemas import (
    PrinterCreate,
    PrinterList,
    PrinterSummary,
    PrinterUpdate,
)

router = APIRouter(tags=["printers"])


@router.get("/printers")
async def list_printers(actor: CurrentUser, session: DatabaseSession) -> PrinterList:
    return PrinterList(items=await queries.list_printers(session, actor.org_id))


@router.get("/printers/{printer_id}")
async def get_printer(
    printer_id: UUID, actor: CurrentUser, session: DatabaseSession
) -> PrinterDetail:
    return await get_printer_detail(session, actor, printer_id)


@router.get("/admin/printers")
async def list_managed_printers(
    actor: CurrentAdmin, session: DatabaseSession
) -> PrinterList:
    return PrinterList(items=await queries.list_printers(session, actor.org_id))


@router.post("/admin/printers", status_code=201)
async def create_printer(
    body: PrinterCreate, actor: CurrentAdmin, session: DatabaseSession
) -> PrinterSummary:
    printer_id = await administration.create_printer(session, actor.org_id, body)
    return await queries.get_printer_summary(session, actor.org_id, printer_id)


@router.patch("/admin/printers/{printer_id}")
async def update_printer(
    printer_id: UUID, body: PrinterUpdate, actor: CurrentAdmin, session: DatabaseSession
) -> PrinterSummary:
    await administration.update_printer(session, actor.org_id, printer_id, body)
    return await queries.get_printer_summary(session, actor.org_id, printer_id)


@router.delete("/admin/printers/{printer_id}", status_code=204)
async def delete_printer(
    printer_id: UUID, actor: CurrentAdmin, session: DatabaseSession
) -> None:
    await administration.delete_printer(session, actor.org_id, printer_id)
