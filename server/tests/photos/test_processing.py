"""Conversion of an upload to auto-oriented JPEGs without metadata."""

import pytest
from PIL import ExifTags, Image

from platen.photos.processing import process_photo
from platen.photos.schemas import PhotoSize
from tests.support.images import decode_image, encode_image

ROTATED_CLOCKWISE = 6


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGB")],
)
def test_accepted_formats_become_rgb_jpeg(image_format, mode):
    photo = process_photo(encode_image(image_format=image_format, mode=mode))

    image = decode_image(photo.contents[PhotoSize.FULL])
    assert (image.format, image.mode) == ("JPEG", "RGB")


def test_orientation_is_applied_to_the_pixels():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE

    photo = process_photo(encode_image((60, 40), exif=exif))

    assert (photo.width, photo.height) == (40, 60)
    assert decode_image(photo.contents[PhotoSize.FULL]).size == (40, 60)


def test_malformed_exif_tag_does_not_prevent_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    exif[ExifTags.Base.Make] = "Camera"
    # Relabels the text of Make (0x010F) as XResolution (0x011A), which is a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    photo = process_photo(encode_image((60, 40), exif=malformed_exif))

    assert (photo.width, photo.height) == (40, 60)


@pytest.mark.parametrize("size", PhotoSize)
def test_gps_data_and_other_metadata_are_removed(size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (44.0, 27.0, 30.0)}
    upload = encode_image(exif=exif, comment=b"private", xmp=b"private")
    assert decode_image(upload).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    content = process_photo(upload).contents[size]

    assert not decode_image(content).getexif()
    assert b"private" not in content


def test_transparent_pixels_become_white():
    photo = process_photo(encode_image(image_format="PNG", mode="RGBA"))

    image = decode_image(photo.contents[PhotoSize.FULL])
    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_long_edge_is_reduced_to_4096_pixels():
    photo = process_photo(encode_image((8192, 100)))

    assert (photo.width, photo.height) == (4096, 50)
