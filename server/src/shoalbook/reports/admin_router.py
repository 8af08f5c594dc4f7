"""The report queue, which all admins share."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from shoalbook.dependencies import DatabaseSession
from shoalbook.organisations.dependencies import get_current_admin
from shoalbook.reports import service
from shoalbook.reports.models import ReportStatus
from shoalbook.reports.schemas import AdminReport, AdminReportPage, ReportStatusUpdate

router = APIRouter(prefix="/admin/reports", dependencies=[Depends(get_current_admin)])


@router.get("")
def list_admin_reports(
    session: DatabaseSession,
    status: ReportStatus | None = None,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> AdminReportPage:
    return service.list_reports(session, status=status, cursor=cursor, limit=limit)


@router.get("/{report_id}")
def get_admin_report(session: DatabaseSession, report_id: UUID) -> AdminReport:
    return service.get_report(session, report_id=report_id)


@router.patch("/{report_id}")
def update_report_status(
    session: DatabaseSession, report_id: UUID, body: ReportStatusUpdate
) -> AdminReport:
    return service.update_status(session, report_id=report_id, status=body.status)
