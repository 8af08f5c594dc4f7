from uuid import UUID

from fastapi import APIRouter, BackgroundTasks
from limits import RateLimitItemPerHour
from sqlalchemy.orm import Session

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.community import abuse_reports, blocks, comments, posts
from shoalbook.community.admin_router import router as admin_router
from shoalbook.community.schemas import (
    AbuseReportRequest,
    AuthorResponse,
    BlockedUserList,
    CommentPage,
    CommentResponse,
    CreateCommentRequest,
    CreatePostRequest,
    PostLikeResponse,
    PostPage,
    PostResponse,
)
from shoalbook.community.socket_events import (
    CommentNewEvent,
    PostLikeEvent,
    PostNewEvent,
    broadcast_after_commit,
    describe_callbacks,
)
from shoalbook.context import AppContext
from shoalbook.dependencies import Context, DatabaseSession
from shoalbook.pagination import RequestedPage

POST_LIMIT = RateLimitItemPerHour(60)
COMMENT_LIMIT = RateLimitItemPerHour(240)

router = APIRouter(tags=["community"])
router.include_router(admin_router)


@router.get("/posts")
def list_posts(session: DatabaseSession, user: CurrentUser, page: RequestedPage) -> PostPage:
    """Newest first."""
    return posts.list_posts(session, viewer_id=user.id, page=page)


@router.post(
    "/posts",
    status_code=201,
    callbacks=describe_callbacks(PostNewEvent, operation_id="on_post_created"),
)
def create_post(
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    tasks: BackgroundTasks,
    request: CreatePostRequest,
) -> PostResponse:
    """A resend with the same `id` returns the stored post."""
    if posts.create_post(session, user_id=user.id, request=request):
        context.rate_limiter.count_request(POST_LIMIT, scope="posts", subject=str(user.id))
        broadcast_after_commit(tasks, context, PostNewEvent(post_id=request.id, author_id=user.id))
    return posts.get_post(session, post_id=request.id, viewer_id=user.id)


@router.get("/posts/{post_id}")
def get_post(session: DatabaseSession, user: CurrentUser, post_id: UUID) -> PostResponse:
    return posts.get_post(session, post_id=post_id, viewer_id=user.id)


@router.delete("/posts/{post_id}", status_code=204)
def delete_post(session: DatabaseSession, user: CurrentUser, post_id: UUID) -> None:
    posts.delete_post(session, post_id=post_id, user_id=user.id)


def set_and_broadcast_like(
    context: AppContext,
    session: Session,
    tasks: BackgroundTasks,
    *,
    post_id: UUID,
    user_id: UUID,
    is_liked: bool,
) -> PostLikeResponse:
    post = posts.lock_visible_post(session, post_id=post_id, viewer_id=user_id)
    if posts.set_like(session, locked_post=post, user_id=user_id, is_liked=is_liked):
        event = PostLikeEvent(post_id=post_id, like_count=post.like_count)
        broadcast_after_commit(tasks, context, event)
    return PostLikeResponse(like_count=post.like_count, is_liked=is_liked)


@router.put(
    "/posts/{post_id}/like",
    callbacks=describe_callbacks(PostLikeEvent, operation_id="on_post_liked"),
)
def like_post(
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    tasks: BackgroundTasks,
    post_id: UUID,
) -> PostLikeResponse:
    return set_and_broadcast_like(
        context, session, tasks, post_id=post_id, user_id=user.id, is_liked=True
    )


@router.delete(
    "/posts/{post_id}/like",
    callbacks=describe_callbacks(PostLikeEvent, operation_id="on_post_unliked"),
)
def unlike_post(
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    tasks: BackgroundTasks,
    post_id: UUID,
) -> PostLikeResponse:
    return set_and_broadcast_like(
        context, session, tasks, post_id=post_id, user_id=user.id, is_liked=False
    )


@router.post("/posts/{post_id}/abuse-reports", status_code=204)
def report_post(
    session: DatabaseSession, user: CurrentUser, post_id: UUID, request: AbuseReportRequest
) -> None:
    """The reports of three distinct users hide the post, pending moderation."""
    abuse_reports.report_post(session, post_id=post_id, user_id=user.id, reason=request.reason)


@router.get("/posts/{post_id}/comments")
def list_comments(
    session: DatabaseSession, user: CurrentUser, post_id: UUID, page: RequestedPage
) -> CommentPage:
    """Oldest first."""
    return comments.list_comments(session, post_id=post_id, viewer_id=user.id, page=page)


@router.post(
    "/posts/{post_id}/comments",
    status_code=201,
    callbacks=describe_callbacks(CommentNewEvent, operation_id="on_comment_created"),
)
def create_comment(
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    tasks: BackgroundTasks,
    post_id: UUID,
    request: CreateCommentRequest,
) -> CommentResponse:
    """A resend with the same `id` returns the stored comment."""
    comment, is_new = comments.create_comment(
        session, post_id=post_id, user_id=user.id, request=request
    )
    if is_new:
        context.rate_limiter.count_request(COMMENT_LIMIT, scope="comments", subject=str(user.id))
        event = CommentNewEvent(post_id=post_id, comment_id=comment.id, author_id=user.id)
        broadcast_after_commit(tasks, context, event)
    return CommentResponse.model_validate(comment)


@router.delete("/comments/{comment_id}", status_code=204)
def delete_comment(session: DatabaseSession, user: CurrentUser, comment_id: UUID) -> None:
    comments.delete_comment(session, comment_id=comment_id, user_id=user.id)


@router.post("/comments/{comment_id}/abuse-reports", status_code=204)
def report_comment(
    session: DatabaseSession, user: CurrentUser, comment_id: UUID, request: AbuseReportRequest
) -> None:
    abuse_reports.report_comment(
        session, comment_id=comment_id, user_id=user.id, reason=request.reason
    )


@router.get("/me/blocks")
def list_blocked_users(session: DatabaseSession, user: CurrentUser) -> BlockedUserList:
    blocked_users = blocks.list_blocked_users(session, user_id=user.id)
    return BlockedUserList(users=list(map(AuthorResponse.model_validate, blocked_users)))


@router.put("/me/blocks/{user_id}", status_code=204)
def block_user(session: DatabaseSession, user: CurrentUser, user_id: UUID) -> None:
    blocks.block_user(session, user_id=user.id, blocked_user_id=user_id)


@router.delete("/me/blocks/{user_id}", status_code=204)
def unblock_user(session: DatabaseSession, user: CurrentUser, user_id: UUID) -> None:
    blocks.unblock_user(session, user_id=user.id, blocked_user_id=user_id)
