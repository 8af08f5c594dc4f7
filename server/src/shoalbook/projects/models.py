from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.database import Base


class Project(Base):
    __tablename__ = "projects"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    active: Mapped[bool] = mapped_column(default=True)
    # The `version` of the current ProjectForm.
    fields_version: Mapped[int] = mapped_column(default=1)


class ProjectForm(Base):
    """One immutable version of a project's field definitions."""

    __tablename__ = "project_forms"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    fields: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class ProjectMember(Base):
    __tablename__ = "project_members"
    __table_args__ = (UniqueConstraint("project_id", "user_id"),)

    # Admins address a membership by this ID, so that adding an email does not reveal its user ID.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class ProjectRecord(Base):
    __tablename__ = "project_records"
    __table_args__ = (
        ForeignKeyConstraint(
            ["project_id", "fields_version"],
            ["project_forms.project_id", "project_forms.version"],
            ondelete="CASCADE",
        ),
        Index(None, "project_id", "recorded_at", "id"),
        Index(None, "user_id", "project_id", "recorded_at", "id"),
        Index(None, "photo_keys", postgresql_using="gin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    project_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    fields_version: Mapped[int]
    # Answers by field key; unanswered fields are absent.
    values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The answers to photo fields again, for access checks and the orphan sweep.
    photo_keys: Mapped[list[str]] = mapped_column(default=list)
    lat: Mapped[float]
    lng: Mapped[float]
    recorded_at: Mapped[datetime]


RECORD_SORT_KEY = (ProjectRecord.recorded_at, ProjectRecord.id)
