"""Today's code opens what each release wrote."""

import json
import shutil
from datetime import datetime

import psycopg
import pytest
import time_machine

from dev.databases import create_empty_database, migrate_database
from shoalbook.account.deletion import process_deletions
from tests.releases.snapshots import (
    DUMP_NAME,
    MEDIA_NAME,
    RESPONSES_NAME,
    SNAPSHOTS_DIRECTORY,
    read_content,
)
from tests.support.auth import build_headers, sign_in_with_code
from tests.support.modules import run_module
from tests.support.sample_data import ADMIN_EMAIL


@pytest.fixture(params=sorted(SNAPSHOTS_DIRECTORY.glob("*.*.*")), ids=lambda path: path.name)
def snapshot_directory(request):
    return request.param


@pytest.fixture
def database_url(snapshot_directory):
    with create_empty_database() as url:
        with psycopg.connect(url) as connection:
            connection.execute((snapshot_directory / DUMP_NAME).read_text("utf-8"))
        migrate_database(url)
        yield url


def drop_new_fields(actual, expected):
    """A later release may add fields to a response."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {key: drop_new_fields(actual[key], expected[key]) for key in expected}
    if isinstance(actual, list) and isinstance(expected, list):
        return [drop_new_fields(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


def test_every_route_returns_what_the_release_returned(client, context, mailer, snapshot_directory):
    shutil.copytree(snapshot_directory / MEDIA_NAME, context.media_store.directory)
    responses = json.loads((snapshot_directory / RESPONSES_NAME).read_bytes())
    expected = responses["contentByUrl"]

    with time_machine.travel(datetime.fromisoformat(responses["time"])):
        headers = build_headers(sign_in_with_code(client, mailer, ADMIN_EMAIL)["token"])
        actual = {url: read_content(client.get(url, headers=headers)) for url in expected}

    assert drop_new_fields(actual, expected) == expected


def test_pending_deletion_is_carried_out(context):
    assert process_deletions(context.session_factory, context.media_store) == 1


def test_migrated_schema_matches_the_models(database_url):
    exit_code, output = run_module("alembic", "check", environment={"DATABASE_URL": database_url})
    assert exit_code == 0, output
