"""HTTP routes for the organization's settings."""

from fastapi import APIRouter

from platen.auth.dependencies import CurrentAdmin
from platen.database import DatabaseSession
from platen.organizations import service
from platen.organizations.schemas import OrganizationSettings, SettingsUpdate

router = APIRouter(prefix="/admin/settings", tags=["organizations"])


@router.get("")
async def get_settings(
    session: DatabaseSession, actor: CurrentAdmin
) -> OrganizationSettings:
    return (await service.get_organization(session, actor)).settings


@router.patch("")
async def update_settings(
    session: DatabaseSession, actor: CurrentAdmin, body: SettingsUpdate
) -> OrganizationSettings:
    return await service.update_settings(session, actor, body)
