"""The job that deletes expired sign-in records."""

import pytest

from platen.auth.models import (
    AuthorizationCode,
    AuthorizationRequest,
    AuthSession,
    RefreshToken,
    SignInAttempt,
)
from platen.auth.purge import purge_sign_in_records
from platen.jobs import run_in_transaction
from tests.support.clock import backdate_column
from tests.support.sign_in import authorize_account, request_code, revoke_token

EXPIRING_MODELS = [AuthorizationRequest, AuthorizationCode, SignInAttempt, AuthSession]


@pytest.mark.parametrize("expired_model", EXPIRING_MODELS)
async def test_purge_deletes_only_expired_records(
    client, factory, session_factory, mail_sender, email, tokens, expired_model
):
    await authorize_account(client, mail_sender, email)
    await request_code(client, email)
    await backdate_column(session_factory, expired_model.expires_at, days=31)

    await run_in_transaction(purge_sign_in_records, session_factory)

    emptied = [model for model in EXPIRING_MODELS if not await factory.list_rows(model)]
    assert emptied == [expired_model]


async def test_purge_deletes_a_revoked_session_with_its_tokens(
    client, factory, session_factory, tokens
):
    await revoke_token(client, tokens["refresh_token"])

    await run_in_transaction(purge_sign_in_records, session_factory)

    assert await factory.list_rows(AuthSession) == []
    assert await factory.list_rows(RefreshToken) == []
