from typing import Annotated

from fastapi import APIRouter, Query, Response

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import DatabaseSession
from shoalbook.zones import service
from shoalbook.zones.admin_router import router as admin_router
from shoalbook.zones.schemas import ZoneChangesResponse

router = APIRouter(tags=["zones"])
router.include_router(admin_router)


@router.get("/zones", response_model=ZoneChangesResponse)
def list_zones(
    session: DatabaseSession,
    _user: CurrentUser,
    since: Annotated[
        str | None,
        Query(pattern=r"^[0-9]{0,18}$", description="The cursor of an earlier response."),
    ] = None,
) -> Response:
    content = service.serialize_zone_changes(session, since_revision=int(since) if since else None)
    return Response(content, media_type="application/json")
