"""Limits on code requests and on wrong codes."""

import asyncio

import httpx
import pytest

from platen.auth.models import SignInAttempt
from tests.support.clock import backdate_column
from tests.support.commands import run_command
from tests.support.sign_in import (
    build_wrong_code,
    read_code,
    refresh_tokens,
    request_code,
    resend_code,
    submit_code,
)

UNKNOWN_EMAIL = "stranger@team.example"


@pytest.fixture(params=["known", "unknown"])
def any_email(request, email):
    return email if request.param == "known" else UNKNOWN_EMAIL


@pytest.fixture
async def other_ip_client(app, settings):
    transport = httpx.ASGITransport(app, client=("192.0.2.1", 1))
    async with httpx.AsyncClient(
        transport=transport, base_url=settings.public_url
    ) as client:
        yield client


async def exhaust_code_requests(client, email):
    for _ in range(5):
        code_page = (await request_code(client, email)).raise_for_status()
    return code_page


async def submit_wrong_codes(client, mail_sender, email, count=20):
    for index in range(count):
        if index % 5 == 0:
            code_page = await request_code(client, email)
        await submit_code(client, code_page, build_wrong_code(mail_sender))


async def attempt_sign_in(client, mail_sender, email):
    code_page = await request_code(client, email)
    return await submit_code(client, code_page, read_code(mail_sender))


async def test_sixth_code_request_is_refused_with_retry_after(client, any_email):
    await exhaust_code_requests(client, any_email)

    page = await request_code(client, any_email)

    assert page.status_code == 429
    assert 0 < int(page.headers["Retry-After"]) <= 15 * 60
    assert "Try again in 15 minutes" in page.text


async def test_concurrent_code_requests_send_five_mails(client, mail_sender, email):
    await asyncio.gather(*(request_code(client, email) for _ in range(10)))

    assert len(mail_sender.sent_mails) == 5


async def test_refused_resend_keeps_the_last_code_usable(client, mail_sender, email):
    code_page = await exhaust_code_requests(client, email)

    refusal_page = await resend_code(client, code_page)
    response = await submit_code(client, refusal_page, read_code(mail_sender))

    assert (refusal_page.status_code, response.status_code) == (429, 303)


async def test_code_requests_are_counted_per_client_ip(client, other_ip_client, email):
    await exhaust_code_requests(client, email)

    assert (await request_code(other_ip_client, email)).status_code == 200


async def test_code_requests_are_counted_per_address(client, email):
    await exhaust_code_requests(client, UNKNOWN_EMAIL)

    assert (await request_code(client, email)).status_code == 200


async def test_code_request_limit_ends_after_15_minutes(client, session_factory, email):
    await exhaust_code_requests(client, email)

    await backdate_column(session_factory, SignInAttempt.expires_at, minutes=15)

    assert (await request_code(client, email)).status_code == 200


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(19, 303), (20, 429)])
async def test_twenty_wrong_codes_block_the_address_from_every_ip(
    client, other_ip_client, mail_sender, email, wrong_count, expected_status
):
    await submit_wrong_codes(client, mail_sender, email, wrong_count)

    response = await attempt_sign_in(other_ip_client, mail_sender, email)

    assert response.status_code == expected_status


async def test_wrong_codes_are_counted_for_an_unknown_address(client, mail_sender):
    await submit_wrong_codes(client, mail_sender, UNKNOWN_EMAIL)
    code_page = await request_code(client, UNKNOWN_EMAIL)

    page = await submit_code(client, code_page, build_wrong_code(mail_sender))

    assert page.status_code == 429
    assert "Try again in 24 hours" in page.text


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (24, 303)])
async def test_wrong_code_limit_ends_after_24_hours(
    client, session_factory, mail_sender, email, elapsed_hours, expected_status
):
    await submit_wrong_codes(client, mail_sender, email)
    await backdate_column(
        session_factory, SignInAttempt.expires_at, hours=elapsed_hours
    )

    response = await attempt_sign_in(client, mail_sender, email)

    assert response.status_code == expected_status


async def test_blocked_address_keeps_its_sessions(client, mail_sender, email, tokens):
    await submit_wrong_codes(client, mail_sender, email)

    assert (await refresh_tokens(client, tokens)).status_code == 200


async def test_reset_command_unblocks_the_address(client, settings, mail_sender, email):
    await submit_wrong_codes(client, mail_sender, email)

    run_command(settings.database_url, "platen", "reset-sign-in-limit", email.upper())

    assert (await attempt_sign_in(client, mail_sender, email)).status_code == 303
