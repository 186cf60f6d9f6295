from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from wearcast.items.schemas import Name
from wearcast.outfits.enums import OutfitSource
from wearcast.schemas import RequestSchema, ResponseSchema, Text, Timestamp
from wearcast.sync.requests import EditableRecordCreate, RecordCreate, RecordWrite

MIN_OUTFIT_ITEM_COUNT = 2
MAX_OUTFIT_ITEM_COUNT = 6
MAX_DAY_ITEM_COUNT = 20

# A garment may extend beyond the edge of the canvas.
Coordinate = Annotated[float, Field(ge=-1, le=2)]
Extent = Annotated[float, Field(gt=0, le=4)]


class ItemPlacement(RequestSchema):
    """An item's box, as fractions of the width and height of a 3:4 canvas."""

    item_id: UUID
    x: Coordinate = Field(description="The horizontal position of the centre")
    y: Coordinate = Field(description="The vertical position of the centre")
    width: Extent
    height: Extent
    rotation: float = Field(description="In radians", ge=-1000, le=1000)


def reject_duplicate_ids(item_ids: list[UUID]) -> list[UUID]:
    if len(set(item_ids)) < len(item_ids):
        raise ValueError("list must not contain the same item twice")
    return item_ids


def reject_duplicate_placements(layout: list[ItemPlacement]) -> list[ItemPlacement]:
    reject_duplicate_ids([placement.item_id for placement in layout])
    return layout


OutfitItemIds = Annotated[
    list[UUID],
    Field(min_length=MIN_OUTFIT_ITEM_COUNT, max_length=MAX_OUTFIT_ITEM_COUNT),
    AfterValidator(reject_duplicate_ids),
]
Occasion = Annotated[Text, Field(min_length=1, max_length=40)]
Layout = Annotated[
    list[ItemPlacement],
    Field(max_length=MAX_OUTFIT_ITEM_COUNT),
    AfterValidator(reject_duplicate_placements),
]


class OutfitCreate(EditableRecordCreate):
    name: Name
    item_ids: OutfitItemIds
    occasion: Occasion | None = None
    source: OutfitSource = OutfitSource.MANUAL
    layout: Layout | None = None


class OutfitUpdate(RecordWrite):
    """The changed fields of an outfit."""

    name: Name | MISSING = MISSING
    item_ids: OutfitItemIds | MISSING = MISSING
    occasion: Occasion | MISSING | None = MISSING
    source: OutfitSource | MISSING = MISSING
    layout: Layout | MISSING | None = MISSING
    updated_at: Timestamp


class Outfit(ResponseSchema):
    id: UUID
    name: str
    item_ids: list[UUID]
    occasion: str | None
    source: OutfitSource
    layout: list[ItemPlacement] | None = Field(
        description="One placement per item, back to front; null for the automatic arrangement"
    )
    created_at: datetime
    updated_at: datetime


class DayRecordCreate(RecordCreate):
    """The fields that a wear log and a planned outfit share."""

    item_ids: Annotated[
        list[UUID],
        Field(min_length=1, max_length=MAX_DAY_ITEM_COUNT),
        AfterValidator(reject_duplicate_ids),
    ]
    outfit_id: UUID | None = None
