import subprocess
from signal import SIGTERM

import websocket

from dev.processes import find_free_port
from tests.support.auth import post_code_request
from tests.support.modules import run_module
from tests.support.servers import (
    build_production_environment,
    create_http_client,
    run_production_api,
    run_redis,
)


def test_api_refuses_to_start_and_names_the_missing_settings():
    exit_code, output = run_module("shoalbook.main", environment={"SECRET_KEY": "too-short"})
    assert exit_code == 1
    assert all(name in output for name in ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "SMTP_HOST"))
    assert "too-short" not in output


def test_worker_refuses_to_start_without_redis(storage_environment):
    result = run_module("shoalbook.worker", environment=storage_environment)
    assert result == (1, "Invalid environment variables: REDIS_URL (Field required)\n")


def test_api_logs_neither_requests_nor_their_senders(context, tmp_path):
    log_path = tmp_path / "api.log"
    with run_redis() as redis, log_path.open("w") as log:
        environment = build_production_environment(
            context.settings, redis_url=redis.url, smtp_port=find_free_port()
        )
        with (
            run_production_api(
                environment, stop_signal=SIGTERM, stdout=log, stderr=subprocess.STDOUT
            ) as server,
            create_http_client(server) as api,
        ):
            post_code_request(api)
            socket_url = f"ws://127.0.0.1:{server.port}/socket.io/?EIO=4&transport=websocket"
            websocket.create_connection(socket_url).close()
    [line] = log_path.read_text().splitlines()
    assert line.endswith("ERROR shoalbook.mail SMTP delivery failed: SMTPConnectError")
