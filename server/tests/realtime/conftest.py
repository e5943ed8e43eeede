"""Serves the in-process application on a loopback port, so that it has sockets."""

import asyncio

import pytest
import uvicorn

from tests.support.server_process import find_free_port
from tests.support.sockets import SocketFactory
from tests.support.waiting import wait_until


@pytest.fixture
async def sockets(app, factory, exit_stack):
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, port=port, log_config=None))
    server_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield SocketFactory(f"ws://127.0.0.1:{port}/ws", factory, exit_stack)
    server.should_exit = True
    await server_task
