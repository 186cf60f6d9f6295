"""Removal of images that nothing uses."""

from datetime import timedelta
from itertools import islice

from fastapi import BackgroundTasks
from sqlalchemy import ColumnElement, delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.clock import get_current_time
from wearcast.context import AppContext
from wearcast.database import Base
from wearcast.media.models import MediaFile

UNREFERENCED_RETENTION = timedelta(days=7)
# An image that is being stored has no owner yet, and must not be removed.
OWNERLESS_RETENTION = timedelta(minutes=10)
BATCH_SIZE = 500


def build_is_referenced_clause() -> ColumnElement[bool]:
    """Return whether any foreign key in the schema points at the `MediaFile` row."""
    return or_(
        *(
            exists().where(foreign_key.parent == MediaFile.path)
            for table in Base.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.target_fullname == "media_files.path"
        )
    )


async def purge_media(context: AppContext, paths: list[str]) -> None:
    """Remove the files and rows of those `paths` that have neither an owner nor a reference."""
    remaining_paths = iter(paths)
    while batch := list(islice(remaining_paths, BATCH_SIZE)):
        # The rows are committed as deleted only after their files are gone.
        async with context.session_factory.begin() as session:
            deleted_paths = await session.scalars(
                delete(MediaFile)
                .where(
                    MediaFile.path.in_(batch),
                    MediaFile.owner_id.is_(None),
                    ~build_is_referenced_clause(),
                )
                .returning(MediaFile.path)
            )
            await context.media_storage.remove_images(list(deleted_paths))


async def discard_media(
    session: AsyncSession, context: AppContext, background_tasks: BackgroundTasks, path: str
) -> None:
    """Remove the image at `path` after the response, unless another row still references it."""
    await session.execute(
        update(MediaFile)
        .where(MediaFile.path == path, ~build_is_referenced_clause())
        .values(owner_id=None)
    )
    background_tasks.add_task(purge_media, context, [path])


async def remove_unused_media(context: AppContext) -> None:
    """Remove images unreferenced for `UNREFERENCED_RETENTION`, and finish interrupted removals."""
    now = get_current_time()
    is_referenced = build_is_referenced_clause()
    async with context.session_factory.begin() as session:
        await session.execute(
            update(MediaFile)
            .where(MediaFile.unreferenced_since.is_not(None), is_referenced)
            .values(unreferenced_since=None)
        )
        await session.execute(
            update(MediaFile)
            .where(MediaFile.unreferenced_since.is_(None), ~is_referenced)
            .values(unreferenced_since=now)
        )
        await session.execute(
            update(MediaFile)
            .where(MediaFile.unreferenced_since <= now - UNREFERENCED_RETENTION, ~is_referenced)
            .values(owner_id=None)
        )
        ownerless_paths = await session.scalars(
            select(MediaFile.path).where(
                MediaFile.owner_id.is_(None), MediaFile.created_at <= now - OWNERLESS_RETENTION
            )
        )
    await purge_media(context, list(ownerless_paths))
