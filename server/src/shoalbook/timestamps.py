"""The field type for every time in a request."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
# A page cursor holds a time as at most 17 digits of microseconds.
MAX_TIMESTAMP = datetime(5000, 1, 1, tzinfo=UTC)


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(f"must be from {MIN_TIMESTAMP.year} and before {MAX_TIMESTAMP.year}")
    return value.astimezone(UTC)


# The range is wide, so that a wrong clock on a phone does not lose what it queued.
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
