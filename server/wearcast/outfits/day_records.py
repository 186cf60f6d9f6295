"""Creation of wear logs and planned outfits, which both refer to items and an outfit."""

from uuid import UUID

from wearcast.items.links import insert_item_links
from wearcast.items.models import ItemRecord
from wearcast.outfits.models import DayRecord, OutfitRecord
from wearcast.outfits.schemas import DayRecordCreate
from wearcast.sync.writer import ClosetWriter


async def create_day_record(
    closet: ClosetWriter, model: type[DayRecord], record_id: UUID, body: DayRecordCreate
) -> list[UUID]:
    """Store `body` without its references to deleted records, and return the stored item IDs.

    The result is empty, and no record is stored, for a replay or if all the items are deleted.
    """
    if await closet.is_replayed_create(model, record_id):
        return []
    item_ids = await closet.filter_existing_ids(ItemRecord, body.item_ids)
    if not item_ids:
        await closet.insert_tombstones(model, [record_id])
        return []

    values = body.model_dump(exclude={"item_ids"})
    if body.outfit_id and not await closet.filter_existing_ids(OutfitRecord, [body.outfit_id]):
        values["outfit_id"] = None
    await closet.insert_record(model, record_id, values)
    await insert_item_links(closet.session, model.item_links, record_id, item_ids)
    return item_ids
