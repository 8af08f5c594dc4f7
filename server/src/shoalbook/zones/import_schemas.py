from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, TypeAdapter, ValidationError, field_validator

from shoalbook.schemas import ApiModel
from shoalbook.zones.models import ZoneType
from shoalbook.zones.schemas import ZoneGeometry

MAX_PROPERTY_NAME_LENGTH = 200
MAX_TYPE_MAPPING_LENGTH = 50_000

PropertyName = Annotated[str, Field(max_length=MAX_PROPERTY_NAME_LENGTH)]
type_mapping_adapter = TypeAdapter(dict[str, ZoneType])


class ZoneImportRequest(ApiModel):
    file: UploadFile
    name_property: PropertyName | None = Field(
        None, description="Without it, zones are named after the file."
    )
    default_type: ZoneType
    type_property: PropertyName | None = None
    type_mapping: str = Field(
        "{}",
        max_length=MAX_TYPE_MAPPING_LENGTH,
        description="A JSON object from values of typeProperty to zone types.",
    )
    dry_run: bool = False
    replace_changed: bool = False
    org_id: UUID | None = None

    @field_validator("type_mapping")
    @classmethod
    def validate_type_mapping(cls, type_mapping: str) -> str:
        try:
            type_mapping_adapter.validate_json(type_mapping)
        except ValidationError as error:
            message = f"must be a JSON object whose values are {', '.join(ZoneType)}"
            raise ValueError(message) from error
        return type_mapping

    def parse_type_mapping(self) -> dict[str, ZoneType]:
        mapping = type_mapping_adapter.validate_json(self.type_mapping)
        return {designation.strip(): type_ for designation, type_ in mapping.items()}


class ZoneImportStatus(StrEnum):
    """How a feature relates to the organisation's zones.

    `changed` is another boundary for a zone of the same name. It replaces that zone's boundary
    with `replaceChanged`, and otherwise becomes a zone of its own.
    """

    NEW = "new"
    UNCHANGED = "unchanged"
    CHANGED = "changed"


class ImportedZone(ApiModel):
    feature_index: int
    id: UUID | None = Field(description="Null in a dry run for a zone that would be created.")
    name: str
    type: ZoneType
    status: ZoneImportStatus
    outline: ZoneGeometry | None = Field(description="A coarse shape, only in a dry run.")


class FeatureSkipCode(StrEnum):
    DUPLICATE = "duplicate"
    MISSING_NAME = "missing_name"
    MISSING_GEOMETRY = "missing_geometry"
    NOT_A_POLYGON = "not_a_polygon"
    MALFORMED_GEOMETRY = "malformed_geometry"
    COORDINATES_OUT_OF_RANGE = "coordinates_out_of_range"
    UNDECLARED_PROJECTION = "undeclared_projection"
    NO_AREA = "no_area"
    TOO_MANY_POSITIONS = "too_many_positions"


class SkippedFeature(ApiModel):
    feature_index: int
    name: str | None
    code: FeatureSkipCode
    reason: str


class ZoneImportResponse(ApiModel):
    zones: list[ImportedZone]
    skipped: list[SkippedFeature]


class ZoneFilePropertyValue(ApiModel):
    value: str
    feature_count: int
    suggested_type: ZoneType | None


class ZoneFileProperty(ApiModel):
    name: str
    distinct_value_count: int
    values: list[ZoneFilePropertyValue] = Field(description="At most 50, most frequent first.")


class ZoneFileInspection(ApiModel):
    feature_count: int
    properties: list[ZoneFileProperty]
    suggested_name_property: str | None
    suggested_type_property: str | None
