"""Request and response schemas for members and the caller's profile."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from platen.auth.schemas import EmailAddress
from platen.organizations.schemas import OrganizationName, OrganizationSummary
from platen.schemas import SINGLE_LINE, ApiModel, Omittable, PatchModel, Text
from platen.users.models import Permission, Role

DisplayName = Annotated[Text, Field(min_length=1, max_length=80), SINGLE_LINE]


class NotifyPrefs(ApiModel):
    assigned: bool
    priority_change: bool
    new_urgent: bool
    issue_reported: bool


class NotifyPrefsUpdate(PatchModel):
    assigned: Omittable[bool] = None
    priority_change: Omittable[bool] = None
    new_urgent: Omittable[bool] = None
    issue_reported: Omittable[bool] = None


class ProfileUser(ApiModel):
    id: UUID
    org_id: UUID
    email: str
    display_name: str
    role: Role
    active: bool
    notify_prefs: NotifyPrefs


class Profile(ApiModel):
    user: ProfileUser
    organization: OrganizationSummary
    permissions: list[Permission]


class ProfileUpdate(PatchModel):
    notify_prefs: NotifyPrefsUpdate


class Member(ApiModel):
    id: UUID
    display_name: str
    role: Role
    active_task_count: int


class MemberList(ApiModel):
    items: list[Member]


class ManagedUser(Member):
    email: str
    active: bool


class ManagedUserList(ApiModel):
    items: list[ManagedUser]


class UserCreate(ApiModel):
    email: EmailAddress
    display_name: DisplayName
    role: Role


class UserUpdate(PatchModel):
    display_name: Omittable[DisplayName] = None
    role: Omittable[Role] = None
    active: Omittable[bool] = None


class OrganizationCreate(ApiModel):
    name: OrganizationName
    admin_email: EmailAddress
    admin_name: DisplayName
