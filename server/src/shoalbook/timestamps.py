"""The field type for a time that a phone's clock supplied."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(f"must be from {MIN_TIMESTAMP.year} and before {MAX_TIMESTAMP.year}")
    return value.astimezone(UTC)


# The range is wide, so that a wrong clock on a phone does not lose what it queued.
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
