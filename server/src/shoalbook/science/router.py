from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from shoalbook.dependencies import Context, DatabaseSession
from shoalbook.organisations.dependencies import get_current_admin
from shoalbook.science.archive import stream_archive
from shoalbook.science.schemas import ScienceSummary
from shoalbook.science.service import summarise_archive

ZIP_CONTENT = {"application/zip": {"schema": {"type": "string", "format": "binary"}}}

router = APIRouter(
    prefix="/admin/science", tags=["science"], dependencies=[Depends(get_current_admin)]
)


@router.get("/summary")
def get_science_summary(session: DatabaseSession) -> ScienceSummary:
    return summarise_archive(session)


@router.get("/archive", response_class=StreamingResponse, responses={200: {"content": ZIP_CONTENT}})
def export_science_archive(context: Context) -> StreamingResponse:
    """Download the aggregated entries of sharing users as a Darwin Core Archive."""
    return StreamingResponse(
        stream_archive(context.session_factory, context.settings),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="darwin-core-archive.zip"'},
    )
