def test_health_is_ok_when_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_route_has_the_common_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}
