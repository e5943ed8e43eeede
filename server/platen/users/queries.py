"""Reads an organization's members with their workload."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.models import Account
from platen.policy import Actor, require_permission
from platen.tasks.models import Task
from platen.users.models import Permission, User
from platen.users.schemas import ManagedUser, Member

COUNT_ACTIVE_TASKS = select(func.count()).where(
    Task.org_id == User.org_id, Task.assignee_id == User.id, Task.closed_at.is_(None)
)
SELECT_USERS = (
    select(
        User.id,
        User.display_name,
        User.role,
        User.active,
        Account.email,
        COUNT_ACTIVE_TASKS.label("active_task_count"),
    )
    .join_from(User, Account)
    .where(User.org_id == bindparam("org_id"), User.deleted_at.is_(None))
    .order_by(func.lower(User.display_name), User.id)
)


async def list_members(session: AsyncSession, actor: Actor) -> list[Member]:
    require_permission(actor, Permission.MANAGE_TASKS)
    statement = SELECT_USERS.where(User.active)
    rows = await session.execute(statement, {"org_id": actor.org_id})
    return [Member.model_validate(row) for row in rows]


async def list_managed_users(session: AsyncSession, actor: Actor) -> list[ManagedUser]:
    rows = await session.execute(SELECT_USERS, {"org_id": actor.org_id})
    return [ManagedUser.model_validate(row) for row in rows]


async def get_managed_user(
    session: AsyncSession, actor: Actor, user_id: UUID
) -> ManagedUser:
    statement = SELECT_USERS.where(User.id == user_id)
    result = await session.execute(statement, {"org_id": actor.org_id})
    return ManagedUser.model_validate(result.one())
