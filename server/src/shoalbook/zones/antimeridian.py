"""Brings shapes in degrees into -180..180, split where they cross 180°."""

import math

import numpy as np
import shapely
from shapely import MultiPolygon
from shapely.affinity import translate

from shoalbook.zones.errors import FeatureError
from shoalbook.zones.import_schemas import FeatureSkipCode
from shoalbook.zones.projection import Ring
from shoalbook.zones.repair import merge_areas, repair_area

FULL_TURN = 360
HALF_TURN = 180


def is_crossing_ring(ring: Ring) -> bool:
    """Whether an edge jumps over the file's longitude seam, such as from 179 to -179."""
    steps = np.abs(np.diff(ring[:, 0]))
    jumps = steps[steps > HALF_TURN]
    if jumps.size == 0:
        return False
    # A band or a polar cap drawn on the flat map has real edges from -180 to 180.
    return not (np.all(jumps == FULL_TURN) and shapely.LinearRing(ring).is_simple)


def unwrap_ring(ring: Ring) -> Ring:
    """Make longitudes continuous, and close a ring around a pole through that pole."""
    if not is_crossing_ring(ring):
        return ring
    longitudes = np.unwrap(ring[:, 0], period=FULL_TURN)
    if np.ptp(longitudes) > 2 * FULL_TURN:
        reason = "A ring winds around the globe more than once"
        raise FeatureError(FeatureSkipCode.MALFORMED_GEOMETRY, reason)
    unwrapped = np.column_stack([longitudes, ring[:, 1]])
    if abs(longitudes[-1] - longitudes[0]) < HALF_TURN:
        unwrapped[-1] = unwrapped[0]
        return unwrapped
    pole = math.copysign(90, ring[:, 1].mean())
    return np.vstack([unwrapped, [[longitudes[-1], pole], [longitudes[0], pole], unwrapped[0]]])


def wrap_area(area: MultiPolygon) -> MultiPolygon:
    """Move each part of a valid `area` that lies beyond ±180° by whole turns."""
    west, _, east, _ = shapely.bounds(area)
    if area.is_empty or (west >= -HALF_TURN and east <= HALF_TURN):
        return area
    first_turn = math.floor((west + HALF_TURN) / FULL_TURN)
    last_turn = math.floor((east + HALF_TURN) / FULL_TURN)
    pieces = []
    for offset in range(first_turn * FULL_TURN, (last_turn + 1) * FULL_TURN, FULL_TURN):
        window = shapely.box(offset - HALF_TURN, -90, offset + HALF_TURN, 90)
        pieces.append(repair_area(translate(shapely.intersection(area, window), xoff=-offset)))
    return merge_areas(pieces)
