"""Request and response schemas for intake reports and intake keys."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, ConfigDict, Field

from platen.issues.schemas import SummaryText
from platen.printers.models import PrinterStatus
from platen.printers.schemas import Serial
from platen.schemas import SINGLE_LINE, ApiModel, Text

MAX_CODE_LENGTH = 64
MAX_REPORT_INTERVAL_SECONDS = 7 * 24 * 60 * 60


def _normalize_code(code: str) -> str | None:
    # Lowercasing can lengthen text that is not ASCII.
    return code.lower()[:MAX_CODE_LENGTH] or None


def _split_keywords(value: object) -> object:
    """IPP clients give a lone keyword, or comma-separated ones, as one string."""
    return value.split(",") if isinstance(value, str) else value


Keyword = Annotated[Text, Field(max_length=255)]
IssueCode = Annotated[
    Text, Field(max_length=MAX_CODE_LENGTH), AfterValidator(_normalize_code)
]


class IntakeModel(ApiModel):
    # Serials, vendor error codes and Printer MIB supply types can be JSON numbers.
    model_config = ConfigDict(coerce_numbers_to_str=True)


class IssueReport(IntakeModel):
    serial: Serial
    summary: SummaryText
    code: IssueCode | None = None


class Measurement(IntakeModel):
    """A level and a capacity in the same unit. Null or negative means unknown."""

    level: int | None
    max_capacity: int | None


class Supply(Measurement):
    type: str | None = None


class Reading(IntakeModel):
    """Raw IPP or Printer MIB values. An omitted or null field changes nothing."""

    serial: Serial
    state_reasons: Annotated[list[Keyword] | None, BeforeValidator(_split_keywords)] = (
        None
    )
    supplies: list[Supply] | None = None
    trays: list[Measurement] | None = None
    report_interval_seconds: int | None = Field(
        default=None, ge=1, le=MAX_REPORT_INTERVAL_SECONDS
    )


class ReadingResult(ApiModel):
    """The printer's state after a reading."""

    serial: str
    status: PrinterStatus
    toner_pct: int | None
    paper_pct: int | None
    open_issue_count: int


class IntakeKeyCreate(ApiModel):
    name: Annotated[Text, Field(min_length=1, max_length=80), SINGLE_LINE]
    kiosk_id: UUID | None = None


class IntakeKeySummary(ApiModel):
    id: UUID
    name: str
    kiosk_id: UUID | None
    kiosk_name: str | None
    key_prefix: str
    created_at: datetime


class CreatedIntakeKey(IntakeKeySummary):
    """The only response that contains the key."""

    key: str


class IntakeKeyList(ApiModel):
    items: list[IntakeKeySummary]
