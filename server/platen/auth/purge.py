"""The job that deletes sign-in records which can no longer be used."""

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.models import (
    AuthorizationCode,
    AuthorizationRequest,
    AuthSession,
    SignInAttempt,
)


async def purge_sign_in_records(session: AsyncSession) -> None:
    """Delete expired records. A session's refresh tokens are deleted with it."""
    for model in (AuthorizationRequest, AuthorizationCode, SignInAttempt, AuthSession):
        await session.execute(delete(model).where(model.expires_at <= func.now()))
    await session.execute(
        delete(AuthSession).where(AuthSession.revoked_at.is_not(None))
    )
