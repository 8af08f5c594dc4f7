import pytest
import requests
import websocket

from tests.support.database import find_columns_containing
from tests.support.modules import run_module, start_module
from tests.support.processes import find_free_port, is_listening, run_redis, wait_until


@pytest.fixture
def environment(storage_environment):
    with run_redis() as redis:
        yield {
            **storage_environment,
            "REDIS_URL": redis.url,
            "SECRET_KEY": "s" * 32,
            "OPERATOR_NAME": "Reef Trust",
            "OPERATOR_EMAIL": "hello@example.org",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(find_free_port()),
            "SMTP_SENDER": "codes@example.org",
        }


def test_api_refuses_to_start_and_names_the_missing_settings():
    exit_code, output = run_module("shoalbook.main", environment={"SECRET_KEY": "too-short"})
    assert exit_code == 1
    assert all(name in output for name in ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "SMTP_HOST"))
    assert "too-short" not in output


def test_worker_refuses_to_start_without_redis(storage_environment):
    result = run_module("shoalbook.worker", environment=storage_environment)
    assert result == (1, "Invalid environment variables: REDIS_URL (Field required)\n")


def test_api_logs_neither_requests_nor_their_senders(environment):
    port = find_free_port()
    arguments = ("uvicorn", "shoalbook.main:app", "--port", str(port))
    with start_module(*arguments, environment=environment) as process:
        wait_until(lambda: is_listening(process, port))
        requests.post(f"http://127.0.0.1:{port}/auth/code", json={"email": "a@example.org"})
        socket_url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
        websocket.create_connection(socket_url).close()
        process.terminate()
        [line] = process.communicate()[0].splitlines()
    assert line.endswith("ERROR shoalbook.mail SMTP delivery failed: SMTPConnectError")


def test_worker_erases_an_account_through_redis(client, context, user, environment):
    client.post("/me/deletion", headers=user.headers)
    celery = ("celery", "--app", "shoalbook.worker")
    assert run_module(*celery, "call", "sweep_deletions", environment=environment)[0] == 0
    with start_module(*celery, "worker", "--pool=solo", environment=environment):
        wait_until(lambda: not find_columns_containing(context, str(user.id)))
