"""Routes for uploading and downloading a task's photos."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import FileResponse

from platen.auth.dependencies import CurrentUser
from platen.config import AppSettings
from platen.database import DatabaseSession
from platen.photos import service
from platen.photos.schemas import PhotoSize, PhotoSummary, PhotoUpload
from platen.photos.storage import build_photo_path

PHOTO_MEDIA_TYPE = "image/jpeg"
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=86400, immutable",
    "Vary": "Authorization",
}

router = APIRouter(prefix="/tasks/{task_id}/photos", tags=["photos"])


@router.post("", status_code=201)
async def add_photo(
    task_id: UUID,
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    actor: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> PhotoSummary:
    return await service.add_photo(
        session, actor, task_id, upload, settings.upload_directory
    )


@router.get(
    "/{photo_id}",
    response_class=FileResponse,
    responses={200: {"content": {PHOTO_MEDIA_TYPE: {}}}},
)
async def download_photo(
    task_id: UUID,
    photo_id: UUID,
    actor: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    storage_name = await service.get_storage_name(session, actor, task_id, photo_id)
    return FileResponse(
        build_photo_path(settings.upload_directory, storage_name, size),
        media_type=PHOTO_MEDIA_TYPE,
        headers=PHOTO_HEADERS,
    )
