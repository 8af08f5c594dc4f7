from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete, select

from dev.processes import wait_until
from shoalbook.account.deletion import ErasureError, process_deletions
from shoalbook.account.models import DeletionRequest
from shoalbook.community.models import Post
from shoalbook.events.models import Event
from shoalbook.models import metadata
from shoalbook.users.models import User
from tests.support.auth import build_headers, sign_in_with_code
from tests.support.database import find_columns_containing
from tests.support.entries import build_entry
from tests.support.media import upload_photo
from tests.support.modules import run_module, start_module


def request_deletion(client, user):
    assert client.post("/me/deletion", headers=user.headers).status_code == 202


def list_requests(context):
    with context.session_factory() as session:
        rows = session.execute(select(DeletionRequest.status, DeletionRequest.user_id))
        return [tuple(row) for row in rows]


def run_sweep(context):
    return process_deletions(context.session_factory, context.media_store)


def list_media_files(context):
    return [path for path in context.media_store.directory.rglob("*") if path.is_file()]


def test_fixture_fills_every_column_that_refers_to_users(context, active_user):
    expected = {
        str(key.parent)
        for table in metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table.name == "users"
    }
    filled_columns = set(find_columns_containing(context, str(active_user.id)))
    assert expected - filled_columns == {"deletion_requests.user_id"}


def test_request_is_pending(client, context, user):
    request_deletion(client, user)
    assert list_requests(context) == [("pending", user.id)]


def test_second_phone_cannot_upload_after_the_request(client, user, sign_in):
    second_phone = sign_in(user.email)
    request_deletion(client, user)
    body = {"entries": [build_entry()]}
    response = client.post("/sync/entries", headers=second_phone.headers, json=body)
    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_token_still_reports_the_deletion_after_the_erasure(client, context, user):
    request_deletion(client, user)
    run_sweep(context)
    assert client.get("/me", headers=user.headers).json()["code"] == "account_deleted"


def test_token_of_an_account_that_a_restore_lost_does_not_report_a_deletion(client, context, user):
    with context.session_factory.begin() as session:
        session.execute(delete(User))
    assert client.get("/me", headers=user.headers).json()["code"] == "invalid_token"


def test_request_disconnects_every_session(client, user, sign_in, disconnected_session_ids):
    second_phone = sign_in(user.email)
    request_deletion(client, user)
    assert set(disconnected_session_ids) == {user.session_id, second_phone.session_id}


def test_request_removes_the_email_at_once(client, context, active_user):
    request_deletion(client, active_user)
    assert find_columns_containing(context, active_user.email) == []


def test_request_hides_posts_at_once(client, active_user, user):
    assert "Calm at dawn" in client.get("/posts", headers=user.headers).text
    request_deletion(client, active_user)
    assert "Calm at dawn" not in client.get("/posts", headers=user.headers).text


def test_same_email_gets_an_empty_account_that_the_sweep_keeps(
    client, context, mailer, active_user
):
    request_deletion(client, active_user)
    headers = build_headers(sign_in_with_code(client, mailer, active_user.email)["token"])
    assert client.get("/sync/entries", headers=headers).json()["entries"] == []
    run_sweep(context)
    assert client.get("/me", headers=headers).json()["displayName"] == ""


def test_celery_worker_leaves_no_trace_of_the_user(
    client, context, active_user, storage_environment
):
    assert len(list_media_files(context)) == 2
    request_deletion(client, active_user)
    environment = {**storage_environment, "SWEEP_INTERVAL_SECONDS": "1"}
    with start_module("dev.worker", environment=environment):
        wait_until(lambda: list_requests(context) == [("done", None)])
    for identifier in (str(active_user.id), active_user.id.hex, active_user.email):
        assert find_columns_containing(context, identifier) == []
    assert list_media_files(context) == []


def test_command_runs_the_same_erasure(client, context, user, storage_environment):
    request_deletion(client, user)
    result = run_module("shoalbook", "process-deletions", environment=storage_environment)
    assert result == (0, "Accounts erased: 1\n")
    assert list_requests(context) == [("done", None)]


def test_erasure_recounts_likes_and_rsvps(client, context, active_user):
    request_deletion(client, active_user)
    run_sweep(context)
    with context.session_factory() as session:
        assert session.scalars(select(Post.like_count)).all() == [1]
        assert session.scalars(select(Event.rsvp_count)).all() == [1]


def test_erasure_keeps_report_photos_and_those_of_others(client, context, user, neighbour):
    keys = {upload_photo(client, user, "report"), upload_photo(client, neighbour)}
    request_deletion(client, user)
    run_sweep(context)
    assert {path.stem for path in list_media_files(context)} == keys


def test_concurrent_sweeps_erase_each_account_once(client, context, sign_in):
    for _ in range(6):
        request_deletion(client, sign_in())
    with ThreadPoolExecutor(3) as executor:
        assert sum(executor.map(run_sweep, [context] * 3)) == 6


def test_interrupted_erasure_completes_on_the_next_run(client, context, active_user, monkeypatch):
    request_deletion(client, active_user)
    delete_file = context.media_store.delete_file

    def delete_file_and_exit(key):
        delete_file(key)
        raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(context.media_store, "delete_file", delete_file_and_exit)
        with pytest.raises(SystemExit):
            run_sweep(context)
    assert list_requests(context) == [("pending", active_user.id)]
    run_sweep(context)
    assert (list_requests(context), list_media_files(context)) == ([("done", None)], [])


def test_failing_erasure_blocks_no_other(client, context, user, neighbour):
    undeletable_path = context.media_store.get_path(upload_photo(client, user))
    undeletable_path.unlink()
    undeletable_path.mkdir()
    request_deletion(client, user)
    request_deletion(client, neighbour)
    with pytest.raises(ErasureError):
        run_sweep(context)
    assert set(list_requests(context)) == {("pending", user.id), ("done", None)}
