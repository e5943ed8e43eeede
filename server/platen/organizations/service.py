"""Reads an organization and changes its settings."""

from sqlalchemy.ext.asyncio import AsyncSession

from platen.events import AccessChanged, publish_events
from platen.locks import lock_organization
from platen.organizations.models import Organization
from platen.organizations.schemas import (
    OrganizationSettings,
    OrganizationSummary,
    SettingsUpdate,
)
from platen.policy import Actor


async def get_organization(session: AsyncSession, actor: Actor) -> OrganizationSummary:
    organization = await session.get_one(Organization, actor.org_id)
    return OrganizationSummary(
        id=organization.id,
        name=organization.name,
        settings=OrganizationSettings.model_validate(organization),
    )


async def update_settings(
    session: AsyncSession, actor: Actor, body: SettingsUpdate
) -> OrganizationSettings:
    organization = await lock_organization(session, actor.org_id)
    for name, value in body.get_changes().items():
        setattr(organization, name, value)
    if session.is_modified(organization):
        await publish_events(session, AccessChanged(org_id=organization.id))
    return OrganizationSettings.model_validate(organization)
