from datetime import date
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Column,
    ColumnElement,
    ForeignKey,
    Index,
    Numeric,
    SmallInteger,
    Table,
    Text,
    Uuid,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, QueryableAttribute, mapped_column

from wearcast.database import Base, create_enum_type
from wearcast.items.enums import Category, Color, ItemStatus, Season
from wearcast.media.models import MediaFile
from wearcast.sync.enums import RecordType
from wearcast.sync.models import EditableRecord, SyncedRecord


def create_subset_constraint(column_name: str, enum_class: type[StrEnum]) -> CheckConstraint:
    values = ",".join(enum_class)
    return CheckConstraint(f"{column_name} <@ '{{{values}}}'", name=f"{column_name}_values")


class ItemRecord(EditableRecord):
    __tablename__ = "items"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        CheckConstraint("char_length(name) <= 40", name="name_length"),
        CheckConstraint("cardinality(colors) BETWEEN 1 AND 3", name="color_count"),
        CheckConstraint("cardinality(style_tags) <= 5", name="style_tag_count"),
        CheckConstraint("warmth BETWEEN 1 AND 5", name="warmth_range"),
        CheckConstraint("price >= 0", name="price_range"),
        CheckConstraint("cutout_path IS NOT NULL OR NOT use_cutout", name="used_cutout_exists"),
        CheckConstraint("(wear_count > 0) = (last_worn_on IS NOT NULL)", name="wear_consistent"),
        create_subset_constraint("colors", Color),
        create_subset_constraint("seasons", Season),
    )

    record_type = RecordType.ITEM

    photo_path: Mapped[str] = mapped_column(ForeignKey(MediaFile.path), index=True)
    cutout_path: Mapped[str | None] = mapped_column(ForeignKey(MediaFile.path), index=True)
    use_cutout: Mapped[bool]
    name: Mapped[str]
    category: Mapped[Category] = mapped_column(create_enum_type(Category))
    # Every category that a device has given the item, including edits that lost the merge.
    category_history: Mapped[list[Category]] = mapped_column(ARRAY(create_enum_type(Category)))
    # Text arrays, because psycopg parses them natively and a sync reads them for every item.
    colors: Mapped[list[str]] = mapped_column(ARRAY(Text))
    seasons: Mapped[list[str]] = mapped_column(ARRAY(Text))
    style_tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    warmth: Mapped[int] = mapped_column(SmallInteger)
    waterproof: Mapped[bool]
    brand: Mapped[str | None]
    price: Mapped[float | None] = mapped_column(Numeric(12, 2, asdecimal=False))
    purchased_on: Mapped[date | None]
    ai_tagged: Mapped[bool]
    status: Mapped[ItemStatus] = mapped_column(create_enum_type(ItemStatus))
    is_unavailable: Mapped[bool]
    is_prioritized: Mapped[bool]
    wear_count: Mapped[int] = mapped_column(server_default="0")
    last_worn_on: Mapped[date | None]


def create_item_link_table(name: str, record_table_name: str) -> Table:
    """Return the join table that lists the items of each record in `record_table_name`."""
    record_key = ForeignKey(f"{record_table_name}.id", ondelete="CASCADE")
    item_key = ForeignKey(ItemRecord.id, ondelete="CASCADE")
    return Table(
        name,
        Base.metadata,
        Column("record_id", Uuid, record_key, primary_key=True),
        Column("item_id", Uuid, item_key, primary_key=True, index=True),
        Column("position", SmallInteger, nullable=False),
    )


def build_item_ids_array(
    link_table: Table, record_id: QueryableAttribute[UUID]
) -> ColumnElement[list[UUID]]:
    """Return the column `item_ids`: the items that `link_table` lists for `record_id`, in order."""
    links = link_table.c
    item_ids = select(links.item_id).where(links.record_id == record_id).order_by(links.position)
    return func.array(item_ids.scalar_subquery(), type_=ARRAY(Uuid)).label("item_ids")


class ItemListRecord(SyncedRecord):
    """A synced record with an ordered list of items, which it cannot outlive."""

    __abstract__ = True

    item_links: ClassVar[Table]
    min_item_count: ClassVar[int]

    @classmethod
    def build_item_ids_column(cls) -> ColumnElement[list[UUID]]:
        return build_item_ids_array(cls.item_links, cls.id)

    @classmethod
    def build_contains_item_clause(cls, item_id: UUID) -> ColumnElement[bool]:
        links = cls.item_links.c
        return cls.id.in_(select(links.record_id).where(links.item_id == item_id))
