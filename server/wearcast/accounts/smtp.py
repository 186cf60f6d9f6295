"""The mailer that delivers over SMTP."""

import asyncio
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote

import aiosmtplib

from wearcast.accounts.email_addresses import encode_email
from wearcast.accounts.mail import Mail
from wearcast.errors import ApiError, ErrorCode
from wearcast.settings import MailSettings

TIMEOUT_SECONDS = 10
# The longest line that SMTP allows. The default of 78 would split the link in the raw message.
MESSAGE_POLICY = SMTP.clone(max_line_length=998)


class SmtpMailer:
    """`smtps://` connects with TLS. `smtp://` uses STARTTLS if offered, and needs it to log in."""

    def __init__(self, settings: MailSettings, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self.url = settings.smtp_url
        self.sender = settings.mail_from
        self.timeout_seconds = timeout_seconds

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage(MESSAGE_POLICY)
        message["From"] = self.sender
        message["To"] = encode_email(mail.recipient)
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message

    async def send_mail(self, mail: Mail) -> None:
        uses_tls = self.url.scheme == "smtps"
        try:
            async with asyncio.timeout(self.timeout_seconds):
                await aiosmtplib.send(
                    self.build_message(mail),
                    hostname=self.url.host,
                    port=self.url.port,
                    username=self.url.username and unquote(self.url.username),
                    password=self.url.password and unquote(self.url.password),
                    use_tls=uses_tls,
                    start_tls=True if self.url.username and not uses_tls else None,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            message = "The server at SMTP_URL did not accept the mail"
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, message) from error
