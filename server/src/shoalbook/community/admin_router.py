from uuid import UUID

from fastapi import APIRouter, Depends

from shoalbook.community import moderation
from shoalbook.community.schemas import HiddenPostPage, ReportedCommentPage
from shoalbook.dependencies import DatabaseSession
from shoalbook.organisations.dependencies import get_current_admin
from shoalbook.pagination import RequestedPage

router = APIRouter(prefix="/admin/moderation", dependencies=[Depends(get_current_admin)])


@router.get("/posts")
def list_hidden_posts(session: DatabaseSession, page: RequestedPage) -> HiddenPostPage:
    return moderation.list_hidden_posts(session, page=page)


@router.post("/posts/{post_id}/restore", status_code=204)
def restore_hidden_post(session: DatabaseSession, post_id: UUID) -> None:
    """Show the post again. Only three further users can hide it again."""
    moderation.restore_post(session, post_id=post_id)


@router.delete("/posts/{post_id}", status_code=204)
def remove_hidden_post(session: DatabaseSession, post_id: UUID) -> None:
    moderation.remove_post(session, post_id=post_id)


@router.get("/comments")
def list_reported_comments(session: DatabaseSession, page: RequestedPage) -> ReportedCommentPage:
    return moderation.list_reported_comments(session, page=page)


@router.post("/comments/{comment_id}/restore", status_code=204)
def restore_reported_comment(session: DatabaseSession, comment_id: UUID) -> None:
    """Keep the comment and dismiss its reports."""
    moderation.restore_comment(session, comment_id=comment_id)


@router.delete("/comments/{comment_id}", status_code=204)
def remove_reported_comment(session: DatabaseSession, comment_id: UUID) -> None:
    moderation.remove_comment(session, comment_id=comment_id)
