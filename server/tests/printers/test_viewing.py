"""The printer list and Printer Detail."""

import pytest

from platen.tasks.models import TaskStatus
from tests.support.responses import format_ids, get_item_ids


async def test_list_is_sorted_by_name_regardless_of_case(
    factory, organization, technician_client
):
    second = await factory.create_printer(organization, name="Bursar")
    first = await factory.create_printer(organization, name="atrium")

    response = await technician_client.get("/printers")

    assert get_item_ids(response) == format_ids(first, second)


async def test_row_embeds_its_kiosk(factory, organization, technician_client):
    kiosk = await factory.create_kiosk(organization, notes="Key at the desk")
    await factory.create_printer(organization, kiosk_id=kiosk.id)

    [row] = (await technician_client.get("/printers")).json()["items"]

    assert row["kiosk"] == {
        "id": str(kiosk.id),
        "name": kiosk.name,
        "location": kiosk.location,
        "notes": "Key at the desk",
    }


@pytest.mark.parametrize(
    ("columns", "expected_status"),
    [
        ({}, "ok"),
        ({"open_issue_count": 1}, "attention"),
        ({"open_issue_count": 1, "offline": True}, "offline"),
        ({"open_issue_count": 1, "offline": True, "retired": True}, "retired"),
    ],
)
async def test_status_is_retired_else_offline_else_attention(
    factory, organization, technician_client, columns, expected_status
):
    await factory.create_printer(organization, **columns)

    [row] = (await technician_client.get("/printers")).json()["items"]

    assert row["status"] == expected_status


async def test_detail_lists_open_and_linked_issues(factory, printer, lead, lead_client):
    task = await factory.create_task(printer, lead)
    await factory.create_issue(printer)
    await factory.create_issue(printer, task_id=task.id)
    await factory.create_issue(printer, state="resolved")

    detail = (await lead_client.get(f"/printers/{printer.id}")).json()

    issues = [(issue["state"], issue["taskNumber"]) for issue in detail["openIssues"]]
    assert issues == [("open", None), ("linked", task.task_number)]


async def test_detail_lists_the_ten_newest_tasks(factory, printer, lead, lead_client):
    tasks = [await factory.create_task(printer, lead) for _ in range(11)]

    detail = (await lead_client.get(f"/printers/{printer.id}")).json()

    task_ids = [task["id"] for task in detail["recentTasks"]]
    assert task_ids == format_ids(*reversed(tasks[1:]))


async def test_detail_omits_others_tasks_without_view_team_tasks(
    factory, organization, printer, lead, technician, technician_client
):
    await factory.update(organization, features=[])
    own_task = await factory.create_task(printer, lead, technician)
    await factory.create_task(printer, lead, lead)
    await factory.create_task(printer, lead, lead, status=TaskStatus.COMPLETED)

    detail = (await technician_client.get(f"/printers/{printer.id}")).json()

    assert [task["id"] for task in detail["recentTasks"]] == format_ids(own_task)


async def test_issue_does_not_name_a_task_that_the_caller_cannot_view(
    factory, organization, printer, lead, technician_client
):
    await factory.update(organization, features=[])
    hidden_task = await factory.create_task(printer, lead, lead)
    await factory.create_issue(printer, task_id=hidden_task.id)

    response = await technician_client.get(f"/printers/{printer.id}")

    [issue] = response.json()["openIssues"]
    assert (issue["taskId"], issue["taskNumber"]) == (None, None)
