"""Another organization's records: unknown in request bodies, absent from lists."""

import pytest

from platen.main import build_openapi_schema
from platen.tasks.models import TaskStatus
from tests.access.expectations import BODY_REFERENCES, NOT_FOUND
from tests.access.records import (
    create_organization,
    create_records,
    get_ids,
    send_request,
    substitute_ids,
)
from tests.support.responses import get_error, get_item_ids

LIST_PATHS = [
    "/users",
    "/admin/users",
    "/admin/kiosks",
    "/admin/intake-keys",
    "/admin/printers",
    "/printers",
    "/notifications",
]


@pytest.fixture
async def organization(factory):
    return await create_organization(factory)


@pytest.fixture
async def own_ids(factory, organization, admin):
    return get_ids(await create_records(factory, organization, admin, TaskStatus.OPEN))


@pytest.fixture
async def foreign_ids(factory):
    organization = await create_organization(factory)
    member = await factory.create_user(organization)
    return get_ids(await create_records(factory, organization, member, TaskStatus.OPEN))


def list_json_fields(document, operation):
    content = operation.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return document["components"]["schemas"][schema_name]["properties"]


def test_every_id_in_a_body_has_an_expectation():
    document = build_openapi_schema()

    id_fields = {
        (f"{method.upper()} {path}", field)
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
        for field in list_json_fields(document, operation)
        if field.endswith(("Id", "Ids"))
    }

    assert id_fields == {
        (route_name, field) for route_name, field, _ in BODY_REFERENCES
    }


@pytest.mark.parametrize(("route_name", "field", "value"), BODY_REFERENCES)
async def test_foreign_id_in_a_body_is_404(
    admin_client, own_ids, foreign_ids, route_name, field, value
):
    overrides = {field: substitute_ids(value, foreign_ids)}

    response = await send_request(admin_client, route_name, own_ids, **overrides)

    assert get_error(response) == NOT_FOUND


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_list_has_no_foreign_record(admin_client, own_ids, foreign_ids, path):
    listed_ids = set(get_item_ids(await admin_client.get(path)))

    assert listed_ids.intersection(own_ids.values())
    assert listed_ids.isdisjoint(foreign_ids.values())
