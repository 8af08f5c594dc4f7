from concurrent.futures import ThreadPoolExecutor
from signal import SIGSTOP

from redis import Redis

from tests.faults.locks import block_writes
from tests.support.auth import post_code_request
from tests.support.community import list_posts, send_post
from tests.support.errors import get_error
from tests.support.media import upload_photo
from tests.support.reports import build_report, list_reports, post_report, send_report

UNAVAILABLE = (503, "unavailable")


def test_report_that_redis_fails_under_is_stored_once_by_its_retry(
    api, redis, database_url, user, admin
):
    earlier_code = send_report(api, user)
    report = build_report()
    with (
        ThreadPoolExecutor(1) as executor,
        block_writes(database_url, "reports") as wait_for_writer,
    ):
        interrupted_request = executor.submit(post_report, api, user, **report)
        wait_for_writer()
        redis.stop()
    redis.start()
    retried_code = send_report(api, user, **report)

    assert get_error(interrupted_request.result()) == UNAVAILABLE
    stored_codes = [stored["refCode"] for stored in list_reports(api, admin)]
    assert sorted(stored_codes) == sorted([earlier_code, retried_code])


def test_post_refused_without_redis_is_not_published(api, redis, user):
    redis.stop()

    assert get_error(send_post(api, user)) == UNAVAILABLE
    assert list_posts(api, user) == []


def test_request_times_out_while_redis_hangs(api, redis):
    redis.process.send_signal(SIGSTOP)

    assert get_error(post_code_request(api)) == UNAVAILABLE


def test_api_started_without_redis_recovers_with_it(api_server, api, redis):
    api_server.stop()
    redis.stop()
    api_server.start()
    assert get_error(post_code_request(api)) == UNAVAILABLE

    redis.start()

    assert post_code_request(api).status_code == 204


def test_photo_upload_stores_nothing_in_redis(api, redis, user):
    upload_photo(api, user, "report")

    with Redis.from_url(redis.url) as connection:
        assert connection.keys() == []
