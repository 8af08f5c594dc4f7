"""Decides which stored zone, if any, each feature of an import stands for."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

import shapely
from shapely import MultiPolygon, Point
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shoalbook.zones.import_schemas import ZoneImportStatus
from shoalbook.zones.models import Zone, ZoneType

# The name and the geometry hash. Within an organisation, an equal identity is the same zone.
ZoneIdentity = tuple[str, str]


@dataclass(frozen=True)
class Candidate:
    feature_index: int
    name: str
    type: ZoneType
    boundary: MultiPolygon
    geometry_hash: str

    @property
    def identity(self) -> ZoneIdentity:
        return (self.name, self.geometry_hash)


@dataclass(frozen=True)
class Match:
    status: ZoneImportStatus
    zone: Zone


def pair_nearest(
    candidates: list[Candidate], zones: list[Zone], centroids: dict[UUID, Point]
) -> dict[Zone, Candidate]:
    """Each candidate claims its nearest zone, and the nearest claim on a zone wins."""
    tree = shapely.STRtree([centroids[zone.id] for zone in zones])
    (candidate_indexes, zone_indexes), distances = tree.query_nearest(
        [candidate.boundary.centroid for candidate in candidates],
        return_distance=True,
        all_matches=False,
    )
    pairs: dict[Zone, Candidate] = {}
    for _, candidate_index, zone_index in sorted(
        zip(distances, candidate_indexes, zone_indexes, strict=True)
    ):
        pairs.setdefault(zones[zone_index], candidates[candidate_index])
    return pairs


def load_centroids(session: Session, zone_ids: set[UUID]) -> dict[UUID, Point]:
    centroid = func.ST_Centroid(Zone.geometry)
    rows = session.execute(
        select(Zone.id, func.ST_X(centroid), func.ST_Y(centroid)).where(Zone.id.in_(zone_ids))
    )
    return {zone_id: Point(x, y) for zone_id, x, y in rows}


def match_candidates(
    session: Session, *, org_id: UUID, candidates: list[Candidate]
) -> dict[ZoneIdentity, Match]:
    """A candidate without a match is new. No zone is both unchanged and changed."""
    zones = session.scalars(select(Zone).where(Zone.org_id == org_id).order_by(Zone.id)).all()
    zones_by_identity = {
        (name, zone.geometry_hash): zone
        for zone in zones
        for name in (zone.name, zone.imported_name)
    }
    matches = {}
    unmatched_candidates = defaultdict(list)
    for candidate in candidates:
        if zone := zones_by_identity.get(candidate.identity):
            matches[candidate.identity] = Match(ZoneImportStatus.UNCHANGED, zone)
        else:
            unmatched_candidates[candidate.name].append(candidate)

    unchanged_zones = {match.zone for match in matches.values()}
    replaceable_zones = defaultdict(list)
    for zone in zones:
        name = zone.imported_name if zone.imported_name in unmatched_candidates else zone.name
        if zone not in unchanged_zones and name in unmatched_candidates:
            replaceable_zones[name].append(zone)

    centroids = load_centroids(
        session, {zone.id for namesakes in replaceable_zones.values() for zone in namesakes}
    )
    for name, namesakes in replaceable_zones.items():
        pairs = pair_nearest(unmatched_candidates[name], namesakes, centroids)
        for zone, candidate in pairs.items():
            matches[candidate.identity] = Match(ZoneImportStatus.CHANGED, zone)
    return matches
