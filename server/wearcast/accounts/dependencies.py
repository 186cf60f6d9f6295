"""Dependencies that identify the caller of a private route."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wearcast.accounts.models import User, UserSession
from wearcast.accounts.sessions import UnauthenticatedError, authenticate_token, renew_session
from wearcast.context import Context, Transaction
from wearcast.errors import ApiError, ErrorCode

bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_session(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: Transaction,
    context: Context,
) -> UserSession:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no Bearer token")
    authentication = await authenticate_token(session, context.settings, credentials.credentials)
    user_session = authentication.user_session
    if authentication.is_renewal_due:
        token = await renew_session(session, context.settings, user_session)
        # Committed separately: the renewal must survive a failing route, and its row lock must
        # not be held while the route takes other locks.
        await session.commit()
        request.state.renewed_token = token
    return user_session


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(user_session: CurrentSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_moderator(user: CurrentUser) -> User:
    if not user.is_moderator:
        raise ApiError(ErrorCode.FORBIDDEN, "The route requires the moderator role")
    return user


CurrentModerator = Annotated[User, Depends(get_current_moderator)]
