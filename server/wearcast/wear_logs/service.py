from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from wearcast.items.links import select_item_ids
from wearcast.items.models import ItemRecord
from wearcast.outfits.day_records import create_day_record
from wearcast.sync.statements import ANY_ID
from wearcast.sync.writer import ClosetWriter
from wearcast.wear_logs.models import WearLogRecord
from wearcast.wear_logs.schemas import WearLogCreate

IS_WEAR_OF_ITEM = WearLogRecord.item_links.c.item_id == ItemRecord.id
WEAR_COUNT = select(func.count()).where(IS_WEAR_OF_ITEM)
LAST_WORN_ON = (
    select(func.max(WearLogRecord.worn_on)).join(WearLogRecord.item_links).where(IS_WEAR_OF_ITEM)
)
RECOUNT_WEARS = (
    update(ItemRecord)
    .where(ItemRecord.id == ANY_ID)
    .values(
        wear_count=WEAR_COUNT.scalar_subquery(),
        last_worn_on=LAST_WORN_ON.scalar_subquery(),
        revision=bindparam("new_revision"),
    )
    .execution_options(dml_strategy="core_only")
)
RECOUNT_WEARS_AND_CLEAR_PRIORITY = RECOUNT_WEARS.values(is_prioritized=False)


async def create_wear_log(closet: ClosetWriter, wear_log_id: UUID, body: WearLogCreate) -> None:
    if item_ids := await create_day_record(closet, WearLogRecord, wear_log_id, body):
        await closet.session.execute(
            RECOUNT_WEARS_AND_CLEAR_PRIORITY, {"ids": item_ids, "new_revision": closet.revision}
        )


async def delete_wear_log(closet: ClosetWriter, wear_log_id: UUID) -> None:
    if not await closet.filter_existing_ids(WearLogRecord, [wear_log_id]):
        return
    item_ids = await select_item_ids(closet.session, WearLogRecord, wear_log_id)
    await closet.delete_records(WearLogRecord, WearLogRecord.id == wear_log_id)
    await closet.session.execute(RECOUNT_WEARS, {"ids": item_ids, "new_revision": closet.revision})
