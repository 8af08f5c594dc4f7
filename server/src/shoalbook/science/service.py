"""Decides, in SQL, which entries are published and at what precision."""

from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Float,
    Numeric,
    Select,
    and_,
    case,
    cast,
    func,
    select,
    tuple_,
)
from sqlalchemy.orm import Session

from shoalbook.entries.models import Entry, EntryKind
from shoalbook.science.schemas import ScienceSummary
from shoalbook.species.models import Species
from shoalbook.users.models import User
from shoalbook.zones.models import Zone, ZoneType

FINE_DECIMALS = 2
COARSE_DECIMALS = 1
MIN_CATCH_CONTRIBUTORS = 3
# A seasonal closure counts all year: its dates are editable, and a month can straddle them.
CLOSED_ZONE_TYPES = (ZoneType.NO_TAKE, ZoneType.SEASONAL)

IS_SHARED_ENTRY = and_(
    Entry.user_id == User.id,
    ~Entry.deleted,
    User.science_sharing_enabled,
    User.deletion_requested_at.is_(None),
)


def round_coordinate(
    value: ColumnElement[Any], decimals: ColumnElement[int] | int
) -> ColumnElement[Any]:
    return func.round(cast(value, Numeric), decimals)


def is_catch_in_closed_zone(
    kind: ColumnElement[Any], lat: ColumnElement[Any], lng: ColumnElement[Any]
) -> ColumnElement[bool]:
    point = func.ST_Point(cast(lng, Float), cast(lat, Float), 4326)
    closed_zones = select(Zone.id).where(
        Zone.type.in_(CLOSED_ZONE_TYPES), func.ST_Intersects(Zone.geometry, point)
    )
    return and_(kind == EntryKind.CATCH, closed_zones.exists())


def select_shared_entries() -> CTE:
    """Entries with a known species, each with its local month and its 0.01° cell."""
    utc_offset = func.make_interval(0, 0, 0, 0, 0, func.coalesce(Entry.utc_offset_minutes, 0))
    local_time = func.timezone("UTC", Entry.observed_at) + utc_offset
    return (
        select(
            Entry.user_id,
            Entry.species_id,
            Entry.kind,
            Entry.count.label("individual_count"),
            Entry.location_accuracy_m,
            Entry.lat,
            Entry.lng,
            func.to_char(local_time, "YYYY-MM").label("month"),
            round_coordinate(Entry.lat.expression, FINE_DECIMALS).label("cell_lat"),
            round_coordinate(Entry.lng.expression, FINE_DECIMALS).label("cell_lng"),
        )
        .join_from(Entry, User, IS_SHARED_ENTRY)
        .join(Species, Species.id == Entry.species_id)
        .cte("shared_entries")
        # Inlined, it would be rounded again at each use, and unshared entries would reach the
        # zone lookups.
        .prefix_with("MATERIALIZED")
    )


def select_published_entries() -> CTE:
    """Publishable entries, each with the position and the number of decimals to publish."""
    shared = select_shared_entries()
    cell = (shared.c.species_id, shared.c.kind, shared.c.month, *shared.c["cell_lat", "cell_lng"])
    # Catches that are left out must not count as contributors, so this filter comes first.
    # PostgreSQL has no count(DISTINCT) window; the highest dense rank is the same number.
    ranked = (
        select(
            shared,
            func.dense_rank().over(partition_by=cell, order_by=shared.c.user_id).label("user_rank"),
        )
        .where(~is_catch_in_closed_zone(shared.c.kind, shared.c.lat, shared.c.lng))
        .where(~is_catch_in_closed_zone(shared.c.kind, shared.c.cell_lat, shared.c.cell_lng))
        .cte("ranked_entries")
    )
    contributor_count = func.max(ranked.c.user_rank).over(
        partition_by=[ranked.c[column.name] for column in cell]
    )
    is_sparse_catch = and_(
        ranked.c.kind == EntryKind.CATCH, contributor_count < MIN_CATCH_CONTRIBUTORS
    )
    decimals = case((is_sparse_catch, COARSE_DECIMALS), else_=FINE_DECIMALS)
    graded = select(ranked, decimals.label("decimals")).cte("graded_entries")

    positioned = select(
        *graded.c["user_id", "species_id", "kind", "month", "decimals"],
        *graded.c["individual_count", "location_accuracy_m"],
        round_coordinate(graded.c.lat, graded.c.decimals).label("lat"),
        round_coordinate(graded.c.lng, graded.c.decimals).label("lng"),
    ).cte("positioned_entries")

    # Coarse cells are few, so each is looked up once instead of once per entry.
    position = positioned.c["kind", "decimals", "lat", "lng"]
    coarse_cells = (
        select(*position)
        .where(positioned.c.decimals == COARSE_DECIMALS)
        .distinct()
        .cte("coarse_cells")
        .prefix_with("MATERIALIZED")
    )
    closed_cells = select(coarse_cells).where(
        is_catch_in_closed_zone(*coarse_cells.c["kind", "lat", "lng"])
    )
    return select(positioned).where(tuple_(*position).not_in(closed_cells)).cte("published_entries")


def select_occurrences(published: CTE) -> Select[*tuple[Any, ...]]:
    """One row per species, kind, month and published position."""
    cell = (Species.id, *published.c["kind", "month", "lat", "lng", "decimals"])
    return (
        select(
            *cell,
            Species.scientific_name,
            Species.rank,
            func.sum(published.c.individual_count).label("individual_count"),
            func.coalesce(func.max(published.c.location_accuracy_m), 0).label("accuracy_m"),
        )
        .join_from(published, Species, Species.id == published.c.species_id)
        .group_by(*cell)
        .order_by(*cell)
    )


def summarise_archive(session: Session) -> ScienceSummary:
    published = select_published_entries()
    occurrences = select_occurrences(published).order_by(None).subquery()
    occurrence_count = select(func.count()).select_from(occurrences)
    free_text_count = (
        select(func.count())
        .select_from(Entry)
        .join(User, IS_SHARED_ENTRY)
        .where(Entry.species_id.is_(None))
    )
    query = select(
        occurrence_count.scalar_subquery().label("occurrence_count"),
        func.count(published.c.species_id.distinct()).label("species_count"),
        func.count(published.c.user_id.distinct()).label("contributor_count"),
        free_text_count.scalar_subquery().label("free_text_entry_count"),
    )
    return ScienceSummary.model_validate(session.execute(query).one())
