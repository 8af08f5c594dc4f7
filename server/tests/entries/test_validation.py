import json
from pathlib import Path

import pytest

from tests.support.entries import (
    build_entry,
    build_tombstone,
    edit_entry,
    format_time_from_now,
    pull_entries,
    push_entries,
    push_entry,
)
from tests.support.media import upload_photo

TABLE = json.loads((Path(__file__).parents[3] / "test-cases/entry-validation.json").read_bytes())


def build_old_entry():
    """An entry that was logged on the day of its observation, three years ago."""
    three_years_ago = format_time_from_now(days=-3 * 365)
    return build_entry(observedAt=three_years_ago, updatedAt=three_years_ago)


def push_raw_row(client, user, row):
    """Unlike the client's own encoder, `json.dumps` writes NaN and lone surrogates."""
    headers = {**user.headers, "Content-Type": "application/json"}
    body = json.dumps({"entries": [row]})
    return client.post("/sync/entries", headers=headers, content=body).json()["results"][0]


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["name"])
def test_shared_validation_case(client, user, case):
    entry = TABLE["base"] | case["changes"]
    for name in ("observedAt", "updatedAt"):
        entry[name] = format_time_from_now(minutes=entry[name])

    result = push_entry(client, user, entry)

    assert result["status"] == ("rejected" if case["invalidField"] else "applied")
    assert result.get("error", {}).get("field") == case["invalidField"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "not-a-uuid"),
        ("id", "\ud800"),
        ("updatedAt", "2026-03-01T06:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
        ("observedAt", "9999-12-31T23:59:59-14:00"),
        ("speciesId", 2**40),
        ("count", True),
        ("count", "1,000"),
        ("weightKg", float("nan")),
        ("locationAccuracyM", 10**400),
        ("note", "\ud800"),
        ("photoKeys", ["../secret"]),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_malformed_value_is_a_validation_error_of_its_field(client, user, field, value):
    error = push_raw_row(client, user, build_entry(**{field: value}))["error"]

    assert (error["code"], error["field"]) == ("validation_error", field)


@pytest.mark.parametrize("row", [None, 7, "text", [], {}])
def test_row_without_an_id_is_rejected_with_an_empty_id(client, user, row):
    result = push_entry(client, user, row)

    assert (result["id"], result["status"]) == ("", "rejected")


def test_invalid_row_does_not_block_its_batch(client, user):
    entries = [build_entry(), build_entry(count=0), build_entry()]

    results = push_entries(client, user, *entries)

    assert [result["id"] for result in results] == [entry["id"] for entry in entries]
    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]
    assert len(pull_entries(client, user)) == 2


def test_batch_over_500_rows_is_refused(client, user):
    body = {"entries": [build_entry() for _ in range(501)]}

    assert client.post("/sync/entries", headers=user.headers, json=body).status_code == 422


def test_tombstone_with_invalid_content_is_applied(client, user):
    assert push_entry(client, user, build_entry(deleted=True, count=0))["status"] == "applied"


def test_future_observation_has_its_own_code(client, user):
    entry = build_entry(observedAt=format_time_from_now(minutes=6))

    assert push_entry(client, user, entry)["error"]["code"] == "observed_in_future"


def test_age_is_measured_from_the_time_of_the_edit(client, user):
    assert push_entry(client, user, build_old_entry())["status"] == "applied"


def test_future_updated_at_does_not_age_an_observation(client, user):
    entry = build_entry(updatedAt=format_time_from_now(days=5 * 365))

    assert push_entry(client, user, entry)["status"] == "applied"


def test_old_entry_stays_editable(client, user):
    entry = build_old_entry()
    push_entry(client, user, entry)

    assert push_entry(client, user, edit_entry(entry, count=3))["status"] == "applied"


def test_date_cannot_be_changed_to_over_two_years_ago(client, user):
    entry = build_old_entry()
    push_entry(client, user, entry)

    result = push_entry(client, user, edit_entry(entry, observedAt=format_time_from_now(days=-800)))

    assert result["error"]["code"] == "observed_too_old"


def test_deletion_of_an_old_entry_can_be_undone(client, user):
    entry = build_old_entry()
    push_entry(client, user, entry)
    push_entry(client, user, build_tombstone(entry))

    result = push_entry(client, user, edit_entry(entry, updatedAt=format_time_from_now()))

    assert result["status"] == "applied"


def test_entry_keeps_four_photos_in_order(client, user):
    keys = [upload_photo(client, user) for _ in range(4)]

    push_entry(client, user, build_entry(photoKeys=keys))

    assert pull_entries(client, user)[0]["photoKeys"] == keys


def test_unknown_photo_rejects_only_its_entry(client, user):
    results = push_entries(client, user, build_entry(photoKeys=["0" * 32]), build_entry())

    assert results[0]["error"]["code"] == "photo_missing"
    assert results[1]["status"] == "applied"


def test_photo_of_another_user_counts_as_missing(client, user, sign_in):
    entry = build_entry(photoKeys=[upload_photo(client, sign_in())])

    assert push_entry(client, user, entry)["error"]["code"] == "photo_missing"


def test_photo_of_another_purpose_counts_as_missing(client, user):
    entry = build_entry(photoKeys=[upload_photo(client, user, "post")])

    assert push_entry(client, user, entry)["error"]["code"] == "photo_missing"


def test_openapi_file_describes_batch_rows_as_entry_input(client):
    schemas = client.app.openapi()["components"]["schemas"]

    row_schema = schemas["EntryBatch"]["properties"]["entries"]["items"]
    assert row_schema == {"$ref": "#/components/schemas/EntryInput"}
    assert "InvalidEntry" not in schemas
