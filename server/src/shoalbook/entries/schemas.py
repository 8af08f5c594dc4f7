"""The responses of the sync routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainSerializer, WithJsonSchema
from pydantic.json_schema import SkipJsonSchema

from shoalbook.entries.models import EntryKind, Fate
from shoalbook.schemas import ApiModel


def format_timestamp(value: datetime) -> str:
    """Format a UTC time as JavaScript's `toISOString` does."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class StoredEntry(ApiModel):
    id: UUID
    updated_at: Timestamp
    deleted: Literal[False]
    kind: EntryKind
    species_id: int | None
    species_text: str | None
    count: int
    observed_at: Timestamp
    utc_offset_minutes: int | None
    lat: float
    lng: float
    location_accuracy_m: float | None
    zone_id: UUID | None
    gear: str | None
    length_cm: float | None
    weight_kg: float | None
    fate: Fate | None
    behaviour: str | None
    distance_m: int | None
    note: str | None
    photo_keys: list[str]


class EntryTombstone(ApiModel):
    id: UUID
    updated_at: Timestamp
    deleted: Literal[True]


class EntryPage(ApiModel):
    entries: list[StoredEntry | EntryTombstone]
    cursor: str
    has_more: bool
    remaining_count: int = Field(description="The number of rows after this page.")


class EntryStatus(StrEnum):
    APPLIED = "applied"
    STALE = "stale"
    REJECTED = "rejected"


class EntryErrorCode(StrEnum):
    VALIDATION_ERROR = "validation_error"
    OBSERVED_IN_FUTURE = "observed_in_future"
    OBSERVED_TOO_OLD = "observed_too_old"
    PHOTO_MISSING = "photo_missing"


class EntryError(ApiModel):
    code: EntryErrorCode
    message: str
    field: str | SkipJsonSchema[None] = None


class EntryResult(ApiModel):
    """`applied` has the stored `updatedAt`, `stale` the stored `entry`, `rejected` an `error`."""

    id: str
    status: EntryStatus
    error: EntryError | SkipJsonSchema[None] = None
    updated_at: Timestamp | SkipJsonSchema[None] = None
    entry: StoredEntry | EntryTombstone | SkipJsonSchema[None] = None


class EntryBatchResult(ApiModel):
    results: list[EntryResult]
