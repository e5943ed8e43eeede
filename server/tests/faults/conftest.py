"""A server process that each fault test starts for itself."""

import pytest

from tests.support.sockets import SocketFactory


@pytest.fixture
async def server(start_server):
    return await start_server()


@pytest.fixture
def sockets(server, factory, exit_stack):
    return SocketFactory(server.socket_url, factory, exit_stack)
