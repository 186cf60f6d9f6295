"""Reading and writing the item lists of outfits, wear logs and planned outfits."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.items.models import ItemListRecord
from wearcast.sync.writer import ClosetWriter


async def select_item_ids(
    session: AsyncSession, model: type[ItemListRecord], record_id: UUID
) -> list[UUID]:
    statement = select(model.build_item_ids_column()).where(model.id == record_id)
    return (await session.execute(statement)).scalar_one()


async def insert_item_links(
    session: AsyncSession, model: type[ItemListRecord], record_id: UUID, item_ids: list[UUID]
) -> None:
    rows = [
        {"record_id": record_id, "item_id": item_id, "position": position}
        for position, item_id in enumerate(item_ids)
    ]
    await session.execute(insert(model.item_links), rows)


def build_requires_item_clause(model: type[ItemListRecord], item_id: UUID) -> ColumnElement[bool]:
    """Return whether a record would have too few items without `item_id`."""
    item_count = select(func.count()).where(model.item_links.c.record_id == model.id)
    return model.build_contains_item_clause(item_id) & (
        item_count.scalar_subquery() <= model.min_item_count
    )


async def stamp_records_with_item(
    closet: ClosetWriter, model: type[ItemListRecord], item_id: UUID
) -> None:
    await closet.session.execute(
        update(model)
        .where(model.build_contains_item_clause(item_id))
        .values(revision=closet.revision)
    )
