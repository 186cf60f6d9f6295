"""The ZIP archive of everything that a user has stored."""

from collections.abc import Iterator, Mapping
from io import RawIOBase
from pathlib import Path
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.models import User
from wearcast.accounts.profile import build_profile
from wearcast.context import AppContext
from wearcast.feed.export import select_feed_records
from wearcast.fittings.queries import select_fitting_records
from wearcast.media.models import MediaFile
from wearcast.sync.service import begin_snapshot, select_all_records


class ChunkBuffer(RawIOBase):
    """A stream that `ZipFile` cannot seek in, so that written bytes can be sent at once."""

    def __init__(self) -> None:
        self.content = bytearray()

    def write(self, data: Any) -> int:
        self.content += data
        return len(data)

    def pop_chunk(self) -> bytes:
        chunk = bytes(self.content)
        self.content.clear()
        return chunk


def stream_archive(records: Mapping[str, object], photo_files: list[Path]) -> Iterator[bytes]:
    """Yield a ZIP file in chunks, holding one photo in memory at a time."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in records.items():
            archive.writestr(f"{name}.json", to_json(content, indent=2))
            yield buffer.pop_chunk()
        for file in photo_files:
            try:
                # Level 0, because photos do not compress and some readers reject streamed
                # entries of the ZIP_STORED method.
                archive.write(file, f"photos/{file.name}", compresslevel=0)
            except FileNotFoundError:
                # The user deleted the photo during the download.
                continue
            yield buffer.pop_chunk()
    yield buffer.pop_chunk()


async def load_records(session: AsyncSession, context: AppContext, user: User) -> dict[str, object]:
    """Return the content of each JSON file by name. A media path names a file in photos/."""
    profile = build_profile(user, context.media_signer)
    profile_fields = profile.model_dump(exclude={"avatar_url", "body_photo_url"})
    return {
        "profile": {**profile_fields, "avatar_path": user.avatar_path},
        **dict(await select_all_records(session, user.id)),
        "fittings": await select_fitting_records(session, user.id),
        **await select_feed_records(session, user.id),
    }


async def export_account(session: AsyncSession, context: AppContext, user: User) -> Iterator[bytes]:
    """Read the rows now, and return a stream that needs no database connection."""
    await begin_snapshot(session)
    records = await load_records(session, context, user)
    paths = await session.scalars(
        select(MediaFile.path).where(MediaFile.owner_id == user.id).order_by(MediaFile.created_at)
    )
    return stream_archive(records, [context.media_storage.get_file(path) for path in paths])
