"""The background task that takes a fitting from pending to done or failed."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import case, select

from wearcast.concurrency import run_cpu_bound
from wearcast.context import AppContext
from wearcast.errors import ApiError
from wearcast.fittings.enums import FittingFailure
from wearcast.fittings.generator import FittingError, FittingGenerator, Garment
from wearcast.fittings.models import FittingRecord, fitting_items
from wearcast.fittings.transitions import (
    FITTING_TIMEOUT,
    IS_PENDING,
    complete_fitting,
    fail_fittings,
)
from wearcast.items.models import ItemRecord
from wearcast.media.cleanup import purge_media
from wearcast.media.images import EncodedImage, transcode_image
from wearcast.media.models import MediaPurpose
from wearcast.media.service import store_media

logger = logging.getLogger(__name__)

DISPLAYED_IMAGE_PATH = case(
    (ItemRecord.use_cutout, ItemRecord.cutout_path), else_=ItemRecord.photo_path
)


async def read_inputs(context: AppContext, fitting_id: UUID) -> tuple[bytes, list[Garment]]:
    """Return the body photo and garments, unless the user has removed them since the request."""
    async with context.session_factory() as session:
        result = await session.execute(
            select(
                FittingRecord.body_photo_path,
                ItemRecord.category,
                DISPLAYED_IMAGE_PATH.label("image_path"),
            )
            .join(fitting_items, fitting_items.c.record_id == FittingRecord.id)
            .join(ItemRecord, ItemRecord.id == fitting_items.c.item_id)
            .where(FittingRecord.id == fitting_id, IS_PENDING)
            .order_by(fitting_items.c.position)
        )
        rows = result.all()
    if not rows:
        raise FittingError(FittingFailure.INPUT_REMOVED, "The fitting has ended or has no items")
    storage = context.media_storage
    garments = [Garment(row.category, await storage.read_image(row.image_path)) for row in rows]
    return await storage.read_image(rows[0].body_photo_path), garments


async def generate_image(
    context: AppContext, generator: FittingGenerator, fitting_id: UUID
) -> EncodedImage:
    try:
        # The wait for the semaphore counts, because the user waits for it too.
        async with (
            asyncio.timeout(FITTING_TIMEOUT.total_seconds()),
            context.fitting_pool.semaphore,
        ):
            content = await generator.generate_fitting(*await read_inputs(context, fitting_id))
    except TimeoutError as error:
        message = f"The image model returned no image within {FITTING_TIMEOUT}"
        raise FittingError(FittingFailure.TIMEOUT, message) from error
    try:
        return await run_cpu_bound(transcode_image, content, MediaPurpose.FITTING)
    except ApiError as error:
        message = f"The image model returned an unusable image: {error.message}"
        raise FittingError(FittingFailure.GENERATION_FAILED, message) from error


async def store_result(context: AppContext, fitting: FittingRecord, image: EncodedImage) -> None:
    """Store `image` as the result, unless `fitting` was deleted or has failed in the meantime."""
    async with context.session_factory() as session:
        if not await session.scalar(select(IS_PENDING).where(FittingRecord.id == fitting.id)):
            return
        path = await store_media(
            session, context.media_storage, fitting.owner_id, MediaPurpose.FITTING, image
        )
        if await complete_fitting(session, fitting.id, path):
            await session.commit()
            return
    # The fitting ended while the files were written. The rollback has left them without an owner.
    await purge_media(context, [path])


async def store_failure(context: AppContext, fitting_id: UUID, failure: FittingFailure) -> None:
    async with context.session_factory.begin() as session:
        await fail_fittings(session, FittingRecord.id == fitting_id, failure)


async def run_fitting(
    context: AppContext, generator: FittingGenerator, fitting: FittingRecord
) -> None:
    try:
        await store_result(context, fitting, await generate_image(context, generator, fitting.id))
    except FittingError as error:
        logger.warning(str(error), exc_info=True)
        await store_failure(context, fitting.id, error.failure)
    except asyncio.CancelledError:
        await store_failure(context, fitting.id, FittingFailure.INTERRUPTED)
        raise
    except Exception:
        logger.exception("The fitting task raised an unhandled exception")
        await store_failure(context, fitting.id, FittingFailure.GENERATION_FAILED)
