from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wearcast.accounts.models import User
from wearcast.clock import get_current_time
from wearcast.database import Base, create_enum_type
from wearcast.fittings.enums import FittingFailure, FittingStatus
from wearcast.items.models import create_item_link_table
from wearcast.media.models import MediaFile
from wearcast.outfits.models import OutfitRecord


class FittingRecord(Base):
    """One request to the image model. It outlives its outfit and its items."""

    __tablename__ = "fittings"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "created_at", postgresql_where=text("status = 'pending'")),
        CheckConstraint("(status = 'done') = (result_path IS NOT NULL)", name="result_when_done"),
        CheckConstraint("(status = 'failed') = (error IS NOT NULL)", name="error_when_failed"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    outfit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(OutfitRecord.id, ondelete="SET NULL"), index=True
    )
    # The body photo at the time of the request. This reference keeps the file when the owner
    # replaces the photo. It is null after the owner removes the photo.
    body_photo_path: Mapped[str | None] = mapped_column(ForeignKey(MediaFile.path), index=True)
    result_path: Mapped[str | None] = mapped_column(ForeignKey(MediaFile.path), index=True)
    status: Mapped[FittingStatus] = mapped_column(
        create_enum_type(FittingStatus), default=FittingStatus.PENDING
    )
    error: Mapped[FittingFailure | None] = mapped_column(create_enum_type(FittingFailure))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


fitting_items = create_item_link_table("fitting_items", FittingRecord.__tablename__)


class FittingQuota(Base):
    """The requests of one user's latest day. Deleting a fitting does not change this row."""

    __tablename__ = "fitting_quotas"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    request_count: Mapped[int]
    resets_at: Mapped[datetime]
