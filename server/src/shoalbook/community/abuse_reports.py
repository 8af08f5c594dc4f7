from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.community.comments import lock_visible_comment
from shoalbook.community.models import (
    AbuseReason,
    Comment,
    CommentAbuseReport,
    Post,
    PostAbuseReport,
)
from shoalbook.community.posts import lock_visible_post
from shoalbook.errors import ApiError

REPORT_COUNT_TO_HIDE = 3


def require_other_author(content: Post | Comment, *, user_id: UUID) -> None:
    if content.user_id == user_id:
        raise ApiError(409, "own_content", "The caller cannot report their own content")


def report_post(session: Session, *, post_id: UUID, user_id: UUID, reason: AbuseReason) -> None:
    """A user's second report of a post changes nothing."""
    if session.get(PostAbuseReport, {"post_id": post_id, "user_id": user_id}):
        return
    post = lock_visible_post(session, post_id=post_id, viewer_id=user_id)
    require_other_author(post, user_id=user_id)
    session.execute(
        insert(PostAbuseReport)
        .values(post_id=post_id, user_id=user_id, reason=reason)
        .on_conflict_do_nothing()
    )
    report_count = session.scalars(
        select(func.count()).where(PostAbuseReport.post_id == post_id, ~PostAbuseReport.dismissed)
    ).one()
    post.hidden = report_count >= REPORT_COUNT_TO_HIDE


def report_comment(
    session: Session, *, comment_id: UUID, user_id: UUID, reason: AbuseReason
) -> None:
    """Queue the comment for moderation. A user's second report changes nothing."""
    comment = lock_visible_comment(session, comment_id=comment_id, viewer_id=user_id)
    require_other_author(comment, user_id=user_id)
    session.execute(
        insert(CommentAbuseReport)
        .values(comment_id=comment_id, user_id=user_id, reason=reason)
        .on_conflict_do_nothing()
    )
