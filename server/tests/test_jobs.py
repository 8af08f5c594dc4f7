import pytest

from shoalbook.auth.models import AuthSession, EmailCode
from shoalbook.jobs import create_celery
from shoalbook.media.models import Media
from tests.support.auth import post_code_request, verify_code
from tests.support.clock import shift_time
from tests.support.database import count_rows
from tests.support.media import upload_photo


@pytest.fixture
def celery(context):
    return create_celery(settings=context.settings, broker_url="memory://")


def test_every_sweep_is_scheduled(celery):
    sweep_names = {name for name in celery.tasks if not name.startswith("celery.")}
    assert {entry["task"] for entry in celery.conf.beat_schedule.values()} == sweep_names


@pytest.mark.parametrize(("minutes", "row_count"), [(9, 1), (10, 0)])
def test_sweep_removes_a_code_once_it_expires(client, context, celery, minutes, row_count):
    post_code_request(client)
    with shift_time(minutes=minutes):
        celery.tasks["sweep_credentials"]()
    assert count_rows(context, EmailCode) == row_count


def test_sweep_keeps_a_lock_whose_code_has_expired(client, celery):
    post_code_request(client)
    for _ in range(5):
        verify_code(client, "wrong")
    with shift_time(minutes=12):
        celery.tasks["sweep_credentials"]()
        assert post_code_request(client).json()["code"] == "email_locked"


@pytest.mark.parametrize(("days", "row_count"), [(89, 1), (90, 0)])
def test_sweep_removes_a_session_once_it_expires(context, user, celery, days, row_count):
    with shift_time(days=days):
        celery.tasks["sweep_credentials"]()
    assert count_rows(context, AuthSession) == row_count


def test_sweep_removes_orphaned_media(client, context, user, celery):
    upload_photo(client, user)
    celery.tasks["sweep_media"]()
    with shift_time(days=31):
        celery.tasks["sweep_media"]()
    assert count_rows(context, Media) == 0
