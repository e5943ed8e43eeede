"""The job that mails an invitation to each newly added user."""

from sqlalchemy import select, update

from platen.auth.models import Account
from platen.database import SessionFactory
from platen.mail.delivery import attempt_delivery
from platen.mail.messages import build_invitation_mail
from platen.mail.sender import MailSender
from platen.organizations.models import Organization
from platen.users.models import User

SELECT_PENDING_INVITATIONS = (
    select(User.id, Account.email, User.display_name, User.role, Organization.name)
    .join_from(User, Account)
    .join(Organization)
    .where(User.invitation_pending, User.active)
    .order_by(User.created_at)
)


async def send_invitations(
    session_factory: SessionFactory, mail_sender: MailSender
) -> None:
    """Send outside any transaction, so that a slow mail server blocks no request."""
    async with session_factory() as session:
        invitations = (await session.execute(SELECT_PENDING_INVITATIONS)).all()
    for user_id, email, display_name, role, organization_name in invitations:
        mail = build_invitation_mail(email, display_name, role, organization_name)
        if await attempt_delivery(mail_sender, mail):
            async with session_factory.begin() as session:
                await session.execute(
                    update(User)
                    .where(User.id == user_id)
                    .values(invitation_pending=False)
                )
