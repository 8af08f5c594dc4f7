import io

import pytest
from PIL import ExifTags, Image

from shoalbook.clock import get_current_time
from shoalbook.media import store
from shoalbook.media.models import Media
from tests.support.media import (
    GPS_LOCATION,
    IDENTIFYING_TEXT,
    create_jpeg,
    create_jpeg_with_metadata,
    post_media,
    upload_photo,
)

PURPOSES = ["entry", "post", "project", "report"]


def encode_image(image, image_format):
    output = io.BytesIO()
    image.save(output, image_format)
    return output.getvalue()


@pytest.fixture
def store_image(client, context, user):
    """Return a function that uploads `content` and opens the stored file."""

    def upload_and_open(content, purpose="entry"):
        path = context.media_store.get_path(upload_photo(client, user, purpose, content))
        return Image.open(io.BytesIO(path.read_bytes()))

    return upload_and_open


@pytest.mark.parametrize("purpose", PURPOSES)
def test_identifying_text_is_removed(client, context, user, purpose):
    key = upload_photo(client, user, purpose, create_jpeg_with_metadata())

    assert IDENTIFYING_TEXT.encode() not in context.media_store.get_path(key).read_bytes()


@pytest.mark.parametrize("purpose", ["entry", "post", "project"])
def test_owned_photo_has_no_exif(store_image, purpose):
    assert "exif" not in store_image(create_jpeg_with_metadata(), purpose).info


def test_report_photo_keeps_only_latitude_and_longitude(store_image):
    exif = store_image(create_jpeg_with_metadata(), "report").getexif()

    assert list(exif) == [ExifTags.IFD.GPSInfo]
    assert exif.get_ifd(ExifTags.IFD.GPSInfo) == GPS_LOCATION


def test_report_photo_loses_a_location_with_text_in_it(store_image):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {**GPS_LOCATION, ExifTags.GPS.GPSLatitudeRef: IDENTIFYING_TEXT}

    assert "exif" not in store_image(create_jpeg(exif=exif), "report").info


def test_report_photo_has_no_owner(client, context, user):
    key = upload_photo(client, user, "report")

    with context.session_factory() as session:
        assert session.get(Media, key).user_id is None


def test_report_photo_has_modification_times_cut_to_the_day(client, context, user):
    path = context.media_store.get_path(upload_photo(client, user, "report"))

    start_of_day = get_current_time().replace(hour=0, minute=0, second=0, microsecond=0)
    times = {path.stat().st_mtime for path in (path, path.parent, path.parent.parent)}
    assert times == {start_of_day.timestamp()}


def test_file_and_directory_are_flushed_before_the_reply(client, context, user, monkeypatch):
    flushed_paths = []
    monkeypatch.setattr(store, "flush_to_disk", flushed_paths.append)

    path = context.media_store.get_path(upload_photo(client, user))

    assert flushed_paths == [path, path.parent, path.parent.parent]


def test_exif_orientation_is_applied_to_the_pixels(store_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert store_image(create_jpeg((32, 24), exif=exif)).size == (24, 32)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_transparent_image_becomes_a_jpeg_on_white(store_image, image_format):
    image = store_image(encode_image(Image.new("RGBA", (8, 8)), image_format))

    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", create_jpeg((320, 240))[:-400], encode_image(Image.new("L", (8, 8)), "TIFF")],
    ids=["empty", "text", "truncated", "unsupported format"],
)
def test_unreadable_file_is_refused(client, user, content):
    response = post_media(client, user, content=content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


def test_file_over_10_megabytes_is_refused(client, user):
    response = post_media(client, user, content=create_jpeg().ljust(10 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


def test_image_over_16_megapixels_is_refused_from_its_header(client, user):
    header = encode_image(Image.new("1", (4001, 4000)), "PNG")[:100]

    response = post_media(client, user, content=header)

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


def test_unknown_purpose_is_refused(client, user):
    assert post_media(client, user, "avatar").status_code == 422


def test_upload_requires_a_token(client):
    response = client.post("/media", data={"purpose": "entry"}, files={"file": create_jpeg()})

    assert response.status_code == 401
