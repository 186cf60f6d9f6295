"""Reading the changes of a closet."""

from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.items.models import ItemListRecord, ItemRecord
from wearcast.items.schemas import Item
from wearcast.outfits.models import OutfitRecord
from wearcast.outfits.schemas import Outfit
from wearcast.planned_outfits.models import PlannedOutfitRecord
from wearcast.planned_outfits.schemas import PlannedOutfit
from wearcast.sync.cursor import SyncCursor, select_latest_cursor
from wearcast.sync.models import SyncedRecord, Tombstone
from wearcast.sync.schemas import ClosetRecords, Deletion, SyncResponse
from wearcast.wear_logs.models import WearLogRecord
from wearcast.wear_logs.schemas import WearLog

ChangeQuery = Select[*tuple[Any, ...]]


def build_change_query(
    model: type[SyncedRecord] | type[Tombstone], schema: type[BaseModel]
) -> ChangeQuery:
    """Select the fields of `schema` as plain columns, which load faster than ORM objects."""
    columns = [getattr(model, name) for name in schema.model_fields if name != "item_ids"]
    if issubclass(model, ItemListRecord):
        columns.append(model.build_item_ids_column())
    query = select(*columns).where(
        model.owner_id == bindparam("owner_id"), model.revision > bindparam("after_revision")
    )
    # Records of similar age have similar timestamps, so this order compresses best.
    return query.order_by(model.created_at) if issubclass(model, SyncedRecord) else query


RECORD_QUERIES = {
    "items": build_change_query(ItemRecord, Item),
    "outfits": build_change_query(OutfitRecord, Outfit),
    "wear_logs": build_change_query(WearLogRecord, WearLog),
    "planned_outfits": build_change_query(PlannedOutfitRecord, PlannedOutfit),
}
CHANGE_QUERIES = {**RECORD_QUERIES, "deletions": build_change_query(Tombstone, Deletion)}


async def begin_snapshot(session: AsyncSession) -> None:
    """End the transaction of `session` and begin one in which all queries see the same state."""
    await session.commit()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


async def run_queries(
    session: AsyncSession, queries: dict[str, ChangeQuery], owner_id: UUID, after_revision: int
) -> dict[str, list[dict[str, Any]]]:
    parameters = {"owner_id": owner_id, "after_revision": after_revision}
    connection = await session.connection()
    rows_by_name = {}
    for name, query in queries.items():
        result = await connection.execute(query, parameters)
        keys = list(result.keys())
        rows_by_name[name] = [dict(zip(keys, row, strict=True)) for row in result.all()]
    return rows_by_name


async def select_all_records(session: AsyncSession, owner_id: UUID) -> ClosetRecords:
    """Return a whole closet. Call `begin_snapshot` first to keep its references consistent."""
    return ClosetRecords.model_validate(await run_queries(session, RECORD_QUERIES, owner_id, 0))


async def select_changes(
    session: AsyncSession, owner_id: UUID, cursor: SyncCursor | None, media_signature: str
) -> SyncResponse:
    is_full_snapshot = False
    rows_by_name: dict[str, list[dict[str, Any]]] = {name: [] for name in CHANGE_QUERIES}

    # Most requests find no change, and need neither a snapshot nor a query per table.
    if cursor is None or cursor != await select_latest_cursor(session, owner_id):
        await begin_snapshot(session)
        latest = await select_latest_cursor(session, owner_id)
        if cursor and cursor.epoch == latest.epoch and cursor.revision <= latest.revision:
            rows_by_name |= await run_queries(session, CHANGE_QUERIES, owner_id, cursor.revision)
        else:
            rows_by_name |= await run_queries(session, RECORD_QUERIES, owner_id, 0)
            is_full_snapshot = True
        cursor = latest

    return SyncResponse.model_validate(
        {
            **rows_by_name,
            "cursor": str(cursor),
            "is_full_snapshot": is_full_snapshot,
            "media_signature": media_signature,
        }
    )
