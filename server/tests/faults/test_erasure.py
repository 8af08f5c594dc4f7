import pytest

from dev.processes import wait_until
from tests.faults.locks import block_writes, wait_for_backend_exit
from tests.support.community import create_post
from tests.support.database import find_columns_containing
from tests.support.entries import build_entry, push_entry
from tests.support.media import upload_photo
from tests.support.modules import run_module, start_module

COMMAND = ("shoalbook", "process-deletions")
CELERY = ("celery", "--app", "shoalbook.worker")
WORKER = (*CELERY, "worker", "--pool=solo")


@pytest.fixture
def deleted_user(client, user):
    push_entry(client, user, build_entry(photoKeys=[upload_photo(client, user)]))
    create_post(client, user, photoKey=upload_photo(client, user, "post"))
    client.post("/me/deletion", headers=user.headers).raise_for_status()
    return user


def kill_during_erasure(arguments, environment):
    """Kill the process after it has deleted the photo files and the posts, before its commit."""
    database_url = environment["DATABASE_URL"]
    with (
        block_writes(database_url, "rsvps") as wait_for_writer,
        start_module(*arguments, environment=environment) as process,
    ):
        backend_pid = wait_for_writer()
        process.kill()
    wait_for_backend_exit(database_url, backend_pid)


def queue_sweep(environment):
    assert run_module(*CELERY, "call", "sweep_deletions", environment=environment)[0] == 0


def find_traces(context, user):
    photo_paths = list(context.media_store.directory.rglob("*.jpg"))
    return find_columns_containing(context, str(user.id)) + photo_paths


def test_killed_command_completes_when_it_is_rerun(context, deleted_user, environment):
    kill_during_erasure(COMMAND, environment)
    assert "posts.user_id" in find_traces(context, deleted_user)

    assert run_module(*COMMAND, environment=environment) == (0, "Accounts erased: 1\n")
    assert find_traces(context, deleted_user) == []


def test_next_sweep_completes_the_erasure_of_a_killed_worker(context, deleted_user, environment):
    queue_sweep(environment)
    kill_during_erasure(WORKER, environment)
    assert "posts.user_id" in find_traces(context, deleted_user)

    queue_sweep(environment)
    with start_module(*WORKER, environment=environment):
        wait_until(lambda: not find_traces(context, deleted_user))


def test_worker_sweeps_again_after_a_redis_restart(client, context, redis, sign_in, environment):
    def delete_account():
        user = sign_in()
        client.post("/me/deletion", headers=user.headers).raise_for_status()
        queue_sweep(environment)
        wait_until(lambda: not find_traces(context, user))

    with start_module(*WORKER, environment=environment):
        delete_account()
        redis.stop()
        redis.start()
        delete_account()
