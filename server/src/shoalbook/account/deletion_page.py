"""The web page on which someone without the app requests deletion with an email code."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, BackgroundTasks, Form, Request
from fastapi.responses import FileResponse, HTMLResponse
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader
from pydantic import ValidationError
from sqlalchemy import select

from shoalbook.account.deletion import create_deletion_request
from shoalbook.auth.codes import CODE_LIFETIME_MINUTES, CodePurpose
from shoalbook.auth.schemas import CodeRequest, CodeVerification
from shoalbook.auth.verification import redeem_code, send_code
from shoalbook.dependencies import ClientAddress, Context
from shoalbook.errors import ApiError
from shoalbook.users.models import User

router = APIRouter(prefix="/delete-account", include_in_schema=False)
templates = Jinja2Templates(
    env=Environment(loader=PackageLoader("shoalbook.account"), autoescape=True)
)

FormText = Annotated[str, Form()]

DISPLAY_FONT_PATH = Path(__file__).parent / "fonts" / "Nunito-ExtraBold.ttf"
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; font-src 'self'; style-src 'unsafe-inline'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
}
MESSAGE_BY_ERROR_CODE = {
    "invalid_email": "Enter an email address, like name@example.org.",
    "invalid_code": "Code not valid. Check the latest email, or send a new code.",
    "unconfirmed": "Tick the box to confirm.",
    "email_locked": "Too many wrong codes. Try again in 15 minutes.",
    "rate_limited": "Too many tries. Wait a while, then try again.",
    "unavailable": "We couldn't send the email. Try again in a moment.",
}


def render_step(
    request: Request,
    context: Context,
    step: Literal["email", "code", "done", "no_account"],
    *,
    status: int = 200,
    error_code: str | None = None,
    email: str = "",
    code: str = "",
) -> HTMLResponse:
    values = {
        "email": email,
        "code": code,
        "error_code": error_code,
        "error": MESSAGE_BY_ERROR_CODE[error_code] if error_code else None,
        "code_lifetime_minutes": CODE_LIFETIME_MINUTES,
        "operator_name": context.settings.operator_name,
        "operator_email": context.settings.operator_email,
    }
    return templates.TemplateResponse(request, f"{step}.html.jinja", values, status, PAGE_HEADERS)


@router.get("")
async def show_deletion_page(request: Request, context: Context) -> HTMLResponse:
    return render_step(request, context, "email")


@router.get("/display-font.ttf")
async def get_display_font() -> FileResponse:
    return FileResponse(DISPLAY_FONT_PATH, media_type="font/ttf")


@router.post("")
async def send_deletion_code(
    request: Request, context: Context, client_address: ClientAddress, email: FormText = ""
) -> HTMLResponse:
    try:
        email = CodeRequest(email=email).email
        await send_code(
            context, email=email, purpose=CodePurpose.DELETION, client_address=client_address
        )
    except ValidationError:
        status, error_code = 422, "invalid_email"
    except ApiError as error:
        status, error_code = error.status, error.code
    else:
        return render_step(request, context, "code", email=email)
    return render_step(request, context, "email", status=status, error_code=error_code, email=email)


@router.post("/confirm")
def confirm_deletion(
    request: Request,
    context: Context,
    client_address: ClientAddress,
    tasks: BackgroundTasks,
    email: FormText = "",
    code: FormText = "",
    confirmed: Annotated[bool, Form()] = False,
) -> HTMLResponse:
    def render_refusal(status: int, error_code: str) -> HTMLResponse:
        return render_step(
            request, context, "code", status=status, error_code=error_code, email=email, code=code
        )

    if not confirmed:
        return render_refusal(422, "unconfirmed")
    try:
        form = CodeVerification(email=email, code=code)
        redeem_code(
            context,
            email=form.email,
            code=form.code,
            purpose=CodePurpose.DELETION,
            client_address=client_address,
        )
    except ValidationError:
        return render_refusal(422, "invalid_code")
    except ApiError as error:
        return render_refusal(error.status, error.code)

    with context.session_factory.begin() as session:
        user_id = session.scalar(select(User.id).where(User.email == form.email))
        if user_id is None:
            return render_step(request, context, "no_account", email=form.email)
        session_ids = create_deletion_request(session, user_id=user_id)
    tasks.add_task(context.realtime.disconnect_sessions, session_ids)
    return render_step(request, context, "done")
