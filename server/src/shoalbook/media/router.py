from typing import Annotated

from fastapi import APIRouter, Form, UploadFile

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import Context, DatabaseSession
from shoalbook.media.images import MAX_FILE_BYTES
from shoalbook.media.models import MediaPurpose
from shoalbook.media.schemas import UploadedMedia
from shoalbook.media.service import save_upload

router = APIRouter(tags=["media"])


@router.post("/media")
def upload_media(
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    file: UploadFile,
    purpose: Annotated[MediaPurpose, Form()],
) -> UploadedMedia:
    """Store a JPEG, PNG or WebP image of at most 10 MB and 16 megapixels."""
    content = file.file.read(MAX_FILE_BYTES + 1)
    key = save_upload(
        session, context.media_store, content=content, purpose=purpose, user_id=user.id
    )
    return UploadedMedia(key=key)
