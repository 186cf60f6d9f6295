from typing import Literal

from wearcast.items.enums import Category, Color, Season
from wearcast.media.schemas import MediaPath
from wearcast.schemas import RequestSchema, ResponseSchema


class PhotoReference(RequestSchema):
    photo_path: MediaPath


class TagSuggestion(ResponseSchema):
    """Suggested fields for an item. `category` and `warmth` are null when they are uncertain."""

    category: Category | None
    colors: list[Color]
    style_tags: list[str]
    warmth: int | None
    name: str
    seasons: list[Season]
    waterproof: bool


class NoItemDetected(ResponseSchema):
    error: Literal["No item detected"]


class Cutout(ResponseSchema):
    """`cutout_path` and `url` are null when the photo shows no garment."""

    cutout_path: str | None
    url: str | None
    is_confident: bool
