"""Storing and listing project records."""

from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.errors import ApiError
from shoalbook.media.models import MediaPurpose
from shoalbook.media.service import require_uploaded_keys
from shoalbook.pagination import PageRequest, fetch_page
from shoalbook.projects.fields import (
    InvalidRecordError,
    ProjectFieldType,
    field_list_adapter,
    validate_answers,
)
from shoalbook.projects.models import RECORD_SORT_KEY, Project, ProjectForm, ProjectRecord
from shoalbook.projects.schemas import (
    AdminProjectRecord,
    AdminProjectRecordPage,
    ProjectFormResponse,
    ProjectRecordRequest,
    ProjectRecordResponse,
)
from shoalbook.projects.service import get_member_project
from shoalbook.users.models import User


def store_record(
    session: Session, *, project_id: UUID, user_id: UUID, request: ProjectRecordRequest
) -> ProjectRecord:
    """A stored record is returned as it is, even if the project would now refuse it."""
    record = session.get(ProjectRecord, request.id)
    if record is None:
        project = get_member_project(session, project_id=project_id, user_id=user_id)
        insert_record(session, project=project, user_id=user_id, request=request)
        record = session.get_one(ProjectRecord, request.id)
    if (record.project_id, record.user_id) != (project_id, user_id):
        raise InvalidRecordError("id belongs to another record")
    return record


def insert_record(
    session: Session, *, project: Project, user_id: UUID, request: ProjectRecordRequest
) -> None:
    if not project.active:
        raise ApiError(409, "project_closed", "The project accepts no new records")
    form = session.get(ProjectForm, (project.id, request.fields_version))
    if form is None:
        raise InvalidRecordError(f"fieldsVersion {request.fields_version} does not exist")
    fields = field_list_adapter.validate_python(form.fields)
    answers = validate_answers(fields, request.values)
    photo_keys = [
        str(answers[field.key])
        for field in fields
        if field.type == ProjectFieldType.PHOTO and field.key in answers
    ]
    require_uploaded_keys(session, keys=photo_keys, purpose=MediaPurpose.PROJECT, user_id=user_id)
    statement = insert(ProjectRecord).values(
        **request.model_dump(exclude={"values"}),
        project_id=project.id,
        user_id=user_id,
        values=to_jsonable_python(answers),
        photo_keys=photo_keys,
    )
    # A concurrent resend may have stored the record meanwhile.
    session.execute(statement.on_conflict_do_nothing())


def select_records(project_id: UUID) -> Select[ProjectRecord, str, str | None]:
    """Select records with their authors' names and emails, without accounts being deleted."""
    return (
        select(ProjectRecord, User.display_name, User.email)
        .join_from(ProjectRecord, User)
        .where(ProjectRecord.project_id == project_id, User.deletion_requested_at.is_(None))
    )


def list_records(
    session: Session, *, project_id: UUID, author_id: UUID | None, page: PageRequest
) -> AdminProjectRecordPage:
    """List the records of `author_id`, or of every author when it is None."""
    query = select_records(project_id)
    if author_id is not None:
        query = query.where(ProjectRecord.user_id == author_id)
    rows, next_cursor = fetch_page(
        session, query, sort_key=RECORD_SORT_KEY, page=page, newest_first=True
    )
    records = [
        AdminProjectRecord(
            **dict(ProjectRecordResponse.model_validate(record)),
            author_name=author_name,
            author_email=author_email,
        )
        for record, author_name, author_email in rows
    ]
    forms = session.scalars(
        select(ProjectForm)
        .where(ProjectForm.project_id == project_id)
        .where(ProjectForm.version.in_({record.fields_version for record in records}))
        .order_by(ProjectForm.version)
    )
    return AdminProjectRecordPage(
        records=records,
        forms=[ProjectFormResponse.model_validate(form) for form in forms],
        next_cursor=next_cursor,
    )
