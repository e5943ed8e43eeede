"""Resolves a bearer token to the intake key that is making the request."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from platen.database import DatabaseSession
from platen.errors import UnauthenticatedError
from platen.hashing import hash_token
from platen.intake.models import IntakeKey

SELECT_KEY_BY_HASH = select(IntakeKey).where(
    IntakeKey.key_hash == bindparam("key_hash")
)


async def _authenticate_intake_key(
    credentials: Annotated[
        HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="IntakeKey"))
    ],
    session: DatabaseSession,
) -> IntakeKey:
    intake_key = await session.scalar(
        SELECT_KEY_BY_HASH, {"key_hash": hash_token(credentials.credentials)}
    )
    if intake_key is None:
        raise UnauthenticatedError("intake key is unknown or revoked")
    return intake_key


CurrentIntakeKey = Annotated[IntakeKey, Depends(_authenticate_intake_key)]
