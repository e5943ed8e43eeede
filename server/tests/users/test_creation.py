"""Adding users, and their invitations."""

import asyncio

import pytest

from platen.users.invitations import send_invitations
from tests.support.responses import get_error

EMAIL = "ada@team.example"


def send_new_user(client, **fields):
    body = {"email": EMAIL, "displayName": "Ada Park", "role": "lead"}
    return client.post("/admin/users", json=body | fields)


async def test_new_user_has_a_trimmed_name_and_a_lowercase_email(admin_client):
    response = await send_new_user(
        admin_client, email=" Ada@Team.Example ", displayName=" Ada Park "
    )

    assert response.json() == {
        "id": response.json()["id"],
        "email": EMAIL,
        "displayName": "Ada Park",
        "role": "lead",
        "active": True,
        "activeTaskCount": 0,
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ada"),
        ("email", "ada@team.example\nBcc: other@team.example"),
        ("displayName", "  "),
        ("displayName", "a" * 81),
        ("displayName", "A\x00da"),
        ("role", "owner"),
    ],
)
async def test_invalid_field_is_named_in_the_error(admin_client, field, value):
    response = await send_new_user(admin_client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize("email", ["ada@campus.local", "ada@campus.test"])
async def test_address_in_a_private_domain_is_accepted(admin_client, email):
    assert (await send_new_user(admin_client, email=email)).status_code == 201


async def test_member_of_any_organization_cannot_be_added(factory, admin_client):
    await factory.create_user(await factory.create_organization(), email=EMAIL)

    response = await send_new_user(admin_client, email=EMAIL.upper())

    assert get_error(response) == (409, "email_in_use")
    assert list(response.json()["fieldErrors"]) == ["email"]


async def test_one_of_several_simultaneous_additions_succeeds(admin_client):
    responses = await asyncio.gather(*(send_new_user(admin_client) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 4


async def test_deleted_user_regains_access_when_added_again(
    factory, create_client, organization, admin_client
):
    user = await factory.create_user(organization, email=EMAIL)
    user_client = await create_client(user)
    await admin_client.delete(f"/admin/users/{user.id}")

    await send_new_user(admin_client, role="lead")

    assert (await user_client.get("/me")).json()["user"]["role"] == "lead"


async def test_new_user_is_invited_by_the_job(
    admin_client, session_factory, mail_sender, organization
):
    await send_new_user(admin_client)

    await send_invitations(session_factory, mail_sender)

    [mail] = mail_sender.sent_mails
    assert mail.to == EMAIL
    assert f"{organization.name} has added you as a team lead" in mail.text


async def test_user_deleted_before_the_job_runs_is_not_invited(
    admin_client, session_factory, mail_sender
):
    user_id = (await send_new_user(admin_client)).json()["id"]
    await admin_client.delete(f"/admin/users/{user_id}")

    await send_invitations(session_factory, mail_sender)

    assert mail_sender.sent_mails == []
