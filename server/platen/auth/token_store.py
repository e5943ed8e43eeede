"""Stores authorization codes, sessions and rotating refresh tokens.

It is synchronous because Authlib calls it, inside AsyncSession.run_sync.
"""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from platen.auth.access_tokens import (
    ACCESS_TOKEN_LIFETIME,
    create_access_token,
    decode_access_token,
)
from platen.auth.models import Account, AuthorizationCode, AuthSession, RefreshToken
from platen.auth.schemas import TokenResponse
from platen.config import Settings
from platen.errors import UnauthenticatedError
from platen.events import SessionEnded
from platen.hashing import hash_token
from platen.locks import select_for_update

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)
SESSION_LIFETIME = timedelta(days=30)

LOCK_VALID_SESSION = select_for_update(AuthSession).where(
    AuthSession.revoked_at.is_(None), AuthSession.expires_at > func.now()
)


class TokenStore:
    def __init__(self, session: Session, settings: Settings) -> None:
        self._session = session
        self._settings = settings
        self.unpublished_events: list[SessionEnded] = []

    def get_account(self, account_id: UUID) -> Account:
        return self._session.get_one(Account, account_id)

    def get_session_account(self, session_id: UUID) -> Account:
        statement = (
            select(Account).join(AuthSession).where(AuthSession.id == session_id)
        )
        return self._session.scalars(statement).one()

    def save_authorization_code(
        self, code: str, account: Account, redirect_uri: str, code_challenge: str
    ) -> None:
        self._session.add(
            AuthorizationCode(
                code_hash=hash_token(code),
                account_id=account.id,
                redirect_uri=redirect_uri,
                code_challenge=code_challenge,
                expires_at=func.now() + AUTHORIZATION_CODE_LIFETIME,
            )
        )

    def lock_authorization_code(self, code: str) -> AuthorizationCode | None:
        """Lock an unexpired code, so that concurrent exchanges find it deleted."""
        return self._session.scalar(
            select_for_update(AuthorizationCode).where(
                AuthorizationCode.code_hash == hash_token(code),
                AuthorizationCode.expires_at > func.now(),
            )
        )

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        self._session.delete(authorization_code)

    def start_session(self, account: Account) -> TokenResponse:
        auth_session = AuthSession(
            account_id=account.id, expires_at=func.now() + SESSION_LIFETIME
        )
        self._session.add(auth_session)
        self._session.flush()
        return self._issue_tokens(account, auth_session.id, generation=1)

    def lock_session_by_access_token(self, access_token: str) -> AuthSession | None:
        try:
            claims = decode_access_token(self._settings, access_token)
        except UnauthenticatedError:
            return None
        return self._session.scalar(
            LOCK_VALID_SESSION.where(AuthSession.id == claims.session_id)
        )

    def lock_session_by_refresh_token(self, refresh_token: str) -> AuthSession | None:
        return self._session.scalar(
            LOCK_VALID_SESSION.join(RefreshToken).where(
                RefreshToken.token_hash == hash_token(refresh_token)
            )
        )

    def revoke_session(self, auth_session: AuthSession) -> None:
        auth_session.revoked_at = func.now()
        self.unpublished_events.append(SessionEnded(session_id=auth_session.id))

    def authenticate_refresh_token(self, refresh_token: str) -> RefreshToken | None:
        """Accept a token until its successor is used; then revoke its session."""
        auth_session = self.lock_session_by_refresh_token(refresh_token)
        # Read after the lock, since a concurrent retry may have replaced the token.
        stored_token = self._session.get(RefreshToken, hash_token(refresh_token))
        if auth_session is None or stored_token is None:
            return None
        newest_generation = self._session.scalars(
            select(func.max(RefreshToken.generation)).where(
                RefreshToken.session_id == auth_session.id
            )
        ).one()
        if newest_generation > stored_token.generation + 1:
            self.revoke_session(auth_session)
            return None
        return stored_token

    def rotate_tokens(self, account: Account, previous: RefreshToken) -> TokenResponse:
        """Issue the successor of previous, replacing one whose response was lost."""
        self._session.execute(
            delete(RefreshToken).where(
                RefreshToken.session_id == previous.session_id,
                RefreshToken.generation > previous.generation,
            )
        )
        return self._issue_tokens(account, previous.session_id, previous.generation + 1)

    def _issue_tokens(
        self, account: Account, session_id: UUID, generation: int
    ) -> TokenResponse:
        refresh_token = secrets.token_urlsafe(32)
        self._session.add(
            RefreshToken(
                token_hash=hash_token(refresh_token),
                session_id=session_id,
                generation=generation,
            )
        )
        return TokenResponse(
            access_token=create_access_token(
                self._settings, account.auth_subject, session_id
            ),
            refresh_token=refresh_token,
            token_type="Bearer",
            expires_in=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
        )
