from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from shoalbook.clock import get_current_time
from shoalbook.organisations.service import list_administered_organisations
from shoalbook.projects.models import ProjectMember
from shoalbook.users.models import Role, User
from shoalbook.users.schemas import ProfileOrganisation, ProfileUpdate, UserProfile


def load_profile(session: Session, *, user: User) -> UserProfile:
    organisations = list_administered_organisations(session, user_id=user.id)
    if organisations:
        role = Role.ADMIN
    elif session.scalar(select(exists().where(ProjectMember.user_id == user.id))):
        role = Role.PROJECT_MEMBER
    else:
        role = Role.MEMBER
    return UserProfile(
        id=user.id,
        email=user.email or "",
        display_name=user.display_name,
        community=user.community,
        role=role,
        org_ids=[organisation.id for organisation in organisations],
        organisations=list(map(ProfileOrganisation.model_validate, organisations)),
        alerts_on=user.alerts_on,
        units="metric",
        science_sharing_enabled=user.science_sharing_enabled,
        science_sharing_answered=user.science_sharing_answered_at is not None,
        terms_accepted=user.terms_accepted_at is not None,
        created_at=user.created_at,
    )


def apply_profile_update(user: User, update: ProfileUpdate) -> None:
    now = get_current_time()
    if update.display_name is not None:
        user.display_name = update.display_name
    if "community" in update.model_fields_set:
        user.community = update.community or None
    if update.alerts_on is not None:
        user.alerts_on = update.alerts_on
    if update.science_sharing_enabled is not None:
        user.science_sharing_enabled = update.science_sharing_enabled
        user.science_sharing_answered_at = now
    if update.terms_accepted is not None:
        user.terms_accepted_at = (user.terms_accepted_at or now) if update.terms_accepted else None
