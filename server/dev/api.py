"""The development API: `python -m dev.api`."""

import gc
import os

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.mailer import PrintingMailer, RecordingMailer
from dev.settings import load_development_settings
from shoalbook.application import create_application
from shoalbook.context import create_context
from shoalbook.mail import Mail
from shoalbook.settings import Settings

# Only pages served from this machine may read responses, which include the mailbox.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_development_application(
    *, settings: Settings, mailer: RecordingMailer, redis_url: str | None
) -> ASGIApp:
    app = create_application(create_context(settings=settings, mailer=mailer, redis_url=redis_url))

    @app.get("/dev/mailbox", include_in_schema=False)
    async def list_mail(email: str | None = None) -> list[Mail]:
        return mailer.list_mail(email)

    # Wrapped, not added, so that responses to unexpected errors have the headers too.
    return CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "ETag", "Retry-After"],
    )


def run_api() -> None:
    app = create_development_application(
        settings=load_development_settings(),
        mailer=PrintingMailer(),
        redis_url=os.environ.get("REDIS_URL") or None,
    )
    gc.freeze()  # As in shoalbook.main.
    uvicorn.run(
        app,
        host=os.environ.get("API_HOST") or "127.0.0.1",
        port=int(os.environ.get("API_PORT") or 8000),
        access_log=False,
        # Ctrl-C arrives twice under `npm run dev`, which cancels the lifespan with a traceback.
        lifespan="off",
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    run_api()
