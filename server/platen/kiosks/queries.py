"""Reads an organization's kiosks."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import NotFoundError
from platen.intake.models import IntakeKey
from platen.kiosks.models import Kiosk
from platen.kiosks.schemas import ManagedKiosk
from platen.policy import Actor
from platen.printers.models import Printer

COUNT_PRINTERS = select(func.count()).where(
    Printer.kiosk_id == Kiosk.id, Printer.deleted_at.is_(None)
)
COUNT_INTAKE_KEYS = select(func.count()).where(IntakeKey.kiosk_id == Kiosk.id)
SELECT_KIOSKS = select(
    Kiosk.id,
    Kiosk.name,
    Kiosk.location,
    Kiosk.notes,
    COUNT_PRINTERS.label("printer_count"),
    COUNT_INTAKE_KEYS.label("intake_key_count"),
).order_by(func.lower(Kiosk.name), Kiosk.id)


async def list_kiosks(session: AsyncSession, actor: Actor) -> list[ManagedKiosk]:
    rows = await session.execute(SELECT_KIOSKS.where(Kiosk.org_id == actor.org_id))
    return [ManagedKiosk.model_validate(row) for row in rows]


async def get_managed_kiosk(session: AsyncSession, kiosk: Kiosk) -> ManagedKiosk:
    result = await session.execute(SELECT_KIOSKS.where(Kiosk.id == kiosk.id))
    return ManagedKiosk.model_validate(result.one())


async def get_kiosk(session: AsyncSession, org_id: UUID, kiosk_id: UUID) -> Kiosk:
    kiosk = await session.get(Kiosk, kiosk_id)
    if kiosk is None or kiosk.org_id != org_id:
        raise NotFoundError("kiosk", kiosk_id)
    return kiosk
