import logging

from aiosmtplib import SMTPException

from telli.mail.mailer import Mail, Mailer

logger = logging.getLogger(__name__)


async def send_mail_or_log_failure(mailer: Mailer, mail: Mail) -> None:
    try:
        await mailer.send_mail(mail)
    except (SMTPException, OSError) as error:
        # The error's message may quote the recipient, so only its type is logged.
        logger.error("mail delivery failed: %s", type(error).__name__)
