"""Configuration from environment variables. No secret or address has a default."""

from pathlib import Path
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """What migrations and administrative commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    """What the API needs."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: Annotated[
        str,
        Field(pattern=r"^https?://[^/]"),
        AfterValidator(lambda url: url.rstrip("/")),
    ]
    smtp_url: str = Field(pattern=r"^smtps?://[^/]", repr=False)
    mail_from: str = Field(pattern="@")
    upload_directory: Path


class WorkerSettings(Settings):
    """What the Celery worker needs."""

    celery_broker_url: str = Field(repr=False)


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with a line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"environment variable {str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        # The ValidationError quotes the other variables, secrets included.
        raise SystemExit("\n".join(lines)) from None


async def _get_app_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(_get_app_settings)]
