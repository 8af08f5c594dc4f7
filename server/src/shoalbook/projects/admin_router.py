"""Project administration, scoped to the admin's organisations."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from shoalbook.dependencies import Context, DatabaseSession
from shoalbook.organisations.dependencies import CurrentAdmin
from shoalbook.pagination import RequestedPage
from shoalbook.projects import members, records, service
from shoalbook.projects.export import stream_records_csv
from shoalbook.projects.models import Project
from shoalbook.projects.schemas import (
    AdminProject,
    AdminProjectList,
    AdminProjectRecordPage,
    ProjectMemberList,
    ProjectMemberRequest,
    ProjectMemberResponse,
    ProjectRequest,
    ProjectUpdate,
)

router = APIRouter(prefix="/admin/projects")


def get_administered_project(
    session: DatabaseSession,
    admin: CurrentAdmin,
    project_id: UUID,
) -> Project:
    return service.get_organisation_project(session, project_id=project_id, org_ids=admin.org_ids)


AdministeredProject = Annotated[Project, Depends(get_administered_project)]


@router.get("")
def list_admin_projects(session: DatabaseSession, admin: CurrentAdmin) -> AdminProjectList:
    projects = service.list_organisation_projects(session, org_ids=admin.org_ids)
    return AdminProjectList(projects=projects)


@router.post("", status_code=201)
def create_project(
    session: DatabaseSession, admin: CurrentAdmin, body: ProjectRequest
) -> AdminProject:
    org_id = admin.resolve_org_id(body.org_id)
    project = service.create_project(session, org_id=org_id, request=body)
    return service.describe_project(session, project_id=project.id)


@router.get("/{project_id}")
def get_admin_project(session: DatabaseSession, project: AdministeredProject) -> AdminProject:
    return service.describe_project(session, project_id=project.id)


@router.put("/{project_id}")
def update_project(
    session: DatabaseSession, project: AdministeredProject, body: ProjectUpdate
) -> AdminProject:
    """A change of `fields` increments `fieldsVersion`."""
    service.update_project(session, project=project, request=body)
    return service.describe_project(session, project_id=project.id)


@router.post("/{project_id}/close")
def close_project(session: DatabaseSession, project: AdministeredProject) -> AdminProject:
    project.active = False
    return service.describe_project(session, project_id=project.id)


@router.post("/{project_id}/reopen")
def reopen_project(session: DatabaseSession, project: AdministeredProject) -> AdminProject:
    project.active = True
    return service.describe_project(session, project_id=project.id)


@router.get("/{project_id}/members")
def list_project_members(
    session: DatabaseSession, project: AdministeredProject
) -> ProjectMemberList:
    return ProjectMemberList(members=members.list_members(session, project_id=project.id))


@router.post("/{project_id}/members")
def add_project_member(
    session: DatabaseSession, project: AdministeredProject, body: ProjectMemberRequest
) -> ProjectMemberResponse:
    return members.add_member(session, project_id=project.id, email=body.email)


@router.delete("/{project_id}/members/{member_id}", status_code=204)
def remove_project_member(
    session: DatabaseSession,
    project: AdministeredProject,
    member_id: UUID,
) -> None:
    members.remove_member(session, project_id=project.id, member_id=member_id)


@router.get("/{project_id}/records")
def list_admin_project_records(
    session: DatabaseSession, project: AdministeredProject, page: RequestedPage
) -> AdminProjectRecordPage:
    return records.list_records(session, project_id=project.id, author_id=None, page=page)


@router.get(
    "/{project_id}/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
def export_project_records(context: Context, project: AdministeredProject) -> StreamingResponse:
    return StreamingResponse(
        stream_records_csv(context.session_factory, project.id),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="project-records.csv"'},
    )
