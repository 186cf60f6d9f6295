from uuid import UUID

from fastapi import APIRouter

from wearcast.outfits.day_records import create_day_record
from wearcast.planned_outfits.models import PlannedOutfitRecord
from wearcast.planned_outfits.schemas import PlannedOutfitCreate
from wearcast.sync.writer import CurrentCloset

router = APIRouter(prefix="/planned-outfits", tags=["planned-outfits"])


@router.put("/{planned_outfit_id}", status_code=204)
async def create_planned_outfit(
    planned_outfit_id: UUID, body: PlannedOutfitCreate, closet: CurrentCloset
) -> None:
    """Plan an outfit, which replaces any other plan for `planned_on`."""
    if await create_day_record(closet, PlannedOutfitRecord, planned_outfit_id, body):
        await closet.delete_records(
            PlannedOutfitRecord,
            (PlannedOutfitRecord.planned_on == body.planned_on)
            & (PlannedOutfitRecord.id != planned_outfit_id),
        )


@router.delete("/{planned_outfit_id}", status_code=204)
async def delete_planned_outfit(planned_outfit_id: UUID, closet: CurrentCloset) -> None:
    if await closet.filter_existing_ids(PlannedOutfitRecord, [planned_outfit_id]):
        await closet.delete_records(
            PlannedOutfitRecord, PlannedOutfitRecord.id == planned_outfit_id
        )
