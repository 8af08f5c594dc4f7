import io

from PIL import ExifTags, Image

GPS_LOCATION = {
    ExifTags.GPS.GPSLatitudeRef: "N",
    ExifTags.GPS.GPSLatitude: (34.0, 2.0, 30.0),
    ExifTags.GPS.GPSLongitudeRef: "W",
    ExifTags.GPS.GPSLongitude: (119.0, 24.0, 15.0),
}
IDENTIFYING_TEXT = "Marisol Vega"


def create_jpeg(size=(32, 24), **save_options):
    output = io.BytesIO()
    Image.new("RGB", size, "teal").save(output, "JPEG", **save_options)
    return output.getvalue()


def create_jpeg_with_metadata():
    """A photo with GPS_LOCATION, a capture time, and IDENTIFYING_TEXT in every metadata block."""
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = IDENTIFYING_TEXT
    exif[ExifTags.IFD.GPSInfo] = {**GPS_LOCATION, ExifTags.GPS.GPSTimeStamp: (6.0, 15.0, 0.0)}
    text = IDENTIFYING_TEXT.encode()
    return create_jpeg(exif=exif, comment=text, xmp=text, icc_profile=text)


def post_media(client, user, purpose="entry", content=None):
    file = ("photo.jpg", create_jpeg() if content is None else content, "image/jpeg")
    return client.post(
        "/media", headers=user.headers, data={"purpose": purpose}, files={"file": file}
    )


def upload_photo(client, user, purpose="entry", content=None):
    """Return the key of a new photo."""
    response = post_media(client, user, purpose, content)
    assert response.status_code == 200, response.text
    return response.json()["key"]
