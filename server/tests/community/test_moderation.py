from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.community import (
    create_comment,
    create_post,
    get_post,
    hide_post,
    like_post,
    list_comments,
    list_posts,
    report_comment,
    report_post,
    send_comment,
)
from tests.support.media import upload_photo


def list_queue(client, admin, queue):
    return client.get(f"/admin/moderation/{queue}", headers=admin.headers).json()[queue]


def restore_content(client, admin, queue, content):
    return client.post(f"/admin/moderation/{queue}/{content['id']}/restore", headers=admin.headers)


def remove_content(client, admin, queue, content):
    return client.delete(f"/admin/moderation/{queue}/{content['id']}", headers=admin.headers)


@pytest.fixture
def reported_comment(client, user, author, post):
    comment = create_comment(client, author, post)
    report_comment(client, user, comment, "harassment")
    return comment


def test_three_reports_by_two_users_do_not_hide_a_post(client, sign_in, user, post):
    for reporter in (user, user, sign_in()):
        assert report_post(client, reporter, post).status_code == 204

    assert list_posts(client, user) == [post]


def test_concurrent_reports_by_three_users_hide_a_post(client, sign_in, user, post):
    reporters = [sign_in() for _ in range(3)]

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(lambda reporter: report_post(client, reporter, post), reporters))

    assert list_posts(client, user) == []


def test_resend_of_the_report_that_hid_a_post_succeeds(client, sign_in, post):
    reporters = hide_post(client, sign_in, post)

    assert report_post(client, reporters[-1], post).status_code == 204


def test_author_cannot_report_their_own_post(client, author, post):
    assert report_post(client, author, post).json()["code"] == "own_content"


@pytest.mark.parametrize("send_request", [get_post, like_post, send_comment])
def test_hidden_post_is_not_found(client, sign_in, user, post, send_request):
    hide_post(client, sign_in, post)

    assert send_request(client, user, post).status_code == 404


def test_photo_of_a_hidden_post_is_for_admins(client, sign_in, user, author, admin):
    key = upload_photo(client, author, "post")
    hide_post(client, sign_in, create_post(client, author, photoKey=key))

    assert client.get(f"/media/{key}", headers=user.headers).status_code == 404
    assert client.get(f"/media/{key}", headers=admin.headers).status_code == 200


def test_photo_of_a_hidden_post_is_hidden_from_its_author(client, sign_in, author):
    key = upload_photo(client, author, "post")
    hide_post(client, sign_in, create_post(client, author, photoKey=key))

    assert client.get(f"/media/{key}", headers=author.headers).status_code == 404


def test_photo_of_a_hidden_post_stays_in_the_export_of_its_author(client, sign_in, author):
    key = upload_photo(client, author, "post")
    hide_post(client, sign_in, create_post(client, author, photoKey=key))

    archive = ZipFile(BytesIO(client.get("/me/export", headers=author.headers).content))

    assert f"photos/{key}.jpg" in archive.namelist()


def test_queue_lists_hidden_posts_with_their_reasons(client, sign_in, user, admin, post):
    create_post(client, user)
    hide_post(client, sign_in, post)

    [hidden_post] = list_queue(client, admin, "posts")

    assert hidden_post["id"] == post["id"]
    assert hidden_post["reports"] == [{"reason": "spam", "count": 3}]


def test_restored_post_is_not_hidden_by_the_same_reporters(client, sign_in, user, admin, post):
    reporters = hide_post(client, sign_in, post)
    restore_content(client, admin, "posts", post)

    for reporter in [*reporters, user]:
        report_post(client, reporter, post)

    assert list_posts(client, user) == [post]


def test_restored_post_is_hidden_by_three_new_reporters(client, sign_in, user, admin, post):
    hide_post(client, sign_in, post)
    restore_content(client, admin, "posts", post)

    hide_post(client, sign_in, post)

    assert list_posts(client, user) == []


def test_removed_post_is_gone(client, sign_in, admin, post):
    hide_post(client, sign_in, post)

    assert remove_content(client, admin, "posts", post).status_code == 204
    assert list_queue(client, admin, "posts") == list_posts(client, admin) == []


def test_post_that_is_not_hidden_cannot_be_removed(client, admin, post):
    assert remove_content(client, admin, "posts", post).status_code == 404


def test_queue_lists_reported_comments(client, user, admin, post, reported_comment):
    create_comment(client, user, post)

    assert list_queue(client, admin, "comments") == [
        {**reported_comment, "reports": [{"reason": "harassment", "count": 1}]}
    ]


def test_restored_comment_is_not_queued_by_the_same_reporter(client, user, admin, reported_comment):
    restore_content(client, admin, "comments", reported_comment)

    assert report_comment(client, user, reported_comment).status_code == 204
    assert list_queue(client, admin, "comments") == []


def test_removed_comment_is_gone(client, admin, post, reported_comment):
    remove_content(client, admin, "comments", reported_comment)

    assert list_comments(client, admin, post) == []


@pytest.mark.parametrize("queue", ["posts", "comments"])
def test_member_cannot_moderate(client, user, post, queue):
    assert client.get(f"/admin/moderation/{queue}", headers=user.headers).status_code == 403
    assert restore_content(client, user, queue, post).status_code == 403
    assert remove_content(client, user, queue, post).status_code == 403
