"""Request and response schemas for kiosks."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from platen.schemas import SINGLE_LINE, ApiModel, Omittable, PatchModel, Text

KioskName = Annotated[Text, Field(min_length=1, max_length=80), SINGLE_LINE]
KioskLocation = Annotated[Text, Field(min_length=1, max_length=120), SINGLE_LINE]
# Blank notes are stored as null.
KioskNotes = Annotated[
    Annotated[Text, Field(max_length=500)] | None,
    AfterValidator(lambda notes: notes or None),
]


class KioskSummary(ApiModel):
    id: UUID
    name: str
    location: str
    notes: str | None


class ManagedKiosk(KioskSummary):
    printer_count: int
    intake_key_count: int


class ManagedKioskList(ApiModel):
    items: list[ManagedKiosk]


class KioskCreate(ApiModel):
    name: KioskName
    location: KioskLocation
    notes: KioskNotes = None


class KioskUpdate(PatchModel):
    name: Omittable[KioskName] = None
    location: Omittable[KioskLocation] = None
    notes: KioskNotes = None
