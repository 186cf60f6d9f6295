from uuid import UUID

from fastapi import APIRouter

from wearcast.planned_outfits import service
from wearcast.planned_outfits.schemas import PlannedOutfitCreate
from wearcast.sync.writer import CurrentCloset

router = APIRouter(prefix="/planned-outfits", tags=["planned-outfits"])


@router.put("/{planned_outfit_id}", status_code=204)
async def create_planned_outfit(
    planned_outfit_id: UUID, body: PlannedOutfitCreate, closet: CurrentCloset
) -> None:
    """Plan an outfit, which replaces any other plan for `planned_on`."""
    await service.create_planned_outfit(closet, planned_outfit_id, body)


@router.delete("/{planned_outfit_id}", status_code=204)
async def delete_planned_outfit(planned_outfit_id: UUID, closet: CurrentCloset) -> None:
    await service.delete_planned_outfit(closet, planned_outfit_id)
