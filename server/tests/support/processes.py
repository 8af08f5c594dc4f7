"""Launchers for real server processes on free loopback ports."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


@dataclass
class RunningServer:
    url: str
    process: subprocess.Popen

    def stop(self):
        self.process.kill()
        self.process.wait()


def wait_until(condition, *, timeout_seconds=TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(process, port):
    if process.poll() is not None:
        raise RuntimeError(f"{process.args} exited with code {process.returncode}")
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def run_server(command, *, scheme, port, **popen_options):
    process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, **popen_options)
    server = RunningServer(url=f"{scheme}://{LOOPBACK_HOST}:{port}", process=process)
    try:
        wait_until(lambda: is_listening(process, port))
        yield server
    finally:
        server.stop()


def run_redis():
    """Return a context manager for an empty Redis that persists nothing."""
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    return run_server(command, scheme="redis", port=port, stdout=subprocess.DEVNULL)


def run_api(*, database_url, media_directory, redis_url=None, **popen_options):
    """Return a context manager for the development API; it accepts the tokens of `sign_in`."""
    port = find_free_port()
    environment = {name: value for name, value in os.environ.items() if name != "REDIS_URL"}
    environment.update(
        API_PORT=str(port), DATABASE_URL=database_url, MEDIA_DIRECTORY=str(media_directory)
    )
    if redis_url:
        environment["REDIS_URL"] = redis_url
    command = [sys.executable, "-m", "dev.api"]
    return run_server(command, scheme="http", port=port, env=environment, **popen_options)
