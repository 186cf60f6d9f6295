from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from wearcast.schemas import ResponseSchema, VerbatimText

MediaPath = Annotated[VerbatimText, Field(min_length=1, max_length=100)]


class MediaSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class UploadedMedia(ResponseSchema):
    path: str
    url: str
