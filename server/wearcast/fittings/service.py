"""Creating and deleting fittings."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.sessions import lock_user
from wearcast.errors import ApiError, ErrorCode, NotFoundError
from wearcast.fittings.enums import FittingFailure
from wearcast.fittings.models import FittingRecord, fitting_items
from wearcast.fittings.quota import consume_quota
from wearcast.fittings.schemas import FittingCreate
from wearcast.fittings.transitions import fail_fittings
from wearcast.items.links import insert_item_links
from wearcast.items.models import ItemRecord
from wearcast.outfits.models import OutfitRecord


async def resolve_item_ids(
    session: AsyncSession, owner_id: UUID, body: FittingCreate
) -> list[UUID]:
    """Return the items that `body` names, or raise 404 unless `owner_id` owns them all."""
    if body.outfit_id:
        outfit_item_ids = await session.scalar(
            select(OutfitRecord.build_item_ids_column()).where(
                OutfitRecord.id == body.outfit_id, OutfitRecord.owner_id == owner_id
            )
        )
        if outfit_item_ids is None:
            raise NotFoundError("outfit_id", body.outfit_id)
        return outfit_item_ids

    item_ids = [body.item_id] if body.item_id else body.item_ids or []
    owned_ids = await session.scalars(
        select(ItemRecord.id).where(ItemRecord.id.in_(item_ids), ItemRecord.owner_id == owner_id)
    )
    if missing_ids := set(item_ids).difference(owned_ids):
        raise NotFoundError("item_id", min(missing_ids))
    return item_ids


async def insert_fitting(
    session: AsyncSession, owner_id: UUID, body: FittingCreate
) -> FittingRecord:
    """Count the request against the daily limit and insert a pending fitting."""
    user = await lock_user(session, owner_id)
    item_ids = await resolve_item_ids(session, owner_id, body)
    if user.body_photo_path is None:
        raise ApiError(ErrorCode.BODY_PHOTO_REQUIRED, "The profile has no body_photo_path")
    await consume_quota(session, user)

    fitting = FittingRecord(
        owner_id=owner_id, outfit_id=body.outfit_id, body_photo_path=user.body_photo_path
    )
    session.add(fitting)
    await session.flush()
    await insert_item_links(session, fitting_items, fitting.id, item_ids)
    return fitting


async def delete_fitting_record(
    session: AsyncSession, owner_id: UUID, fitting_id: UUID
) -> list[str]:
    """Delete the fitting and return the media paths that it referenced."""
    # Two concurrent deletions would each see the other's reference and keep a replaced photo.
    await lock_user(session, owner_id)
    result = await session.execute(
        delete(FittingRecord)
        .where(FittingRecord.id == fitting_id, FittingRecord.owner_id == owner_id)
        .returning(FittingRecord.result_path, FittingRecord.body_photo_path)
    )
    paths = result.one_or_none()
    if paths is None:
        raise NotFoundError("fitting_id", fitting_id)
    return [path for path in paths if path is not None]


async def detach_body_photos(session: AsyncSession, owner_id: UUID) -> set[str]:
    """Drop every body photo from the fittings of `owner_id`, and return the paths to discard."""
    is_owned = FittingRecord.owner_id == owner_id
    await fail_fittings(session, is_owned, FittingFailure.INPUT_REMOVED)
    paths = await session.scalars(select(FittingRecord.body_photo_path).where(is_owned).distinct())
    await session.execute(update(FittingRecord).where(is_owned).values(body_photo_path=None))
    return {path for path in paths if path is not None}
