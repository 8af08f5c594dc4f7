from uuid import UUID

from fastapi import APIRouter

from shoalbook.dependencies import DatabaseSession
from shoalbook.events import admin_service, service
from shoalbook.events.schemas import (
    AttendeeList,
    CreateEventRequest,
    EventList,
    EventResponse,
    UpdateEventRequest,
)
from shoalbook.organisations.dependencies import CurrentAdmin

router = APIRouter(prefix="/admin/events")


@router.get("")
def list_admin_events(session: DatabaseSession, admin: CurrentAdmin) -> EventList:
    """The latest 500 events of the admin's organisations, past and cancelled ones included."""
    return admin_service.list_events(session, admin=admin)


@router.post("", status_code=201)
def create_event(
    session: DatabaseSession, admin: CurrentAdmin, request: CreateEventRequest
) -> EventResponse:
    """A resend with the same client-made `id` updates the stored event and makes no second one."""
    event_id = admin_service.create_event(session, admin=admin, request=request)
    return service.get_event(session, event_id=event_id, viewer_id=admin.user.id)


@router.put("/{event_id}")
def update_event(
    session: DatabaseSession, admin: CurrentAdmin, event_id: UUID, request: UpdateEventRequest
) -> EventResponse:
    admin_service.update_event(session, admin=admin, event_id=event_id, request=request)
    return service.get_event(session, event_id=event_id, viewer_id=admin.user.id)


@router.post("/{event_id}/cancel")
def cancel_event(session: DatabaseSession, admin: CurrentAdmin, event_id: UUID) -> EventResponse:
    admin_service.cancel_event(session, admin=admin, event_id=event_id)
    return service.get_event(session, event_id=event_id, viewer_id=admin.user.id)


@router.get("/{event_id}/attendees")
def list_event_attendees(
    session: DatabaseSession, admin: CurrentAdmin, event_id: UUID
) -> AttendeeList:
    """The first 10,000 attendees, in the order of their RSVPs."""
    return admin_service.list_attendees(session, admin=admin, event_id=event_id)
