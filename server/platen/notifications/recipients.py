"""Loads the members who can be notified, with their permissions and preferences."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import compress
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.notifications.models import NotificationKind
from platen.organizations.models import Organization
from platen.policy import compute_permissions
from platen.users.models import Permission, User

PREFERENCE_COLUMNS = {
    NotificationKind.ASSIGNED: User.notify_assigned,
    NotificationKind.PRIORITY_CHANGE: User.notify_priority_change,
    NotificationKind.NEW_URGENT: User.notify_new_urgent,
    NotificationKind.ISSUE_REPORTED: User.notify_issue_reported,
}
SELECT_ACTIVE_MEMBERS = (
    select(
        User.id,
        User.role,
        Organization.self_claim,
        Organization.features,
        *PREFERENCE_COLUMNS.values(),
    )
    .join(Organization)
    .where(User.org_id == bindparam("org_id"), User.active)
)
SELECT_LISTED_MEMBERS = SELECT_ACTIVE_MEMBERS.where(User.id.in_(bindparam("user_ids")))


@dataclass(frozen=True, slots=True)
class Recipient:
    id: UUID
    permissions: frozenset[Permission]
    enabled_kinds: set[NotificationKind]


async def list_recipients(
    session: AsyncSession,
    org_id: UUID,
    actor_id: UUID | None,
    user_ids: Sequence[UUID] | None = None,
) -> list[Recipient]:
    """Return the active members, or those in user_ids. The actor is never notified."""
    statement = SELECT_ACTIVE_MEMBERS if user_ids is None else SELECT_LISTED_MEMBERS
    rows = await session.execute(statement, {"org_id": org_id, "user_ids": user_ids})
    return [
        Recipient(
            id=user_id,
            permissions=compute_permissions(role, self_claim, features),
            enabled_kinds=set(compress(PREFERENCE_COLUMNS, preferences)),
        )
        for user_id, role, self_claim, features, *preferences in rows
        if user_id != actor_id
    ]
