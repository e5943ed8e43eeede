"""One user's lists, fetched once and then changed only by socket events."""

SCOPE_PERMISSIONS = {"available": "claim_tasks", "team": "manage_tasks"}
SCOPE_FILTERS = {
    "mine": lambda task, user_id: (
        not task["closedAt"] and task["assigneeId"] == user_id
    ),
    "available": lambda task, _user_id: task["status"] == "open",
    "team": lambda task, _user_id: not task["closedAt"],
    "history": lambda task, _user_id: task["closedAt"],
}


async def fetch_rows(client, path):
    items = (await client.get(path)).raise_for_status().json()["items"]
    return {item["id"]: normalize_row(item) for item in items}


def normalize_row(row):
    """Renaming a printer does not resend paged rows: History and notifications."""
    is_paged_row = row.get("closedAt") or "read" in row
    return row | {"printerName": None} if is_paged_row else row


class Replica:
    def __init__(self, user, client, socket):
        self.user_id = str(user.id)
        self.client = client
        self.socket = socket
        self.scopes = []
        self.rows = {}

    async def reload_lists(self):
        permissions = (await self.client.get("/me")).json()["permissions"]
        self.scopes = ["mine", "history"] + [
            scope for scope, name in SCOPE_PERMISSIONS.items() if name in permissions
        ]
        lists = await self.fetch_lists()
        self.rows = {"task": {}}
        for scope in self.scopes:
            self.rows["task"] |= lists.pop(scope)
        self.rows |= lists

    async def fetch_lists(self):
        paths = {scope: f"/tasks?scope={scope}" for scope in self.scopes}
        paths |= {"printer": "/printers", "notification": "/notifications?limit=200"}
        return {
            name: await fetch_rows(self.client, path) for name, path in paths.items()
        }

    async def apply_events(self):
        for event in await self.socket.receive_events():
            record_type, change = event["type"].split(".")
            row = event["data"]
            if record_type == "access":
                await self.reload_lists()
            elif change == "removed":
                self.rows[record_type].pop(row["id"], None)
            elif record_type != "timeline":
                self.rows[record_type][row["id"]] = normalize_row(row)

    def derive_lists(self):
        lists = {name: self.rows[name] for name in ("printer", "notification")}
        for scope in self.scopes:
            lists[scope] = {
                task_id: task
                for task_id, task in self.rows["task"].items()
                if SCOPE_FILTERS[scope](task, self.user_id)
            }
        return lists
