"""Runs real servers on free loopback ports, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Sequence
from pathlib import Path
from signal import SIGKILL, Signals
from typing import Any, Self

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


class ServerProcess:
    """A `command` that listens on `port`. It runs inside a `with` block, and can be restarted."""

    process: subprocess.Popen[Any]

    def __init__(
        self,
        command: Sequence[str | Path],
        *,
        scheme: str,
        port: int,
        stop_signal: Signals = SIGKILL,
        **popen_options: Any,
    ) -> None:
        self.port = port
        self.url = f"{scheme}://{LOOPBACK_HOST}:{port}"
        self._command = command
        self._stop_signal = stop_signal
        self._popen_options: dict[str, Any] = {"cwd": SERVER_DIRECTORY, **popen_options}

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.stop()

    def start(self) -> None:
        self.process = subprocess.Popen(self._command, **self._popen_options)
        try:
            wait_until(self._is_listening)
        except BaseException:
            self.stop()
            raise

    def stop(self) -> None:
        self.process.send_signal(self._stop_signal)
        self.process.wait()

    def _is_listening(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"{self._command} exited with code {self.process.returncode}")
        with socket.socket() as connection:
            return connection.connect_ex((LOOPBACK_HOST, self.port)) == 0


def run_development_api(
    *, database_url: str, media_directory: Path, redis_url: str | None, **popen_options: Any
) -> ServerProcess:
    port = find_free_port()
    variables = {
        "API_HOST": LOOPBACK_HOST,
        "API_PORT": str(port),
        "DATABASE_URL": database_url,
        "MEDIA_DIRECTORY": str(media_directory),
        "REDIS_URL": redis_url or "",
    }
    command = [sys.executable, "-m", "dev.api"]
    return ServerProcess(
        command, scheme="http", port=port, env=os.environ | variables, **popen_options
    )
