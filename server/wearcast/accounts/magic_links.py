"""Mailed links and codes, which confirm an address and sign its owner in."""

import hmac
import secrets
from datetime import timedelta

from pydantic import MISSING
from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.models import MagicLink, User
from wearcast.accounts.passwords import hash_password
from wearcast.accounts.schemas import MagicLinkVerification
from wearcast.accounts.templates import MailPurpose, render_magic_link_mail
from wearcast.clock import get_current_time
from wearcast.context import AppContext
from wearcast.database import release_connection
from wearcast.errors import ApiError, ErrorCode
from wearcast.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit
from wearcast.settings import Settings

LINK_LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPT_COUNT = 5
LINKS_PER_EMAIL_LIMIT = RateLimit("links_per_email", 5, timedelta(minutes=15))


class InvalidMagicLinkError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_MAGIC_LINK, "token or code is wrong, used or expired")


def hash_secret(settings: Settings, secret: str) -> str:
    # Keyed, because a plain hash of six digits is reversed by trying them all.
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"magic-link:{secret}".encode(), "sha256").hexdigest()


async def send_magic_link(
    session: AsyncSession, context: AppContext, email: str, password: str | None = None
) -> None:
    """Mail a link and a code to `email`. A sign-up also passes its `password`.

    The work and the response are the same whether or not `email` has an account.
    """
    await consume_rate_limit(session, LINKS_PER_EMAIL_LIMIT, email)
    has_account = await session.scalar(select(exists().where(User.email == email)))
    await release_connection(session)

    token = secrets.token_urlsafe(32)
    code = f"{secrets.randbelow(1_000_000):06d}"
    link = MagicLink(
        token_hash=hash_secret(context.settings, token),
        code_hash=hash_secret(context.settings, code),
        email=email,
        password_hash=await hash_password(password) if password else None,
        expires_at=get_current_time() + LINK_LIFETIME,
    )
    if password is None:
        purpose = MailPurpose.SIGN_IN
    else:
        purpose = MailPurpose.REPEATED_SIGN_UP if has_account else MailPurpose.SIGN_UP
    # A fragment is not sent to servers, so proxies and mail scanners never see the token.
    url = f"{str(context.settings.public_url).rstrip('/')}/sign-in#token={token}"
    try:
        await context.adapters.mailer.send_mail(render_magic_link_mail(email, purpose, url, code))
    except ApiError:
        # Retries during a mail outage must not lock the user out.
        await refund_rate_limit(session, LINKS_PER_EMAIL_LIMIT, email)
        await session.commit()
        raise
    # Stored only after delivery, or each refund would allow more guesses at a code.
    session.add(link)


async def find_link_by_code(session: AsyncSession, email: str, code_hash: str) -> MagicLink | None:
    """Count one attempt against every active link of `email`, and return the one that matches."""
    links = await session.scalars(
        update(MagicLink)
        .where(
            MagicLink.email == email,
            MagicLink.expires_at > get_current_time(),
            MagicLink.failed_attempt_count < MAX_CODE_ATTEMPT_COUNT,
        )
        .values(failed_attempt_count=MagicLink.failed_attempt_count + 1)
        .returning(MagicLink)
    )
    return next((link for link in links if hmac.compare_digest(link.code_hash, code_hash)), None)


async def find_link(
    session: AsyncSession, settings: Settings, verification: MagicLinkVerification
) -> MagicLink | None:
    if verification.email and verification.code:
        code_hash = hash_secret(settings, verification.code)
        return await find_link_by_code(session, verification.email, code_hash)
    return await session.scalar(
        select(MagicLink).where(
            MagicLink.token_hash == hash_secret(settings, verification.token or ""),
            MagicLink.expires_at > get_current_time(),
        )
    )


async def redeem_magic_link(
    session: AsyncSession, settings: Settings, verification: MagicLinkVerification
) -> User:
    """Use up all links of the verified address and return its user, who is created if new."""
    link = await find_link(session, settings, verification)
    # This commit also keeps the attempt count when the code is wrong.
    await release_connection(session)
    if link is None:
        raise InvalidMagicLinkError
    if verification.password is MISSING:
        password_hash = link.password_hash
    elif verification.password is None:
        password_hash = None
    else:
        password_hash = await hash_password(verification.password)

    deleted_token_hashes = await session.scalars(
        delete(MagicLink).where(MagicLink.email == link.email).returning(MagicLink.token_hash)
    )
    if link.token_hash not in deleted_token_hashes.all():
        # A concurrent request has redeemed the link.
        raise InvalidMagicLinkError
    await session.execute(
        insert(User).values(email=link.email, password_hash=password_hash).on_conflict_do_nothing()
    )
    return (await session.scalars(select(User).where(User.email == link.email))).one()
