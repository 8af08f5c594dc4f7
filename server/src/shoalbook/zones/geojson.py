"""Reads an uploaded GeoJSON file into features whose rings are in degrees."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any, NoReturn

import numpy as np
from fastapi import UploadFile
from pyproj import Transformer

from shoalbook.errors import ApiError
from shoalbook.zones.errors import FeatureError, ZoneFileError
from shoalbook.zones.import_schemas import MAX_PROPERTY_NAME_LENGTH, FeatureSkipCode
from shoalbook.zones.json_reader import read_json
from shoalbook.zones.projection import Ring, convert_to_degrees, create_transformer
from shoalbook.zones.schemas import MAX_NAME_LENGTH

MAX_FILE_MEGABYTES = 50
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_FEATURE_COUNT = 10_000
# Repairing a feature takes memory in proportion to its positions.
MAX_FEATURE_POSITION_COUNT = 400_000
MIN_CLOSED_RING_LENGTH = 4
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f]")
NON_POLYGON_TYPES = ("Point", "MultiPoint", "LineString", "MultiLineString")
GEOMETRY_TYPES = ("Polygon", "MultiPolygon", "GeometryCollection", *NON_POLYGON_TYPES)


@dataclass(frozen=True)
class Feature:
    index: int
    properties: dict[str, str]
    geometry: Any


@dataclass(frozen=True)
class ZoneFile:
    features: list[Feature]
    transformer: Transformer | None

    def read_polygons(self, feature: Feature) -> list[list[Ring]]:
        """Return each polygon's closed rings in degrees, shell first, or raise `FeatureError`."""
        if feature.geometry is None:
            raise FeatureError(FeatureSkipCode.MISSING_GEOMETRY, "The feature has no geometry")
        polygons = [rings for rings in iterate_polygons(feature.geometry) if rings]
        if not polygons:
            raise create_no_polygon_error(feature.geometry["type"])
        position_count = sum(len(ring) for rings in polygons for ring in rings)
        if position_count > MAX_FEATURE_POSITION_COUNT:
            raise FeatureError(
                FeatureSkipCode.TOO_MANY_POSITIONS,
                f"The geometry has {position_count} positions, more than the limit of "
                f"{MAX_FEATURE_POSITION_COUNT}; simplify or split it",
            )
        return convert_to_degrees(polygons, self.transformer)


def create_no_polygon_error(geometry_type: str) -> FeatureError:
    if geometry_type in ("Polygon", "MultiPolygon"):
        return FeatureError(FeatureSkipCode.NO_AREA, f"The {geometry_type} encloses no area")
    reason = f"The geometry is a {geometry_type} without a polygon; points and lines have no area"
    return FeatureError(FeatureSkipCode.NOT_A_POLYGON, reason)


def read_rings(coordinates: Any) -> list[Ring]:
    """Close open rings and drop those too short for an area, a shell along with its holes."""
    if not isinstance(coordinates, list) or not all(
        isinstance(ring, np.ndarray) or ring == [] for ring in coordinates
    ):
        reason = "A polygon's coordinates are not rings of [longitude, latitude] numbers"
        raise FeatureError(FeatureSkipCode.MALFORMED_GEOMETRY, reason)
    rings = [
        ring if np.array_equal(ring[:1], ring[-1:]) else np.vstack([ring, ring[0]])
        for ring in coordinates
    ]
    if not rings or len(rings[0]) < MIN_CLOSED_RING_LENGTH:
        return []
    return [ring for ring in rings if len(ring) >= MIN_CLOSED_RING_LENGTH]


def iterate_polygons(geometry: Any) -> Iterator[list[Ring]]:
    match geometry:
        case {"type": "Polygon", "coordinates": coordinates}:
            yield read_rings(coordinates)
        case {"type": "MultiPolygon", "coordinates": list(parts)}:
            yield from map(read_rings, parts)
        case {"type": "GeometryCollection", "geometries": list(members)}:
            for member in members:
                yield from iterate_polygons(member)
        case {"type": str(geometry_type)} if geometry_type in NON_POLYGON_TYPES:
            return
        case _:
            reason = "The geometry is not a GeoJSON geometry object"
            raise FeatureError(FeatureSkipCode.MALFORMED_GEOMETRY, reason)


def format_property_value(value: Any) -> str:
    """Return one line of text, which is empty for null, an array or an object."""
    if isinstance(value, str):
        return " ".join(CONTROL_CHARACTERS.sub(" ", value[:MAX_NAME_LENGTH]).split())
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    return json.dumps(value)[:MAX_NAME_LENGTH] if isinstance(value, int | float) else ""


def read_feature(index: int, member: Any) -> Feature:
    if not isinstance(member, dict) or str(member.get("type")) in GEOMETRY_TYPES:
        return Feature(index=index, properties={}, geometry=member)
    raw_properties = member.get("properties")
    properties = {
        name: text
        for name, value in (raw_properties.items() if isinstance(raw_properties, dict) else ())
        if 0 < len(name) <= MAX_PROPERTY_NAME_LENGTH and (text := format_property_value(value))
    }
    return Feature(index=index, properties=properties, geometry=member.get("geometry"))


def list_members(document: Any) -> list[Any]:
    match document:
        case {"type": "FeatureCollection", "features": list(members)}:
            return members
        case {"type": str(type_name)} if type_name in ("Feature", *GEOMETRY_TYPES):
            return [document]
    message = "The JSON is not a GeoJSON FeatureCollection, Feature or geometry"
    raise ZoneFileError("not_geojson", message)


def read_zone_file(upload: UploadFile) -> ZoneFile:
    if (upload.size or 0) > MAX_FILE_BYTES:
        message = f"The file is larger than the limit of {MAX_FILE_MEGABYTES} MB"
        raise ApiError(413, "file_too_large", message)
    document = read_json(upload.file)
    members = list_members(document)
    if not members:
        raise ZoneFileError("no_features", "The FeatureCollection has no features")
    if len(members) > MAX_FEATURE_COUNT:
        message = f"The file has {len(members)} features, more than {MAX_FEATURE_COUNT}"
        raise ZoneFileError("too_many_features", message)
    return ZoneFile(
        features=[read_feature(index, member) for index, member in enumerate(members)],
        transformer=create_transformer(document.get("crs")),
    )


def refuse_unusable_file(problems: list[tuple[FeatureSkipCode, str]]) -> NoReturn:
    """Name the most telling of `problems`, the skip code and reason of every feature."""
    reasons = dict(reversed(problems))
    for code in (FeatureSkipCode.UNDECLARED_PROJECTION, FeatureSkipCode.COORDINATES_OUT_OF_RANGE):
        if code in reasons:
            raise ZoneFileError(code.value, reasons[code])
    if reasons.keys() - {FeatureSkipCode.MISSING_GEOMETRY} == {FeatureSkipCode.NOT_A_POLYGON}:
        message = "The file holds only points or lines; zones need polygons"
        raise ZoneFileError("no_polygons", message)
    raise ZoneFileError("no_usable_features", f"No feature can be used. {problems[0][1]}")
