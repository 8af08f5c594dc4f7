from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from shoalbook.events.models import Event, Rsvp


def erase_user_rsvps(session: Session, *, user_id: UUID) -> None:
    """Delete the RSVPs of `user_id` and recount their events. Idempotent."""
    # A fixed lock order keeps two erasures from deadlocking.
    event_ids = session.scalars(
        select(Event.id)
        .join(Rsvp)
        .where(Rsvp.user_id == user_id)
        .order_by(Event.id)
        .with_for_update(of=Event)
    ).all()
    session.execute(delete(Rsvp).where(Rsvp.user_id == user_id))
    rsvp_count = select(func.count()).where(Rsvp.event_id == Event.id).scalar_subquery()
    session.execute(update(Event).where(Event.id.in_(event_ids)).values(rsvp_count=rsvp_count))
