"""Adding a photo to a task, and locating it for a user who can view the task."""

import secrets
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from platen.errors import ApiError, ErrorCode, NotFoundError
from platen.events import TimelineChanged, publish_events
from platen.locks import lock_task
from platen.photos.models import Photo
from platen.photos.processing import process_photo
from platen.photos.queries import get_photo_summary, list_task_photos
from platen.photos.schemas import PhotoSummary, PhotoUpload
from platen.photos.storage import write_photo_files
from platen.policy import Actor, authorize_task_action, build_task_visibility_filter
from platen.tasks.models import Task, TaskAction

MAX_PHOTOS_PER_TASK = 20


async def add_photo(
    session: AsyncSession,
    actor: Actor,
    task_id: UUID,
    upload: PhotoUpload,
    upload_directory: Path,
) -> PhotoSummary:
    """Store a photo. Its author's retry returns the stored record."""
    task = await lock_task(session, actor.org_id, task_id)
    stored_photos = await list_task_photos(session, task_id)
    for stored_photo in stored_photos:
        if stored_photo.id == upload.id and stored_photo.author_id == actor.id:
            return stored_photo
    authorize_task_action(actor, task, TaskAction.PHOTO, upload.version)
    if len(stored_photos) >= MAX_PHOTOS_PER_TASK:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"too many photos: task_id={task_id} limit={MAX_PHOTOS_PER_TASK}",
        )

    photo = await run_in_threadpool(process_photo, await upload.file.read())
    storage_name = await session.scalar(
        insert(Photo)
        .values(
            id=upload.id,
            org_id=actor.org_id,
            task_id=task_id,
            author_id=actor.id,
            storage_name=secrets.token_hex(16),
            width=photo.width,
            height=photo.height,
        )
        .on_conflict_do_nothing()
        .returning(Photo.storage_name)
    )
    if storage_name is None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"photo id is in use: id={upload.id}")
    await publish_events(session, TimelineChanged(org_id=actor.org_id, task_id=task_id))
    summary = await get_photo_summary(session, upload.id)
    # Written last, so that a failed statement leaves no file.
    await write_photo_files(upload_directory, storage_name, photo.contents)
    return summary


async def get_storage_name(
    session: AsyncSession, actor: Actor, task_id: UUID, photo_id: UUID
) -> str:
    storage_name = await session.scalar(
        select(Photo.storage_name)
        .join(Task)
        .where(
            Photo.id == photo_id,
            Photo.task_id == task_id,
            build_task_visibility_filter(actor),
        )
    )
    if storage_name is None:
        raise NotFoundError("photo", photo_id)
    return storage_name
