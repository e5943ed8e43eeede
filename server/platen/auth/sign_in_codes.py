"""Issues and checks the mailed six-digit codes, alike for unknown addresses."""

import hmac
import re
import secrets
import unicodedata
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.models import Account, AuthorizationRequest
from platen.auth.rate_limits import (
    WRONG_CODE_LIMIT,
    build_code_request_limit,
    enforce_limit,
    record_attempt,
)
from platen.auth.schemas import AuthorizationQuery
from platen.config import Settings
from platen.locks import select_for_update

CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_CODES = 5


def parse_code(text: str) -> str | None:
    """Return the six digits of a typed code, ignoring spaces and hyphens."""
    digits = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", text))
    return digits if re.fullmatch(r"[0-9]{6}", digits) else None


def _hash_code(
    settings: Settings, query: AuthorizationQuery, request_id: UUID, code: str
) -> str:
    """Compute an HMAC that binds the code to one request and its OAuth parameters."""
    message = f"sign-in-code:{request_id}:{code}:{query.encode_query_string()}"
    key = settings.secret_key.get_secret_value()
    return hmac.new(key.encode(), message.encode(), "sha256").hexdigest()


async def issue_code(
    session: AsyncSession,
    settings: Settings,
    query: AuthorizationQuery,
    email: str,
    client_ip: str,
) -> tuple[AuthorizationRequest, str]:
    """Store a new request and return it with its code, or raise RateLimitError."""
    limit = build_code_request_limit(client_ip)
    await enforce_limit(session, email, limit)
    record_attempt(session, email, limit)
    code = f"{secrets.randbelow(10**6):06d}"
    request_id = uuid4()
    pending_request = AuthorizationRequest(
        id=request_id,
        email=email,
        account_id=await session.scalar(
            select(Account.id).where(Account.email == email)
        ),
        sign_in_code_hash=_hash_code(settings, query, request_id, code),
        expires_at=datetime.now(UTC) + CODE_LIFETIME,
    )
    session.add(pending_request)
    return pending_request, code


async def lock_request(
    session: AsyncSession, request_id: UUID
) -> AuthorizationRequest | None:
    return await session.scalar(
        select_for_update(AuthorizationRequest).where(
            AuthorizationRequest.id == request_id
        )
    )


def count_remaining_attempts(pending_request: AuthorizationRequest) -> int:
    if pending_request.expires_at <= datetime.now(UTC):
        return 0
    return MAX_WRONG_CODES - pending_request.wrong_code_count


async def redeem_code(
    session: AsyncSession,
    settings: Settings,
    query: AuthorizationQuery,
    pending_request: AuthorizationRequest,
    code: str,
) -> Account | None:
    """Return the account if the code is valid, or raise RateLimitError.

    A wrong code raises nothing, so that its counters are committed.
    """
    await enforce_limit(session, pending_request.email, WRONG_CODE_LIMIT)
    if count_remaining_attempts(pending_request) == 0:
        return None
    code_hash = _hash_code(settings, query, pending_request.id, code)
    is_match = hmac.compare_digest(code_hash, pending_request.sign_in_code_hash)
    if not is_match or pending_request.account_id is None:
        pending_request.wrong_code_count += 1
        record_attempt(session, pending_request.email, WRONG_CODE_LIMIT)
        return None
    await session.delete(pending_request)
    return await session.get_one(Account, pending_request.account_id)
