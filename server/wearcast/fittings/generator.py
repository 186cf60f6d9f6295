"""The interface of the image model."""

from dataclasses import dataclass
from typing import Protocol

from wearcast.fittings.enums import FittingFailure
from wearcast.items.enums import Category


@dataclass(frozen=True)
class Garment:
    """It has no name or brand, so that no text from a user can reach the model."""

    category: Category
    image: bytes


class FittingError(Exception):
    """Fails a fitting with `failure`. `message` is logged, so it must contain no personal data."""

    def __init__(self, failure: FittingFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure


class FittingGenerator(Protocol):
    async def generate_fitting(self, body_photo: bytes, garments: list[Garment]) -> bytes:
        """Return an image file of the person in `body_photo` wearing `garments`.

        Raises `FittingError`. The caller validates the file and cancels a call that takes too long.
        """
