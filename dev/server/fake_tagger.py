from enum import StrEnum, auto

from wearcast.errors import ApiError, ErrorCode
from wearcast.items.enums import Category, Color, Season
from wearcast.vision.interfaces import Tagger
from wearcast.vision.schemas import TagSuggestion

BLUE_TOP = TagSuggestion(
    category=Category.TOP,
    colors=[Color.BLUE],
    style_tags=["casual"],
    warmth=2,
    name="Blue shirt",
    seasons=[Season.SPRING, Season.SUMMER, Season.AUTUMN],
    waterproof=False,
)


class TaggerMode(StrEnum):
    BUILTIN = auto()
    FIXED = auto()
    NO_ITEM = auto()
    UNREACHABLE = auto()


class FakeTagger:
    """Answers as `mode` says: with the built-in model, a blue top, no item or an outage."""

    def __init__(self, builtin_tagger: Tagger, mode: TaggerMode) -> None:
        self.builtin_tagger = builtin_tagger
        self.mode = mode

    async def suggest_tags(self, photo: bytes) -> TagSuggestion | None:
        match self.mode:
            case TaggerMode.BUILTIN:
                return await self.builtin_tagger.suggest_tags(photo)
            case TaggerMode.FIXED:
                return BLUE_TOP
            case TaggerMode.NO_ITEM:
                return None
            case TaggerMode.UNREACHABLE:
                raise ApiError(ErrorCode.VISION_UNAVAILABLE, "FakeTagger is set to be unreachable")
