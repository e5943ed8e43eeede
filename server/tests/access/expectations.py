"""For every route: a valid request, and the outcome that each kind of caller gets."""

from dataclasses import dataclass, field

from platen.tasks.models import TaskStatus
from tests.support.images import encode_image
from tests.support.sign_in import AUTHORIZATION_QUERY

ALLOWED = "allowed"
UNAUTHENTICATED = (401, "unauthenticated")
NOT_AUTHORIZED = (403, "not_authorized")
FORBIDDEN = (403, "forbidden")
NOT_FOUND = (404, "not_found")
# The sign-in routes ignore the bearer token, and refuse an unknown code or token.
INVALID_GRANT = "invalid grant"

MEMBERS = {
    "no_token": UNAUTHENTICATED,
    "no_membership": NOT_AUTHORIZED,
    "disabled_admin": NOT_AUTHORIZED,
    "technician": ALLOWED,
    "lead": ALLOWED,
    "admin": ALLOWED,
    "foreign_admin": ALLOWED,
}
CALLERS = list(MEMBERS)
LEADS = MEMBERS | {"technician": FORBIDDEN}
ADMINS = LEADS | {"lead": FORBIDDEN}
# For a request that names one of the organization's records.
SCOPED = {"foreign_admin": NOT_FOUND}
PUBLIC = dict.fromkeys(CALLERS, ALLOWED)
GRANT_HOLDERS = dict.fromkeys(CALLERS, INVALID_GRANT)
INTAKE_KEYS = dict.fromkeys(CALLERS, UNAUTHENTICATED)


@dataclass(frozen=True)
class Route:
    """A {name} in a path or a body stands for the id of the test's record."""

    outcomes: dict
    json: dict | None = None
    task_status: TaskStatus = TaskStatus.IN_PROGRESS
    request_options: dict = field(default_factory=dict)


NEW_ID = "6f1c1f0e-52f7-4c57-9d0b-0c9c2f0f6a11"
VERSION = {"version": 1}
NEW_TASK = {
    "id": NEW_ID,
    "printerId": "{printer_id}",
    "title": "Fix the tray",
    "type": "repair",
    "priority": "low",
}
NEW_PRINTER = {"name": "Mono", "model": "M611", "serial": "NEW-1"}
NEW_USER = {"email": "new@team.example", "displayName": "Ada", "role": "lead"}
PHOTO_UPLOAD = {"data": VERSION | {"id": NEW_ID}, "files": {"file": encode_image()}}
SIGN_IN_FORM = {
    "params": AUTHORIZATION_QUERY,
    "data": {"email": "new@team.example", "request_id": NEW_ID},
}
OAUTH_FORM = {"data": {"client_id": "platen-app", "token": "unknown"}}

