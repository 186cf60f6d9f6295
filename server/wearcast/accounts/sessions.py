"""Revocable sessions and the signed tokens that name them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from wearcast.accounts.models import User, UserSession
from wearcast.clock import get_current_time
from wearcast.errors import ApiError, ErrorCode
from wearcast.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"

# Built once because every private request executes it.
SELECT_ACTIVE_SESSION = (
    select(UserSession)
    .options(joinedload(UserSession.user, innerjoin=True))
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


class UnauthenticatedError(ApiError):
    def __init__(self, message: str, code: ErrorCode = ErrorCode.UNAUTHENTICATED) -> None:
        super().__init__(code, message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthenticatedError):
    """Tells the user's other devices to delete their copy of the closet."""

    def __init__(self) -> None:
        super().__init__("The account has been deleted", ErrorCode.ACCOUNT_DELETED)


@dataclass(frozen=True)
class Authentication:
    user_session: UserSession
    is_renewal_due: bool


def create_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, user_session: UserSession, expires_at: datetime) -> str:
    claims = {"sid": str(user_session.id), "sub": str(user_session.user_id), "exp": expires_at}
    return jwt.encode(claims, create_signing_key(settings))


async def start_session(
    session: AsyncSession, settings: Settings, user: User, *, is_email_verified: bool = False
) -> str:
    """Create a session for `user` and return its token."""
    now = get_current_time()
    user_session = UserSession(
        user=user,
        email_verified_at=now if is_email_verified else None,
        expires_at=now + SESSION_LIFETIME,
    )
    session.add(user_session)
    await session.flush()
    return encode_token(settings, user_session, user_session.expires_at)


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str
) -> Authentication:
    """Load the session that `token` names, with its user, or raise 401."""
    try:
        claims = jwt.decode(token, create_signing_key(settings), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The session token is invalid or expired") from error
    now = get_current_time()
    user_session = await session.scalar(
        SELECT_ACTIVE_SESSION, {"session_id": UUID(claims["sid"]), "now": now}
    )
    if user_session is None:
        if await session.get(User, UUID(claims["sub"])) is None:
            raise AccountDeletedError
        raise UnauthenticatedError("The session has ended")
    renewal_threshold = now + SESSION_LIFETIME - RENEWAL_INTERVAL
    return Authentication(user_session, claims["exp"] < renewal_threshold.timestamp())


async def renew_session(
    session: AsyncSession, settings: Settings, user_session: UserSession
) -> str:
    """Extend the session to a full lifetime and return its new token."""
    expires_at = get_current_time() + SESSION_LIFETIME
    await session.execute(
        update(UserSession).where(UserSession.id == user_session.id).values(expires_at=expires_at)
    )
    return encode_token(settings, user_session, expires_at)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Reload the caller's row and lock it until the transaction ends.

    The lock excludes other updates of the user, but not inserts of rows that reference it.
    """
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise AccountDeletedError
    return user
