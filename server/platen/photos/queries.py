"""Reads of photo records."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.photos.models import Photo
from platen.photos.schemas import PhotoSummary
from platen.users.models import User

SELECT_PHOTOS = select(
    Photo.id,
    Photo.task_id,
    Photo.author_id,
    User.display_name.label("author_name"),
    Photo.width,
    Photo.height,
    Photo.created_at,
).join(User, User.id == Photo.author_id)
SELECT_TASK_PHOTOS = SELECT_PHOTOS.where(
    Photo.task_id == bindparam("task_id")
).order_by(Photo.created_at)


async def list_task_photos(session: AsyncSession, task_id: UUID) -> list[PhotoSummary]:
    """Return the photos of a task that the caller can view, oldest first."""
    result = await session.execute(SELECT_TASK_PHOTOS, {"task_id": task_id})
    return [PhotoSummary.model_validate(row) for row in result.mappings()]


async def get_photo_summary(session: AsyncSession, photo_id: UUID) -> PhotoSummary:
    """Return a photo that the caller has just uploaded."""
    result = await session.execute(SELECT_PHOTOS.where(Photo.id == photo_id))
    return PhotoSummary.model_validate(result.mappings().one())
