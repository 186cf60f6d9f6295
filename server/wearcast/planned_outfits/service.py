from uuid import UUID

from wearcast.outfits.day_records import create_day_record
from wearcast.planned_outfits.models import PlannedOutfitRecord
from wearcast.planned_outfits.schemas import PlannedOutfitCreate
from wearcast.sync.writer import ClosetWriter


async def create_planned_outfit(
    closet: ClosetWriter, planned_outfit_id: UUID, body: PlannedOutfitCreate
) -> None:
    if await create_day_record(closet, PlannedOutfitRecord, planned_outfit_id, body):
        await closet.delete_records(
            PlannedOutfitRecord,
            (PlannedOutfitRecord.planned_on == body.planned_on)
            & (PlannedOutfitRecord.id != planned_outfit_id),
        )


async def delete_planned_outfit(closet: ClosetWriter, planned_outfit_id: UUID) -> None:
    if await closet.filter_existing_ids(PlannedOutfitRecord, [planned_outfit_id]):
        await closet.delete_records(
            PlannedOutfitRecord, PlannedOutfitRecord.id == planned_outfit_id
        )
