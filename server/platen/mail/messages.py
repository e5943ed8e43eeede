"""The mails that Platen sends, each rendered as plain text and as HTML.

Subjects contain no user-supplied text, so that none can reach a header.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from platen.mail.sender import LOGO_CONTENT_ID, Mail
from platen.users.models import Role

MAX_LISTED_ALERTS = 20
ROLE_LABELS = {
    Role.TECHNICIAN: "a technician",
    Role.LEAD: "a team lead",
    Role.ADMIN: "an administrator",
}

TEMPLATES = Environment(
    loader=PackageLoader("platen.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class Alert:
    title: str
    printer_name: str | None
    location: str | None


def build_sign_in_code_mail(to: str, code: str, lifetime: timedelta) -> Mail:
    return _render_mail(
        "sign_in_code",
        to,
        f"{code} is your Platen sign-in code",
        code=code,
        lifetime_minutes=lifetime // timedelta(minutes=1),
    )


def build_invitation_mail(
    to: str, display_name: str, role: Role, organization_name: str
) -> Mail:
    return _render_mail(
        "invitation",
        to,
        "You have been invited to Platen",
        display_name=display_name,
        role_label=ROLE_LABELS[role],
        organization_name=organization_name,
    )


def build_alerts_mail(to: str, organization_name: str, alerts: Sequence[Alert]) -> Mail:
    noun = "alert" if len(alerts) == 1 else "alerts"
    heading = f"{len(alerts)} unread {noun}"
    return _render_mail(
        "alerts",
        to,
        f"{heading} in Platen",
        heading=heading,
        organization_name=organization_name,
        alerts=alerts[:MAX_LISTED_ALERTS],
        unlisted_count=len(alerts[MAX_LISTED_ALERTS:]),
    )


def _render_mail(template_name: str, to: str, subject: str, **values: object) -> Mail:
    context = {"to": to, "subject": subject, "logo_id": LOGO_CONTENT_ID, **values}
    return Mail(
        to=to,
        subject=subject,
        text=TEMPLATES.get_template(f"{template_name}.txt").render(context),
        html=TEMPLATES.get_template(f"{template_name}.html").render(context),
    )
