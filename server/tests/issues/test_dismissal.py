"""Dismissing an issue, and its effect on the printer."""

import pytest

from tests.support.responses import get_error


def dismiss_issue(client, issue):
    return client.post(f"/issues/{issue.id}/dismiss")


async def test_dismissing_the_last_issue_returns_the_printer_to_ok(
    factory, printer, lead_client
):
    issue = await factory.create_issue(printer)

    response = await dismiss_issue(lead_client, issue)

    assert response.json()["state"] == "resolved"
    assert (await lead_client.get(f"/printers/{printer.id}")).json()["status"] == "ok"


@pytest.mark.parametrize(
    ("code", "expected_levels"),
    [("toner_low", (None, 9)), ("paper_low", (6, None)), ("paper_jam", (6, 9))],
)
async def test_dismissing_a_supply_issue_clears_only_its_level(
    factory, printer, lead_client, code, expected_levels
):
    await factory.update(printer, toner_pct=6, paper_pct=9)

    await dismiss_issue(lead_client, await factory.create_issue(printer, code=code))

    stored_printer = await factory.reload(printer)
    assert (stored_printer.toner_pct, stored_printer.paper_pct) == expected_levels


async def test_dismissing_the_offline_issue_ends_offline_and_clears_the_interval(
    factory, printer, lead_client
):
    await factory.update(printer, offline=True, report_interval_seconds=60)
    issue = await factory.create_issue(printer, code="offline")

    await dismiss_issue(lead_client, issue)

    stored_printer = await factory.reload(printer)
    assert not stored_printer.offline
    assert stored_printer.report_interval_seconds is None


async def test_linked_issue_cannot_be_dismissed(factory, printer, lead, lead_client):
    task = await factory.create_task(printer, lead)
    issue = await factory.create_issue(printer, task_id=task.id)

    assert get_error(await dismiss_issue(lead_client, issue)) == (409, "issue_not_open")


async def test_resolved_issue_cannot_be_dismissed(factory, printer, lead_client):
    issue = await factory.create_issue(printer, state="resolved")

    assert get_error(await dismiss_issue(lead_client, issue)) == (409, "issue_not_open")
