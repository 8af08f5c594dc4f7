"""Run for each release: `pytest tests/releases/write_snapshot.py`. Other runs do not collect it."""

import json
import shutil
import subprocess
from importlib.metadata import version

from shoalbook.clock import get_current_time
from shoalbook.models import metadata
from tests.releases.snapshots import (
    DUMP_NAME,
    MEDIA_NAME,
    RESPONSES_NAME,
    SNAPSHOTS_DIRECTORY,
    read_content,
)
from tests.support.database import count_rows
from tests.support.sample_data import create_sample_data, get_path_parameters
from tests.support.servers import find_postgres_program


def dump_database(database_url):
    """Return plain SQL, without comments and the commands that only psql understands."""
    options = ["--column-inserts", "--no-owner", "--no-privileges", "--no-comments"]
    dump = subprocess.check_output(
        [find_postgres_program("pg_dump"), *options, database_url], text=True
    )
    return "".join(
        line for line in dump.splitlines(True) if not line.startswith(("--", "\\", "\n"))
    )


def list_urls(client, context, ids):
    routes = [
        path.format(**get_path_parameters(path, ids))
        for path, path_item in client.app.openapi()["paths"].items()
        if "get" in path_item
    ]
    photos = [f"/media/{path.stem}" for path in context.media_store.directory.rglob("*.jpg")]
    return sorted({*routes, *photos, "/zones?since=1"})


def test_write_snapshot(client, context, sign_in):
    sample = create_sample_data(client, context, sign_in)
    assert all(count_rows(context, table) for table in metadata.sorted_tables)
    responses = {
        "time": get_current_time().isoformat(),
        "contentByUrl": {
            url: read_content(client.get(url, headers=sample.admin.headers))
            for url in list_urls(client, context, sample.ids)
        },
    }

    directory = SNAPSHOTS_DIRECTORY / version("shoalbook")
    shutil.rmtree(directory, ignore_errors=True)
    shutil.copytree(context.media_store.directory, directory / MEDIA_NAME)
    (directory / DUMP_NAME).write_text(dump_database(context.settings.database_url), "utf-8")
    (directory / RESPONSES_NAME).write_text(json.dumps(responses, indent=2) + "\n", "utf-8")
