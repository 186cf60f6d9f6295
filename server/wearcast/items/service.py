from uuid import UUID

from pydantic import MISSING

from wearcast.errors import ErrorCode
from wearcast.items.links import build_requires_item_clause, stamp_records_with_item
from wearcast.items.models import ItemRecord
from wearcast.items.schemas import ItemCreate, ItemUpdate
from wearcast.media.models import MediaPurpose
from wearcast.media.service import claim_media
from wearcast.outfits.service import DAY_RECORD_MODELS, remove_item_from_outfits
from wearcast.sync.merge import accept_newer_changes, build_initial_timestamps
from wearcast.sync.writer import ClosetWriter

MAX_ITEM_COUNT = 5000


async def create_item(closet: ClosetWriter, item_id: UUID, body: ItemCreate) -> None:
    if await closet.is_replayed_create(ItemRecord, item_id):
        return
    await closet.check_record_limit(ItemRecord, MAX_ITEM_COUNT, ErrorCode.ITEM_LIMIT_REACHED)
    paths = [body.photo_path, body.cutout_path]
    await claim_media(closet.session, closet.owner_id, MediaPurpose.ITEM, paths)

    values = {
        **body.model_dump(),
        **build_initial_timestamps(ItemUpdate, body.updated_at),
        "use_cutout": body.use_cutout and body.cutout_path is not None,
        "category_history": [body.category],
    }
    await closet.insert_record(ItemRecord, item_id, values)


async def update_item(closet: ClosetWriter, item_id: UUID, body: ItemUpdate) -> None:
    item = await closet.find_record(ItemRecord, item_id)
    if item is None:
        return
    if body.category is not MISSING and body.category not in item.category_history:
        item.category_history = [*item.category_history, body.category]

    changes = accept_newer_changes(item, body.model_dump(exclude={"updated_at"}), body.updated_at)
    if not changes:
        return
    paths = [changes.get("photo_path"), changes.get("cutout_path")]
    await claim_media(closet.session, closet.owner_id, MediaPurpose.ITEM, paths)

    closet.update_record(item, changes)
    if item.cutout_path is None:
        item.use_cutout = False


async def delete_item(closet: ClosetWriter, item_id: UUID) -> None:
    """Delete an item, and the outfits, wear logs and plans that have too few items without it."""
    if not await closet.filter_existing_ids(ItemRecord, [item_id]):
        return
    await remove_item_from_outfits(closet, item_id)
    for model in DAY_RECORD_MODELS:
        await closet.delete_records(model, build_requires_item_clause(model, item_id))
        await stamp_records_with_item(closet, model, item_id)
    # The foreign keys remove the item from the join tables.
    await closet.delete_records(ItemRecord, ItemRecord.id == item_id)
