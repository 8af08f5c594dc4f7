from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.database import Base


class EntryKind(StrEnum):
    SIGHTING = "sighting"
    CATCH = "catch"


class Fate(StrEnum):
    KEPT = "kept"
    RELEASED = "released"


class Entry(Base):
    """A diary entry, or its tombstone: `deleted` with every content column NULL."""

    __tablename__ = "entries"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    # The key includes the user, so an ID can never address another user's entry.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]

    kind: Mapped[EntryKind | None]
    species_id: Mapped[int | None]
    species_text: Mapped[str | None]
    count: Mapped[int | None]
    observed_at: Mapped[datetime | None]
    utc_offset_minutes: Mapped[int | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    location_accuracy_m: Mapped[float | None]
    zone_id: Mapped[UUID | None]
    gear: Mapped[str | None]
    length_cm: Mapped[float | None]
    weight_kg: Mapped[float | None]
    fate: Mapped[Fate | None]
    behaviour: Mapped[str | None]
    distance_m: Mapped[int | None]
    note: Mapped[str | None]
    photo_keys: Mapped[list[str] | None]
