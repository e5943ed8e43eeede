"""Changing an organization's settings."""

import pytest

from tests.support.responses import get_error


def update_settings(client, **fields):
    return client.patch("/admin/settings", json=fields)


async def test_update_changes_only_the_given_setting(admin_client):
    original = (await admin_client.get("/admin/settings")).json()

    await update_settings(admin_client, maxActivePerTech=8)

    current = (await admin_client.get("/admin/settings")).json()
    assert current == original | {"maxActivePerTech": 8}


async def test_features_are_stored_once_each(admin_client):
    response = await update_settings(
        admin_client, features=["scanner", "photos", "scanner"]
    )

    assert response.json()["features"] == ["photos", "scanner"]


async def test_settings_apply_to_a_members_next_request(
    admin_client, technician_client
):
    await update_settings(admin_client, selfClaim=False, features=["issue_reporting"])

    profile = (await technician_client.get("/me")).json()

    assert profile["permissions"] == ["report_issues"]


async def test_lowering_the_limit_takes_no_task_away(
    factory, admin_client, printer, admin
):
    for _ in range(2):
        await factory.create_task(printer, admin, admin)

    await update_settings(admin_client, maxActivePerTech=1)

    assert len((await admin_client.get("/tasks?scope=mine")).json()["items"]) == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"maxActivePerTech": 0},
        {"maxActivePerTech": 51},
        {"selfClaim": None},
        {"features": ["unknown"]},
        {"name": "Other"},
    ],
    ids=str,
)
async def test_invalid_setting_is_refused(admin_client, fields):
    response = await update_settings(admin_client, **fields)

    assert get_error(response) == (422, "validation_failed")
