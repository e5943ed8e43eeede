"""Development commands: `python -m dev --help`."""

import asyncio
import logging
import shutil
from argparse import ArgumentParser

import uvicorn

from dev.app import create_dev_app
from dev.config import DATA_DIRECTORY, DATABASE_URL, DEFAULT_PORT, build_dev_settings
from dev.database import create_missing_database, drop_database, migrate_database
from dev.mailbox import Mailbox
from dev.seed import seed_empty_database
from platen.jobs import create_celery_app

MAIL_DIRECTORY = DATA_DIRECTORY / "mail"


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m dev")
    commands = parser.add_subparsers(dest="command", required=True)
    prepare = commands.add_parser(
        "prepare", help="create, migrate and seed the database"
    )
    prepare.add_argument("--no-seed", action="store_true", help="add no sample data")
    commands.add_parser("drop", help="delete the database, its uploads and its mail")
    serve = commands.add_parser("serve", help="run the API with the /dev routes")
    serve.add_argument("--port", type=int, default=DEFAULT_PORT)
    serve.add_argument("--log-level", choices=["info", "warning"], default="info")
    commands.add_parser("worker", help="run the periodic jobs")
    return parser


def run_api(port: int, log_level: str) -> None:
    app = create_dev_app(build_dev_settings(port), Mailbox(MAIL_DIRECTORY))
    logging.getLogger().setLevel(log_level.upper())
    # Loopback only: the /dev routes sign in as anyone.
    uvicorn.run(app, host="127.0.0.1", port=port, log_level=log_level, access_log=False)


def run_worker() -> None:
    app = create_celery_app(build_dev_settings(), Mailbox(MAIL_DIRECTORY))
    app.conf.worker_redirect_stdouts = False
    app.worker_main(["--quiet", "worker", "--beat", "--pool=solo"])


def main() -> None:
    arguments = build_parser().parse_args()
    match arguments.command:
        case "prepare":
            create_missing_database(DATABASE_URL)
            migrate_database(DATABASE_URL)
            if not arguments.no_seed:
                asyncio.run(seed_empty_database(DATABASE_URL))
        case "drop":
            drop_database(DATABASE_URL)
            if DATA_DIRECTORY.exists():
                shutil.rmtree(DATA_DIRECTORY)
        case "serve":
            run_api(arguments.port, arguments.log_level)
        case "worker":
            run_worker()


if __name__ == "__main__":
    main()
