"""Projects and the versions of their field definitions."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.orm import Session

from shoalbook.errors import ApiError, NotFoundError
from shoalbook.organisations.models import Organisation
from shoalbook.projects.models import Project, ProjectForm, ProjectMember, ProjectRecord
from shoalbook.projects.schemas import (
    MAX_FIELDS_VERSION,
    AdminProject,
    ProjectResponse,
    ProjectUpdate,
)
from shoalbook.users.models import User

MAX_PROJECTS_PER_ORGANISATION = 200


def select_project_row_count(model: type[ProjectMember | ProjectRecord]) -> ScalarSelect[int]:
    """Count the enclosing query's project's rows, without those of accounts being deleted."""
    return (
        select(func.count())
        .select_from(model)
        .join(User, User.id == model.user_id)
        .where(model.project_id == Project.id, User.deletion_requested_at.is_(None))
        .scalar_subquery()
    )


PROJECTS = (
    select(
        *Project.__table__.columns,
        Organisation.name.label("organisation_name"),
        ProjectForm.fields,
    )
    .join_from(Project, Organisation)
    .join(ProjectForm, ProjectForm.project_id == Project.id)
    .where(ProjectForm.version == Project.fields_version)
    .order_by(Project.active.desc(), func.lower(Project.name), Project.id)
)
PROJECTS_WITH_COUNTS = PROJECTS.add_columns(
    select_project_row_count(ProjectMember).label("member_count"),
    select_project_row_count(ProjectRecord).label("record_count"),
)


def list_member_projects(session: Session, *, user_id: UUID) -> list[ProjectResponse]:
    project_ids = select(ProjectMember.project_id).where(ProjectMember.user_id == user_id)
    rows = session.execute(PROJECTS.where(Project.id.in_(project_ids)))
    return [ProjectResponse.model_validate(row) for row in rows]


def list_organisation_projects(
    session: Session, *, org_ids: Collection[UUID]
) -> list[AdminProject]:
    rows = session.execute(PROJECTS_WITH_COUNTS.where(Project.org_id.in_(org_ids)))
    return [AdminProject.model_validate(row) for row in rows]


def describe_project(session: Session, *, project_id: UUID) -> AdminProject:
    row = session.execute(PROJECTS_WITH_COUNTS.where(Project.id == project_id)).one()
    return AdminProject.model_validate(row)


def get_organisation_project(
    session: Session, *, project_id: UUID, org_ids: Collection[UUID]
) -> Project:
    project = session.scalar(
        select(Project).where(Project.id == project_id, Project.org_id.in_(org_ids))
    )
    if project is None:
        raise NotFoundError("Project")
    return project


def get_member_project(session: Session, *, project_id: UUID, user_id: UUID) -> Project:
    """An unknown `project_id` gets the same refusal as another team's project."""
    project = session.scalar(
        select(Project)
        .join(ProjectMember)
        .where(Project.id == project_id, ProjectMember.user_id == user_id)
    )
    if project is None:
        raise ApiError(403, "not_project_member", "The caller is not a member of the project")
    return project


def create_project(session: Session, *, org_id: UUID, request: ProjectUpdate) -> Project:
    project_count = session.scalars(select(func.count()).where(Project.org_id == org_id)).one()
    if project_count >= MAX_PROJECTS_PER_ORGANISATION:
        message = f"An organisation has at most {MAX_PROJECTS_PER_ORGANISATION} projects"
        raise ApiError(409, "project_limit_reached", message)
    project = Project(org_id=org_id, name=request.name, description=request.description)
    session.add(project)
    session.flush()
    fields = [field.model_dump(mode="json") for field in request.fields]
    session.add(ProjectForm(project_id=project.id, version=project.fields_version, fields=fields))
    session.flush()
    return project


def update_project(session: Session, *, project: Project, request: ProjectUpdate) -> None:
    """Changed fields become a new version, so that queued records stay valid."""
    # The lock gives concurrent edits consecutive versions.
    session.refresh(project, with_for_update=True)
    project.name = request.name
    project.description = request.description
    fields = [field.model_dump(mode="json") for field in request.fields]
    if fields == session.get_one(ProjectForm, (project.id, project.fields_version)).fields:
        return
    if project.fields_version >= MAX_FIELDS_VERSION:
        message = f"A project has at most {MAX_FIELDS_VERSION} versions of its fields"
        raise ApiError(409, "version_limit_reached", message)
    project.fields_version += 1
    session.add(ProjectForm(project_id=project.id, version=project.fields_version, fields=fields))
