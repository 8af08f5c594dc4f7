from uuid import UUID, uuid5

from sqlalchemy import select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.clock import get_current_time
from shoalbook.errors import NotFoundError
from shoalbook.media.models import MediaPurpose
from shoalbook.media.service import require_uploaded_keys
from shoalbook.reports.models import Report, ReportStatus
from shoalbook.reports.ref_codes import generate_ref_code, normalise_ref_code
from shoalbook.reports.schemas import AdminReport, AdminReportPage, ReportRequest
from shoalbook.zones.lookup import select_zone_id
from shoalbook.zones.models import Zone

REPORT_ID_NAMESPACE = UUID("7c1f0b0e-5d0a-4b53-9a53-3f6c2f1d8e44")
REPORTS_WITH_ZONE_NAME = select(*Report.__table__.columns, Zone.name.label("zone_name")).outerjoin(
    Zone, Zone.id == Report.zone_id
)


def store_report(session: Session, *, request: ReportRequest) -> tuple[str, bool]:
    """Return the reference code, and whether this call stored the report.

    The sender is deliberately not a parameter.
    """
    report_id = uuid5(REPORT_ID_NAMESPACE, str(request.id))
    # A conflict is either a concurrent resend, which the next iteration finds, or a code that
    # is taken, which the next iteration replaces.
    while True:
        if ref_code := session.scalar(select(Report.ref_code).where(Report.id == report_id)):
            return ref_code, False
        if ref_code := insert_report(session, report_id=report_id, request=request):
            return ref_code, True


def insert_report(session: Session, *, report_id: UUID, request: ReportRequest) -> str | None:
    """Return the new reference code, or None when the code or `report_id` is taken."""
    photo_keys = list(dict.fromkeys(request.photo_keys))
    require_uploaded_keys(session, keys=photo_keys, purpose=MediaPurpose.REPORT, user_id=None)
    statement = insert(Report).values(
        id=report_id,
        ref_code=generate_ref_code(),
        category=request.category,
        # The sender picks a minute; the seconds would come from the phone's clock.
        observed_at=request.observed_at.replace(second=0, microsecond=0),
        lat=request.lat,
        lng=request.lng,
        zone_id=select_zone_id(lat=request.lat, lng=request.lng),
        description=request.description,
        photo_keys=photo_keys,
        created_at=get_current_time().date(),
    )
    return session.scalar(statement.on_conflict_do_nothing().returning(Report.ref_code))


def get_status(session: Session, *, typed_code: str) -> ReportStatus:
    ref_code = normalise_ref_code(typed_code)
    status = session.scalar(select(Report.status).where(Report.ref_code == ref_code))
    if status is None:
        raise NotFoundError("Report")
    return status


def get_report(session: Session, *, report_id: UUID) -> AdminReport:
    row = session.execute(REPORTS_WITH_ZONE_NAME.where(Report.id == report_id)).one_or_none()
    if row is None:
        raise NotFoundError("Report")
    return AdminReport.model_validate(row)


def list_reports(
    session: Session, *, status: ReportStatus | None, cursor: UUID | None, limit: int
) -> AdminReportPage:
    """List the latest day first. `cursor` is the ID of the previous page's last report."""
    sort_columns = (Report.created_at, Report.observed_at, Report.id)
    query = REPORTS_WITH_ZONE_NAME.order_by(*(column.desc() for column in sort_columns))
    if status is not None:
        query = query.where(Report.status == status)
    if cursor is not None:
        last = get_report(session, report_id=cursor)
        query = query.where(tuple_(*sort_columns) < (last.created_at, last.observed_at, last.id))
    rows = session.execute(query.limit(limit + 1)).all()
    reports = [AdminReport.model_validate(row) for row in rows[:limit]]
    next_cursor = reports[-1].id if len(rows) > limit else None
    return AdminReportPage(reports=reports, next_cursor=next_cursor)


def update_status(session: Session, *, report_id: UUID, status: ReportStatus) -> AdminReport:
    session.execute(update(Report).where(Report.id == report_id).values(status=status))
    return get_report(session, report_id=report_id)
