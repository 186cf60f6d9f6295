from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wearcast.database import create_enum_type
from wearcast.items.models import ItemListRecord, create_item_link_table
from wearcast.outfits.enums import OutfitSource
from wearcast.outfits.schemas import MIN_OUTFIT_ITEM_COUNT
from wearcast.sync.enums import RecordType
from wearcast.sync.models import EditableRecord

StoredLayout = list[dict[str, Any]]


class OutfitRecord(EditableRecord, ItemListRecord):
    __tablename__ = "outfits"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        CheckConstraint("char_length(name) <= 40", name="name_length"),
    )

    record_type = RecordType.OUTFIT
    item_links = create_item_link_table("outfit_items", "outfits")
    min_item_count = MIN_OUTFIT_ITEM_COUNT

    name: Mapped[str]
    occasion: Mapped[str | None]
    source: Mapped[OutfitSource] = mapped_column(create_enum_type(OutfitSource))
    layout: Mapped[StoredLayout | None] = mapped_column(JSONB(none_as_null=True))


class DayRecord(ItemListRecord):
    """The items worn or planned on a day, and the saved outfit that they came from."""

    __abstract__ = True

    min_item_count = 1

    outfit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(OutfitRecord.id, ondelete="SET NULL"), index=True
    )
