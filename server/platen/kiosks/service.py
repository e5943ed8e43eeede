"""Creates, changes and deletes an organization's kiosks."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from platen.kiosks.models import Kiosk
from platen.kiosks.queries import get_kiosk, get_managed_kiosk
from platen.kiosks.schemas import KioskCreate, KioskUpdate, ManagedKiosk
from platen.locks import lock_organization
from platen.policy import Actor
from platen.printers.service import detach_kiosk_printers, publish_kiosk_change


async def create_kiosk(
    session: AsyncSession, actor: Actor, body: KioskCreate
) -> ManagedKiosk:
    kiosk = Kiosk(
        org_id=actor.org_id, name=body.name, location=body.location, notes=body.notes
    )
    session.add(kiosk)
    await session.flush()
    return await get_managed_kiosk(session, kiosk)


async def update_kiosk(
    session: AsyncSession, actor: Actor, kiosk_id: UUID, body: KioskUpdate
) -> ManagedKiosk:
    kiosk = await _lock_kiosk(session, actor.org_id, kiosk_id)
    for name, value in body.get_changes().items():
        setattr(kiosk, name, value)
    if session.is_modified(kiosk):
        await publish_kiosk_change(session, kiosk.id)
    return await get_managed_kiosk(session, kiosk)


async def delete_kiosk(session: AsyncSession, actor: Actor, kiosk_id: UUID) -> None:
    kiosk = await _lock_kiosk(session, actor.org_id, kiosk_id)
    await detach_kiosk_printers(session, kiosk.id)
    # The deletion cascades to the kiosk's intake keys, which revokes them.
    await session.delete(kiosk)


async def _lock_kiosk(session: AsyncSession, org_id: UUID, kiosk_id: UUID) -> Kiosk:
    """Load a kiosk under the organization lock, so that nothing attaches to it."""
    await lock_organization(session, org_id)
    return await get_kiosk(session, org_id, kiosk_id)
