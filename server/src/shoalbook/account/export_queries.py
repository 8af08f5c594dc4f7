"""The CSV files of an export. Every table that refers to users has one."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from shoalbook.account.models import DeletionRequest
from shoalbook.auth.models import AuthSession
from shoalbook.community.models import (
    Comment,
    CommentAbuseReport,
    Post,
    PostAbuseReport,
    PostLike,
    UserBlock,
)
from shoalbook.database import Base
from shoalbook.entries.models import Entry
from shoalbook.events.models import Event, Rsvp
from shoalbook.media.models import Media
from shoalbook.organisations.models import Organisation, OrganisationAdmin
from shoalbook.projects.models import Project, ProjectMember, ProjectRecord
from shoalbook.species.models import Species
from shoalbook.users.models import User
from shoalbook.zones.models import Zone

ExportQuery = Select[*tuple[Any, ...]]


def select_owned_rows(model: type[Base], user_id: UUID, *leading_columns: Any) -> ExportQuery:
    """Select every column, so that one added later is exported too."""
    table = model.__table__
    columns = [column for column in table.columns if column.name != "user_id"]
    return select(*leading_columns, *columns).select_from(table).where(table.c.user_id == user_id)


def select_entries(user_id: UUID) -> ExportQuery:
    """Leave out tombstones, which have no content."""
    local_time = Entry.observed_at + func.make_interval(0, 0, 0, 0, 0, Entry.utc_offset_minutes)
    species_name = func.coalesce(Species.common_name, Species.scientific_name, Entry.species_text)
    return (
        select_owned_rows(
            Entry,
            user_id,
            func.to_char(local_time, "YYYY-MM-DD HH24:MI").label("local_time"),
            species_name.label("species"),
            Species.scientific_name,
            Zone.name.label("zone"),
        )
        .outerjoin(Species, Species.id == Entry.species_id)
        .outerjoin(Zone, Zone.id == Entry.zone_id)
        .where(~Entry.deleted)
        .order_by(Entry.observed_at, Entry.id)
    )


def build_export_queries(user_id: UUID) -> dict[str, ExportQuery]:
    project_name = Project.name.label("project")
    return {
        "profile.csv": select(*User.__table__.columns).where(User.id == user_id),
        "entries.csv": select_entries(user_id),
        "posts.csv": select_owned_rows(Post, user_id).order_by(Post.created_at),
        "comments.csv": select_owned_rows(Comment, user_id).order_by(Comment.created_at),
        "likes.csv": select_owned_rows(PostLike, user_id),
        "reported_posts.csv": select_owned_rows(PostAbuseReport, user_id),
        "reported_comments.csv": select_owned_rows(CommentAbuseReport, user_id),
        "blocked_people.csv": select_owned_rows(UserBlock, user_id, User.display_name).join(
            User, User.id == UserBlock.blocked_user_id
        ),
        "rsvps.csv": select_owned_rows(Rsvp, user_id, Event.title, Event.starts_at).join(Event),
        "memberships.csv": select_owned_rows(ProjectMember, user_id, project_name).join(Project),
        "project_records.csv": select_owned_rows(ProjectRecord, user_id, project_name)
        .join(Project, Project.id == ProjectRecord.project_id)
        .order_by(ProjectRecord.recorded_at),
        "admin_roles.csv": select_owned_rows(
            OrganisationAdmin, user_id, Organisation.name.label("organisation")
        ).join(Organisation),
        "photos.csv": select_owned_rows(Media, user_id),
        "sessions.csv": select_owned_rows(AuthSession, user_id),
        "deletion_requests.csv": select_owned_rows(DeletionRequest, user_id),
    }
