"""Removes photos that nothing refers to."""

from datetime import timedelta

from sqlalchemy import Exists, Text, any_, cast, delete, exists, func, select, union_all, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from shoalbook.clock import get_current_time
from shoalbook.community.models import Post
from shoalbook.entries.models import Entry
from shoalbook.media.models import Media
from shoalbook.media.store import MediaStore
from shoalbook.projects.models import ProjectRecord
from shoalbook.reports.models import Report

# Long enough for an offline phone to send the entry, or the Undo, that refers to a photo.
ORPHAN_RETENTION = timedelta(days=30)


def is_referenced() -> Exists:
    references = union_all(
        select(func.unnest(Entry.photo_keys).label("key")),
        select(func.unnest(Report.photo_keys)),
        select(func.unnest(ProjectRecord.photo_keys)),
        select(Post.photo_key),
    ).subquery()
    return exists().where(references.c.key == Media.key)


def delete_files_without_rows(session: Session, media_store: MediaStore) -> None:
    old_keys = list(media_store.list_keys(modified_before=get_current_time() - ORPHAN_RETENTION))
    known_keys = session.scalars(
        select(Media.key).where(Media.key == any_(cast(old_keys, ARRAY(Text))))
    )
    for key in set(old_keys).difference(known_keys):
        media_store.delete_file(key)


def update_orphan_dates(session: Session) -> None:
    session.execute(
        update(Media)
        .where(Media.orphaned_on.is_not(None), is_referenced())
        .values(orphaned_on=None)
    )
    session.execute(
        update(Media)
        .where(Media.orphaned_on.is_(None), ~is_referenced())
        .values(orphaned_on=get_current_time().date())
    )


def delete_expired_rows(session: Session) -> None:
    # `find_missing_keys` locks the rows that a request is about to refer to. Those are skipped,
    # and the second statement sees every reference that was committed before the lock.
    expired_keys = session.scalars(
        select(Media.key)
        .where(Media.orphaned_on <= get_current_time().date() - ORPHAN_RETENTION)
        .with_for_update(skip_locked=True)
    ).all()
    session.execute(
        delete(Media).where(Media.key == any_(cast(expired_keys, ARRAY(Text))), ~is_referenced())
    )


def remove_orphaned_media(session: Session, media_store: MediaStore) -> None:
    """Delete the rows of expired orphans; the next run deletes their files.

    A file goes only after the deletion of its row is committed, so a run that is killed or
    rolled back never leaves a valid key without a file.
    """
    delete_files_without_rows(session, media_store)
    update_orphan_dates(session)
    delete_expired_rows(session)
