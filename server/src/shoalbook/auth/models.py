from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.database import Base


class AuthSession(Base):
    """A signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class EmailCode(Base):
    """The current code of an email address, and the wrong codes that were tried against it."""

    __tablename__ = "email_codes"

    # Both hashes are keyed with SECRET_KEY, so a copy of the table cannot be brute-forced.
    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    code_expires_at: Mapped[datetime]
    failure_count: Mapped[int]
    failures_expire_at: Mapped[datetime]
