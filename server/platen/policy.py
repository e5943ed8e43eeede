"""The access policy: permissions, task visibility and allowed actions.

Pure functions, which lists, details, photos, notifications and events all use.
"""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from typing import Protocol
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from platen.errors import ApiError, ErrorCode, NotFoundError
from platen.organizations.models import Feature
from platen.tasks.models import Task, TaskAction, TaskStatus
from platen.tasks.state_machine import (
    SOURCE_STATUSES,
    require_not_closed,
    require_transition,
    require_version,
)
from platen.users.models import Permission, Role

LEAD_PERMISSIONS = {Permission.MANAGE_TASKS, Permission.VIEW_TEAM_TASKS}
ROLE_PERMISSIONS: dict[Role, set[Permission]] = {
    Role.TECHNICIAN: set(),
    Role.LEAD: LEAD_PERMISSIONS,
    Role.ADMIN: LEAD_PERMISSIONS | {Permission.MANAGE_ORGANIZATION},
}
FEATURE_PERMISSIONS = {
    Feature.TEAM_VISIBILITY: Permission.VIEW_TEAM_TASKS,
    Feature.ISSUE_REPORTING: Permission.REPORT_ISSUES,
    Feature.PHOTOS: Permission.ATTACH_PHOTOS,
    Feature.SCANNER: Permission.SCAN_PRINTERS,
}


@dataclass(frozen=True, slots=True)
class Actor:
    """The active member on whose behalf a request or a socket runs."""

    id: UUID
    org_id: UUID
    display_name: str
    permissions: frozenset[Permission]
    max_active_tasks: int


class TaskState(Protocol):
    """The fields of a task that decide who can view it and act on it."""

    @property
    def status(self) -> TaskStatus: ...

    @property
    def assignee_id(self) -> UUID | None: ...


def compute_permissions(
    role: Role, self_claim: bool, features: Collection[Feature]
) -> frozenset[Permission]:
    permissions = ROLE_PERMISSIONS[role] | {
        permission
        for feature, permission in FEATURE_PERMISSIONS.items()
        if feature in features
    }
    if self_claim:
        permissions.add(Permission.CLAIM_TASKS)
    return frozenset(permissions)


def require_permission(actor: Actor, permission: Permission) -> None:
    if permission not in actor.permissions:
        raise ApiError(ErrorCode.FORBIDDEN, f"missing permission: {permission}")


def can_view_task(actor: Actor, task: TaskState) -> bool:
    """Decide for a task of the actor's own organization."""
    return (
        Permission.VIEW_TEAM_TASKS in actor.permissions
        or task.assignee_id == actor.id
        or (
            task.status is TaskStatus.OPEN
            and Permission.CLAIM_TASKS in actor.permissions
        )
    )


def build_task_visibility_filter(actor: Actor) -> ColumnElement[bool]:
    """Return can_view_task as an SQL condition, with the organization scope."""
    in_organization = Task.org_id == actor.org_id
    if Permission.VIEW_TEAM_TASKS in actor.permissions:
        return in_organization
    conditions = [Task.assignee_id == actor.id]
    if Permission.CLAIM_TASKS in actor.permissions:
        conditions.append(Task.status == TaskStatus.OPEN)
    return and_(in_organization, or_(*conditions))


def _is_action_permitted(
    action: TaskAction, permissions: frozenset[Permission], is_assignee: bool
) -> bool:
    """Decide for a task that the user can view, whatever its status."""
    match action:
        case TaskAction.CLAIM:
            return Permission.CLAIM_TASKS in permissions
        case TaskAction.START | TaskAction.PAUSE | TaskAction.COMPLETE:
            return is_assignee
        case TaskAction.RELEASE:
            return is_assignee or Permission.MANAGE_TASKS in permissions
        case (
            TaskAction.ASSIGN
            | TaskAction.PRIORITY
            | TaskAction.EDIT
            | TaskAction.CANCEL
        ):
            return Permission.MANAGE_TASKS in permissions
        case TaskAction.PHOTO:
            return Permission.ATTACH_PHOTOS in permissions
        case TaskAction.NOTE:
            return True


def list_allowed_actions(actor: Actor, task: TaskState) -> tuple[TaskAction, ...]:
    if not can_view_task(actor, task):
        return ()
    return _compute_allowed_actions(
        actor.permissions, task.status, task.assignee_id == actor.id
    )


# Runs for every list row and event recipient, with few distinct arguments.
@cache
def _compute_allowed_actions(
    permissions: frozenset[Permission], status: TaskStatus, is_assignee: bool
) -> tuple[TaskAction, ...]:
    return tuple(
        action
        for action in TaskAction
        if status in SOURCE_STATUSES[action]
        and _is_action_permitted(action, permissions, is_assignee)
    )


def authorize_task_action(
    actor: Actor, task: Task, action: TaskAction, version: int
) -> None:
    """Raise unless the actor can apply the action to this version of the task.

    The version is checked before the assignee and the status, so that a caller with
    an outdated copy gets a conflict and reloads it.
    """
    if not can_view_task(actor, task):
        raise NotFoundError("task", task.id)
    if not _is_action_permitted(action, actor.permissions, is_assignee=True):
        raise ApiError(ErrorCode.FORBIDDEN, f"missing permission: action={action}")
    require_not_closed(task)
    require_version(task, version)
    require_transition(task, action)
    if not _is_action_permitted(
        action, actor.permissions, task.assignee_id == actor.id
    ):
        raise ApiError(
            ErrorCode.FORBIDDEN,
            f"caller is not the assignee: task_id={task.id} action={action}",
        )
