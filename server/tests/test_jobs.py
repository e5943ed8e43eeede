"""The Celery app's schedule, and the mutual exclusion of a job's runs."""

import asyncio

import pytest

from platen.config import WorkerSettings
from platen.jobs import create_celery_app, run_job


@pytest.fixture
def celery_app(settings, mail_sender):
    worker_settings = WorkerSettings(**dict(settings), celery_broker_url="memory://")
    return create_celery_app(worker_settings, mail_sender)


async def apply_task(celery_app, name):
    # A task starts its own event loop, so it needs its own thread.
    return await asyncio.to_thread(celery_app.tasks[name].apply)


async def test_every_scheduled_job_runs(celery_app):
    states = {
        entry["task"]: (await apply_task(celery_app, entry["task"])).state
        for entry in celery_app.conf.beat_schedule.values()
    }

    assert states == {
        "send_invitations": "SUCCESS",
        "send_alert_mail": "SUCCESS",
        "mark_offline_printers": "SUCCESS",
        "purge_sign_in_records": "SUCCESS",
    }


async def test_job_uses_the_given_mail_sender(
    factory, organization, celery_app, mail_sender
):
    await factory.create_user(organization, invitation_pending=True)

    await apply_task(celery_app, "send_invitations")

    assert len(mail_sender.sent_mails) == 1


@pytest.mark.parametrize(("second_name", "is_run"), [("first", False), ("other", True)])
async def test_job_is_skipped_only_while_the_same_job_runs(
    settings, second_name, is_run
):
    second_job_ran = asyncio.Event()

    async def run_second_job(_session_factory):
        second_job_ran.set()

    async def run_first_job(_session_factory):
        await run_job(settings.database_url, second_name, run_second_job)

    await run_job(settings.database_url, "first", run_first_job)

    assert second_job_ran.is_set() is is_run
