"""Shared fixtures. Each test process has its own database, emptied after each test."""

from contextlib import AsyncExitStack

import httpx
import pytest
from sqlalchemy import event

from platen.main import create_app
from platen.models import Base
from platen.users.models import Role
from tests.support.databases import create_migrated_database
from tests.support.factory import Factory
from tests.support.mail import RecordingMailSender
from tests.support.server_process import build_settings, run_server_process


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_migrated_database() as database_url:
        yield build_settings(database_url, tmp_path_factory.mktemp("uploads"))


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings, RecordingMailSender())
    yield app
    await app.state.engine.dispose()


@pytest.fixture
async def app(shared_app):
    """The in-process application. Its lifespan does not run, so it has no sockets."""
    yield shared_app
    shared_app.state.mail_sender.sent_mails.clear()
    async with shared_app.state.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def mail_sender(app):
    return app.state.mail_sender


@pytest.fixture
def factory(session_factory, settings):
    return Factory(session_factory, settings)


@pytest.fixture
def executed_statements(app):
    """The SQL that the in-process application has run since the list was cleared."""
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
async def exit_stack(app):
    """Closes its contexts before the database is emptied."""
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_server(settings, exit_stack, tmp_path):
    """Starts a uvicorn process on the test database; arguments override settings."""

    async def start_server(**overrides):
        return await exit_stack.enter_async_context(
            run_server_process(settings.model_copy(update=overrides), tmp_path)
        )

    return start_server


@pytest.fixture
def create_client(app, settings, factory, exit_stack):
    """Creates a client for a user or an account; in-process unless given a server."""

    async def create_client(user=None, server=None):
        client = httpx.AsyncClient(
            transport=None if server else httpx.ASGITransport(app),
            base_url=server.url if server else settings.public_url,
            timeout=30,
        )
        if user:
            access_token = await factory.create_access_token(user)
            client.headers["Authorization"] = f"Bearer {access_token}"
        return await exit_stack.enter_async_context(client)

    return create_client


@pytest.fixture
async def organization(factory):
    return await factory.create_organization()


@pytest.fixture
async def printer(factory, organization):
    return await factory.create_printer(organization)


@pytest.fixture
async def technician(factory, organization):
    return await factory.create_user(organization, Role.TECHNICIAN)


@pytest.fixture
async def lead(factory, organization):
    return await factory.create_user(organization, Role.LEAD)


@pytest.fixture
async def admin(factory, organization):
    return await factory.create_user(organization, Role.ADMIN)


@pytest.fixture
async def client(create_client):
    """A client without credentials."""
    return await create_client()


@pytest.fixture
async def technician_client(create_client, technician):
    return await create_client(technician)


@pytest.fixture
async def lead_client(create_client, lead):
    return await create_client(lead)


@pytest.fixture
async def admin_client(create_client, admin):
    return await create_client(admin)
