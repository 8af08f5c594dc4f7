from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from pydantic.alias_generators import to_camel

from shoalbook.clock import get_current_time
from shoalbook.reports.models import Report
from tests.support.reports import list_reports, send_report


def set_status(client, admin, report, status):
    path = f"/admin/reports/{report['id']}"
    return client.patch(path, headers=admin.headers, json={"status": status})


def test_the_detail_has_every_stored_field(client, user, admin):
    send_report(client, user)
    [report] = list_reports(client, admin)

    detail = client.get(f"/admin/reports/{report['id']}", headers=admin.headers).json()

    stored_fields = {to_camel(column.name) for column in Report.__table__.columns}
    assert detail.keys() == stored_fields | {"zoneName"}


@pytest.mark.parametrize("status", ["reviewing", "forwarded", "closed"])
def test_the_lookup_shows_a_status_change(client, user, admin, status):
    ref_code = send_report(client, user)

    set_status(client, admin, list_reports(client, admin)[0], status)

    assert client.get(f"/reports/{ref_code}").json() == {"status": status}


def test_changing_an_unknown_report_is_not_found(client, admin):
    assert set_status(client, admin, {"id": uuid4()}, "closed").status_code == 404


def test_the_queue_is_filtered_by_status(client, user, admin):
    send_report(client, user)
    send_report(client, user)
    closed_report = set_status(client, admin, list_reports(client, admin)[0], "closed").json()

    assert list_reports(client, admin, status="closed") == [closed_report]


def test_the_queue_is_ordered_by_day_of_arrival_then_observation_time(client, user, admin):
    late_code = send_report(client, user, observedAt="2026-06-14T09:00:00Z")
    early_code = send_report(client, user, observedAt="2026-06-14T07:00:00Z")
    with time_machine.travel(get_current_time() + timedelta(days=1)):
        next_day_code = send_report(client, user, observedAt="2026-06-14T05:00:00Z")

    ref_codes = [report["refCode"] for report in list_reports(client, admin)]

    assert ref_codes == [next_day_code, late_code, early_code]


def test_pages_cover_reports_with_equal_times_once(client, user, admin):
    for _ in range(4):
        send_report(client, user)

    first_page = client.get("/admin/reports?limit=2", headers=admin.headers).json()
    last_page = client.get(
        f"/admin/reports?limit=2&cursor={first_page['nextCursor']}", headers=admin.headers
    ).json()

    assert first_page["reports"] + last_page["reports"] == list_reports(client, admin)
    assert last_page["nextCursor"] is None
