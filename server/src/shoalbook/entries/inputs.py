"""What a phone pushes, and the validation rules that need no stored state."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    GetPydanticSchema,
    PlainValidator,
    Strict,
    StrictBool,
    StrictFloat,
    StrictInt,
    ValidationError,
    model_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from shoalbook.entries.models import EntryKind, Fate
from shoalbook.entries.schemas import EntryError, EntryErrorCode
from shoalbook.schemas import ApiModel, Latitude, Longitude, MediaKey, Text
from shoalbook.species.models import MAX_SPECIES_ID
from shoalbook.timestamps import Timestamp

MAX_BATCH_SIZE = 500
MAX_ECHOED_ID_LENGTH = 100
REQUIRED_FIELDS = ("kind", "count", "observed_at", "lat", "lng")


def truncate_to_milliseconds(value: datetime) -> datetime:
    excess = value.microsecond % 1000
    return value.replace(microsecond=value.microsecond - excess) if excess else value


InputTimestamp = Annotated[Timestamp, AfterValidator(truncate_to_milliseconds)]


def create_field_error(field: str, message: str) -> PydanticCustomError:
    return PydanticCustomError("entry_rule", "{message}", {"field": field, "message": message})


class EntryInput(ApiModel):
    """Unless `deleted`, it needs kind, count, observedAt, lat, lng, and speciesId or speciesText.

    Unknown fields are ignored, and so is the content of a tombstone.
    """

    id: UUID
    updated_at: InputTimestamp
    deleted: StrictBool = False

    kind: EntryKind | None = None
    species_id: Annotated[StrictInt, Field(ge=1, le=MAX_SPECIES_ID)] | None = None
    species_text: Annotated[Text, Field(max_length=100)] | None = None
    count: Annotated[StrictInt, Field(ge=1, le=10_000)] | None = None
    observed_at: InputTimestamp | None = None
    utc_offset_minutes: Annotated[StrictInt, Field(ge=-840, le=840)] | None = None
    lat: Annotated[Latitude, Strict()] | None = None
    lng: Annotated[Longitude, Strict()] | None = None
    location_accuracy_m: Annotated[StrictFloat, Field(ge=0)] | None = None
    gear: Annotated[Text, Field(max_length=50)] | None = None
    length_cm: Annotated[StrictFloat, Field(ge=0.5, le=500)] | None = None
    weight_kg: Annotated[StrictFloat, Field(ge=0, le=1_000)] | None = None
    fate: Fate | None = None
    behaviour: Annotated[Text, Field(max_length=50)] | None = None
    distance_m: Annotated[StrictInt, Field(ge=0, le=50_000)] | None = None
    note: Annotated[Text, Field(max_length=2_000)] | None = None
    photo_keys: Annotated[list[MediaKey], Field(max_length=4)] | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if self.deleted:
            return self
        for name in REQUIRED_FIELDS:
            if getattr(self, name) is None:
                raise create_field_error(to_camel(name), "Field required")
        if self.species_id is None and not self.species_text:
            raise create_field_error("speciesText", "Either speciesId or speciesText is required")
        if self.lat == 0 and self.lng == 0:
            raise create_field_error("lat", "The position 0,0 denotes a missing GPS fix")
        if self.photo_keys is None:
            self.photo_keys = []
        return self


@dataclass(frozen=True)
class InvalidEntry:
    id: str
    error: EntryError


def get_echoed_id(row: Any) -> str:
    """Return the ID of an invalid row, or "" when it has none that a response can carry."""
    row_id = row.get("id") if isinstance(row, dict) else None
    is_usable = isinstance(row_id, str) and row_id.isprintable()
    return str(row_id)[:MAX_ECHOED_ID_LENGTH] if is_usable else ""


def describe_error(error: ValidationError) -> EntryError:
    detail = error.errors()[0]
    field = detail["loc"][0] if detail["loc"] else detail.get("ctx", {}).get("field")
    if field is None:
        return EntryError(code=EntryErrorCode.VALIDATION_ERROR, message=detail["msg"])
    message = f"{field}: {detail['msg']}"
    return EntryError(code=EntryErrorCode.VALIDATION_ERROR, message=message, field=str(field))


def parse_entry(row: Any) -> EntryInput | InvalidEntry:
    """Return the error instead of raising it, so that one row cannot fail its batch."""
    if isinstance(row, dict) and row.get("deleted") is True:
        row = {name: row[name] for name in ("id", "updatedAt", "deleted") if name in row}
    try:
        return EntryInput.model_validate(row)
    except ValidationError as error:
        return InvalidEntry(id=get_echoed_id(row), error=describe_error(error))


# The OpenAPI file shows only EntryInput.
ParsedEntry = Annotated[
    EntryInput | InvalidEntry,
    GetPydanticSchema(lambda _source, handler: handler(EntryInput)),
    PlainValidator(parse_entry, json_schema_input_type=EntryInput),
]


class EntryBatch(ApiModel):
    entries: list[ParsedEntry] = Field(max_length=MAX_BATCH_SIZE)
