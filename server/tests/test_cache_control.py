from tests.support.media import upload_photo


def test_a_diary_is_kept_out_of_http_caches(client, user):
    response = client.get("/sync/entries", headers=user.headers)

    assert response.headers["Cache-Control"] == "no-store"


def test_a_photo_is_kept_out_of_http_caches(client, user):
    key = upload_photo(client, user, "entry")

    response = client.get(f"/media/{key}", headers=user.headers)

    assert response.headers["Cache-Control"] == "no-store"
