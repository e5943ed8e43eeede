"""`python -m dev prepare`, and the product's invariants in its sample data."""

from collections import Counter

import pytest

from dev.seed import seed_empty_database
from platen.issues.models import Issue
from platen.organizations.models import Organization
from platen.printers.models import Printer
from platen.tasks.models import Task, TaskNote
from tests.support.commands import run_command
from tests.support.server_process import find_free_port


@pytest.fixture
async def sample_data(settings, factory):
    await seed_empty_database(settings.database_url)
    return factory


async def test_database_with_an_organization_is_not_seeded(
    settings, factory, organization
):
    await seed_empty_database(settings.database_url)

    assert len(await factory.list_rows(Organization)) == 1


async def test_each_task_version_has_a_timeline_entry(sample_data):
    tasks = await sample_data.list_rows(Task)
    entries = await sample_data.list_rows(TaskNote, TaskNote.action.is_not(None))

    assert Counter(entry.task_id for entry in entries) == {
        task.id: task.version for task in tasks
    }


async def test_printers_count_their_open_issues(sample_data):
    printers = await sample_data.list_rows(Printer, Printer.open_issue_count > 0)
    issues = await sample_data.list_rows(Issue, Issue.resolved_at.is_(None))

    assert Counter(issue.printer_id for issue in issues) == {
        printer.id: printer.open_issue_count for printer in printers
    }


async def test_highest_workload_equals_the_active_task_limit(sample_data):
    tasks = await sample_data.list_rows(
        Task, Task.closed_at.is_(None), Task.assignee_id.is_not(None)
    )

    assert max(Counter(task.assignee_id for task in tasks).values()) == 5


def test_missing_postgresql_is_reported_in_one_line():
    address = f"127.0.0.1:{find_free_port()}"

    result = run_command(f"postgresql://{address}/platen", "dev", "prepare")

    [line] = result.stderr.splitlines()
    assert line.startswith(f"Missing prerequisite: PostgreSQL at {address}")
