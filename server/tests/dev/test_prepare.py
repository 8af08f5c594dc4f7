from sqlalchemy import func, select

from dev.processes import find_free_port
from shoalbook.models import metadata
from tests.support.modules import run_module


def count_rows_by_table(context):
    with context.session_factory() as session:
        return {
            name: session.scalar(select(func.count()).select_from(table))
            for name, table in metadata.tables.items()
        }


def test_demo_is_seeded_once(context, storage_environment):
    assert run_module("dev.prepare", environment=storage_environment) == (
        0,
        "Seeding the demo data\n",
    )
    row_counts = count_rows_by_table(context)
    seeded_tables = ("species", "zones", "entries", "posts", "events", "reports", "projects")
    assert all(row_counts[name] > 0 for name in seeded_tables)
    assert run_module("dev.prepare", environment=storage_environment) == (0, "")
    assert count_rows_by_table(context) == row_counts


def test_missing_postgresql_gets_one_line():
    environment = {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/absent"}
    exit_code, output = run_module("dev.prepare", environment=environment)
    [line] = output.splitlines()
    assert exit_code == 1
    assert line.startswith("Cannot connect to PostgreSQL")
