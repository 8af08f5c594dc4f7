from datetime import timedelta

from shoalbook.clock import get_current_time
from shoalbook.events.models import Event


def build_event_body(**fields):
    return {
        "kind": "beach_clean",
        "title": "Winter clean-up",
        "description": "Gloves are provided.",
        "startsAt": (get_current_time() + timedelta(days=7)).isoformat(),
        "place": "Hollywood Beach, Oxnard",
        "lat": 34.167,
        "lng": -119.233,
        "capacity": 30,
        **fields,
    }


def send_event(client, admin, **fields):
    return client.post("/admin/events", headers=admin.headers, json=build_event_body(**fields))


def create_event(client, admin, **fields):
    response = send_event(client, admin, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def cancel_event(client, admin, event):
    return client.post(f"/admin/events/{event['id']}/cancel", headers=admin.headers)


def backdate_event(context, event, *, elapsed):
    """Make `event` one that started `elapsed` ago, which no route allows."""
    with context.session_factory.begin() as session:
        session.get(Event, event["id"]).starts_at = get_current_time() - elapsed


def get_event(client, user, event):
    return client.get(f"/events/{event['id']}", headers=user.headers).json()


def list_events(client, user):
    return client.get("/events", headers=user.headers).json()["events"]


def send_rsvp(client, user, event):
    return client.post(f"/events/{event['id']}/rsvp", headers=user.headers)


def cancel_rsvp(client, user, event):
    return client.delete(f"/events/{event['id']}/rsvp", headers=user.headers)
