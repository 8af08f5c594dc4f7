"""Account deletion: the request, which takes effect at once, and the erasure that follows."""

import logging
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from shoalbook.account.models import DeletionRequest, DeletionStatus, hash_user_id
from shoalbook.auth.sessions import revoke_user_sessions
from shoalbook.clock import get_current_time
from shoalbook.community.erasure import erase_user_activity
from shoalbook.events.erasure import erase_user_rsvps
from shoalbook.media.models import Media
from shoalbook.media.store import MediaStore
from shoalbook.users.models import User

logger = logging.getLogger(__name__)


class ErasureError(Exception):
    pass


def create_deletion_request(session: Session, *, user_id: UUID) -> list[UUID]:
    """Close the account and return the IDs of its revoked sessions. Idempotent."""
    now = get_current_time()
    session.execute(
        update(User)
        .where(User.id == user_id)
        .values(email=None, science_sharing_enabled=False, deletion_requested_at=now)
    )
    session.execute(
        insert(DeletionRequest)
        .values(user_id=user_id, user_id_hash=hash_user_id(user_id), requested_at=now)
        .on_conflict_do_nothing()
    )
    return revoke_user_sessions(session, user_id=user_id)


def erase_user(session: Session, media_store: MediaStore, *, user_id: UUID) -> None:
    # The lock waits for requests in flight, and keeps later ones from adding rows.
    session.execute(select(User.id).where(User.id == user_id).with_for_update())
    # Files go first: after an interruption, the rows still name whatever is left.
    for key in session.scalars(select(Media.key).where(Media.user_id == user_id)):
        media_store.delete_file(key)
    erase_user_activity(session, user_id=user_id)
    erase_user_rsvps(session, user_id=user_id)
    # Foreign keys delete the other rows, and clear `DeletionRequest.user_id`.
    session.execute(delete(User).where(User.id == user_id))


def process_deletion(session: Session, media_store: MediaStore, *, request_id: UUID) -> bool:
    """Return False when another process has completed or is completing the request."""
    request = session.scalar(
        select(DeletionRequest)
        .where(DeletionRequest.id == request_id, DeletionRequest.status == DeletionStatus.PENDING)
        .with_for_update(skip_locked=True)
    )
    if request is None:
        return False
    if request.user_id:
        erase_user(session, media_store, user_id=request.user_id)
    request.status = DeletionStatus.DONE
    request.completed_at = get_current_time()
    return True


def process_deletions(session_factory: sessionmaker[Session], media_store: MediaStore) -> int:
    """Erase each pending account in a transaction of its own, and return how many were erased.

    An account that fails stays pending and blocks no other; `ErasureError` is raised at the end.
    """
    with session_factory() as session:
        request_ids = session.scalars(
            select(DeletionRequest.id)
            .where(DeletionRequest.status == DeletionStatus.PENDING)
            .order_by(DeletionRequest.requested_at)
        ).all()
    erased_count = failure_count = 0
    for request_id in request_ids:
        try:
            with session_factory.begin() as session:
                is_erased = process_deletion(session, media_store, request_id=request_id)
        except Exception:
            logger.exception("An erasure failed")
            failure_count += 1
        else:
            erased_count += is_erased
    if failure_count:
        raise ErasureError(f"Accounts erased: {erased_count}, failed: {failure_count}")
    return erased_count
