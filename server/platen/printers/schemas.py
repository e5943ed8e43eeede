"""Request and response schemas for printers."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from platen.kiosks.schemas import KioskSummary
from platen.printers.models import PrinterStatus
from platen.schemas import SINGLE_LINE, ApiModel, Omittable, PatchModel, Text

PrinterLabel = Annotated[Text, Field(min_length=1, max_length=80), SINGLE_LINE]
Serial = Annotated[Text, Field(min_length=1, max_length=64)]


class PrinterSummary(ApiModel):
    id: UUID
    version: int
    name: str
    model: str
    serial: str
    status: PrinterStatus
    toner_pct: int | None
    paper_pct: int | None
    last_serviced_at: datetime | None
    kiosk_id: UUID | None
    kiosk: KioskSummary | None
    open_issue_count: int


class PrinterList(ApiModel):
    items: list[PrinterSummary]


class PrinterCreate(ApiModel):
    name: PrinterLabel
    model: PrinterLabel
    serial: Serial
    kiosk_id: UUID | None = None


class PrinterUpdate(PatchModel):
    name: Omittable[PrinterLabel] = None
    model: Omittable[PrinterLabel] = None
    serial: Omittable[Serial] = None
    kiosk_id: UUID | None = None
    retired: Omittable[bool] = None
