from uuid import uuid4

from tests.support.community import (
    block_user,
    create_comment,
    create_post,
    get_post,
    list_comments,
    list_posts,
)


def test_block_hides_posts_from_the_blocker_only(client, sign_in, user, author, post):
    block_user(client, user, author)

    assert list_posts(client, user) == []
    assert get_post(client, user, post).status_code == 404
    assert list_posts(client, sign_in()) == [post]


def test_block_hides_comments_and_leaves_them_uncounted(client, user, author):
    post = create_post(client, user)
    create_comment(client, author, post)

    block_user(client, user, author)

    assert list_comments(client, user, post) == []
    assert get_post(client, user, post).json()["commentCount"] == 0


def test_user_blocked_twice_is_listed_once(client, user, author, post):
    block_user(client, user, author)

    assert block_user(client, user, author).status_code == 204
    assert client.get("/me/blocks", headers=user.headers).json() == {"users": [post["author"]]}


def test_unblock_shows_posts_again(client, user, author, post):
    block_user(client, user, author)

    client.delete(f"/me/blocks/{author.id}", headers=user.headers)

    assert list_posts(client, user) == [post]


def test_user_cannot_block_themselves(client, user):
    assert block_user(client, user, user).json()["code"] == "own_account"


def test_block_of_an_unknown_user_is_not_found(client, user):
    assert client.put(f"/me/blocks/{uuid4()}", headers=user.headers).status_code == 404


def test_block_over_the_limit_is_refused(client, monkeypatch, sign_in, user, author):
    monkeypatch.setattr("shoalbook.community.blocks.MAX_BLOCKED_USERS", 1)
    block_user(client, user, author)

    assert block_user(client, user, sign_in()).json()["code"] == "too_many_blocks"
