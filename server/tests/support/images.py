"""Small images, generated in memory, and their upload."""

from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(size=(60, 40), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def upload_photo(client, task, content=None, **fields):
    content = encode_image() if content is None else content
    return client.post(
        f"/tasks/{task.id}/photos",
        data={"id": str(uuid4()), "version": task.version} | fields,
        files={"file": ("../photo.jpg", content, "image/jpeg")},
    )
