from datetime import date, datetime
from uuid import UUID

from wearcast.outfits.schemas import DayRecordCreate
from wearcast.schemas import BoundedDate, ResponseSchema


class PlannedOutfitCreate(DayRecordCreate):
    planned_on: BoundedDate


class PlannedOutfit(ResponseSchema):
    id: UUID
    planned_on: date
    item_ids: list[UUID]
    outfit_id: UUID | None
    created_at: datetime
