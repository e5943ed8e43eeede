"""Routes for reports from kiosks and staff systems, and for managing their keys."""

from uuid import UUID

from fastapi import APIRouter

from platen.auth.dependencies import CurrentAdmin
from platen.database import DatabaseSession
from platen.intake import keys, service
from platen.intake.dependencies import CurrentIntakeKey
from platen.intake.schemas import (
    CreatedIntakeKey,
    IntakeKeyCreate,
    IntakeKeyList,
    IssueReport,
    Reading,
    ReadingResult,
)
from platen.issues.schemas import IssueSummary

router = APIRouter(tags=["intake"])


@router.post("/intake/issues", status_code=201)
async def record_issue_report(
    body: IssueReport, intake_key: CurrentIntakeKey, session: DatabaseSession
) -> IssueSummary:
    """Open an issue, or count a repeated report of an unresolved one."""
    return await service.record_issue_report(session, intake_key, body)


@router.post("/intake/readings")
async def record_reading(
    body: Reading, intake_key: CurrentIntakeKey, session: DatabaseSession
) -> ReadingResult:
    """Update a printer's levels, and open or resolve the issues that they show."""
    return await service.record_reading(session, intake_key, body)


@router.get("/admin/intake-keys")
async def list_intake_keys(
    actor: CurrentAdmin, session: DatabaseSession
) -> IntakeKeyList:
    return IntakeKeyList(items=await keys.list_intake_keys(session, actor.org_id))


@router.post("/admin/intake-keys", status_code=201)
async def create_intake_key(
    body: IntakeKeyCreate, actor: CurrentAdmin, session: DatabaseSession
) -> CreatedIntakeKey:
    return await keys.create_intake_key(session, actor.org_id, body)


@router.delete("/admin/intake-keys/{key_id}", status_code=204)
async def revoke_intake_key(
    key_id: UUID, actor: CurrentAdmin, session: DatabaseSession
) -> None:
    await keys.revoke_intake_key(session, actor.org_id, key_id)
