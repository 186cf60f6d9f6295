import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, text, update

from tests.closet_client import build_item_body
from tests.images import build_jpeg
from wearcast.database import Base
from wearcast.items.schemas import ItemCreate
from wearcast.items.service import create_item
from wearcast.media.cleanup import remove_unused_media
from wearcast.media.images import transcode_image
from wearcast.media.models import MediaFile, MediaPurpose
from wearcast.media.service import store_media
from wearcast.sync.writer import lock_closet


@pytest.fixture
def run_cleanup_after(context, travel, session):
    """Advance the clock, run the job and return the remaining paths."""

    async def run(**duration):
        travel.shift(timedelta(**duration))
        await remove_unused_media(context)
        return list(await session.scalars(select(MediaFile.path)))

    return run


async def test_unreferenced_upload_is_kept_for_6_days(user, upload_image, run_cleanup_after):
    path = await upload_image(user)
    await run_cleanup_after()

    assert await run_cleanup_after(days=6) == [path]


async def test_unreferenced_upload_is_removed_after_7_days(
    user, upload_image, run_cleanup_after, list_media_files
):
    await upload_image(user)
    await run_cleanup_after()

    assert await run_cleanup_after(days=7) == []
    assert list_media_files() == []


async def test_upload_that_becomes_referenced_is_kept(closet, run_cleanup_after):
    await run_cleanup_after()
    await closet.create_item()

    assert await run_cleanup_after(days=8) == [closet.photo_path]


async def test_retention_starts_when_last_reference_ends(closet, run_cleanup_after):
    await run_cleanup_after()
    item_id = await closet.create_item()
    await run_cleanup_after(days=30)

    await closet.delete_record("items", item_id)

    assert await run_cleanup_after(days=1) == [closet.photo_path]


async def wait_until_session_blocks_another(session):
    is_blocking = text(
        "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
    )
    async with asyncio.timeout(30):
        while not await session.scalar(is_blocking):  # noqa: ASYNC110
            await asyncio.sleep(0.01)


async def test_expiring_upload_that_is_referenced_during_job_keeps_owner(
    context, closet, session, travel, run_cleanup_after
):
    await run_cleanup_after()
    travel.shift(timedelta(days=7))
    body = ItemCreate(**build_item_body(closet.photo_path))
    await create_item(await lock_closet(session, closet.user.id), uuid4(), body)

    job = asyncio.create_task(remove_unused_media(context))
    await wait_until_session_blocks_another(session)
    await session.commit()
    await job

    assert await session.scalar(select(MediaFile.owner_id)) == closet.user.id


async def test_files_of_rolled_back_transaction_are_removed(
    context, session, user, run_cleanup_after, list_media_files
):
    image = transcode_image(build_jpeg(), MediaPurpose.ITEM)
    await store_media(session, context.media_storage, user.id, MediaPurpose.ITEM, image)
    await session.rollback()

    await run_cleanup_after(hours=1)

    assert list_media_files() == []


async def test_image_that_is_being_stored_is_kept(session, user, upload_image, run_cleanup_after):
    path = await upload_image(user)
    await session.execute(update(MediaFile).values(owner_id=None))
    await session.commit()

    assert await run_cleanup_after(seconds=30) == [path]


def test_every_media_path_column_has_foreign_key():
    columns_without_key = [
        str(column)
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.name.endswith("_path") and not column.references(MediaFile.__table__.c.path)
    ]

    assert columns_without_key == []
