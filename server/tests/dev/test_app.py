"""The development app's additions, and their absence from the production app."""

import httpx
import pytest

from dev.app import create_dev_app
from dev.config import PREVIEW_URL
from dev.mailbox import Mailbox
from dev.router import router
from tests.support.sign_in import (
    AUTHORIZATION_QUERY,
    exchange_code,
    get_profile,
    get_redirect_params,
    refresh_tokens,
    request_code,
)

EMAIL = "tech@team.example"
PREVIEW_QUERY = AUTHORIZATION_QUERY | {
    "redirect_uri": f"{PREVIEW_URL}/oauth-callback.html"
}


@pytest.fixture
async def dev_client(settings, exit_stack, tmp_path):
    app = create_dev_app(settings, Mailbox(tmp_path))
    exit_stack.push_async_callback(app.state.engine.dispose)
    client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url=settings.public_url
    )
    return await exit_stack.enter_async_context(client)


@pytest.mark.parametrize("route", router.routes, ids=lambda route: route.name)
async def test_production_app_has_no_dev_route(client, route):
    [method] = route.methods

    assert (await client.request(method, route.path)).status_code == 404


async def test_only_the_dev_app_redirects_to_the_preview(client, dev_client):
    dev_page = await dev_client.get("/auth/authorize", params=PREVIEW_QUERY)
    production_page = await client.get("/auth/authorize", params=PREVIEW_QUERY)

    assert (dev_page.status_code, production_page.status_code) == (200, 400)


async def test_only_the_dev_app_allows_the_previews_origin(client, dev_client):
    dev_response = await dev_client.get("/health", headers={"Origin": PREVIEW_URL})
    production_response = await client.get("/health", headers={"Origin": PREVIEW_URL})

    assert dev_response.headers["Access-Control-Allow-Origin"] == PREVIEW_URL
    assert "Access-Control-Allow-Origin" not in production_response.headers


async def test_one_tap_sign_in_needs_no_code(factory, organization, dev_client):
    await factory.create_user(organization, email=EMAIL)

    redirect = await dev_client.post(
        "/dev/sign-in", params=AUTHORIZATION_QUERY, data={"email": EMAIL}
    )

    exchange = await exchange_code(dev_client, get_redirect_params(redirect)["code"])
    assert (await get_profile(dev_client, exchange.json())).status_code == 200


async def test_mailbox_lists_one_recipients_mail(factory, dev_client):
    for email in (EMAIL, "other@team.example"):
        await factory.create_account(email)
        await request_code(dev_client, email)

    response = await dev_client.get("/dev/mail", params={"to": EMAIL})

    assert [mail["to"] for mail in response.json()["items"]] == [EMAIL]


async def test_revoked_session_cannot_be_refreshed(dev_client):
    tokens = (await dev_client.post("/dev/tokens", json={"email": EMAIL})).json()

    await dev_client.post("/dev/sessions/revoke", json={"email": EMAIL})

    assert (await refresh_tokens(dev_client, tokens)).status_code == 400
