from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.community.models import UserBlock
from shoalbook.community.visibility import is_author_active
from shoalbook.errors import ApiError, NotFoundError
from shoalbook.users.models import User

MAX_BLOCKED_USERS = 1000


def list_blocked_users(session: Session, *, user_id: UUID) -> list[User]:
    return list(
        session.scalars(
            select(User)
            .join(UserBlock, UserBlock.blocked_user_id == User.id)
            .where(UserBlock.user_id == user_id, is_author_active())
            .order_by(UserBlock.created_at.desc())
        )
    )


def block_user(session: Session, *, user_id: UUID, blocked_user_id: UUID) -> None:
    if blocked_user_id == user_id:
        raise ApiError(409, "own_account", "The caller cannot block themselves")
    if not session.scalar(select(User.id).where(User.id == blocked_user_id, is_author_active())):
        raise NotFoundError("The user")
    session.execute(
        insert(UserBlock)
        .values(user_id=user_id, blocked_user_id=blocked_user_id)
        .on_conflict_do_nothing()
    )
    block_count = session.scalars(select(func.count()).where(UserBlock.user_id == user_id)).one()
    if block_count > MAX_BLOCKED_USERS:
        raise ApiError(409, "too_many_blocks", f"At most {MAX_BLOCKED_USERS} users can be blocked")


def unblock_user(session: Session, *, user_id: UUID, blocked_user_id: UUID) -> None:
    session.execute(
        delete(UserBlock).where(
            UserBlock.user_id == user_id, UserBlock.blocked_user_id == blocked_user_id
        )
    )
