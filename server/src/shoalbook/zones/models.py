from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.clock import get_current_time
from shoalbook.database import Base


class ZoneType(StrEnum):
    """In order of strictness, the strictest first."""

    NO_TAKE = "no_take"
    RESTRICTED = "restricted"
    SEASONAL = "seasonal"
    GENERAL = "general"


class Zone(Base):
    __tablename__ = "zones"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    # The name in the imported file, so that a later import recognises a renamed zone.
    imported_name: Mapped[str]
    type: Mapped[ZoneType]
    # Simplified and rounded at import: PostGIS and the phones test the same coordinates.
    geometry: Mapped[WKBElement] = mapped_column(Geometry("MULTIPOLYGON", srid=4326), deferred=True)
    geometry_hash: Mapped[str]
    rules: Mapped[list[str]] = mapped_column(default=list)
    season_start: Mapped[date | None]
    season_end: Mapped[date | None]
    is_annual: Mapped[bool] = mapped_column(default=False)
    species_limits: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revision: Mapped[int] = mapped_column(BigInteger, index=True)


class ZoneTombstone(Base):
    """Tells phones to drop a deleted zone from their cache."""

    __tablename__ = "zone_tombstones"

    zone_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, index=True)


class ZoneRevisionCounter(Base):
    """One row, which holds the revision of the latest change to any zone."""

    __tablename__ = "zone_revision_counter"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[int] = mapped_column(BigInteger)
