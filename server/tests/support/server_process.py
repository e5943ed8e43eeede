"""Runs the production application in a uvicorn subprocess on a free loopback port."""

import os
import secrets
import socket
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from platen.config import Settings
from tests.support.waiting import wait_until

STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    url: str
    socket_url: str
    log_path: Path


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_settings(database_url: str, upload_directory: Path) -> Settings:
    """Return settings whose SMTP server is down."""
    return Settings.model_validate(
        {
            "database_url": database_url,
            "secret_key": secrets.token_hex(32),
            "public_url": "https://platen.example",
            "smtp_url": f"smtp://127.0.0.1:{find_free_port()}",
            "mail_from": "platen@platen.example",
            "upload_directory": upload_directory,
        }
    )


def build_environment(settings: Settings) -> dict[str, str]:
    return {
        **os.environ,
        **{name.upper(): str(value) for name, value in settings},
        "SECRET_KEY": settings.secret_key.get_secret_value(),
    }


@asynccontextmanager
async def run_server_process(
    settings: Settings, log_directory: Path
) -> AsyncIterator[ServerProcess]:
    port = find_free_port()
    log_path = log_directory / f"server-{port}.log"
    command = [sys.executable, "-m", "uvicorn", "--factory", "platen.main:create_app"]
    command += ["--port", str(port), "--ws-per-message-deflate", "false"]
    process = start_process(command, build_environment(settings), log_path)

    def is_listening() -> bool:
        assert process.poll() is None, log_path.read_text()
        return "Uvicorn running on" in log_path.read_text()

    try:
        await wait_until(is_listening, STARTUP_TIMEOUT_SECONDS)
        yield ServerProcess(
            process, f"http://127.0.0.1:{port}", f"ws://127.0.0.1:{port}/ws", log_path
        )
    finally:
        process.kill()
        process.wait()


def start_process(
    command: list[str], environment: dict[str, str], log_path: Path
) -> subprocess.Popen[bytes]:
    with log_path.open("wb") as log_file:
        return subprocess.Popen(
            command, env=environment, stdout=log_file, stderr=subprocess.STDOUT
        )
