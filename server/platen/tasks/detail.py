"""Assembles a task with its printer, issues, timeline and photos."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import NotFoundError
from platen.issues.queries import list_task_issues
from platen.photos.queries import list_task_photos
from platen.policy import Actor, can_view_task, list_allowed_actions
from platen.printers.queries import get_printer_summary
from platen.tasks.queries import get_task_row
from platen.tasks.schemas import TaskDetail
from platen.tasks.timeline import list_timeline_entries


async def get_task_detail(
    session: AsyncSession, actor: Actor, task_id: UUID
) -> TaskDetail:
    """Return a task that the actor has just written, even if that hid it from them."""
    row = await get_task_row(session, actor.org_id, task_id)
    issues = await list_task_issues(session, task_id)
    return TaskDetail(
        **row._asdict(),
        allowed_actions=list(list_allowed_actions(actor, row)),
        issue_ids=[issue.id for issue in issues],
        issues=issues,
        printer=await get_printer_summary(session, actor.org_id, row.printer_id),
        notes=await list_timeline_entries(session, task_id),
        photos=await list_task_photos(session, task_id),
    )


async def get_visible_task_detail(
    session: AsyncSession, actor: Actor, task_id: UUID
) -> TaskDetail:
    task = await get_task_detail(session, actor, task_id)
    if not can_view_task(actor, task):
        raise NotFoundError("task", task_id)
    return task
