"""The job that mails each user's unread notifications in one message."""

from datetime import timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, exists, func, literal, or_, select, update

from platen.auth.models import Account
from platen.database import SessionFactory
from platen.issues.models import Issue
from platen.kiosks.models import Kiosk
from platen.mail.delivery import attempt_delivery
from platen.mail.messages import Alert, build_alerts_mail
from platen.mail.sender import MailSender
from platen.notifications.models import Notification
from platen.organizations.models import Feature, Organization
from platen.printers.models import Printer
from platen.users.models import User

MIN_UNREAD_AGE = timedelta(minutes=5)
# Turning email_alerts on must not mail months of old notifications.
MAX_UNREAD_AGE = timedelta(days=7)
MIN_MAIL_INTERVAL = timedelta(minutes=15)

HAS_UNRESOLVED_ISSUE = exists().where(
    Issue.id == any_(Notification.issue_ids), Issue.resolved_at.is_(None)
)
SELECT_DUE_NOTIFICATIONS = (
    select(
        Notification.id,
        Notification.user_id,
        Notification.title,
        Account.email,
        Organization.name.label("organization_name"),
        Printer.name.label("printer_name"),
        Kiosk.location,
    )
    .join_from(Notification, User, User.id == Notification.user_id)
    .join(Account, Account.id == User.account_id)
    .join(Organization, Organization.id == User.org_id)
    .outerjoin(Printer, Printer.id == Notification.printer_id)
    .outerjoin(Kiosk, Kiosk.id == Printer.kiosk_id)
    .where(
        ~Notification.read,
        Notification.email_pending,
        Notification.created_at <= func.now() - MIN_UNREAD_AGE,
        Notification.created_at > func.now() - MAX_UNREAD_AGE,
        or_(func.cardinality(Notification.issue_ids) == 0, HAS_UNRESOLVED_ISSUE),
        Organization.features.contains([Feature.EMAIL_ALERTS]),
        User.active,
        or_(
            User.alerts_emailed_at.is_(None),
            User.alerts_emailed_at <= func.now() - MIN_MAIL_INTERVAL,
        ),
    )
    .order_by(Notification.user_id, Notification.created_at.desc())
)


async def send_alert_mail(
    session_factory: SessionFactory, mail_sender: MailSender
) -> None:
    """Send outside any transaction, so that a slow mail server blocks no request."""
    async with session_factory() as session:
        due_rows = (await session.execute(SELECT_DUE_NOTIFICATIONS)).all()
    for user_id, group in groupby(due_rows, key=lambda row: row.user_id):
        rows = list(group)
        alerts = [Alert(row.title, row.printer_name, row.location) for row in rows]
        mail = build_alerts_mail(rows[0].email, rows[0].organization_name, alerts)
        if await attempt_delivery(mail_sender, mail):
            await _mark_emailed(session_factory, user_id, [row.id for row in rows])


async def _mark_emailed(
    session_factory: SessionFactory, user_id: UUID, notification_ids: list[UUID]
) -> None:
    async with session_factory.begin() as session:
        await session.execute(
            update(User).where(User.id == user_id).values(alerts_emailed_at=func.now())
        )
        await session.execute(
            update(Notification)
            .where(Notification.id == any_(literal(notification_ids, ARRAY(Uuid))))
            .values(email_pending=False)
        )
