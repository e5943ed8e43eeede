"""The photos table. The image files are in the upload directory."""

from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from platen.models import (
    Base,
    InsertTime,
    OrganizationId,
    PrimaryKey,
    build_scoped_foreign_key,
)


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        build_scoped_foreign_key("task_id", "tasks"),
        build_scoped_foreign_key("author_id", "users"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationId]
    task_id: Mapped[UUID] = mapped_column(index=True)
    author_id: Mapped[UUID]
    storage_name: Mapped[str] = mapped_column(String(64))
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[InsertTime]
