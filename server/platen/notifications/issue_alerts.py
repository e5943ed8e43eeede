"""Decides who is notified of an issue, and with which title."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.issues.models import Issue
from platen.notifications.models import Notification, NotificationKind
from platen.notifications.recipients import list_recipients
from platen.notifications.service import store_notifications
from platen.tasks.models import Task
from platen.users.models import Permission


async def notify_issue_reported(
    session: AsyncSession, issue: Issue, actor_id: UUID | None = None
) -> None:
    issues_by_user = await _group_issues_by_recipient(session, [issue], actor_id)
    await store_notifications(
        session,
        [_build_issue_notification(user_id, issue) for user_id in issues_by_user],
    )


async def notify_printers_offline(
    session: AsyncSession, issues: Sequence[Issue]
) -> None:
    """Send each recipient one notification for an organization's offline issues."""
    issues_by_user = await _group_issues_by_recipient(session, issues, None)
    notifications = [
        _build_offline_notification(user_id, user_issues)
        for user_id, user_issues in issues_by_user.items()
    ]
    await store_notifications(session, notifications)


async def _group_issues_by_recipient(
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


def _build_issue_notification(user_id: UUID, issue: Issue) -> Notification:
    return Notification(
        org_id=issue.org_id,
        user_id=user_id,
        kind=NotificationKind.ISSUE_REPORTED,
        title=f"Issue reported: {issue.summary}",
        printer_id=issue.printer_id,
        issue_ids=[issue.id],
    )


def _build_offline_notification(user_id: UUID, issues: Sequence[Issue]) -> Notification:
    if len(issues) == 1:
        return _build_issue_notification(user_id, issues[0])
    return Notification(
        org_id=issues[0].org_id,
        user_id=user_id,
        kind=NotificationKind.ISSUE_REPORTED,
        title=f"{len(issues)} printers went offline",
        issue_ids=[issue.id for issue in issues],
    )
