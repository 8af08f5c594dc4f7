"""Pauses another process in the middle of its transaction, so that a fault hits it there."""

from contextlib import closing, contextmanager

import psycopg
from psycopg import sql

from dev.processes import wait_until


@contextmanager
def block_writes(database_url, table_name):
    """Yield a function that waits for a writer of the table, and returns its backend's PID."""
    with closing(psycopg.connect(database_url)) as connection:
        connection.execute(sql.SQL("LOCK {} IN SHARE MODE").format(sql.Identifier(table_name)))

        def find_blocked_backend():
            return connection.execute("SELECT pid FROM pg_locks WHERE NOT granted").fetchone()

        def wait_for_writer():
            wait_until(find_blocked_backend)
            return find_blocked_backend()[0]

        yield wait_for_writer


def wait_for_backend_exit(database_url, pid):
    """The backend of a killed client keeps its locks until it notices the closed socket."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        query = "SELECT 1 FROM pg_stat_activity WHERE pid = %s"
        wait_until(lambda: connection.execute(query, [pid]).rowcount == 0)
