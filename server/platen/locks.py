"""Row locks. Take them in this order: organization, user, printer, task, issue."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import NotFoundError
from platen.models import Base
from platen.organizations.models import Organization
from platen.printers.models import Printer
from platen.tasks.models import Task
from platen.users.models import User

Model = TypeVar("Model", bound=Base)


def select_for_update(model: type[Model]) -> Select[Model]:
    """Select FOR NO KEY UPDATE, which does not block foreign-key checks.

    An instance that the session loaded before the lock is refreshed.
    """
    return (
        select(model)
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )


LOCK_ORGANIZATION = select_for_update(Organization).where(
    Organization.id == bindparam("org_id")
)
LOCK_USER = select_for_update(User).where(
    User.id == bindparam("id"),
    User.org_id == bindparam("org_id"),
    User.deleted_at.is_(None),
)
LOCK_PRINTER = select_for_update(Printer).where(
    Printer.id == bindparam("id"),
    Printer.org_id == bindparam("org_id"),
    Printer.deleted_at.is_(None),
)
LOCK_TASK = select_for_update(Task).where(
    Task.id == bindparam("id"), Task.org_id == bindparam("org_id")
)
LOCK_TASK_PRINTER = (
    select_for_update(Printer)
    .join(Task)
    .where(Task.id == bindparam("id"), Task.org_id == bindparam("org_id"))
)


async def lock_organization(session: AsyncSession, org_id: UUID) -> Organization:
    return (await session.scalars(LOCK_ORGANIZATION, {"org_id": org_id})).one()


async def lock_user(session: AsyncSession, org_id: UUID, user_id: UUID) -> User:
    user = await session.scalar(LOCK_USER, {"id": user_id, "org_id": org_id})
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def lock_printer(
    session: AsyncSession, org_id: UUID, printer_id: UUID
) -> Printer:
    printer = await session.scalar(LOCK_PRINTER, {"id": printer_id, "org_id": org_id})
    if printer is None:
        raise NotFoundError("printer", printer_id)
    return printer


async def lock_task(session: AsyncSession, org_id: UUID, task_id: UUID) -> Task:
    task = await session.scalar(LOCK_TASK, {"id": task_id, "org_id": org_id})
    if task is None:
        raise NotFoundError("task", task_id)
    return task


async def lock_printer_and_task(
    session: AsyncSession, org_id: UUID, task_id: UUID
) -> tuple[Printer, Task]:
    """Lock a task after its printer, whose lock guards the printer's issues."""
    printer = await session.scalar(LOCK_TASK_PRINTER, {"id": task_id, "org_id": org_id})
    if printer is None:
        raise NotFoundError("task", task_id)
    return printer, await lock_task(session, org_id, task_id)
