"""Reading a task's timeline, and appending a user's note to it."""

from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode, NotFoundError
from platen.events import TimelineChanged, publish_events
from platen.locks import lock_task
from platen.policy import Actor, authorize_task_action, can_view_task
from platen.tasks.models import NoteKind, Task, TaskAction, TaskNote
from platen.tasks.schemas import NoteCreate, TimelineEntry
from platen.users.models import User


def _select_user_name(user_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery()


SELECT_TIMELINE = (
    select(
        TaskNote.id,
        TaskNote.task_id,
        TaskNote.author_id,
        _select_user_name(TaskNote.author_id).label("author_name"),
        TaskNote.kind,
        TaskNote.text,
        TaskNote.action,
        TaskNote.task_version,
        TaskNote.assignee_id,
        _select_user_name(TaskNote.assignee_id).label("assignee_name"),
        TaskNote.priority,
        TaskNote.queued_at,
        TaskNote.created_at,
    )
    .where(TaskNote.task_id == bindparam("task_id"))
    .order_by(TaskNote.sequence_number)
)
SELECT_OWN_NOTE = SELECT_TIMELINE.where(
    TaskNote.id == bindparam("id"),
    TaskNote.author_id == bindparam("author_id"),
    TaskNote.action.is_(None),
)
INSERT_NOTE = insert(TaskNote).on_conflict_do_nothing()


async def list_timeline_entries(
    session: AsyncSession, task_id: UUID
) -> list[TimelineEntry]:
    result = await session.execute(SELECT_TIMELINE, {"task_id": task_id})
    return [TimelineEntry.model_validate(row._asdict()) for row in result]


async def add_note(
    session: AsyncSession, actor: Actor, task_id: UUID, note: NoteCreate
) -> TimelineEntry:
    """Append a note. Its author's retry returns the stored entry."""
    task = await lock_task(session, actor.org_id, task_id)
    if stored_entry := await _find_own_note(session, actor, task_id, note.id):
        return stored_entry
    if note.queued_at is None:
        authorize_task_action(actor, task, TaskAction.NOTE, note.version)
    else:
        await _authorize_queued_note(session, actor, task)

    await session.execute(
        INSERT_NOTE,
        {
            "id": note.id,
            "org_id": task.org_id,
            "task_id": task.id,
            "author_id": actor.id,
            "kind": NoteKind.NOTE,
            "text": note.text,
            "task_version": task.version,
            "assignee_id": task.assignee_id,
            "queued_at": note.queued_at,
        },
    )
    entry = await _find_own_note(session, actor, task_id, note.id)
    if entry is None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"note id is in use: id={note.id}")
    await publish_events(session, TimelineChanged(org_id=task.org_id, task_id=task.id))
    return entry


async def _find_own_note(
    session: AsyncSession, actor: Actor, task_id: UUID, note_id: UUID
) -> TimelineEntry | None:
    result = await session.execute(
        SELECT_OWN_NOTE, {"task_id": task_id, "id": note_id, "author_id": actor.id}
    )
    row = result.one_or_none()
    return TimelineEntry.model_validate(row._asdict()) if row else None


async def _authorize_queued_note(
    session: AsyncSession, actor: Actor, task: Task
) -> None:
    """Accept a note written offline from a viewer or from any former assignee."""
    if can_view_task(actor, task):
        return
    was_assignee = exists().where(
        TaskNote.task_id == task.id, TaskNote.assignee_id == actor.id
    )
    if not await session.scalar(select(was_assignee)):
        raise NotFoundError("task", task.id)
