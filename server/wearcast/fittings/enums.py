from enum import StrEnum, auto


class FittingStatus(StrEnum):
    PENDING = auto()
    DONE = auto()
    FAILED = auto()


class FittingFailure(StrEnum):
    """Why a fitting failed. The app maps it to text for the user."""

    TIMEOUT = auto()
    MODEL_UNAVAILABLE = auto()
    GENERATION_FAILED = auto()
    INPUT_REMOVED = auto()
    INTERRUPTED = auto()
