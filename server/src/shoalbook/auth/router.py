from fastapi import APIRouter, BackgroundTasks

from shoalbook.auth.codes import CodePurpose
from shoalbook.auth.dependencies import CurrentCaller
from shoalbook.auth.schemas import CodeRequest, CodeVerification, SessionResponse
from shoalbook.auth.sessions import create_session_token, renew_session_token, revoke_session
from shoalbook.auth.verification import redeem_code, send_code
from shoalbook.dependencies import ClientAddress, Context, DatabaseSession
from shoalbook.users.profile import load_profile
from shoalbook.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(context: Context, client_address: ClientAddress, body: CodeRequest) -> None:
    await send_code(
        context, email=body.email, purpose=CodePurpose.SIGN_IN, client_address=client_address
    )


@router.post("/verify")
def verify_code(
    context: Context, client_address: ClientAddress, body: CodeVerification
) -> SessionResponse:
    """The first sign-in of an email creates its account."""
    redeem_code(
        context,
        email=body.email,
        code=body.code,
        purpose=CodePurpose.SIGN_IN,
        client_address=client_address,
    )
    secret_key = context.settings.secret_key.get_secret_value()
    with context.session_factory.begin() as session:
        user = get_or_create_user(session, email=body.email)
        token = create_session_token(session, user_id=user.id, secret_key=secret_key)
        return SessionResponse(token=token, user=load_profile(session, user=user))


@router.post("/refresh")
def refresh_token(
    context: Context, session: DatabaseSession, caller: CurrentCaller
) -> SessionResponse:
    secret_key = context.settings.secret_key.get_secret_value()
    token = renew_session_token(session, session_id=caller.session_id, secret_key=secret_key)
    return SessionResponse(token=token, user=load_profile(session, user=caller.user))


@router.post("/sign-out", status_code=204)
def sign_out(
    context: Context, session: DatabaseSession, caller: CurrentCaller, tasks: BackgroundTasks
) -> None:
    revoke_session(session, session_id=caller.session_id)
    tasks.add_task(context.realtime.disconnect_sessions, [caller.session_id])
