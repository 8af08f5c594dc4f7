from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.clock import get_current_time
from shoalbook.database import Base


class Role(StrEnum):
    """Derived from organisation and project membership, so it cannot go out of date."""

    MEMBER = "member"
    PROJECT_MEMBER = "project_member"
    ADMIN = "admin"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Cleared by a deletion request, which frees the address for a new account.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    community: Mapped[str | None]
    alerts_on: Mapped[bool] = mapped_column(default=True)
    science_sharing_enabled: Mapped[bool] = mapped_column(default=False)
    science_sharing_answered_at: Mapped[datetime | None]
    terms_accepted_at: Mapped[datetime | None]
    # The last revision given to one of the user's entries; incremented under this row's lock.
    entry_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deletion_requested_at: Mapped[datetime | None]
