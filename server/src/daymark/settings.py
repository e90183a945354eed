"""Process configuration, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
REQUIRED_IN_PRODUCTION = {"redis_url", "smtp_host", "smtp_sender"}


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    environment: Literal["production", "development"] = "production"
    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1, le=30)
    secret_key: SecretStr
    storage_directory: Path
    redis_url: str | None = Field(default=None, repr=False)
    cors_origins: Annotated[list[str], NoDecode] = []

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Daymark <no-reply@localhost>"

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return [origin.strip() for origin in value.split(",")] if isinstance(value, str) else value

    @model_validator(mode="after")
    def require_production_settings(self) -> Self:
        missing_names = sorted(REQUIRED_IN_PRODUCTION - self.model_fields_set)
        if self.environment == "production" and missing_names:
            variables = ", ".join(missing_names).upper()
            raise ValueError(f"{variables} must be set when ENVIRONMENT is production")
        return self


@cache
def get_settings() -> Settings:
    return Settings()
