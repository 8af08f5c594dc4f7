import pytest
from sqlalchemy import update

from shoalbook.api import create_api
from shoalbook.auth.models import AuthSession
from shoalbook.clock import get_current_time
from shoalbook.community.router import POST_LIMIT
from tests.support.community import (
    create_comment,
    create_post,
    like_post,
    send_post,
    unlike_post,
)


def test_post_like_and_comment_arrive_live(api, connect_socket, sign_in, user):
    socket = connect_socket(api, user.token)
    author = sign_in()

    post = create_post(api, author)
    assert socket.receive_event() == (
        "post:new",
        {"postId": post["id"], "authorId": str(author.id)},
    )

    like_post(api, author, post)
    assert socket.receive_event() == ("post:like", {"postId": post["id"], "likeCount": 1})

    comment = create_comment(api, author, post)
    assert socket.receive_event() == (
        "comment:new",
        {"postId": post["id"], "commentId": comment["id"], "authorId": str(author.id)},
    )


def test_post_that_is_rolled_back_emits_nothing(api, connect_socket, user):
    socket = connect_socket(api, user.token)
    for _ in range(POST_LIMIT.amount):
        post = create_post(api, user)
        socket.receive_event()

    assert send_post(api, user).status_code == 429
    like_post(api, user, post)

    assert socket.receive_event()[0] == "post:like"


def test_resends_emit_nothing(api, connect_socket, user):
    socket = connect_socket(api, user.token)
    post = create_post(api, user)
    socket.receive_event()
    like_post(api, user, post)
    socket.receive_event()

    create_post(api, user, id=post["id"])
    like_post(api, user, post)
    unlike_post(api, user, post)

    assert socket.receive_event() == ("post:like", {"postId": post["id"], "likeCount": 0})


@pytest.mark.parametrize("token", [None, "not-a-token", 7, "\ud800"], ids=ascii)
def test_invalid_token_is_refused(api, connect_socket, token):
    assert connect_socket(api, token).refusal_code == "invalid_token"


def test_revoked_token_is_refused(api, connect_socket, user):
    api.post("/auth/sign-out", headers=user.headers).raise_for_status()

    assert connect_socket(api, user.token).refusal_code == "invalid_token"


def test_sign_out_disconnects_only_that_session(api, connect_socket, sign_in, user):
    second_session = sign_in(user.email)
    revoked_socket = connect_socket(api, user.token)
    remaining_socket = connect_socket(api, second_session.token)

    api.post("/auth/sign-out", headers=user.headers).raise_for_status()

    assert revoked_socket.receive_event() == ("disconnect", "server disconnect")
    create_post(api, second_session)
    assert remaining_socket.receive_event()[0] == "post:new"


def test_expiry_disconnects_only_that_session(api, connect_socket, context, sign_in, user):
    other_user = sign_in()
    remaining_socket = connect_socket(api, other_user.token)
    expired_socket = connect_socket(api, user.token)

    with context.session_factory.begin() as session:
        session.execute(
            update(AuthSession)
            .where(AuthSession.user_id == user.id)
            .values(expires_at=get_current_time())
        )

    assert expired_socket.receive_event() == ("disconnect", "server disconnect")
    create_post(api, other_user)
    assert remaining_socket.receive_event()[0] == "post:new"


def test_openapi_file_describes_the_payloads():
    schemas = create_api().openapi()["components"]["schemas"]

    assert {"PostNewEvent", "PostLikeEvent", "CommentNewEvent"} <= schemas.keys()
