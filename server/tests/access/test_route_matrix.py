"""Every route against every kind of caller."""

import pytest

from platen.main import build_openapi_schema
from platen.users.models import Role
from tests.access.expectations import ALLOWED, CALLERS, INVALID_GRANT, ROUTES
from tests.access.records import (
    create_organization,
    create_records,
    get_ids,
    send_request,
)
from tests.support.images import upload_photo
from tests.support.responses import get_error


async def create_caller(factory, caller, member):
    """Return the user or account that makes the request, or None for no token."""
    match caller:
        case "no_token":
            return None
        case "no_membership":
            return await factory.create_account()
        case "foreign_admin":
            return await factory.create_user(
                await create_organization(factory), Role.ADMIN
            )
        case "disabled_admin":
            await factory.update(member, role=Role.ADMIN, active=False)
        case role:
            await factory.update(member, role=Role(role))
    return member


def get_outcome(response):
    if response.is_success:
        return ALLOWED
    return INVALID_GRANT if response.status_code == 400 else get_error(response)


def test_every_route_has_an_expectation():
    served_routes = {
        f"{method.upper()} {path}"
        for path, operations in build_openapi_schema()["paths"].items()
        for method in operations
    }

    assert served_routes == {route_name.partition("?")[0] for route_name in ROUTES}


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route_name", ROUTES)
async def test_caller_gets_the_expected_outcome(
    factory, create_client, route_name, caller
):
    route = ROUTES[route_name]
    organization = await create_organization(factory)
    member = await factory.create_user(organization)
    records = await create_records(factory, organization, member, route.task_status)
    ids = get_ids(records)
    if "{photo_id}" in route_name:
        upload = await upload_photo(await create_client(member), records["task_id"])
        ids["photo_id"] = upload.json()["id"]
    client = await create_client(await create_caller(factory, caller, member))

    response = await send_request(client, route_name, ids)

    assert get_outcome(response) == route.outcomes[caller]
