from fastapi import APIRouter

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import Context, DatabaseSession
from shoalbook.users.profile import apply_profile_update, load_profile
from shoalbook.users.schemas import OperatorContact, ProfileUpdate, UserProfile

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(session: DatabaseSession, user: CurrentUser) -> UserProfile:
    return load_profile(session, user=user)


@router.patch("/me")
def update_profile(session: DatabaseSession, user: CurrentUser, body: ProfileUpdate) -> UserProfile:
    apply_profile_update(user, body)
    return load_profile(session, user=user)


@router.get("/operator")
async def get_operator(context: Context) -> OperatorContact:
    """Public, because the terms name the operator before sign-in."""
    return OperatorContact(
        name=context.settings.operator_name, email=context.settings.operator_email
    )
