from uuid import UUID

from sqlalchemy.orm import Session

from shoalbook.community.photo_access import can_view_post_photo
from shoalbook.media.models import Media, MediaPurpose
from shoalbook.organisations.service import list_administered_organisations
from shoalbook.projects.photo_access import can_view_project_photo


def can_view_media(session: Session, *, media: Media, user_id: UUID) -> bool:
    is_owner = media.user_id == user_id
    match media.purpose:
        case MediaPurpose.ENTRY:
            return is_owner
        case MediaPurpose.POST:
            return can_view_post_photo(session, media=media, user_id=user_id)
        case MediaPurpose.PROJECT:
            return is_owner or can_view_project_photo(session, key=media.key, user_id=user_id)
        case MediaPurpose.REPORT:
            return bool(list_administered_organisations(session, user_id=user_id))
