from uuid import uuid4


def send_post(client, user, **fields):
    body = {"id": str(uuid4()), "body": "Gray whales off Anacapa", **fields}
    return client.post("/posts", headers=user.headers, json=body)


def create_post(client, user, **fields):
    response = send_post(client, user, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def send_comment(client, user, post, **fields):
    body = {"id": str(uuid4()), "body": "Saw them too", **fields}
    return client.post(f"/posts/{post['id']}/comments", headers=user.headers, json=body)


def create_comment(client, user, post, **fields):
    response = send_comment(client, user, post, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def get_post(client, user, post):
    return client.get(f"/posts/{post['id']}", headers=user.headers)


def list_posts(client, user):
    return client.get("/posts", headers=user.headers).json()["posts"]


def list_comments(client, user, post):
    return client.get(f"/posts/{post['id']}/comments", headers=user.headers).json()["comments"]


def like_post(client, user, post):
    return client.put(f"/posts/{post['id']}/like", headers=user.headers)


def unlike_post(client, user, post):
    return client.delete(f"/posts/{post['id']}/like", headers=user.headers)


def report_post(client, user, post, reason="spam"):
    path = f"/posts/{post['id']}/abuse-reports"
    return client.post(path, headers=user.headers, json={"reason": reason})


def report_comment(client, user, comment, reason="spam"):
    path = f"/comments/{comment['id']}/abuse-reports"
    return client.post(path, headers=user.headers, json={"reason": reason})


def hide_post(client, sign_in, post):
    """Report `post` as three new users, and return them."""
    reporters = [sign_in() for _ in range(3)]
    for reporter in reporters:
        assert report_post(client, reporter, post).status_code == 204
    return reporters


def block_user(client, user, blocked_user):
    return client.put(f"/me/blocks/{blocked_user.id}", headers=user.headers)
