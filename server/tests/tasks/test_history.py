"""The history scope: order, keyset paging, filters and visibility."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.support.responses import format_ids, get_item_ids

MIDNIGHT = datetime.fromisoformat("2027-01-05T00:00:00-08:00")
DAY = timedelta(days=1)
MICROSECOND = timedelta(microseconds=1)


@pytest.fixture
def create_closed_task(factory, printer, lead, technician):
    def create_closed_task(closed_at=MIDNIGHT, printer=printer, assignee=technician):
        status = "completed" if assignee else "cancelled"
        return factory.create_task(
            printer, lead, assignee, status=status, closed_at=closed_at
        )

    return create_closed_task


def fetch_history(client, **parameters):
    return client.get("/tasks", params={"scope": "history", **parameters})


async def test_history_lists_newest_first(create_closed_task, lead_client):
    middle = await create_closed_task(MIDNIGHT)
    newest = await create_closed_task(MIDNIGHT + DAY, assignee=None)
    oldest = await create_closed_task(MIDNIGHT - DAY)

    response = await fetch_history(lead_client)

    assert get_item_ids(response) == format_ids(newest, middle, oldest)


async def test_pages_cover_tasks_with_equal_times_exactly_once(
    create_closed_task, lead_client
):
    tasks = [await create_closed_task() for _ in range(4)]

    first = await fetch_history(lead_client, limit=2)
    last = await fetch_history(lead_client, limit=2, cursor=first.json()["nextCursor"])

    assert sorted(get_item_ids(first) + get_item_ids(last)) == sorted(
        format_ids(*tasks)
    )
    assert last.json()["nextCursor"] is None


async def test_task_closed_between_pages_does_not_shift_the_next_page(
    create_closed_task, lead_client
):
    oldest = await create_closed_task(MIDNIGHT)
    await create_closed_task(MIDNIGHT + MICROSECOND)
    cursor = (await fetch_history(lead_client, limit=1)).json()["nextCursor"]
    await create_closed_task(MIDNIGHT + DAY)

    response = await fetch_history(lead_client, cursor=cursor)

    assert get_item_ids(response) == format_ids(oldest)


async def test_default_page_has_50_tasks(create_closed_task, lead_client):
    for _ in range(51):
        await create_closed_task()

    assert len(get_item_ids(await fetch_history(lead_client))) == 50


async def test_date_range_includes_its_start_and_excludes_its_end(
    create_closed_task, lead_client
):
    await create_closed_task(MIDNIGHT - MICROSECOND)
    first = await create_closed_task(MIDNIGHT)
    last = await create_closed_task(MIDNIGHT + DAY - MICROSECOND)
    await create_closed_task(MIDNIGHT + DAY)

    response = await fetch_history(
        lead_client,
        closedFrom=MIDNIGHT.isoformat(),
        closedTo=(MIDNIGHT + DAY).isoformat(),
    )

    assert get_item_ids(response) == format_ids(last, first)


async def test_history_filters_by_printer(
    factory, organization, create_closed_task, lead_client
):
    await create_closed_task()
    task = await create_closed_task(printer=await factory.create_printer(organization))

    response = await fetch_history(lead_client, printerId=str(task.printer_id))

    assert get_item_ids(response) == format_ids(task)


async def test_history_filters_by_assignee(
    create_closed_task, technician_client, colleague
):
    await create_closed_task()
    task = await create_closed_task(assignee=colleague)

    response = await fetch_history(technician_client, assigneeId=str(colleague.id))

    assert get_item_ids(response) == format_ids(task)


async def test_history_has_only_own_tasks_without_team_visibility(
    factory, organization, create_closed_task, technician_client, colleague
):
    await factory.update(organization, features=[])
    own_task = await create_closed_task()
    await create_closed_task(assignee=colleague)
    await create_closed_task(assignee=None)

    assert get_item_ids(await fetch_history(technician_client)) == format_ids(own_task)


async def test_assignee_filter_does_not_reveal_hidden_tasks(
    factory, organization, create_closed_task, technician_client, colleague
):
    await factory.update(organization, features=[])
    await create_closed_task(assignee=colleague)

    response = await fetch_history(technician_client, assigneeId=str(colleague.id))

    assert get_item_ids(response) == []


async def test_deleted_printer_and_user_stay_named(
    factory, create_closed_task, lead_client, printer, technician
):
    await create_closed_task()
    await factory.update(printer, deleted_at=datetime.now(UTC))
    await factory.update(technician, deleted_at=datetime.now(UTC), active=False)

    [task] = (await fetch_history(lead_client)).json()["items"]

    assert task["printerName"] == printer.name
    assert task["assigneeName"] == technician.display_name
