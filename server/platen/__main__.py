"""Administrative commands: `python -m platen --help`."""

import asyncio
import json
from argparse import ArgumentParser, ArgumentTypeError
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.rate_limits import reset_limits
from platen.auth.schemas import EmailAddress
from platen.config import DatabaseSettings, load_settings
from platen.database import CONNECTION_ERRORS, open_session_factory
from platen.errors import ApiError
from platen.main import build_openapi_schema
from platen.organizations.schemas import OrganizationName
from platen.users.schemas import DisplayName, OrganizationCreate
from platen.users.service import create_organization_with_admin


def build_argument_type(adapter: TypeAdapter[str]) -> Callable[[str], str]:
    """Make argparse validate an argument as the API validates the same field."""

    def parse_argument(value: str) -> str:
        try:
            return adapter.validate_python(value)
        except ValidationError as error:
            raise ArgumentTypeError(error.errors()[0]["msg"]) from error

    return parse_argument


def build_parser() -> ArgumentParser:
    email_type = build_argument_type(TypeAdapter(EmailAddress))
    organization_name_type = build_argument_type(TypeAdapter(OrganizationName))
    display_name_type = build_argument_type(TypeAdapter(DisplayName))
    parser = ArgumentParser(prog="python -m platen")
    commands = parser.add_subparsers(dest="command", required=True)

    create = commands.add_parser(
        "create-organization", help="create an organization and its first admin"
    )
    create.add_argument("--name", required=True, type=organization_name_type)
    create.add_argument("--admin-email", required=True, type=email_type)
    create.add_argument("--admin-name", required=True, type=display_name_type)

    reset = commands.add_parser(
        "reset-sign-in-limit", help="let a rate-limited address sign in again"
    )
    reset.add_argument("email", type=email_type)

    commands.add_parser("export-openapi", help="print the OpenAPI document")
    return parser


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    """Commit on success; on a refusal or a database error, exit with its message."""
    database_url = load_settings(DatabaseSettings).database_url
    try:
        async with (
            open_session_factory(database_url) as session_factory,
            session_factory.begin() as session,
        ):
            yield session
    except ApiError as error:
        raise SystemExit(error.message) from error
    except ProgrammingError as error:
        raise SystemExit(
            f"database error at DATABASE_URL: {error.orig}\n"
            "The database must exist and be migrated with `alembic upgrade head`."
        ) from error
    except CONNECTION_ERRORS as error:
        raise SystemExit(f"database error at DATABASE_URL: {error}") from error


async def create_organization(name: str, admin_email: str, admin_name: str) -> None:
    body = OrganizationCreate(name=name, admin_email=admin_email, admin_name=admin_name)
    async with open_transaction() as session:
        organization = await create_organization_with_admin(session, body)
    print(f"Created {name} (id {organization.id}). {admin_email} can now sign in.")


async def reset_sign_in_limit(email: str) -> None:
    async with open_transaction() as session:
        attempt_count = await reset_limits(session, email)
    print(f"Sign-in attempts cleared for {email}: {attempt_count}")


def main() -> None:
    arguments = build_parser().parse_args()
    match arguments.command:
        case "create-organization":
            asyncio.run(
                create_organization(
                    arguments.name, arguments.admin_email, arguments.admin_name
                )
            )
        case "reset-sign-in-limit":
            asyncio.run(reset_sign_in_limit(arguments.email))
        case "export-openapi":
            print(json.dumps(build_openapi_schema(), indent=2))


if __name__ == "__main__":
    main()
