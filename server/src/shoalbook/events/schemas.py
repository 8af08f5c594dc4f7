from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from shoalbook.events.models import EventKind
from shoalbook.schemas import ApiModel, Latitude, Longitude, Text

MAX_TITLE_LENGTH = 120
MAX_PLACE_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 2000
MAX_CAPACITY = 10_000
MIN_START_YEAR = 2000
MAX_START_YEAR = 2099


def normalise_start_time(value: datetime) -> datetime:
    if not MIN_START_YEAR <= value.year <= MAX_START_YEAR:
        raise ValueError(f"The year must be from {MIN_START_YEAR} to {MAX_START_YEAR}")
    return value.astimezone(UTC)


class UpdateEventRequest(ApiModel):
    kind: EventKind
    title: Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
    description: Annotated[Text, Field(max_length=MAX_DESCRIPTION_LENGTH)] = ""
    starts_at: Annotated[AwareDatetime, AfterValidator(normalise_start_time)]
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
