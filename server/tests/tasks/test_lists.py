"""The mine, available and team lists."""

from datetime import UTC, datetime

import pytest

from tests.support.responses import format_ids, get_item_ids
from tests.support.task_actions import fetch_task

EARLIER = datetime(2027, 1, 1, tzinfo=UTC)
LATER = datetime(2027, 1, 2, tzinfo=UTC)
SORTED_COLUMNS = [
    {"priority": "urgent"},
    {"priority": "high", "due_at": EARLIER, "created_at": LATER},
    {"priority": "high", "due_at": LATER, "created_at": EARLIER},
    {"priority": "high", "created_at": EARLIER},
    {"priority": "high", "created_at": LATER},
    {"priority": "normal", "due_at": LATER},
    {"priority": "low", "due_at": EARLIER},
]


@pytest.mark.parametrize("scope", ["mine", "available", "team"])
async def test_list_sorts_by_priority_then_due_date_then_creation(
    factory, printer, lead, lead_client, scope
):
    assignee = None if scope == "available" else lead
    tasks = [
        await factory.create_task(printer, lead, assignee, **columns)
        for columns in reversed(SORTED_COLUMNS)
    ]

    response = await lead_client.get(f"/tasks?scope={scope}")

    assert get_item_ids(response) == format_ids(*reversed(tasks))


@pytest.mark.parametrize(
    ("scope", "expected_titles"),
    [
        ("mine", ["Own"]),
        ("available", ["Open"]),
        ("team", ["Own", "Open", "Other"]),
        ("history", ["Closed"]),
    ],
)
async def test_scope_selects_its_tasks(
    factory, printer, lead, colleague, lead_client, scope, expected_titles
):
    await factory.create_task(printer, lead, lead, title="Own")
    await factory.create_task(printer, lead, title="Open")
    await factory.create_task(printer, lead, colleague, title="Other")
    await factory.create_task(printer, lead, lead, title="Closed", status="cancelled")

    response = await lead_client.get(f"/tasks?scope={scope}")

    assert [task["title"] for task in response.json()["items"]] == expected_titles


async def test_list_of_unclosed_tasks_is_not_paged(
    lead_client, open_task, started_task
):
    response = await lead_client.get("/tasks?scope=team&limit=1")

    assert get_item_ids(response) == format_ids(open_task, started_task)
    assert response.json()["nextCursor"] is None


async def test_list_row_agrees_with_the_detail(technician_client, started_task):
    [row] = (await technician_client.get("/tasks?scope=mine")).json()["items"]

    detail = await fetch_task(technician_client, started_task)

    assert row == {name: detail[name] for name in row}
