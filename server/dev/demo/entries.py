"""A year of diaries in the Santa Barbara Channel that ends on the day of seeding."""

import calendar
import math
from collections.abc import Iterator, Sequence
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from dev.demo.accounts import DemoAccounts
from dev.demo.entry_species import (
    CATCH_PROFILES,
    SIGHTING_PROFILES,
    CatchProfile,
    SightingProfile,
    SpeciesProfile,
)
from dev.demo.photos import save_demo_photo
from shoalbook.clock import get_current_time
from shoalbook.entries.inputs import EntryInput
from shoalbook.entries.service import apply_batch
from shoalbook.media.models import MediaPurpose
from shoalbook.media.store import MediaStore
from shoalbook.users.models import User

TIME_ZONE = ZoneInfo("America/Los_Angeles")
TRIP_START = time(7, 15)
TRIP_DURATION = timedelta(hours=5)
TRIPS_PER_MONTH = 3
NEIGHBOUR_DIARY_COUNT = 12
# Each position is at sea, and stays so when it is moved by the jitter. The fishing grounds are
# inside the sanctuary and outside its reserves.
POSITION_JITTER_DEGREES = 0.007
FISHING_GROUNDS = (
    (33.985, -119.53),
    (34.017, -119.52),
    (33.995, -119.375),
    (34.04, -119.625),
    (34.04, -119.68),
    (34.03, -119.48),
)
SIGHTING_AREAS = (
    (34.24, -119.34),
    (34.15, -119.5),
    (34.12, -119.38),
    (34.14, -119.72),
    (34.075, -119.565),
    (34.035, -119.385),
)


def get_last_trip_day() -> date:
    """Return today once its trip is over, and yesterday until then."""
    now = get_current_time().astimezone(TIME_ZONE)
    trip_end = datetime.combine(now.date(), TRIP_START, TIME_ZONE) + TRIP_DURATION
    return now.date() if now >= trip_end else now.date() - timedelta(days=1)


def choose_trip_days(random: Random) -> list[list[date]]:
    """Return the trip days of each of the last twelve months, the oldest month first."""
    last_day = get_last_trip_day()
    months = []
    for months_ago in range(11, -1, -1):
        year, month_index = divmod(last_day.year * 12 + last_day.month - 1 - months_ago, 12)
        month = month_index + 1
        day_count = calendar.monthrange(year, month)[1] if months_ago else last_day.day
        days = random.sample(range(1, day_count + 1), min(TRIPS_PER_MONTH, day_count))
        months.append([date(year, month, day) for day in sorted(days)])
    months[-1][-1] = last_day
    return months


def plan_observations(
    random: Random, profile: SpeciesProfile, trip_days: list[list[date]]
) -> Iterator[tuple[date, int]]:
    """Spread each monthly total over that month's trips, as the day and count of each entry."""
    for month_index, days in enumerate(trip_days):
        total = profile.monthly_counts[days[0].month - 1 if profile.is_seasonal else month_index]
        entry_count = math.ceil(total / profile.max_entry_count)
        first_trip_index = random.randrange(len(days))
        for index in range(entry_count):
            yield days[(first_trip_index + index) % len(days)], (total + index) // entry_count


def build_catch_fields(random: Random, profile: CatchProfile, entry_index: int) -> dict[str, Any]:
    length_cm, fate = random.uniform(*profile.length_range_cm), "kept"
    if profile.min_length_cm and entry_index % 3 == 2:
        length_cm, fate = profile.min_length_cm * random.uniform(0.8, 0.96), "released"
    return {
        "kind": "catch",
        "gear": profile.gear,
        "length_cm": round(length_cm),
        "weight_kg": round(profile.weight_factor * (length_cm / 100) ** 3, 1),
        "fate": fate,
    }


def build_sighting_fields(random: Random, profile: SightingProfile) -> dict[str, Any]:
    return {
        "kind": "sighting",
        "behaviour": random.choice(profile.behaviours),
        "distance_m": random.randrange(*profile.distance_range_m, 5),
    }


def build_species_entries(
    random: Random, profile: CatchProfile | SightingProfile, trip_days: list[list[date]]
) -> list[EntryInput]:
    entries = []
    for index, (day, count) in enumerate(sorted(plan_observations(random, profile, trip_days))):
        if isinstance(profile, CatchProfile):
            sites, fields = FISHING_GROUNDS, build_catch_fields(random, profile, index)
        else:
            sites, fields = SIGHTING_AREAS, build_sighting_fields(random, profile)
        lat, lng = (
            round(degrees + random.uniform(-1, 1) * POSITION_JITTER_DEGREES, 5)
            for degrees in sites[day.toordinal() % len(sites)]
        )
        observed_at = datetime.combine(day, TRIP_START, TIME_ZONE) + TRIP_DURATION * random.random()
        entries.append(
            EntryInput(
                id=uuid4(),
                updated_at=observed_at,
                species_id=profile.species_id,
                count=count,
                observed_at=observed_at,
                utc_offset_minutes=-420 if observed_at.dst() else -480,
                lat=lat,
                lng=lng,
                location_accuracy_m=random.randint(3, 12),
                **fields,
            )
        )
    for entry, note in zip(entries[::-2], profile.notes, strict=False):
        entry.note = note
    return entries


def seed_diary(
    session: Session,
    user: User,
    profiles: Sequence[CatchProfile | SightingProfile],
    media_store: MediaStore | None = None,
) -> None:
    """With `media_store`, the latest entry of each species that has a photo gets it."""
    random = Random(user.email)
    trip_days = choose_trip_days(random)
    entries: list[EntryInput] = []
    for profile in profiles:
        entries += build_species_entries(random, profile, trip_days)
        if media_store and profile.photo_name:
            key = save_demo_photo(
                session,
                media_store,
                name=profile.photo_name,
                purpose=MediaPurpose.ENTRY,
                user_id=user.id,
            )
            entries[-1].photo_keys = [key]
    for result in apply_batch(session, user_id=user.id, rows=entries):
        if result.error:
            raise ValueError(f"A demo entry was rejected: {result.error.message}")


def seed_entries(session: Session, accounts: DemoAccounts, media_store: MediaStore) -> None:
    all_profiles: list[CatchProfile | SightingProfile] = [*CATCH_PROFILES, *SIGHTING_PROFILES]
    seed_diary(session, accounts.fisher, all_profiles, media_store)
    seed_diary(session, accounts.guide, SIGHTING_PROFILES, media_store)
    for neighbour in accounts.neighbours[:NEIGHBOUR_DIARY_COUNT]:
        seed_diary(session, neighbour, Random(neighbour.display_name).sample(all_profiles, 5))
