from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wearcast.outfits.schemas import DayRecordCreate
from wearcast.schemas import BoundedDate, ResponseSchema


class WearLogCreate(DayRecordCreate):
    worn_on: BoundedDate
    temp_c: Annotated[float, Field(ge=-100, le=100)] | None = None


class WearLog(ResponseSchema):
    id: UUID
    worn_on: date
    item_ids: list[UUID]
    outfit_id: UUID | None
    temp_c: float | None
    created_at: datetime
