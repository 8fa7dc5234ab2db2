import asyncio
import ssl
import subprocess
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from aiosmtplib import SMTPException
from pydantic import SecretStr

from telli.mail.mailer import Mail
from telli.mail.smtp_mailer import SmtpMailer

MAIL = Mail("ilknur@example.com", "Doğrulama kodunuz", "Kimseyle paylaşmayın.")
CREDENTIALS = {"smtp_username": "telli", "smtp_password": SecretStr("smtp password")}
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    " -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
)


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.logins = []
        # aiosmtpd finds its hooks by this naming pattern.
        self.handle_DATA = self.record_message

    async def record_message(self, server, session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"

    def record_login(self, server, session, envelope, mechanism, credentials):
        self.logins.append(credentials)
        return AuthResult(success=True)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def deliver_mail(settings, handler, certificate_path, monkeypatch):
    """Return a coroutine function that sends a mail to an SMTP server on loopback."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))

    async def run_server_and_send_mail(mail=MAIL, *, server_security, **setting_overrides):
        def create_protocol():
            return SMTP(
                handler,
                hostname="localhost",
                tls_context=tls_context if server_security == "starttls" else None,
                require_starttls=server_security == "starttls",
                authenticator=handler.record_login,
                auth_require_tls=False,
            )

        server = await asyncio.get_running_loop().create_server(
            create_protocol, "127.0.0.1", 0, ssl=tls_context if server_security == "tls" else None
        )
        async with server:
            _, port = server.sockets[0].getsockname()
            mailer = SmtpMailer(settings.model_copy(update=setting_overrides | {"smtp_port": port}))
            await mailer.send_mail(mail)

    return run_server_and_send_mail


@pytest.mark.parametrize("security", ["none", "starttls", "tls"])
def test_mail_arrives_with_its_turkish_text(deliver_mail, handler, security):
    asyncio.run(deliver_mail(server_security=security, smtp_security=security))

    [message] = handler.messages
    assert message["From"] == "Telli <no-reply@telli.example>"
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


def test_mailer_logs_in_with_the_configured_credentials(deliver_mail, handler):
    asyncio.run(deliver_mail(server_security="starttls", **CREDENTIALS))

    assert handler.logins == [(b"telli", b"smtp password")]


def test_starttls_never_falls_back_to_clear_text(deliver_mail, handler):
    with pytest.raises(SMTPException, match="STARTTLS"):
        asyncio.run(deliver_mail(server_security="none", smtp_security="starttls", **CREDENTIALS))

    assert (handler.logins, handler.messages) == ([], [])


def test_mailer_refuses_an_untrusted_certificate(deliver_mail, handler, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"):
        asyncio.run(deliver_mail(server_security="starttls", **CREDENTIALS))

    assert (handler.logins, handler.messages) == ([], [])


@pytest.mark.parametrize(
    ("recipient", "expected_recipient"),
    [
        ("info+salon@example.com", "info+salon@example.com"),
        ("info@düğün.example", "info@xn--dn-xkaa8o.example"),
    ],
)
def test_envelope_names_the_recipient(deliver_mail, handler, recipient, expected_recipient):
    asyncio.run(deliver_mail(replace(MAIL, recipient=recipient), server_security="starttls"))

    assert handler.recipients == [expected_recipient]
