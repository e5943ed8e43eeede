"""Signing and verification of access tokens, which are short-lived JWTs."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from platen.config import Settings
from platen.errors import UnauthenticatedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SIGNING_ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class AccessTokenClaims:
    session_id: UUID
    expires_at: datetime


def _load_signing_key(settings: Settings) -> jwt.Key:
    secret = settings.secret_key.get_secret_value()
    return jwt.Key.from_secret(secret, SIGNING_ALGORITHM)


def create_access_token(
    settings: Settings,
    auth_subject: str,
    session_id: UUID,
    lifetime: timedelta = ACCESS_TOKEN_LIFETIME,
) -> str:
    payload = {
        "sub": auth_subject,
        "sid": str(session_id),
        "exp": datetime.now(UTC) + lifetime,
    }
    return jwt.encode(payload, _load_signing_key(settings))


def decode_access_token(settings: Settings, access_token: str) -> AccessTokenClaims:
    try:
        payload = jwt.decode(
            access_token,
            _load_signing_key(settings),
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("access token is invalid or expired") from error
    return AccessTokenClaims(
        session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
