"""The declarative base and the connection pool."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
# PostGIS functions have high cost estimates, so JIT would compile for longer than queries run.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def make_psycopg_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_psycopg_url(database_url),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": SESSION_OPTIONS},
    )


def create_session_factory(database_url: str) -> sessionmaker[Session]:
    return sessionmaker(create_database_engine(database_url), expire_on_commit=False)
