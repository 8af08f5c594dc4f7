"""Project membership, which admins manage by email."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.errors import ApiError
from shoalbook.projects.models import ProjectMember
from shoalbook.projects.schemas import ProjectMemberResponse
from shoalbook.users.models import User
from shoalbook.users.service import get_or_create_user

MAX_MEMBER_COUNT = 1000


def list_members(session: Session, *, project_id: UUID) -> list[ProjectMemberResponse]:
    rows = session.execute(
        select(ProjectMember.id, User.email)
        .join_from(ProjectMember, User)
        .where(ProjectMember.project_id == project_id, User.deletion_requested_at.is_(None))
        .order_by(User.email)
    )
    return [ProjectMemberResponse.model_validate(row) for row in rows]


def add_member(session: Session, *, project_id: UUID, email: str) -> ProjectMemberResponse:
    """Idempotent. An `email` without an account gets one, which its first sign-in takes over."""
    user = get_or_create_user(session, email=email)
    session.execute(
        insert(ProjectMember)
        .values(project_id=project_id, user_id=user.id)
        .on_conflict_do_nothing()
    )
    is_in_project = ProjectMember.project_id == project_id
    if session.scalars(select(func.count()).where(is_in_project)).one() > MAX_MEMBER_COUNT:
        message = f"A project has at most {MAX_MEMBER_COUNT} members"
        raise ApiError(409, "member_limit_reached", message)
    member_id = session.scalars(
        select(ProjectMember.id).where(is_in_project, ProjectMember.user_id == user.id)
    ).one()
    return ProjectMemberResponse(id=member_id, email=email)


def remove_member(session: Session, *, project_id: UUID, member_id: UUID) -> None:
    """Idempotent. The member's records stay with the project."""
    session.execute(
        delete(ProjectMember).where(
            ProjectMember.project_id == project_id, ProjectMember.id == member_id
        )
    )
