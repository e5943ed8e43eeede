"""Photo files in the upload directory, under generated names."""

from contextlib import AsyncExitStack
from pathlib import Path

import aiofiles
import aiofiles.os

from platen.photos.schemas import PhotoSize


def build_photo_path(
    upload_directory: Path, storage_name: str, size: PhotoSize
) -> Path:
    return upload_directory / f"{storage_name}-{size}.jpg"


async def write_photo_files(
    upload_directory: Path, storage_name: str, contents: dict[PhotoSize, bytes]
) -> None:
    """Write every size or, if a write fails, leave no file."""
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    async with AsyncExitStack() as cleanup:
        for size, content in contents.items():
            path = build_photo_path(upload_directory, storage_name, size)
            async with aiofiles.open(path, "xb") as file:
                cleanup.push_async_callback(aiofiles.os.remove, path)
                await file.write(content)
        cleanup.pop_all()
