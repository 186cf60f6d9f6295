from uuid import UUID

from fastapi import APIRouter

from wearcast.items import service
from wearcast.items.schemas import ItemCreate, ItemUpdate
from wearcast.sync.writer import CurrentCloset

router = APIRouter(prefix="/items", tags=["items"])


@router.put("/{item_id}", status_code=204)
async def create_item(item_id: UUID, body: ItemCreate, closet: CurrentCloset) -> None:
    """Create an item. An ID that the caller has used before changes nothing."""
    await service.create_item(closet, item_id, body)


@router.patch("/{item_id}", status_code=204)
async def update_item(item_id: UUID, body: ItemUpdate, closet: CurrentCloset) -> None:
    """Apply each field whose last write is earlier than `updated_at`."""
    await service.update_item(closet, item_id, body)


@router.delete("/{item_id}", status_code=204)
async def delete_item(item_id: UUID, closet: CurrentCloset) -> None:
    """Delete an item and remove it from outfits, wear logs and planned outfits."""
    await service.delete_item(closet, item_id)
