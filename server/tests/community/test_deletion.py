from shoalbook.community.erasure import erase_user_activity
from tests.support.community import (
    create_comment,
    create_post,
    like_post,
    list_comments,
    list_posts,
)
from tests.support.media import upload_photo


def request_deletion(client, user):
    assert client.post("/me/deletion", headers=user.headers).status_code == 202


def test_deletion_request_hides_posts_and_their_photos(client, user, author):
    key = upload_photo(client, author, "post")
    create_post(client, author, photoKey=key)

    request_deletion(client, author)

    assert list_posts(client, user) == []
    assert client.get(f"/media/{key}", headers=user.headers).status_code == 404


def test_deletion_request_hides_comments(client, user, author, post):
    create_comment(client, user, post)

    request_deletion(client, user)

    assert list_comments(client, author, post) == []


def test_repeated_erasure_leaves_only_other_users_activity(client, context, user, author, post):
    create_post(client, user)
    for participant in (user, author):
        like_post(client, participant, post)
        create_comment(client, participant, post)

    for _ in range(2):
        with context.session_factory.begin() as session:
            erase_user_activity(session, user_id=user.id)

    assert list_posts(client, author) == [
        {**post, "likeCount": 1, "commentCount": 1, "isLiked": True}
    ]
