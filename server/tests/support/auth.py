import re

import jwt

EMAIL = "marisol@example.org"


def read_latest_code(mailer):
    return re.search(r"\d{6}", mailer.sent_mail[-1].body)[0]


def post_code_request(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def request_code(client, mailer, email=EMAIL):
    response = post_code_request(client, email)
    assert response.status_code == 204, response.text
    return read_latest_code(mailer)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in_with_code(client, mailer, email=EMAIL):
    response = verify_code(client, request_code(client, mailer, email), email)
    assert response.status_code == 200, response.text
    return response.json()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})
