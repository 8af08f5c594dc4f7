from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.database import Base


class DeletionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(Base):
    """Outlives its user, as the record that an erasure was carried out."""

    __tablename__ = "deletion_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    requested_at: Mapped[datetime]
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.PENDING)
    completed_at: Mapped[datetime | None]
