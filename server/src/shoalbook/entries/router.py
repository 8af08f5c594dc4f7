from typing import Annotated

from fastapi import APIRouter, Query

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import DatabaseSession
from shoalbook.entries.inputs import EntryBatch
from shoalbook.entries.schemas import EntryBatchResult, EntryPage
from shoalbook.entries.service import apply_batch, list_changes

MAX_PAGE_SIZE = 1_000

router = APIRouter(tags=["entries"])


@router.post("/sync/entries", response_model_exclude_unset=True)
def push_entries(
    session: DatabaseSession, user: CurrentUser, batch: EntryBatch
) -> EntryBatchResult:
    """Store entries and tombstones. Each row is validated by itself and gets its own result."""
    return EntryBatchResult(results=apply_batch(session, user_id=user.id, rows=batch.entries))


@router.get("/sync/entries")
def pull_entries(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: Annotated[str, Query(pattern=r"^[0-9]{0,18}$")] = "",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> EntryPage:
    """List what changed after `cursor`, tombstones included; without it, the whole diary."""
    return list_changes(session, user_id=user.id, after_revision=int(cursor or 0), limit=limit)
