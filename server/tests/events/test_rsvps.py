from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from shoalbook.clock import get_current_time
from shoalbook.events.erasure import erase_user_rsvps
from tests.support.events import (
    backdate_event,
    cancel_event,
    cancel_rsvp,
    create_event,
    get_event,
    list_events,
    send_rsvp,
)


@pytest.fixture
def event(client, admin):
    return create_event(client, admin, capacity=1)


def test_events_are_listed_soonest_first(client, user, admin, event):
    tomorrow = get_current_time() + timedelta(days=1)
    sooner_event = create_event(client, admin, startsAt=tomorrow.isoformat())

    assert list_events(client, user) == [sooner_event, event]


def test_is_going_is_per_caller(client, user, admin, event):
    send_rsvp(client, user, event)

    assert get_event(client, user, event) == {**event, "rsvpCount": 1, "isGoing": True}
    assert get_event(client, admin, event) == {**event, "rsvpCount": 1, "isGoing": False}


def test_repeated_rsvp_for_the_last_place_succeeds(client, user, event):
    send_rsvp(client, user, event)

    assert send_rsvp(client, user, event).json() == {**event, "rsvpCount": 1, "isGoing": True}


def test_repeated_cancellation_frees_one_place(client, user, event):
    send_rsvp(client, user, event)
    cancel_rsvp(client, user, event)

    assert cancel_rsvp(client, user, event).json() == event


def test_twenty_users_racing_for_the_last_place_get_one_rsvp(client, sign_in, admin, event):
    users = [sign_in() for _ in range(20)]

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda user: send_rsvp(client, user, event), users))

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 1, "event_full": 19}
    assert get_event(client, admin, event)["rsvpCount"] == 1


def test_event_without_capacity_accepts_an_rsvp(client, user, admin):
    event = create_event(client, admin, capacity=None)

    assert send_rsvp(client, user, event).json()["isGoing"] is True


def test_started_event_refuses_an_rsvp(client, context, user, event):
    backdate_event(context, event, elapsed=timedelta(seconds=1))

    assert send_rsvp(client, user, event).json()["code"] == "event_started"


def test_cancelled_event_refuses_an_rsvp(client, user, admin, event):
    cancel_event(client, admin, event)

    assert send_rsvp(client, user, event).json()["code"] == "event_cancelled"


def test_rsvp_for_an_unknown_event_is_not_found(client, user):
    assert send_rsvp(client, user, {"id": uuid4()}).status_code == 404


def test_cancelled_event_is_listed_only_for_attendees(client, user, admin, event):
    send_rsvp(client, user, event)

    cancel_event(client, admin, event)

    assert [listed["cancelled"] for listed in list_events(client, user)] == [True]
    assert list_events(client, admin) == []


def test_just_started_event_is_listed_only_for_attendees(client, context, user, admin, event):
    send_rsvp(client, user, event)

    backdate_event(context, event, elapsed=timedelta(minutes=10))

    assert [listed["id"] for listed in list_events(client, user)] == [event["id"]]
    assert list_events(client, admin) == []


def test_past_event_is_not_listed(client, context, user, event):
    send_rsvp(client, user, event)

    backdate_event(context, event, elapsed=timedelta(days=1))

    assert list_events(client, user) == []


def test_repeated_erasure_frees_only_the_users_place(client, context, user, admin):
    event = create_event(client, admin)
    send_rsvp(client, user, event)
    send_rsvp(client, admin, event)

    for _ in range(2):
        with context.session_factory.begin() as session:
            erase_user_rsvps(session, user_id=user.id)

    assert get_event(client, user, event) == {**event, "rsvpCount": 1}
