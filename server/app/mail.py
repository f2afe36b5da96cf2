from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from app.limits import CODE_LIFETIME
from app.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_code(self, email: str, code: str) -> None:
        """Raises MailDeliveryError if the message was not accepted."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def create_message(self, email: str, code: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.sender
        message["To"] = email
        message["Subject"] = f"{code} is your Deckle sign-in code"
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(
            f"Enter this code in Deckle to sign in:\n\n{code}\n\n"
            f"It works once, for {CODE_LIFETIME.seconds // 60} minutes.\n"
            "If you did not ask for it, you can ignore this message.\n"
        )
        return message

    async def send_code(self, email: str, code: str) -> None:
        try:
            await aiosmtplib.send(
                self.create_message(email, code),
                recipients=[email],
                hostname=self.settings.host,
                port=self.settings.port,
                username=self.settings.username,
                password=self.settings.password.get_secret_value(),
                use_tls=self.settings.security == "tls",
                start_tls=self.settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP server {self.settings.host} failed: {error}") from error
