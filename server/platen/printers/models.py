"""The printers table. A printer's status is derived, so it has no column."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, String, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from platen.models import Base, OrganizationId, PrimaryKey, build_scoped_foreign_key


class PrinterStatus(StrEnum):
    OK = auto()
    ATTENTION = auto()
    OFFLINE = auto()
    RETIRED = auto()


class Printer(Base):
    """A printer. A deleted one keeps its row, so that past work stays named."""

    __tablename__ = "printers"
    __table_args__ = (
        UniqueConstraint("id", "org_id"),
        build_scoped_foreign_key("kiosk_id", "kiosks"),
        CheckConstraint("toner_pct BETWEEN 0 AND 100", name="toner_pct_range"),
        CheckConstraint("paper_pct BETWEEN 0 AND 100", name="paper_pct_range"),
        CheckConstraint("open_issue_count >= 0", name="open_issue_count_range"),
        Index(
            "uq_printers_serial",
            "org_id",
            text("lower(serial)"),
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationId]
    kiosk_id: Mapped[UUID | None] = mapped_column(index=True)
    version: Mapped[int] = mapped_column(default=1)
    name: Mapped[str] = mapped_column(String(80))
    model: Mapped[str] = mapped_column(String(80))
    serial: Mapped[str] = mapped_column(String(64))
    retired: Mapped[bool] = mapped_column(default=False)
    offline: Mapped[bool] = mapped_column(default=False)
    # Unresolved issues, linked ones included; maintained under the printer's lock.
    open_issue_count: Mapped[int] = mapped_column(default=0)
    toner_pct: Mapped[int | None]
    paper_pct: Mapped[int | None]
    # Issue codes of the most recent reading that included stateReasons.
    state_reason_codes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    report_interval_seconds: Mapped[int | None]
    last_reading_at: Mapped[datetime | None]
    last_serviced_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
