import re
from uuid import uuid4

import jwt
import pytest

from shoalbook.api import create_api
from tests.support.auth import build_headers, read_claims
from tests.support.clock import shift_time

PUBLIC_OPERATIONS = {
    ("get", "/health"),
    ("get", "/operator"),
    ("get", "/reports/{}"),
    ("post", "/auth/code"),
    ("post", "/auth/verify"),
}


def find_operations_that_accept(client, headers):
    operations = {
        (method, re.sub(r"\{\w+\}", "{}", path))
        for path, path_item in create_api().openapi()["paths"].items()
        for method in path_item
    }
    assert operations > PUBLIC_OPERATIONS
    return [
        (method, path)
        for method, path in operations - PUBLIC_OPERATIONS
        if client.request(method, path.replace("{}", uuid4().hex), headers=headers).status_code
        != 401
    ]


def test_private_routes_refuse_a_missing_token(client):
    assert find_operations_that_accept(client, {}) == []


def test_private_routes_refuse_an_expired_token(client, admin):
    with shift_time(days=91):
        assert find_operations_that_accept(client, admin.headers) == []


def test_private_routes_refuse_a_revoked_token(client, admin):
    client.post("/auth/sign-out", headers=admin.headers)
    assert find_operations_that_accept(client, admin.headers) == []


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_private_routes_refuse_a_forged_token(client, admin, key, algorithm):
    claims = read_claims(admin.token)
    headers = build_headers(jwt.encode(claims, key, algorithm))
    assert find_operations_that_accept(client, headers) == []


def test_refreshed_token_outlives_the_original(client, user):
    with shift_time(days=60):
        token = client.post("/auth/refresh", headers=user.headers).json()["token"]
    with shift_time(days=120):
        assert client.get("/me", headers=build_headers(token)).status_code == 200


def test_original_token_survives_a_refresh_whose_reply_is_lost(client, user):
    client.post("/auth/refresh", headers=user.headers)
    assert client.get("/me", headers=user.headers).status_code == 200


def test_sign_out_revokes_every_token_of_the_session(client, user):
    with shift_time(minutes=1):
        token = client.post("/auth/refresh", headers=user.headers).json()["token"]
    client.post("/auth/sign-out", headers=build_headers(token))
    assert client.get("/me", headers=user.headers).json()["code"] == "invalid_token"


def test_sign_out_keeps_other_phones_signed_in(client, user, sign_in):
    second_phone = sign_in(user.email)
    client.post("/auth/sign-out", headers=user.headers)
    assert client.get("/me", headers=second_phone.headers).status_code == 200


def test_sign_out_disconnects_the_sockets_of_the_session(client, user, disconnected_session_ids):
    client.post("/auth/sign-out", headers=user.headers)
    assert disconnected_session_ids == [user.session_id]
