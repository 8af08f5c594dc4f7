import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from shapely import Point
from shapely.geometry import mapping

from tests.zones.builders import (
    create_box,
    create_collection,
    create_feature,
    create_polygon,
    create_ring,
)

RESERVE = create_feature(create_box())
ENLARGED_RESERVE = create_feature(create_box(0, 0, 2, 2))
DISTANT_NAMESAKE = create_feature(create_box(50, 0, 51, 1))


def list_statuses(response):
    return [zone["status"] for zone in response.json()["zones"]]


def list_ids(response):
    return [zone["id"] for zone in response.json()["zones"]]


def test_designations_are_mapped_and_others_get_the_default_type(import_file, get_changes):
    document = create_collection(
        create_feature(create_box(), name="A", kind="SMCA "),
        create_feature(create_box(), name="B", kind=7),
        create_feature(create_box(), name="C", kind="Other"),
    )
    type_mapping = json.dumps({"SMCA": "restricted", "7": "seasonal"})

    import_file(document, typeProperty="kind", typeMapping=type_mapping, defaultType="general")

    types = {zone["name"]: zone["type"] for zone in get_changes()["zones"]}
    assert types == {"A": "restricted", "B": "seasonal", "C": "general"}


def test_a_bare_geometry_is_named_after_the_file(import_file):
    assert import_file(create_box()).json()["zones"][0]["name"] == "Outer Reef"


def test_features_with_the_same_name_stay_separate(import_file, get_changes):
    import_file(create_collection(RESERVE, DISTANT_NAMESAKE), replaceChanged=True)

    assert len(get_changes()["zones"]) == 2


@pytest.mark.parametrize("replace_changed", [False, True])
def test_importing_twice_changes_nothing(import_file, get_changes, replace_changed):
    document = create_collection(RESERVE, DISTANT_NAMESAKE)
    first = import_file(document)
    cursor = get_changes()["cursor"]

    second = import_file(document, replaceChanged=replace_changed)

    assert list_ids(second) == list_ids(first)
    assert get_changes(since=cursor)["zones"] == []


def test_simultaneous_imports_duplicate_nothing(import_file, get_changes):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(import_file, [RESERVE] * 4))

    assert {response.status_code for response in responses} == {200}
    assert len(get_changes()["zones"]) == 1


def test_another_winding_is_the_same_zone(import_file):
    import_file(RESERVE)

    response = import_file(create_feature(create_polygon(create_ring(0, 0, 1, 1)[::-1])))

    assert list_statuses(response) == ["unchanged"]


def test_importing_again_keeps_what_the_admin_edited(import_file, update_zone, get_changes):
    [zone_id] = list_ids(import_file(RESERVE))
    update_zone(zone_id, name="Renamed", type="restricted", rules=["Lobster only."])
    edited_zones = get_changes()["zones"]

    import_file(RESERVE)

    assert get_changes()["zones"] == edited_zones


def test_another_organisation_gets_its_own_zone(import_file, sign_in):
    import_file(RESERVE)

    response = import_file(RESERVE, caller=sign_in(organisation="Reef Watch"))

    assert list_statuses(response) == ["new"]


def test_a_changed_boundary_is_its_own_zone_by_default(import_file, get_changes):
    import_file(RESERVE)

    import_file(ENLARGED_RESERVE)

    assert sorted(zone["bbox"] for zone in get_changes()["zones"]) == [[0, 0, 1, 1], [0, 0, 2, 2]]


def test_a_replaced_boundary_keeps_the_id_and_rules(import_file, update_zone, get_changes):
    [zone_id] = list_ids(import_file(RESERVE))
    update_zone(zone_id, rules=["No take."])
    cursor = get_changes()["cursor"]

    import_file(ENLARGED_RESERVE, replaceChanged=True)

    [zone] = get_changes(since=cursor)["zones"]
    assert (zone["id"], zone["rules"], zone["bbox"]) == (zone_id, ["No take."], [0, 0, 2, 2])


def test_the_nearest_namesake_replaces_a_zone(import_file):
    [zone_id] = list_ids(import_file(RESERVE))

    response = import_file(
        create_collection(DISTANT_NAMESAKE, ENLARGED_RESERVE), replaceChanged=True
    )

    assert list_statuses(response) == ["new", "changed"]
    assert list_ids(response)[1] == zone_id


def test_a_zone_that_the_file_still_holds_is_not_replaced(import_file):
    import_file(RESERVE)

    response = import_file(create_collection(ENLARGED_RESERVE, RESERVE), replaceChanged=True)

    assert list_statuses(response) == ["new", "unchanged"]


def test_a_dry_run_predicts_each_outcome_and_changes_nothing(import_file, get_changes):
    unchanged = create_feature(create_box(), name="Same")
    import_file(create_collection(RESERVE, unchanged))
    changes_before = get_changes()
    document = create_collection(ENLARGED_RESERVE, unchanged, create_feature(create_box(), "New"))

    response = import_file(document, dryRun=True, replaceChanged=True)

    assert list_statuses(response) == ["changed", "unchanged", "new"]
    assert get_changes() == changes_before


def test_a_dry_run_gives_a_coarse_outline(import_file):
    circle = mapping(Point(10, 10).buffer(1, quad_segs=500))

    [zone] = import_file(circle, dryRun=True).json()["zones"]

    [[shell]] = zone["outline"]["coordinates"]
    assert 8 < len(shell) < 40


def test_an_admin_of_two_organisations_chooses_one(import_file, admin, sign_in, get_changes):
    second_org_id = str(sign_in(admin.email, organisation="Reef Watch").org_id)

    assert import_file(RESERVE).json()["code"] == "organisation_required"
    import_file(RESERVE, orgId=second_org_id)

    assert [zone["orgId"] for zone in get_changes()["zones"]] == [second_org_id]


def test_an_import_for_another_organisation_is_refused(import_file, sign_in):
    other_org_id = str(sign_in(organisation="Reef Watch").org_id)

    assert import_file(RESERVE, orgId=other_org_id).status_code == 403


def test_a_member_cannot_import(import_file, user):
    assert import_file(RESERVE, caller=user).status_code == 403
