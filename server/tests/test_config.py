"""Configuration errors name the variable at fault and reveal no value."""

import pytest

from platen.config import Settings, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://platen:password@database.example/platen",
    "SECRET_KEY": "s" * 32,
    "PUBLIC_URL": "https://platen.example/",
    "SMTP_URL": "smtps://mail.example",
    "MAIL_FROM": "Platen <platen@platen.example>",
    "UPLOAD_DIRECTORY": "uploads",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_every_missing_variable_is_named(monkeypatch):
    for name in ENVIRONMENT:
        monkeypatch.delenv(name)

    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)

    expected = [f"environment variable {name}: Field required" for name in ENVIRONMENT]
    assert str(exit_info.value).splitlines() == expected


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://platen:password@database.example/platen"),
        ("SECRET_KEY", "short-secret"),
        ("PUBLIC_URL", "platen.example"),
        ("SMTP_URL", "mail.example:587"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(Settings)

    assert value not in str(exit_info.value)


def test_trailing_slash_is_removed_from_public_url():
    assert load_settings(Settings).public_url == "https://platen.example"
