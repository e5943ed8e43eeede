"""Resolves a bearer token to the active member who is making the request."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.access_tokens import AccessTokenClaims, decode_access_token
from platen.auth.models import AuthSession
from platen.config import AppSettings
from platen.database import DatabaseSession
from platen.errors import ApiError, ErrorCode, UnauthenticatedError
from platen.organizations.models import Organization
from platen.policy import Actor, compute_permissions, require_permission
from platen.users.models import Permission, User

SELECT_SESSION_MEMBER = (
    select(
        User.id,
        User.org_id,
        User.display_name,
        User.role,
        User.active,
        Organization.self_claim,
        Organization.features,
        Organization.max_active_per_tech,
    )
    .select_from(AuthSession)
    .outerjoin(
        User, and_(User.account_id == AuthSession.account_id, User.deleted_at.is_(None))
    )
    .outerjoin(Organization, Organization.id == User.org_id)
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.revoked_at.is_(None),
        AuthSession.expires_at > func.now(),
    )
)


async def load_actor(session: AsyncSession, claims: AccessTokenClaims) -> Actor:
    """Check the token's session and membership, and compute current permissions."""
    result = await session.execute(
        SELECT_SESSION_MEMBER, {"session_id": claims.session_id}
    )
    member = result.one_or_none()
    if member is None:
        raise UnauthenticatedError("session is expired or revoked")
    if not member.active:
        raise ApiError(ErrorCode.NOT_AUTHORIZED, "account has no active membership")
    return Actor(
        id=member.id,
        org_id=member.org_id,
        display_name=member.display_name,
        permissions=compute_permissions(
            member.role, member.self_claim, member.features
        ),
        max_active_tasks=member.max_active_per_tech,
    )


async def authenticate_user(
    credentials: Annotated[
        HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="AccessToken"))
    ],
    settings: AppSettings,
    session: DatabaseSession,
) -> Actor:
    claims = decode_access_token(settings, credentials.credentials)
    return await load_actor(session, claims)


CurrentUser = Annotated[Actor, Depends(authenticate_user)]


async def _authenticate_admin(actor: CurrentUser) -> Actor:
    require_permission(actor, Permission.MANAGE_ORGANIZATION)
    return actor


CurrentAdmin = Annotated[Actor, Depends(_authenticate_admin)]
