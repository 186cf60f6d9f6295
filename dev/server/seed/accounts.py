"""The test logins."""

from datetime import timedelta

from PIL import Image
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.demo_data import LOGINS
from dev.server.seed.wear_history import HISTORY_DAY_COUNT
from wearcast.accounts.models import LocationMode, User
from wearcast.accounts.passwords import hash_password
from wearcast.clock import get_current_time
from wearcast.media.images import encode_image
from wearcast.media.models import MediaPurpose
from wearcast.media.service import store_media
from wearcast.media.storage import MediaStorage


def build_onboarded_user(email: str, display_name: str, *, is_moderator: bool = False) -> User:
    return User(
        email=email,
        display_name=display_name,
        location_mode=LocationMode.CITY,
        city_name="London",
        lat=51.51,
        lon=-0.13,
        time_zone="Europe/London",
        currency="GBP",
        is_moderator=is_moderator,
        is_onboarded=True,
        created_at=get_current_time() - timedelta(days=HISTORY_DAY_COUNT),
    )


async def ensure_login(session: AsyncSession, user: User) -> User:
    """Return the account with the email of `user`, after adding `user` if there is none."""
    if existing_user := await session.scalar(select(User).where(User.email == user.email)):
        return existing_user
    user.password_hash = await hash_password(LOGINS.password)
    session.add(user)
    await session.flush()
    return user


async def seed_logins(session: AsyncSession) -> User:
    """Create the test logins that are missing, and return the demo account."""
    moderator = build_onboarded_user(LOGINS.emails.moderator, "Moderator", is_moderator=True)
    await ensure_login(session, moderator)
    await ensure_login(session, User(email=LOGINS.emails.new))
    return await ensure_login(session, build_onboarded_user(LOGINS.emails.demo, "Demo"))


async def seed_body_photo(
    session: AsyncSession, storage: MediaStorage, user: User, photo: Image.Image
) -> None:
    image = encode_image(photo, MediaPurpose.BODY)
    user.body_photo_path = await store_media(session, storage, user.id, MediaPurpose.BODY, image)
