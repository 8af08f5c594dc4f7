from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shoalbook.schemas import ApiModel, Text
from shoalbook.users.models import Role


class ProfileOrganisation(ApiModel):
    id: UUID
    name: str


class UserProfile(ApiModel):
    id: UUID
    email: str
    display_name: str
    community: str | None
    role: Role
    org_ids: list[UUID]
    organisations: list[ProfileOrganisation]
    alerts_on: bool
    units: Literal["metric"]
    science_sharing_enabled: bool
    science_sharing_answered: bool
    terms_accepted: bool
    created_at: datetime


class ProfileUpdate(ApiModel):
    """An absent or null field keeps its value, except that a null or empty `community` clears."""

    display_name: Annotated[Text, Field(min_length=1, max_length=50)] | None = None
    community: Annotated[Text, Field(max_length=80)] | None = None
    alerts_on: bool | None = None
    science_sharing_enabled: bool | None = None
    terms_accepted: bool | None = None


class OperatorContact(ApiModel):
    name: str
    email: str
