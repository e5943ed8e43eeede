"""The caller's own profile, notification preferences and push tokens."""

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.models import Account
from platen.organizations.service import get_organization
from platen.policy import Actor
from platen.users.models import PushToken, User
from platen.users.schemas import NotifyPrefs, Profile, ProfileUpdate, ProfileUser

MAX_PUSH_TOKENS_PER_USER = 20


async def get_profile(session: AsyncSession, actor: Actor) -> Profile:
    result = await session.execute(
        select(User, Account.email).join(Account).where(User.id == actor.id)
    )
    user, email = result.one()
    return Profile(
        user=ProfileUser(
            id=user.id,
            org_id=user.org_id,
            email=email,
            display_name=user.display_name,
            role=user.role,
            active=user.active,
            notify_prefs=NotifyPrefs(
                assigned=user.notify_assigned,
                priority_change=user.notify_priority_change,
                new_urgent=user.notify_new_urgent,
                issue_reported=user.notify_issue_reported,
            ),
        ),
        organization=await get_organization(session, actor),
        permissions=sorted(actor.permissions),
    )


async def update_profile(
    session: AsyncSession, actor: Actor, body: ProfileUpdate
) -> Profile:
    user = await session.get_one(User, actor.id)
    for preference, is_enabled in body.notify_prefs.get_changes().items():
        setattr(user, f"notify_{preference}", is_enabled)
    return await get_profile(session, actor)


async def register_push_token(session: AsyncSession, actor: Actor, token: str) -> None:
    """Move the token to the caller, and drop the caller's oldest beyond the limit."""
    await session.execute(
        insert(PushToken)
        .values(token=token, user_id=actor.id)
        .on_conflict_do_update(
            index_elements=[PushToken.token],
            set_={PushToken.user_id: actor.id, PushToken.created_at: func.now()},
        )
    )
    excess_tokens = (
        select(PushToken.token)
        .where(PushToken.user_id == actor.id)
        .order_by(PushToken.created_at.desc())
        .offset(MAX_PUSH_TOKENS_PER_USER)
    )
    await session.execute(delete(PushToken).where(PushToken.token.in_(excess_tokens)))


async def unregister_push_token(
    session: AsyncSession, actor: Actor, token: str
) -> None:
    await session.execute(
        delete(PushToken).where(PushToken.token == token, PushToken.user_id == actor.id)
    )
