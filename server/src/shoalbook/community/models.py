from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shoalbook.clock import get_current_time
from shoalbook.database import Base
from shoalbook.users.models import User


class AbuseReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    OFFENSIVE = "offensive"
    OTHER = "other"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index("ix_posts_feed", "created_at", "id"),
        Index("ix_posts_hidden", "created_at", "id", postgresql_where=text("hidden")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    body: Mapped[str]
    # Unique, so that exactly one post decides who may view a photo.
    photo_key: Mapped[str | None] = mapped_column(unique=True)
    # Changed only under this row's lock.
    like_count: Mapped[int] = mapped_column(default=0)
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    author: Mapped[User] = relationship(lazy="raise")


class PostLike(Base):
    __tablename__ = "post_likes"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (Index("ix_comments_thread", "post_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    author: Mapped[User] = relationship(lazy="raise")


class AbuseReport(Base):
    """One user's report. A dismissed row is kept, so that the same user cannot report again."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[AbuseReason]
    dismissed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class PostAbuseReport(AbuseReport):
    __tablename__ = "post_abuse_reports"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )


class CommentAbuseReport(AbuseReport):
    __tablename__ = "comment_abuse_reports"

    comment_id: Mapped[UUID] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), primary_key=True
    )


class UserBlock(Base):
    __tablename__ = "user_blocks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


POST_SORT_KEY = (Post.created_at, Post.id)
COMMENT_SORT_KEY = (Comment.created_at, Comment.id)
