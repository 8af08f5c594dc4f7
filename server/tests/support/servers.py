"""Servers that a test starts for itself. Each `run_` function returns a context manager."""

import os
import shutil
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from signal import SIGQUIT
from tempfile import TemporaryDirectory

import httpx2

from dev.processes import LOOPBACK_HOST, TIMEOUT_SECONDS, ServerProcess, find_free_port, wait_until
from tests.support.modules import extend_libpq_environment

UNPRIVILEGED_USER = "nobody"


def find_postgres_program(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class PostgresProcess(ServerProcess):
    def start(self):
        """PostgreSQL listens before its crash recovery is over."""
        super().start()
        command = [find_postgres_program("pg_isready"), "--quiet", "--dbname", self.database_url]
        wait_until(lambda: subprocess.run(command).returncode == 0)

    @property
    def database_url(self):
        return f"postgresql://postgres@{LOOPBACK_HOST}:{self.port}/postgres"


@contextmanager
def run_postgres():
    """A new cluster, whose `stop` is an immediate shutdown: the next start replays the WAL."""
    with TemporaryDirectory() as directory:
        options = {"cwd": directory, "stdout": subprocess.DEVNULL}
        if os.geteuid() == 0:  # PostgreSQL refuses to run as root.
            shutil.chown(directory, user=UNPRIVILEGED_USER)
            options["user"] = UNPRIVILEGED_USER
        initdb = [find_postgres_program("initdb"), "--username=postgres", "--auth=trust"]
        subprocess.run(
            [*initdb, "--no-locale", "--encoding=UTF8", "--no-sync", "data"], check=True, **options
        )
        port = find_free_port()
        command = [
            find_postgres_program("postgres"),
            *("-D", "data", "-h", LOOPBACK_HOST, "-p", str(port)),
            "--unix_socket_directories=",
        ]
        with PostgresProcess(
            command, scheme="postgresql", port=port, stop_signal=SIGQUIT, **options
        ) as server:
            yield server


def run_redis():
    """An empty Redis that persists nothing."""
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    return ServerProcess(command, scheme="redis", port=port, stdout=subprocess.DEVNULL)


def run_smtp(mailbox_directory):
    """An SMTP server that delivers all mail to the Maildir `mailbox_directory`."""
    port = find_free_port()
    command = [
        *(sys.executable, "-m", "aiosmtpd", "--nosetuid", f"--listen={LOOPBACK_HOST}:{port}"),
        *("--class=aiosmtpd.handlers.Mailbox", mailbox_directory),
    ]
    return ServerProcess(command, scheme="smtp", port=port)


def build_production_environment(settings, *, redis_url, smtp_port):
    """With the secret key of `settings`, so that the API accepts the tokens of `sign_in`."""
    return {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "REDIS_URL": redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "OPERATOR_NAME": settings.operator_name,
        "OPERATOR_EMAIL": settings.operator_email,
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "codes@example.org",
    }


def run_production_api(environment, **popen_options):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "shoalbook.main:app", f"--port={port}"]
    return ServerProcess(
        command,
        scheme="http",
        port=port,
        env=extend_libpq_environment(environment),
        **popen_options,
    )


def create_http_client(server):
    return httpx2.Client(base_url=server.url, timeout=TIMEOUT_SECONDS, trust_env=False)
