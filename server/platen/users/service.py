"""Adds, changes and deletes memberships. An organization always keeps an admin."""

from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.accounts import lock_or_create_account
from platen.errors import ApiError, ErrorCode
from platen.events import AccessChanged, publish_events
from platen.locks import lock_organization, lock_user
from platen.organizations.models import Organization
from platen.policy import Actor
from platen.tasks.assignment import release_user_tasks
from platen.users.models import PushToken, Role, User
from platen.users.schemas import OrganizationCreate, UserCreate, UserUpdate


async def create_organization_with_admin(
    session: AsyncSession, body: OrganizationCreate
) -> Organization:
    organization = Organization(name=body.name)
    session.add(organization)
    await session.flush()
    admin = UserCreate(
        email=body.admin_email, display_name=body.admin_name, role=Role.ADMIN
    )
    await create_user(session, organization.id, admin)
    return organization


async def create_user(session: AsyncSession, org_id: UUID, body: UserCreate) -> User:
    account = await lock_or_create_account(session, body.email)
    membership = exists().where(
        User.account_id == account.id, User.deleted_at.is_(None)
    )
    if await session.scalar(select(membership)):
        raise ApiError(
            ErrorCode.EMAIL_IN_USE,
            f"account already has a membership: email={body.email}",
            field_errors={"email": "already belongs to a user"},
        )
    user = User(
        org_id=org_id,
        account_id=account.id,
        display_name=body.display_name,
        role=body.role,
        invitation_pending=True,
    )
    session.add(user)
    await session.flush()
    return user


async def update_user(
    session: AsyncSession, actor: Actor, user_id: UUID, body: UserUpdate
) -> User:
    # The organization lock stops two admins from demoting each other at once.
    await lock_organization(session, actor.org_id)
    user = await lock_user(session, actor.org_id, user_id)
    is_renamed = body.display_name not in (None, user.display_name)
    for name, value in body.get_changes().items():
        setattr(user, name, value)
    await _require_active_admin(session, actor.org_id)
    if not user.active:
        await release_user_tasks(session, actor, user.id)
    # A name appears in every member's task rows, so all of them refetch.
    affected_user_id = None if is_renamed else user.id
    await publish_events(
        session, AccessChanged(org_id=actor.org_id, user_id=affected_user_id)
    )
    return user


async def delete_user(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    user = await update_user(session, actor, user_id, UserUpdate(active=False))
    user.deleted_at = func.now()
    await session.execute(delete(PushToken).where(PushToken.user_id == user.id))


async def _require_active_admin(session: AsyncSession, org_id: UUID) -> None:
    active_admin = exists().where(
        User.org_id == org_id, User.role == Role.ADMIN, User.active
    )
    if not await session.scalar(select(active_admin)):
        raise ApiError(
            ErrorCode.LAST_ADMIN,
            f"organization must keep an active admin: org_id={org_id}",
        )
