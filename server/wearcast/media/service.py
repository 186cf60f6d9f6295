"""Storing images and authorising their use."""

import secrets
from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.database import release_connection
from wearcast.media.images import EncodedImage
from wearcast.media.models import MediaFile, MediaPurpose
from wearcast.media.storage import MediaNotFoundError, MediaStorage


async def store_media(
    session: AsyncSession,
    storage: MediaStorage,
    owner_id: UUID,
    purpose: MediaPurpose,
    image: EncodedImage,
) -> str:
    """Store `image` under a random name and return its path.

    This commits `session` once, so call it before taking locks or making other writes. The row
    is committed without an owner before the files exist, and gets its owner in the caller's
    next transaction. After a crash or rollback the clean-up job therefore finds the files.
    """
    path = f"{secrets.token_hex(16)}.{image.extension}"
    await session.execute(insert(MediaFile).values(path=path, purpose=purpose))
    await release_connection(session)
    await storage.write_image(path, image)
    await session.execute(update(MediaFile).where(MediaFile.path == path).values(owner_id=owner_id))
    return path


async def require_owned_media(
    session: AsyncSession, owner_id: UUID, purpose: MediaPurpose, paths: Iterable[str | None]
) -> None:
    """Raise 404 unless `owner_id` stored each of `paths` for `purpose`. `None` is skipped."""
    required_paths = {path for path in paths if path is not None}
    if not required_paths:
        return
    owned_paths = await session.scalars(
        select(MediaFile.path).where(
            MediaFile.path.in_(required_paths),
            MediaFile.owner_id == owner_id,
            MediaFile.purpose == purpose,
        )
    )
    if missing_paths := required_paths.difference(owned_paths):
        raise MediaNotFoundError(min(missing_paths))


async def claim_media(
    session: AsyncSession, owner_id: UUID, purpose: MediaPurpose, paths: Collection[str | None]
) -> None:
    """Call `require_owned_media` for `paths` that the transaction is about to reference.

    The clean-up job cannot see an uncommitted reference, so their retention period is reset too.
    """
    await session.execute(
        update(MediaFile)
        .where(
            MediaFile.path.in_(paths),
            MediaFile.owner_id == owner_id,
            MediaFile.unreferenced_since.is_not(None),
        )
        .values(unreferenced_since=None)
    )
    await require_owned_media(session, owner_id, purpose, paths)
