from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from shoalbook.clock import get_current_time
from shoalbook.reports import service
from shoalbook.reports.router import LOOKUP_LIMIT
from tests.support.media import upload_photo
from tests.support.reports import build_report, list_reports, post_report, send_report
from tests.support.zones import create_zone


def send_reports(client, user, report_count):
    return [send_report(client, user) for _ in range(report_count)]


def test_sending_requires_a_token(client):
    assert client.post("/reports", json=build_report()).status_code == 401


def test_codes_have_eight_characters_without_look_alikes(client, user):
    ref_codes = send_reports(client, user, 5)

    assert {len(ref_code) for ref_code in ref_codes} == {8}
    assert set("".join(ref_codes)).isdisjoint("0O1IL2Z5S8BUV")


def test_a_taken_code_is_replaced(client, user, monkeypatch):
    generated_codes = iter(["AAAAAAAA", "AAAAAAAA", "CCCCCCCC"])
    monkeypatch.setattr(service, "generate_ref_code", lambda: next(generated_codes))

    assert send_reports(client, user, 2) == ["AAAAAAAA", "CCCCCCCC"]


def test_a_report_gets_the_zone_of_its_position(client, context, user, admin):
    zone = create_zone(context, org_id=admin.org_id)
    send_report(client, user)

    [report] = list_reports(client, admin)
    assert (report["zoneId"], report["zoneName"]) == (str(zone.id), zone.name)


@pytest.mark.parametrize(
    "overrides",
    [
        {"description": "x" * 2001},
        {"description": "a\x00b"},
        {"photoKeys": [f"{number:032x}" for number in range(5)]},
        {"category": "gossip"},
        {"lat": 91},
        {"observedAt": "0001-01-01T00:00:00+14:00"},
        {"observedAt": "2026-06-14T06:30:00"},
    ],
)
def test_invalid_input_is_refused(client, user, overrides):
    assert post_report(client, user, **overrides).json()["code"] == "validation_error"


def test_a_photo_with_an_owner_is_refused(client, user):
    key = upload_photo(client, user, "entry")

    assert post_report(client, user, photoKeys=[key]).json()["code"] == "photo_missing"


def test_the_sixth_report_is_refused_with_a_retry_time(client, user):
    send_reports(client, user, 5)

    response = post_report(client, user)

    assert (response.status_code, response.json()["code"]) == (429, "report_limit_reached")
    assert 86_000 < int(response.headers["Retry-After"]) <= 86_400


def test_the_sixth_report_is_not_stored(client, user, admin):
    send_reports(client, user, 5)
    post_report(client, user)

    assert len(list_reports(client, admin)) == 5


def test_the_sixth_report_is_accepted_a_day_later(client, user):
    send_reports(client, user, 5)
    report_id = str(uuid4())
    post_report(client, user, id=report_id)

    with time_machine.travel(get_current_time() + timedelta(hours=24, minutes=1)):
        assert post_report(client, user, id=report_id).status_code == 200


def test_the_limit_is_per_user(client, user, sign_in):
    send_reports(client, user, 5)

    assert post_report(client, sign_in()).status_code == 200


def test_the_limit_holds_under_concurrent_requests(client, user):
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: post_report(client, user), range(20)))

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 15}


def test_a_refused_report_does_not_count(client, user):
    post_report(client, user, photoKeys=["0" * 32])
    send_reports(client, user, 4)

    assert post_report(client, user).status_code == 200


def test_a_resend_returns_the_same_code_even_at_the_limit(client, user):
    report_id = str(uuid4())
    ref_code = send_report(client, user, id=report_id)
    send_reports(client, user, 4)

    assert send_report(client, user, id=report_id) == ref_code


def test_concurrent_resends_share_one_code_and_count_once(client, user):
    report_id = str(uuid4())
    with ThreadPoolExecutor(10) as executor:
        ref_codes = set(executor.map(lambda _: send_report(client, user, id=report_id), range(10)))

    assert len(ref_codes) == 1
    assert [post_report(client, user).status_code for _ in range(5)] == [200, 200, 200, 200, 429]


def test_the_lookup_needs_no_token_and_returns_only_the_status(client, user):
    ref_code = send_report(client, user)

    assert client.get(f"/reports/{ref_code}").json() == {"status": "received"}


def test_the_lookup_forbids_caching(client, user):
    ref_code = send_report(client, user)

    assert client.get(f"/reports/{ref_code}").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("separator", ["", " ", "-", " \u2013 "])
def test_the_lookup_ignores_case_spaces_and_hyphens(client, user, separator):
    ref_code = send_report(client, user).lower()

    assert client.get(f"/reports/{ref_code[:4]}{separator}{ref_code[4:]}").status_code == 200


def test_an_unknown_code_is_not_found(client):
    assert client.get("/reports/AAAAAAAA").json()["code"] == "not_found"


def test_the_lookup_is_rate_limited(client):
    statuses = [client.get("/reports/AAAAAAAA").status_code for _ in range(LOOKUP_LIMIT.amount + 1)]

    assert statuses[-2:] == [404, 429]
