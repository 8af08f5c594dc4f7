import email
import email.policy
import re
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from dev.processes import find_free_port
from shoalbook.application import create_application
from shoalbook.mail import SmtpMailer
from shoalbook.settings import SmtpSettings
from tests.support.auth import EMAIL, post_code_request, verify_code


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def create_client(context, port, security="none"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_security=security,
        smtp_sender="codes@example.org",
    )
    return TestClient(create_application(replace(context, mailer=SmtpMailer(settings))))


def test_code_sent_over_smtp_signs_in(context, smtp_server):
    client = create_client(context, smtp_server.port)
    post_code_request(client)
    [envelope] = smtp_server.handler.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@example.org", [EMAIL])
    assert verify_code(client, re.search(r"\d{6}", message.get_content())[0]).status_code == 200


def test_unreachable_smtp_server_gives_unavailable(context):
    response = post_code_request(create_client(context, find_free_port()))
    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_refusal_is_logged_without_the_email(context, smtp_server, caplog):
    smtp_server.handler.reply = f"554 {EMAIL} is refused"
    assert post_code_request(create_client(context, smtp_server.port)).status_code == 503
    [record] = [record for record in caplog.records if record.name == "shoalbook.mail"]
    assert record.getMessage() == "SMTP delivery failed: SMTPDataError"


def test_starttls_never_falls_back_to_plain_text(context, smtp_server):
    response = post_code_request(create_client(context, smtp_server.port, "starttls"))
    assert (response.status_code, smtp_server.handler.envelopes) == (503, [])
