from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from shoalbook.schemas import ApiModel, Text
from shoalbook.species.models import MAX_SPECIES_ID
from shoalbook.zones.models import ZoneType

MAX_NAME_LENGTH = 200
MAX_RULE_COUNT = 30
MAX_RULE_LENGTH = 500
MAX_SPECIES_LIMIT_COUNT = 200
MAX_LENGTH_CM = 5000
MAX_BAG_LIMIT = 100_000
DAYS_PER_LEAP_YEAR = 366


class ZoneGeometry(ApiModel):
    """GeoJSON with [longitude, latitude] positions, split at 180° and within ±180°."""

    type: Literal["MultiPolygon"]
    coordinates: list[list[list[list[float]]]]


class SpeciesLimit(ApiModel):
    species_id: int = Field(ge=1, le=MAX_SPECIES_ID)
    min_length_cm: float | None = Field(gt=0, le=MAX_LENGTH_CM)
    bag_limit: int | None = Field(ge=0, le=MAX_BAG_LIMIT)


class ZoneSummary(ApiModel):
    id: UUID
    org_id: UUID
    name: str
    type: ZoneType
    bbox: tuple[float, float, float, float] = Field(
        description="West, south, east, north. A zone across 180° spans -180 to 180."
    )
    rules: list[str]
    season_start: date | None
    season_end: date | None
    is_annual: bool
    species_limits: list[SpeciesLimit]
    updated_at: datetime


class ZoneRecord(ZoneSummary):
    geometry: ZoneGeometry


class ZoneChangesResponse(ApiModel):
    zones: list[ZoneRecord]
    deleted_ids: list[UUID]
    cursor: str


class AdminZoneListResponse(ApiModel):
    zones: list[ZoneSummary]


class ZoneUpdateRequest(ApiModel):
    name: Text = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    type: ZoneType
    rules: list[Annotated[Text, Field(min_length=1, max_length=MAX_RULE_LENGTH)]] = Field(
        max_length=MAX_RULE_COUNT, description="The main rule comes first."
    )
    season_start: date | None
    season_end: date | None
    is_annual: bool = Field(description="Whether only the month and day of the season count.")
    species_limits: list[SpeciesLimit] = Field(max_length=MAX_SPECIES_LIMIT_COUNT)

    @model_validator(mode="after")
    def validate_season(self) -> Self:
        if self.season_start is None and self.season_end is None:
            return self
        if self.season_start is None or self.season_end is None:
            raise ValueError("seasonStart and seasonEnd must both be set or both be null")
        duration_days = (self.season_end - self.season_start).days
        if not self.is_annual and duration_days < 0:
            raise ValueError("seasonEnd must not be before seasonStart unless isAnnual is true")
        if self.is_annual and duration_days >= DAYS_PER_LEAP_YEAR:
            raise ValueError("seasonEnd must be within a year of seasonStart when isAnnual is true")
        return self

    @model_validator(mode="after")
    def validate_species_limits(self) -> Self:
        if len({limit.species_id for limit in self.species_limits}) < len(self.species_limits):
            raise ValueError("speciesLimits must not repeat a speciesId")
        for limit in self.species_limits:
            if limit.min_length_cm is None and limit.bag_limit is None:
                raise ValueError(f"speciesId {limit.species_id} needs minLengthCm or bagLimit")
        return self
