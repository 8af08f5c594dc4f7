import codecs
import json

import numpy as np
import pytest
import shapely
from pyproj import Transformer
from shapely import MultiPolygon, Point, Polygon, box

from tests.zones.builders import (
    POINT,
    create_box,
    create_collection,
    create_feature,
    create_polygon,
    create_ring,
    declare_crs,
)

UNIT_RING = create_ring(0, 0, 1, 1)
ACROSS_180 = MultiPolygon([box(179, 0, 180, 1), box(-180, 0, -179, 1)])
METRES_PER_DEGREE = 111_700

UNIT_BOX_FILES = {
    "collection": create_collection(create_feature(create_box())),
    "feature": create_feature(create_box()),
    "bare geometry": create_box(),
    "multipolygon": {"type": "MultiPolygon", "coordinates": [[UNIT_RING]]},
    "geometry collection": {"type": "GeometryCollection", "geometries": [POINT, create_box()]},
    "heights": create_polygon([[*position, -12.5] for position in UNIT_RING]),
    "clockwise": create_polygon(UNIT_RING[::-1]),
    "open ring": create_polygon(UNIT_RING[:-1]),
    "degenerate hole": create_polygon(UNIT_RING, [[0.5, 0.5], [0.6, 0.6]], []),
    "byte-order mark": codecs.BOM_UTF8 + json.dumps(create_box()).encode(),
    "CRS84": declare_crs(create_box(), "urn:ogc:def:crs:OGC:1.3:CRS84"),
}


@pytest.mark.parametrize("document", UNIT_BOX_FILES.values(), ids=UNIT_BOX_FILES)
def test_each_form_of_a_file_gives_the_same_shape(import_shape, document):
    assert import_shape(document).equals(box(0, 0, 1, 1))


def test_a_hole_is_kept(import_shape):
    served = import_shape(create_polygon(create_ring(0, 0, 3, 3), create_ring(1, 1, 2, 2)))

    assert served.equals(box(0, 0, 3, 3) - box(1, 1, 2, 2))


def test_a_self_intersecting_ring_keeps_both_lobes(import_shape):
    served = import_shape(create_polygon([[0, 0], [2, 2], [2, 0], [0, 2], [0, 0]]))

    assert served.is_valid
    assert served.area == 2


def test_a_nested_shell_does_not_become_a_hole(import_shape):
    parts = [[create_ring(0, 0, 3, 3)], [create_ring(1, 1, 2, 2)]]

    assert import_shape({"type": "MultiPolygon", "coordinates": parts}).equals(box(0, 0, 3, 3))


def test_longitudes_above_180_become_western(import_shape):
    assert import_shape(create_box(240, 33, 241, 34)).equals(box(-120, 33, -119, 34))


@pytest.mark.parametrize(("west", "east"), [(179, -179), (179, 181), (-181, -179)])
def test_a_shape_across_180_is_split(import_shape, west, east):
    assert import_shape(create_box(west, 0, east, 1)).equals(ACROSS_180)


def test_a_ring_with_positions_on_both_sides_of_the_seam_is_split(import_shape):
    ring = [[179, 0], [180, 0], [-180, 0], [-179, 0], [-179, 1], [-180, 1], [180, 1], [179, 1]]

    assert import_shape(create_polygon(ring)).equals(ACROSS_180)


def test_a_hole_beyond_180_is_kept(import_shape):
    hole = create_ring(-179.75, 0.25, -179.25, 0.75)

    served = import_shape(create_polygon(create_ring(179, 0, -179, 1), hole))

    assert served.equals(ACROSS_180 - Polygon(hole))


def test_a_shape_across_greenwich_in_0_to_360_stays_whole(import_shape):
    assert import_shape(create_box(359, 50, 1, 51)).equals(box(-1, 50, 1, 51))


def test_a_band_around_the_globe_is_kept(import_shape):
    assert import_shape(create_box(-180, -70, 180, -60)).equals(box(-180, -70, 180, -60))


def test_a_ring_around_a_pole_covers_the_pole(import_shape):
    ring = [[0, -60], [120, -60], [-120, -60], [0, -60]]

    assert import_shape(create_polygon(ring)).equals(box(-180, -90, 180, -60))


@pytest.mark.parametrize(
    "crs_name",
    ["EPSG:3857", "urn:ogc:def:crs:EPSG::3857", "http://www.opengis.net/def/crs/EPSG/0/3857"],
)
def test_a_declared_projection_is_converted(import_shape, crs_name):
    served = import_shape(declare_crs(create_box(0, 0, 111_319.49, 111_325.14), crs_name))

    assert served.equals(box(0, 0, 1, 1))


def test_a_long_projected_edge_across_180_keeps_its_course(import_shape):
    document = declare_crs(create_box(-400_000, -2_000_000, 400_000, -1_500_000), "EPSG:6932")
    to_degrees = Transformer.from_crs(6932, 4326, always_xy=True).transform

    served = import_shape(document)

    assert served.covers(Point(to_degrees(-100_500, -1_999_999)))
    assert not served.covers(Point(to_degrees(-100_500, -2_000_001)))


def test_a_dense_boundary_loses_positions_and_moves_at_most_1_m(import_shape):
    angles = np.linspace(0, 2 * np.pi, 3000, endpoint=False)
    radii = 0.005 + np.random.default_rng(1).uniform(-6e-6, 6e-6, angles.size)
    original = Polygon(np.column_stack([radii * np.cos(angles), radii * np.sin(angles)]))

    served = import_shape(shapely.geometry.mapping(original))

    assert shapely.count_coordinates(served) < angles.size / 2
    assert served.boundary.hausdorff_distance(original.boundary) * METRES_PER_DEGREE <= 1
