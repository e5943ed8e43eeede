"""Inserts committed rows with valid defaults. Keyword arguments override columns."""

import itertools
from datetime import UTC, datetime, timedelta

from sqlalchemy import inspect, select

from platen.auth.access_tokens import create_access_token
from platen.auth.models import Account, AuthSession
from platen.issues.models import Issue, IssueSource, IssueState
from platen.kiosks.models import Kiosk
from platen.organizations.models import Organization
from platen.printers.models import Printer
from platen.tasks.models import Task, TaskPriority, TaskStatus, TaskType
from platen.users.models import Role, User


class Factory:
    def __init__(self, session_factory, settings):
        self.session_factory = session_factory
        self.settings = settings
        self.sequence = itertools.count(1)

    async def insert(self, record):
        async with self.session_factory.begin() as session:
            session.add(record)
        return record

    async def reload(self, record):
        """Return the row's committed state, or None if it was deleted."""
        async with self.session_factory() as session:
            return await session.get(type(record), inspect(record).identity)

    async def update(self, record, **columns):
        async with self.session_factory.begin() as session:
            current = await session.get(type(record), inspect(record).identity)
            for name, value in columns.items():
                setattr(current, name, value)

    async def list_rows(self, model, *conditions):
        async with self.session_factory() as session:
            return list(await session.scalars(select(model).where(*conditions)))

    async def create_organization(self, **columns):
        defaults = {"name": f"Organization {next(self.sequence)}"}
        return await self.insert(Organization(**defaults | columns))

    async def create_account(self, email=None):
        email = email or f"user{next(self.sequence)}@team.example"
        return await self.insert(Account(email=email))

    async def create_user(
        self, organization, role=Role.TECHNICIAN, email=None, **columns
    ):
        account = await self.create_account(email)
        defaults = {
            "org_id": organization.id,
            "account_id": account.id,
            "role": Role(role),
            "display_name": f"User {next(self.sequence)}",
        }
        return await self.insert(User(**defaults | columns))

    async def create_access_token(self, user_or_account, **token_options):
        """Start a new session and return its access token."""
        account_id = getattr(user_or_account, "account_id", user_or_account.id)
        [account] = await self.list_rows(Account, Account.id == account_id)
        expires_at = datetime.now(UTC) + timedelta(days=1)
        session = await self.insert(
            AuthSession(account_id=account_id, expires_at=expires_at)
        )
        return create_access_token(
            self.settings, account.auth_subject, session.id, **token_options
        )

    async def create_kiosk(self, organization, **columns):
        defaults = {
            "org_id": organization.id,
            "name": f"Kiosk {next(self.sequence)}",
            "location": "Library, ground floor",
        }
        return await self.insert(Kiosk(**defaults | columns))

    async def create_printer(self, organization, **columns):
        number = next(self.sequence)
        defaults = {
            "org_id": organization.id,
            "name": f"Printer {number}",
            "model": "LaserJet M610",
            "serial": f"SN-{number}",
        }
        return await self.insert(Printer(**defaults | columns))

    async def create_issue(self, printer, **columns):
        """Insert an issue, linked if task_id is given, and count it on the printer."""
        defaults = {
            "org_id": printer.org_id,
            "printer_id": printer.id,
            "summary": f"Fault {next(self.sequence)}",
            "source": IssueSource.KIOSK,
            "state": IssueState.LINKED if columns.get("task_id") else IssueState.OPEN,
        }
        if columns.get("state") == IssueState.RESOLVED:
            defaults["resolved_at"] = datetime.now(UTC)
        else:
            await self.update(printer, open_issue_count=Printer.open_issue_count + 1)
        return await self.insert(Issue(**defaults | columns))

    async def create_task(self, printer, creator, assignee=None, **columns):
        """Insert a task with no timeline entry. The status follows from assignee."""
        number = next(self.sequence)
        defaults = {
            "org_id": printer.org_id,
            "printer_id": printer.id,
            "created_by": creator.id,
            "assignee_id": assignee.id if assignee else None,
            "status": TaskStatus.ASSIGNED if assignee else TaskStatus.OPEN,
            "task_number": number,
            "title": f"Task {number}",
            "type": TaskType.REPAIR,
            "priority": TaskPriority.NORMAL,
        }
        if columns.get("status") in (TaskStatus.COMPLETED, TaskStatus.CANCELLED):
            defaults["closed_at"] = columns.get("closed_at", datetime.now(UTC))
        if columns.get("status") == TaskStatus.COMPLETED:
            defaults |= {"completed_at": defaults["closed_at"], "resolution": "Fixed"}
        return await self.insert(Task(**defaults | columns))
