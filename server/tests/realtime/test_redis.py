from tests.support.community import create_post, like_post
from tests.support.reports import post_report
from tests.support.servers import run_redis


def test_event_reaches_a_socket_of_another_process(api_pair, connect_socket, user):
    first_api, second_api = api_pair
    socket = connect_socket(second_api, user.token)

    post = create_post(first_api, user)

    assert socket.receive_event() == ("post:new", {"postId": post["id"], "authorId": str(user.id)})


def test_sign_out_disconnects_a_socket_of_another_process_before_the_next_event(
    api_pair, connect_socket, sign_in, user
):
    first_api, second_api = api_pair
    socket = connect_socket(second_api, user.token)

    first_api.post("/auth/sign-out", headers=user.headers).raise_for_status()
    create_post(first_api, sign_in())

    assert socket.receive_event() == ("disconnect", "server disconnect")


def test_report_limit_is_shared_across_processes(api_pair, user):
    responses = [post_report(api, user) for api in api_pair * 3]

    assert [response.is_success for response in responses[:5]] == [True] * 5
    assert responses[5].status_code == 429


def test_like_succeeds_and_reaches_local_sockets_while_redis_is_down(
    open_api, connect_socket, user
):
    with run_redis() as redis, open_api(redis.url) as api:
        socket = connect_socket(api, user.token)
        post = create_post(api, user)
        socket.receive_event()
        redis.stop()

        response = like_post(api, user, post)

        assert response.status_code == 200
        assert socket.receive_event() == ("post:like", {"postId": post["id"], "likeCount": 1})
