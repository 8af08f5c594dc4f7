"""Keyset pagination by (time, id), which stays stable while rows come and go."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"

SortKey = tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[
        str | None, Query(pattern=CURSOR_PATTERN, description="`nextCursor` of the previous page")
    ] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


RequestedPage = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor(time: datetime, item_id: UUID) -> str:
    return f"{(time - EPOCH) // MICROSECOND}_{item_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, item_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(item_id)


def fetch_page(
    session: Session,
    query: Select[*tuple[Any, ...]],
    *,
    sort_key: SortKey,
    page: PageRequest,
    newest_first: bool,
) -> tuple[list[Row[*tuple[Any, ...]]], str | None]:
    """Return the rows and the next page's cursor.

    `query` has no order of its own, and selects the model of `sort_key` first.
    """
    if page.cursor is not None:
        key, position = tuple_(*sort_key), decode_cursor(page.cursor)
        query = query.where(key < position if newest_first else key > position)
    order = [column.desc() if newest_first else column.asc() for column in sort_key]
    rows = list(session.execute(query.order_by(*order).limit(page.limit + 1)))
    if len(rows) <= page.limit:
        return rows, None
    last_item = rows[page.limit - 1][0]
    return rows[: page.limit], encode_cursor(
        *(getattr(last_item, column.key) for column in sort_key)
    )
