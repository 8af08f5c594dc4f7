import json

import pytest
from shapely.geometry import shape


def create_upload(document):
    content = document if isinstance(document, bytes) else json.dumps(document).encode()
    return {"file": ("Outer Reef.geojson", content)}


@pytest.fixture
def import_file(client, admin):
    def post_import(document, *, caller=admin, **fields):
        form = {"nameProperty": "name", "defaultType": "no_take", **fields}
        return client.post(
            "/admin/zones/import", files=create_upload(document), data=form, headers=caller.headers
        )

    return post_import


@pytest.fixture
def inspect_file(client, admin):
    return lambda document: client.post(
        "/admin/zones/import/inspection", files=create_upload(document), headers=admin.headers
    )


@pytest.fixture
def get_changes(client, user):
    return lambda **params: client.get("/zones", params=params, headers=user.headers).json()


@pytest.fixture
def import_shape(import_file, get_changes):
    """Return a function that imports a file of one zone and returns the shape that is served."""

    def import_and_get_shape(document):
        response = import_file(document)
        assert response.status_code == 200, response.text
        [zone] = get_changes()["zones"]
        return shape(zone["geometry"])

    return import_and_get_shape


@pytest.fixture
def update_zone(client, admin):
    def put_zone(zone_id, *, caller=admin, **fields):
        body = {
            "name": "Reserve",
            "type": "no_take",
            "rules": [],
            "seasonStart": None,
            "seasonEnd": None,
            "isAnnual": False,
            "speciesLimits": [],
            **fields,
        }
        return client.put(f"/admin/zones/{zone_id}", json=body, headers=caller.headers)

    return put_zone
