"""Runs a command-line module of the server in a subprocess."""

import os
import subprocess
import sys

from tests.support.databases import SERVER_DIRECTORY


def run_command(database_url, module, *arguments):
    return subprocess.run(
        [sys.executable, "-m", module, *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        text=True,
        check=False,
    )
