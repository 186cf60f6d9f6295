"""Reading fittings."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.errors import NotFoundError
from wearcast.fittings.models import FittingRecord, fitting_items
from wearcast.fittings.schemas import Fitting
from wearcast.items.models import build_item_ids_array
from wearcast.media.schemas import MediaSize
from wearcast.media.signing import MediaSigner
from wearcast.pagination import PagedQuery

SELECT_FITTINGS = select(
    FittingRecord.id,
    FittingRecord.outfit_id,
    build_item_ids_array(fitting_items, FittingRecord.id),
    FittingRecord.status,
    FittingRecord.error,
    FittingRecord.body_photo_path,
    FittingRecord.result_path,
    FittingRecord.created_at,
).where(FittingRecord.owner_id == bindparam("owner_id"))
FITTING_HISTORY = PagedQuery(SELECT_FITTINGS, [FittingRecord.created_at, FittingRecord.id])


def build_fitting(row: Row[*tuple[Any, ...]], signer: MediaSigner) -> Fitting:
    result_path, body_photo_path = row.result_path, row.body_photo_path
    urls = {
        "result_url": result_path and signer.create_url(result_path),
        "thumbnail_url": result_path and signer.create_url(result_path, MediaSize.THUMBNAIL),
        "body_photo_url": body_photo_path and signer.create_url(body_photo_path),
    }
    return Fitting.model_validate(row._asdict() | urls)


async def select_fitting(
    session: AsyncSession, signer: MediaSigner, owner_id: UUID, fitting_id: UUID
) -> Fitting:
    statement = SELECT_FITTINGS.where(FittingRecord.id == fitting_id)
    row = (await session.execute(statement, {"owner_id": owner_id})).one_or_none()
    if row is None:
        raise NotFoundError("fitting_id", fitting_id)
    return build_fitting(row, signer)


async def select_fitting_records(session: AsyncSession, owner_id: UUID) -> list[dict[str, Any]]:
    """Return all fittings of `owner_id` with media paths, for the account export."""
    statement = SELECT_FITTINGS.order_by(FittingRecord.created_at)
    return [row._asdict() for row in await session.execute(statement, {"owner_id": owner_id})]
