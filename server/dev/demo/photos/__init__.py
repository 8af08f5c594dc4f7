"""Sea scenes that stand in for users' photos in the demo."""

from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from shoalbook.media.models import MediaPurpose
from shoalbook.media.service import save_upload
from shoalbook.media.store import MediaStore

PHOTO_NAMES = ("whale", "dolphin", "fish", "turtle", "seal", "crustacean")


def save_demo_photo(
    session: Session,
    media_store: MediaStore,
    *,
    name: str,
    purpose: MediaPurpose,
    user_id: UUID | None,
) -> str:
    """Upload the scene `name`, one of PHOTO_NAMES, and return its key."""
    content = Path(__file__).with_name(f"{name}.jpg").read_bytes()
    return save_upload(session, media_store, content=content, purpose=purpose, user_id=user_id)
