import email
import email.policy
from contextlib import contextmanager
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from tests.sockets import find_unused_port, open_unresponsive_port
from wearcast.accounts.smtp import SmtpMailer
from wearcast.accounts.templates import MailPurpose, render_magic_link_mail
from wearcast.errors import ApiError
from wearcast.settings import MailSettings

URL = f"https://wearcast.example/sign-in#token={'a' * 43}"
MAIL = render_magic_link_mail("ana@example.com", MailPurpose.SIGN_IN, URL, "012345")


class Inbox:
    def __init__(self, reply="250 OK"):
        self.reply = reply
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


@contextmanager
def run_smtp_server(inbox, **options):
    controller = Controller(inbox, hostname="127.0.0.1", port=find_unused_port(), **options)
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()


def create_mailer(url, **options):
    settings = MailSettings(smtp_url=url, mail_from="Wearcast <hello@wearcast.example>")
    return SmtpMailer(settings, **options)


async def assert_mail_unavailable(mailer):
    with pytest.raises(ApiError) as failure:
        await mailer.send_mail(MAIL)
    assert failure.value.code == "mail_unavailable"


@pytest.fixture
async def envelope():
    inbox = Inbox()
    with run_smtp_server(inbox) as port:
        await create_mailer(f"smtp://127.0.0.1:{port}").send_mail(MAIL)
    return inbox.envelopes[0]


async def test_envelope_has_sender_and_recipient(envelope):
    assert envelope.mail_from == "hello@wearcast.example"
    assert envelope.rcpt_tos == ["ana@example.com"]


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_each_part_has_link_and_code(envelope, subtype):
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)

    content = message.get_body([subtype]).get_content()

    assert URL in content
    assert "012345" in content


async def test_link_is_not_wrapped_in_transit(envelope):
    assert f"\r\n{URL}\r\n".encode() in envelope.content


async def test_international_domain_needs_no_smtputf8():
    inbox = Inbox()
    mail = replace(MAIL, recipient="ana@bücher.example.com")

    with run_smtp_server(inbox, enable_SMTPUTF8=False) as port:
        await create_mailer(f"smtp://127.0.0.1:{port}").send_mail(mail)

    assert inbox.envelopes[0].rcpt_tos == ["ana@xn--bcher-kva.example.com"]


async def test_credentials_are_not_sent_without_tls():
    logins = []

    def authenticate(server, session, envelope, mechanism, login):
        logins.append(login)
        return AuthResult(success=True)

    with run_smtp_server(Inbox(), authenticator=authenticate, auth_require_tls=False) as port:
        await assert_mail_unavailable(create_mailer(f"smtp://user:secret@127.0.0.1:{port}"))

    assert logins == []


async def test_rejected_mail_is_reported():
    with run_smtp_server(Inbox("451 Try again later")) as port:
        await assert_mail_unavailable(create_mailer(f"smtp://127.0.0.1:{port}"))


async def test_refused_connection_is_reported():
    await assert_mail_unavailable(create_mailer(f"smtp://127.0.0.1:{find_unused_port()}"))


async def test_unresponsive_server_times_out():
    with open_unresponsive_port() as port:
        await assert_mail_unavailable(
            create_mailer(f"smtp://127.0.0.1:{port}", timeout_seconds=0.1)
        )
