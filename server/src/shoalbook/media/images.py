"""Re-encodes untrusted images as JPEG files without metadata."""

import io

from PIL import ExifTags, Image, ImageOps

from shoalbook.errors import ApiError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Each coordinate's tag, the tag of its hemisphere, and the hemisphere's valid values.
COORDINATE_TAGS = (
    (ExifTags.GPS.GPSLatitude, ExifTags.GPS.GPSLatitudeRef, ("N", "S")),
    (ExifTags.GPS.GPSLongitude, ExifTags.GPS.GPSLongitudeRef, ("E", "W")),
)


class ImageTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"file exceeds {MAX_FILE_BYTES} bytes or {MAX_PIXEL_COUNT} pixels"
        super().__init__(413, "image_too_large", message)


def extract_location(image: Image.Image) -> Image.Exif:
    """Return an EXIF block with only latitude and longitude, empty unless both are well formed."""
    source_tags = image.getexif().get_ifd(ExifTags.IFD.GPSInfo)
    location_tags: dict[int, object] = {}
    exif = Image.Exif()
    for coordinate_tag, hemisphere_tag, hemispheres in COORDINATE_TAGS:
        coordinate, hemisphere = source_tags.get(coordinate_tag), source_tags.get(hemisphere_tag)
        if not (isinstance(coordinate, tuple) and len(coordinate) == 3):
            return exif
        if hemisphere not in hemispheres:
            return exif
        location_tags |= {coordinate_tag: coordinate, hemisphere_tag: hemisphere}
    exif[ExifTags.IFD.GPSInfo] = location_tags
    return exif


def copy_pixels(image: Image.Image) -> Image.Image:
    """Draw `image` upright on a new white canvas, which has none of its metadata."""
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    return canvas


def reencode_image(content: bytes, *, keep_location: bool) -> bytes:
    if len(content) > MAX_FILE_BYTES:
        raise ImageTooLargeError
    output = io.BytesIO()
    try:
        # Opening reads only the header, so the size is checked before any pixel is decoded.
        with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            location = extract_location(image) if keep_location else None
            copy_pixels(image).save(output, "JPEG", quality=JPEG_QUALITY, exif=location or b"")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except Exception as error:  # Pillow's parsers raise many types for malformed files.
        message = f"file is not a readable image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise ApiError(422, "invalid_image", message) from error
    return output.getvalue()
