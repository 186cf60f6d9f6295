from enum import StrEnum, auto
from typing import Annotated

from fastapi import UploadFile
from pydantic import BaseModel, Field

from wearcast.media.models import MediaPurpose
from wearcast.schemas import ResponseSchema, VerbatimText

MediaPath = Annotated[VerbatimText, Field(min_length=1, max_length=100)]


class MediaSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class MediaUpload(BaseModel):
    file: UploadFile
    purpose: MediaPurpose = MediaPurpose.ITEM


class UploadedMedia(ResponseSchema):
    path: str
    url: str
