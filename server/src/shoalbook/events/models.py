from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.clock import get_current_time
from shoalbook.database import Base


class EventKind(StrEnum):
    BEACH_CLEAN = "beach_clean"
    WORKSHOP = "workshop"
    SURVEY_DIVE = "survey_dive"


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (CheckConstraint("rsvp_count <= capacity", name="within_capacity"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    kind: Mapped[EventKind]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    starts_at: Mapped[datetime] = mapped_column(index=True)
    place: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # NULL means unlimited.
    capacity: Mapped[int | None]
    # Changed only under this row's lock.
    rsvp_count: Mapped[int] = mapped_column(default=0)
    cancelled: Mapped[bool] = mapped_column(default=False)


class Rsvp(Base):
    __tablename__ = "rsvps"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
