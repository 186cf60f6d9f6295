from collections import deque

from wearcast.accounts.mail import Mail

MAX_MAIL_COUNT = 1000


class FakeMailer:
    """Prints each mail, and keeps the latest ones for tests to read."""

    def __init__(self) -> None:
        self.mails: deque[Mail] = deque(maxlen=MAX_MAIL_COUNT)

    async def send_mail(self, mail: Mail) -> None:
        self.mails.append(mail)
        print(f"\n--- Mail to {mail.recipient} ---\n{mail.text}---", flush=True)
