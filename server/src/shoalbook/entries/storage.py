"""The SQL statements of sync."""

from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, Text, Uuid, any_, bindparam, cast, column, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, Insert, insert
from sqlalchemy.orm import Session

from shoalbook.auth.sessions import UnauthorizedError
from shoalbook.entries.inputs import EntryInput
from shoalbook.entries.models import Entry
from shoalbook.users.models import User
from shoalbook.zones.lookup import select_zone_id

entry_list_adapter = TypeAdapter(list[EntryInput])


def reserve_revisions(session: Session, *, user_id: UUID, count: int) -> int:
    """Reserve `count` revisions, and return the revision that precedes them.

    The user's row stays locked until the transaction ends. Revisions therefore commit in order,
    and a reader's cursor cannot pass an uncommitted one.
    """
    last_revision = session.connection().scalar(
        update(User)
        .where(User.id == user_id)
        .values(entry_revision=User.entry_revision + count)
        .returning(User.entry_revision)
    )
    if last_revision is None:
        raise UnauthorizedError("account_deleted", "The token's account was deleted")
    return last_revision - count


def load_entries(session: Session, *, user_id: UUID, ids: Collection[UUID]) -> dict[UUID, Entry]:
    if not ids:
        return {}
    # Sent as one string, which halves this query's time: psycopg encodes lists in Python.
    id_array = cast(func.string_to_array(",".join(id_.hex for id_ in ids), ","), ARRAY(Uuid))
    query = (
        select(Entry)
        .where(Entry.user_id == user_id, Entry.id == any_(id_array))
        .execution_options(populate_existing=True)
    )
    return {entry.id: entry for entry in session.scalars(query)}


def load_changes(
    session: Session, *, user_id: UUID, after_revision: int, limit: int
) -> Sequence[Entry]:
    query = select(Entry).where(Entry.user_id == user_id, Entry.revision > after_revision)
    return session.scalars(query.order_by(Entry.revision).limit(limit)).all()


def count_changes(session: Session, *, user_id: UUID, after_revision: int) -> int:
    query = select(func.count()).where(Entry.user_id == user_id, Entry.revision > after_revision)
    return session.execute(query).scalar_one()


@cache
def build_upsert() -> Insert:
    """One statement for any batch size, with the parameters user_id, last_revision and rows."""
    columns = [column(name, Entry.__table__.c[name].type) for name in EntryInput.model_fields]
    rows = (
        func.jsonb_to_recordset(cast(bindparam("rows", type_=Text), JSONB))
        .table_valued(*columns)
        .render_derived(name="input", with_types=True)
    )
    values = {
        **dict(rows.c.items()),
        "user_id": bindparam("user_id", type_=Uuid),
        "revision": bindparam("last_revision", type_=BigInteger) + func.row_number().over(),
        "zone_id": select_zone_id(lat=rows.c.lat, lng=rows.c.lng),
    }
    statement = insert(Entry).from_select(list(values), select(*values.values()))
    return statement.on_conflict_do_update(
        index_elements=[Entry.user_id, Entry.id],
        set_={name: statement.excluded[name] for name in values if name not in ("user_id", "id")},
    )


def encode_rows(entries: list[EntryInput]) -> str:
    return entry_list_adapter.dump_json(entries, exclude_none=True).decode()


def write_entries(
    session: Session, *, user_id: UUID, last_revision: int, entries: list[EntryInput]
) -> None:
    """Store `entries`, whose IDs are distinct. `last_revision` comes from `reserve_revisions`."""
    if entries:
        session.connection().execute(
            build_upsert(),
            {"user_id": user_id, "last_revision": last_revision, "rows": encode_rows(entries)},
        )
