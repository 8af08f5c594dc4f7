from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shoalbook.community.models import AbuseReason
from shoalbook.schemas import ApiModel, MediaKey, Text

MAX_BODY_LENGTH = 1000

BodyText = Annotated[Text, Field(min_length=1, max_length=MAX_BODY_LENGTH)]


class CreatePostRequest(ApiModel):
    id: UUID
    body: BodyText
    photo_key: MediaKey | None = None


class CreateCommentRequest(ApiModel):
    id: UUID
    body: BodyText


class AbuseReportRequest(ApiModel):
    reason: AbuseReason


class AuthorResponse(ApiModel):
    id: UUID
    display_name: str
    community: str | None


class PostContent(ApiModel):
    id: UUID
    author: AuthorResponse
    body: str
    photo_key: str | None
    like_count: int
    created_at: datetime


class PostResponse(PostContent):
    comment_count: int = Field(description="Counts only the comments that the caller can see")
    is_liked: bool


class PostPage(ApiModel):
    posts: list[PostResponse]
    next_cursor: str | None


class PostLikeResponse(ApiModel):
    like_count: int
    is_liked: bool


class CommentResponse(ApiModel):
    id: UUID
    post_id: UUID
    author: AuthorResponse
    body: str
    created_at: datetime


class CommentPage(ApiModel):
    comments: list[CommentResponse]
    next_cursor: str | None


class BlockedUserList(ApiModel):
    users: list[AuthorResponse]


class AbuseReasonCount(ApiModel):
    reason: AbuseReason
    count: int


class HiddenPostResponse(PostContent):
    reports: list[AbuseReasonCount]


class HiddenPostPage(ApiModel):
    posts: list[HiddenPostResponse]
    next_cursor: str | None


class ReportedCommentResponse(CommentResponse):
    reports: list[AbuseReasonCount]


class ReportedCommentPage(ApiModel):
    comments: list[ReportedCommentResponse]
    next_cursor: str | None
