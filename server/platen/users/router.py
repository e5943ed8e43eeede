"""HTTP routes for the caller's profile, the member list and user administration."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from platen.auth.dependencies import CurrentAdmin, CurrentUser
from platen.database import DatabaseSession
from platen.users import profile, queries, service
from platen.users.schemas import (
    ManagedUser,
    ManagedUserList,
    MemberList,
    Profile,
    ProfileUpdate,
    UserCreate,
    UserUpdate,
)

# Printable ASCII without spaces.
PushTokenPath = Annotated[str, Path(max_length=512, pattern=r"^[!-~]+$")]

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(session: DatabaseSession, actor: CurrentUser) -> Profile:
    return await profile.get_profile(session, actor)


@router.patch("/me")
async def update_profile(
    session: DatabaseSession, actor: CurrentUser, body: ProfileUpdate
) -> Profile:
    return await profile.update_profile(session, actor, body)


@router.put("/me/push-tokens/{token:path}", status_code=204)
async def register_push_token(
    session: DatabaseSession, actor: CurrentUser, token: PushTokenPath
) -> None:
    await profile.register_push_token(session, actor, token)


@router.delete("/me/push-tokens/{token:path}", status_code=204)
async def unregister_push_token(
    session: DatabaseSession, actor: CurrentUser, token: PushTokenPath
) -> None:
    await profile.unregister_push_token(session, actor, token)


@router.get("/users")
async def list_members(session: DatabaseSession, actor: CurrentUser) -> MemberList:
    return MemberList(items=await queries.list_members(session, actor))


@router.get("/admin/users")
async def list_managed_users(
    session: DatabaseSession, actor: CurrentAdmin
) -> ManagedUserList:
    return ManagedUserList(items=await queries.list_managed_users(session, actor))


@router.post("/admin/users", status_code=201)
async def create_user(
    session: DatabaseSession, actor: CurrentAdmin, body: UserCreate
) -> ManagedUser:
    user = await service.create_user(session, actor.org_id, body)
    return await queries.get_managed_user(session, actor, user.id)


@router.patch("/admin/users/{user_id}")
async def update_user(
    session: DatabaseSession, actor: CurrentAdmin, user_id: UUID, body: UserUpdate
) -> ManagedUser:
    await service.update_user(session, actor, user_id, body)
    return await queries.get_managed_user(session, actor, user_id)


@router.delete("/admin/users/{user_id}", status_code=204)
async def delete_user(
    session: DatabaseSession, actor: CurrentAdmin, user_id: UUID
) -> None:
    await service.delete_user(session, actor, user_id)
