"""The SQL that docs/deployment.md gives for the end of a restore."""

import re
import subprocess

import pytest

from dev.processes import SERVER_DIRECTORY
from shoalbook.account.deletion import process_deletions
from shoalbook.account.models import hash_user_id
from tests.support.entries import build_entry, pull_page, push_entry
from tests.support.errors import get_error
from tests.support.servers import find_postgres_program

MANUAL_PATH = SERVER_DIRECTORY.parent / "docs" / "deployment.md"


@pytest.fixture
def finish_restore(context, tmp_path):
    def run_documented_steps(*, deleted_users=()):
        restore_section = MANUAL_PATH.read_text("utf-8").partition("### Restoring")[2]
        script = re.search(r"```sql\n(.*?)```", restore_section, re.DOTALL)[1]
        rows = [f"{hash_user_id(user.id)},2026-06-14T00:00:00Z\n" for user in deleted_users]
        (tmp_path / "deletions.csv").write_text("".join(rows))
        command = [find_postgres_program("psql"), "--no-psqlrc", "--set=ON_ERROR_STOP=1"]
        subprocess.run(
            [*command, context.settings.database_url],
            input=script,
            text=True,
            cwd=tmp_path,
            check=True,
        )
        process_deletions(context.session_factory, context.media_store)

    return run_documented_steps


def test_phone_with_a_cursor_from_before_the_restore_gets_new_entries(client, user, finish_restore):
    finish_restore()
    entry = build_entry()
    push_entry(client, user, entry)

    [pulled_entry] = pull_page(client, user, cursor="5000")["entries"]

    assert pulled_entry["id"] == entry["id"]


def test_only_the_saved_deletions_are_repeated(client, user, sign_in, finish_restore):
    deleted_user = sign_in()

    finish_restore(deleted_users=[deleted_user])

    assert get_error(client.get("/me", headers=deleted_user.headers)) == (401, "account_deleted")
    assert client.get("/me", headers=user.headers).status_code == 200
