import json
from pathlib import Path
from uuid import UUID

from shapely.geometry import shape
from sqlalchemy import select

from shoalbook.zones.lookup import select_zone_id
from tests.support.zones import create_zone

TABLE = json.loads((Path(__file__).parents[3] / "test-cases" / "zone-assignment.json").read_bytes())


def find_zone_id(context, *, lat, lng):
    with context.session_factory() as session:
        zone_id = session.scalar(select(select_zone_id(lat=lat, lng=lng)))
    return zone_id and str(zone_id)


def test_assignment_matches_the_table_shared_with_the_app(context, admin):
    for zone in TABLE["zones"]:
        create_zone(
            context,
            org_id=admin.org_id,
            id=UUID(zone["id"]),
            type=zone["type"],
            geometry=shape(zone["geometry"]),
        )

    actual = {
        case["name"]: find_zone_id(context, lat=case["lat"], lng=case["lng"])
        for case in TABLE["cases"]
    }

    assert actual == {case["name"]: case["expectedZoneId"] for case in TABLE["cases"]}


def test_a_deleted_zone_is_not_assigned(context, client, admin):
    zone = create_zone(context, org_id=admin.org_id, bounds=(0, 0, 2, 2))

    client.delete(f"/admin/zones/{zone.id}", headers=admin.headers)

    assert find_zone_id(context, lat=1, lng=1) is None
