"""Creates one record of each type, and sends a route's request with their ids."""

import json
import re
from uuid import uuid4

from platen.intake.models import IntakeKey
from platen.organizations.models import Feature
from platen.tasks.models import TaskStatus
from tests.access.expectations import ROUTES
from tests.support.notifications import create_notification


def create_organization(factory):
    return factory.create_organization(features=list(Feature))


async def create_records(factory, organization, member, task_status):
    """Return the records by placeholder. The task and notification are member's."""
    printer = await factory.create_printer(organization)
    assignee = None if task_status is TaskStatus.OPEN else member
    intake_key = IntakeKey(
        org_id=organization.id, name="Agent", key_hash=uuid4().hex, key_prefix="key"
    )
    return {
        "user_id": await factory.create_user(organization),
        "kiosk_id": await factory.create_kiosk(organization),
        "printer_id": printer,
        "issue_id": await factory.create_issue(printer),
        "task_id": await factory.create_task(
            printer, member, assignee, status=task_status
        ),
        "notification_id": await create_notification(factory, member),
        "key_id": await factory.insert(intake_key),
    }


def get_ids(records):
    return {placeholder: str(record.id) for placeholder, record in records.items()}


def substitute_ids(template, ids):
    text = re.sub(r"\{(\w+)\}", lambda match: ids[match[1]], json.dumps(template))
    return json.loads(text)


def send_request(client, route_name, ids, **body_overrides):
    route = ROUTES[route_name]
    method, path = route_name.format(token="device", **ids).split()
    body = route.json and substitute_ids(route.json, ids) | body_overrides
    return client.request(method, path, json=body, **route.request_options)
