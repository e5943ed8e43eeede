"""Decides who is notified of a task change or an issue, and stores the result."""

from collections.abc import Iterator, Sequence, Set
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.events import NotificationCreated, publish_events
from platen.issues.models import Issue
from platen.notifications.models import Notification, NotificationKind
from platen.notifications.recipients import Recipient, list_recipients
from platen.policy import Actor, TaskState
from platen.tasks.models import Task, TaskPriority, TaskStatus
from platen.users.models import Permission

PRIORITY_HEADLINES = {
    TaskPriority.URGENT: "Now urgent",
    TaskPriority.HIGH: "Now high priority",
    TaskPriority.NORMAL: "Now normal priority",
    TaskPriority.LOW: "Now low priority",
}


class TaskSnapshot(TaskState, Protocol):
    """A task's fields before a write."""

    @property
    def priority(self) -> TaskPriority: ...


@dataclass(frozen=True)
class TaskAlert:
    """An alert for one user, or for every member with any of the permissions."""

    kind: NotificationKind
    headline: str
    user_id: UUID | None = None
    permissions: Set[Permission] = frozenset()

    def is_addressed_to(self, recipient: Recipient) -> bool:
        has_permission = not self.permissions.isdisjoint(recipient.permissions)
        return has_permission or recipient.id == self.user_id


async def notify_task_changed(
    session: AsyncSession, actor: Actor, task: Task, previous: TaskSnapshot | None
) -> None:
    """Notify everyone whom a write concerns. previous is None for a new task."""
    alerts = [
        *build_assignment_alerts(actor, task, previous),
        *build_priority_alerts(task, previous),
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
            title=f"{alert.headline}: {task.title}",
            task_id=task.id,
            printer_id=task.printer_id,
        )
        for alert in alerts
        for recipient in recipients
        if alert.kind in recipient.enabled_kinds and alert.is_addressed_to(recipient)
    ]
    await store_notifications(session, notifications)


def build_assignment_alerts(
    actor: Actor, task: Task, previous: TaskSnapshot | None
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
        headline = "Reassigned" if task.assignee_id else "Returned to the pool"
        yield TaskAlert(kind, headline, previous_assignee_id)
    if task.assignee_id is None and Permission.CLAIM_TASKS not in actor.permissions:
        yield TaskAlert(
            kind, "Needs an assignee", permissions={Permission.MANAGE_TASKS}
        )


def build_priority_alerts(
    task: Task, previous: TaskSnapshot | None
) -> Iterator[TaskAlert]:
    if previous and previous.priority is not task.priority:
        yield TaskAlert(
            NotificationKind.PRIORITY_CHANGE,
            PRIORITY_HEADLINES[task.priority],
            task.assignee_id,
        )
    if is_open_and_urgent(task) and not (previous and is_open_and_urgent(previous)):
        yield TaskAlert(
            NotificationKind.NEW_URGENT,
            "Urgent",
            permissions={Permission.CLAIM_TASKS, Permission.MANAGE_TASKS},
        )


def is_open_and_urgent(task: TaskSnapshot) -> bool:
    return task.status is TaskStatus.OPEN and task.priority is TaskPriority.URGENT


async def notify_issue_reported(
    session: AsyncSession, issue: Issue, actor_id: UUID | None = None
) -> None:
    issues_by_user = await group_issues_by_recipient(session, [issue], actor_id)
    await store_notifications(
        session,
        [build_issue_notification(user_id, issue) for user_id in issues_by_user],
    )


async def notify_printers_offline(
    session: AsyncSession, issues: Sequence[Issue]
) -> None:
    """Send each recipient one notification for an organization's offline issues."""
    issues_by_user = await group_issues_by_recipient(session, issues, None)
    notifications = [
        build_offline_notification(user_id, user_issues)
        for user_id, user_issues in issues_by_user.items()
    ]
    await store_notifications(session, notifications)


async def group_issues_by_recipient(
    session: AsyncSession, issues: Sequence[Issue], actor_id: UUID | None
) -> dict[UUID, list[Issue]]:
    """An issue concerns leads, and users with an active task on its printer."""
    result = await session.execute(
        select(Task.printer_id, Task.assignee_id).where(
            Task.printer_id.in_([issue.printer_id for issue in issues]),
            Task.closed_at.is_(None),
        )
    )
    assignments = {(row.printer_id, row.assignee_id) for row in result}
    issues_by_user: dict[UUID, list[Issue]] = {}
    for recipient in await list_recipients(session, issues[0].org_id, actor_id):
        user_issues = [
            issue
            for issue in issues
            if Permission.MANAGE_TASKS in recipient.permissions
            or (issue.printer_id, recipient.id) in assignments
        ]
        if user_issues and NotificationKind.ISSUE_REPORTED in recipient.enabled_kinds:
            issues_by_user[recipient.id] = user_issues
    return issues_by_user


def build_issue_notification(user_id: UUID, issue: Issue) -> Notification:
    return Notification(
        org_id=issue.org_id,
        user_id=user_id,
        kind=NotificationKind.ISSUE_REPORTED,
        title=f"Issue reported: {issue.summary}",
        printer_id=issue.printer_id,
        issue_ids=[issue.id],
    )


def build_offline_notification(user_id: UUID, issues: Sequence[Issue]) -> Notification:
    if len(issues) == 1:
        return build_issue_notification(user_id, issues[0])
    return Notification(
        org_id=issues[0].org_id,
        user_id=user_id,
        kind=NotificationKind.ISSUE_REPORTED,
        title=f"{len(issues)} printers went offline",
        issue_ids=[issue.id for issue in issues],
    )


async def store_notifications(
    session: AsyncSession, notifications: Sequence[Notification]
) -> None:
    session.add_all(notifications)
    await session.flush()
    events = [
        NotificationCreated(
            org_id=notification.org_id,
            user_id=notification.user_id,
            notification_id=notification.id,
        )
        for notification in notifications
    ]
    await publish_events(session, *events)
