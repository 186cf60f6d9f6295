from uuid import UUID

from sqlalchemy import ColumnElement, cast, delete, func, select, update
from sqlalchemy.dialects.postgresql import JSONPATH

from wearcast.errors import ErrorCode, InvalidFieldError
from wearcast.items.links import build_requires_item_clause, insert_item_links, select_item_ids
from wearcast.items.models import ItemRecord
from wearcast.outfits.models import OutfitRecord, StoredLayout
from wearcast.outfits.schemas import OutfitCreate, OutfitUpdate
from wearcast.outfits.slots import can_assign_slots
from wearcast.planned_outfits.models import PlannedOutfitRecord
from wearcast.sync.merge import accept_newer_changes, build_initial_timestamps
from wearcast.sync.writer import ClosetWriter
from wearcast.wear_logs.models import WearLogRecord

MAX_OUTFIT_COUNT = 2000
DAY_RECORD_MODELS = (WearLogRecord, PlannedOutfitRecord)


async def resolve_item_ids(closet: ClosetWriter, item_ids: list[UUID]) -> list[UUID]:
    """Return `item_ids` without the deleted ones. Raise 422 if the rest do not fit the slots."""
    existing_ids = await closet.filter_existing_ids(ItemRecord, item_ids)
    category_histories = await closet.session.scalars(
        select(ItemRecord.category_history).where(ItemRecord.id.in_(existing_ids))
    )
    if not can_assign_slots(category_histories.all()):
        raise InvalidFieldError(
            "item_ids",
            "only accessories may share a category, and a dress excludes a top and a bottom",
        )
    return existing_ids


def restrict_layout(layout: StoredLayout | None, item_ids: list[UUID]) -> StoredLayout | None:
    """Return the placements of `item_ids`, or None if one of them has no placement."""
    required_ids = {str(item_id) for item_id in item_ids}
    placements = [placement for placement in layout or [] if placement["item_id"] in required_ids]
    return placements if len(placements) == len(required_ids) else None


async def create_outfit(closet: ClosetWriter, outfit_id: UUID, body: OutfitCreate) -> None:
    if await closet.is_replayed_create(OutfitRecord, outfit_id):
        return
    await closet.check_record_limit(OutfitRecord, MAX_OUTFIT_COUNT, ErrorCode.OUTFIT_LIMIT_REACHED)
    item_ids = await resolve_item_ids(closet, body.item_ids)
    if len(item_ids) < OutfitRecord.min_item_count:
        await closet.insert_tombstones(OutfitRecord, [outfit_id])
        return

    values = {
        **body.model_dump(exclude={"item_ids"}),
        **build_initial_timestamps(OutfitUpdate, body.updated_at),
        "layout": restrict_layout(body.model_dump(mode="json")["layout"], item_ids),
    }
    await closet.insert_record(OutfitRecord, outfit_id, values)
    await insert_item_links(closet.session, OutfitRecord.item_links, outfit_id, item_ids)


async def update_outfit(closet: ClosetWriter, outfit_id: UUID, body: OutfitUpdate) -> None:
    outfit = await closet.find_record(OutfitRecord, outfit_id)
    if outfit is None:
        return
    requested_changes = {
        **body.model_dump(exclude={"updated_at"}),
        **body.model_dump(mode="json", include={"layout"}),
    }
    changes = accept_newer_changes(outfit, requested_changes, body.updated_at)
    if not changes:
        return

    if "item_ids" in changes:
        item_ids = await resolve_item_ids(closet, changes.pop("item_ids"))
        if len(item_ids) < OutfitRecord.min_item_count:
            await delete_outfits(closet, OutfitRecord.id == outfit_id)
            return
        links = OutfitRecord.item_links
        await closet.session.execute(delete(links).where(links.c.record_id == outfit_id))
        await insert_item_links(closet.session, links, outfit_id, item_ids)
    else:
        item_ids = await select_item_ids(closet.session, OutfitRecord, outfit_id)

    closet.update_record(outfit, changes)
    outfit.layout = restrict_layout(outfit.layout, item_ids)


async def delete_outfits(closet: ClosetWriter, condition: ColumnElement[bool]) -> None:
    """Delete the outfits that meet `condition`. Wear logs and plans keep their items."""
    outfit_ids = select(OutfitRecord.id).where(OutfitRecord.owner_id == closet.owner_id, condition)
    for model in DAY_RECORD_MODELS:
        await closet.session.execute(
            update(model)
            .where(model.outfit_id.in_(outfit_ids))
            .values(outfit_id=None, revision=closet.revision)
        )
    await closet.delete_records(OutfitRecord, condition)


async def delete_outfit(closet: ClosetWriter, outfit_id: UUID) -> None:
    if await closet.filter_existing_ids(OutfitRecord, [outfit_id]):
        await delete_outfits(closet, OutfitRecord.id == outfit_id)


async def remove_item_from_outfits(closet: ClosetWriter, item_id: UUID) -> None:
    """Prepare the outfits for the deletion of an item, which then removes its join rows."""
    await delete_outfits(closet, build_requires_item_clause(OutfitRecord, item_id))
    other_placements = func.jsonb_path_query_array(
        OutfitRecord.layout, cast(f'$[*] ? (@.item_id != "{item_id}")', JSONPATH)
    )
    await closet.session.execute(
        update(OutfitRecord)
        .where(OutfitRecord.build_contains_item_clause(item_id))
        .values(layout=other_placements, revision=closet.revision)
    )
