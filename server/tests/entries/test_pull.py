from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.entries import (
    build_entry,
    edit_entry,
    format_time_from_now,
    pull_entries,
    pull_page,
    push_entries,
    push_entry,
)

WRITER_COUNT = 8


def test_empty_diary_has_an_empty_page(client, user):
    page = pull_page(client, user)

    assert page == {"entries": [], "cursor": "0", "hasMore": False, "remainingCount": 0}


def test_cursor_pages_through_every_entry_once(client, user):
    entries = [build_entry() for _ in range(4)]
    push_entries(client, user, *entries)

    first_page = pull_page(client, user, limit=2)
    last_page = pull_page(client, user, limit=2, cursor=first_page["cursor"])

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    pulled_ids = [entry["id"] for entry in first_page["entries"] + last_page["entries"]]
    assert sorted(pulled_ids) == sorted(entry["id"] for entry in entries)


def test_remaining_count_is_the_number_of_rows_after_the_page(client, user):
    push_entries(client, user, *(build_entry() for _ in range(5)))

    pages = [pull_page(client, user, limit=2)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(client, user, limit=2, cursor=pages[-1]["cursor"]))

    assert [page["remainingCount"] for page in pages] == [3, 1, 0]


def test_remaining_count_includes_an_edited_entry_once(client, user):
    entry = build_entry()
    push_entry(client, user, build_entry())
    push_entry(client, user, entry)
    push_entry(client, user, edit_entry(entry, count=2))

    assert pull_page(client, user, limit=1)["remainingCount"] == 1


def test_remaining_count_excludes_entries_of_other_users(client, user, admin):
    push_entry(client, user, build_entry())
    push_entries(client, admin, build_entry(), build_entry())

    assert pull_page(client, user, limit=1)["remainingCount"] == 0


def test_cursor_stays_when_nothing_changed(client, user):
    push_entry(client, user, build_entry())
    cursor = pull_page(client, user)["cursor"]

    assert pull_page(client, user, cursor=cursor)["cursor"] == cursor


def test_cursor_gives_only_later_changes(client, user):
    entry = build_entry()
    push_entries(client, user, entry, build_entry())
    cursor = pull_page(client, user)["cursor"]

    push_entry(client, user, edit_entry(entry, count=2))

    assert [row["id"] for row in pull_page(client, user, cursor=cursor)["entries"]] == [entry["id"]]


def test_entries_of_other_users_are_not_pulled(client, user, admin):
    push_entry(client, user, build_entry())

    assert pull_entries(client, admin) == []


@pytest.mark.parametrize("query", ["limit=0", "limit=1001", "cursor=-1", f"cursor={'9' * 19}"])
def test_invalid_query_is_refused(client, user, query):
    assert client.get(f"/sync/entries?{query}", headers=user.headers).status_code == 422


def test_pull_requires_a_token(client):
    assert client.get("/sync/entries").status_code == 401


def test_cursor_misses_no_entry_of_concurrent_writers(client, user):
    batches = [[build_entry() for _ in range(1 + index % 5 * 10)] for index in range(48)]
    pulled_ids, cursor, is_complete = [], "", False

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        pushes = [executor.submit(push_entries, client, user, *batch) for batch in batches]
        while not is_complete:
            are_pushes_done = all(push.done() for push in pushes)
            page = pull_page(client, user, cursor=cursor)
            pulled_ids += [entry["id"] for entry in page["entries"]]
            cursor, is_complete = page["cursor"], are_pushes_done and not page["hasMore"]

    assert sorted(pulled_ids) == sorted(entry["id"] for batch in batches for entry in batch)


def test_newest_of_concurrent_edits_wins(client, user):
    entry = build_entry()
    versions = [
        edit_entry(entry, count=age, updatedAt=format_time_from_now(minutes=-age))
        for age in range(1, 2 * WRITER_COUNT)
    ]

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        list(executor.map(lambda version: push_entry(client, user, version), versions))

    assert [stored["count"] for stored in pull_entries(client, user)] == [1]
