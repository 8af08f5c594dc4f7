import os
from pathlib import Path

from pydantic import SecretStr

from dev.databases import get_development_url
from shoalbook.settings import Settings

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parents[2] / ".data" / "media"


def create_development_settings(*, database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        media_directory=media_directory,
        secret_key=SecretStr("development-only-secret-key-never-deployed"),
        operator_name="Channel Coast Alliance",
        operator_email="hello@example.org",
    )


def load_development_settings() -> Settings:
    return create_development_settings(
        database_url=get_development_url(),
        media_directory=Path(os.environ.get("MEDIA_DIRECTORY") or DEFAULT_MEDIA_DIRECTORY),
    )
