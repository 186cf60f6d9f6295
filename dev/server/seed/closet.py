"""Writes the demo account's items, outfits, wear logs and planned outfits."""

from datetime import UTC, date, datetime, time, timedelta
from functools import partial
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.closet_sources import ClosetSource, ItemSource
from dev.server.seed.demo_data import DemoOutfit
from dev.server.seed.wear_history import SeededItem, SeededOutfit, Wear, generate_wear_history
from wearcast.accounts.models import User
from wearcast.clock import get_current_time
from wearcast.items.schemas import ItemCreate
from wearcast.items.service import create_item
from wearcast.media.models import MediaPurpose
from wearcast.media.service import store_media
from wearcast.media.storage import MediaStorage
from wearcast.outfits.enums import OutfitSource
from wearcast.outfits.schemas import OutfitCreate
from wearcast.outfits.service import create_outfit
from wearcast.planned_outfits.schemas import PlannedOutfitCreate
from wearcast.planned_outfits.service import create_planned_outfit
from wearcast.sync.writer import ClosetWriter, lock_closet
from wearcast.wear_logs.schemas import WearLogCreate
from wearcast.wear_logs.service import create_wear_log

DAYS_BETWEEN_ITEMS = 8
PLANNED_DAY_OFFSETS = (2, 4)


def get_morning(day: date) -> datetime:
    return datetime.combine(day, time(8), UTC)


async def seed_item(
    closet: ClosetWriter, source: ItemSource, photo_path: str, cutout_path: str, added_on: date
) -> SeededItem:
    item = SeededItem(uuid4(), source.garment, added_on)
    body = ItemCreate(
        **source.garment.model_dump(exclude={"slug", "wear_weight"}),
        photo_path=photo_path,
        cutout_path=cutout_path,
        use_cutout=source.use_cutout,
        brand=None,
        purchased_on=added_on,
        ai_tagged=True,
        is_prioritized=False,
        created_at=get_morning(added_on),
        updated_at=get_morning(added_on),
    )
    await create_item(closet, item.id, body)
    return item


async def seed_outfit(
    closet: ClosetWriter, source: DemoOutfit, items_by_slug: dict[str, SeededItem]
) -> SeededOutfit:
    items = [items_by_slug[slug] for slug in source.slugs]
    outfit = SeededOutfit(uuid4(), items, max(item.added_on for item in items))
    body = OutfitCreate(
        name=source.name,
        item_ids=[item.id for item in items],
        occasion=source.occasion,
        source=OutfitSource.MANUAL,
        layout=None,
        created_at=get_morning(outfit.added_on),
        updated_at=get_morning(outfit.added_on),
    )
    await create_outfit(closet, outfit.id, body)
    return outfit


async def seed_wear_log(closet: ClosetWriter, wear: Wear) -> None:
    body = WearLogCreate(
        worn_on=wear.worn_on,
        temp_c=wear.temp_c,
        item_ids=[item.id for item in wear.items],
        outfit_id=wear.outfit_id,
        created_at=get_morning(wear.worn_on),
    )
    await create_wear_log(closet, uuid4(), body)


async def seed_planned_outfit(closet: ClosetWriter, outfit: SeededOutfit, planned_on: date) -> None:
    body = PlannedOutfitCreate(
        planned_on=planned_on,
        item_ids=[item.id for item in outfit.items],
        outfit_id=outfit.id,
        created_at=get_current_time(),
    )
    await create_planned_outfit(closet, uuid4(), body)


async def seed_closet(
    session: AsyncSession, storage: MediaStorage, user: User, source: ClosetSource
) -> None:
    # `store_media` commits, so the images go first and the records share one transaction.
    store_image = partial(store_media, session, storage, user.id, MediaPurpose.ITEM)
    paths = [
        (await store_image(item.photo), await store_image(item.cutout)) for item in source.items
    ]

    closet = await lock_closet(session, user.id)
    today = get_current_time().astimezone(ZoneInfo(user.time_zone)).date()
    items_by_slug = {}
    for index, item in enumerate(source.items):
        added_on = today - timedelta(days=(index + 1) * DAYS_BETWEEN_ITEMS)
        items_by_slug[item.garment.slug] = await seed_item(closet, item, *paths[index], added_on)
    outfits = [await seed_outfit(closet, outfit, items_by_slug) for outfit in source.outfits]
    for wear in generate_wear_history(list(items_by_slug.values()), outfits, today):
        await seed_wear_log(closet, wear)
    for outfit, day_offset in zip(outfits, PLANNED_DAY_OFFSETS, strict=False):
        await seed_planned_outfit(closet, outfit, today + timedelta(days=day_offset))
