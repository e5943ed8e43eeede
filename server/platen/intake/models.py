"""The intake keys table. Revoking a key deletes its row."""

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


class IntakeKey(Base):
    __tablename__ = "intake_keys"
    __table_args__ = (
        build_scoped_foreign_key("kiosk_id", "kiosks", ondelete="CASCADE"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationId] = mapped_column(index=True)
    kiosk_id: Mapped[UUID | None] = mapped_column(index=True)
    name: Mapped[str] = mapped_column(String(80))
    key_hash: Mapped[str] = mapped_column(String(64), unique=True)
    key_prefix: Mapped[str] = mapped_column(String(32))
    created_at: Mapped[InsertTime]
