import pytest

from shoalbook.media.router import UPLOAD_LIMIT
from tests.support.clock import shift_time
from tests.support.errors import get_error
from tests.support.media import post_media


@pytest.fixture
def prolific_user(context, user):
    """A user who has uploaded 9,999 photos today."""
    for _ in range(9_999):
        context.local_rate_limiter.count_request(
            UPLOAD_LIMIT, scope="uploads", subject=str(user.id)
        )
    return user


def test_a_user_can_upload_10_000_photos_a_day(client, prolific_user):
    assert post_media(client, prolific_user).status_code == 200
    assert get_error(post_media(client, prolific_user)) == (429, "rate_limited")


def test_the_limit_ends_after_a_day(client, prolific_user):
    post_media(client, prolific_user)
    with shift_time(hours=25):
        assert post_media(client, prolific_user).status_code == 200


def test_the_limit_leaves_other_users_alone(client, prolific_user, sign_in):
    post_media(client, prolific_user)
    assert post_media(client, sign_in()).status_code == 200
