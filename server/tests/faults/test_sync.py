from signal import SIGSTOP

from dev.processes import wait_until
from tests.faults.locks import block_writes
from tests.faults.phone import NO_ANSWER


def test_api_killed_in_a_transaction_loses_nothing(phone, api_server, database_url):
    with block_writes(database_url, "entries") as wait_for_writer:
        wait_for_writer()
        api_server.stop()
    api_server.start()
    phone.finish_syncing()

    assert phone.failures == {NO_ANSWER}
    assert phone.restore_diary() == phone.photo_keys_by_acknowledged_id


def test_postgres_crash_in_a_transaction_loses_nothing(phone, postgres, database_url):
    with block_writes(database_url, "entries") as wait_for_writer:
        wait_for_writer()
        postgres.stop()
    try:
        wait_until(lambda: phone.failures)
    finally:
        postgres.start()
    phone.finish_syncing()

    assert phone.failures == {(503, "unavailable")}
    assert phone.restore_diary() == phone.photo_keys_by_acknowledged_id


def test_diary_syncs_while_redis_is_down(phone, redis):
    redis.stop()
    phone.finish_syncing()

    assert phone.failures == set()
    assert phone.restore_diary() == phone.photo_keys_by_acknowledged_id


def test_diary_syncs_while_redis_hangs(phone, redis):
    redis.process.send_signal(SIGSTOP)
    phone.finish_syncing()

    assert phone.failures == set()
