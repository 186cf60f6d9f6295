from dataclasses import dataclass
from typing import Protocol

from wearcast.media.images import EncodedImage
from wearcast.vision.schemas import TagSuggestion


@dataclass(frozen=True)
class EncodedCutout:
    image: EncodedImage
    is_confident: bool


class Tagger(Protocol):
    async def suggest_tags(self, photo: bytes) -> TagSuggestion | None:
        """Return tags for the stored image `photo`, or `None` if it shows no item.

        Raises an `ApiError` with the code `VISION_FAILED` or `VISION_UNAVAILABLE`.
        """


class CutoutGenerator(Protocol):
    async def generate_cutout(self, photo: bytes) -> EncodedCutout | None:
        """Return the item in the stored image `photo` without its background, or `None`."""
