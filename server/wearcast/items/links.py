"""Reading and writing the item lists of outfits, wear logs, planned outfits and fittings."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Insert,
    Table,
    Uuid,
    bindparam,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.items.models import ItemListRecord
from wearcast.sync.writer import ClosetWriter


async def select_item_ids(
    session: AsyncSession, model: type[ItemListRecord], record_id: UUID
) -> list[UUID]:
    statement = select(model.build_item_ids_column()).where(model.id == record_id)
    return (await session.execute(statement)).scalar_one()


@cache
def build_link_insert(link_table: Table) -> Insert:
    """Insert all links in one statement, because psycopg sends a list of rows one at a time."""
    item_ids = func.unnest(bindparam("item_ids", type_=ARRAY(Uuid)))
    links = item_ids.table_valued("item_id", with_ordinality="number").render_derived()
    rows = select(bindparam("record_id", type_=Uuid), links.c.item_id, links.c.number - 1)
    return insert(link_table).from_select(["record_id", "item_id", "position"], rows)


async def insert_item_links(
    session: AsyncSession, link_table: Table, record_id: UUID, item_ids: list[UUID]
) -> None:
    parameters = {"record_id": record_id, "item_ids": item_ids}
    await session.execute(build_link_insert(link_table), parameters)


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
