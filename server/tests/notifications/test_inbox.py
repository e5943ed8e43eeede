"""Listing notifications and marking them read."""

from datetime import UTC, datetime

import pytest

from tests.support.notifications import create_notification
from tests.support.responses import format_ids, get_error, get_item_ids


async def test_list_has_the_callers_notifications_newest_first(
    factory, technician_client, technician, lead
):
    older = await create_notification(factory, technician, age_minutes=2)
    newer = await create_notification(factory, technician, age_minutes=1)
    await create_notification(factory, lead)

    response = await technician_client.get("/notifications")

    assert get_item_ids(response) == format_ids(newer, older)


async def test_notification_names_its_printer(
    factory, technician_client, technician, printer
):
    await create_notification(factory, technician, printer_id=printer.id)

    [item] = (await technician_client.get("/notifications")).json()["items"]

    assert item["printerName"] == printer.name


async def test_unread_count_covers_all_pages(factory, technician_client, technician):
    for read in (False, False, True):
        await create_notification(factory, technician, read=read)

    response = await technician_client.get("/notifications", params={"limit": 1})

    assert response.json()["unreadCount"] == 2


async def test_pages_cover_notifications_with_equal_times_once(
    factory, technician_client, technician
):
    created_at = datetime.now(UTC)
    for _ in range(4):
        await create_notification(factory, technician, created_at=created_at)

    first = await technician_client.get("/notifications", params={"limit": 2})
    second = await technician_client.get(
        "/notifications", params={"limit": 2, "cursor": first.json()["nextCursor"]}
    )

    assert len({*get_item_ids(first), *get_item_ids(second)}) == 4
    assert second.json()["nextCursor"] is None


@pytest.mark.parametrize("params", [{"cursor": "x"}, {"limit": 0}, {"limit": 201}])
async def test_invalid_paging_is_refused(technician_client, params):
    response = await technician_client.get("/notifications", params=params)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("read", [True, False])
async def test_notification_is_marked_read_or_unread(
    factory, technician_client, technician, read
):
    notification = await create_notification(factory, technician, read=not read)

    response = await technician_client.patch(
        f"/notifications/{notification.id}", json={"read": read}
    )

    assert response.json()["read"] is read
    assert (await factory.reload(notification)).read is read


async def test_colleagues_notification_is_404(factory, admin_client, technician):
    notification = await create_notification(factory, technician)

    response = await admin_client.patch(
        f"/notifications/{notification.id}", json={"read": True}
    )

    assert get_error(response) == (404, "not_found")


async def test_read_all_marks_only_the_callers_notifications(
    factory, technician_client, technician, lead
):
    own = await create_notification(factory, technician)
    other = await create_notification(factory, lead)

    await technician_client.post("/notifications/read-all")

    assert (await factory.reload(own)).read
    assert not (await factory.reload(other)).read
