"""HTTP routes for kiosk administration."""

from uuid import UUID

from fastapi import APIRouter

from platen.auth.dependencies import CurrentAdmin
from platen.database import DatabaseSession
from platen.kiosks import queries, service
from platen.kiosks.schemas import (
    KioskCreate,
    KioskUpdate,
    ManagedKiosk,
    ManagedKioskList,
)

router = APIRouter(prefix="/admin/kiosks", tags=["kiosks"])


@router.get("")
async def list_kiosks(
    session: DatabaseSession, actor: CurrentAdmin
) -> ManagedKioskList:
    return ManagedKioskList(items=await queries.list_kiosks(session, actor))


@router.post("", status_code=201)
async def create_kiosk(
    session: DatabaseSession, actor: CurrentAdmin, body: KioskCreate
) -> ManagedKiosk:
    return await service.create_kiosk(session, actor, body)


@router.patch("/{kiosk_id}")
async def update_kiosk(
    session: DatabaseSession, actor: CurrentAdmin, kiosk_id: UUID, body: KioskUpdate
) -> ManagedKiosk:
    return await service.update_kiosk(session, actor, kiosk_id, body)


@router.delete("/{kiosk_id}", status_code=204)
async def delete_kiosk(
    session: DatabaseSession, actor: CurrentAdmin, kiosk_id: UUID
) -> None:
    await service.delete_kiosk(session, actor, kiosk_id)
