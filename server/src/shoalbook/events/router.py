from uuid import UUID

from fastapi import APIRouter

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import DatabaseSession
from shoalbook.events import service
from shoalbook.events.admin_router import router as admin_router
from shoalbook.events.schemas import EventList, EventResponse

router = APIRouter(tags=["events"])
router.include_router(admin_router)


@router.get("/events")
def list_events(session: DatabaseSession, user: CurrentUser) -> EventList:
    """The next 500 events. Cancelled and just started ones are listed only for attendees."""
    return service.list_upcoming_events(session, viewer_id=user.id)


@router.get("/events/{event_id}")
def get_event(session: DatabaseSession, user: CurrentUser, event_id: UUID) -> EventResponse:
    return service.get_event(session, event_id=event_id, viewer_id=user.id)


@router.post("/events/{event_id}/rsvp")
def create_rsvp(session: DatabaseSession, user: CurrentUser, event_id: UUID) -> EventResponse:
    """Idempotent. Refuses with `event_full`, `event_started` or `event_cancelled`."""
    service.create_rsvp(session, event_id=event_id, user_id=user.id)
    return service.get_event(session, event_id=event_id, viewer_id=user.id)


@router.delete("/events/{event_id}/rsvp")
def cancel_rsvp(session: DatabaseSession, user: CurrentUser, event_id: UUID) -> EventResponse:
    """Idempotent."""
    service.cancel_rsvp(session, event_id=event_id, user_id=user.id)
    return service.get_event(session, event_id=event_id, viewer_id=user.id)
