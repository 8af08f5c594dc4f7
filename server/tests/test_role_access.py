"""Who may call each admin and project route. Every resource belongs to `admin`'s organisation."""

import json
import re
from dataclasses import dataclass, field
from typing import NamedTuple

import pytest
from shapely import box
from shapely.geometry import mapping

from shoalbook.api import create_api
from tests.support.community import create_comment, create_post, hide_post, report_comment
from tests.support.events import build_event_body, create_event
from tests.support.projects import add_member, build_project, build_record, create_project
from tests.support.reports import list_reports, send_report
from tests.support.zones import create_zone


class Statuses(NamedTuple):
    """The expected status for each caller, named after the caller's fixture."""

    member: int
    project_member: int
    admin: int
    other_admin: int


@dataclass
class Route:
    operation: str
    statuses: Statuses
    request_options: dict = field(default_factory=dict)


def allow_any_admin(status=200):
    return Statuses(member=403, project_member=403, admin=status, other_admin=status)


def allow_own_admin(status=200):
    return Statuses(member=403, project_member=403, admin=status, other_admin=404)


ANY_USER = Statuses(member=200, project_member=200, admin=200, other_admin=200)
PROJECT_MEMBER = Statuses(member=403, project_member=200, admin=403, other_admin=403)

ZONE_FEATURE = {"type": "Feature", "properties": {}, "geometry": mapping(box(-120, 34, -119, 35))}
ZONE_COLLECTION = {"type": "FeatureCollection", "features": [ZONE_FEATURE]}
ZONE_FILES = {"file": ("reserve.geojson", json.dumps(ZONE_COLLECTION).encode())}
ZONE_BODY = {
    "name": "Scorpion",
    "type": "no_take",
    "rules": [],
    "seasonStart": None,
    "seasonEnd": None,
    "isAnnual": False,
    "speciesLimits": [],
}

ROUTES = [
    Route("GET /projects", ANY_USER),
    Route("GET /projects/{project_id}/records", PROJECT_MEMBER),
    Route("POST /projects/{project_id}/records", PROJECT_MEMBER, {"json": build_record()}),
    Route("GET /admin/events", allow_any_admin()),
    Route("POST /admin/events", allow_any_admin(201), {"json": build_event_body()}),
    Route("PUT /admin/events/{event_id}", allow_own_admin(), {"json": build_event_body()}),
    Route("POST /admin/events/{event_id}/cancel", allow_own_admin()),
    Route("GET /admin/events/{event_id}/attendees", allow_own_admin()),
    Route("GET /admin/moderation/posts", allow_any_admin()),
    Route("POST /admin/moderation/posts/{post_id}/restore", allow_any_admin(204)),
    Route("DELETE /admin/moderation/posts/{post_id}", allow_any_admin(204)),
    Route("GET /admin/moderation/comments", allow_any_admin()),
    Route("POST /admin/moderation/comments/{comment_id}/restore", allow_any_admin(204)),
    Route("DELETE /admin/moderation/comments/{comment_id}", allow_any_admin(204)),
    Route("GET /admin/projects", allow_any_admin()),
    Route("POST /admin/projects", allow_any_admin(201), {"json": build_project()}),
    Route("GET /admin/projects/{project_id}", allow_own_admin()),
    Route("PUT /admin/projects/{project_id}", allow_own_admin(), {"json": build_project()}),
    Route("POST /admin/projects/{project_id}/close", allow_own_admin()),
    Route("POST /admin/projects/{project_id}/reopen", allow_own_admin()),
    Route("GET /admin/projects/{project_id}/members", allow_own_admin()),
    Route(
        "POST /admin/projects/{project_id}/members",
        allow_own_admin(),
        {"json": {"email": "new@example.org"}},
    ),
    Route("DELETE /admin/projects/{project_id}/members/{member_id}", allow_own_admin(204)),
    Route("GET /admin/projects/{project_id}/records", allow_own_admin()),
    Route("GET /admin/projects/{project_id}/export", allow_own_admin()),
    Route("GET /admin/reports", allow_any_admin()),
    Route("GET /admin/reports/{report_id}", allow_any_admin()),
    Route("PATCH /admin/reports/{report_id}", allow_any_admin(), {"json": {"status": "closed"}}),
    Route("GET /admin/science/summary", allow_any_admin()),
    Route("GET /admin/science/archive", allow_any_admin()),
    Route("GET /admin/zones", allow_any_admin()),
    Route("POST /admin/zones/import/inspection", allow_any_admin(), {"files": ZONE_FILES}),
    Route(
        "POST /admin/zones/import",
        allow_any_admin(),
        {"files": ZONE_FILES, "data": {"defaultType": "general"}},
    ),
    Route("GET /admin/zones/{zone_id}", allow_own_admin()),
    Route("PUT /admin/zones/{zone_id}", allow_own_admin(), {"json": ZONE_BODY}),
    Route("DELETE /admin/zones/{zone_id}", allow_own_admin(204)),
]


@pytest.fixture
def project(client, admin):
    return create_project(client, admin)


@pytest.fixture
def member(sign_in):
    return sign_in()


@pytest.fixture
def project_member(client, admin, project, sign_in):
    user = sign_in()
    add_member(client, admin, project, user.email)
    return user


@pytest.fixture
def other_admin(sign_in):
    return sign_in(organisation="Reef Trust")


@pytest.fixture
def project_id(project):
    return project["id"]


@pytest.fixture
def member_id(client, admin, project):
    return add_member(client, admin, project, "diver@example.org")["id"]


@pytest.fixture
def event_id(client, admin):
    return create_event(client, admin)["id"]


@pytest.fixture
def post_id(client, user, sign_in):
    post = create_post(client, user)
    hide_post(client, sign_in, post)
    return post["id"]


@pytest.fixture
def comment_id(client, user, sign_in):
    comment = create_comment(client, user, create_post(client, user))
    report_comment(client, sign_in(), comment)
    return comment["id"]


@pytest.fixture
def report_id(client, user, admin):
    send_report(client, user)
    return list_reports(client, admin)[0]["id"]


@pytest.fixture
def zone_id(context, admin):
    return create_zone(context, org_id=admin.org_id).id


@pytest.fixture(params=ROUTES, ids=lambda route: route.operation)
def route(request):
    return request.param


@pytest.fixture
def call_route(request, client, route):
    """Return a function that calls `route`; each path parameter is the fixture of that name."""
    method, template = route.operation.split()
    path = re.sub(r"\{(\w+)\}", lambda match: str(request.getfixturevalue(match[1])), template)
    return lambda headers: client.request(method, path, headers=headers, **route.request_options)


@pytest.mark.parametrize("caller_name", Statuses._fields)
def test_the_route_answers_according_to_the_callers_role(request, route, call_route, caller_name):
    response = call_route(request.getfixturevalue(caller_name).headers)

    assert response.status_code == getattr(route.statuses, caller_name), response.text


def test_the_route_requires_a_token(call_route):
    assert call_route(headers={}).status_code == 401


def test_the_table_has_every_admin_and_project_route():
    operations = {
        f"{method.upper()} {path}"
        for path, path_item in create_api().openapi()["paths"].items()
        for method in path_item
        if path.startswith(("/admin", "/projects"))
    }

    assert {route.operation for route in ROUTES} == operations
