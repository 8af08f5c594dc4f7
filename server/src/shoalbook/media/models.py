from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.database import Base


class MediaPurpose(StrEnum):
    ENTRY = "entry"
    POST = "post"
    PROJECT = "project"
    REPORT = "report"


class Media(Base):
    __tablename__ = "media"

    key: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[MediaPurpose]
    # NULL for report photos, which have no owner.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The first day on which nothing referred to the photo; the sweep maintains it.
    orphaned_on: Mapped[date | None]
