from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wearcast.clock import get_current_time
from wearcast.database import Base, create_enum_type
from wearcast.media.models import MediaFile


class TemperatureUnit(StrEnum):
    CELSIUS = "C"
    FAHRENHEIT = "F"


class LocationMode(StrEnum):
    DEVICE = auto()
    CITY = auto()


class User(Base):
    """An account with a confirmed email address, and its profile."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("char_length(display_name) BETWEEN 2 AND 30", name="display_name_length"),
        CheckConstraint("(lat IS NULL) = (lon IS NULL)", name="coordinates_paired"),
        CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        CheckConstraint("lon BETWEEN -180 AND 180", name="lon_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # Null for an account that was created by a magic link and has not set a password.
    password_hash: Mapped[str | None]
    display_name: Mapped[str | None]
    avatar_path: Mapped[str | None] = mapped_column(
        ForeignKey(MediaFile.path, use_alter=True), index=True
    )
    body_photo_path: Mapped[str | None] = mapped_column(
        ForeignKey(MediaFile.path, use_alter=True), index=True
    )
    temp_unit: Mapped[TemperatureUnit] = mapped_column(
        create_enum_type(TemperatureUnit), default=TemperatureUnit.CELSIUS
    )
    location_mode: Mapped[LocationMode] = mapped_column(
        create_enum_type(LocationMode), default=LocationMode.DEVICE
    )
    city_name: Mapped[str | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    currency: Mapped[str] = mapped_column(default="USD")
    is_moderator: Mapped[bool] = mapped_column(default=False)
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserSession(Base):
    """One signed-in device. Deleting the row revokes every token that names it."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # When a mailed link or code started this session; null after a password sign-in.
    email_verified_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="raise")


class MagicLink(Base):
    """A mailed single-use token and its six-digit code, both stored as hashes."""

    __tablename__ = "magic_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    # The password of a sign-up, which is stored here until the address is confirmed.
    password_hash: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
