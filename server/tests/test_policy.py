"""The access policy's tables: permissions, task visibility and allowed actions."""

from types import SimpleNamespace
from uuid import uuid4

import pytest

from platen.organizations.models import Feature
from platen.policy import (
    Actor,
    build_task_visibility_filter,
    can_view_task,
    compute_permissions,
    list_allowed_actions,
)
from platen.tasks.models import Task, TaskStatus
from platen.users.models import Permission, Role

ACTOR_ID = uuid4()
OTHER_ID = uuid4()
TECHNICIAN = "claim_tasks view_team_tasks attach_photos"
LEAD = "manage_tasks view_team_tasks"


def build_actor(permission_names, user_id=ACTOR_ID, org_id=None):
    permissions = frozenset(map(Permission, permission_names.split()))
    return Actor(user_id, org_id, "Name", permissions, max_active_tasks=5)


def build_task(status, assignee_id):
    return SimpleNamespace(status=TaskStatus(status), assignee_id=assignee_id)


@pytest.mark.parametrize(
    ("role", "self_claim", "features", "expected"),
    [
        (Role.TECHNICIAN, False, [], ""),
        (Role.TECHNICIAN, True, [], "claim_tasks"),
        (Role.TECHNICIAN, False, [Feature.TEAM_VISIBILITY], "view_team_tasks"),
        (Role.TECHNICIAN, False, [Feature.ISSUE_REPORTING], "report_issues"),
        (Role.TECHNICIAN, False, [Feature.PHOTOS], "attach_photos"),
        (Role.TECHNICIAN, False, [Feature.SCANNER], "scan_printers"),
        (Role.TECHNICIAN, False, [Feature.EMAIL_ALERTS], ""),
        (Role.LEAD, False, [], LEAD),
        (Role.LEAD, True, [Feature.PHOTOS], f"{LEAD} claim_tasks attach_photos"),
        (Role.ADMIN, False, [], f"{LEAD} manage_organization"),
    ],
)
def test_permissions_follow_role_and_settings(role, self_claim, features, expected):
    assert compute_permissions(role, self_claim, features) == set(expected.split())


@pytest.mark.parametrize(
    ("permissions", "status", "assignee_id", "expected"),
    [
        ("", "assigned", ACTOR_ID, True),
        ("", "completed", ACTOR_ID, True),
        ("", "open", None, False),
        ("", "assigned", OTHER_ID, False),
        ("claim_tasks", "open", None, True),
        ("claim_tasks", "assigned", OTHER_ID, False),
        ("claim_tasks", "cancelled", None, False),
        ("view_team_tasks", "open", None, True),
        ("view_team_tasks", "completed", OTHER_ID, True),
    ],
)
def test_visibility_follows_permissions_and_assignee(
    permissions, status, assignee_id, expected
):
    task = build_task(status, assignee_id)

    assert can_view_task(build_actor(permissions), task) is expected


@pytest.mark.parametrize(
    ("permissions", "status", "assignee_id", "expected"),
    [
        (TECHNICIAN, "open", None, "claim note photo"),
        (TECHNICIAN, "assigned", ACTOR_ID, "start release note photo"),
        (TECHNICIAN, "in_progress", ACTOR_ID, "pause complete release note photo"),
        (TECHNICIAN, "paused", ACTOR_ID, "start release note photo"),
        (TECHNICIAN, "in_progress", OTHER_ID, "note photo"),
        (TECHNICIAN, "completed", ACTOR_ID, ""),
        ("view_team_tasks", "open", None, "note"),
        ("attach_photos", "assigned", OTHER_ID, ""),
        (LEAD, "open", None, "assign priority edit cancel note"),
        (LEAD, "in_progress", OTHER_ID, "assign release priority edit cancel note"),
        (LEAD, "paused", ACTOR_ID, "assign start release priority edit cancel note"),
        (LEAD, "cancelled", None, ""),
    ],
)
def test_allowed_actions_follow_permissions_and_status(
    permissions, status, assignee_id, expected
):
    task = build_task(status, assignee_id)

    actions = list_allowed_actions(build_actor(permissions), task)

    assert list(actions) == expected.split()


@pytest.mark.parametrize("permissions", ["", "claim_tasks", "view_team_tasks"])
async def test_sql_filter_selects_the_tasks_that_can_be_viewed(
    factory, printer, lead, technician, permissions
):
    actor = build_actor(permissions, technician.id, technician.org_id)
    tasks = [
        await factory.create_task(printer, lead, assignee, **columns)
        for assignee in (None, technician, lead)
        for columns in ({}, {"status": TaskStatus.CANCELLED})
    ]

    selected = await factory.list_rows(Task, build_task_visibility_filter(actor))

    expected_ids = {task.id for task in tasks if can_view_task(actor, task)}
    assert {task.id for task in selected} == expected_ids
