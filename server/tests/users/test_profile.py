"""GET and PATCH /me, and push tokens."""

from urllib.parse import quote

import pytest

from platen.users.models import PushToken
from platen.users.profile import MAX_PUSH_TOKENS_PER_USER
from tests.support.responses import get_error

DEFAULT_PREFERENCES = {
    "assigned": True,
    "priorityChange": True,
    "newUrgent": True,
    "issueReported": True,
}


async def get_token_owners(factory):
    return {row.token: row.user_id for row in await factory.list_rows(PushToken)}


async def test_profile_has_the_user_organization_and_permissions(
    factory, create_client, organization
):
    user = await factory.create_user(organization, email="tech@team.example")
    client = await create_client(user)

    assert (await client.get("/me")).json() == {
        "user": {
            "id": str(user.id),
            "orgId": str(organization.id),
            "email": "tech@team.example",
            "displayName": user.display_name,
            "role": "technician",
            "active": True,
            "notifyPrefs": DEFAULT_PREFERENCES,
        },
        "organization": {
            "id": str(organization.id),
            "name": organization.name,
            "settings": {
                "selfClaim": True,
                "maxActivePerTech": 5,
                "features": ["team_visibility", "photos", "scanner", "email_alerts"],
            },
        },
        "permissions": [
            "attach_photos",
            "claim_tasks",
            "scan_printers",
            "view_team_tasks",
        ],
    }


@pytest.mark.parametrize("preference", DEFAULT_PREFERENCES)
async def test_update_changes_only_the_given_preference(technician_client, preference):
    await technician_client.patch("/me", json={"notifyPrefs": {preference: False}})

    user = (await technician_client.get("/me")).json()["user"]

    assert user["notifyPrefs"] == DEFAULT_PREFERENCES | {preference: False}


@pytest.mark.parametrize(
    "body",
    [
        {"notifyPrefs": {"assigned": None}},
        {"notifyPrefs": {"unknown": True}},
        {"notifyPrefs": {}, "role": "admin"},
    ],
)
async def test_invalid_profile_update_is_refused(technician_client, body):
    response = await technician_client.patch("/me", json=body)

    assert get_error(response) == (422, "validation_failed")


async def test_push_token_moves_to_the_user_who_registered_it_last(
    factory, technician_client, lead_client, lead
):
    await technician_client.put("/me/push-tokens/device:1%2Fa")

    await lead_client.put("/me/push-tokens/device:1%2Fa")

    assert await get_token_owners(factory) == {"device:1/a": lead.id}


async def test_owner_can_unregister_a_push_token(factory, technician_client):
    (await technician_client.put("/me/push-tokens/device")).raise_for_status()

    await technician_client.delete("/me/push-tokens/device")

    assert await get_token_owners(factory) == {}


async def test_another_user_cannot_unregister_a_push_token(
    factory, technician_client, admin_client, technician
):
    await technician_client.put("/me/push-tokens/device")

    await admin_client.delete("/me/push-tokens/device")

    assert await get_token_owners(factory) == {"device": technician.id}


async def test_oldest_push_token_is_dropped_at_the_limit(factory, technician_client):
    tokens = [f"device-{index}" for index in range(MAX_PUSH_TOKENS_PER_USER + 1)]

    for token in tokens:
        await technician_client.put(f"/me/push-tokens/{token}")

    assert set(await get_token_owners(factory)) == set(tokens[1:])


@pytest.mark.parametrize("token", ["", "a\x00b", "a" * 513])
async def test_malformed_push_token_is_refused(technician_client, token):
    response = await technician_client.put(f"/me/push-tokens/{quote(token)}")

    assert get_error(response) == (422, "validation_failed")
