import json

import pytest

from shoalbook.body_limits import MAX_JSON_DEPTH, MEGABYTE, measure_json_depth

JSON_HEADERS = {"Content-Type": "application/json"}


def post_json_bytes(client, content):
    return client.post("/auth/code", headers=JSON_HEADERS, content=content)


def test_json_of_8_mb_is_accepted(client):
    content = b'{"email": "a@example.org"}'.ljust(8 * MEGABYTE)
    assert post_json_bytes(client, content).status_code == 204


def test_json_over_8_mb_is_refused(client):
    response = post_json_bytes(client, b" " * (8 * MEGABYTE + 1))
    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_chunked_body_over_the_limit_is_refused(client):
    response = post_json_bytes(client, (b" " * MEGABYTE for _ in range(9)))
    assert "content-length" not in response.request.headers
    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.mark.parametrize(("path", "megabytes"), [("/media", 10), ("/admin/zones/import", 50)])
def test_upload_routes_have_their_own_limit(client, path, megabytes):
    def upload_anonymously(size):
        return client.post(path, files={"file": ("upload", bytes(size))}).status_code

    assert upload_anonymously(megabytes * MEGABYTE) == 401
    assert upload_anonymously((megabytes + 1) * MEGABYTE) == 413


@pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 100_000])
def test_deeply_nested_json_is_refused(client, depth):
    assert post_json_bytes(client, b"[" * depth + b"]" * depth).json() == {
        "code": "validation_error",
        "message": f"The JSON body is nested deeper than {MAX_JSON_DEPTH}",
    }


@pytest.mark.parametrize("text", ["[[[", '"[[[', "\\", '\\"]]]'])
def test_brackets_inside_strings_add_no_depth(text):
    assert measure_json_depth(json.dumps([text, [text, [text]]]).encode()) == 3
