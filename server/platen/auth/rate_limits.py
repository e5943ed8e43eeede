"""Sliding-window limits on sign-in attempts, counted in the database per address."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.models import SignInAttempt


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempts: int
    window: timedelta


WRONG_CODE_LIMIT = RateLimit("wrong_code", 20, timedelta(hours=24))


class RateLimitError(Exception):
    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        super().__init__(f"limit reached: key={limit.key} retry_after={retry_after}")
        self.retry_after = retry_after


def build_code_request_limit(client_ip: str) -> RateLimit:
    return RateLimit(f"code_request:{client_ip}", 5, timedelta(minutes=15))


async def enforce_limit(session: AsyncSession, email: str, limit: RateLimit) -> None:
    """Raise RateLimitError if the address has no attempt left."""
    # Serialize attempts per address. An unknown address has no row to lock.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(email))))
    retry_at = await session.scalar(
        select(SignInAttempt.expires_at)
        .where(
            SignInAttempt.email == email,
            SignInAttempt.limit_key == limit.key,
            SignInAttempt.expires_at > func.now(),
        )
        .order_by(SignInAttempt.expires_at.desc())
        .offset(limit.max_attempts - 1)
    )
    if retry_at is not None:
        raise RateLimitError(limit, retry_at - datetime.now(UTC))


def record_attempt(session: AsyncSession, email: str, limit: RateLimit) -> None:
    expires_at = func.now() + limit.window
    session.add(SignInAttempt(email=email, limit_key=limit.key, expires_at=expires_at))


async def reset_limits(session: AsyncSession, email: str) -> int:
    """Delete the attempts recorded for email, and return their count."""
    deleted_ids = await session.scalars(
        delete(SignInAttempt)
        .where(SignInAttempt.email == email)
        .returning(SignInAttempt.id)
    )
    return len(deleted_ids.all())
