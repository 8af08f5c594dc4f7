"""SQL conditions for what a user may see. Each query must join the content's author as `User`."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists

from shoalbook.community.models import Post, UserBlock
from shoalbook.users.models import User


def is_author_active() -> ColumnElement[bool]:
    return User.deletion_requested_at.is_(None)


def is_author_visible(viewer_id: UUID) -> ColumnElement[bool]:
    is_blocked = exists().where(
        UserBlock.user_id == viewer_id, UserBlock.blocked_user_id == User.id
    )
    return and_(is_author_active(), ~is_blocked)


def is_post_visible(viewer_id: UUID) -> ColumnElement[bool]:
    return and_(~Post.hidden, is_author_visible(viewer_id))
