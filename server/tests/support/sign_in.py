"""Submits the hosted sign-in forms as a browser would, and calls the token routes."""

import re
from html import unescape

import httpx

from platen.auth.oauth_client import APP_REDIRECT_URI, CLIENT_ID

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
AUTHORIZATION_QUERY = {
    "client_id": CLIENT_ID,
    "response_type": "code",
    "redirect_uri": APP_REDIRECT_URI,
    "state": "state-1",
    "code_challenge": CODE_CHALLENGE,
    "code_challenge_method": "S256",
}


def find_in_page(page, pattern):
    return unescape(re.search(pattern, page.text)[1])


def read_code(mail_sender):
    return re.search(r"\b\d{6}\b", mail_sender.sent_mails[-1].text)[0]


def build_wrong_code(mail_sender):
    code = read_code(mail_sender) if mail_sender.sent_mails else "0"
    return f"{(int(code) + 1) % 10**6:06d}"


async def request_code(client, email):
    return await client.post(
        "/auth/authorize", params=AUTHORIZATION_QUERY, data={"email": email}
    )


async def submit_code(client, code_page, code, **query_overrides):
    action = httpx.URL(find_in_page(code_page, r' action="(.*?)"'))
    return await client.post(
        action.copy_merge_params(query_overrides),
        data={"request_id": get_request_id(code_page), "code": code},
    )


async def resend_code(client, code_page):
    return await client.post(
        find_in_page(code_page, r'formaction="(.*?)"'),
        data={"request_id": get_request_id(code_page)},
    )


def get_request_id(code_page):
    return find_in_page(code_page, r'name="request_id" value="(.*?)"')


def get_redirect_params(response):
    return httpx.URL(response.headers["Location"]).params


async def authorize_account(client, mail_sender, email):
    """Sign in on the hosted page, and return the authorization code."""
    code_page = await request_code(client, email)
    redirect = await submit_code(client, code_page, read_code(mail_sender))
    return get_redirect_params(redirect)["code"]


async def exchange_code(client, authorization_code, **overrides):
    form = {
        "grant_type": "authorization_code",
        "client_id": CLIENT_ID,
        "code": authorization_code,
        "code_verifier": CODE_VERIFIER,
        "redirect_uri": APP_REDIRECT_URI,
    }
    return await client.post("/auth/token", data=form | overrides)


async def refresh_tokens(client, tokens):
    form = {
        "grant_type": "refresh_token",
        "client_id": CLIENT_ID,
        "refresh_token": tokens["refresh_token"],
    }
    return await client.post("/auth/refresh", data=form)


async def revoke_token(client, token):
    return await client.post(
        "/auth/logout", data={"client_id": CLIENT_ID, "token": token}
    )


async def get_profile(client, tokens):
    headers = {"Authorization": f"Bearer {tokens['access_token']}"}
    return await client.get("/me", headers=headers)


def get_oauth_error(response):
    return response.status_code, response.json().get("error")
