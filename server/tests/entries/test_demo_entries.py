from collections import Counter
from datetime import timedelta
from statistics import linear_regression, mean

import pytest
from sqlalchemy import select

from dev.demo.accounts import seed_accounts
from dev.demo.entries import seed_entries
from dev.demo.entry_species import CATCH_PROFILES, SIGHTING_PROFILES
from dev.demo.zones import CALIFORNIA_HALIBUT_ID, KELP_BASS_ID, seed_zones
from shoalbook.clock import get_current_time
from shoalbook.entries.models import Entry
from shoalbook.species.service import BUNDLED_TABLE_PATH
from shoalbook.species.table import parse_species_table
from shoalbook.zones.models import Zone

COMMON_DOLPHIN_ID = 137094


@pytest.fixture(params=["2027-03-01T12:00:00Z", "2027-08-31T23:00:00Z"])
def diary(request, context, time_machine):
    """The fisher's entries, seeded before dawn on a month's first day and late on a last day."""
    time_machine.move_to(request.param)
    with context.session_factory.begin() as session:
        accounts = seed_accounts(session)
        seed_zones(session, accounts, context.media_store)
        seed_entries(session, accounts, context.media_store)
        return session.scalars(select(Entry).where(Entry.user_id == accounts.fisher.id)).all()


def compute_trend(diary, species_id):
    now = get_current_time()
    totals = Counter()
    for entry in diary:
        if entry.species_id == species_id:
            observed_at = entry.observed_at
            totals[(observed_at.year - now.year) * 12 + observed_at.month - now.month] += (
                entry.count
            )
    counts = [totals[month] for month in range(-11, 1)]
    return linear_regression(range(12), counts).slope / mean(counts)


def test_demo_species_are_in_the_bundled_table():
    bundled_ids = {row.id for row in parse_species_table(BUNDLED_TABLE_PATH.read_bytes())}

    assert {profile.species_id for profile in CATCH_PROFILES + SIGHTING_PROFILES} <= bundled_ids


def test_diary_is_in_local_daytime_and_never_in_the_future(diary):
    hours = {(row.observed_at + timedelta(minutes=row.utc_offset_minutes)).hour for row in diary}

    assert hours <= set(range(7, 13))
    assert max(entry.observed_at for entry in diary) <= get_current_time()


def test_diary_has_rising_falling_and_steady_species(diary):
    assert compute_trend(diary, KELP_BASS_ID) > 0.1
    assert compute_trend(diary, CALIFORNIA_HALIBUT_ID) < -0.1
    assert abs(compute_trend(diary, COMMON_DOLPHIN_ID)) < 0.1


def test_over_a_fifth_of_kelp_bass_are_under_size(diary):
    catches = [entry for entry in diary if entry.species_id == KELP_BASS_ID]

    undersize_count = sum(entry.count for entry in catches if entry.length_cm < 35.6)
    assert undersize_count / sum(entry.count for entry in catches) > 0.2


def test_every_catch_is_in_the_general_zone(context, diary):
    with context.session_factory() as session:
        general_zone_id = session.scalars(select(Zone.id).where(Zone.type == "general")).one()

    assert {entry.zone_id for entry in diary if entry.kind == "catch"} == {general_zone_id}
