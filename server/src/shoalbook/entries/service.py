"""Last-write-wins sync of a user's diary."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from shoalbook.clock import get_current_time
from shoalbook.entries.inputs import EntryInput, InvalidEntry, truncate_to_milliseconds
from shoalbook.entries.models import Entry
from shoalbook.entries.rules import (
    clamp_updated_at,
    find_photo_error,
    find_time_error,
    get_content,
    is_resend,
)
from shoalbook.entries.schemas import (
    EntryPage,
    EntryResult,
    EntryStatus,
    EntryTombstone,
    StoredEntry,
)
from shoalbook.entries.storage import (
    count_changes,
    load_changes,
    load_entries,
    reserve_revisions,
    write_entries,
)
from shoalbook.media.models import MediaPurpose
from shoalbook.media.service import find_missing_keys


def present_entry(entry: Entry) -> StoredEntry | EntryTombstone:
    return (EntryTombstone if entry.deleted else StoredEntry).model_validate(entry)


@dataclass
class BatchMerge:
    """Decides which rows of one batch replace the stored versions."""

    now: datetime
    stored_entries: dict[UUID, Entry]
    missing_keys: set[str]
    writes: dict[UUID, EntryInput] = field(default_factory=dict)
    # The version of each ID that an `applied` result has confirmed.
    applied_entries: dict[UUID, Entry | EntryInput] = field(default_factory=dict)

    def merge_entry(self, entry: EntryInput) -> EntryResult:
        """Rows must arrive newest first, so that the newest valid row of an ID wins."""
        if applied := self.applied_entries.get(entry.id):
            is_duplicate = get_content(entry) == get_content(applied)
            return self.confirm_version(applied) if is_duplicate else self.report_stale(entry)

        stored = self.stored_entries.get(entry.id)
        if stored and is_resend(entry, stored, now=self.now):
            return self.confirm_version(stored)
        if stored and entry.updated_at <= stored.updated_at:
            return self.report_stale(entry)

        error = find_time_error(entry, stored, now=self.now) or find_photo_error(
            entry, missing_keys=self.missing_keys
        )
        if error:
            return EntryResult(id=str(entry.id), status=EntryStatus.REJECTED, error=error)

        updated_at = clamp_updated_at(entry, stored, now=self.now)
        if updated_at != entry.updated_at:
            entry = entry.model_copy(update={"updated_at": updated_at})
        self.writes[entry.id] = entry
        return self.confirm_version(entry)

    def confirm_version(self, entry: Entry | EntryInput) -> EntryResult:
        self.applied_entries[entry.id] = entry
        return EntryResult(
            id=str(entry.id), status=EntryStatus.APPLIED, updated_at=entry.updated_at
        )

    def report_stale(self, entry: EntryInput) -> EntryResult:
        return EntryResult(id=str(entry.id), status=EntryStatus.STALE)


def attach_stored_entries(session: Session, *, user_id: UUID, results: list[EntryResult]) -> None:
    """Call after the write: a row can be stale because of another row of its batch."""
    stale_results = [result for result in results if result.status == EntryStatus.STALE]
    ids = {UUID(result.id) for result in stale_results}
    stored_entries = load_entries(session, user_id=user_id, ids=ids)
    for result in stale_results:
        result.entry = present_entry(stored_entries[UUID(result.id)])


def apply_batch(
    session: Session, *, user_id: UUID, rows: Sequence[EntryInput | InvalidEntry]
) -> list[EntryResult]:
    """Store the rows that are valid and newest, and return one result per row, in order."""
    entries = {index: row for index, row in enumerate(rows) if isinstance(row, EntryInput)}
    ids = {entry.id for entry in entries.values()}
    photo_keys = {key for entry in entries.values() for key in entry.photo_keys or ()}

    last_revision = reserve_revisions(session, user_id=user_id, count=len(ids))
    merge = BatchMerge(
        now=truncate_to_milliseconds(get_current_time()),
        stored_entries=load_entries(session, user_id=user_id, ids=ids),
        missing_keys=find_missing_keys(
            session, keys=photo_keys, purpose=MediaPurpose.ENTRY, user_id=user_id
        ),
    )
    newest_first = sorted(entries, key=lambda index: entries[index].updated_at, reverse=True)
    merge_results = {index: merge.merge_entry(entries[index]) for index in newest_first}
    write_entries(
        session, user_id=user_id, last_revision=last_revision, entries=list(merge.writes.values())
    )

    results = [
        EntryResult(id=row.id, status=EntryStatus.REJECTED, error=row.error)
        if isinstance(row, InvalidEntry)
        else merge_results[index]
        for index, row in enumerate(rows)
    ]
    attach_stored_entries(session, user_id=user_id, results=results)
    return results


def list_changes(session: Session, *, user_id: UUID, after_revision: int, limit: int) -> EntryPage:
    entries = load_changes(session, user_id=user_id, after_revision=after_revision, limit=limit)
    last_revision = entries[-1].revision if entries else after_revision
    is_full = len(entries) == limit
    remaining_count = (
        count_changes(session, user_id=user_id, after_revision=last_revision) if is_full else 0
    )
    return EntryPage(
        entries=[present_entry(entry) for entry in entries],
        cursor=str(last_revision),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
    )
