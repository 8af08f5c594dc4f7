from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shoalbook.projects.fields import (
    MAX_FIELD_COUNT,
    Answer,
    FieldKey,
    FieldListRequest,
    LocationAnswer,
    ProjectField,
)
from shoalbook.schemas import ApiModel, Email, Latitude, Longitude, Text
from shoalbook.timestamps import Timestamp

MAX_FIELDS_VERSION = 1000


class ProjectResponse(ApiModel):
    id: UUID
    org_id: UUID
    organisation_name: str
    name: str
    description: str
    active: bool
    fields: list[ProjectField]
    fields_version: int


class ProjectList(ApiModel):
    projects: list[ProjectResponse]


class AdminProject(ProjectResponse):
    member_count: int
    record_count: int


class AdminProjectList(ApiModel):
    projects: list[AdminProject]


class ProjectUpdate(ApiModel):
    name: Annotated[Text, Field(min_length=1, max_length=120)]
    description: Annotated[Text, Field(max_length=2000)] = ""
    fields: FieldListRequest


class ProjectRequest(ProjectUpdate):
    org_id: UUID | None = None


class ProjectMemberRequest(ApiModel):
    email: Email


class ProjectMemberResponse(ApiModel):
    """Has nothing that differs between an address with an account and one without."""

    id: UUID
    email: str


class ProjectMemberList(ApiModel):
    members: list[ProjectMemberResponse]


class ProjectRecordRequest(ApiModel):
    id: UUID
    fields_version: int = Field(ge=1, le=MAX_FIELDS_VERSION)
    values: dict[FieldKey, Answer | None] = Field(max_length=MAX_FIELD_COUNT)
    lat: Latitude
    lng: Longitude
    recorded_at: Timestamp


class ProjectRecordResponse(ApiModel):
    id: UUID
    project_id: UUID
    fields_version: int
    values: dict[str, str | float | LocationAnswer]
    lat: float
    lng: float
    recorded_at: datetime


class AdminProjectRecord(ProjectRecordResponse):
    author_name: str
    author_email: str


class ProjectFormResponse(ApiModel):
    version: int
    fields: list[ProjectField]


class ProjectRecordPage(ApiModel):
    """`forms` has the field definitions of each `fieldsVersion` in `records`."""

    records: list[ProjectRecordResponse]
    forms: list[ProjectFormResponse]
    next_cursor: str | None


class AdminProjectRecordPage(ApiModel):
    """`forms` has the field definitions of each `fieldsVersion` in `records`."""

    records: list[AdminProjectRecord]
    forms: list[ProjectFormResponse]
    next_cursor: str | None
