from datetime import timedelta

import pytest
from sqlalchemy import select, update

from tests.images import build_jpeg
from wearcast.database import Base
from wearcast.media.cleanup import remove_unused_media
from wearcast.media.images import transcode_image
from wearcast.media.models import MediaFile, MediaPurpose
from wearcast.media.service import store_media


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
