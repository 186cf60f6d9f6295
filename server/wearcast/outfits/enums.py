from enum import StrEnum


class OutfitSource(StrEnum):
    MANUAL = "manual"
    RECOMMENDED = "recommended"
