from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from geoalchemy2.shape import to_shape
from shapely import MultiPolygon, Point, box
from shapely.geometry import mapping, shape
from sqlalchemy import select

from shoalbook.zones.models import Zone, ZoneType
from shoalbook.zones.revisions import allocate_revision
from shoalbook.zones.schemas import ZoneChangesResponse
from shoalbook.zones.service import add_zone
from tests.support.zones import create_zone

CIRCLE = mapping(Point(-119.123456789, 34.123456789).buffer(0.1, quad_segs=100))


def list_names(changes):
    return sorted(zone["name"] for zone in changes["zones"])


def test_the_response_follows_the_declared_schema(context, admin, get_changes):
    create_zone(context, org_id=admin.org_id, name='"Reef" }', bounds=(-120.1, 33.2, -119.3, 35.4))

    changes = get_changes()

    assert ZoneChangesResponse(**changes).model_dump(mode="json", by_alias=True) == changes
    assert changes["zones"][0]["bbox"] == [-120.1, 33.2, -119.3, 35.4]


def test_a_cursor_gives_only_later_changes(context, admin, get_changes, update_zone):
    create_zone(context, org_id=admin.org_id, name="Untouched")
    edited = create_zone(context, org_id=admin.org_id)
    cursor = get_changes()["cursor"]

    update_zone(edited.id, name="Edited")
    create_zone(context, org_id=admin.org_id, name="Added")

    assert list_names(get_changes(since=cursor)) == ["Added", "Edited"]


def test_a_deletion_is_reported_once(context, client, admin, get_changes):
    zone = create_zone(context, org_id=admin.org_id)
    cursor = get_changes()["cursor"]

    client.delete(f"/admin/zones/{zone.id}", headers=admin.headers)

    changes = get_changes(since=cursor)
    assert changes["deletedIds"] == [str(zone.id)]
    assert get_changes(since=changes["cursor"])["deletedIds"] == []


def test_a_cursor_does_not_pass_a_slow_transaction(context, admin, get_changes):
    with ThreadPoolExecutor() as executor, context.session_factory.begin() as session:
        add_zone(
            session,
            org_id=admin.org_id,
            name="Slow",
            type=ZoneType.GENERAL,
            geometry=MultiPolygon([box(0, 0, 1, 1)]),
            revision=allocate_revision(session),
        )
        fast_writer = executor.submit(create_zone, context, org_id=admin.org_id, name="Fast")
        wait([fast_writer], timeout=0.3)
        cursor = get_changes()["cursor"]

    assert list_names(get_changes(since=cursor)) == ["Fast", "Slow"]


def test_a_cursor_from_before_a_restore_gives_all_zones(context, admin, get_changes):
    create_zone(context, org_id=admin.org_id, name="Reserve")

    assert list_names(get_changes(since="999")) == ["Reserve"]


@pytest.mark.parametrize("since", ["yesterday", "-1", "9" * 30])
def test_a_malformed_cursor_is_refused(get_changes, since):
    assert get_changes(since=since)["code"] == "validation_error"


def test_zones_require_a_token(client):
    assert client.get("/zones").status_code == 401


def test_the_response_is_compressed(client, user, import_file):
    import_file(CIRCLE)

    assert client.get("/zones", headers=user.headers).headers["content-encoding"] == "gzip"


def test_the_served_geometry_is_exactly_the_stored_one(context, import_file, get_changes):
    import_file(CIRCLE)

    with context.session_factory() as session:
        stored = to_shape(session.scalar(select(Zone.geometry)))

    assert shape(get_changes()["zones"][0]["geometry"]).equals_exact(stored, tolerance=0)
