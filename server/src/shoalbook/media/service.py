import secrets
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shoalbook.clock import get_current_time
from shoalbook.errors import ApiError
from shoalbook.media.images import reencode_image
from shoalbook.media.models import Media, MediaPurpose
from shoalbook.media.store import MediaStore


def save_upload(
    session: Session,
    media_store: MediaStore,
    *,
    content: bytes,
    purpose: MediaPurpose,
    user_id: UUID | None,
) -> str:
    """Store the image and return its key. A report photo keeps neither `user_id` nor the time."""
    is_report = purpose == MediaPurpose.REPORT
    start_of_day = get_current_time().replace(hour=0, minute=0, second=0, microsecond=0)
    key = secrets.token_hex(16)
    media_store.write_file(
        key,
        reencode_image(content, keep_location=is_report),
        modified_at=start_of_day if is_report else None,
    )
    session.add(Media(key=key, purpose=purpose, user_id=None if is_report else user_id))
    session.flush()
    return key


def find_missing_keys(
    session: Session, *, keys: Collection[str], purpose: MediaPurpose, user_id: UUID | None
) -> set[str]:
    """Return the `keys` that `user_id` did not upload for `purpose`.

    The other keys are locked against the orphan sweep until the transaction ends.
    """
    if not keys:
        return set()
    query = select(Media.key).where(
        Media.key.in_(keys), Media.purpose == purpose, Media.user_id == user_id
    )
    return set(keys) - set(session.scalars(query.with_for_update(read=True, key_share=True)))


def require_uploaded_keys(
    session: Session, *, keys: Collection[str], purpose: MediaPurpose, user_id: UUID | None
) -> None:
    """Raise `photo_missing`, which tells a phone to upload its photos again."""
    missing_keys = find_missing_keys(session, keys=keys, purpose=purpose, user_id=user_id)
    if missing_keys:
        raise ApiError(409, "photo_missing", f"Unknown photo keys: {sorted(missing_keys)}")
