"""The database refuses rows that break an invariant, whatever code writes them."""

from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import IntegrityError

from platen.issues.models import Issue, IssueState
from platen.printers.models import Printer

NOW = datetime(2027, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("columns", "constraint"),
    [
        ({"status": "open"}, "status_matches_assignee"),
        ({"assignee_id": None}, "status_matches_assignee"),
        ({"status": "cancelled"}, "status_matches_closed_at"),
        ({"closed_at": NOW}, "status_matches_closed_at"),
        ({"completed_at": NOW}, "status_matches_completed_at"),
        (
            {"status": "completed", "closed_at": NOW, "completed_at": NOW},
            "status_matches_resolution",
        ),
    ],
)
async def test_task_columns_must_match_its_status(
    factory, printer, lead, columns, constraint
):
    task = await factory.create_task(printer, lead, lead)

    with pytest.raises(IntegrityError, match=constraint):
        await factory.update(task, **columns)


@pytest.mark.parametrize("column", ["assignee_id", "created_by", "printer_id"])
async def test_task_cannot_reference_another_organization(
    factory, printer, lead, column
):
    task = await factory.create_task(printer, lead, lead)
    create = factory.create_printer if column == "printer_id" else factory.create_user
    foreign_record = await create(await factory.create_organization())

    with pytest.raises(IntegrityError, match=f"fk_tasks_{column}"):
        await factory.update(task, **{column: foreign_record.id})


async def test_printer_cannot_reference_a_kiosk_of_another_organization(
    factory, printer
):
    kiosk = await factory.create_kiosk(await factory.create_organization())

    with pytest.raises(IntegrityError, match="fk_printers_kiosk_id"):
        await factory.update(printer, kiosk_id=kiosk.id)


async def test_task_number_is_unique_in_an_organization(factory, printer, lead):
    await factory.create_task(printer, lead, task_number=1042)

    with pytest.raises(IntegrityError, match="uq_tasks_task_number"):
        await factory.create_task(printer, lead, task_number=1042)


@pytest.mark.parametrize("column", ["toner_pct", "paper_pct"])
@pytest.mark.parametrize("level", [-1, 101])
async def test_level_must_be_a_percentage(factory, printer, column, level):
    with pytest.raises(IntegrityError, match=f"{column}_range"):
        await factory.update(printer, **{column: level})


async def test_serial_is_unique_regardless_of_case(factory, organization):
    await factory.create_printer(organization, serial="AB-12")

    with pytest.raises(IntegrityError, match="uq_printers_serial"):
        await factory.create_printer(organization, serial="ab-12")


async def test_serial_of_a_deleted_printer_can_be_reused(factory, organization):
    await factory.create_printer(organization, serial="AB-12", deleted_at=NOW)

    await factory.create_printer(organization, serial="AB-12")

    assert len(await factory.list_rows(Printer)) == 2


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({"code": "paper_jam"}, {"code": "paper_jam"}),
        ({"summary": "Door open"}, {"summary": "DOOR OPEN"}),
    ],
)
async def test_printer_has_one_unresolved_issue_per_fault(
    factory, printer, first, second
):
    await factory.create_issue(printer, **first)

    with pytest.raises(IntegrityError, match="uq_issues_unresolved"):
        await factory.create_issue(printer, **second)


async def test_resolved_issue_does_not_block_its_code(factory, printer):
    await factory.create_issue(printer, code="paper_jam", state=IssueState.RESOLVED)

    await factory.create_issue(printer, code="paper_jam")

    assert len(await factory.list_rows(Issue)) == 2


async def test_linked_issue_needs_a_task(factory, printer):
    with pytest.raises(IntegrityError, match="state_matches_task"):
        await factory.create_issue(printer, state=IssueState.LINKED)


async def test_account_has_one_membership(factory, technician):
    organization = await factory.create_organization()

    with pytest.raises(IntegrityError, match="uq_users_account_id"):
        await factory.create_user(organization, account_id=technician.account_id)
