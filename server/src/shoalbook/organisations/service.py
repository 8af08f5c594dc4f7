from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.organisations.models import Organisation, OrganisationAdmin
from shoalbook.users.service import get_or_create_user


def grant_admin(session: Session, *, email: str, organisation_name: str) -> Organisation:
    """Create the user and the organisation where they do not exist yet."""
    user = get_or_create_user(session, email=email)
    session.execute(insert(Organisation).values(name=organisation_name).on_conflict_do_nothing())
    organisation = session.scalars(
        select(Organisation).where(Organisation.name == organisation_name)
    ).one()
    session.execute(
        insert(OrganisationAdmin)
        .values(user_id=user.id, org_id=organisation.id)
        .on_conflict_do_nothing()
    )
    return organisation


def list_administered_organisations(session: Session, *, user_id: UUID) -> list[Organisation]:
    return list(
        session.scalars(
            select(Organisation)
            .join(OrganisationAdmin)
            .where(OrganisationAdmin.user_id == user_id)
            .order_by(Organisation.name)
        )
    )
