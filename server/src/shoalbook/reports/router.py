from typing import Annotated

from fastapi import APIRouter, Path
from limits import RateLimitItemPerDay, RateLimitItemPerMinute

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import ClientAddress, Context, DatabaseSession
from shoalbook.reports import service
from shoalbook.reports.admin_router import router as admin_router
from shoalbook.reports.schemas import ReportReceipt, ReportRequest, ReportStatusResponse
from shoalbook.schemas import Text

REPORT_LIMIT = RateLimitItemPerDay(5)
# Per network address, which a whole harbour may share.
LOOKUP_LIMIT = RateLimitItemPerMinute(120)

router = APIRouter(tags=["reports"])
router.include_router(admin_router)


@router.post("/reports")
def create_report(
    context: Context, session: DatabaseSession, user: CurrentUser, body: ReportRequest
) -> ReportReceipt:
    """Store a report without its sender. Resending an `id` returns the same code."""
    ref_code, is_new = service.store_report(session, request=body)
    # Counting last leaves out resent and refused reports; a 429 rolls the insert back.
    if is_new:
        context.rate_limiter.count_request(
            REPORT_LIMIT, scope="reports", subject=str(user.id), error_code="report_limit_reached"
        )
    return ReportReceipt(ref_code=ref_code)


@router.get("/reports/{refCode}")
def get_report_status(
    context: Context,
    session: DatabaseSession,
    address: ClientAddress,
    typed_code: Annotated[Text, Path(alias="refCode", max_length=64)],
) -> ReportStatusResponse:
    """Needs no token. Case, spaces and hyphens in the code are ignored."""
    context.rate_limiter.count_request(LOOKUP_LIMIT, scope="report lookups", subject=address)
    return ReportStatusResponse(status=service.get_status(session, typed_code=typed_code))
