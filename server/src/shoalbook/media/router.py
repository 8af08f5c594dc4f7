from typing import Annotated

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse
from limits import RateLimitItemPerDay

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import Context, DatabaseSession
from shoalbook.errors import NotFoundError
from shoalbook.media.access import can_view_media
from shoalbook.media.images import MAX_FILE_BYTES
from shoalbook.media.models import Media, MediaPurpose
from shoalbook.media.schemas import UploadedMedia
from shoalbook.media.service import save_upload
from shoalbook.schemas import MediaKey

# High enough for a phone that sends years of photos at once.
UPLOAD_LIMIT = RateLimitItemPerDay(10_000)
JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}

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
    # Not in Redis: sync must outlive it, and upload times would tie a report photo to its sender.
    context.local_rate_limiter.count_request(UPLOAD_LIMIT, scope="uploads", subject=str(user.id))
    content = file.file.read(MAX_FILE_BYTES + 1)
    key = save_upload(
        session, context.media_store, content=content, purpose=purpose, user_id=user.id
    )
    return UploadedMedia(key=key)


@router.get("/media/{key}", response_class=FileResponse, responses={200: {"content": JPEG_CONTENT}})
def get_media(
    context: Context, session: DatabaseSession, user: CurrentUser, key: MediaKey
) -> FileResponse:
    media = session.get(Media, key)
    path = context.media_store.get_path(key)
    if not (media and can_view_media(session, media=media, user_id=user.id) and path.is_file()):
        raise NotFoundError("The photo")
    headers = {"X-Content-Type-Options": "nosniff"}
    return FileResponse(path, media_type="image/jpeg", headers=headers)
