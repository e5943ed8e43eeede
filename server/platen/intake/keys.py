"""Lists, creates and revokes intake keys. Only a key's hash and prefix are stored."""

import secrets
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import NotFoundError
from platen.hashing import hash_token
from platen.intake.models import IntakeKey
from platen.intake.schemas import CreatedIntakeKey, IntakeKeyCreate, IntakeKeySummary
from platen.kiosks.models import Kiosk
from platen.kiosks.queries import get_kiosk
from platen.locks import lock_organization

KEY_MARKER = "platen_"
KEY_RANDOM_BYTES = 24
KEY_PREFIX_LENGTH = len(KEY_MARKER) + 6

SELECT_KEY_SUMMARIES = select(
    IntakeKey.id,
    IntakeKey.name,
    IntakeKey.kiosk_id,
    Kiosk.name.label("kiosk_name"),
    IntakeKey.key_prefix,
    IntakeKey.created_at,
).outerjoin(Kiosk)


async def list_intake_keys(
    session: AsyncSession, org_id: UUID
) -> list[IntakeKeySummary]:
    statement = SELECT_KEY_SUMMARIES.where(IntakeKey.org_id == org_id)
    result = await session.execute(statement.order_by(IntakeKey.created_at.desc()))
    return [IntakeKeySummary.model_validate(row) for row in result.mappings()]


async def create_intake_key(
    session: AsyncSession, org_id: UUID, body: IntakeKeyCreate
) -> CreatedIntakeKey:
    # Deleting a kiosk takes the same lock.
    await lock_organization(session, org_id)
    if body.kiosk_id:
        await get_kiosk(session, org_id, body.kiosk_id)
    key = KEY_MARKER + secrets.token_hex(KEY_RANDOM_BYTES)
    intake_key = IntakeKey(
        org_id=org_id,
        kiosk_id=body.kiosk_id,
        name=body.name,
        key_hash=hash_token(key),
        key_prefix=key[:KEY_PREFIX_LENGTH],
    )
    session.add(intake_key)
    await session.flush()
    result = await session.execute(
        SELECT_KEY_SUMMARIES.where(IntakeKey.id == intake_key.id)
    )
    return CreatedIntakeKey.model_validate({**result.mappings().one(), "key": key})


async def revoke_intake_key(session: AsyncSession, org_id: UUID, key_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(IntakeKey)
        .where(IntakeKey.id == key_id, IntakeKey.org_id == org_id)
        .returning(IntakeKey.id)
    )
    if deleted_id is None:
        raise NotFoundError("intake key", key_id)
