"""Field definitions, and the validation of a record's answers against them."""

from collections.abc import Mapping, Sequence
from enum import StrEnum
from typing import Annotated, Self

from pydantic import AfterValidator, Field, StringConstraints, TypeAdapter, model_validator

from shoalbook.errors import ApiError
from shoalbook.schemas import ApiModel, Latitude, Longitude, Text

MAX_FIELD_COUNT = 50
MAX_CHOICE_COUNT = 100
MAX_TEXT_ANSWER_LENGTH = 2000
MAX_NUMBER_MAGNITUDE = 1e15

FieldKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Label = Annotated[Text, Field(min_length=1, max_length=80)]


class ProjectFieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    CHOICE = "choice"
    PHOTO = "photo"
    LOCATION = "location"


class ProjectField(ApiModel):
    key: str
    label: str
    type: ProjectFieldType
    required: bool
    unit: str | None
    choices: list[str] | None


class ProjectFieldRequest(ApiModel):
    key: FieldKey
    label: Label
    type: ProjectFieldType
    required: bool = False
    unit: Annotated[Text, Field(max_length=20)] | None = None
    choices: Annotated[list[Label], Field(max_length=MAX_CHOICE_COUNT)] | None = None

    @model_validator(mode="after")
    def check_type_options(self) -> Self:
        self.unit = self.unit or None
        self.choices = self.choices or None
        if self.unit and self.type != ProjectFieldType.NUMBER:
            raise ValueError("unit is only allowed on a number field")
        if bool(self.choices) != (self.type == ProjectFieldType.CHOICE):
            raise ValueError("choices is required on a choice field and not allowed on others")
        if self.choices and len(set(self.choices)) < len(self.choices):
            raise ValueError("choices must be unique")
        return self


def check_unique_keys(fields: list[ProjectFieldRequest]) -> list[ProjectFieldRequest]:
    if len({field.key for field in fields}) < len(fields):
        raise ValueError("field keys must be unique")
    return fields


FieldListRequest = Annotated[
    list[ProjectFieldRequest],
    Field(min_length=1, max_length=MAX_FIELD_COUNT),
    AfterValidator(check_unique_keys),
]
field_list_adapter = TypeAdapter(list[ProjectField])


class LocationAnswer(ApiModel):
    lat: Latitude
    lng: Longitude


TextAnswer = Annotated[Text, Field(max_length=MAX_TEXT_ANSWER_LENGTH)]
NumberAnswer = Annotated[
    float, Field(strict=True, ge=-MAX_NUMBER_MAGNITUDE, le=MAX_NUMBER_MAGNITUDE)
]
Answer = TextAnswer | NumberAnswer | LocationAnswer

ANSWER_TYPES = {
    ProjectFieldType.TEXT: str,
    ProjectFieldType.NUMBER: float,
    ProjectFieldType.CHOICE: str,
    ProjectFieldType.PHOTO: str,
    ProjectFieldType.LOCATION: LocationAnswer,
}


class InvalidRecordError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "invalid_record", message)


def validate_answers(
    fields: Sequence[ProjectField], values: Mapping[str, Answer | None]
) -> dict[str, Answer]:
    """Return `values` without the blank ones, or raise `invalid_record`."""
    answers = {key: value for key, value in values.items() if value is not None and value != ""}
    if unknown_keys := answers.keys() - {field.key for field in fields}:
        raise InvalidRecordError(f"values has keys that are not fields: {sorted(unknown_keys)}")
    for field in fields:
        validate_answer(field, answers.get(field.key))
    return answers


def validate_answer(field: ProjectField, answer: Answer | None) -> None:
    if answer is None:
        if field.required:
            raise InvalidRecordError(f"values.{field.key} is required")
    elif not isinstance(answer, ANSWER_TYPES[field.type]):
        raise InvalidRecordError(f"values.{field.key} is not a {field.type} value")
    elif field.choices and answer not in field.choices:
        raise InvalidRecordError(f"values.{field.key} is not one of the field's choices")
