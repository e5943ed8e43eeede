"""Decides who is notified of a change of a task, and with which title."""

from collections.abc import Iterator, Sequence, Set
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from platen.events import PreviousTaskState
from platen.notifications.models import Notification, NotificationKind
from platen.notifications.recipients import Recipient, list_recipients
from platen.notifications.service import store_notifications
from platen.policy import Actor
from platen.tasks.models import Task, TaskPriority, TaskStatus
from platen.users.models import Permission

PRIORITY_TITLE_PREFIXES = {
    TaskPriority.URGENT: "Now urgent",
    TaskPriority.HIGH: "Now high priority",
    TaskPriority.NORMAL: "Now normal priority",
    TaskPriority.LOW: "Now low priority",
}


@dataclass(frozen=True)
class TaskAlert:
    """An alert for one user, or for every member with any of the permissions."""

    kind: NotificationKind
    title_prefix: str
    user_id: UUID | None = None
    permissions: Set[Permission] = frozenset()

    def is_addressed_to(self, recipient: Recipient) -> bool:
        has_permission = not self.permissions.isdisjoint(recipient.permissions)
        return has_permission or recipient.id == self.user_id


async def notify_task_changed(
    session: AsyncSession, actor: Actor, task: Task, previous: PreviousTaskState | None
) -> None:
    """Notify everyone whom a write concerns. previous is None for a new task."""
    alerts = [
        *_build_assignment_alerts(actor, task, previous),
        *_build_priority_alerts(task, previous),
    ]
    if not alerts:
        return
    is_broadcast = any(alert.permissions for alert in alerts)
    user_ids = [alert.user_id for alert in alerts if alert.user_id]
    recipients = await list_recipients(
        session, task.org_id, actor.id, None if is_broadcast else user_ids
    )
    notifications = [
        Notification(
            org_id=task.org_id,
            user_id=recipient.id,
            kind=alert.kind,
            title=f"{alert.title_prefix}: {task.title}",
            task_id=task.id,
            printer_id=task.printer_id,
        )
        for recipient in recipients
        for alert in _select_alerts(alerts, recipient)
    ]
    await store_notifications(session, notifications)


def _select_alerts(
    alerts: Sequence[TaskAlert], recipient: Recipient
) -> list[TaskAlert]:
    """Return the recipient's first alert of each kind that they have enabled."""
    alerts_by_kind: dict[NotificationKind, TaskAlert] = {}
    for alert in alerts:
        if alert.kind in recipient.enabled_kinds and alert.is_addressed_to(recipient):
            alerts_by_kind.setdefault(alert.kind, alert)
    return list(alerts_by_kind.values())


def _build_assignment_alerts(
    actor: Actor, task: Task, previous: PreviousTaskState | None
) -> Iterator[TaskAlert]:
    kind = NotificationKind.ASSIGNED
    previous_assignee_id = previous.assignee_id if previous else None
    if task.status is TaskStatus.CANCELLED and task.assignee_id:
        yield TaskAlert(kind, "Cancelled", task.assignee_id)
    if task.assignee_id == previous_assignee_id:
        return
    if task.assignee_id not in (None, actor.id):
        yield TaskAlert(kind, "Assigned to you", task.assignee_id)
    if previous_assignee_id not in (None, actor.id):
        title_prefix = "Reassigned" if task.assignee_id else "Returned to the pool"
        yield TaskAlert(kind, title_prefix, previous_assignee_id)
    is_self_claim_on = Permission.CLAIM_TASKS in actor.permissions
    if task.assignee_id is None and not is_self_claim_on:
        yield TaskAlert(
            kind, "Needs an assignee", permissions={Permission.MANAGE_TASKS}
        )


def _build_priority_alerts(
    task: Task, previous: PreviousTaskState | None
) -> Iterator[TaskAlert]:
    if previous and previous.priority is not task.priority:
        yield TaskAlert(
            NotificationKind.PRIORITY_CHANGE,
            PRIORITY_TITLE_PREFIXES[task.priority],
            task.assignee_id,
        )
    if _is_open_and_urgent(task) and not (previous and _is_open_and_urgent(previous)):
        yield TaskAlert(
            NotificationKind.NEW_URGENT,
            "Urgent",
            permissions={Permission.CLAIM_TASKS, Permission.MANAGE_TASKS},
        )


def _is_open_and_urgent(task: Task | PreviousTaskState) -> bool:
    return task.status is TaskStatus.OPEN and task.priority is TaskPriority.URGENT
