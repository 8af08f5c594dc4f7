"""Events as members see them, and RSVPs."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select
from sqlalchemy.orm import Session

from shoalbook.clock import get_current_time
from shoalbook.errors import ApiError, NotFoundError
from shoalbook.events.models import Event, Rsvp
from shoalbook.events.schemas import EventDetails, EventList, EventResponse
from shoalbook.organisations.models import Organisation

MAX_LISTED_EVENTS = 500
# An attendee who is late still needs the place and the description.
LISTED_AFTER_START = timedelta(hours=6)


def has_rsvp(user_id: UUID) -> ColumnElement[bool]:
    return exists().where(Rsvp.event_id == Event.id, Rsvp.user_id == user_id)


def select_events(viewer_id: UUID) -> Select[Event, str, bool]:
    return (
        select(Event, Organisation.name, has_rsvp(viewer_id))
        .join(Organisation)
        .limit(MAX_LISTED_EVENTS)
    )


def fetch_events(session: Session, query: Select[Event, str, bool]) -> list[EventResponse]:
    return [
        EventResponse(
            **dict(EventDetails.model_validate(event)),
            organisation_name=organisation_name,
            is_going=is_going,
        )
        for event, organisation_name, is_going in session.execute(query)
    ]


def list_upcoming_events(session: Session, *, viewer_id: UUID) -> EventList:
    now = get_current_time()
    is_open = and_(Event.starts_at > now, ~Event.cancelled)
    query = (
        select_events(viewer_id)
        .where(Event.starts_at > now - LISTED_AFTER_START, or_(is_open, has_rsvp(viewer_id)))
        .order_by(Event.starts_at, Event.id)
    )
    return EventList(events=fetch_events(session, query))


def get_event(session: Session, *, event_id: UUID, viewer_id: UUID) -> EventResponse:
    events = fetch_events(session, select_events(viewer_id).where(Event.id == event_id))
    if not events:
        raise NotFoundError("The event")
    return events[0]


def lock_event(session: Session, *, event_id: UUID) -> Event:
    """Serialise the RSVPs and edits of one event."""
    event = session.get(Event, event_id, with_for_update=True)
    if event is None:
        raise NotFoundError("The event")
    return event


def require_not_cancelled(event: Event) -> None:
    if event.cancelled:
        raise ApiError(409, "event_cancelled", "The event is cancelled")


def create_rsvp(session: Session, *, event_id: UUID, user_id: UUID) -> None:
    """An existing RSVP stands, even when the event has since filled or started."""
    event = lock_event(session, event_id=event_id)
    require_not_cancelled(event)
    if session.get(Rsvp, {"event_id": event_id, "user_id": user_id}):
        return
    if event.starts_at <= get_current_time():
        raise ApiError(409, "event_started", "The event has started")
    if event.capacity is not None and event.rsvp_count >= event.capacity:
        raise ApiError(409, "event_full", f"The event's capacity of {event.capacity} is reached")
    session.add(Rsvp(event_id=event_id, user_id=user_id))
    event.rsvp_count += 1


def cancel_rsvp(session: Session, *, event_id: UUID, user_id: UUID) -> None:
    event = lock_event(session, event_id=event_id)
    if rsvp := session.get(Rsvp, {"event_id": event_id, "user_id": user_id}):
        session.delete(rsvp)
        event.rsvp_count -= 1
