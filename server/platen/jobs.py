"""Builds the Celery app. Jobs are periodic and find their work in the database."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial

from celery import Celery
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.purge import purge_sign_in_records
from platen.config import WorkerSettings
from platen.database import SessionFactory, open_session_factory
from platen.intake.offline_detection import mark_offline_printers
from platen.mail.sender import MailSender
from platen.notifications.alert_mail import send_alert_mail
from platen.users.invitations import send_invitations

Job = Callable[[SessionFactory], Awaitable[None]]


def create_celery_app(settings: WorkerSettings, mail_sender: MailSender) -> Celery:
    app = Celery("platen", broker=settings.celery_broker_url)
    # Fixed intervals need no schedule file.
    app.conf.beat_scheduler = "celery.beat:Scheduler"

    def schedule_job(name: str, interval: timedelta, job: Job) -> None:
        @app.task(name=name, shared=False)
        def run_task() -> None:
            asyncio.run(run_job(settings.database_url, name, job))

        # A message expires when the next is due, so an outage leaves no backlog.
        seconds = interval.total_seconds()
        app.add_periodic_task(seconds, run_task.s(), name=name, expires=seconds)

    schedule_job(
        "send_invitations",
        timedelta(seconds=30),
        partial(send_invitations, mail_sender=mail_sender),
    )
    schedule_job(
        "send_alert_mail",
        timedelta(minutes=1),
        partial(send_alert_mail, mail_sender=mail_sender),
    )
    schedule_job(
        "mark_offline_printers",
        timedelta(minutes=1),
        partial(run_in_transaction, mark_offline_printers),
    )
    schedule_job(
        "purge_sign_in_records",
        timedelta(minutes=15),
        partial(run_in_transaction, purge_sign_in_records),
    )
    return app


async def run_job(database_url: str, name: str, job: Job) -> None:
    """Run the job, unless an earlier run of it is still in progress on any worker."""
    async with (
        open_session_factory(database_url) as session_factory,
        session_factory.begin() as lock_session,
    ):
        try_lock = func.pg_try_advisory_xact_lock(func.hashtext(name))
        if await lock_session.scalar(select(try_lock)):
            await job(session_factory)


async def run_in_transaction(
    operation: Callable[[AsyncSession], Awaitable[None]],
    session_factory: SessionFactory,
) -> None:
    async with session_factory.begin() as session:
        await operation(session)
