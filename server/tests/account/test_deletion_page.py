import re

import pytest

from tests.support.auth import get_wrong_code, read_latest_code, request_code


def request_deletion_code(client, mailer, email):
    assert "Check your email" in client.post("/delete-account", data={"email": email}).text
    return read_latest_code(mailer)


def confirm_deletion(client, email, code, confirmed=True):
    form = {"email": email, "code": code, "confirmed": confirmed}
    return client.post("/delete-account/confirm", data=form)


def is_signed_in(client, user):
    return client.get("/me", headers=user.headers).status_code == 200


def test_page_lists_what_goes_and_what_stays(client):
    page = client.get("/delete-account").text
    assert "What goes" in page
    assert "Anonymous reports" in page


def test_font_that_the_page_names_is_served(client):
    font_url = re.search(r"url\('(.+?)'\)", client.get("/delete-account").text)[1]
    assert client.get(font_url).headers["Content-Type"] == "font/ttf"


def test_correct_code_closes_the_account(client, mailer, user, disconnected_session_ids):
    response = confirm_deletion(
        client, user.email, request_deletion_code(client, mailer, user.email)
    )
    assert "Your account is closed" in response.text
    assert client.get("/me", headers=user.headers).json()["code"] == "account_deleted"
    assert disconnected_session_ids == [user.session_id]


def test_mail_says_that_the_code_deletes(client, mailer, user):
    request_deletion_code(client, mailer, user.email)
    assert "delete your Shoalbook account" in mailer.sent_mail[-1].subject


def test_wrong_code_keeps_the_account(client, mailer, user):
    code = get_wrong_code(request_deletion_code(client, mailer, user.email))
    assert "Code not valid" in confirm_deletion(client, user.email, code).text
    assert is_signed_in(client, user)


def test_sign_in_code_cannot_delete(client, mailer, user):
    confirm_deletion(client, user.email, request_code(client, mailer, user.email))
    assert is_signed_in(client, user)


def test_missing_confirmation_keeps_the_account(client, mailer, user):
    code = request_deletion_code(client, mailer, user.email)
    assert "Tick the box" in confirm_deletion(client, user.email, code, confirmed=False).text
    assert is_signed_in(client, user)


def test_five_wrong_codes_lock_the_email(client, mailer, user):
    code = request_deletion_code(client, mailer, user.email)
    for _ in range(5):
        confirm_deletion(client, user.email, get_wrong_code(code))
    assert "Too many wrong codes" in confirm_deletion(client, user.email, code).text


def test_only_the_owner_of_an_email_learns_that_it_has_no_account(client, mailer):
    code = request_deletion_code(client, mailer, "unknown@example.org")
    assert "Nothing to delete" in confirm_deletion(client, "unknown@example.org", code).text


@pytest.mark.parametrize("path", ["/delete-account", "/delete-account/confirm"])
def test_submitted_text_is_escaped(client, path):
    response = client.post(path, data={"email": '"><script>', "code": '"><script>'})
    assert response.status_code == 422
    assert "&lt;script&gt;" in response.text
    assert "<script>" not in response.text
