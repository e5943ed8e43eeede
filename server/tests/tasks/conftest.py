"""Tasks in the states that most task tests start from."""

import pytest

from platen.tasks.models import TaskStatus


@pytest.fixture
async def colleague(factory, organization):
    return await factory.create_user(organization)


@pytest.fixture
async def open_task(factory, printer, lead):
    return await factory.create_task(printer, lead)


@pytest.fixture
async def started_task(factory, printer, lead, technician):
    """In progress, with the technician as its assignee."""
    return await factory.create_task(
        printer, lead, technician, status=TaskStatus.IN_PROGRESS
    )


@pytest.fixture
async def foreign_organization(factory):
    return await factory.create_organization()


@pytest.fixture
async def foreign_printer(factory, foreign_organization):
    return await factory.create_printer(foreign_organization)


@pytest.fixture
async def foreign_user(factory, foreign_organization):
    return await factory.create_user(foreign_organization)


@pytest.fixture
async def foreign_task(factory, foreign_printer, foreign_user):
    return await factory.create_task(foreign_printer, foreign_user)
