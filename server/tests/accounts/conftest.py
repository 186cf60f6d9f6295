import re
from dataclasses import dataclass

import pytest

from tests.accounts.populated_account import populate_account
from wearcast.accounts.passwords import password_context

PASSWORD = "correct horse"
PASSWORD_HASH = password_context.hash(PASSWORD)


@dataclass(frozen=True)
class MailedLink:
    token: str
    code: str


class AuthClient:
    def __init__(self, client, mailer):
        self.client = client
        self.mailer = mailer

    def get_last_link(self):
        text = self.mailer.mails[-1].text
        return MailedLink(re.search(r"#token=(\S+)", text)[1], re.search(r"\b\d{6}\b", text)[0])

    async def sign_up(self, email="ana@example.com", password=PASSWORD):
        return await self.client.post("/auth/sign-up", json={"email": email, "password": password})

    async def sign_in(self, email="ana@example.com", password=PASSWORD):
        return await self.client.post("/auth/sign-in", json={"email": email, "password": password})

    async def request_link(self, email="ana@example.com"):
        return await self.client.post("/auth/magic-links", json={"email": email})

    async def receive_link(self, email="ana@example.com"):
        await self.request_link(email)
        return self.get_last_link()

    async def verify_link(self, **body):
        return await self.client.post("/auth/magic-links/verify", json=body)

    async def sign_in_by_link(self, email="ana@example.com"):
        """Return the headers of a new session."""
        link = await self.receive_link(email)
        token = (await self.verify_link(token=link.token)).json()["token"]
        return {"Authorization": f"Bearer {token}"}


@pytest.fixture
def auth(client, adapters):
    return AuthClient(client, adapters.mailer)


@pytest.fixture
async def account(create_user):
    """The signed-in user ana@example.com, whose password is `PASSWORD`."""
    return await create_user(email="ana@example.com", password_hash=PASSWORD_HASH)


@pytest.fixture
async def owner(client, context, create_user, upload_image):
    return await populate_account(client, context, create_user, upload_image)
