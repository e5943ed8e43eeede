"""Writing a photo's files."""

import pytest

from platen.photos.schemas import PhotoSize
from platen.photos.storage import build_photo_path, write_photo_files

CONTENTS = {PhotoSize.FULL: b"full", PhotoSize.THUMBNAIL: b"thumbnail"}


async def test_missing_upload_directory_is_created(tmp_path):
    upload_directory = tmp_path / "uploads"

    await write_photo_files(upload_directory, "name", CONTENTS)

    full_path = build_photo_path(upload_directory, "name", PhotoSize.FULL)
    assert full_path.read_bytes() == b"full"


async def test_failed_write_removes_the_files_written_before_it(tmp_path):
    build_photo_path(tmp_path, "name", PhotoSize.THUMBNAIL).mkdir()

    with pytest.raises(FileExistsError):
        await write_photo_files(tmp_path, "name", CONTENTS)

    assert not build_photo_path(tmp_path, "name", PhotoSize.FULL).exists()
