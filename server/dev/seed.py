"""Fills an empty database with the sample organizations, dated relative to now."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import SampleAccount, load_sample_accounts
from dev.history import generate_past_tasks
from dev.samples import (
    SampleEntry,
    SampleIssue,
    SampleKiosk,
    SampleNotification,
    SampleOrganization,
    SampleTask,
    load_sample_organizations,
)
from platen.auth.accounts import lock_or_create_account
from platen.database import open_session_factory
from platen.intake.keys import create_intake_key
from platen.intake.schemas import IntakeKeyCreate
from platen.issues.models import Issue, IssueSource, IssueState
from platen.kiosks.models import Kiosk
from platen.notifications.models import Notification
from platen.organizations.models import Organization
from platen.printers.models import Printer
from platen.tasks.changes import ENTRY_KINDS_AND_TEXTS
from platen.tasks.models import NoteKind, Task, TaskNote, TaskStatus, TimelineAction
from platen.tasks.state_machine import TARGET_STATUSES
from platen.users.models import Role, User


async def seed_empty_database(database_url: str) -> None:
    async with (
        open_session_factory(database_url) as session_factory,
        session_factory.begin() as session,
    ):
        if await session.scalar(select(exists(Organization))):
            return
        accounts = load_sample_accounts()
        for account in accounts:
            await lock_or_create_account(session, account.email)
        for sample in load_sample_organizations():
            await OrganizationSeeder(session, sample).add_records(accounts)


class OrganizationSeeder:
    """Inserts one sample organization, resolving its names to the inserted rows."""

    def __init__(self, session: AsyncSession, sample: SampleOrganization) -> None:
        self.session = session
        self.sample = sample
        self.now = datetime.now(UTC)
        self.organization = Organization(
            name=sample.name,
            self_claim=sample.self_claim,
            features=sample.features,
            last_task_number=sample.tasks[-1].number,
        )
        self.users: dict[str, User] = {}
        self.kiosks: dict[str, Kiosk] = {}
        self.printers: dict[str, Printer] = {}
        self.tasks: dict[int, Task] = {}

    async def add_records(self, accounts: list[SampleAccount]) -> None:
        self.session.add(self.organization)
        await self.session.flush()
        for account in accounts:
            if account.organization == self.sample.name:
                await self.add_user(account)
        for kiosk in self.sample.kiosks:
            await self.add_kiosk(kiosk)
        for key in self.sample.intake_keys:
            kiosk_id = self.kiosks[key.kiosk].id if key.kiosk else None
            body = IntakeKeyCreate(name=key.name, kiosk_id=kiosk_id)
            await create_intake_key(self.session, self.organization.id, body)
        await self.add_tasks()
        for issue in self.sample.issues:
            self.add_issue(issue)
        for notification in self.sample.notifications:
            self.add_notifications(notification)

    def compute_time(self, minutes_ago: int) -> datetime:
        return self.now - timedelta(minutes=minutes_ago)

    def list_usernames(self, role: Role) -> list[str]:
        return [name for name, user in self.users.items() if user.role is role]

    async def add_user(self, sample: SampleAccount) -> None:
        account = await lock_or_create_account(self.session, sample.email)
        user = self.users[sample.email.partition("@")[0]] = User(
            org_id=self.organization.id,
            account_id=account.id,
            display_name=sample.display_name,
            role=sample.role,
        )
        self.session.add(user)

    async def add_kiosk(self, sample: SampleKiosk) -> None:
        kiosk = self.kiosks[sample.name] = Kiosk(
            org_id=self.organization.id, **sample.model_dump(exclude={"printers"})
        )
        self.session.add(kiosk)
        await self.session.flush()
        for sample_printer in sample.printers:
            printer = self.printers[sample_printer.name] = Printer(
                org_id=kiosk.org_id, kiosk_id=kiosk.id, **sample_printer.model_dump()
            )
            if printer.toner_pct is not None:
                printer.last_reading_at = self.compute_time(
                    22 if printer.offline else 3
                )
            self.session.add(printer)
        await self.session.flush()

    async def add_tasks(self) -> None:
        lead = self.list_usernames(Role.LEAD)[0]
        technicians = self.list_usernames(Role.TECHNICIAN)
        past_tasks = generate_past_tasks(self.sample, lead, technicians)
        entries = []
        for sample in [*past_tasks, *self.sample.tasks]:
            task = self.tasks[sample.number] = self.build_task(sample)
            entries += [self.replay_entry(task, entry) for entry in sample.timeline]
            if task.completed_at:
                self.printers[sample.printer].last_serviced_at = task.completed_at
        self.session.add_all(self.tasks.values())
        await self.session.flush()
        self.session.add_all(entries)

    def build_task(self, sample: SampleTask) -> Task:
        """Return the task as it was before its first timeline entry."""
        task = Task(
            id=uuid4(),
            org_id=self.organization.id,
            printer_id=self.printers[sample.printer].id,
            task_number=sample.number,
            version=0,
            title=sample.title,
            description=sample.description,
            type=sample.type,
            priority=sample.priority,
            status=TaskStatus.OPEN,
        )
        if sample.due_in_minutes is not None:
            due_at = self.compute_time(-sample.due_in_minutes)
            quarter_hour = due_at.minute // 15 * 15
            task.due_at = due_at.replace(minute=quarter_hour, second=0, microsecond=0)
        return task

    def replay_entry(self, task: Task, entry: SampleEntry) -> TaskNote:
        kind, text = NoteKind.NOTE, entry.text
        if entry.action:
            kind, text = ENTRY_KINDS_AND_TEXTS[entry.action]
            task.status = TARGET_STATUSES.get(entry.action, task.status)
            task.version += 1
            self.apply_action(task, entry)
        return TaskNote(
            org_id=task.org_id,
            task_id=task.id,
            author_id=self.users[entry.author].id,
            kind=kind,
            text=text,
            action=entry.action,
            task_version=task.version,
            assignee_id=task.assignee_id,
            priority=entry.priority,
            created_at=self.compute_time(entry.minutes_ago),
        )

    def apply_action(self, task: Task, entry: SampleEntry) -> None:
        task.updated_at = self.compute_time(entry.minutes_ago)
        task.priority = entry.priority or task.priority
        match entry.action:
            case TimelineAction.CREATE:
                task.created_by = self.users[entry.author].id
                task.created_at = task.updated_at
            case TimelineAction.CLAIM | TimelineAction.ASSIGN:
                task.assignee_id = self.users[entry.assignee or entry.author].id
            case TimelineAction.COMPLETE:
                task.resolution = entry.text
                task.completed_at = task.closed_at = task.updated_at
            case TimelineAction.CANCEL:
                task.cancel_reason = entry.text
                task.closed_at = task.updated_at

    def add_issue(self, sample: SampleIssue) -> None:
        printer = self.printers[sample.printer]
        printer.open_issue_count += 1
        issue = Issue(
            org_id=printer.org_id,
            printer_id=printer.id,
            summary=sample.summary,
            code=sample.code,
            source=sample.source,
            opened_by_reading=sample.source is IssueSource.KIOSK,
            report_count=len(sample.reports_minutes_ago),
            reported_at=self.compute_time(sample.reports_minutes_ago[0]),
            last_reported_at=self.compute_time(sample.reports_minutes_ago[-1]),
        )
        if sample.task_number:
            issue.task_id = self.tasks[sample.task_number].id
            issue.state = IssueState.LINKED
        self.session.add(issue)

    def add_notifications(self, sample: SampleNotification) -> None:
        task_id = self.tasks[sample.task_number].id if sample.task_number else None
        self.session.add_all(
            Notification(
                org_id=self.organization.id,
                user_id=self.users[recipient].id,
                kind=sample.kind,
                title=sample.title,
                task_id=task_id,
                printer_id=self.printers[sample.printer].id,
                read=sample.read,
                created_at=self.compute_time(sample.minutes_ago),
                email_pending=False,
            )
            for recipient in sample.recipients
        )
