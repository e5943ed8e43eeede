"""Exchanging the redirect's authorization code for tokens."""

import asyncio

import pytest

from platen.auth.models import AuthorizationCode
from tests.support.clock import backdate_column
from tests.support.responses import get_error
from tests.support.sign_in import (
    authorize_account,
    exchange_code,
    get_oauth_error,
    get_profile,
)


async def test_access_token_identifies_the_user(client, technician, tokens):
    response = await get_profile(client, tokens)

    assert response.json()["user"]["id"] == str(technician.id)


async def test_access_token_is_a_15_minute_bearer_token(tokens):
    assert (tokens["token_type"], tokens["expires_in"]) == ("Bearer", 900)


async def test_token_response_is_not_cacheable(client, authorization_code):
    response = await exchange_code(client, authorization_code)

    assert response.headers["Cache-Control"] == "no-store"


async def test_account_without_membership_signs_in_but_is_not_authorized(
    client, factory, mail_sender
):
    account = await factory.create_account()
    authorization_code = await authorize_account(client, mail_sender, account.email)

    tokens = (await exchange_code(client, authorization_code)).json()

    assert get_error(await get_profile(client, tokens)) == (403, "not_authorized")


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"code": "wrong"}, "invalid_grant"),
        ({"code": "é\x00"}, "invalid_grant"),
        ({"code": ""}, "invalid_request"),
        ({"code_verifier": "a" * 43}, "invalid_grant"),
        ({"code_verifier": "é" * 43}, "invalid_request"),
        ({"code_verifier": ""}, "invalid_request"),
        ({"redirect_uri": "https://elsewhere.example"}, "invalid_grant"),
        ({"client_id": "another-app"}, "invalid_client"),
        ({"grant_type": "password"}, "unsupported_grant_type"),
    ],
    ids=repr,
)
async def test_invalid_exchange_is_refused(
    client, authorization_code, overrides, expected_error
):
    response = await exchange_code(client, authorization_code, **overrides)

    assert get_oauth_error(response) == (400, expected_error)


async def test_expired_authorization_code_is_refused(
    client, session_factory, authorization_code
):
    await backdate_column(session_factory, AuthorizationCode.expires_at, minutes=5)

    response = await exchange_code(client, authorization_code)

    assert get_oauth_error(response) == (400, "invalid_grant")


async def test_used_authorization_code_is_refused(client, authorization_code):
    await exchange_code(client, authorization_code)

    response = await exchange_code(client, authorization_code)

    assert get_oauth_error(response) == (400, "invalid_grant")


async def test_one_of_ten_concurrent_exchanges_succeeds(client, authorization_code):
    responses = await asyncio.gather(
        *(exchange_code(client, authorization_code) for _ in range(10))
    )

    assert sorted(response.status_code for response in responses) == [200] + [400] * 9
