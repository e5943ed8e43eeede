"""Builds valid task requests, so that a test states only the field it is about."""

from uuid import uuid4


def send_action(client, task, action, **fields):
    """Request an action on the version that the task object holds."""
    default_fields = {
        "complete": {"resolution": "Replaced the fuser"},
        "priority": {"priority": "high"},
        "edit": {"title": "Edited title"},
        "note": {"id": str(uuid4()), "text": "Ordered a fuser"},
    }
    body = {"version": task.version, **default_fields.get(action, {}), **fields}
    if action == "edit":
        return client.patch(f"/tasks/{task.id}", json=body)
    path = "notes" if action == "note" else action
    return client.post(f"/tasks/{task.id}/{path}", json=body)


def send_assignment(client, task, assignee):
    return send_action(client, task, "assign", assigneeId=str(assignee.id))


def send_new_task(client, printer, **fields):
    body = {
        "id": str(uuid4()),
        "printerId": str(printer.id),
        "title": "Clear the paper jam",
        "type": "repair",
        "priority": "normal",
    }
    return client.post("/tasks", json=body | fields)


async def fetch_task(client, task):
    return (await client.get(f"/tasks/{task.id}")).raise_for_status().json()
