"""The kiosks table."""

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from platen.models import Base, OrganizationId, PrimaryKey


class Kiosk(Base):
    __tablename__ = "kiosks"
    __table_args__ = (UniqueConstraint("id", "org_id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationId] = mapped_column(index=True)
    name: Mapped[str] = mapped_column(String(80))
    location: Mapped[str] = mapped_column(String(120))
    notes: Mapped[str | None] = mapped_column(String(500))
