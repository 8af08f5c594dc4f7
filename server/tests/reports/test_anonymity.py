import logging
from datetime import UTC, datetime, time
from uuid import uuid1

from sqlalchemy import literal_column, select

from shoalbook.clock import get_current_time
from shoalbook.models import metadata
from tests.support.media import IDENTIFYING_TEXT, create_jpeg_with_metadata, upload_photo
from tests.support.reports import list_reports, send_report


def send_report_with_photo(client, user):
    key = upload_photo(client, user, "report", create_jpeg_with_metadata())
    send_report(client, user, photoKeys=[key])
    return key


def read_all_rows(context):
    """Include the transaction IDs, which change when a row is rewritten or only locked."""
    transaction_ids = (literal_column("xmin::text"), literal_column("xmax::text"))
    with context.session_factory() as session:
        return {
            (table.name, str(row))
            for table in metadata.sorted_tables
            for row in session.execute(select(table, *transaction_ids))
        }


def test_sending_touches_only_the_report_and_its_photo(client, context, user):
    rows_before = read_all_rows(context)

    send_report_with_photo(client, user)

    changed_rows = read_all_rows(context) ^ rows_before
    assert sorted(table_name for table_name, _ in changed_rows) == ["media", "reports"]


def test_no_new_row_names_the_sender(client, context, user):
    rows_before = read_all_rows(context)

    send_report_with_photo(client, user)

    new_rows = str(read_all_rows(context) - rows_before)
    assert str(user.id) not in new_rows
    assert user.email not in new_rows


def test_the_photo_file_does_not_name_the_sender(client, context, user):
    path = context.media_store.get_path(send_report_with_photo(client, user))

    assert IDENTIFYING_TEXT.encode() not in path.read_bytes()


def test_the_photo_file_is_dated_to_the_day(client, context, user):
    path = context.media_store.get_path(send_report_with_photo(client, user))

    assert datetime.fromtimestamp(path.stat().st_mtime, UTC).time() == time.min


def test_no_log_line_has_the_sender_or_the_address(client, user, caplog):
    with caplog.at_level(logging.DEBUG):
        send_report_with_photo(client, user)

    identifiers = (str(user.id), user.email, user.token, "testclient")
    assert [identifier for identifier in identifiers if identifier in caplog.text] == []


def test_the_time_of_arrival_is_cut_to_the_day(client, user, admin):
    send_report(client, user)

    assert list_reports(client, admin)[0]["createdAt"] == get_current_time().date().isoformat()


def test_the_observation_time_is_cut_to_the_minute(client, user, admin):
    send_report(client, user, observedAt="2026-06-14T06:30:41.123-07:00")

    assert list_reports(client, admin)[0]["observedAt"] == "2026-06-14T13:30:00Z"


def test_a_time_based_client_id_is_not_stored(client, context, user):
    client_id = str(uuid1())

    send_report(client, user, id=client_id)

    assert client_id not in str(read_all_rows(context))
