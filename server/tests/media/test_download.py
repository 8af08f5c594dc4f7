import pytest

from tests.media.references import store_reference
from tests.support.media import upload_photo


def get_status(client, user, key):
    return client.get(f"/media/{key}", headers=user.headers).status_code


@pytest.mark.parametrize("purpose", ["entry", "post", "project"])
def test_owner_gets_the_stored_jpeg(client, context, user, purpose):
    key = upload_photo(client, user, purpose)

    response = client.get(f"/media/{key}", headers=user.headers)

    assert response.headers["content-type"] == "image/jpeg"
    assert response.content == context.media_store.get_path(key).read_bytes()


@pytest.mark.parametrize("purpose", ["entry", "post", "project"])
def test_admin_cannot_get_an_unshared_photo(client, user, admin, purpose):
    assert get_status(client, admin, upload_photo(client, user, purpose)) == 404


def test_admin_gets_a_report_photo(client, user, admin):
    assert get_status(client, admin, upload_photo(client, user, "report")) == 200


def test_sender_cannot_get_a_report_photo(client, user):
    assert get_status(client, user, upload_photo(client, user, "report")) == 404


def test_any_user_gets_the_photo_of_a_visible_post(client, context, user, sign_in):
    key = upload_photo(client, user, "post")
    store_reference(context, purpose="post", key=key, user=user)

    assert get_status(client, sign_in(), key) == 200


def test_project_photo_is_shared_only_with_its_organisation(client, context, admin, sign_in):
    key = upload_photo(client, admin, "project")
    store_reference(context, purpose="project", key=key, user=admin)

    assert get_status(client, sign_in(organisation="Channel Coast Alliance"), key) == 200
    assert get_status(client, sign_in(organisation="Reef Watch"), key) == 404


def test_deletion_request_hides_a_project_photo(client, context, admin, sign_in):
    key = upload_photo(client, admin, "project")
    store_reference(context, purpose="project", key=key, user=admin)
    client.post("/me/deletion", headers=admin.headers)

    assert get_status(client, sign_in(organisation="Channel Coast Alliance"), key) == 404


def test_unknown_key_is_not_found(client, user):
    assert get_status(client, user, "0" * 32) == 404


def test_key_without_a_file_is_not_found(client, context, user):
    key = upload_photo(client, user)
    context.media_store.delete_file(key)

    assert get_status(client, user, key) == 404


def test_download_requires_a_token(client, user):
    assert client.get(f"/media/{upload_photo(client, user)}").status_code == 401
