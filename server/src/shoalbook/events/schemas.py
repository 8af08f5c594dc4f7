from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from shoalbook.events.models import EventKind
from shoalbook.schemas import ApiModel, Latitude, Longitude, Text
from shoalbook.timestamps import Timestamp

MAX_TITLE_LENGTH = 120
MAX_PLACE_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 2000
MAX_CAPACITY = 10_000


class UpdateEventRequest(ApiModel):
    kind: EventKind
    title: Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
    description: Annotated[Text, Field(max_length=MAX_DESCRIPTION_LENGTH)] = ""
    starts_at: Timestamp
    place: Annotated[Text, Field(min_length=1, max_length=MAX_PLACE_LENGTH)]
    lat: Latitude | None = None
    lng: Longitude | None = None
    capacity: Annotated[int, Field(ge=1, le=MAX_CAPACITY)] | None = None

    @model_validator(mode="after")
    def require_complete_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class CreateEventRequest(UpdateEventRequest):
    id: UUID | None = None
    org_id: UUID | None = None


class EventDetails(ApiModel):
    id: UUID
    org_id: UUID
    kind: EventKind
    title: str
    description: str
    starts_at: datetime
    place: str
    lat: float | None
    lng: float | None
    capacity: int | None
    rsvp_count: int
    cancelled: bool


class EventResponse(EventDetails):
    organisation_name: str
    is_going: bool


class EventList(ApiModel):
    events: list[EventResponse]


class AttendeeResponse(ApiModel):
    display_name: str


class AttendeeList(ApiModel):
    attendees: list[AttendeeResponse]