ROUTES = {
    "GET /health": Route(PUBLIC),
    "GET /auth/authorize": Route(PUBLIC, request_options=SIGN_IN_FORM),
    "POST /auth/authorize": Route(PUBLIC, request_options=SIGN_IN_FORM),
    "POST /auth/resend": Route(GRANT_HOLDERS, request_options=SIGN_IN_FORM),
    "POST /auth/verify": Route(GRANT_HOLDERS, request_options=SIGN_IN_FORM),
    "POST /auth/token": Route(GRANT_HOLDERS, request_options=OAUTH_FORM),
    "POST /auth/refresh": Route(GRANT_HOLDERS, request_options=OAUTH_FORM),
    "POST /auth/logout": Route(PUBLIC, request_options=OAUTH_FORM),
    "GET /me": Route(MEMBERS),
    "PATCH /me": Route(MEMBERS, {"notifyPrefs": {"assigned": False}}),
    "PUT /me/push-tokens/{token}": Route(MEMBERS),
    "DELETE /me/push-tokens/{token}": Route(MEMBERS),
    "GET /users": Route(LEADS),
    "GET /tasks?scope=mine": Route(MEMBERS),
    "GET /tasks?scope=available": Route(MEMBERS),
    "GET /tasks?scope=history": Route(MEMBERS),
    "GET /tasks?scope=team": Route(LEADS),
    "POST /tasks": Route(LEADS | SCOPED, NEW_TASK),
    "GET /tasks/{task_id}": Route(MEMBERS | SCOPED),
    "PATCH /tasks/{task_id}": Route(LEADS | SCOPED, VERSION | {"title": "Edited"}),
    "POST /tasks/{task_id}/claim": Route(MEMBERS | SCOPED, VERSION, TaskStatus.OPEN),
    "POST /tasks/{task_id}/start": Route(MEMBERS | SCOPED, VERSION, TaskStatus.PAUSED),
    "POST /tasks/{task_id}/pause": Route(MEMBERS | SCOPED, VERSION),
    "POST /tasks/{task_id}/release": Route(MEMBERS | SCOPED, VERSION),
    "POST /tasks/{task_id}/complete": Route(
        MEMBERS | SCOPED, VERSION | {"resolution": "Fixed"}
    ),
    "POST /tasks/{task_id}/assign": Route(
        LEADS | SCOPED, VERSION | {"assigneeId": "{user_id}"}
    ),
    "POST /tasks/{task_id}/priority": Route(
        LEADS | SCOPED, VERSION | {"priority": "low"}
    ),
    "POST /tasks/{task_id}/cancel": Route(LEADS | SCOPED, VERSION),
    "POST /tasks/{task_id}/notes": Route(
        MEMBERS | SCOPED, VERSION | {"id": NEW_ID, "text": "Note"}
    ),
    "POST /tasks/{task_id}/photos": Route(
        MEMBERS | SCOPED, request_options=PHOTO_UPLOAD
    ),
    "GET /tasks/{task_id}/photos/{photo_id}": Route(MEMBERS | SCOPED),
    "GET /printers": Route(MEMBERS),
    "GET /printers/{printer_id}": Route(MEMBERS | SCOPED),
    "POST /issues": Route(
        MEMBERS | SCOPED, {"printerId": "{printer_id}", "summary": "Jam"}
    ),
    "POST /issues/{issue_id}/dismiss": Route(LEADS | SCOPED),
    "GET /notifications": Route(MEMBERS),
    "POST /notifications/read-all": Route(MEMBERS),
    "PATCH /notifications/{notification_id}": Route(MEMBERS | SCOPED, {"read": True}),
    "GET /admin/settings": Route(ADMINS),
    "PATCH /admin/settings": Route(ADMINS, {"selfClaim": False}),
    "GET /admin/users": Route(ADMINS),
    "POST /admin/users": Route(ADMINS, NEW_USER),
    "PATCH /admin/users/{user_id}": Route(ADMINS | SCOPED, {"active": False}),
    "DELETE /admin/users/{user_id}": Route(ADMINS | SCOPED),
    "GET /admin/kiosks": Route(ADMINS),
    "POST /admin/kiosks": Route(ADMINS, {"name": "Kiosk", "location": "Lobby"}),
    "PATCH /admin/kiosks/{kiosk_id}": Route(ADMINS | SCOPED, {"name": "Edited"}),
    "DELETE /admin/kiosks/{kiosk_id}": Route(ADMINS | SCOPED),
    "GET /admin/printers": Route(ADMINS),
    "POST /admin/printers": Route(ADMINS, NEW_PRINTER),
    "PATCH /admin/printers/{printer_id}": Route(ADMINS | SCOPED, {"name": "Edited"}),
    "DELETE /admin/printers/{printer_id}": Route(
        ADMINS | SCOPED, task_status=TaskStatus.COMPLETED
    ),
    "GET /admin/intake-keys": Route(ADMINS),
    "POST /admin/intake-keys": Route(ADMINS, {"name": "Agent"}),
    "DELETE /admin/intake-keys/{key_id}": Route(ADMINS | SCOPED),
    "POST /intake/issues": Route(INTAKE_KEYS, {"serial": "SN-1", "summary": "Jam"}),
    "POST /intake/readings": Route(INTAKE_KEYS, {"serial": "SN-1"}),
}

# Every body field that refers to a record, as (route, field, value).
BODY_REFERENCES = [
    ("POST /tasks", "printerId", "{printer_id}"),
    ("POST /tasks", "assigneeId", "{user_id}"),
    ("POST /tasks", "issueIds", ["{issue_id}"]),
    ("PATCH /tasks/{task_id}", "issueIds", ["{issue_id}"]),
    ("POST /tasks/{task_id}/assign", "assigneeId", "{user_id}"),
    ("POST /issues", "printerId", "{printer_id}"),
    ("POST /admin/printers", "kioskId", "{kiosk_id}"),
    ("PATCH /admin/printers/{printer_id}", "kioskId", "{kiosk_id}"),
    ("POST /admin/intake-keys", "kioskId", "{kiosk_id}"),
]
