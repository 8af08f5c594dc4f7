from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shoalbook.community.models import Post
from shoalbook.community.visibility import is_author_active, is_post_visible
from shoalbook.media.models import Media
from shoalbook.organisations.service import list_administered_organisations


def can_view_post_photo(session: Session, *, media: Media, user_id: UUID) -> bool:
    """A photo is as visible as its post; without a post, only its uploader may view it."""
    row = session.execute(
        select(Post.hidden, is_author_active(), is_post_visible(user_id))
        .join(Post.author)
        .where(Post.photo_key == media.key)
    ).one_or_none()
    if row is None:
        return media.user_id == user_id
    is_hidden, has_active_author, is_visible = row
    if is_hidden and has_active_author:
        return bool(list_administered_organisations(session, user_id=user_id))
    return is_visible
