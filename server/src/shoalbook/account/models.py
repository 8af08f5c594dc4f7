import hashlib
from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.database import Base


def hash_user_id(user_id: UUID) -> str:
    """A user ID is random, so its hash cannot be reversed."""
    return hashlib.sha256(user_id.bytes).hexdigest()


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
    # Tells the token of an erased account from that of an account which a restore has lost.
    user_id_hash: Mapped[str] = mapped_column(unique=True)
    requested_at: Mapped[datetime]
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.PENDING)
    completed_at: Mapped[datetime | None]
