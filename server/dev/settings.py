from pathlib import Path

from pydantic import SecretStr

from shoalbook.settings import Settings


def create_development_settings(*, database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        media_directory=media_directory,
        secret_key=SecretStr("development-only-secret-key-never-deployed"),
        operator_name="Channel Coast Alliance",
        operator_email="hello@example.org",
    )
