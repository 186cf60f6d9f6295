from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse
from sqlalchemy import delete

from wearcast.accounts.dependencies import CurrentSession
from wearcast.accounts.magic_links import redeem_magic_link, send_magic_link
from wearcast.accounts.models import UserSession
from wearcast.accounts.passwords import authenticate_password
from wearcast.accounts.profile import build_profile
from wearcast.accounts.schemas import (
    AuthResponse,
    MagicLinkRequest,
    MagicLinkVerification,
    SignInRequest,
    SignUpRequest,
)
from wearcast.accounts.sessions import start_session
from wearcast.accounts.templates import SIGN_IN_PAGE
from wearcast.context import Context, Transaction
from wearcast.rate_limits import RateLimit, consume_rate_limit

SIGN_UP_LIMIT = RateLimit("sign_up", 30, timedelta(hours=1))
# Without this limit one client could send mail to any number of addresses.
LINKS_PER_CLIENT_LIMIT = RateLimit("links_per_client", 100, timedelta(hours=1))

SIGN_IN_PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(tags=["accounts"])


async def get_client_address(request: Request) -> str:
    # Behind a proxy, uvicorn's --forwarded-allow-ips makes this the address of the real client.
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


@router.post("/auth/sign-up", status_code=204)
async def sign_up(
    body: SignUpRequest, client_address: ClientAddress, session: Transaction, context: Context
) -> None:
    """Mail a link and a code. The account exists once either of them is verified."""
    await consume_rate_limit(session, SIGN_UP_LIMIT, client_address)
    await send_magic_link(session, context, body.email, body.password)


@router.post("/auth/magic-links", status_code=204)
async def request_magic_link(
    body: MagicLinkRequest, client_address: ClientAddress, session: Transaction, context: Context
) -> None:
    """Mail a link and a code that sign in, or that create an account without a password."""
    await consume_rate_limit(session, LINKS_PER_CLIENT_LIMIT, client_address)
    await send_magic_link(session, context, body.email)


@router.post("/auth/magic-links/verify")
async def verify_magic_link(
    body: MagicLinkVerification, session: Transaction, context: Context
) -> AuthResponse:
    user = await redeem_magic_link(session, context.settings, body)
    token = await start_session(session, context.settings, user, is_email_verified=True)
    return AuthResponse(token=token, profile=build_profile(user, context.media_signer))


@router.post("/auth/sign-in")
async def sign_in(
    body: SignInRequest, client_address: ClientAddress, session: Transaction, context: Context
) -> AuthResponse:
    user = await authenticate_password(session, body, client_address)
    token = await start_session(session, context.settings, user)
    return AuthResponse(token=token, profile=build_profile(user, context.media_signer))


@router.post("/auth/sign-out", status_code=204)
async def sign_out(user_session: CurrentSession, session: Transaction) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == user_session.id))


@router.get("/sign-in", include_in_schema=False)
async def get_sign_in_page() -> HTMLResponse:
    """Serve the page that passes the token in its URL fragment to the app."""
    return HTMLResponse(SIGN_IN_PAGE, headers=SIGN_IN_PAGE_HEADERS)
