"""Access tokens are checked against their session and membership on every request."""

from datetime import UTC, datetime, timedelta

import jwt
import pytest

from platen.auth.models import AuthSession
from tests.support.responses import get_error

PROTECTED_PATH = "/tasks?scope=mine"
PAST = datetime(2020, 1, 1, tzinfo=UTC)


def send_token(client, access_token):
    return client.get(
        PROTECTED_PATH, headers={"Authorization": f"Bearer {access_token}"}
    )


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer abc", "Basic YTpi"])
async def test_malformed_credentials_get_a_bearer_challenge(client, header):
    response = await client.get(PROTECTED_PATH, headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")
    assert response.headers["WWW-Authenticate"] == "Bearer"


async def test_expired_token_is_401(factory, client, technician):
    token = await factory.create_access_token(
        technician, lifetime=timedelta(seconds=-1)
    )

    assert get_error(await send_token(client, token)) == (401, "unauthenticated")


async def test_token_signed_with_another_key_is_401(factory, client, technician):
    key = jwt.Key.from_secret("k" * 32, "HS256")
    valid_token = await factory.create_access_token(technician)
    payload = jwt.decode(valid_token, options={"verify_signature": False})

    response = await send_token(client, jwt.encode(payload, key))

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("column", ["revoked_at", "expires_at"])
async def test_token_of_an_ended_session_is_401(factory, technician_client, column):
    [auth_session] = await factory.list_rows(AuthSession)
    await factory.update(auth_session, **{column: PAST})

    response = await technician_client.get(PROTECTED_PATH)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("deleted_at", [None, PAST])
async def test_disabled_or_deleted_user_is_403(
    factory, technician, technician_client, deleted_at
):
    await factory.update(technician, active=False, deleted_at=deleted_at)

    response = await technician_client.get(PROTECTED_PATH)

    assert get_error(response) == (403, "not_authorized")
