from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shoalbook.errors import ApiError
from shoalbook.media.models import Media, MediaPurpose


def find_missing_keys(
    session: Session, *, keys: Collection[str], purpose: MediaPurpose, user_id: UUID | None
) -> set[str]:
    """Return the `keys` that `user_id` did not upload for `purpose`."""
    if not keys:
        return set()
    query = select(Media.key).where(
        Media.key.in_(keys), Media.purpose == purpose, Media.user_id == user_id
    )
    return set(keys) - set(session.scalars(query))


def require_uploaded_keys(
    session: Session, *, keys: Collection[str], purpose: MediaPurpose, user_id: UUID | None
) -> None:
    """Raise `photo_missing`, which tells a phone to upload its photos again."""
    missing_keys = find_missing_keys(session, keys=keys, purpose=purpose, user_id=user_id)
    if missing_keys:
        raise ApiError(409, "photo_missing", f"Unknown photo keys: {sorted(missing_keys)}")
