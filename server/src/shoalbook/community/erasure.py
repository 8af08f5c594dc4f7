from uuid import UUID

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.orm import Session

from shoalbook.community.models import (
    Comment,
    CommentAbuseReport,
    Post,
    PostAbuseReport,
    PostLike,
    UserBlock,
)


def erase_user_activity(session: Session, *, user_id: UUID) -> None:
    """Delete the community rows of `user_id` and recount the posts they liked. Idempotent."""
    is_liked = Post.id.in_(select(PostLike.post_id).where(PostLike.user_id == user_id))
    # A fixed lock order keeps two erasures from deadlocking.
    post_ids = session.scalars(
        select(Post.id)
        .where(or_(is_liked, Post.user_id == user_id))
        .order_by(Post.id)
        .with_for_update()
    ).all()
    for model in (PostLike, PostAbuseReport, CommentAbuseReport, Comment, Post, UserBlock):
        session.execute(delete(model).where(model.user_id == user_id))
    session.execute(delete(UserBlock).where(UserBlock.blocked_user_id == user_id))
    like_count = select(func.count()).where(PostLike.post_id == Post.id).scalar_subquery()
    session.execute(update(Post).where(Post.id.in_(post_ids)).values(like_count=like_count))
