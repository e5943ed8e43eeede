"""Small images, generated in memory."""

from io import BytesIO

from PIL import Image


def encode_image(size=(60, 40), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))
