"""`python -m platen create-organization`."""

from platen.organizations.models import Organization
from tests.support.commands import run_command
from tests.support.sign_in import authorize_account, exchange_code, get_profile

EMAIL = "ada@team.example"


def create_organization(settings, admin_email):
    return run_command(
        settings.database_url,
        "platen",
        "create-organization",
        "--name=Campus Print",
        f"--admin-email={admin_email}",
        "--admin-name=Ada Park",
    )


async def test_first_admin_can_sign_in(client, settings, mail_sender):
    create_organization(settings, EMAIL.upper())

    authorization_code = await authorize_account(client, mail_sender, EMAIL)
    tokens = (await exchange_code(client, authorization_code)).json()
    profile = (await get_profile(client, tokens)).json()

    assert profile["user"]["role"] == "admin"
    assert profile["organization"]["name"] == "Campus Print"


async def test_email_in_use_creates_no_organization(factory, settings, organization):
    await factory.create_user(organization, email=EMAIL)

    result = create_organization(settings, EMAIL)

    assert result.stderr == f"account already has a membership: email={EMAIL}\n"
    assert len(await factory.list_rows(Organization)) == 1


def test_malformed_email_names_its_option(settings):
    result = create_organization(settings, "ada")

    assert result.returncode == 2
    assert "argument --admin-email: value is not a valid email" in result.stderr
