"""Storing and listing project records."""

from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import Select, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.community.pagination import EPOCH, MICROSECOND, PageRequest, decode_cursor
from shoalbook.errors import ApiError
from shoalbook.media.models import MediaPurpose
from shoalbook.media.service import require_uploaded_keys
from shoalbook.projects.fields import (
    InvalidRecordError,
    ProjectFieldType,
    field_list_adapter,
    validate_answers,
)
from shoalbook.projects.models import Project, ProjectForm, ProjectRecord
from shoalbook.projects.schemas import (
    AdminProjectRecord,
    AdminProjectRecordPage,
    ProjectFormResponse,
    ProjectRecordRequest,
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


def select_records(project_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select records with their authors, the latest first, without accounts being deleted."""
    return (
        select(
            *ProjectRecord.__table__.columns,
            User.display_name.label("author_name"),
            User.email.label("author_email"),
        )
        .join_from(ProjectRecord, User)
        .where(ProjectRecord.project_id == project_id, User.deletion_requested_at.is_(None))
        .order_by(ProjectRecord.recorded_at.desc(), ProjectRecord.id.desc())
    )


def encode_cursor(record: AdminProjectRecord) -> str:
    return f"{(record.recorded_at - EPOCH) // MICROSECOND}_{record.id.hex}"


def list_records(
    session: Session, *, project_id: UUID, author_id: UUID | None, page: PageRequest
) -> AdminProjectRecordPage:
    """List the records of `author_id`, or of every author when it is None."""
    query = select_records(project_id)
    if author_id is not None:
        query = query.where(ProjectRecord.user_id == author_id)
    if page.cursor is not None:
        sort_key = tuple_(ProjectRecord.recorded_at, ProjectRecord.id)
        query = query.where(sort_key < decode_cursor(page.cursor))
    rows = session.execute(query.limit(page.limit + 1)).all()
    records = [AdminProjectRecord.model_validate(row) for row in rows[: page.limit]]
    forms = session.scalars(
        select(ProjectForm)
        .where(ProjectForm.project_id == project_id)
        .where(ProjectForm.version.in_({record.fields_version for record in records}))
        .order_by(ProjectForm.version)
    )
    return AdminProjectRecordPage(
        records=records,
        forms=[ProjectFormResponse.model_validate(form) for form in forms],
        next_cursor=encode_cursor(records[-1]) if len(rows) > page.limit else None,
    )
