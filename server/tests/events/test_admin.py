from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.events import (
    backdate_event,
    build_event_body,
    cancel_event,
    create_event,
    get_event,
    list_events,
    send_event,
    send_rsvp,
)

PAST_TIME = "2020-01-01T09:00:00Z"


def update_event(client, admin, event, **changes):
    path = f"/admin/events/{event['id']}"
    return client.put(path, headers=admin.headers, json={**event, **changes})


def list_attendees(client, admin, event):
    return client.get(f"/admin/events/{event['id']}/attendees", headers=admin.headers)


@pytest.fixture
def event(client, admin):
    return create_event(client, admin)


@pytest.fixture
def other_admin(sign_in):
    return sign_in(organisation="Reef Watch")


def test_created_event_carries_its_fields_and_organisation(client, user, admin):
    event = create_event(client, admin, startsAt="2090-01-16T09:00:00-08:00")

    assert get_event(client, user, event) == {
        **build_event_body(startsAt="2090-01-16T17:00:00Z"),
        "id": event["id"],
        "orgId": str(admin.org_id),
        "organisationName": "Channel Coast Alliance",
        "rsvpCount": 0,
        "isGoing": False,
        "cancelled": False,
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"capacity": 0},
        {"capacity": 10**30},
        {"lng": None},
        {"startsAt": "2090-01-16T09:00:00"},
        {"startsAt": "0001-01-01T00:00:00+14:00"},
        {"startsAt": PAST_TIME},
    ],
    ids=str,
)
def test_invalid_event_is_refused(client, admin, fields):
    assert send_event(client, admin, **fields).status_code == 422


def test_resend_with_the_same_id_updates_the_stored_event(client, user, admin):
    event_id = str(uuid4())
    create_event(client, admin, id=event_id)

    create_event(client, admin, id=event_id, title="Spring clean-up")

    assert [(event["id"], event["title"]) for event in list_events(client, user)] == [
        (event_id, "Spring clean-up")
    ]


def test_id_of_another_organisations_event_is_refused(client, user, other_admin, event):
    response = send_event(client, other_admin, id=event["id"], title="Spring clean-up")

    assert response.json()["code"] == "id_conflict"
    assert get_event(client, user, event) == event


def test_edit_replaces_fields(client, user, admin, event):
    changes = {"title": "Spring clean-up", "capacity": None, "lat": None, "lng": None}

    update_event(client, admin, event, **changes)

    assert get_event(client, user, event) == {**event, **changes}


def test_capacity_cannot_fall_below_the_rsvp_count(client, user, admin, event):
    send_rsvp(client, user, event)
    send_rsvp(client, admin, event)

    assert update_event(client, admin, event, capacity=1).json()["code"] == "capacity_below_rsvps"
    assert update_event(client, admin, event, capacity=2).status_code == 200


def test_event_cannot_move_into_the_past(client, admin, event):
    assert update_event(client, admin, event, startsAt=PAST_TIME).json()["code"] == "start_in_past"


def test_started_event_can_be_edited(client, context, admin, event):
    backdate_event(context, event, elapsed=timedelta(minutes=5))

    response = update_event(client, admin, get_event(client, admin, event), place="North jetty")

    assert response.json()["place"] == "North jetty"


def test_cancelled_event_cannot_be_edited(client, admin, event):
    cancel_event(client, admin, event)

    assert update_event(client, admin, event).json()["code"] == "event_cancelled"


def test_attendees_are_names_only(client, user, admin, event):
    send_rsvp(client, user, event)

    attendees = list_attendees(client, admin, event).json()["attendees"]

    assert attendees == [{"displayName": "Marisol"}]


def test_attendee_who_requested_deletion_is_not_named(client, user, admin, event):
    send_rsvp(client, user, event)

    client.post("/me/deletion", headers=user.headers)

    assert list_attendees(client, admin, event).json()["attendees"] == []


def test_admin_lists_only_their_organisations_events(client, admin, other_admin, event):
    create_event(client, other_admin)

    assert client.get("/admin/events", headers=admin.headers).json()["events"] == [event]


def test_admin_cannot_create_for_another_organisation(client, admin, other_admin):
    assert send_event(client, other_admin, orgId=str(admin.org_id)).status_code == 403


@pytest.mark.parametrize("send_request", [update_event, cancel_event, list_attendees])
def test_event_of_another_organisation_is_not_found(client, other_admin, event, send_request):
    assert send_request(client, other_admin, event).status_code == 404


@pytest.mark.parametrize("send_request", [update_event, cancel_event, list_attendees])
def test_member_cannot_manage_an_event(client, user, event, send_request):
    assert send_request(client, user, event).status_code == 403
