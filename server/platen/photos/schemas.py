"""Request and response schemas for photos."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from fastapi import UploadFile

from platen.schemas import ApiModel, Version


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class PhotoSummary(ApiModel):
    id: UUID
    task_id: UUID
    author_id: UUID
    author_name: str
    width: int
    height: int
    created_at: datetime


class PhotoUpload(ApiModel):
    """A multipart form. The client-generated id makes a retry idempotent."""

    id: UUID
    version: Version
    file: UploadFile
