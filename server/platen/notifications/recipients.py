"""Loads the members who can be notified, with their permissions and preferences."""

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


@dataclass(frozen=True, slots=True)
class Recipient:
    id: UUID
    permissions: frozenset[Permission]
    enabled_kinds: set[NotificationKind]


async def list_recipients(
    session: AsyncSession, org_id: UUID, actor_id: UUID | None
) -> list[Recipient]:
    """Return the active members other than the actor, who is never notified."""
    rows = await session.execute(SELECT_ACTIVE_MEMBERS, {"org_id": org_id})
    return [
        Recipient(
            id=user_id,
            permissions=compute_permissions(role, self_claim, features),
            enabled_kinds=set(compress(PREFERENCE_COLUMNS, preferences)),
        )
        for user_id, role, self_claim, features, *preferences in rows
        if user_id != actor_id
    ]
