"""The rules that compare a pushed entry with the stored version and the server's time."""

from datetime import datetime, timedelta
from operator import attrgetter

from shoalbook.entries.inputs import EntryInput
from shoalbook.entries.models import Entry
from shoalbook.entries.schemas import EntryError, EntryErrorCode

FUTURE_TOLERANCE = timedelta(minutes=5)
# The longest span of two calendar years, so the server accepts whatever the phone does.
MAX_OBSERVATION_AGE = timedelta(days=731)
TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)

get_content = attrgetter(*(name for name in EntryInput.model_fields if name != "updated_at"))


def is_resend(entry: EntryInput, stored: Entry, *, now: datetime) -> bool:
    """A future `updatedAt` was clamped on its first arrival, so it never equals the stored one."""
    has_same_time = entry.updated_at == stored.updated_at or entry.updated_at > now
    return has_same_time and get_content(entry) == get_content(stored)


def clamp_updated_at(entry: EntryInput, stored: Entry | None, *, now: datetime) -> datetime:
    """Limit `updatedAt` to `now`, but keep it above the version that it replaces."""
    updated_at = min(entry.updated_at, now)
    return max(updated_at, stored.updated_at + TIMESTAMP_RESOLUTION) if stored else updated_at


def find_time_error(entry: EntryInput, stored: Entry | None, *, now: datetime) -> EntryError | None:
    if entry.observed_at is None:
        return None
    if entry.observed_at > now + FUTURE_TOLERANCE:
        message = "observedAt is more than 5 minutes after the server's time"
        return EntryError(
            code=EntryErrorCode.OBSERVED_IN_FUTURE, message=message, field="observedAt"
        )
    # Old entries stay editable, and their deletion can be undone.
    if stored and (stored.deleted or stored.observed_at == entry.observed_at):
        return None
    if entry.observed_at < min(entry.updated_at, now) - MAX_OBSERVATION_AGE:
        message = "observedAt is more than 2 years before updatedAt"
        return EntryError(code=EntryErrorCode.OBSERVED_TOO_OLD, message=message, field="observedAt")
    return None


def find_photo_error(entry: EntryInput, *, missing_keys: set[str]) -> EntryError | None:
    if keys := missing_keys.intersection(entry.photo_keys or ()):
        message = f"Unknown photo keys: {sorted(keys)}"
        return EntryError(code=EntryErrorCode.PHOTO_MISSING, message=message, field="photoKeys")
    return None
