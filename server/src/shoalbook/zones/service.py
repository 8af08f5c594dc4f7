import hashlib
import json
from typing import Any
from uuid import UUID

import shapely
from geoalchemy2 import WKBElement
from geoalchemy2.shape import from_shape
from shapely import MultiPolygon
from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from shoalbook.clock import get_current_time
from shoalbook.errors import ApiError, NotFoundError
from shoalbook.species.models import Species
from shoalbook.zones.models import Zone, ZoneTombstone, ZoneType
from shoalbook.zones.revisions import allocate_revision, get_latest_revision
from shoalbook.zones.schemas import ZoneSummary, ZoneUpdateRequest

WGS84_SRID = 4326


def hash_geometry(geometry: MultiPolygon) -> str:
    """The hash ignores winding, the first position of a ring and the order of parts."""
    return hashlib.sha256(shapely.normalize(geometry).wkb).hexdigest()


def encode_geometry(geometry: MultiPolygon) -> WKBElement:
    return from_shape(geometry, srid=WGS84_SRID, extended=True)


def add_zone(
    session: Session,
    *,
    org_id: UUID,
    name: str,
    type: ZoneType,
    geometry: MultiPolygon,
    revision: int,
    **columns: Any,
) -> Zone:
    """`revision` must come from `allocate_revision` in the same transaction."""
    zone = Zone(
        org_id=org_id,
        name=name,
        imported_name=name,
        type=type,
        revision=revision,
        geometry=encode_geometry(geometry),
        geometry_hash=hash_geometry(geometry),
        **columns,
    )
    session.add(zone)
    session.flush()
    return zone


def replace_boundary(
    session: Session, *, zone: Zone, geometry: MultiPolygon, revision: int
) -> None:
    zone.geometry = encode_geometry(geometry)
    zone.geometry_hash = hash_geometry(geometry)
    zone.updated_at = get_current_time()
    zone.revision = revision
    session.flush()


def select_summaries() -> Select[Any]:
    bbox = array(
        [
            func.ST_XMin(Zone.geometry),
            func.ST_YMin(Zone.geometry),
            func.ST_XMax(Zone.geometry),
            func.ST_YMax(Zone.geometry),
        ]
    )
    columns = [getattr(Zone, name) for name in ZoneSummary.model_fields if name != "bbox"]
    return select(*columns, bbox.label("bbox"))


def serialize_zone_changes(session: Session, *, since_revision: int | None) -> str:
    """Return the JSON of a `ZoneChangesResponse`.

    PostGIS's GeoJSON is inserted as text, since parsing it would create Python objects for
    every position.
    """
    # Read first: a change that commits during this function is then sent again, never missed.
    latest_revision = get_latest_revision(session)
    # A cursor ahead of the counter predates a database restore.
    is_incremental = since_revision is not None and since_revision <= latest_revision
    known_revision = since_revision if is_incremental else 0
    rows = session.execute(
        select_summaries()
        .add_columns(func.ST_AsGeoJSON(Zone.geometry).label("geojson"))
        .where(Zone.revision > known_revision)
        .order_by(Zone.id)
    )
    records = ",".join(
        ZoneSummary.model_validate(row).model_dump_json(by_alias=True).removesuffix("}")
        + f',"geometry":{row.geojson}}}'
        for row in rows
    )
    tombstones = select(ZoneTombstone.zone_id).where(ZoneTombstone.revision > known_revision)
    deleted_ids = [] if since_revision is None else list(map(str, session.scalars(tombstones)))
    return (
        f'{{"zones":[{records}],"deletedIds":{json.dumps(deleted_ids)},'
        f'"cursor":"{latest_revision}"}}'
    )


def list_zone_summaries(session: Session, *, org_ids: list[UUID]) -> list[ZoneSummary]:
    rows = session.execute(
        select_summaries().where(Zone.org_id.in_(org_ids)).order_by(func.lower(Zone.name), Zone.id)
    )
    return [ZoneSummary.model_validate(row) for row in rows]


def get_zone_summary(session: Session, *, zone_id: UUID, org_ids: list[UUID]) -> ZoneSummary:
    row = session.execute(
        select_summaries().where(Zone.id == zone_id, Zone.org_id.in_(org_ids))
    ).one_or_none()
    if row is None:
        raise NotFoundError("The zone")
    return ZoneSummary.model_validate(row)


def require_known_species(session: Session, species_ids: set[int]) -> None:
    known_ids = session.scalars(select(Species.id).where(Species.id.in_(species_ids)))
    if unknown_ids := species_ids.difference(known_ids):
        raise ApiError(422, "unknown_species", f"speciesId {min(unknown_ids)} is not a species")


def update_zone(
    session: Session, *, zone_id: UUID, org_ids: list[UUID], request: ZoneUpdateRequest
) -> ZoneSummary:
    revision = allocate_revision(session)
    zone = session.scalar(select(Zone).where(Zone.id == zone_id, Zone.org_id.in_(org_ids)))
    if zone is None:
        raise NotFoundError("The zone")
    require_known_species(session, {limit.species_id for limit in request.species_limits})
    zone.name = request.name
    zone.type = request.type
    zone.rules = request.rules
    zone.season_start = request.season_start
    zone.season_end = request.season_end
    zone.is_annual = request.is_annual
    zone.species_limits = [limit.model_dump() for limit in request.species_limits]
    # Users read `updated_at` as the date when the rules last changed.
    if session.is_modified(zone):
        zone.updated_at = get_current_time()
        zone.revision = revision
    return get_zone_summary(session, zone_id=zone_id, org_ids=org_ids)


def delete_zone(session: Session, *, zone_id: UUID, org_ids: list[UUID]) -> None:
    revision = allocate_revision(session)
    deleted_id = session.scalar(
        delete(Zone).where(Zone.id == zone_id, Zone.org_id.in_(org_ids)).returning(Zone.id)
    )
    if deleted_id is None:
        raise NotFoundError("The zone")
    session.add(ZoneTombstone(zone_id=zone_id, revision=revision))
