from concurrent.futures import ThreadPoolExecutor

import pytest

from shoalbook.projects import members, service
from tests.support.projects import (
    DEPTH_FIELD,
    NOTE_FIELD,
    SEABED_FIELD,
    add_member,
    build_project,
    close_project,
    create_project,
    create_record,
    remove_member,
    update_project,
)


def list_projects(client, user, path="/projects"):
    return client.get(path, headers=user.headers).json()["projects"]


def post_project(client, admin, **overrides):
    return client.post("/admin/projects", headers=admin.headers, json=build_project(**overrides))


def test_a_member_sees_the_project_with_its_current_fields(client, admin, user, project):
    update_project(client, admin, project, fields=[DEPTH_FIELD])

    assert list_projects(client, user) == [
        {
            "id": project["id"],
            "orgId": str(admin.org_id),
            "organisationName": "Channel Coast Alliance",
            "name": "Kelp Watch",
            "description": "Monthly dives",
            "active": True,
            "fields": [{**DEPTH_FIELD, "choices": None}],
            "fieldsVersion": 2,
        }
    ]


@pytest.mark.usefixtures("project")
def test_a_non_member_sees_no_project(client, sign_in):
    assert list_projects(client, sign_in()) == []


def test_a_closed_project_is_listed_last(client, admin, user, project):
    create_project(client, admin, members=[user], name="Lobster Logbook")
    close_project(client, admin, project)

    assert [listed["active"] for listed in list_projects(client, user)] == [True, False]


@pytest.mark.usefixtures("project")
def test_an_admin_does_not_see_another_organisations_projects(client, sign_in):
    assert list_projects(client, sign_in(organisation="Reef Trust"), "/admin/projects") == []


def test_an_admin_cannot_create_a_project_for_another_organisation(client, admin, sign_in):
    other_admin = sign_in(organisation="Reef Trust")

    assert post_project(client, other_admin, orgId=str(admin.org_id)).status_code == 403


def test_the_admin_list_counts_members_and_records(client, admin, user, project):
    create_project(client, admin, name="Lobster Logbook")
    add_member(client, admin, project, "new@example.org")
    for _ in range(3):
        create_record(client, user, project)

    projects = list_projects(client, admin, "/admin/projects")

    assert [(item["memberCount"], item["recordCount"]) for item in projects] == [(2, 3), (0, 0)]


def test_renaming_keeps_the_fields_version(client, admin, project):
    updated = update_project(client, admin, project, name="Kelp Count", fields=project["fields"])

    assert (updated["name"], updated["fieldsVersion"]) == ("Kelp Count", 1)


def test_concurrent_edits_get_consecutive_versions(client, admin, project):
    def relabel_field(number):
        fields = [{**NOTE_FIELD, "label": f"Note {number}"}]
        return update_project(client, admin, project, fields=fields)["fieldsVersion"]

    with ThreadPoolExecutor(6) as executor:
        assert sorted(executor.map(relabel_field, range(6))) == [2, 3, 4, 5, 6, 7]


@pytest.mark.parametrize(
    "fields",
    [
        [],
        [NOTE_FIELD, NOTE_FIELD],
        [{**NOTE_FIELD, "label": " "}],
        [{**NOTE_FIELD, "unit": "m"}],
        [{**NOTE_FIELD, "choices": ["Rock"]}],
        [{**SEABED_FIELD, "choices": []}],
        [{**SEABED_FIELD, "choices": ["Rock", "Rock "]}],
        [{**NOTE_FIELD, "key": f"note{number}"} for number in range(51)],
    ],
)
def test_invalid_field_definitions_are_refused(client, admin, fields):
    assert post_project(client, admin, fields=fields).json()["code"] == "validation_error"


@pytest.mark.usefixtures("project")
def test_the_number_of_projects_is_limited(client, admin, monkeypatch):
    monkeypatch.setattr(service, "MAX_PROJECTS_PER_ORGANISATION", 1)

    assert post_project(client, admin).json()["code"] == "project_limit_reached"


def test_a_member_added_before_first_sign_in_sees_the_project(client, admin, project, sign_in):
    add_member(client, admin, project, "New.Diver@Example.org")

    [listed] = list_projects(client, sign_in("new.diver@example.org"))
    assert listed["id"] == project["id"]


def test_adding_a_member_reveals_nothing_of_an_existing_account(client, admin, project, sign_in):
    existing_user = sign_in()

    member = add_member(client, admin, project, existing_user.email)

    assert member.keys() == {"id", "email"}
    assert member["id"] != str(existing_user.id)


def test_adding_a_member_is_idempotent(client, admin, project):
    member = add_member(client, admin, project, "new@example.org")

    assert add_member(client, admin, project, "new@example.org") == member


def test_the_number_of_members_is_limited(client, admin, project, monkeypatch):
    monkeypatch.setattr(members, "MAX_MEMBER_COUNT", 1)

    response = client.post(
        f"/admin/projects/{project['id']}/members",
        headers=admin.headers,
        json={"email": "new@example.org"},
    )

    assert response.json()["code"] == "member_limit_reached"


def test_a_membership_cannot_be_removed_through_another_project(
    client, admin, user, project, sign_in
):
    member = add_member(client, admin, project, user.email)
    other_admin = sign_in(organisation="Reef Trust")
    other_project = create_project(client, other_admin)

    path = f"/admin/projects/{other_project['id']}/members/{member['id']}"
    client.delete(path, headers=other_admin.headers)

    assert len(list_projects(client, user)) == 1


def test_the_role_follows_membership(client, admin, user, project):
    assert client.get("/me", headers=user.headers).json()["role"] == "project_member"

    remove_member(client, admin, project, user.email)

    assert client.get("/me", headers=user.headers).json()["role"] == "member"
