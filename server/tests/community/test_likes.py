from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support.community import get_post, like_post, unlike_post


def test_repeated_like_counts_once(client, user, post):
    like_post(client, user, post)

    assert like_post(client, user, post).json() == {"likeCount": 1, "isLiked": True}


def test_repeated_unlike_removes_only_the_callers_like(client, user, author, post):
    like_post(client, author, post)
    like_post(client, user, post)
    unlike_post(client, user, post)

    assert unlike_post(client, user, post).json() == {"likeCount": 1, "isLiked": False}


def test_is_liked_is_per_caller(client, user, author, post):
    like_post(client, user, post)

    assert get_post(client, user, post).json()["isLiked"] is True
    assert get_post(client, author, post).json()["isLiked"] is False


def test_concurrent_likes_count_each_user_once(client, sign_in, user, post):
    users = [sign_in() for _ in range(10)]

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda liker: like_post(client, liker, post), users * 2))

    assert {response.status_code for response in responses} == {200}
    assert get_post(client, user, post).json()["likeCount"] == 10


def test_like_of_an_unknown_post_is_not_found(client, user):
    assert like_post(client, user, {"id": uuid4()}).status_code == 404
