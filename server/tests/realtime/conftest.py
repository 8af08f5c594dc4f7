from contextlib import ExitStack, contextmanager
from queue import Queue

import pytest
import socketio

from dev.processes import TIMEOUT_SECONDS, run_development_api, wait_until
from tests.support.servers import create_http_client, run_redis

PREVIEW_ORIGIN = "http://localhost:8081"


class RecordingSocket:
    def __init__(self):
        self.refusal_code = None
        self._events = Queue()
        self.client = socketio.Client(
            reconnection=False,
            handle_sigint=False,
            websocket_extra_options={"origin": PREVIEW_ORIGIN},
        )
        self.client.on("*", lambda name, payload: self._events.put((name, payload)))
        self.client.on("disconnect", lambda reason: self._events.put(("disconnect", reason)))
        self.client.on("connect_error", self._record_refusal)

    def _record_refusal(self, error):
        self.refusal_code = error["message"]

    def receive_event(self, timeout_seconds=TIMEOUT_SECONDS):
        return self._events.get(timeout=timeout_seconds)


@pytest.fixture(scope="package")
def open_api(database_url, tmp_path_factory):
    """Return a context manager for an HTTP client of a new API process."""

    @contextmanager
    def open_api_client(redis_url=None):
        with (
            run_development_api(
                database_url=database_url,
                media_directory=tmp_path_factory.mktemp("media"),
                redis_url=redis_url,
            ) as server,
            create_http_client(server) as client,
        ):
            yield client

    return open_api_client


@pytest.fixture(scope="module")
def api(open_api):
    with open_api() as client:
        yield client


@pytest.fixture(scope="module")
def api_pair(open_api):
    with run_redis() as redis, open_api(redis.url) as first, open_api(redis.url) as second:
        yield first, second


@pytest.fixture
def connect_socket():
    """Return a function that connects as the browser preview does. A refusal is recorded."""
    with ExitStack() as stack:

        def connect(api, token):
            socket = RecordingSocket()
            socket.client.connect(
                str(api.base_url), auth={"token": token}, transports=["websocket"], wait=False
            )
            stack.callback(socket.client.disconnect)
            wait_until(lambda: socket.client.namespaces or socket.refusal_code)
            return socket

        yield connect
