"""Upcoming events around the Santa Barbara Channel. All of them are fictional."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from dev.demo.accounts import DemoAccounts
from shoalbook.clock import get_current_time
from shoalbook.events.models import Event, EventKind
from shoalbook.events.service import create_rsvp
from shoalbook.media.store import MediaStore

LOCAL_ZONE = ZoneInfo("America/Los_Angeles")


def get_start_time(*, days_ahead: int, local_time: time) -> datetime:
    today = get_current_time().astimezone(LOCAL_ZONE).date()
    return datetime.combine(today + timedelta(days=days_ahead), local_time, LOCAL_ZONE)


def seed_events(session: Session, accounts: DemoAccounts, media_store: MediaStore) -> None:
    neighbours = accounts.neighbours
    clean_up = Event(
        kind=EventKind.BEACH_CLEAN,
        title="Dune and jetty clean-up",
        description=(
            "Meet at the lifeguard tower by the north jetty. We bring gloves, buckets and coffee; "
            "you bring a hat and water. Lost line and trap rope are weighed and logged. Children "
            "are welcome, but leave dogs at home: snowy plovers rest in the dunes."
        ),
        starts_at=get_start_time(days_ahead=5, local_time=time(9)),
        place="Hollywood Beach, Oxnard",
        lat=34.1631,
        lng=-119.2310,
        capacity=30,
    )
    release_workshop = Event(
        kind=EventKind.WORKSHOP,
        title="Releasing fish safely",
        description=(
            "Two hands-on hours on circle hooks, wet hands and getting a rockfish back to depth. "
            "Everyone builds a descending device to take home."
        ),
        starts_at=get_start_time(days_ahead=10, local_time=time(15, 30)),
        place="Ventura Harbor boathouse",
        lat=34.2428,
        lng=-119.2637,
        capacity=20,
    )
    survey_dive = Event(
        kind=EventKind.SURVEY_DIVE,
        title="Kelp forest count",
        description=(
            "Two dives to count kelp, urchins and sheephead along fixed transects. For certified "
            "divers with 25 cold-water dives. The boat leaves Channel Islands Harbor on time."
        ),
        starts_at=get_start_time(days_ahead=19, local_time=time(7, 30)),
        place="Anacapa Island",
        lat=34.0170,
        lng=-119.3680,
        capacity=8,
    )
    whale_workshop = Event(
        kind=EventKind.WORKSHOP,
        title="Know your whales",
        description=(
            "Tell a gray from a humpback by its blow and flukes, and learn what to do when you "
            "find one tangled in gear. Open to everyone."
        ),
        starts_at=get_start_time(days_ahead=26, local_time=time(14)),
        place="Harbor community room, Santa Barbara",
    )
    river_clean_up = Event(
        kind=EventKind.BEACH_CLEAN,
        title="River mouth sweep",
        description=(
            "What the river brings down ends up on the cobbles. Wear boots that can get wet. "
            "We finish by noon, with tacos."
        ),
        starts_at=get_start_time(days_ahead=33, local_time=time(9, 30)),
        place="Surfers Point, Ventura",
        lat=34.2738,
        lng=-119.3040,
        capacity=40,
    )
    attendees_by_event = {
        clean_up: [accounts.fisher, *neighbours[:17]],
        release_workshop: [accounts.guide, *neighbours[4:]],
        survey_dive: [accounts.admin, *neighbours[3:10]],
        whale_workshop: [accounts.guide, *neighbours[::2]],
        river_clean_up: neighbours[::4],
    }
    for event, attendees in attendees_by_event.items():
        event.org_id = accounts.organisation.id
        session.add(event)
        session.flush()
        for attendee in attendees:
            create_rsvp(session, event_id=event.id, user_id=attendee.id)
