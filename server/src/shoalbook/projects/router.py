from uuid import UUID

from fastapi import APIRouter

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import DatabaseSession
from shoalbook.pagination import RequestedPage
from shoalbook.projects import records, service
from shoalbook.projects.admin_router import router as admin_router
from shoalbook.projects.schemas import (
    ProjectList,
    ProjectRecordPage,
    ProjectRecordRequest,
    ProjectRecordResponse,
)

router = APIRouter(tags=["projects"])
router.include_router(admin_router)


@router.get("/projects")
def list_projects(session: DatabaseSession, user: CurrentUser) -> ProjectList:
    """List the caller's projects, the active ones first."""
    return ProjectList(projects=service.list_member_projects(session, user_id=user.id))


@router.post("/projects/{project_id}/records")
def create_project_record(
    session: DatabaseSession, user: CurrentUser, project_id: UUID, body: ProjectRecordRequest
) -> ProjectRecordResponse:
    """Validate a record against its `fieldsVersion`. Resending an `id` returns the stored record.

    Refusal codes: `not_project_member`, `project_closed`, `invalid_record`, `photo_missing`.
    """
    record = records.store_record(session, project_id=project_id, user_id=user.id, request=body)
    return ProjectRecordResponse.model_validate(record)


@router.get("/projects/{project_id}/records")
def list_project_records(
    session: DatabaseSession, user: CurrentUser, project_id: UUID, page: RequestedPage
) -> ProjectRecordPage:
    """List the caller's own records, the latest first."""
    project = service.get_member_project(session, project_id=project_id, user_id=user.id)
    result = records.list_records(session, project_id=project.id, author_id=user.id, page=page)
    return ProjectRecordPage.model_validate(result)
