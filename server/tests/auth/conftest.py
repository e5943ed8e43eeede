"""Fixtures for each stage of a technician's sign-in."""

import pytest

from tests.support.sign_in import authorize_account, exchange_code, request_code


@pytest.fixture
async def technician(factory, organization):
    return await factory.create_user(organization, email="tech@team.example")


@pytest.fixture
def email(technician):
    return "tech@team.example"


@pytest.fixture
async def code_page(client, email):
    return await request_code(client, email)


@pytest.fixture
async def authorization_code(client, mail_sender, email):
    return await authorize_account(client, mail_sender, email)


@pytest.fixture
async def tokens(client, authorization_code):
    return (await exchange_code(client, authorization_code)).raise_for_status().json()
