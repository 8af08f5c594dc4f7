from uuid import uuid4


def build_report(**overrides):
    return {
        "id": str(uuid4()),
        "category": "illegal_gear",
        "observedAt": "2026-06-14T06:30:00Z",
        "lat": 34.05,
        "lng": -119.55,
        "description": "An unmarked gillnet across the cove.",
        "photoKeys": [],
        **overrides,
    }


def post_report(client, user, **overrides):
    return client.post("/reports", headers=user.headers, json=build_report(**overrides))


def send_report(client, user, **overrides):
    """Return the reference code of a new report."""
    response = post_report(client, user, **overrides)
    assert response.status_code == 200, response.text
    return response.json()["refCode"]


def list_reports(client, admin, **params):
    response = client.get("/admin/reports", headers=admin.headers, params=params)
    assert response.status_code == 200, response.text
    return response.json()["reports"]
