"""Random API writes, chosen from the rows that a team's replicas currently hold."""

from random import Random
from uuid import uuid4

PRIORITIES = ["urgent", "high", "normal", "low"]


class RandomWriter:
    """replicas[0] belongs to the admin."""

    def __init__(self, seed, replicas, kiosk, intake_client):
        self.random = Random(seed)
        self.replicas = replicas
        self.admin_client = replicas[0].client
        self.kiosk_id = str(kiosk.id)
        self.intake_client = intake_client

    async def send_write(self):
        weights = {
            self.apply_task_action: 14,
            self.create_task: 3,
            self.create_printer: 1,
            self.change_printer: 1,
            self.rename_kiosk: 1,
            self.send_reading: 2,
            self.change_settings: 1,
            self.change_user: 1,
        }
        [write] = self.random.choices(list(weights), list(weights.values()))
        has_printers = self.replicas[0].rows["printer"]
        return await (write() if has_printers else self.create_printer())

    def choose_printer(self):
        printers = self.replicas[0].rows["printer"].values()
        return self.random.choice(sorted(printers, key=lambda row: row["serial"]))

    def generate_name(self):
        return f"Name {self.random.getrandbits(32)}"

    def create_task(self):
        body = {
            "id": str(uuid4()),
            "printerId": self.choose_printer()["id"],
            "title": self.generate_name(),
            "type": "repair",
            "priority": self.random.choice(PRIORITIES),
        }
        return self.admin_client.post("/tasks", json=body)

    def apply_task_action(self):
        options_by_action = {}
        for replica in self.replicas:
            tasks = replica.rows["task"].values()
            for task in sorted(tasks, key=lambda row: row["taskNumber"]):
                for action in task["allowedActions"]:
                    options_by_action.setdefault(action, []).append((replica, task))
        actions = sorted(options_by_action.keys() - {"note", "photo"})
        if not actions:
            return self.create_task()
        action = self.random.choice(actions)
        replica, task = self.random.choice(options_by_action[action])
        fields_by_action = {
            "assign": {"assigneeId": self.random.choice(self.replicas).user_id},
            "complete": {"resolution": "Replaced the roller"},
            "edit": {"title": self.generate_name()},
            "priority": {"priority": self.random.choice(PRIORITIES)},
        }
        body = {"version": task["version"]} | fields_by_action.get(action, {})
        if action == "edit":
            return replica.client.patch(f"/tasks/{task['id']}", json=body)
        return replica.client.post(f"/tasks/{task['id']}/{action}", json=body)

    def create_printer(self):
        name = self.generate_name()
        body = {"name": name, "model": name, "serial": name, "kioskId": self.kiosk_id}
        return self.admin_client.post("/admin/printers", json=body)

    def change_printer(self):
        path = f"/admin/printers/{self.choose_printer()['id']}"
        body = self.random.choice(
            [{"name": self.generate_name()}, {"kioskId": None}, None]
        )
        return self.admin_client.request("PATCH" if body else "DELETE", path, json=body)

    def rename_kiosk(self):
        body = {"name": self.generate_name()}
        return self.admin_client.patch(f"/admin/kiosks/{self.kiosk_id}", json=body)

    def send_reading(self):
        body = {
            "serial": self.choose_printer()["serial"],
            "stateReasons": [self.random.choice(["none", "media-jam", "shutdown"])],
            "trays": [{"level": self.random.choice([0, 9, 90]), "maxCapacity": 100}],
        }
        return self.intake_client.post("/intake/readings", json=body)

    def change_settings(self):
        body = {
            "selfClaim": self.random.choice([True, False]),
            "features": self.random.choice([[], ["photos"], ["team_visibility"]]),
        }
        return self.admin_client.patch("/admin/settings", json=body)

    def change_user(self):
        user_id = self.random.choice(self.replicas[1:]).user_id
        body = self.random.choice(
            [
                {"role": "lead"},
                {"role": "technician"},
                {"displayName": self.generate_name()},
            ]
        )
        return self.admin_client.patch(f"/admin/users/{user_id}", json=body)
