"""Runs `python -m` with only the given environment, so that a missing setting stays missing."""

import os
import subprocess
import sys
from contextlib import contextmanager

from dev.processes import SERVER_DIRECTORY

RUN_TIMEOUT_SECONDS = 300


def extend_libpq_environment(environment):
    libpq_environment = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    return {**libpq_environment, **environment}


@contextmanager
def start_module(*arguments, environment):
    """Yield the process, with its merged output in `stdout`, and stop it afterwards."""
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=extend_libpq_environment(environment),
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def run_module(*arguments, environment):
    """Return the exit code and the output."""
    with start_module(*arguments, environment=environment) as process:
        output, _ = process.communicate(timeout=RUN_TIMEOUT_SECONDS)
    return process.returncode, output
