import asyncio
from enum import StrEnum, auto

from wearcast.fittings.enums import FittingFailure
from wearcast.fittings.generator import FittingError, Garment

DELAY_SECONDS = 2


class FittingMode(StrEnum):
    SUCCEED = auto()
    FAIL = auto()
    HANG = auto()


class FakeFittingGenerator:
    """Returns the body photo after `delay_seconds`, or fails or never answers, as `mode` says."""

    def __init__(self, mode: FittingMode) -> None:
        self.mode = mode
        self.delay_seconds: float = DELAY_SECONDS

    async def generate_fitting(self, body_photo: bytes, garments: list[Garment]) -> bytes:
        await asyncio.sleep(self.delay_seconds)
        # Polled, so that a test can end the wait by switching the mode.
        while self.mode is FittingMode.HANG:  # noqa: ASYNC110
            await asyncio.sleep(0.1)
        if self.mode is FittingMode.FAIL:
            message = "FakeFittingGenerator is set to fail"
            raise FittingError(FittingFailure.GENERATION_FAILED, message)
        return body_photo
