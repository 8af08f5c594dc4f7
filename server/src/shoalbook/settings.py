"""Configuration, read from the environment."""

from pathlib import Path

from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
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


class ProductionSettings(Settings, WorkerSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr
