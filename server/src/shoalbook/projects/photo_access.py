from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shoalbook.organisations.models import OrganisationAdmin
from shoalbook.projects.models import Project, ProjectRecord
from shoalbook.users.models import User


def can_view_project_photo(session: Session, *, key: str, user_id: UUID) -> bool:
    """Return whether `key` is in a record of an organisation that `user_id` administers."""
    records = (
        select(ProjectRecord.id)
        .join(Project, Project.id == ProjectRecord.project_id)
        .join(OrganisationAdmin, OrganisationAdmin.org_id == Project.org_id)
        .join(User, User.id == ProjectRecord.user_id)
        .where(User.deletion_requested_at.is_(None))
        .where(ProjectRecord.photo_keys.contains([key]), OrganisationAdmin.user_id == user_id)
    )
    return session.scalars(select(records.exists())).one()
