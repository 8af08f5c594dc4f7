"""Turns a feature's rings into the valid, compact boundary that is stored and served."""

import numpy as np
import shapely
from shapely import LinearRing, MultiPolygon, Polygon
from shapely.errors import GEOSException

from shoalbook.zones.antimeridian import is_crossing_ring, unwrap_ring, wrap_area
from shoalbook.zones.errors import FeatureError
from shoalbook.zones.geojson import MIN_CLOSED_RING_LENGTH
from shoalbook.zones.import_schemas import FeatureSkipCode
from shoalbook.zones.projection import Ring
from shoalbook.zones.repair import extract_area, merge_areas, repair_area
from shoalbook.zones.schemas import ZoneGeometry

# A degree is at most 111.7 km, so simplifying moves a boundary by at most 0.79 m and rounding
# by at most 0.08 m: under 1 m together.
SIMPLIFICATION_TOLERANCE_DEGREES = 7e-6
COORDINATE_DECIMALS = 6

OUTLINE_TOLERANCE_FRACTION = 0.01
MAX_OUTLINE_PART_COUNT = 8


def build_area(rings: list[Ring]) -> MultiPolygon:
    shell, *holes = rings
    if not any(map(is_crossing_ring, rings)):
        return wrap_area(repair_area(Polygon(shell, holes)))
    # Unwrapped rings may lie a turn apart, so each is wrapped before the holes are cut.
    shell_area, *hole_areas = (wrap_area(repair_area(Polygon(unwrap_ring(ring)))) for ring in rings)
    return extract_area(shell_area.difference(merge_areas(hole_areas)))


def simplify_ring(ring: LinearRing, tolerance: float) -> Ring:
    """Simplify as a line: GEOS may remove a ring's first position and exceed `tolerance`."""
    positions = shapely.get_coordinates(ring)
    line = shapely.LineString(positions).simplify(tolerance, preserve_topology=False)
    simplified = shapely.get_coordinates(line)
    return simplified if len(simplified) >= MIN_CLOSED_RING_LENGTH else positions


def simplify_polygon(polygon: Polygon) -> Polygon:
    shell, *holes = (
        simplify_ring(ring, SIMPLIFICATION_TOLERANCE_DEGREES) for ring in shapely.get_rings(polygon)
    )
    return Polygon(shell, holes)


def build_boundary(polygons: list[list[Ring]]) -> MultiPolygon:
    """The result depends on the shape alone, not on winding or the first position of a ring."""
    try:
        area = extract_area(shapely.normalize(merge_areas(list(map(build_area, polygons)))))
        simplified = repair_area(MultiPolygon(list(map(simplify_polygon, area.geoms))))
        boundary = extract_area(shapely.set_precision(simplified, 10**-COORDINATE_DECIMALS))
    except GEOSException as error:
        reason = f"The geometry cannot be repaired: {error}"
        raise FeatureError(FeatureSkipCode.MALFORMED_GEOMETRY, reason) from error
    if boundary.is_empty:
        raise FeatureError(FeatureSkipCode.NO_AREA, "The geometry encloses no area")
    # Adding zero turns -0.0 into 0.0, which would otherwise hash differently.
    rounded = shapely.transform(boundary, lambda xy: np.round(xy, COORDINATE_DECIMALS) + 0.0)
    return extract_area(shapely.orient_polygons(rounded))


def create_outline(boundary: MultiPolygon) -> ZoneGeometry:
    """The shells of the largest parts, each simplified to a hundredth of its size."""
    parts = sorted(boundary.geoms, key=lambda part: part.area, reverse=True)
    coordinates = []
    for part in parts[:MAX_OUTLINE_PART_COUNT]:
        west, south, east, north = part.bounds
        tolerance = max(east - west, north - south) * OUTLINE_TOLERANCE_FRACTION
        shell = part.exterior.simplify(tolerance)
        coordinates.append([shapely.get_coordinates(shell).tolist()])
    return ZoneGeometry(type="MultiPolygon", coordinates=coordinates)
