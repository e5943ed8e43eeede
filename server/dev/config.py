"""Settings for development, where every environment variable is optional."""

import os
from pathlib import Path

from sqlalchemy import make_url

from platen.config import WorkerSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_PORT = 8000
DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql://localhost/platen_dev"
DATABASE_NAME = make_url(DATABASE_URL).database or ""
PREVIEW_URL = (os.environ.get("PREVIEW_URL") or "http://localhost:5173").rstrip("/")
DATA_DIRECTORY = SERVER_DIRECTORY / ".dev-data" / DATABASE_NAME


def build_dev_settings(port: int = DEFAULT_PORT) -> WorkerSettings:
    # kombu's SQLAlchemy transport keeps the queue in the same database.
    broker_url = make_url(DATABASE_URL).set(drivername="sqla+postgresql+psycopg")
    return WorkerSettings.model_validate(
        {
            "database_url": DATABASE_URL,
            "secret_key": "development-only-secret-key-for-platen",
            "public_url": os.environ.get("PUBLIC_URL") or f"http://localhost:{port}",
            # Never contacted: the Mailbox stands in for SMTP.
            "smtp_url": "smtp://mail.invalid",
            "mail_from": "Platen <platen@mail.invalid>",
            "upload_directory": os.environ.get("UPLOAD_DIRECTORY")
            or DATA_DIRECTORY / "uploads",
            "celery_broker_url": broker_url.render_as_string(hide_password=False),
        }
    )
