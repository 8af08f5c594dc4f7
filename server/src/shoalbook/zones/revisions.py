"""The change counter behind the cursor of `GET /zones`."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.zones.models import ZoneRevisionCounter

COUNTER_ID = 1


def allocate_revision(session: Session) -> int:
    """Return the next revision, and block other zone writers until the transaction ends.

    The row lock makes revisions commit in order. With a sequence or a timestamp, a slow
    transaction could commit behind a cursor that a phone already holds.
    """
    return session.scalars(
        insert(ZoneRevisionCounter)
        .values(id=COUNTER_ID, revision=1)
        .on_conflict_do_update(
            index_elements=[ZoneRevisionCounter.id],
            set_={"revision": ZoneRevisionCounter.revision + 1},
        )
        .returning(ZoneRevisionCounter.revision)
    ).one()


def get_latest_revision(session: Session) -> int:
    return session.scalar(select(ZoneRevisionCounter.revision)) or 0
