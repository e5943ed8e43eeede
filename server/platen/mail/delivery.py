"""Sends a job's mail, so that one refused address does not block the others."""

import logging

from platen.mail.sender import Mail, MailRefusedError, MailSender

logger = logging.getLogger(__name__)


async def attempt_delivery(mail_sender: MailSender, mail: Mail) -> bool:
    """Return True once the mail is sent or permanently refused; False to retry later.

    Any other MailError concerns every recipient, so it ends the job's run.
    """
    try:
        await mail_sender.send(mail)
    except MailRefusedError as error:
        logger.warning(
            "mail refused: to=%s permanent=%s error=%s",
            mail.to,
            error.is_permanent,
            error,
        )
        return error.is_permanent
    return True
