from datetime import datetime
from functools import cache
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import MISSING, AfterValidator, Field, model_validator

from wearcast.accounts.email_addresses import normalize_email
from wearcast.accounts.models import LocationMode, TemperatureUnit
from wearcast.media.schemas import MediaPath
from wearcast.schemas import Latitude, Longitude, RequestSchema, ResponseSchema, Text, VerbatimText

MAX_PASSWORD_LENGTH = 128

get_time_zone_names = cache(available_timezones)


def check_time_zone(value: str) -> str:
    if value not in get_time_zone_names():
        raise ValueError(f"'{value}' is not an IANA time zone")
    return value


Email = Annotated[
    Text,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
NewPassword = Annotated[VerbatimText, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
EnteredPassword = Annotated[VerbatimText, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
DisplayName = Annotated[Text, Field(min_length=2, max_length=30)]
CityName = Annotated[Text, Field(min_length=1, max_length=200)]
TimeZone = Annotated[Text, Field(max_length=64), AfterValidator(check_time_zone)]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]


class SignUpRequest(RequestSchema):
    email: Email
    password: NewPassword


class SignInRequest(RequestSchema):
    email: Email
    password: EnteredPassword


class MagicLinkRequest(RequestSchema):
    email: Email


class MagicLinkVerification(RequestSchema):
    """Either `token`, or `email` with `code`.

    `password` applies only if the verification creates the account. If it is omitted, the
    account gets the password of the sign-up that sent this link. Anyone can send such a link to
    any address, so a client should always pass the password that its own user chose, or null.
    """

    token: Annotated[Text, Field(min_length=1, max_length=100)] | None = None
    email: Email | None = None
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")] | None = None
    password: NewPassword | MISSING | None = MISSING

    @model_validator(mode="after")
    def require_token_or_code(self) -> Self:
        given_fields = set(self.model_dump(exclude={"password"}, exclude_none=True))
        if given_fields not in ({"token"}, {"email", "code"}):
            raise ValueError("send either token, or email and code")
        return self


class PasswordChange(RequestSchema):
    """`current_password` is optional for 15 minutes after signing in with a mailed link."""

    password: NewPassword
    current_password: EnteredPassword | None = None


class Profile(ResponseSchema):
    id: UUID
    email: str
    display_name: str | None
    avatar_url: str | None
    body_photo_path: str | None
    body_photo_url: str | None
    temp_unit: TemperatureUnit
    location_mode: LocationMode
    city_name: str | None
    lat: float | None
    lon: float | None
    time_zone: str
    currency: str
    is_moderator: bool
    is_onboarded: bool
    created_at: datetime


class ProfileUpdate(RequestSchema):
    """The fields to change. `lat` and `lon` are set or cleared together."""

    display_name: DisplayName | MISSING = MISSING
    avatar_path: MediaPath | MISSING | None = MISSING
    body_photo_path: MediaPath | MISSING | None = MISSING
    temp_unit: TemperatureUnit | MISSING = MISSING
    location_mode: LocationMode | MISSING = MISSING
    city_name: CityName | MISSING | None = MISSING
    lat: Latitude | MISSING | None = MISSING
    lon: Longitude | MISSING | None = MISSING
    time_zone: TimeZone | MISSING = MISSING
    currency: Currency | MISSING = MISSING
    is_onboarded: bool | MISSING = MISSING

    @model_validator(mode="after")
    def require_coordinate_pair(self) -> Self:
        is_set_together = isinstance(self.lat, float) and isinstance(self.lon, float)
        # Otherwise both are null or both are omitted.
        if not is_set_together and self.lat != self.lon:
            raise ValueError("lat and lon must be set or cleared together")
        return self


class AuthResponse(ResponseSchema):
    token: str
    profile: Profile
