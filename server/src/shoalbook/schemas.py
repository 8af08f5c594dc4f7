"""The base model and field types that every request and response uses."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


# PostgreSQL cannot store NUL. Every use adds its own `max_length`.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Email = Annotated[EmailStr, AfterValidator(str.lower), Field(max_length=254)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
MediaKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]
