from datetime import date

import pytest
from shapely import Point
from shapely.geometry import shape

from dev.demo.accounts import seed_accounts
from dev.demo.zones import seed_zones
from shoalbook.clock import get_current_time

SPAWNING_CLOSURE = "Santa Rosa spawning closure"


@pytest.fixture
def zones(context, get_changes):
    with context.session_factory.begin() as session:
        seed_zones(session, seed_accounts(session), context.media_store)
    return {zone["name"]: zone for zone in get_changes()["zones"]}


def test_every_demo_boundary_is_valid(zones):
    assert [shape(zone["geometry"]).is_valid for zone in zones.values()] == [True] * 10


def test_the_spawning_closure_is_out_of_season(zones):
    assert date.fromisoformat(zones[SPAWNING_CLOSURE]["seasonStart"]) > get_current_time().date()


def test_the_spawning_closure_overlaps_no_other_zone(zones):
    closure = shape(zones.pop(SPAWNING_CLOSURE)["geometry"])

    assert closure.contains(Point(-119.65, 33.80))
    assert not any(closure.intersects(shape(zone["geometry"])) for zone in zones.values())
