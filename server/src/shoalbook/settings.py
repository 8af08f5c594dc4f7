"""Configuration, read from the environment."""

from pathlib import Path
from typing import Literal, TypeVar

from pydantic import EmailStr, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """What migrations and database-only commands need."""

    database_url: str


class StorageSettings(DatabaseSettings):
    """What jobs and commands that also touch photo files need."""

    media_directory: Path


class Settings(StorageSettings):
    """What every API process needs."""

    secret_key: SecretStr = Field(min_length=32)
    operator_name: str
    operator_email: EmailStr


class WorkerSettings(StorageSettings):
    redis_url: str


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr


class ProductionSettings(Settings, WorkerSettings, SmtpSettings):
    """What the production API needs."""


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with the names, never the values, of the variables that are missing or invalid."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()} ({detail['msg']})" for detail in error.errors()
        ]
        raise SystemExit(f"Invalid environment variables: {', '.join(problems)}") from None
