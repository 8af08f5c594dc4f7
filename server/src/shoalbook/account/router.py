from fastapi import APIRouter, BackgroundTasks, Response
from fastapi.responses import StreamingResponse
from limits import parse

from shoalbook.account.deletion import create_deletion_request
from shoalbook.account.deletion_page import router as deletion_page_router
from shoalbook.account.export import stream_export
from shoalbook.auth.dependencies import CurrentUser
from shoalbook.clock import get_current_time
from shoalbook.dependencies import Context, DatabaseSession

router = APIRouter(tags=["account"])
router.include_router(deletion_page_router)

EXPORTS_PER_USER = parse("20 per hour")
ZIP_MEDIA_TYPE = "application/zip"


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={
        200: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
def export_account(context: Context, user: CurrentUser) -> StreamingResponse:
    context.rate_limiter.count_request(EXPORTS_PER_USER, scope="exports", subject=str(user.id))
    filename = f"shoalbook-export-{get_current_time():%Y-%m-%d}.zip"
    return StreamingResponse(
        stream_export(context.session_factory, context.media_store, user_id=user.id),
        media_type=ZIP_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )


@router.post("/me/deletion", status_code=202, response_class=Response)
def request_deletion(
    context: Context, session: DatabaseSession, user: CurrentUser, tasks: BackgroundTasks
) -> None:
    session_ids = create_deletion_request(session, user_id=user.id)
    tasks.add_task(context.realtime.disconnect_sessions, session_ids)
