"""The hosted page: its authorization request, email form and security headers."""

import re

import pytest

from tests.support.sign_in import AUTHORIZATION_QUERY, get_request_id, request_code
from tests.support.smtp import SmtpServer


async def open_page(client, **overrides):
    query = AUTHORIZATION_QUERY | overrides
    params = {name: value for name, value in query.items() if value is not None}
    return await client.get("/auth/authorize", params=params)


async def test_valid_request_shows_the_email_form(client):
    page = await open_page(client)

    assert page.status_code == 200
    assert 'name="email"' in page.text


@pytest.mark.parametrize(
    "overrides",
    [
        {"client_id": "another-app"},
        {"client_id": None},
        {"redirect_uri": "https://elsewhere.example/callback"},
        {"redirect_uri": "app.platen.mobile://oauth/callback/extra"},
        {"redirect_uri": 'app.platen.mobile://oauth/"é'},
        {"redirect_uri": None},
        {"response_type": "token", "redirect_uri": "https://elsewhere.example"},
        {"response_type": '"é'},
        {"state": None},
        {"code_challenge": None, "code_challenge_method": None},
        {"code_challenge": "too-short"},
        {"code_challenge_method": "plain"},
        {"code_challenge_method": None},
    ],
    ids=str,
)
async def test_invalid_request_shows_an_error_page_without_redirect(client, overrides):
    page = await open_page(client, **overrides)

    assert page.status_code == 400
    assert "This sign-in link does not work" in page.text


async def test_page_assets_are_served_by_the_server_itself(client):
    page = await open_page(client)

    paths = set(re.findall(r'(?:href|src)="(.*?)"', page.text))

    assert paths == {
        "/auth/static/logo.svg",
        "/auth/static/sign-in.css",
        "/auth/static/sign-in.js",
    }
    assert {(await client.get(path)).status_code for path in paths} == {200}


async def test_page_cannot_be_framed(client):
    policy = (await open_page(client)).headers["Content-Security-Policy"]

    assert "frame-ancestors 'none'" in policy


async def test_page_is_not_cacheable(client):
    assert (await open_page(client)).headers["Cache-Control"] == "no-store"


async def test_content_security_policy_allows_the_redirect_to_the_app(client):
    policy = (await open_page(client)).headers["Content-Security-Policy"]

    assert "form-action 'self' app.platen.mobile:;" in policy


@pytest.mark.parametrize("parameter", ["state", "response_type"])
async def test_query_values_are_escaped(client, parameter):
    page = await open_page(client, **{parameter: "'><b>bold</b>"})

    assert "bold" in page.text
    assert "<b>" not in page.text


async def test_malformed_email_stays_in_its_field_as_text(client):
    page = await request_code(client, '"><b>bold</b>')

    assert 'value="&#34;&gt;&lt;b&gt;bold&lt;/b&gt;"' in page.text


@pytest.mark.parametrize(
    "typed_email", ["", "tech", "a\x00b@team.example", "a" * 300 + "@team.example"]
)
async def test_malformed_email_is_refused(client, typed_email):
    page = await request_code(client, typed_email)

    assert page.status_code == 400
    assert "Enter an email address" in page.text


async def test_email_ignores_case_and_surrounding_spaces(client, mail_sender, email):
    await request_code(client, f" {email.upper()} ")

    assert [mail.to for mail in mail_sender.sent_mails] == [email]


async def test_unknown_address_gets_no_mail(client, mail_sender):
    await request_code(client, "stranger@team.example")

    assert mail_sender.sent_mails == []


async def test_unknown_address_gets_the_same_page_as_a_known_one(client, factory):
    unknown_page = await request_code(client, "new@team.example")
    await factory.create_account("new@team.example")

    known_page = await request_code(client, "new@team.example")

    assert unknown_page.status_code == known_page.status_code
    assert known_page.text == unknown_page.text.replace(
        get_request_id(unknown_page), get_request_id(known_page)
    )


async def test_smtp_outage_is_logged_and_leaves_the_page_unchanged(
    mail_sender, client, email, monkeypatch, caplog
):
    monkeypatch.setattr(mail_sender, "send", SmtpServer().create_sender().send)

    page = await request_code(client, email)

    assert page.status_code == 200
    assert "sign-in code not sent" in caplog.text
