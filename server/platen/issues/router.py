"""Routes for reporting and dismissing issues in the app."""

from uuid import UUID

from fastapi import APIRouter

from platen.auth.dependencies import CurrentUser
from platen.database import DatabaseSession
from platen.issues import service
from platen.issues.queries import get_issue_summary
from platen.issues.schemas import IssueCreate, IssueSummary

router = APIRouter(prefix="/issues", tags=["issues"])


@router.post("", status_code=201)
async def report_issue(
    body: IssueCreate, actor: CurrentUser, session: DatabaseSession
) -> IssueSummary:
    """Open an issue, or count a repeated report of an unresolved one."""
    issue = await service.report_app_issue(session, actor, body)
    return await get_issue_summary(session, actor, issue.id)


@router.post("/{issue_id}/dismiss")
async def dismiss_issue(
    issue_id: UUID, actor: CurrentUser, session: DatabaseSession
) -> IssueSummary:
    await service.dismiss_issue(session, actor, issue_id)
    return await get_issue_summary(session, actor, issue_id)
