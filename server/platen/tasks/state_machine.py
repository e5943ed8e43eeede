"""The task state machine, and checks of a task's state against a request."""

from platen.errors import ApiError, ErrorCode
from platen.tasks.models import Task, TaskAction, TaskStatus, TimelineAction

ACTIVE_STATUSES = {TaskStatus.ASSIGNED, TaskStatus.IN_PROGRESS, TaskStatus.PAUSED}
UNCLOSED_STATUSES = {TaskStatus.OPEN, *ACTIVE_STATUSES}

SOURCE_STATUSES = {
    TaskAction.CLAIM: {TaskStatus.OPEN},
    TaskAction.ASSIGN: UNCLOSED_STATUSES,
    TaskAction.START: {TaskStatus.ASSIGNED, TaskStatus.PAUSED},
    TaskAction.PAUSE: {TaskStatus.IN_PROGRESS},
    TaskAction.COMPLETE: {TaskStatus.IN_PROGRESS},
    TaskAction.RELEASE: ACTIVE_STATUSES,
    TaskAction.PRIORITY: UNCLOSED_STATUSES,
    TaskAction.EDIT: UNCLOSED_STATUSES,
    TaskAction.CANCEL: UNCLOSED_STATUSES,
    TaskAction.NOTE: UNCLOSED_STATUSES,
    TaskAction.PHOTO: UNCLOSED_STATUSES,
}
# A change that is not listed keeps the status.
TARGET_STATUSES = {
    TimelineAction.CLAIM: TaskStatus.ASSIGNED,
    TimelineAction.ASSIGN: TaskStatus.ASSIGNED,
    TimelineAction.START: TaskStatus.IN_PROGRESS,
    TimelineAction.RESUME: TaskStatus.IN_PROGRESS,
    TimelineAction.PAUSE: TaskStatus.PAUSED,
    TimelineAction.COMPLETE: TaskStatus.COMPLETED,
    TimelineAction.RELEASE: TaskStatus.OPEN,
    TimelineAction.CANCEL: TaskStatus.CANCELLED,
}


def require_not_closed(task: Task) -> None:
    if task.status not in UNCLOSED_STATUSES:
        raise ApiError(
            ErrorCode.TASK_CLOSED,
            f"task is closed: task_id={task.id} status={task.status}",
        )


def require_version(task: Task, version: int) -> None:
    if version != task.version:
        raise ApiError(
            ErrorCode.VERSION_CONFLICT,
            f"version mismatch: task_id={task.id} "
            f"expected={task.version} received={version}",
        )


def require_transition(task: Task, action: TaskAction) -> None:
    if task.status not in SOURCE_STATUSES[action]:
        raise ApiError(
            ErrorCode.INVALID_TRANSITION,
            f"invalid transition: task_id={task.id} "
            f"status={task.status} action={action}",
        )
