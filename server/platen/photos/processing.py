"""Pure, CPU-bound conversion of an upload to auto-oriented JPEGs without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from platen.body_limit import MAX_PHOTO_BYTES
from platen.errors import ApiError, ErrorCode, ValidationFailedError
from platen.photos.schemas import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
# Phones cannot draw a bitmap that is much larger.
MAX_FULL_SIZE = (4096, 4096)
MAX_THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 85


@dataclass(frozen=True)
class ProcessedPhoto:
    width: int
    height: int
    contents: dict[PhotoSize, bytes]


def process_photo(content: bytes) -> ProcessedPhoto:
    """Raise ApiError unless content is a complete image within the limits."""
    if len(content) > MAX_PHOTO_BYTES:
        raise _build_size_error()
    try:
        return _encode_photo(_decode_image(content))
    except Image.DecompressionBombError as error:
        raise _build_size_error() from error
    # Pillow raises each of these types for malformed data.
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise ValidationFailedError(
            {"file": f"must be a complete image: formats={','.join(ACCEPTED_FORMATS)}"}
        ) from error


def _encode_photo(image: Image.Image) -> ProcessedPhoto:
    thumbnail = image.copy()
    thumbnail.thumbnail(MAX_THUMBNAIL_SIZE)
    return ProcessedPhoto(
        width=image.width,
        height=image.height,
        contents={
            PhotoSize.FULL: _encode_jpeg(image),
            PhotoSize.THUMBNAIL: _encode_jpeg(thumbnail),
        },
    )


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read so far.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise _build_size_error()
        source.thumbnail(MAX_FULL_SIZE)
        pixels = source.convert("RGBA")
        orientation = source.getexif().get(ExifTags.Base.Orientation)
    # A new image inherits no EXIF, XMP or comment, and flattens transparency.
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    # On the source, exif_transpose would re-encode every tag and fail on a bad one.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _build_size_error() -> ApiError:
    return ApiError(
        ErrorCode.PAYLOAD_TOO_LARGE,
        f"photo too large: max_bytes={MAX_PHOTO_BYTES} max_pixels={MAX_PIXEL_COUNT}",
    )
