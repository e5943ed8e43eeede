"""HTTP routes for tasks. Every write but a note returns the task's detail."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from platen.auth.dependencies import CurrentUser
from platen.database import DatabaseSession
from platen.tasks import assignment, creation, queries, service, timeline
from platen.tasks.detail import get_task_detail, get_visible_task_detail
from platen.tasks.schemas import (
    AssignRequest,
    CancelRequest,
    CompleteRequest,
    NoteCreate,
    PriorityRequest,
    TaskCreate,
    TaskDetail,
    TaskListQuery,
    TaskPage,
    TaskScope,
    TaskUpdate,
    TimelineEntry,
    VersionedRequest,
)

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
async def list_tasks(
    query: Annotated[TaskListQuery, Query()],
    actor: CurrentUser,
    session: DatabaseSession,
) -> TaskPage:
    if query.scope is TaskScope.HISTORY:
        return await queries.list_closed_tasks(session, actor, query)
    return await queries.list_unclosed_tasks(session, actor, query.scope)


@router.post("", status_code=201)
async def create_task(
    body: TaskCreate, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await creation.create_task(session, actor, body)
    return await get_task_detail(session, actor, body.id)


@router.get("/{task_id}")
async def get_task(
    task_id: UUID, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    return await get_visible_task_detail(session, actor, task_id)


@router.patch("/{task_id}")
async def edit_task(
    task_id: UUID, body: TaskUpdate, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await service.edit_task(session, actor, task_id, body)
    return await get_task_detail(session, actor, task_id)


@router.post("/{task_id}/claim")
async def claim_task(
    task_id: UUID, body: VersionedRequest, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await assignment.claim_task(session, actor, task_id, body)
    return await get_task_detail(session, actor, task_id)


@router.post("/{task_id}/assign")
async def assign_task(
    task_id: UUID, body: AssignRequest, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await assignment.assign_task(session, actor, task_id, body)
    return await get_task_detail(session, actor, task_id)


@router.post("/{task_id}/release")
async def release_task(
    task_id: UUID, body: VersionedRequest, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await assignment.release_task(session, actor, task_id, body)
    return await get_task_detail(session, actor, task_id)


@router.post("/{task_id}/start")
async def start_task(
    task_id: UUID, body: VersionedRequest, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await service.start_task(session, actor, task_id, body)
    return await get_task_detail(session, actor, task_id)


@router.post("/{task_id}/pause")
async def pause_task(
    task_id: UUID, body: VersionedRequest, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await service.pause_task(session, actor, task_id, body)
    return await get_task_detail(session, actor, task_id)


@router.post("/{task_id}/complete")
async def complete_task(
    task_id: UUID, body: CompleteRequest, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await service.complete_task(session, actor, task_id, body)
    return await get_task_detail(session, actor, task_id)


@router.post("/{task_id}/priority")
async def change_task_priority(
    task_id: UUID, body: PriorityRequest, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await service.change_task_priority(session, actor, task_id, body)
    return await get_task_detail(session, actor, task_id)


@router.post("/{task_id}/cancel")
async def cancel_task(
    task_id: UUID, body: CancelRequest, actor: CurrentUser, session: DatabaseSession
) -> TaskDetail:
    await service.cancel_task(session, actor, task_id, body)
    return await get_task_detail(session, actor, task_id)


@router.post("/{task_id}/notes", status_code=201)
async def add_note(
    task_id: UUID, body: NoteCreate, actor: CurrentUser, session: DatabaseSession
) -> TimelineEntry:
    return await timeline.add_note(session, actor, task_id, body)
