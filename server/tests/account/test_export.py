import csv
import io
import json
from uuid import uuid4
from zipfile import ZipFile

from shoalbook.account.export import stream_export
from shoalbook.account.export_queries import build_export_queries
from shoalbook.models import metadata
from tests.support.entries import build_entry, build_tombstone, format_time_from_now, push_entry
from tests.support.media import upload_photo


def download_export(client, user):
    response = client.get("/me/export", headers=user.headers)
    assert response.headers["Content-Type"] == "application/zip"
    return ZipFile(io.BytesIO(response.content))


def read_rows(archive, filename):
    return list(csv.DictReader(io.StringIO(archive.read(filename).decode("utf-8-sig"))))


def export_entry(client, user, **changes):
    push_entry(client, user, build_entry(speciesId=None, speciesText="Mérou", **changes))
    [row] = read_rows(download_export(client, user), "entries.csv")
    return row


def test_every_table_that_refers_to_users_is_exported():
    expected_tables = {
        table.name
        for table in metadata.tables.values()
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }
    # A query ends with the columns of its own table; joined names come first.
    queries = build_export_queries(uuid4()).values()
    exported_tables = {
        column.table.name for query in queries for column in query.selected_columns[-1:]
    }
    assert exported_tables == expected_tables | {"users"}


def test_each_file_has_the_rows_of_the_user_only(client, active_user):
    archive = download_export(client, active_user)
    filenames = build_export_queries(active_user.id)
    expected = dict.fromkeys(filenames, 1) | {"photos.csv": 2, "deletion_requests.csv": 0}
    assert {name: len(read_rows(archive, name)) for name in filenames} == expected


def test_profile_has_the_email(client, user):
    assert read_rows(download_export(client, user), "profile.csv")[0]["email"] == user.email


def test_entries_have_species_names(client, active_user):
    [row] = read_rows(download_export(client, active_user), "entries.csv")
    assert (row["species"], row["scientific_name"]) == ("Kelp bass", "Paralabrax clathratus")


def test_free_text_species_keeps_its_accents(client, user):
    assert export_entry(client, user)["species"] == "Mérou"


def test_entry_has_the_local_time_of_its_offset(client, user):
    day = format_time_from_now(days=-3)[:10]
    row = export_entry(client, user, observedAt=f"{day}T06:00:00+12:00", utcOffsetMinutes=720)
    assert row["local_time"] == f"{day} 06:00"


def test_formula_stays_text_and_negative_latitude_stays_a_number(client, user):
    row = export_entry(client, user, note="=1+1", lat=-17.5)
    assert (row["note"], row["lat"]) == ("'=1+1", "-17.5")


def test_note_keeps_its_comma_quote_and_newline(client, user):
    note = 'Big, "very"\nbig'
    assert export_entry(client, user, note=note)["note"] == note


def test_deleted_entry_is_left_out(client, user):
    entry = build_entry(speciesId=None, speciesText="Mérou")
    push_entry(client, user, entry)
    push_entry(client, user, build_tombstone(entry))
    assert read_rows(download_export(client, user), "entries.csv") == []


def test_project_answers_are_json(client, active_user):
    [row] = read_rows(download_export(client, active_user), "project_records.csv")
    assert json.loads(row["values"]) == {"species": "Mérou"}


def test_only_own_photos_are_included(client, context, user, neighbour):
    key = upload_photo(client, user)
    upload_photo(client, user, "report")
    upload_photo(client, neighbour)
    archive = download_export(client, user)
    photos = {name: archive.read(name) for name in archive.namelist() if name.endswith(".jpg")}
    assert photos == {f"photos/{key}.jpg": context.media_store.get_path(key).read_bytes()}


def test_missing_photo_file_leaves_a_valid_archive(client, context, user):
    context.media_store.delete_file(upload_photo(client, user))
    assert download_export(client, user).testzip() is None


def test_no_connection_is_held_between_chunks(context, active_user):
    pool = context.session_factory.kw["bind"].pool
    chunks = stream_export(context.session_factory, context.media_store, user_id=active_user.id)
    assert {pool.checkedout() for _ in chunks} == {0}
