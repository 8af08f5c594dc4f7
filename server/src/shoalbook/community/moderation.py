"""The queues that all admins share, oldest content first. Reporters are never named."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import InstrumentedAttribute, Session, contains_eager

from shoalbook.community.models import (
    COMMENT_SORT_KEY,
    POST_SORT_KEY,
    AbuseReport,
    Comment,
    CommentAbuseReport,
    Post,
    PostAbuseReport,
)
from shoalbook.community.schemas import (
    AbuseReasonCount,
    CommentResponse,
    HiddenPostPage,
    HiddenPostResponse,
    PostContent,
    ReportedCommentPage,
    ReportedCommentResponse,
)
from shoalbook.community.visibility import is_author_active
from shoalbook.errors import NotFoundError
from shoalbook.pagination import PageRequest, fetch_page


def select_hidden_posts() -> Select[Post]:
    return (
        select(Post)
        .join(Post.author)
        .options(contains_eager(Post.author))
        .where(Post.hidden, is_author_active())
    )


def select_reported_comments() -> Select[Comment]:
    reported_ids = select(CommentAbuseReport.comment_id).where(~CommentAbuseReport.dismissed)
    return (
        select(Comment)
        .join(Comment.author)
        .options(contains_eager(Comment.author))
        .where(Comment.id.in_(reported_ids), is_author_active())
    )


def count_open_reports(
    session: Session,
    *,
    model: type[AbuseReport],
    content_id_column: InstrumentedAttribute[UUID],
    content_ids: list[UUID],
) -> defaultdict[UUID, list[AbuseReasonCount]]:
    rows = session.execute(
        select(content_id_column, model.reason, func.count())
        .where(content_id_column.in_(content_ids), ~model.dismissed)
        .group_by(content_id_column, model.reason)
        .order_by(func.count().desc(), model.reason)
    )
    reports = defaultdict(list)
    for content_id, reason, count in rows:
        reports[content_id].append(AbuseReasonCount(reason=reason, count=count))
    return reports


def list_hidden_posts(session: Session, *, page: PageRequest) -> HiddenPostPage:
    rows, next_cursor = fetch_page(
        session, select_hidden_posts(), sort_key=POST_SORT_KEY, page=page, newest_first=False
    )
    reports = count_open_reports(
        session,
        model=PostAbuseReport,
        content_id_column=PostAbuseReport.post_id,
        content_ids=[post.id for (post,) in rows],
    )
    posts = [
        HiddenPostResponse(**dict(PostContent.model_validate(post)), reports=reports[post.id])
        for (post,) in rows
    ]
    return HiddenPostPage(posts=posts, next_cursor=next_cursor)


def list_reported_comments(session: Session, *, page: PageRequest) -> ReportedCommentPage:
    rows, next_cursor = fetch_page(
        session,
        select_reported_comments(),
        sort_key=COMMENT_SORT_KEY,
        page=page,
        newest_first=False,
    )
    reports = count_open_reports(
        session,
        model=CommentAbuseReport,
        content_id_column=CommentAbuseReport.comment_id,
        content_ids=[comment.id for (comment,) in rows],
    )
    comments = [
        ReportedCommentResponse(
            **dict(CommentResponse.model_validate(comment)), reports=reports[comment.id]
        )
        for (comment,) in rows
    ]
    return ReportedCommentPage(comments=comments, next_cursor=next_cursor)


def lock_hidden_post(session: Session, *, post_id: UUID) -> Post:
    post = session.scalar(select_hidden_posts().where(Post.id == post_id).with_for_update(of=Post))
    if post is None:
        raise NotFoundError("The hidden post")
    return post


def lock_reported_comment(session: Session, *, comment_id: UUID) -> Comment:
    comment = session.scalar(
        select_reported_comments().where(Comment.id == comment_id).with_for_update(of=Comment)
    )
    if comment is None:
        raise NotFoundError("The reported comment")
    return comment


def restore_post(session: Session, *, post_id: UUID) -> None:
    lock_hidden_post(session, post_id=post_id).hidden = False
    session.execute(
        update(PostAbuseReport).where(PostAbuseReport.post_id == post_id).values(dismissed=True)
    )


def remove_post(session: Session, *, post_id: UUID) -> None:
    session.delete(lock_hidden_post(session, post_id=post_id))


def restore_comment(session: Session, *, comment_id: UUID) -> None:
    lock_reported_comment(session, comment_id=comment_id)
    session.execute(
        update(CommentAbuseReport)
        .where(CommentAbuseReport.comment_id == comment_id)
        .values(dismissed=True)
    )


def remove_comment(session: Session, *, comment_id: UUID) -> None:
    session.delete(lock_reported_comment(session, comment_id=comment_id))
