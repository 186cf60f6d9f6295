from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wearcast.clock import get_current_time
from wearcast.database import Base, create_enum_type


class MediaPurpose(StrEnum):
    """What an image may be used for. Only the server creates `fitting` images."""

    ITEM = auto()
    BODY = auto()
    AVATAR = auto()
    POST = auto()
    FITTING = auto()


class MediaFile(Base):
    """A stored image and its thumbnail.

    A column that uses an image needs an indexed foreign key to `path`: the clean-up job follows
    those keys to decide whether the image is referenced.
    """

    __tablename__ = "media_files"

    path: Mapped[str] = mapped_column(primary_key=True)
    # Null while the files are being written and once they are due for removal. The row outlives
    # its owner so that an interrupted removal can be finished.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    purpose: Mapped[MediaPurpose] = mapped_column(create_enum_type(MediaPurpose))
    unreferenced_since: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
