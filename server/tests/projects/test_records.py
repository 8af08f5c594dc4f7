from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.media import upload_photo
from tests.support.projects import (
    ALL_FIELDS,
    DEPTH_FIELD,
    add_member,
    close_project,
    create_record,
    post_record,
    remove_member,
    update_project,
)

VISIBILITY_FIELD = {**DEPTH_FIELD, "key": "visibility", "label": "Visibility"}


def get_own_page(client, user, project, **params):
    path = f"/projects/{project['id']}/records"
    return client.get(path, headers=user.headers, params=params).json()


def get_admin_page(client, admin, project):
    return client.get(f"/admin/projects/{project['id']}/records", headers=admin.headers).json()


def test_every_type_of_answer_is_stored(client, user, project):
    values = {
        "depth": 12.5,
        "note": "42",
        "seabed": "Rock",
        "photo": upload_photo(client, user, "project"),
        "end": {"lat": 34.02, "lng": -119.41},
    }

    create_record(client, user, project, values=values)

    assert get_own_page(client, user, project)["records"][0]["values"] == values


@pytest.mark.parametrize("depth", [0, -3, 0.25])
def test_a_required_number_accepts_zero_negatives_and_decimals(client, user, project, depth):
    record = create_record(client, user, project, values={"depth": depth})

    assert record["values"] == {"depth": depth}


def test_blank_optional_answers_are_dropped(client, user, project):
    record = create_record(client, user, project, values={"depth": 1, "note": " ", "end": None})

    assert record["values"] == {"depth": 1}


@pytest.mark.parametrize(
    "overrides",
    [
        {"values": {}},
        {"values": {"depth": None}},
        {"values": {"depth": ""}},
        {"values": {"depth": "12"}},
        {"values": {"depth": 1, "note": 5}},
        {"values": {"depth": 1, "seabed": "Mud"}},
        {"values": {"depth": 1, "end": "the reef"}},
        {"values": {"depth": 1, "unknown": "x"}},
        {"fieldsVersion": 2},
    ],
)
def test_a_record_that_does_not_match_its_form_is_refused(client, user, project, overrides):
    assert post_record(client, user, project, **overrides).json()["code"] == "invalid_record"


@pytest.mark.parametrize(
    "values",
    [
        {"depth": True},
        {"depth": 10**400},
        {"depth": 1, "note": "x" * 2001},
        {"depth": 1, "note": "a\x00b"},
        {"depth": 1, "end": {"lat": 91, "lng": 0}},
    ],
)
def test_a_malformed_answer_is_refused(client, user, project, values):
    assert post_record(client, user, project, values=values).json()["code"] == "validation_error"


def test_another_users_photo_is_refused(client, user, project, sign_in):
    values = {"depth": 1, "photo": upload_photo(client, sign_in(), "project")}

    assert post_record(client, user, project, values=values).json()["code"] == "photo_missing"


def test_only_the_organisations_admins_can_fetch_a_members_photo(
    client, admin, user, project, sign_in
):
    key = upload_photo(client, user, "project")
    create_record(client, user, project, values={"depth": 1, "photo": key})
    other_admin = sign_in(organisation="Reef Trust")

    assert client.get(f"/media/{key}", headers=admin.headers).status_code == 200
    assert client.get(f"/media/{key}", headers=other_admin.headers).status_code == 404


def test_a_queued_record_is_accepted_after_a_required_field_is_added(client, admin, user, project):
    update_project(client, admin, project, fields=[*ALL_FIELDS, VISIBILITY_FIELD])

    assert post_record(client, user, project, fieldsVersion=1).status_code == 200


def test_a_record_of_the_new_version_needs_the_new_field(client, admin, user, project):
    update_project(client, admin, project, fields=[*ALL_FIELDS, VISIBILITY_FIELD])

    assert post_record(client, user, project, fieldsVersion=2).json()["code"] == "invalid_record"


def test_a_removed_member_is_refused(client, admin, user, project):
    remove_member(client, admin, project, user.email)

    assert post_record(client, user, project).json()["code"] == "not_project_member"


def test_a_closed_project_refuses_new_records(client, admin, user, project):
    close_project(client, admin, project)

    assert post_record(client, user, project).json()["code"] == "project_closed"


def test_a_reopened_project_accepts_records(client, admin, user, project):
    close_project(client, admin, project)
    client.post(f"/admin/projects/{project['id']}/reopen", headers=admin.headers)

    assert post_record(client, user, project).status_code == 200


def test_a_resend_succeeds_after_the_project_closed(client, admin, user, project):
    record = create_record(client, user, project)
    close_project(client, admin, project)

    assert create_record(client, user, project, id=record["id"]) == record


def test_concurrent_resends_store_one_record(client, user, project):
    record_id = str(uuid4())
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: create_record(client, user, project, id=record_id), range(8)))

    assert len(get_own_page(client, user, project)["records"]) == 1


def test_another_users_record_id_is_refused(client, user, project, sign_in):
    record = create_record(client, user, project)

    response = post_record(client, sign_in(), project, id=record["id"])

    assert response.json()["code"] == "invalid_record"


def test_a_member_lists_only_their_own_records(client, admin, user, project, sign_in):
    colleague = sign_in()
    add_member(client, admin, project, colleague.email)
    create_record(client, colleague, project)
    record = create_record(client, user, project)

    assert get_own_page(client, user, project)["records"] == [record]


def test_pages_list_every_record_once_with_the_latest_first(client, user, project):
    times = [f"2026-06-{day}T17:30:00.123456Z" for day in (13, 12, 12, 11)]
    records = [create_record(client, user, project, recordedAt=time) for time in reversed(times)]

    first_page = get_own_page(client, user, project, limit=2)
    last_page = get_own_page(client, user, project, limit=2, cursor=first_page["nextCursor"])

    listed_records = first_page["records"] + last_page["records"]
    assert [record["recordedAt"] for record in listed_records] == times
    assert {record["id"] for record in listed_records} == {record["id"] for record in records}
    assert last_page["nextCursor"] is None


def test_the_admin_page_has_the_form_that_a_record_was_filled_in(client, admin, user, project):
    create_record(client, user, project)
    update_project(client, admin, project, fields=[VISIBILITY_FIELD])

    forms = get_admin_page(client, admin, project)["forms"]

    assert forms == [{"version": 1, "fields": project["fields"]}]


def test_a_removed_members_records_stay_with_their_author(client, admin, user, project):
    create_record(client, user, project)
    remove_member(client, admin, project, user.email)

    [record] = get_admin_page(client, admin, project)["records"]
    assert (record["authorName"], record["authorEmail"]) == ("Marisol", user.email)


def test_records_are_hidden_once_their_author_requests_deletion(client, admin, user, project):
    create_record(client, user, project)

    client.post("/me/deletion", headers=user.headers).raise_for_status()

    assert get_admin_page(client, admin, project)["records"] == []
