import re
from concurrent.futures import ThreadPoolExecutor
from mailbox import Maildir
from signal import SIGSTOP

from dev.processes import wait_until
from shoalbook.auth.models import EmailCode
from tests.support.auth import post_code_request, verify_code
from tests.support.database import count_rows
from tests.support.errors import get_error


def read_only_code(mailbox_directory):
    [message] = Maildir(mailbox_directory)
    return re.search(r"\d{6}", message["Subject"])[0]


def test_smtp_server_killed_during_a_request_gives_unavailable(api, context, smtp):
    smtp.process.send_signal(SIGSTOP)
    with ThreadPoolExecutor(1) as executor:
        request = executor.submit(post_code_request, api)
        wait_until(lambda: count_rows(context, EmailCode))
        smtp.stop()

    assert get_error(request.result()) == (503, "unavailable")


def test_sign_in_works_after_an_outage_with_many_retries(api, smtp, mailbox_directory):
    smtp.stop()
    errors = {get_error(post_code_request(api)) for _ in range(10)}
    smtp.start()
    post_code_request(api).raise_for_status()

    assert errors == {(503, "unavailable")}
    assert verify_code(api, read_only_code(mailbox_directory)).status_code == 200


def test_delivered_code_works_during_an_outage(api, smtp, mailbox_directory):
    post_code_request(api).raise_for_status()
    smtp.stop()

    assert verify_code(api, read_only_code(mailbox_directory)).status_code == 200
