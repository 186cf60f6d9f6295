from uuid import UUID

from fastapi import APIRouter

from wearcast.sync.writer import CurrentCloset
from wearcast.wear_logs import service
from wearcast.wear_logs.schemas import WearLogCreate

router = APIRouter(prefix="/wear-logs", tags=["wear-logs"])


@router.put("/{wear_log_id}", status_code=204)
async def create_wear_log(wear_log_id: UUID, body: WearLogCreate, closet: CurrentCloset) -> None:
    """Log a wear, which recounts the wears of its items and clears their `is_prioritized`."""
    await service.create_wear_log(closet, wear_log_id, body)


@router.delete("/{wear_log_id}", status_code=204)
async def delete_wear_log(wear_log_id: UUID, closet: CurrentCloset) -> None:
    """Delete a wear log and recount the wears of its items."""
    await service.delete_wear_log(closet, wear_log_id)
