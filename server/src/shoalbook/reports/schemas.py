from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shoalbook.reports.models import ReportCategory, ReportStatus
from shoalbook.schemas import ApiModel, Latitude, Longitude, MediaKey, Text
from shoalbook.timestamps import Timestamp

MAX_DESCRIPTION_LENGTH = 2000
MAX_PHOTO_COUNT = 4


class ReportRequest(ApiModel):
    id: UUID
    category: ReportCategory
    observed_at: Timestamp
    lat: Latitude
    lng: Longitude
    description: Annotated[Text, Field(max_length=MAX_DESCRIPTION_LENGTH)] = ""
    photo_keys: list[MediaKey] = Field(default_factory=list, max_length=MAX_PHOTO_COUNT)


class ReportReceipt(ApiModel):
    ref_code: str


class ReportStatusResponse(ApiModel):
    status: ReportStatus


class ReportStatusUpdate(ApiModel):
    status: ReportStatus


class AdminReport(ApiModel):
    """Every stored field of a report, and the name of the zone that `zoneId` refers to."""

    id: UUID
    ref_code: str
    category: ReportCategory
    observed_at: datetime
    lat: float
    lng: float
    zone_id: UUID | None
    zone_name: str | None
    description: str
    photo_keys: list[str]
    status: ReportStatus
    created_at: date


class AdminReportPage(ApiModel):
    reports: list[AdminReport]
    next_cursor: UUID | None
