from uuid import UUID

from fastapi import APIRouter

from wearcast.outfits import service
from wearcast.outfits.schemas import OutfitCreate, OutfitUpdate
from wearcast.sync.writer import CurrentCloset

router = APIRouter(prefix="/outfits", tags=["outfits"])


@router.put("/{outfit_id}", status_code=204)
async def create_outfit(outfit_id: UUID, body: OutfitCreate, closet: CurrentCloset) -> None:
    """Create an outfit from those of its items that have not been deleted."""
    await service.create_outfit(closet, outfit_id, body)


@router.patch("/{outfit_id}", status_code=204)
async def update_outfit(outfit_id: UUID, body: OutfitUpdate, closet: CurrentCloset) -> None:
    """Apply each field whose last write is earlier than `updated_at`."""
    await service.update_outfit(closet, outfit_id, body)


@router.delete("/{outfit_id}", status_code=204)
async def delete_outfit(outfit_id: UUID, closet: CurrentCloset) -> None:
    """Delete an outfit. Its wear logs and planned outfits keep their items."""
    await service.delete_outfit(closet, outfit_id)
