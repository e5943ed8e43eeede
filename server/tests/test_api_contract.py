"""Requests that Schemathesis generates from the OpenAPI schema."""

import asyncio
import sys

import pytest

from platen.organizations.models import Feature
from tests.support.images import upload_photo

# Path parameters name existing records, so that requests get past the 404 check.
# DELETE operations get neither those nor ids from responses, such as the caller's own.
CONFIGURATION = """
seed = 1
suppress-health-check = ["all"]
max-redirects = 0
headers.Authorization = "Bearer {access_token}"
generation = {{ max-examples = 8, database = "none", no-shrink = true }}
phases.fuzzing.extra-data-sources.responses = false

[[operations]]
include-path-regex = "^/intake/"
headers.Authorization = "Bearer {intake_key}"
parameters."body.serial" = "{printer.serial}"

[[operations]]
exclude-method = "DELETE"
exclude-path-regex = "^/intake/"

[operations.parameters]
"path.issue_id" = "{issue.id}"
"path.kiosk_id" = "{kiosk.id}"
"path.photo_id" = "{photo_id}"
"path.printer_id" = "{printer.id}"
"path.task_id" = "{task.id}"
"path.user_id" = "{user.id}"
"body.assigneeId" = "{user.id}"
"body.printerId" = "{printer.id}"
"body.version" = {task.version}
"""
CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)


@pytest.fixture
async def configuration(
    factory, organization, printer, technician, admin, admin_client
):
    await factory.update(organization, features=list(Feature))
    task = await factory.create_task(printer, admin)
    key_response = await admin_client.post("/admin/intake-keys", json={"name": "All"})
    return CONFIGURATION.format(
        access_token=await factory.create_access_token(admin),
        intake_key=key_response.json()["key"],
        issue=await factory.create_issue(printer),
        kiosk=await factory.create_kiosk(organization),
        photo_id=(await upload_photo(admin_client, task)).json()["id"],
        printer=printer,
        task=task,
        user=technician,
    )


async def test_generated_requests_get_no_5xx_and_responses_match_their_schemas(
    start_server, configuration, tmp_path
):
    server = await start_server()
    (tmp_path / "schemathesis.toml").write_text(configuration)

    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "run"),
        f"{server.url}/openapi.json",
        "--phases=fuzzing",
        f"--checks={','.join(CHECKS)}",
        cwd=tmp_path,
    )

    assert await process.wait() == 0, f"server log: {server.log_path}"
