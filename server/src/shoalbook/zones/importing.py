"""Imports a zone file: all of its usable features, or nothing."""

from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy.orm import Session

from shoalbook.zones.errors import FeatureError, ZoneFileError
from shoalbook.zones.geojson import (
    ZoneFile,
    format_property_value,
    read_zone_file,
    refuse_unusable_file,
)
from shoalbook.zones.geometry import build_boundary, create_outline
from shoalbook.zones.import_schemas import (
    FeatureSkipCode,
    ImportedZone,
    SkippedFeature,
    ZoneImportRequest,
    ZoneImportResponse,
    ZoneImportStatus,
)
from shoalbook.zones.matching import Candidate, Match, ZoneIdentity, match_candidates
from shoalbook.zones.models import Zone
from shoalbook.zones.revisions import allocate_revision
from shoalbook.zones.service import add_zone, hash_geometry, replace_boundary


def list_feature_names(zone_file: ZoneFile, request: ZoneImportRequest) -> list[str | None]:
    """A file without properties, such as a bare geometry, gives its own name to its zones."""
    features = zone_file.features
    if request.name_property and any(feature.properties for feature in features):
        return [feature.properties.get(request.name_property) for feature in features]
    file_stem = format_property_value(PurePosixPath(request.file.filename or "").stem)
    return [file_stem or None] * len(features)


def require_known_properties(zone_file: ZoneFile, request: ZoneImportRequest) -> None:
    known_names = {name for feature in zone_file.features for name in feature.properties}
    for name in (request.name_property, request.type_property):
        if known_names and name and name not in known_names:
            raise ZoneFileError("unknown_property", f"No feature has the property {name!r}")


def read_candidates(request: ZoneImportRequest) -> tuple[list[Candidate], list[SkippedFeature]]:
    zone_file = read_zone_file(request.file)
    type_mapping = request.parse_type_mapping()
    candidates = []
    skipped = []
    names = list_feature_names(zone_file, request)
    for feature, name in zip(zone_file.features, names, strict=True):
        try:
            polygons = zone_file.read_polygons(feature)
            if name is None:
                raise FeatureError(FeatureSkipCode.MISSING_NAME, "The feature has no name")
            boundary = build_boundary(polygons)
        except FeatureError as error:
            skipped.append(
                SkippedFeature(
                    feature_index=feature.index, name=name, code=error.code, reason=error.reason
                )
            )
            continue
        designation = feature.properties.get(request.type_property or "", "")
        zone_type = type_mapping.get(designation, request.default_type)
        candidates.append(
            Candidate(feature.index, name, zone_type, boundary, hash_geometry(boundary))
        )
    # A file without a usable geometry is refused for that cause, whatever its properties.
    if candidates or any(feature.code is FeatureSkipCode.MISSING_NAME for feature in skipped):
        require_known_properties(zone_file, request)
    if not candidates:
        refuse_unusable_file([(feature.code, feature.reason) for feature in skipped])
    return candidates, skipped


def get_target_zone(match: Match | None, *, replace_changed: bool) -> Zone | None:
    """Return the stored zone that a candidate keeps or replaces, or None if it adds one."""
    if match and (match.status is ZoneImportStatus.UNCHANGED or replace_changed):
        return match.zone
    return None


def import_zone_file(
    session: Session, *, org_id: UUID, request: ZoneImportRequest
) -> ZoneImportResponse:
    candidates, skipped = read_candidates(request)
    # Allocated before matching: its lock keeps two imports of one file from both adding a zone.
    revision = None if request.dry_run else allocate_revision(session)
    matches = match_candidates(session, org_id=org_id, candidates=candidates)

    def import_candidate(candidate: Candidate) -> ImportedZone:
        match = matches.get(candidate.identity)
        status = match.status if match else ZoneImportStatus.NEW
        zone = get_target_zone(match, replace_changed=request.replace_changed)
        if revision and zone is None:
            zone = add_zone(
                session,
                org_id=org_id,
                name=candidate.name,
                type=candidate.type,
                geometry=candidate.boundary,
                revision=revision,
            )
        elif revision and zone and status is ZoneImportStatus.CHANGED:
            replace_boundary(session, zone=zone, geometry=candidate.boundary, revision=revision)
        return ImportedZone(
            feature_index=candidate.feature_index,
            id=zone.id if zone else None,
            name=candidate.name,
            type=zone.type if zone else candidate.type,
            status=status,
            outline=create_outline(candidate.boundary) if request.dry_run else None,
        )

    imported: dict[ZoneIdentity, ImportedZone] = {}
    for candidate in candidates:
        if original := imported.get(candidate.identity):
            skipped.append(
                SkippedFeature(
                    feature_index=candidate.feature_index,
                    name=candidate.name,
                    code=FeatureSkipCode.DUPLICATE,
                    reason=f"The feature repeats feature {original.feature_index}",
                )
            )
        else:
            imported[candidate.identity] = import_candidate(candidate)
    skipped.sort(key=lambda feature: feature.feature_index)
    return ZoneImportResponse(zones=list(imported.values()), skipped=skipped)
