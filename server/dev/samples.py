"""Reads the sample organizations in sample_data/.

The files give times in minutes from now, and name a user by their email's local part.
"""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from platen.issues.models import IssueSource
from platen.notifications.models import NotificationKind
from platen.organizations.models import Feature
from platen.tasks.models import TaskPriority, TaskType, TimelineAction

SAMPLE_DIRECTORY = Path(__file__).parent / "sample_data"


class Sample(BaseModel):
    model_config = ConfigDict(extra="forbid")


class SamplePrinter(Sample):
    name: str
    model: str
    serial: str
    toner_pct: int | None = None
    paper_pct: int | None = None
    offline: bool = False


class SampleKiosk(Sample):
    name: str
    location: str
    notes: str | None = None
    printers: list[SamplePrinter]


class SampleEntry(Sample):
    """A timeline entry. text is the note, the resolution or the reason to cancel."""

    minutes_ago: int
    author: str
    action: TimelineAction | None = None
    text: str = ""
    assignee: str | None = None
    priority: TaskPriority | None = None


class SampleTask(Sample):
    number: int
    title: str
    description: str
    type: TaskType
    priority: TaskPriority
    printer: str
    due_in_minutes: int | None = None
    timeline: list[SampleEntry]


class SampleIssue(Sample):
    printer: str
    summary: str
    code: str | None = None
    source: IssueSource = IssueSource.KIOSK
    reports_minutes_ago: list[int]
    task_number: int | None = None


class SampleNotification(Sample):
    recipients: list[str]
    kind: NotificationKind
    title: str
    printer: str
    task_number: int | None = None
    minutes_ago: int
    read: bool


class SampleIntakeKey(Sample):
    name: str
    kiosk: str | None = None


class SampleOrganization(Sample):
    name: str
    self_claim: bool
    features: list[Feature]
    past_task_count: int
    kiosks: list[SampleKiosk]
    tasks: list[SampleTask]
    issues: list[SampleIssue]
    notifications: list[SampleNotification]
    intake_keys: list[SampleIntakeKey] = []


class PastWork(Sample):
    """A pattern for generated history."""

    title: str
    description: str
    type: TaskType
    action: TimelineAction = TimelineAction.COMPLETE
    outcome: str


def load_sample_organizations() -> list[SampleOrganization]:
    return [
        SampleOrganization.model_validate(tomllib.loads(path.read_text("utf-8")))
        for path in sorted(SAMPLE_DIRECTORY.glob("organizations/*.toml"))
    ]


def load_past_work() -> list[PastWork]:
    document = tomllib.loads((SAMPLE_DIRECTORY / "past_work.toml").read_text("utf-8"))
    return [PastWork.model_validate(item) for item in document["past_work"]]
