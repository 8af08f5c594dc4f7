from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager

from shoalbook.community.models import COMMENT_SORT_KEY, Comment
from shoalbook.community.posts import get_post, lock_visible_post
from shoalbook.community.schemas import CommentPage, CommentResponse, CreateCommentRequest
from shoalbook.community.visibility import is_author_visible
from shoalbook.errors import ApiError, NotFoundError
from shoalbook.pagination import PageRequest, fetch_page


def select_visible_comments(viewer_id: UUID) -> Select[Comment]:
    return (
        select(Comment)
        .join(Comment.author)
        .options(contains_eager(Comment.author))
        .where(is_author_visible(viewer_id))
    )


def list_comments(
    session: Session, *, post_id: UUID, viewer_id: UUID, page: PageRequest
) -> CommentPage:
    post = get_post(session, post_id=post_id, viewer_id=viewer_id)
    query = select_visible_comments(viewer_id).where(Comment.post_id == post.id)
    rows, next_cursor = fetch_page(
        session, query, sort_key=COMMENT_SORT_KEY, page=page, newest_first=False
    )
    comments = [CommentResponse.model_validate(comment) for (comment,) in rows]
    return CommentPage(comments=comments, next_cursor=next_cursor)


def lock_visible_comment(session: Session, *, comment_id: UUID, viewer_id: UUID) -> Comment:
    comment = session.scalar(
        select_visible_comments(viewer_id)
        .where(Comment.id == comment_id)
        .with_for_update(of=Comment, key_share=True)
    )
    if comment is None:
        raise NotFoundError("The comment")
    return comment


def create_comment(
    session: Session, *, post_id: UUID, user_id: UUID, request: CreateCommentRequest
) -> tuple[Comment, bool]:
    """Return the comment and whether it is new; a resend changes nothing."""
    lock_visible_post(session, post_id=post_id, viewer_id=user_id)
    statement = insert(Comment).values(**request.model_dump(), post_id=post_id, user_id=user_id)
    is_new = session.scalar(statement.on_conflict_do_nothing().returning(Comment.id)) is not None
    comment = session.scalar(
        select_visible_comments(user_id).where(
            Comment.id == request.id, Comment.post_id == post_id, Comment.user_id == user_id
        )
    )
    if comment is None:
        raise ApiError(409, "id_conflict", "id belongs to a comment of another user or post")
    return comment, is_new


def delete_comment(session: Session, *, comment_id: UUID, user_id: UUID) -> None:
    statement = delete(Comment).where(Comment.id == comment_id, Comment.user_id == user_id)
    if session.scalar(statement.returning(Comment.id)) is None:
        raise NotFoundError("The comment")
