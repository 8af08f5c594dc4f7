"""Managing the events of an admin's own organisations."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.clock import get_current_time
from shoalbook.errors import ApiError, NotFoundError
from shoalbook.events.models import Event, Rsvp
from shoalbook.events.schemas import (
    MAX_CAPACITY,
    AttendeeList,
    AttendeeResponse,
    CreateEventRequest,
    EventList,
    UpdateEventRequest,
)
from shoalbook.events.service import fetch_events, lock_event, require_not_cancelled, select_events
from shoalbook.organisations.dependencies import Admin
from shoalbook.users.models import User


def is_own_event(session: Session, *, admin: Admin, event_id: UUID) -> bool:
    return session.scalar(select(Event.org_id).where(Event.id == event_id)) in admin.org_ids


def require_own_event(session: Session, *, admin: Admin, event_id: UUID) -> None:
    if not is_own_event(session, admin=admin, event_id=event_id):
        raise NotFoundError("The event")


def require_future_start(starts_at: datetime) -> None:
    if starts_at <= get_current_time():
        raise ApiError(422, "start_in_past", "startsAt must be in the future")


def list_events(session: Session, *, admin: Admin) -> EventList:
    query = (
        select_events(admin.user.id)
        .where(Event.org_id.in_(admin.org_ids))
        .order_by(Event.starts_at.desc(), Event.id)
    )
    return EventList(events=fetch_events(session, query))


def create_event(session: Session, *, admin: Admin, request: CreateEventRequest) -> UUID:
    event_id = request.id or uuid4()
    org_id = admin.resolve_org_id(request.org_id)
    require_future_start(request.starts_at)
    fields = request.model_copy(update={"id": event_id, "org_id": org_id})
    statement = insert(Event).values(**fields.model_dump())
    if session.scalar(statement.on_conflict_do_nothing().returning(Event.id)):
        return event_id
    if not is_own_event(session, admin=admin, event_id=event_id):
        raise ApiError(409, "id_conflict", "id belongs to another organisation's event")
    # The admin may have edited the form since the attempt whose reply was lost.
    update_event(session, admin=admin, event_id=event_id, request=fields)
    return event_id


def update_event(
    session: Session, *, admin: Admin, event_id: UUID, request: UpdateEventRequest
) -> None:
    require_own_event(session, admin=admin, event_id=event_id)
    event = lock_event(session, event_id=event_id)
    require_not_cancelled(event)
    if request.starts_at != event.starts_at:
        require_future_start(request.starts_at)
    if request.capacity is not None and request.capacity < event.rsvp_count:
        message = f"capacity must be at least the RSVP count of {event.rsvp_count}"
        raise ApiError(409, "capacity_below_rsvps", message)
    for name, value in request:
        setattr(event, name, value)


def cancel_event(session: Session, *, admin: Admin, event_id: UUID) -> None:
    require_own_event(session, admin=admin, event_id=event_id)
    lock_event(session, event_id=event_id).cancelled = True


def list_attendees(session: Session, *, admin: Admin, event_id: UUID) -> AttendeeList:
    require_own_event(session, admin=admin, event_id=event_id)
    names = session.scalars(
        select(User.display_name)
        .join(Rsvp)
        .where(Rsvp.event_id == event_id, User.deletion_requested_at.is_(None))
        .order_by(Rsvp.created_at)
        .limit(MAX_CAPACITY)
    )
    return AttendeeList(attendees=[AttendeeResponse(display_name=name) for name in names])
