"""One sample of each mail, to look at without waiting for its job."""

from platen.auth.sign_in_codes import CODE_LIFETIME
from platen.mail.messages import (
    Alert,
    build_alerts_mail,
    build_invitation_mail,
    build_sign_in_code_mail,
)
from platen.users.models import Role

ADDRESS = "maya@northfield.example"
ORGANIZATION = "Northfield Campus Print"
ALERTS = [
    Alert("Urgent: Fuser error", "Law Mono 1", "Law School, reading room"),
    Alert("Assigned to you: Replace black toner cartridge", "Union Color 2", None),
    Alert("3 printers went offline", None, None),
]

MAIL_PREVIEWS = {
    "sign-in-code": build_sign_in_code_mail(ADDRESS, "482913", CODE_LIFETIME),
    "invitation": build_invitation_mail(
        ADDRESS, "Maya Ortiz", Role.TECHNICIAN, ORGANIZATION
    ),
    "alerts": build_alerts_mail(ADDRESS, ORGANIZATION, ALERTS),
}
