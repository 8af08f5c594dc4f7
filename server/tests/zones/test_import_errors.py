import json

import pytest

from shoalbook.zones.geojson import MAX_FEATURE_COUNT, MAX_FEATURE_POSITION_COUNT, MAX_FILE_BYTES
from shoalbook.zones.json_reader import MAX_VALUE_COUNT
from tests.zones.builders import (
    POINT,
    create_box,
    create_collection,
    create_feature,
    create_polygon,
    declare_crs,
)

BOX_JSON = json.dumps(create_box())
REFUSED_FILES = {
    "empty": (b"", "malformed_json"),
    "truncated": (BOX_JSON[:-5].encode(), "malformed_json"),
    "trailing text": (f"{BOX_JSON} {BOX_JSON}".encode(), "malformed_json"),
    "NaN": (b'{"type": "Polygon", "coordinates": [[[NaN, 0]]]}', "malformed_json"),
    "infinite number": (b'{"type": "Polygon", "coordinates": [[[1e999, 0]]]}', "malformed_json"),
    "UTF-16": (BOX_JSON.encode("utf-16"), "malformed_json"),
    "Latin-1": ('{"name": "Bahía"}'.encode("latin-1"), "malformed_json"),
    "deep nesting": (b"[" * 10_000, "file_too_complex"),
    "too many values": (b"[" + b"0," * (MAX_VALUE_COUNT + 9) + b"0]", "file_too_complex"),
    "array": ([[1, 2]], "not_geojson"),
    "TopoJSON": ({"type": "Topology"}, "not_geojson"),
    "no features": (create_collection(), "no_features"),
    "too many features": (create_collection(*[{}] * (MAX_FEATURE_COUNT + 1)), "too_many_features"),
    "points": (create_collection(create_feature(POINT)), "no_polygons"),
    "undeclared projection": (create_box(5e5, 4e6, 6e5, 5e6), "undeclared_projection"),
    "latitude first": (create_box(34, -120, 35, -119), "coordinates_out_of_range"),
    "unknown crs": (declare_crs(create_box(), "EPSG:999999"), "unknown_projection"),
    "PROJ string": (declare_crs(create_box(), "+proj=merc"), "unknown_projection"),
    "vertical crs": (declare_crs(create_box(), "EPSG:5703"), "unknown_projection"),
    "beyond the projection": (
        declare_crs(create_box(0, 0, 1e300, 1e300), "EPSG:3857"),
        "coordinates_out_of_range",
    ),
    "no geometry": (create_feature(None), "no_usable_features"),
}
SKIPPED_FEATURES = {
    "point": (create_feature(POINT), "not_a_polygon"),
    "null geometry": (create_feature(None), "missing_geometry"),
    "blank name": (create_feature(create_box(), name=" "), "missing_name"),
    "flat": (create_feature(create_box(0, 0, 1, 0)), "no_area"),
    "two positions": (create_feature(create_polygon([[0, 0], [1, 1]])), "no_area"),
    "text position": (
        create_feature(create_polygon([[0, 0], [1, "1"], [1, 0], [2, 2], [0, 0]])),
        "malformed_geometry",
    ),
    "missing nesting": (create_feature(create_polygon([0, 0], [1, 1])), "malformed_geometry"),
    "array as type": (create_feature({"type": [[1, 2], [3, 4]]}), "malformed_geometry"),
    "array as feature type": ({"type": [[1, 2], [3, 4]]}, "missing_geometry"),
    "not an object": ("feature", "malformed_geometry"),
    "latitude 95": (create_feature(create_box(0, 0, 1, 95)), "coordinates_out_of_range"),
    "repeated": (create_feature(create_box(), name="Usable"), "duplicate"),
    "too detailed": (
        create_feature(create_polygon([[0, 0]] * (MAX_FEATURE_POSITION_COUNT + 1))),
        "too_many_positions",
    ),
}


@pytest.mark.parametrize(("document", "code"), REFUSED_FILES.values(), ids=REFUSED_FILES)
def test_an_unusable_file_is_refused_and_changes_nothing(import_file, get_changes, document, code):
    response = import_file(document)

    assert (response.status_code, response.json()["code"]) == (422, code)
    assert get_changes() == {"zones": [], "deletedIds": [], "cursor": "0"}


def test_a_file_over_50_mb_is_refused(import_file):
    response = import_file(b" " * (MAX_FILE_BYTES + 1))

    assert response.status_code == 413
    assert "50 MB" in response.json()["message"]


@pytest.mark.parametrize(("feature", "code"), SKIPPED_FEATURES.values(), ids=SKIPPED_FEATURES)
def test_an_unusable_feature_is_skipped_with_its_reason(import_file, feature, code):
    usable = create_feature(create_box(), name="Usable")

    body = import_file(create_collection(usable, feature)).json()

    assert [zone["featureIndex"] for zone in body["zones"]] == [0]
    assert [(skip["featureIndex"], skip["code"]) for skip in body["skipped"]] == [(1, code)]


@pytest.mark.parametrize("field", ["nameProperty", "typeProperty"])
def test_a_property_that_no_feature_has_is_refused(import_file, field):
    response = import_file(create_feature(create_box()), **{field: "TITLE"})

    assert response.json()["code"] == "unknown_property"


@pytest.mark.parametrize("type_mapping", ["{", "[]", '{"SMR": "forbidden"}'])
def test_a_malformed_type_mapping_is_refused(import_file, type_mapping):
    assert import_file(create_box(), typeMapping=type_mapping).json()["code"] == "validation_error"


@pytest.mark.parametrize(
    ("name", "expected"), [("a\x00b", "a b"), (" a\n\tb ", "a b"), ("a" * 5000, "a" * 200)]
)
def test_a_name_becomes_one_storable_line(import_file, name, expected):
    [zone] = import_file(create_feature(create_box(), name=name)).json()["zones"]

    assert zone["name"] == expected


def test_a_lone_surrogate_is_refused(import_file):
    response = import_file(create_feature(create_box(), name="\udc00"))

    assert response.json()["code"] == "malformed_json"
