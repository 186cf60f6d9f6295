"""Base classes and field types that the request and response schemas share."""

import re
import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field

MIN_YEAR = 1900
MAX_YEAR = 2200

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")

ItemT = TypeVar("ItemT")
DateT = TypeVar("DateT", date, datetime)


def reject_unstorable_text(value: object) -> object:
    if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return value


def normalize_text(value: object) -> object:
    """Trim a string and convert it to NFC. Other types are left for pydantic to reject."""
    reject_unstorable_text(value)
    return unicodedata.normalize("NFC", value).strip() if isinstance(value, str) else value


def convert_empty_to_none(value: object) -> object:
    return None if value == "" else value


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year {value.year} is outside {MIN_YEAR} to {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Text = Annotated[str, BeforeValidator(normalize_text)]
"""Trimmed NFC text. Add limits as in `Annotated[Text, Field(max_length=40)]`."""

VerbatimText = Annotated[str, BeforeValidator(reject_unstorable_text)]
"""Text that must not be changed, such as a password or a cursor."""

EMPTY_AS_NONE = BeforeValidator(convert_empty_to_none)
"""For an optional query parameter, so that `?cursor=` means the same as no cursor."""

FiniteFloat = Annotated[float, Field(allow_inf_nan=False)]
Latitude = Annotated[FiniteFloat, Field(ge=-90, le=90)]
Longitude = Annotated[FiniteFloat, Field(ge=-180, le=180)]
BoundedDate = Annotated[date, AfterValidator(check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]


class RequestSchema(BaseModel):
    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)


class ResponseSchema(BaseModel):
    """Its fields have no defaults, so that the generated types mark each one as present."""

    model_config = ConfigDict(from_attributes=True)


class Page(ResponseSchema, Generic[ItemT]):
    """One page of a list. Subclass it to name the schema: `class PostPage(Page[Post])`."""

    items: list[ItemT]
    next_cursor: str | None


def describe_binary_response(*media_types: str) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument for a route that answers with a file."""
    schema = {"type": "string", "format": "binary"}
    return {200: {"content": {media_type: {"schema": schema} for media_type in media_types}}}
