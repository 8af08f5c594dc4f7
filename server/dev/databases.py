"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///shoalbook_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_development_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)


def create_database(database_url: str) -> None:
    """Do nothing when the database exists."""
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def migrate_database(database_url: str) -> None:
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    command.upgrade(config, "head")


@contextmanager
def create_empty_database() -> Iterator[str]:
    """Yield the URL of a database without tables, beside the development database."""
    database_url = replace_database_name(get_development_url(), f"shoalbook_tmp_{uuid4().hex}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database without rows."""
    with create_empty_database() as database_url:
        migrate_database(database_url)
        yield database_url
