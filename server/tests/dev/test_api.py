import pytest
from fastapi.testclient import TestClient

from dev.api import create_development_application
from tests.support.auth import post_code_request


@pytest.fixture
def development_client(context, mailer):
    app = create_development_application(settings=context.settings, mailer=mailer, redis_url=None)
    with TestClient(app) as client:
        yield client


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, ["tomas@example.org", "aiko@example.org"]),
        ({"email": "Aiko@example.org"}, ["aiko@example.org"]),
    ],
)
def test_mailbox_lists_the_newest_mail_first(development_client, params, expected):
    post_code_request(development_client, "aiko@example.org")
    post_code_request(development_client, "tomas@example.org")
    mailbox = development_client.get("/dev/mailbox", params=params).json()
    assert [mail["to"] for mail in mailbox] == expected


def test_preview_may_read_retry_after(development_client):
    response = development_client.get("/health", headers={"Origin": "http://localhost:8082"})
    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8082"
    assert "Retry-After" in response.headers["Access-Control-Expose-Headers"]


def test_other_websites_may_not_read_the_mailbox(development_client):
    response = development_client.get("/dev/mailbox", headers={"Origin": "http://example.org"})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_production_application_has_no_mailbox(client):
    assert client.get("/dev/mailbox").status_code == 404
