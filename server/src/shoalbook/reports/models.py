from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.database import Base


class ReportCategory(StrEnum):
    ILLEGAL_GEAR = "illegal_gear"
    NO_TAKE_FISHING = "no_take_fishing"
    PROTECTED_SPECIES = "protected_species"
    POLLUTION = "pollution"
    OTHER = "other"


class ReportStatus(StrEnum):
    RECEIVED = "received"
    REVIEWING = "reviewing"
    FORWARDED = "forwarded"
    CLOSED = "closed"


class Report(Base):
    """An anonymous report. No column may identify the sender or the order of arrival."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "created_at", "observed_at", "id"),
        Index(None, "status", "created_at", "observed_at", "id"),
    )

    # A hash of the client's ID, which could itself encode a time or a device.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    ref_code: Mapped[str] = mapped_column(unique=True)
    category: Mapped[ReportCategory]
    observed_at: Mapped[datetime]
    lat: Mapped[float]
    lng: Mapped[float]
    zone_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("zones.id", ondelete="SET NULL"), index=True
    )
    description: Mapped[str]
    photo_keys: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.RECEIVED)
    # The UTC day only: a time could be matched with the sender's other requests.
    created_at: Mapped[date]
