"""The sign-in mail and the page that its link opens."""

import html
from enum import Enum
from importlib.resources import files
from string import Template

from wearcast.accounts.mail import Mail


def read_template(name: str) -> str:
    return files(__name__).joinpath(name).read_text(encoding="utf-8")


SIGN_IN_PAGE = read_template("sign_in_page.html")
MAIL_TEXT = Template(read_template("magic_link_mail.txt"))
MAIL_HTML = Template(read_template("magic_link_mail.html"))


class MailPurpose(Enum):
    """Each value is the heading and the introduction of the mail."""

    SIGN_IN = ("Sign in to Wearcast", "Open this link on your phone to sign in.")
    SIGN_UP = (
        "Confirm your email for Wearcast",
        "Open this link on your phone to finish creating your account.",
    )
    REPEATED_SIGN_UP = (
        "Sign in to Wearcast",
        "You already have an account, and its password hasn't changed. "
        "Open this link on your phone to sign in.",
    )


def render_magic_link_mail(recipient: str, purpose: MailPurpose, url: str, code: str) -> Mail:
    heading, introduction = purpose.value
    values = {"heading": heading, "introduction": introduction, "url": url, "code": code}
    return Mail(
        recipient=recipient,
        subject=heading,
        text=MAIL_TEXT.substitute(values),
        html=MAIL_HTML.substitute({name: html.escape(value) for name, value in values.items()}),
    )
