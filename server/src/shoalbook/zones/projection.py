"""Converts the coordinate reference system that a file declares to WGS 84."""

import re
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import CRS, Transformer
from pyproj.exceptions import ProjError

from shoalbook.zones.errors import FeatureError, ZoneFileError
from shoalbook.zones.import_schemas import FeatureSkipCode

Ring = NDArray[np.float64]

# A straight projected edge is a curve in degrees. 1 km segments follow it within centimetres.
MAX_SEGMENT_METRES = 1000
# Five times the equator. Bounds the positions that segmenting adds to a feature.
MAX_PERIMETER_METRES = 200_000_000
MAX_CRS_NAME_LENGTH = 100
# Matches "EPSG:6932", "urn:ogc:def:crs:EPSG::6932" and ".../def/crs/OGC/1.3/CRS84". Free text is
# never given to PROJ, whose definitions can name files.
CRS_NAME_PATTERN = re.compile(r".*\b(EPSG|ESRI|OGC)\b.*?\b(\d+|CRS\d+h?)$", re.IGNORECASE)


def get_crs_name(crs_member: Any) -> str:
    match crs_member:
        case str(name) | {"properties": {"name": str(name)} | {"href": str(name)}}:
            return name.strip()[:MAX_CRS_NAME_LENGTH]
        case {"type": "EPSG", "properties": {"code": int(code) | str(code)}}:
            return f"EPSG:{code}"[:MAX_CRS_NAME_LENGTH]
    return ""


def create_transformer(crs_member: Any) -> Transformer | None:
    """`crs_member` is the `crs` of GeoJSON 2008; return None when the file has none."""
    if crs_member is None:
        return None
    name = get_crs_name(crs_member)
    unknown_projection = ZoneFileError(
        "unknown_projection", f"The crs {name!r} is not a known geographic or projected system"
    )
    match = CRS_NAME_PATTERN.match(name)
    if match is None:
        raise unknown_projection
    try:
        crs = CRS.from_authority(match[1].upper(), match[2])
        transformer = Transformer.from_crs(crs, "OGC:CRS84", always_xy=True)
    except ProjError as error:
        raise unknown_projection from error
    if not (crs.is_geographic or crs.is_projected):
        raise unknown_projection
    return transformer


def get_metres_per_unit(transformer: Transformer | None) -> float | None:
    """Return None when the file's coordinates are angles."""
    crs = transformer.source_crs if transformer else None
    return crs.axis_info[0].unit_conversion_factor if crs and crs.is_projected else None


def require_degrees(ring: Ring) -> None:
    """Accept longitudes of both conventions: -180 to 180 and 0 to 360."""
    max_x, max_y = np.abs(ring).max(axis=0)
    if max(max_x, max_y) > 361:
        raise FeatureError(
            FeatureSkipCode.UNDECLARED_PROJECTION,
            f"The coordinates ({ring[0, 0]:.9g}, {ring[0, 1]:.9g}) are not degrees, and no crs "
            "declares their projection; export the file as WGS 84 (EPSG:4326)",
        )
    if max_y > 90.000001:
        raise FeatureError(
            FeatureSkipCode.COORDINATES_OUT_OF_RANGE,
            f"A latitude of magnitude {max_y:.9g} exceeds 90; positions must be "
            "[longitude, latitude]",
        )


def convert_to_degrees(
    polygons: list[list[Ring]], transformer: Transformer | None
) -> list[list[Ring]]:
    out_of_range = FeatureError(
        FeatureSkipCode.COORDINATES_OUT_OF_RANGE,
        "The coordinates lie outside the area of the declared projection",
    )
    metres_per_unit = get_metres_per_unit(transformer)
    if metres_per_unit:
        perimeter = sum(shapely.LineString(ring).length for rings in polygons for ring in rings)
        if not perimeter * metres_per_unit <= MAX_PERIMETER_METRES:
            raise out_of_range

    def convert_ring(ring: Ring) -> Ring:
        if metres_per_unit:
            line = shapely.LineString(ring)
            if line.length > 0:
                line = line.segmentize(MAX_SEGMENT_METRES / metres_per_unit)
            ring = shapely.get_coordinates(line)
        else:
            require_degrees(ring)
        if transformer is None:
            return ring
        ring = np.column_stack(transformer.transform(ring[:, 0], ring[:, 1]))
        if not np.isfinite(ring).all():
            raise out_of_range
        require_degrees(ring)
        return ring

    return [[convert_ring(ring) for ring in rings] for rings in polygons]
