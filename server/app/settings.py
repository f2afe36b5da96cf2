"""Configuration from DECKLE_* environment variables. .env.example lists them."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="DECKLE_", env_ignore_empty=True, hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class Settings(DatabaseSettings):
    """The addresses that API processes and workers share."""

    redis_url: str
    redis_key_prefix: str = "deckle"
    media_directory: Path


class ApiSettings(Settings):
    signing_secret: SecretStr

    @field_validator("signing_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"DECKLE_SIGNING_SECRET must be at least {MIN_SECRET_LENGTH} random characters;"
                " generate it with `openssl rand -hex 32`"
            )
        return secret


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="DECKLE_SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str


class ModelSettings(EnvironmentSettings):
    model_directory: Path = Path(__file__).parents[1] / "models"
    worker_threads: int = Field(default=2, ge=1)
