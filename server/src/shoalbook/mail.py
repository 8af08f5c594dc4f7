"""Outgoing mail."""

import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from shoalbook.errors import ApiError
from shoalbook.settings import SmtpSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        """Raise `unavailable` when the SMTP server does not accept `mail`."""
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._create_message(mail),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise ApiError(503, "unavailable", "The mail was not sent; retry") from error

    def _create_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = formataddr(("Shoalbook", sender))
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        message.set_content(mail.body)
        return message
