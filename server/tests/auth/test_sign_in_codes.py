"""The mailed six-digit code: single use, expiry, attempts and its binding."""

import asyncio
import logging

import pytest

from platen.auth.models import AuthorizationRequest
from tests.support.clock import backdate_column
from tests.support.sign_in import (
    build_wrong_code,
    exchange_code,
    find_in_page,
    get_redirect_params,
    read_code,
    request_code,
    resend_code,
    submit_code,
)


async def test_correct_code_redirects_to_the_app_with_the_state(
    client, mail_sender, code_page
):
    response = await submit_code(client, code_page, read_code(mail_sender))

    assert response.status_code == 303
    assert response.headers["Location"].startswith(
        "app.platen.mobile://oauth/callback?"
    )
    assert get_redirect_params(response)["state"] == "state-1"


@pytest.mark.parametrize("template", [" {}{} ", "{} {}", "{}-{}", "{}\u00a0{}"])
async def test_code_ignores_spaces_and_hyphens(
    client, mail_sender, code_page, template
):
    code = read_code(mail_sender)

    response = await submit_code(client, code_page, template.format(code[:3], code[3:]))

    assert response.status_code == 303


async def test_wrong_code_is_refused_with_the_remaining_attempts(
    client, mail_sender, code_page
):
    page = await submit_code(client, code_page, build_wrong_code(mail_sender))

    assert page.status_code == 400
    assert "That code is not right. 4 attempts left." in page.text


@pytest.mark.parametrize("typed_code", ["", "12345", "1234567", "abcdef", "12345\x00"])
async def test_malformed_code_is_not_counted_as_an_attempt(
    client, factory, code_page, typed_code
):
    page = await submit_code(client, code_page, typed_code)

    [pending_request] = await factory.list_rows(AuthorizationRequest)
    assert "Enter the six digits" in page.text
    assert pending_request.wrong_code_count == 0


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 303), (5, 400)])
async def test_code_allows_five_attempts(
    client, mail_sender, code_page, wrong_count, expected_status
):
    for _ in range(wrong_count):
        await submit_code(client, code_page, build_wrong_code(mail_sender))

    response = await submit_code(client, code_page, read_code(mail_sender))

    assert response.status_code == expected_status


async def test_concurrent_wrong_codes_get_no_extra_attempts(
    client, factory, mail_sender, code_page
):
    wrong_code = build_wrong_code(mail_sender)

    await asyncio.gather(
        *(submit_code(client, code_page, wrong_code) for _ in range(10))
    )

    [pending_request] = await factory.list_rows(AuthorizationRequest)
    assert pending_request.wrong_code_count == 5


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 303), (10, 400)])
async def test_code_expires_after_ten_minutes(
    client, session_factory, mail_sender, code_page, age_minutes, expected_status
):
    await backdate_column(
        session_factory, AuthorizationRequest.expires_at, minutes=age_minutes
    )

    response = await submit_code(client, code_page, read_code(mail_sender))

    assert response.status_code == expected_status


async def test_used_code_is_refused(client, mail_sender, code_page):
    await submit_code(client, code_page, read_code(mail_sender))

    page = await submit_code(client, code_page, read_code(mail_sender))

    assert page.status_code == 400
    assert "That code no longer works" in page.text


async def test_one_of_ten_concurrent_uses_of_a_code_succeeds(
    client, mail_sender, code_page
):
    code = read_code(mail_sender)

    responses = await asyncio.gather(
        *(submit_code(client, code_page, code) for _ in range(10))
    )

    assert sorted(response.status_code for response in responses) == [303] + [400] * 9


async def test_code_does_not_confirm_another_request(client, mail_sender, code_page):
    other_page = await request_code(client, "stranger@team.example")

    response = await submit_code(client, other_page, read_code(mail_sender))

    assert response.status_code == 400


@pytest.mark.parametrize(
    "overrides", [{"state": "other"}, {"code_challenge": "a" * 43}]
)
async def test_code_is_bound_to_its_oauth_parameters(
    client, mail_sender, code_page, overrides
):
    response = await submit_code(client, code_page, read_code(mail_sender), **overrides)

    assert response.status_code == 400


async def test_resent_code_signs_in(client, mail_sender, code_page):
    new_page = await resend_code(client, code_page)

    response = await submit_code(client, new_page, read_code(mail_sender))

    assert len(mail_sender.sent_mails) == 2
    assert response.status_code == 303


async def test_resend_invalidates_the_earlier_code(client, mail_sender, code_page):
    earlier_code = read_code(mail_sender)
    await resend_code(client, code_page)

    response = await submit_code(client, code_page, earlier_code)

    assert response.status_code == 400


async def test_change_address_link_returns_to_the_email_form(client, code_page):
    page = await client.get(find_in_page(code_page, r'href="(.*?)">Use a different'))

    assert 'name="email"' in page.text


async def test_logs_contain_no_code_or_token(client, mail_sender, email, caplog):
    caplog.set_level(logging.INFO)
    code_page = await request_code(client, email)
    code = read_code(mail_sender)
    redirect = await submit_code(client, code_page, code)
    authorization_code = get_redirect_params(redirect)["code"]
    tokens = (await exchange_code(client, authorization_code)).json()

    secrets = [
        code,
        authorization_code,
        tokens["access_token"],
        tokens["refresh_token"],
    ]

    assert "status=303" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []
