"""Refresh token rotation and logout."""

import asyncio
from datetime import UTC, datetime

import pytest

from platen.auth.models import AuthSession, RefreshToken
from platen.hashing import hash_token
from tests.support.clock import backdate_column
from tests.support.responses import get_error
from tests.support.sign_in import (
    get_oauth_error,
    get_profile,
    refresh_tokens,
    revoke_token,
)

INVALID_GRANT = (400, "invalid_grant")


async def rotate_tokens(client, tokens):
    return (await refresh_tokens(client, tokens)).raise_for_status().json()


async def test_refresh_issues_a_new_pair_of_tokens(client, tokens):
    successor = await rotate_tokens(client, tokens)

    assert successor["refresh_token"] != tokens["refresh_token"]
    assert (await get_profile(client, successor)).status_code == 200


async def test_refresh_needs_no_client_id(client, tokens):
    form = {"grant_type": "refresh_token", "refresh_token": tokens["refresh_token"]}

    assert (await client.post("/auth/refresh", data=form)).status_code == 200


async def test_refresh_token_is_stored_hashed(factory, tokens):
    [stored_token] = await factory.list_rows(RefreshToken)

    assert stored_token.token_hash == hash_token(tokens["refresh_token"])


async def test_refresh_can_be_retried_after_a_lost_response(client, tokens):
    await rotate_tokens(client, tokens)

    replacement = await rotate_tokens(client, tokens)

    assert (await refresh_tokens(client, replacement)).status_code == 200


async def test_retry_invalidates_the_unused_successor(client, tokens):
    lost_successor = await rotate_tokens(client, tokens)
    await rotate_tokens(client, tokens)

    response = await refresh_tokens(client, lost_successor)

    assert get_oauth_error(response) == INVALID_GRANT


async def test_concurrent_refreshes_leave_one_successor(client, factory, tokens):
    await asyncio.gather(*(rotate_tokens(client, tokens) for _ in range(10)))

    stored_tokens = await factory.list_rows(RefreshToken)
    assert sorted(token.generation for token in stored_tokens) == [1, 2]


async def test_token_whose_successor_was_used_revokes_the_session(client, tokens):
    newest = await rotate_tokens(client, await rotate_tokens(client, tokens))

    response = await refresh_tokens(client, tokens)

    assert get_oauth_error(response) == INVALID_GRANT
    assert get_oauth_error(await refresh_tokens(client, newest)) == INVALID_GRANT
    assert get_error(await get_profile(client, newest)) == (401, "unauthenticated")


async def test_refresh_does_not_extend_the_30_day_session(
    client, session_factory, tokens
):
    await backdate_column(session_factory, AuthSession.expires_at, days=29)
    successor = await rotate_tokens(client, tokens)

    await backdate_column(session_factory, AuthSession.expires_at, days=2)

    assert get_oauth_error(await refresh_tokens(client, successor)) == INVALID_GRANT


async def test_unknown_refresh_token_is_refused(client):
    response = await refresh_tokens(client, {"refresh_token": "unknown"})

    assert get_oauth_error(response) == INVALID_GRANT


@pytest.mark.parametrize("token_type", ["refresh_token", "access_token"])
async def test_logout_ends_the_session(client, tokens, token_type):
    response = await revoke_token(client, tokens[token_type])

    assert response.status_code == 200
    assert get_oauth_error(await refresh_tokens(client, tokens)) == INVALID_GRANT
    assert get_error(await get_profile(client, tokens)) == (401, "unauthenticated")


async def test_logout_needs_no_client_id(client, tokens):
    await client.post("/auth/logout", data={"token": tokens["refresh_token"]})

    assert get_error(await get_profile(client, tokens)) == (401, "unauthenticated")


async def test_logout_keeps_the_users_other_sessions(client, technician_client, tokens):
    await revoke_token(client, tokens["refresh_token"])

    assert (await technician_client.get("/me")).status_code == 200


async def test_logout_with_an_unknown_token_succeeds(client):
    assert (await revoke_token(client, "unknown")).status_code == 200


@pytest.mark.parametrize("is_deleted", [False, True])
async def test_former_member_can_refresh_but_is_not_authorized(
    client, factory, technician, tokens, is_deleted
):
    deleted_at = datetime.now(UTC) if is_deleted else None
    await factory.update(technician, active=False, deleted_at=deleted_at)

    successor = await rotate_tokens(client, tokens)

    assert get_error(await get_profile(client, successor)) == (403, "not_authorized")
