from datetime import date, datetime
from typing import Annotated, Self, TypeVar
from uuid import UUID

from pydantic import MISSING, AfterValidator, BeforeValidator, Field, model_validator

from wearcast.items.enums import Category, Color, ItemStatus, Season
from wearcast.media.schemas import MediaPath
from wearcast.schemas import BoundedDate, ResponseSchema, Text, Timestamp
from wearcast.sync.requests import EditableRecordCreate, RecordWrite

MAX_NAME_LENGTH = 40
MAX_COLOR_COUNT = 3
MAX_STYLE_TAG_COUNT = 5
MAX_STYLE_TAG_LENGTH = 30
MAX_PRICE = 1_000_000_000

ValueT = TypeVar("ValueT")


def remove_duplicates(values: list[ValueT]) -> list[ValueT]:
    return list(dict.fromkeys(values))


def normalize_style_tag(value: object) -> object:
    """Turn " #Smart  Casual " into "smart casual". Other types are left for pydantic to reject."""
    if not isinstance(value, str):
        return value
    return " ".join(value.strip().lstrip("#").lower().split())


Name = Annotated[Text, Field(max_length=MAX_NAME_LENGTH)]
Brand = Annotated[Text, Field(min_length=1, max_length=40)]
Colors = Annotated[
    list[Color], Field(min_length=1, max_length=MAX_COLOR_COUNT), AfterValidator(remove_duplicates)
]
Seasons = Annotated[list[Season], Field(max_length=len(Season)), AfterValidator(remove_duplicates)]
StyleTag = Annotated[
    Text, Field(min_length=1, max_length=MAX_STYLE_TAG_LENGTH), BeforeValidator(normalize_style_tag)
]
StyleTags = Annotated[
    list[StyleTag], Field(max_length=MAX_STYLE_TAG_COUNT), AfterValidator(remove_duplicates)
]
Warmth = Annotated[int, Field(ge=1, le=5)]
Price = Annotated[float, Field(ge=0, le=MAX_PRICE)]


class ItemCreate(EditableRecordCreate):
    photo_path: MediaPath
    cutout_path: MediaPath | None = None
    use_cutout: bool = Field(default=True, description="Stored as false without a `cutout_path`")
    name: Name
    category: Category
    colors: Colors
    style_tags: StyleTags = Field(default_factory=list)
    warmth: Warmth
    seasons: Seasons = Field(default_factory=list)
    waterproof: bool = False
    brand: Brand | None = None
    price: Price | None = None
    purchased_on: BoundedDate | None = None
    ai_tagged: bool = False
    status: ItemStatus = ItemStatus.ACTIVE
    is_unavailable: bool = False
    is_prioritized: bool = False


class ItemUpdate(RecordWrite):
    """The changed fields of an item.

    `photo_path` and `cutout_path` change together: `photo_path` alone clears the cutout, and
    `cutout_path` alone is refused.
    """

    photo_path: MediaPath | MISSING = MISSING
    cutout_path: MediaPath | MISSING | None = MISSING
    use_cutout: bool | MISSING = MISSING
    name: Name | MISSING = MISSING
    category: Category | MISSING = MISSING
    colors: Colors | MISSING = MISSING
    style_tags: StyleTags | MISSING = MISSING
    warmth: Warmth | MISSING = MISSING
    seasons: Seasons | MISSING = MISSING
    waterproof: bool | MISSING = MISSING
    brand: Brand | MISSING | None = MISSING
    price: Price | MISSING | None = MISSING
    purchased_on: BoundedDate | MISSING | None = MISSING
    ai_tagged: bool | MISSING = MISSING
    status: ItemStatus | MISSING = MISSING
    is_unavailable: bool | MISSING = MISSING
    is_prioritized: bool | MISSING = MISSING
    updated_at: Timestamp

    @model_validator(mode="after")
    def pair_photo_and_cutout(self) -> Self:
        # Written together, the two fields always have the same timestamp and so the same winner.
        if self.photo_path is MISSING and self.cutout_path is not MISSING:
            raise ValueError("cutout_path requires the photo_path that it was cut from")
        if self.photo_path is not MISSING and self.cutout_path is MISSING:
            self.cutout_path = None
        return self


class Item(ResponseSchema):
    id: UUID
    photo_path: str
    cutout_path: str | None
    use_cutout: bool
    name: str
    category: Category
    colors: list[Color]
    style_tags: list[str]
    warmth: int
    seasons: list[Season]
    waterproof: bool
    brand: str | None
    price: float | None
    purchased_on: date | None
    ai_tagged: bool
    status: ItemStatus
    is_unavailable: bool
    is_prioritized: bool
    wear_count: int
    last_worn_on: date | None
    created_at: datetime
    updated_at: datetime
