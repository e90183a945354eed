import secrets

import pytest
from pydantic import ValidationError

from daymark.settings import Settings


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


def build_settings(**overrides):
    defaults = {
        "environment": "development",
        "database_url": "postgresql://localhost/daymark",
        "secret_key": secrets.token_hex(32),
        "storage_directory": "storage",
    }
    return Settings(**defaults | overrides)


@pytest.mark.parametrize("secret_key", ["", "0123456789abcdef", "a" * 64, "changeme" * 8])
def test_weak_secret_is_refused(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        build_settings(secret_key=secret_key)


def test_production_requires_redis_and_smtp():
    with pytest.raises(ValidationError, match="REDIS_URL, SMTP_HOST, SMTP_SENDER must be set"):
        build_settings(environment="production")


def test_error_does_not_reveal_the_value():
    with pytest.raises(ValidationError) as raised:
        build_settings(secret_key="qzx7")

    assert "qzx7" not in str(raised.value)


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example, https://b.example")

    assert build_settings().cors_origins == ["https://a.example", "https://b.example"]
