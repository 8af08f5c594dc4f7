from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from limits import parse

from shoalbook.auth import verification
from tests.support.auth import (
    EMAIL,
    build_headers,
    get_wrong_code,
    post_code_request,
    request_code,
    sign_in_with_code,
    verify_code,
)
from tests.support.clock import shift_time
from tests.support.database import find_columns_containing


def submit_wrong_codes(client, code, count):
    return [verify_code(client, get_wrong_code(code)).json()["code"] for _ in range(count)]


def test_correct_code_gives_a_working_token(client, mailer):
    session = sign_in_with_code(client, mailer)
    assert client.get("/me", headers=build_headers(session["token"])).json() == session["user"]


def test_email_ignores_case_and_surrounding_spaces(client, mailer, sign_in):
    user = sign_in(EMAIL)
    code = request_code(client, mailer, "  Marisol@Example.ORG ")
    assert verify_code(client, code, "MARISOL@example.org").json()["user"]["id"] == str(user.id)


def test_pasted_code_may_contain_spaces(client, mailer):
    code = request_code(client, mailer)
    assert verify_code(client, f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize(
    "email", ["", "marisol", "a@example.org\r\nBcc: b@example.org", "a\0@b.org"]
)
def test_malformed_email_is_refused(client, email):
    assert post_code_request(client, email).json()["code"] == "validation_error"


def test_wrong_code_is_refused(client, mailer):
    response = verify_code(client, get_wrong_code(request_code(client, mailer)))
    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


def test_code_works_once_under_concurrent_attempts(client, mailer):
    code = request_code(client, mailer)
    with ThreadPoolExecutor(4) as executor:
        statuses = executor.map(lambda _: verify_code(client, code).status_code, range(4))
    assert sorted(statuses) == [200, 400, 400, 400]


def test_code_belongs_to_its_email(client, mailer):
    code = request_code(client, mailer)
    assert verify_code(client, code, "tomas@example.org").json()["code"] == "invalid_code"


@pytest.mark.parametrize(("minutes", "status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(client, mailer, minutes, status):
    code = request_code(client, mailer)
    with shift_time(minutes=minutes):
        assert verify_code(client, code).status_code == status


def test_resend_replaces_the_code(client, mailer):
    first_code = request_code(client, mailer)
    request_code(client, mailer)
    assert verify_code(client, first_code).json()["code"] == "invalid_code"


def test_correct_code_works_after_four_wrong_ones(client, mailer):
    code = request_code(client, mailer)
    submit_wrong_codes(client, code, 4)
    assert verify_code(client, code).status_code == 200


def test_five_wrong_codes_lock_out_the_correct_one(client, mailer):
    code = request_code(client, mailer)
    submit_wrong_codes(client, code, 5)
    response = verify_code(client, code)
    assert (response.status_code, response.json()["code"]) == (429, "email_locked")
    assert 840 < int(response.headers["Retry-After"]) <= 900


def test_concurrent_wrong_codes_get_five_attempts_in_total(client, mailer):
    code = request_code(client, mailer)
    with ThreadPoolExecutor(20) as executor:
        results = executor.map(lambda _: submit_wrong_codes(client, code, 1)[0], range(20))
    assert Counter(results) == {"invalid_code": 4, "email_locked": 16}


def test_resend_keeps_the_failure_count(client, mailer):
    submit_wrong_codes(client, request_code(client, mailer), 4)
    assert submit_wrong_codes(client, request_code(client, mailer), 1) == ["email_locked"]


@pytest.mark.parametrize(("minutes", "status"), [(14, 429), (15, 204)])
def test_lock_refuses_new_codes_for_fifteen_minutes(client, mailer, minutes, status):
    submit_wrong_codes(client, request_code(client, mailer), 5)
    with shift_time(minutes=minutes):
        assert post_code_request(client).status_code == status


def test_sixth_unused_code_for_one_email_is_rate_limited(client, mailer):
    codes = [request_code(client, mailer) for _ in range(5)]
    assert post_code_request(client).json()["code"] == "rate_limited"
    assert verify_code(client, codes[-1]).status_code == 200


def test_one_address_can_sign_in_300_times(client, mailer):
    assert len({sign_in_with_code(client, mailer)["token"] for _ in range(300)}) == 300


def test_code_requests_are_limited_per_address(client, monkeypatch):
    monkeypatch.setattr(verification, "CODES_PER_ADDRESS", parse("1 per hour"))
    other_client = TestClient(client.app, client=("192.0.2.7", 50000))
    post_code_request(client, "first@example.org")
    assert post_code_request(client, "second@example.org").json()["code"] == "rate_limited"
    assert post_code_request(other_client, "second@example.org").status_code == 204


def test_replies_do_not_reveal_whether_an_account_exists(client, user):
    def collect_replies(email):
        responses = [post_code_request(client, email)]
        responses += [verify_code(client, "wrong", email) for _ in range(6)]
        return [(response.status_code, response.text) for response in responses]

    assert collect_replies(user.email) == collect_replies("unknown@example.org")


def test_requesting_a_code_stores_no_email(client, context, mailer):
    request_code(client, mailer)
    assert find_columns_containing(context, EMAIL) == []


def test_no_connection_is_held_while_mail_is_sent(client, context, mailer):
    connection_counts = []

    async def record_connection_count(_mail):
        connection_counts.append(context.session_factory.kw["bind"].pool.checkedout())

    mailer.send_mail = record_connection_count
    post_code_request(client)
    assert connection_counts == [0]
