"""Request and response schemas for issues."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from platen.issues.models import IssueSource, IssueState
from platen.schemas import SINGLE_LINE, ApiModel, Text

# Reports that differ only in spacing are the same issue.
SummaryText = Annotated[Text, Field(min_length=3, max_length=200), SINGLE_LINE]


class IssueSummary(ApiModel):
    """An issue. taskId and taskNumber are null unless the caller can view its task."""

    id: UUID
    printer_id: UUID
    summary: str
    code: str | None
    source: IssueSource
    state: IssueState
    report_count: int
    reported_at: datetime
    last_reported_at: datetime
    task_id: UUID | None = None
    task_number: int | None = None


class IssueCreate(ApiModel):
    printer_id: UUID
    summary: SummaryText
