"""Fictional anonymous reports from the Santa Barbara Channel."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session

from dev.demo.accounts import DemoAccounts
from dev.demo.photos import save_demo_photo
from shoalbook.clock import get_current_time
from shoalbook.media.models import MediaPurpose
from shoalbook.media.store import MediaStore
from shoalbook.reports.models import Report, ReportCategory, ReportStatus
from shoalbook.reports.schemas import ReportRequest
from shoalbook.reports.service import store_report


@dataclass(frozen=True)
class DemoReport:
    category: ReportCategory
    status: ReportStatus
    age_days: int
    utc_hour: int
    position: tuple[float, float]
    description: str
    photo_names: tuple[str, ...] = ()


DEMO_REPORTS = (
    DemoReport(
        ReportCategory.NO_TAKE_FISHING,
        ReportStatus.RECEIVED,
        age_days=1,
        utc_hour=15,
        position=(34.0585, -119.5520),
        description="White centre-console anchored inside the reserve off Scorpion for about an "
        "hour, three rods out. Left towards Ventura when the ferry came in.",
    ),
    DemoReport(
        ReportCategory.ILLEGAL_GEAR,
        ReportStatus.RECEIVED,
        age_days=2,
        utc_hour=18,
        position=(34.0260, -119.4080),
        description="Loose gillnet, no buoy or tag, drifting north of Anacapa. A sea lion was "
        "circling it but was not caught.",
        photo_names=("seal",),
    ),
    DemoReport(
        ReportCategory.POLLUTION,
        ReportStatus.REVIEWING,
        age_days=4,
        utc_hour=16,
        position=(34.2430, -119.2790),
        description="Diesel sheen about 100 m long outside the harbour entrance. Strong smell.",
    ),
    DemoReport(
        ReportCategory.PROTECTED_SPECIES,
        ReportStatus.FORWARDED,
        age_days=9,
        utc_hour=21,
        position=(34.3720, -119.5460),
        description="A giant sea bass was gaffed and kept at Carpinteria Reef.",
    ),
    DemoReport(
        ReportCategory.ILLEGAL_GEAR,
        ReportStatus.FORWARDED,
        age_days=15,
        utc_hour=17,
        position=(34.4010, -119.8780),
        description="A string of six lobster traps with no numbers on the buoys, in the kelp.",
    ),
    DemoReport(
        ReportCategory.OTHER,
        ReportStatus.CLOSED,
        age_days=27,
        utc_hour=20,
        position=(34.1650, -119.4500),
        description="Two jet skis kept chasing a humpback and her calf, within a boat's length.",
    ),
)


def seed_reports(session: Session, accounts: DemoAccounts, media_store: MediaStore) -> None:
    """Seed the zones first. `accounts` is unused, because a report has no sender."""
    for report in DEMO_REPORTS:
        day = get_current_time() - timedelta(days=report.age_days)
        photo_keys = [
            save_demo_photo(
                session, media_store, name=name, purpose=MediaPurpose.REPORT, user_id=None
            )
            for name in report.photo_names
        ]
        request = ReportRequest(
            id=uuid4(),
            category=report.category,
            observed_at=day.replace(hour=report.utc_hour, minute=30),
            lat=report.position[0],
            lng=report.position[1],
            description=report.description,
            photo_keys=photo_keys,
        )
        ref_code, _ = store_report(session, request=request)
        session.execute(
            update(Report)
            .where(Report.ref_code == ref_code)
            .values(status=report.status, created_at=day.date())
        )
