from uuid import uuid4

from tests.support.community import create_comment, get_post, list_comments, send_comment


def test_comments_are_paged_oldest_first(client, user, post):
    comments = [create_comment(client, user, post) for _ in range(3)]
    path = f"/posts/{post['id']}/comments"

    first_page = client.get(path, headers=user.headers, params={"limit": 2}).json()
    cursor = first_page["nextCursor"]
    second_page = client.get(path, headers=user.headers, params={"cursor": cursor}).json()

    assert first_page["comments"] == comments[:2]
    assert second_page == {"comments": comments[2:], "nextCursor": None}


def test_comment_names_its_author_without_an_email(client, author, post):
    expected_author = {"id": str(author.id), "displayName": "Tomas", "community": None}

    assert create_comment(client, author, post)["author"] == expected_author


def test_resent_comment_counts_once(client, user, post):
    comment = create_comment(client, user, post)

    assert create_comment(client, user, post, id=comment["id"]) == comment
    assert get_post(client, user, post).json()["commentCount"] == 1


def test_id_of_another_users_comment_is_refused(client, user, author, post):
    comment = create_comment(client, author, post)

    assert send_comment(client, user, post, id=comment["id"]).json()["code"] == "id_conflict"


def test_comment_over_1000_characters_is_refused(client, user, post):
    assert send_comment(client, user, post, body="a" * 1001).status_code == 422


def test_comment_on_an_unknown_post_is_not_found(client, user):
    assert send_comment(client, user, {"id": uuid4()}).status_code == 404


def test_author_deletes_their_comment(client, user, post):
    comment = create_comment(client, user, post)

    assert client.delete(f"/comments/{comment['id']}", headers=user.headers).status_code == 204
    assert list_comments(client, user, post) == []


def test_other_user_cannot_delete_a_comment(client, user, author, post):
    comment = create_comment(client, user, post)

    assert client.delete(f"/comments/{comment['id']}", headers=author.headers).status_code == 404
    assert list_comments(client, user, post) == [comment]
