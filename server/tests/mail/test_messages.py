"""The content of each mail, and the escaping of user text in it."""

import pytest

from platen.mail.messages import Alert, build_alerts_mail, build_invitation_mail
from platen.users.models import Role

ADDRESS = "tech@team.example"
MARKUP = "<blink>R&D</blink>"
MAILS_WITH_MARKUP = [
    build_invitation_mail(ADDRESS, MARKUP, Role.LEAD, MARKUP),
    build_alerts_mail(ADDRESS, MARKUP, [Alert(MARKUP, MARKUP, MARKUP)]),
]


@pytest.mark.parametrize("mail", MAILS_WITH_MARKUP)
def test_html_escapes_user_text(mail):
    assert "&lt;blink&gt;R&amp;D&lt;/blink&gt;" in mail.html
    assert "<blink>" not in mail.html


@pytest.mark.parametrize("mail", MAILS_WITH_MARKUP)
def test_plain_text_keeps_user_text_as_typed(mail):
    assert MARKUP in mail.text


@pytest.mark.parametrize("mail", MAILS_WITH_MARKUP)
def test_subject_contains_no_user_text(mail):
    assert "blink" not in mail.subject


def test_alerts_beyond_twenty_are_counted_instead_of_listed():
    mail = build_alerts_mail(ADDRESS, "Campus", [Alert("Paper jam", None, None)] * 23)

    assert mail.subject == "23 unread alerts in Platen"
    assert mail.text.count("Paper jam") == 20
    assert "And 3 more" in mail.text
