"""Reporting an issue from the app."""

import pytest

from platen.notifications.models import Notification
from platen.organizations.models import Feature
from tests.support.responses import get_error


@pytest.fixture
async def organization(factory):
    return await factory.create_organization(features=[Feature.ISSUE_REPORTING])


def report_issue(client, printer, summary="Touch screen is cracked"):
    return client.post(
        "/issues", json={"printerId": str(printer.id), "summary": summary}
    )


async def test_report_opens_an_issue_with_source_app(printer, technician_client):
    response = await report_issue(technician_client, printer)

    detail = (await technician_client.get(f"/printers/{printer.id}")).json()
    assert detail["openIssues"] == [response.json()]
    assert response.json()["source"] == "app"


async def test_two_issues_give_attention_and_a_count_of_two(printer, technician_client):
    await report_issue(technician_client, printer, "Streaks on every page")
    await report_issue(technician_client, printer, "Card reader is loose")

    [row] = (await technician_client.get("/printers")).json()["items"]

    assert (row["status"], row["openIssueCount"]) == ("attention", 2)


async def test_report_alerts_leads_other_than_the_reporter(
    factory, printer, admin, lead_client
):
    await report_issue(lead_client, printer)

    notifications = await factory.list_rows(Notification)
    assert [notification.user_id for notification in notifications] == [admin.id]


async def test_repeated_report_does_not_name_a_hidden_task(
    factory, printer, lead, technician_client
):
    hidden_task = await factory.create_task(printer, lead, lead)
    issue = await factory.create_issue(printer, task_id=hidden_task.id)

    body = (await report_issue(technician_client, printer, issue.summary)).json()

    assert (body["id"], body["taskId"]) == (str(issue.id), None)


async def test_report_is_403_without_the_feature(
    factory, organization, printer, admin_client
):
    await factory.update(organization, features=[])

    assert get_error(await report_issue(admin_client, printer)) == (403, "forbidden")


async def test_retired_printer_accepts_no_report(factory, printer, technician_client):
    await factory.update(printer, retired=True)

    response = await report_issue(technician_client, printer)

    assert get_error(response) == (409, "printer_retired")
