from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete

from shoalbook.clock import get_current_time
from shoalbook.entries.models import Entry
from shoalbook.media.models import Media, MediaPurpose
from shoalbook.media.service import require_uploaded_keys
from shoalbook.media.sweep import remove_orphaned_media
from tests.media.references import store_reference
from tests.support.media import create_jpeg, upload_photo


def run_sweeps(context, *days_from_now, commit=True):
    for days in days_from_now:
        sweep_time = get_current_time() + timedelta(days=days)
        with time_machine.travel(sweep_time), context.session_factory() as session:
            remove_orphaned_media(session, context.media_store)
            if commit:
                session.commit()


def get_remains(context, key):
    with context.session_factory() as session:
        has_row = session.get(Media, key) is not None
    return {"row": has_row, "file": context.media_store.get_path(key).exists()}


KEPT = {"row": True, "file": True}
REMOVED = {"row": False, "file": False}


def test_orphan_is_kept_for_30_days(client, context, user):
    key = upload_photo(client, user)

    run_sweeps(context, 0, 29, 29)

    assert get_remains(context, key) == KEPT


def test_orphan_is_removed_after_30_days(client, context, user):
    key = upload_photo(client, user)

    run_sweeps(context, 0, 30, 31)

    assert get_remains(context, key) == REMOVED


@pytest.mark.parametrize("purpose", ["entry", "post", "project", "report"])
def test_referenced_photo_is_kept(client, context, admin, purpose):
    key = upload_photo(client, admin, purpose)
    store_reference(context, purpose=purpose, key=key, user=admin)

    run_sweeps(context, 0, 40, 80)

    assert get_remains(context, key) == KEPT


def test_retention_restarts_after_a_reference(client, context, user):
    key = upload_photo(client, user)
    run_sweeps(context, 0)
    store_reference(context, purpose="entry", key=key, user=user)
    run_sweeps(context, 20)
    with context.session_factory.begin() as session:
        session.execute(delete(Entry))

    run_sweeps(context, 25, 50, 51)

    assert get_remains(context, key) == KEPT


def test_interrupted_sweep_leaves_no_row_without_its_file(client, context, user):
    key = upload_photo(client, user)
    run_sweeps(context, 0)

    run_sweeps(context, 31, commit=False)

    assert get_remains(context, key) == KEPT


def test_photo_that_a_request_is_about_to_use_is_kept(client, context, user):
    key = upload_photo(client, user)
    run_sweeps(context, 0)

    with context.session_factory.begin() as session:
        require_uploaded_keys(session, keys=[key], purpose=MediaPurpose.ENTRY, user_id=user.id)
        run_sweeps(context, 31, 32)

    assert get_remains(context, key) == KEPT


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_file_without_a_row_is_removed_after_30_days(context, age_days, is_kept):
    key = "a" * 32
    context.media_store.write_file(key, create_jpeg())

    run_sweeps(context, age_days)

    assert context.media_store.get_path(key).exists() == is_kept
