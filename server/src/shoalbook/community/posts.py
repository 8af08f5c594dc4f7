"""Posts and their likes."""

from uuid import UUID

from sqlalchemy import Select, and_, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager

from shoalbook.community.models import POST_SORT_KEY, Comment, Post, PostLike
from shoalbook.community.schemas import CreatePostRequest, PostContent, PostPage, PostResponse
from shoalbook.community.visibility import is_author_visible, is_post_visible
from shoalbook.errors import ApiError, NotFoundError
from shoalbook.media.models import MediaPurpose
from shoalbook.media.service import require_uploaded_keys
from shoalbook.pagination import PageRequest, fetch_page


def select_visible_posts(viewer_id: UUID) -> Select[Post, int, bool]:
    comment_count = (
        select(func.count())
        .select_from(Comment)
        .join(Comment.author)
        .where(Comment.post_id == Post.id, is_author_visible(viewer_id))
        .correlate(Post)
        .scalar_subquery()
    )
    # Joined, because for EXISTS PostgreSQL hashes all of the viewer's likes on every page.
    is_viewers_like = and_(PostLike.post_id == Post.id, PostLike.user_id == viewer_id)
    return (
        select(Post, comment_count, PostLike.post_id.is_not(None))
        .join(Post.author)
        .outerjoin(PostLike, is_viewers_like)
        .options(contains_eager(Post.author))
        .where(is_post_visible(viewer_id))
    )


def build_post_response(post: Post, comment_count: int, is_liked: bool) -> PostResponse:
    content = dict(PostContent.model_validate(post))
    return PostResponse(**content, comment_count=comment_count, is_liked=is_liked)


def list_posts(session: Session, *, viewer_id: UUID, page: PageRequest) -> PostPage:
    rows, next_cursor = fetch_page(
        session,
        select_visible_posts(viewer_id),
        sort_key=POST_SORT_KEY,
        page=page,
        newest_first=True,
    )
    return PostPage(posts=[build_post_response(*row) for row in rows], next_cursor=next_cursor)


def get_post(session: Session, *, post_id: UUID, viewer_id: UUID) -> PostResponse:
    row = session.execute(select_visible_posts(viewer_id).where(Post.id == post_id)).one_or_none()
    if row is None:
        raise NotFoundError("The post")
    return build_post_response(*row)


def lock_visible_post(session: Session, *, post_id: UUID, viewer_id: UUID) -> Post:
    """Serialise the likes, comments, reports and deletion of one post."""
    post = session.scalar(
        select(Post)
        .join(Post.author)
        .where(Post.id == post_id, is_post_visible(viewer_id))
        .with_for_update(of=Post, key_share=True)
    )
    if post is None:
        raise NotFoundError("The post")
    return post


def create_post(session: Session, *, user_id: UUID, request: CreatePostRequest) -> bool:
    """Return False for a resend, which changes nothing."""
    photo_keys = [request.photo_key] if request.photo_key else []
    require_uploaded_keys(session, keys=photo_keys, purpose=MediaPurpose.POST, user_id=user_id)
    statement = insert(Post).values(**request.model_dump(), user_id=user_id)
    if session.scalar(statement.on_conflict_do_nothing().returning(Post.id)):
        return True
    author_id = session.scalar(select(Post.user_id).where(Post.id == request.id))
    if author_id is None:
        raise ApiError(409, "photo_in_use", "photoKey belongs to another post")
    if author_id != user_id:
        raise ApiError(409, "id_conflict", "id belongs to another user's post")
    return False


def delete_post(session: Session, *, post_id: UUID, user_id: UUID) -> None:
    statement = delete(Post).where(Post.id == post_id, Post.user_id == user_id)
    if session.scalar(statement.returning(Post.id)) is None:
        raise NotFoundError("The post")


def set_like(session: Session, *, locked_post: Post, user_id: UUID, is_liked: bool) -> bool:
    """Return whether the like changed."""
    like = session.get(PostLike, {"post_id": locked_post.id, "user_id": user_id})
    if is_liked and like is None:
        session.add(PostLike(post_id=locked_post.id, user_id=user_id))
        locked_post.like_count += 1
        return True
    if not is_liked and like is not None:
        session.delete(like)
        locked_post.like_count -= 1
        return True
    return False
