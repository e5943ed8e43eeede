"""Uploading and downloading a task's photos."""

import asyncio
from uuid import uuid4

import pytest

from platen.body_limit import MAX_PHOTO_BYTES
from platen.organizations.models import Feature
from platen.photos.models import Photo
from platen.tasks.models import TaskStatus
from tests.support.images import decode_image, encode_image, upload_photo
from tests.support.responses import get_error

INVALID = (422, "validation_failed")
TOO_LARGE = (413, "payload_too_large")
REFUSED_FILES = {
    "empty": (lambda: b"", INVALID),
    "text": (lambda: b"not an image", INVALID),
    "gif": (lambda: encode_image(image_format="GIF"), INVALID),
    "truncated_jpeg": (lambda: encode_image((600, 400))[:2000], INVALID),
    "truncated_png": (lambda: encode_image((600, 400), "PNG")[:400], INVALID),
    "over_10_mib": (lambda: encode_image().ljust(MAX_PHOTO_BYTES + 1), TOO_LARGE),
    "20_mib": (lambda: encode_image().ljust(2 * MAX_PHOTO_BYTES), TOO_LARGE),
    "over_50_megapixels": (lambda: encode_image((10_000, 5001), "PNG", "1"), TOO_LARGE),
}


@pytest.fixture(autouse=True)
def upload_directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "upload_directory", tmp_path)
    return tmp_path


@pytest.fixture
async def task(factory, printer, lead, technician):
    return await factory.create_task(printer, lead, technician)


@pytest.fixture
async def photo_url(task, technician_client):
    response = await upload_photo(technician_client, task, encode_image((960, 640)))
    return f"/tasks/{task.id}/photos/{response.json()['id']}"


async def test_photo_joins_the_task_without_a_new_version(task, technician_client):
    response = await upload_photo(technician_client, task)

    detail = (await technician_client.get(f"/tasks/{task.id}")).json()
    assert response.status_code == 201
    assert (detail["photos"], detail["version"]) == ([response.json()], task.version)


async def test_retried_upload_stores_one_photo(
    factory, task, technician_client, upload_directory
):
    photo_id = str(uuid4())

    responses = await asyncio.gather(
        *(upload_photo(technician_client, task, id=photo_id) for _ in range(3))
    )

    assert [response.json()["id"] for response in responses] == [photo_id] * 3
    [photo] = await factory.list_rows(Photo)
    assert {path.name for path in upload_directory.iterdir()} == {
        f"{photo.storage_name}-full.jpg",
        f"{photo.storage_name}-thumbnail.jpg",
    }


async def test_retry_succeeds_after_the_task_changed(factory, task, technician_client):
    photo = (await upload_photo(technician_client, task)).json()
    await factory.update(task, version=task.version + 1)

    response = await upload_photo(technician_client, task, id=photo["id"])

    assert response.json() == photo


async def test_another_users_photo_id_conflicts(task, technician_client, lead_client):
    photo = (await upload_photo(technician_client, task)).json()

    response = await upload_photo(lead_client, task, id=photo["id"])

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("build_content", "expected_error"), REFUSED_FILES.values(), ids=REFUSED_FILES
)
async def test_refused_file_leaves_nothing_stored(
    factory, task, technician_client, upload_directory, build_content, expected_error
):
    response = await upload_photo(technician_client, task, build_content())

    assert get_error(response) == expected_error
    assert await factory.list_rows(Photo) == []
    assert list(upload_directory.iterdir()) == []


async def test_task_holds_at_most_20_photos(task, technician_client):
    responses = await asyncio.gather(
        *(upload_photo(technician_client, task) for _ in range(21))
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(422, "quota_exceeded")]


async def test_upload_with_a_stale_version_is_409(task, technician_client):
    response = await upload_photo(technician_client, task, version=task.version - 1)

    assert get_error(response) == (409, "version_conflict")


async def test_upload_to_a_closed_task_is_409(factory, printer, lead, lead_client):
    task = await factory.create_task(printer, lead, status=TaskStatus.CANCELLED)

    assert get_error(await upload_photo(lead_client, task)) == (409, "task_closed")


async def test_upload_is_403_without_the_feature(
    factory, organization, task, technician_client
):
    await factory.update(organization, features=[])

    assert get_error(await upload_photo(technician_client, task)) == (403, "forbidden")


@pytest.mark.parametrize(
    ("query", "expected_size"), [("", (960, 640)), ("?size=thumbnail", (480, 320))]
)
async def test_download_returns_the_requested_size(
    photo_url, lead_client, query, expected_size
):
    response = await lead_client.get(photo_url + query)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert decode_image(response.content).size == expected_size


async def test_photo_stays_visible_without_the_feature(
    factory, organization, photo_url, technician_client
):
    await factory.update(organization, features=[])

    assert (await technician_client.get(photo_url)).status_code == 200


async def test_download_is_404_for_a_user_who_cannot_view_the_task(
    factory, organization, photo_url, create_client
):
    await factory.update(organization, features=[Feature.PHOTOS])
    colleague_client = await create_client(await factory.create_user(organization))

    assert get_error(await colleague_client.get(photo_url)) == (404, "not_found")


async def test_another_organization_gets_404(factory, task, photo_url, create_client):
    other_organization = await factory.create_organization()
    client = await create_client(await factory.create_user(other_organization, "admin"))

    assert get_error(await client.get(photo_url)) == (404, "not_found")
    assert get_error(await upload_photo(client, task)) == (404, "not_found")
