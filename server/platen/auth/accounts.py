"""Creates accounts. An account is kept when its membership is deleted."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.models import Account
from platen.locks import select_for_update


async def lock_or_create_account(session: AsyncSession, email: str) -> Account:
    await session.execute(insert(Account).values(email=email).on_conflict_do_nothing())
    accounts = await session.scalars(
        select_for_update(Account).where(Account.email == email)
    )
    return accounts.one()
