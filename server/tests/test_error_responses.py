"""Errors that no route raises itself have the same shape as those that do."""

import httpx
import pytest

from platen.body_limit import MAX_BODY_BYTES
from platen.main import create_app
from tests.support.responses import get_error
from tests.support.server_process import find_free_port
from tests.support.sign_in import AUTHORIZATION_QUERY
from tests.support.task_actions import send_new_task

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_is_404(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_unsupported_method_is_405(client):
    response = await client.delete("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


@pytest.mark.parametrize(
    "content", [b"", b"{", b"[]", b"\xff\xfe{", b"[" * 50_000], ids=len
)
async def test_body_that_is_not_a_json_object_is_422(lead_client, content):
    response = await lead_client.post("/tasks", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({}, "Content-Type must be application/json"),
        (JSON_HEADERS, "invalid JSON at offset 10: Expecting value"),
    ],
)
async def test_unparsed_body_error_names_its_cause(lead_client, headers, expected):
    response = await lead_client.post("/tasks", content='{"title": }', headers=headers)

    assert response.json() == {
        "code": "validation_failed",
        "message": f"body: {expected}",
        "fieldErrors": {"body": expected},
    }


async def test_nul_character_is_named_in_the_message(lead_client, printer):
    response = await send_new_task(lead_client, printer, title="Jam\0")

    assert response.json()["message"] == "title: must not contain a NUL character"


async def test_each_invalid_field_is_reported_by_its_json_name(lead_client):
    response = await lead_client.post("/tasks", json={"title": "Clear the jam"})

    assert list(response.json()["fieldErrors"]) == [
        "id",
        "printerId",
        "type",
        "priority",
    ]


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [
        (MAX_BODY_BYTES, (422, "validation_failed")),
        (MAX_BODY_BYTES + 1, (413, "payload_too_large")),
    ],
)
async def test_body_is_read_only_up_to_the_limit(lead_client, byte_count, expected):
    content = b"{}".ljust(byte_count)

    response = await lead_client.post("/tasks", content=content, headers=JSON_HEADERS)

    assert get_error(response) == expected


async def test_endless_chunked_body_is_413(lead_client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await lead_client.post(
        "/tasks", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.fixture
async def client_without_database(settings):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/platen"
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url=settings.public_url
    ) as client:
        yield client


@pytest.mark.parametrize("route", ["GET /health", "POST /auth/refresh"])
async def test_unreachable_database_is_503(client_without_database, route):
    response = await client_without_database.request(*route.split())

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize(
    "route",
    [
        "GET /auth/authorize",
        "POST /auth/authorize",
        "POST /auth/resend",
        "POST /auth/verify",
    ],
)
async def test_hosted_page_reports_an_unreachable_database_as_html(
    client_without_database, route
):
    page = await client_without_database.request(
        *route.split(), params=AUTHORIZATION_QUERY
    )

    assert page.status_code == 503
    assert "<h1>Sign-in is unavailable</h1>" in page.text
