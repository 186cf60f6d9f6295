"""Routes with which end-to-end tests create accounts and switch the stand-ins."""

import re
from typing import Annotated, Any
from uuid import uuid4

from fastapi import APIRouter, Depends, Request
from sqlalchemy import delete, select

from dev.server.fake_fitting import FittingMode
from dev.server.fake_tagger import TaggerMode
from dev.server.fake_weather import build_record
from dev.server.seed import LOGINS
from dev.server.stand_ins import StandIns
from wearcast.accounts.models import LocationMode, User, UserSession
from wearcast.accounts.passwords import password_context
from wearcast.accounts.profile import build_profile
from wearcast.accounts.schemas import AuthResponse, Email
from wearcast.accounts.sessions import start_session
from wearcast.context import Context, Transaction
from wearcast.rate_limits import RateLimitCounter
from wearcast.schemas import RequestSchema, ResponseSchema

# Hashed once, because a hash takes longer than the rest of creating an account.
PASSWORD_HASH = password_context.hash(LOGINS.password)
CITY_COLUMNS = {
    "location_mode": LocationMode.CITY,
    "city_name": "London",
    "lat": 51.5085,
    "lon": -0.1257,
}

router = APIRouter(prefix="/dev", include_in_schema=False)


class AccountOptions(RequestSchema):
    is_onboarded: bool = True
    is_moderator: bool = False
    has_city: bool = True


class Account(AuthResponse):
    email: str
    password: str


class ReceivedMail(ResponseSchema):
    subject: str
    text: str
    link: str
    token: str
    code: str


class TaggerSwitch(RequestSchema):
    mode: TaggerMode


class FittingSwitch(RequestSchema):
    mode: FittingMode
    delay_seconds: float = 0


class AccountReference(RequestSchema):
    email: Email


async def get_stand_ins(request: Request) -> StandIns:
    stand_ins: StandIns = request.app.state.stand_ins
    return stand_ins


CurrentStandIns = Annotated[StandIns, Depends(get_stand_ins)]


@router.post("/users")
async def create_account(
    options: AccountOptions, session: Transaction, context: Context
) -> Account:
    user = User(
        email=f"test-{uuid4().hex[:12]}@example.com",
        password_hash=PASSWORD_HASH,
        display_name="Tester" if options.is_onboarded else None,
        is_onboarded=options.is_onboarded,
        is_moderator=options.is_moderator,
        **(CITY_COLUMNS if options.has_city else {}),
    )
    token = await start_session(session, context.settings, user)
    profile = build_profile(user, context.media_signer)
    return Account(email=user.email, password=LOGINS.password, token=token, profile=profile)


@router.get("/mails")
async def list_mails(email: Email, stand_ins: CurrentStandIns) -> list[ReceivedMail]:
    """Return the mails to `email`, the oldest first."""
    pattern = re.compile(r"(?P<code>\b\d{6}\b).*?(?P<link>http\S+#token=(?P<token>\S+))", re.DOTALL)
    return [
        ReceivedMail(subject=mail.subject, text=mail.text, **match.groupdict())
        for mail in stand_ins.mailer.mails
        if mail.recipient == email and (match := pattern.search(mail.text))
    ]


@router.put("/weather", status_code=204)
async def set_weather(body: dict[str, Any], stand_ins: CurrentStandIns, context: Context) -> None:
    """Override fields of the default `Weather` record, or pass `{"fail": true}`."""
    stand_ins.weather_provider.is_failing = body.pop("fail", False)
    stand_ins.weather_provider.record = build_record(body)
    context.weather_cache.clear_entries()


@router.put("/tagger", status_code=204)
async def set_tagger_mode(body: TaggerSwitch, stand_ins: CurrentStandIns) -> None:
    stand_ins.tagger.mode = body.mode


@router.put("/fitting", status_code=204)
async def set_fitting_mode(body: FittingSwitch, stand_ins: CurrentStandIns) -> None:
    stand_ins.fitting_generator.mode = body.mode
    stand_ins.fitting_generator.delay_seconds = body.delay_seconds


@router.post("/sessions/expire", status_code=204)
async def expire_sessions(body: AccountReference, session: Transaction) -> None:
    user_ids = select(User.id).where(User.email == body.email)
    await session.execute(delete(UserSession).where(UserSession.user_id.in_(user_ids)))


@router.post("/reset", status_code=204)
async def reset_switches(
    stand_ins: CurrentStandIns, session: Transaction, context: Context
) -> None:
    """Return every switch to its default and clear the rate-limit counters."""
    stand_ins.reset_switches()
    context.weather_cache.clear_entries()
    await session.execute(delete(RateLimitCounter))
