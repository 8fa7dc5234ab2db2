from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from email_validator import validate_email

from telli.mail.mailer import Mail
from telli.settings import Settings

SMTP_TIMEOUT_SECONDS = 30


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        await aiosmtplib.send(
            self._build_message(mail),
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            # The default, None, continues in clear text if the server does not offer STARTTLS.
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        # Servers without SMTPUTF8 accept a domain with Turkish letters only as Punycode.
        message["To"] = validate_email(mail.recipient, check_deliverability=False).ascii_email
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._settings.public_base_url.host)
        message.set_content(mail.body, cte="quoted-printable")
        return message
