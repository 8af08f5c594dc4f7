import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import event, update

from shoalbook.community.models import Post
from shoalbook.community.router import POST_LIMIT
from tests.support.community import create_comment, create_post, get_post, list_posts, send_post
from tests.support.media import upload_photo


def get_page(client, user, **parameters):
    return client.get("/posts", headers=user.headers, params=parameters)


def test_post_carries_its_author_and_counts(client, user, author):
    post = create_post(client, author, body="  Kelp is back  ")

    assert list_posts(client, user) == [
        {
            "id": post["id"],
            "author": {"id": str(author.id), "displayName": "Tomas", "community": None},
            "body": "Kelp is back",
            "photoKey": None,
            "likeCount": 0,
            "commentCount": 0,
            "isLiked": False,
            "createdAt": post["createdAt"],
        }
    ]


def test_feed_is_newest_first(client, user, post):
    newer_post = create_post(client, user)

    assert list_posts(client, user) == [newer_post, post]


def test_new_post_does_not_shift_the_next_page(client, user, post):
    create_post(client, user)
    cursor = get_page(client, user, limit=1).json()["nextCursor"]
    create_post(client, user)

    page = get_page(client, user, limit=1, cursor=cursor).json()

    assert page == {"posts": [post], "nextCursor": None}


def test_pages_list_posts_of_one_instant_once_each(client, context, user):
    posts = [create_post(client, user) for _ in range(3)]
    with context.session_factory.begin() as session:
        session.execute(update(Post).values(created_at=posts[0]["createdAt"]))

    first_page = get_page(client, user, limit=2).json()
    second_page = get_page(client, user, limit=2, cursor=first_page["nextCursor"]).json()

    listed_ids = [post["id"] for post in first_page["posts"] + second_page["posts"]]
    assert sorted(listed_ids) == sorted(post["id"] for post in posts)


def test_query_count_does_not_depend_on_page_size(client, context, sign_in, user):
    for _ in range(10):
        create_comment(client, sign_in(), create_post(client, sign_in()))
    statements = []
    engine = context.session_factory.kw["bind"]
    event.listen(engine, "before_execute", lambda *arguments: statements.append(arguments))

    def count_queries(limit):
        statements.clear()
        assert len(get_page(client, user, limit=limit).json()["posts"]) == limit
        return len(statements)

    assert count_queries(10) == count_queries(1) > 0


@pytest.mark.parametrize("parameters", [{"cursor": "abc"}, {"limit": 0}, {"limit": 101}])
def test_invalid_page_is_refused(client, user, parameters):
    assert get_page(client, user, **parameters).status_code == 422


def test_largest_cursor_is_accepted(client, user, post):
    assert get_page(client, user, cursor=f"{'9' * 17}_{'f' * 32}").json()["posts"] == [post]


def test_body_of_1000_characters_is_accepted(client, user):
    assert create_post(client, user, body="🐋" * 1000)["body"] == "🐋" * 1000


@pytest.mark.parametrize("body", ["", "  \n", "a" * 1001, "a\x00", "\ud800"], ids=range(5))
def test_invalid_body_is_refused(client, user, body):
    response = client.post(
        "/posts",
        headers={**user.headers, "Content-Type": "application/json"},
        content=json.dumps({"id": str(uuid4()), "body": body}),
    )

    assert response.status_code == 422


def test_concurrent_resends_create_one_post(client, user):
    post_id = str(uuid4())

    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(lambda _: create_post(client, user, id=post_id), range(5)))

    assert responses == list_posts(client, user) * 5


def test_id_of_another_users_post_is_refused(client, user, post):
    assert send_post(client, user, id=post["id"]).json()["code"] == "id_conflict"


def test_post_over_the_rate_limit_is_not_stored(client, user):
    for _ in range(POST_LIMIT.amount):
        create_post(client, user)
    post = {"id": str(uuid4())}

    assert send_post(client, user, **post).status_code == 429
    assert get_post(client, user, post).status_code == 404


def test_author_deletes_a_post_with_comments(client, user, author, post):
    create_comment(client, user, post)

    assert client.delete(f"/posts/{post['id']}", headers=author.headers).status_code == 204
    assert list_posts(client, user) == []


def test_other_user_cannot_delete_a_post(client, user, post):
    assert client.delete(f"/posts/{post['id']}", headers=user.headers).status_code == 404
    assert list_posts(client, user) == [post]


def test_posted_photo_is_visible_to_other_users(client, user, author):
    key = upload_photo(client, author, "post")
    create_post(client, author, photoKey=key)

    assert client.get(f"/media/{key}", headers=user.headers).status_code == 200


def test_unposted_photo_is_private(client, user, author):
    key = upload_photo(client, author, "post")

    assert client.get(f"/media/{key}", headers=user.headers).status_code == 404


def test_photo_of_another_user_is_refused(client, user, author):
    key = upload_photo(client, author, "post")

    assert send_post(client, user, photoKey=key).json()["code"] == "photo_missing"


def test_photo_of_another_post_is_refused(client, user):
    key = upload_photo(client, user, "post")
    create_post(client, user, photoKey=key)

    assert send_post(client, user, photoKey=key).json()["code"] == "photo_in_use"
