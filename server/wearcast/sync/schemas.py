from uuid import UUID

from wearcast.items.schemas import Item
from wearcast.outfits.schemas import Outfit
from wearcast.planned_outfits.schemas import PlannedOutfit
from wearcast.schemas import ResponseSchema
from wearcast.sync.enums import RecordType
from wearcast.wear_logs.schemas import WearLog


class Deletion(ResponseSchema):
    record_type: RecordType
    id: UUID


class ClosetRecords(ResponseSchema):
    items: list[Item]
    outfits: list[Outfit]
    wear_logs: list[WearLog]
    planned_outfits: list[PlannedOutfit]


class SyncResponse(ClosetRecords):
    """The records changed since the request's cursor, or all records if `is_full_snapshot`."""

    cursor: str
    is_full_snapshot: bool
    deletions: list[Deletion]
    media_signature: str
