from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from shoalbook.dependencies import DatabaseSession
from shoalbook.organisations.dependencies import CurrentAdmin
from shoalbook.zones import service
from shoalbook.zones.import_schemas import ZoneFileInspection, ZoneImportRequest, ZoneImportResponse
from shoalbook.zones.importing import import_zone_file
from shoalbook.zones.inspection import inspect_upload
from shoalbook.zones.schemas import AdminZoneListResponse, ZoneSummary, ZoneUpdateRequest

router = APIRouter(prefix="/admin/zones")


@router.get("")
def list_admin_zones(session: DatabaseSession, admin: CurrentAdmin) -> AdminZoneListResponse:
    return AdminZoneListResponse(zones=service.list_zone_summaries(session, org_ids=admin.org_ids))


@router.post("/import/inspection")
def inspect_zone_file(_admin: CurrentAdmin, file: UploadFile) -> ZoneFileInspection:
    return inspect_upload(file)


@router.post("/import")
def import_zones(
    session: DatabaseSession,
    admin: CurrentAdmin,
    request: Annotated[ZoneImportRequest, Form(media_type="multipart/form-data")],
) -> ZoneImportResponse:
    return import_zone_file(session, org_id=admin.resolve_org_id(request.org_id), request=request)


@router.get("/{zone_id}")
def get_admin_zone(session: DatabaseSession, admin: CurrentAdmin, zone_id: UUID) -> ZoneSummary:
    return service.get_zone_summary(session, zone_id=zone_id, org_ids=admin.org_ids)


@router.put("/{zone_id}")
def update_zone(
    session: DatabaseSession, admin: CurrentAdmin, zone_id: UUID, request: ZoneUpdateRequest
) -> ZoneSummary:
    return service.update_zone(session, zone_id=zone_id, org_ids=admin.org_ids, request=request)


@router.delete("/{zone_id}", status_code=204)
def delete_zone(session: DatabaseSession, admin: CurrentAdmin, zone_id: UUID) -> None:
    service.delete_zone(session, zone_id=zone_id, org_ids=admin.org_ids)
