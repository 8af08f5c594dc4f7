from uuid import uuid4

DEPTH_FIELD = {"key": "depth", "label": "Depth", "type": "number", "required": True, "unit": "m"}
NOTE_FIELD = {"key": "note", "label": "Note", "type": "text"}
SEABED_FIELD = {"key": "seabed", "label": "Seabed", "type": "choice", "choices": ["Rock", "Sand"]}
PHOTO_FIELD = {"key": "photo", "label": "Photo", "type": "photo"}
END_FIELD = {"key": "end", "label": "End", "type": "location"}
ALL_FIELDS = [DEPTH_FIELD, NOTE_FIELD, SEABED_FIELD, PHOTO_FIELD, END_FIELD]


def build_project(**overrides):
    return {"name": "Kelp Watch", "description": "Monthly dives", "fields": ALL_FIELDS, **overrides}


def create_project(client, admin, *, members=(), **overrides):
    response = client.post(
        "/admin/projects", headers=admin.headers, json=build_project(**overrides)
    )
    assert response.status_code == 201, response.text
    project = response.json()
    for member in members:
        add_member(client, admin, project, member.email)
    return project


def update_project(client, admin, project, **overrides):
    response = client.put(
        f"/admin/projects/{project['id']}", headers=admin.headers, json=build_project(**overrides)
    )
    assert response.status_code == 200, response.text
    return response.json()


def close_project(client, admin, project):
    client.post(f"/admin/projects/{project['id']}/close", headers=admin.headers).raise_for_status()


def add_member(client, admin, project, email):
    response = client.post(
        f"/admin/projects/{project['id']}/members", headers=admin.headers, json={"email": email}
    )
    assert response.status_code == 200, response.text
    return response.json()


def remove_member(client, admin, project, email):
    path = f"/admin/projects/{project['id']}/members"
    members = client.get(path, headers=admin.headers).json()["members"]
    [member_id] = [member["id"] for member in members if member["email"] == email]
    client.delete(f"{path}/{member_id}", headers=admin.headers).raise_for_status()


def build_record(**overrides):
    return {
        "id": str(uuid4()),
        "fieldsVersion": 1,
        "values": {"depth": 12.5},
        "lat": 34.01,
        "lng": -119.4,
        "recordedAt": "2026-06-14T17:30:00Z",
        **overrides,
    }


def post_record(client, user, project, **overrides):
    return client.post(
        f"/projects/{project['id']}/records", headers=user.headers, json=build_record(**overrides)
    )


def create_record(client, user, project, **overrides):
    response = post_record(client, user, project, **overrides)
    assert response.status_code == 200, response.text
    return response.json()
