from uuid import uuid4

import pytest
from sqlalchemy import select

from shoalbook.entries.models import Entry
from tests.support.entries import (
    build_entry,
    build_tombstone,
    edit_entry,
    format_time_from_now,
    pull_entries,
    pull_page,
    push_entries,
    push_entry,
)
from tests.support.zones import create_zone


@pytest.fixture
def entry(client, user):
    """An entry that the server already has."""
    entry = build_entry(note="First")
    push_entry(client, user, entry)
    return entry


def test_pushed_entry_is_pulled_with_every_field(client, user):
    entry = build_entry(
        speciesText="Calico",
        utcOffsetMinutes=720,
        locationAccuracyM=4.5,
        gear="Spear",
        lengthCm=35.6,
        weightKg=2.5,
        fate="released",
        behaviour="Feeding",
        distanceM=12,
        note="Pāua; 'quoted' \\ \"twice\" 🐟",
    )

    push_entry(client, user, entry)

    expected = {**entry, "deleted": False, "zoneId": None, "photoKeys": []}
    assert pull_entries(client, user) == [expected]


def test_applied_result_has_only_the_stored_time(client, user):
    entry = build_entry()

    expected = {"id": entry["id"], "status": "applied", "updatedAt": entry["updatedAt"]}
    assert push_entry(client, user, entry) == expected


def test_timestamps_are_stored_in_utc_to_the_millisecond(client, user):
    time = "2026-03-01T06:00:00.123999+12:00"

    push_entry(client, user, build_entry(updatedAt=time, observedAt=time))

    [stored] = pull_entries(client, user)
    assert stored["updatedAt"] == stored["observedAt"] == "2026-02-28T18:00:00.123Z"


def test_empty_batch_has_no_results(client, user):
    assert push_entries(client, user) == []


def test_newer_version_replaces_every_field(client, user, entry):
    push_entry(client, user, edit_entry(entry, count=5, note=None))

    [stored] = pull_entries(client, user)
    assert (stored["count"], stored["note"]) == (5, None)


def test_older_version_is_stale_and_brings_the_stored_entry(client, user, entry):
    older_entry = {**entry, "updatedAt": format_time_from_now(days=-1), "note": "Older"}

    result = push_entry(client, user, older_entry)

    assert (result["status"], result["entry"]["note"]) == ("stale", "First")
    assert pull_entries(client, user) == [result["entry"]]


def test_resend_is_applied_without_a_new_revision(client, user, entry):
    cursor = pull_page(client, user)["cursor"]

    assert push_entry(client, user, entry)["status"] == "applied"
    assert pull_page(client, user, cursor=cursor)["entries"] == []


def test_equal_time_with_other_content_is_stale(client, user, entry):
    assert push_entry(client, user, {**entry, "note": "Other"})["status"] == "stale"


def test_future_time_is_clamped_to_the_server_time(client, user):
    start_time = format_time_from_now()

    result = push_entry(client, user, build_entry(updatedAt=format_time_from_now(days=30)))

    assert start_time <= result["updatedAt"] <= format_time_from_now()
    assert pull_entries(client, user)[0]["updatedAt"] == result["updatedAt"]


def test_clamped_time_outranks_a_version_of_the_same_instant(client, user, time_machine):
    time_machine.move_to(format_time_from_now(), tick=False)
    entry = build_entry(updatedAt=format_time_from_now(days=1))
    push_entry(client, user, entry)

    result = push_entry(client, user, {**entry, "note": "Second"})

    assert result["updatedAt"] == format_time_from_now(milliseconds=1)


def test_resend_of_a_clamped_entry_gives_the_same_result(client, user):
    entry = build_entry(updatedAt=format_time_from_now(days=1))
    first_result = push_entry(client, user, entry)

    assert push_entry(client, user, entry) == first_result


def test_identical_rows_of_one_batch_make_one_entry(client, user):
    entry = build_entry()

    results = push_entries(client, user, entry, entry)

    assert [result["status"] for result in results] == ["applied", "applied"]
    assert len(pull_entries(client, user)) == 1


@pytest.mark.parametrize("clock_error_days", [-1, 1])
@pytest.mark.parametrize("minutes", [(1, 2), (2, 1)])
def test_newest_row_of_an_id_wins_within_a_batch(client, user, clock_error_days, minutes):
    entry = build_entry(observedAt=format_time_from_now(days=-2))
    versions = [
        edit_entry(
            entry,
            count=minute,
            updatedAt=format_time_from_now(days=clock_error_days, minutes=minute),
        )
        for minute in minutes
    ]

    results = push_entries(client, user, *versions)

    assert results[minutes.index(2)]["status"] == "applied"
    assert results[minutes.index(1)]["entry"]["count"] == 2


def test_rejected_row_does_not_outrank_a_valid_row_of_its_id(client, user):
    entry = build_entry()

    results = push_entries(client, user, entry, edit_entry(entry, photoKeys=["0" * 32]))

    assert [result["status"] for result in results] == ["applied", "rejected"]


def test_tombstone_is_pulled_without_content(client, user, entry):
    tombstone = build_tombstone(entry)

    push_entry(client, user, tombstone)

    assert pull_entries(client, user) == [tombstone]


def test_tombstone_is_stored_without_content(client, context, user, admin, entry):
    create_zone(context, org_id=admin.org_id)

    push_entry(client, user, edit_entry(entry, deleted=True))

    with context.session_factory() as session:
        row = session.execute(select(Entry.__table__)).mappings().one()
    filled_columns = {name for name, value in row.items() if value is not None}
    assert filled_columns == {"user_id", "id", "revision", "updated_at", "deleted"}


def test_older_copy_cannot_resurrect_a_deletion(client, user, entry):
    tombstone = build_tombstone(entry)
    push_entry(client, user, tombstone)

    expected = {"id": entry["id"], "status": "stale", "entry": tombstone}
    assert push_entry(client, user, entry) == expected


def test_newer_write_undoes_a_deletion(client, user, entry):
    push_entry(client, user, build_tombstone(entry))

    push_entry(client, user, {**entry, "updatedAt": format_time_from_now()})

    assert pull_entries(client, user)[0]["note"] == "First"


def test_server_assigns_the_strictest_zone_to_each_row(client, context, user, admin):
    general = create_zone(context, org_id=admin.org_id, type="general", bounds=(-121, 33, -119, 35))
    no_take = create_zone(context, org_id=admin.org_id, type="no_take", bounds=(-120, 33, -119, 35))

    push_entries(client, user, *(build_entry(lng=lng) for lng in (-119.5, -120.5, -122)))

    zone_ids = {entry["lng"]: entry["zoneId"] for entry in pull_entries(client, user)}
    assert zone_ids == {-119.5: str(no_take.id), -120.5: str(general.id), -122: None}


def test_fields_that_the_server_owns_are_ignored(client, user, sign_in):
    entry = build_entry(userId=str(sign_in().id), zoneId=str(uuid4()), syncState="local")

    push_entry(client, user, entry)

    assert pull_entries(client, user)[0]["zoneId"] is None


def test_same_id_from_another_user_leaves_the_entry_unchanged(client, user, sign_in, entry):
    push_entry(client, sign_in(), build_tombstone(entry))

    assert pull_entries(client, user)[0]["note"] == "First"


def test_older_row_with_the_id_of_another_user_reveals_nothing(client, sign_in, entry):
    result = push_entry(client, sign_in(), {**entry, "note": "Guess"})

    assert result["status"] == "applied"


def test_push_requires_a_token(client):
    assert client.post("/sync/entries", json={"entries": []}).status_code == 401
