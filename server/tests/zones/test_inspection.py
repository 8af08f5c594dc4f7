import pytest

from shoalbook.zones.designations import suggest_zone_type
from tests.zones.builders import POINT, create_box, create_collection, create_feature


def create_file(*property_sets):
    return create_collection(
        *({**create_feature(create_box()), "properties": values} for values in property_sets)
    )


def test_values_are_counted_and_get_a_suggested_type(inspect_file):
    body = inspect_file(create_file({"Type": "SMR"}, {"Type": "X"}, {"Type": "SMR"}, None)).json()

    assert body["featureCount"] == 4
    assert body["properties"][0]["values"] == [
        {"value": "SMR", "featureCount": 2, "suggestedType": "no_take"},
        {"value": "X", "featureCount": 1, "suggestedType": None},
    ]


def test_listed_values_are_capped(inspect_file):
    [listed] = inspect_file(create_file(*({"id": n} for n in range(60)))).json()["properties"]

    assert (listed["distinctValueCount"], len(listed["values"])) == (60, 50)


@pytest.mark.parametrize(
    ("properties", "expected"),
    [
        ({"FULLNAME": "Scorpion Reserve", "NAME": "Scorpion"}, "NAME"),
        ({"ley": "ACT", "nombre": "Tuhua"}, "nombre"),
        ({"ID": 0, "Area": 4274.2, "Sanctuary": "Thunder Bay", "Datum": "NAD83"}, "Sanctuary"),
        ({"ID": 0}, None),
    ],
)
def test_the_name_property_is_suggested(inspect_file, properties, expected):
    assert inspect_file(create_file(properties)).json()["suggestedNameProperty"] == expected


def test_a_type_property_is_recognised_by_its_values(inspect_file):
    designations = ["No take", "General use"] * 2
    document = create_file(
        *({"name": f"Reef {n}", "region": "N", "zn": text} for n, text in enumerate(designations))
    )

    assert inspect_file(document).json()["suggestedTypeProperty"] == "zn"


def test_a_file_of_points_is_refused_at_inspection(inspect_file):
    assert inspect_file(create_feature(POINT)).json()["code"] == "no_polygons"


@pytest.mark.parametrize(
    ("designation", "expected"),
    [
        ("SMCA (No-Take)", "no_take"),
        ("SMCA", "restricted"),
        ("no_take", "no_take"),
        ("Marine National Park", "no_take"),
        ("Scientific Research (closed to public access)", "no_take"),
        ("Habitat Protection", "restricted"),
        ("Seasonal closure", "seasonal"),
        ("General Use", "general"),
        ("Commonwealth Islands", None),
    ],
)
def test_a_type_is_suggested_for_a_designation(designation, expected):
    assert suggest_zone_type(designation) == expected
