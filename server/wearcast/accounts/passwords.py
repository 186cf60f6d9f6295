"""Password hashing, sign-in and password changes."""

import unicodedata
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.models import User, UserSession
from wearcast.accounts.schemas import PasswordChange, SignInRequest
from wearcast.accounts.sessions import UnauthenticatedError, lock_user
from wearcast.clock import get_current_time
from wearcast.concurrency import run_cpu_bound
from wearcast.database import release_connection
from wearcast.errors import ApiError, ErrorCode
from wearcast.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit

PASSWORD_FAILURE_LIMIT = RateLimit("password_failure", 10, timedelta(minutes=15))
PASSWORD_RESET_PERIOD = timedelta(minutes=15)

# Argon2id with 19 MiB and two passes, as OWASP recommends.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def normalize_password(password: str) -> str:
    # Keyboards differ in whether they type an accented letter as one code point or two.
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    password_hash: str = await run_cpu_bound(password_context.hash, normalize_password(password))
    return password_hash


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. It takes as long without a `password_hash`, which hides who has one."""
    password = normalize_password(password)
    is_correct: bool = await run_cpu_bound(password_context.verify, password, password_hash)
    return is_correct


async def authenticate_password(
    session: AsyncSession, credentials: SignInRequest, client_address: str
) -> User:
    """Return the user with `credentials`, or raise 401."""
    # An attempt counts as a failure until it succeeds, so parallel guesses cannot pass the limit.
    subject = f"{credentials.email} {client_address}"
    await consume_rate_limit(session, PASSWORD_FAILURE_LIMIT, subject)
    has_email = User.email == credentials.email
    password_hash = await session.scalar(select(User.password_hash).where(has_email))
    await release_connection(session)

    if await verify_password(credentials.password, password_hash):
        # Read again under a lock, because a password change must also end this new session.
        user = await session.scalar(
            select(User)
            .where(has_email, User.password_hash == password_hash)
            .with_for_update(read=True)
        )
        if user is not None:
            await refund_rate_limit(session, PASSWORD_FAILURE_LIMIT, subject)
            return user
    raise ApiError(ErrorCode.INVALID_CREDENTIALS, "Wrong email or password")


async def authorize_password_change(
    session: AsyncSession, user_session: UserSession, current_password: str | None
) -> None:
    verified_at = user_session.email_verified_at
    if verified_at is not None and get_current_time() - verified_at < PASSWORD_RESET_PERIOD:
        return
    if current_password is None:
        message = f"current_password is required {PASSWORD_RESET_PERIOD} after a mailed link"
        raise ApiError(ErrorCode.CURRENT_PASSWORD_REQUIRED, message)
    await consume_rate_limit(session, PASSWORD_FAILURE_LIMIT, user_session.user_id)
    await release_connection(session)
    if not await verify_password(current_password, user_session.user.password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "current_password is wrong")
    await refund_rate_limit(session, PASSWORD_FAILURE_LIMIT, user_session.user_id)


async def replace_password(
    session: AsyncSession, user_session: UserSession, change: PasswordChange
) -> None:
    """Set the password of the user of `user_session`, and end that user's other sessions."""
    await authorize_password_change(session, user_session, change.current_password)
    await release_connection(session)
    password_hash = await hash_password(change.password)

    user = await lock_user(session, user_session.user_id)
    # A concurrent change on another device may have ended this session during the hashing.
    if not await session.scalar(select(UserSession.id).where(UserSession.id == user_session.id)):
        raise UnauthenticatedError("The session has ended")
    user.password_hash = password_hash
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.id != user_session.id)
    )
