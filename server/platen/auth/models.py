"""Accounts, their sessions, and the short-lived records of the sign-in flow."""

from datetime import datetime
from uuid import UUID, uuid4

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin, TokenMixin
from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from platen.models import Base, PrimaryKey


class AppToken(TokenMixin):
    """Authlib's token interface, for a server with one client and no scopes."""

    def check_client(self, client: object) -> bool:
        return True

    def get_scope(self) -> None:
        return None


class Account(Base):
    """An email address that can sign in. Its membership, if any, is a User."""

    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    __table_args__ = (CheckConstraint("email = lower(email)", name="email_lowercase"),)


class AuthSession(Base, AppToken):
    """One sign-in on one device. Its tokens are valid only while it is."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class RefreshToken(Base, AppToken):
    """A refresh token. Using one issues the session's next generation."""

    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE")
    )
    generation: Mapped[int]

    __table_args__ = (UniqueConstraint("session_id", "generation"),)


class AuthorizationRequest(Base):
    """An OAuth authorization request that waits for its mailed sign-in code."""

    __tablename__ = "authorization_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    # Null for an unknown address, whose request no code can confirm.
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"))
    sign_in_code_hash: Mapped[str]
    wrong_code_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AuthorizationCode(Base, AuthorizationCodeMixin):
    """The single-use code in the redirect, which the app exchanges for tokens."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]

    code_challenge_method = "S256"

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> None:
        return None


class SignInAttempt(Base):
    """A code request or a wrong code, counted against a limit until it expires."""

    __tablename__ = "sign_in_attempts"

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    limit_key: Mapped[str]
    expires_at: Mapped[datetime]

    __table_args__ = (Index(None, "email", "limit_key"),)
