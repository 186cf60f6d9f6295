"""The position of a device in the history of one closet."""

from dataclasses import dataclass
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field
from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.sync.models import ClosetRevision, DatabaseEpoch

CursorText = Annotated[str, Field(pattern=r"^[0-9a-f]{32}\.[0-9]{1,18}$")]

OWNER_REVISION = select(ClosetRevision.revision).where(
    ClosetRevision.owner_id == bindparam("owner_id")
)
SELECT_LATEST_CURSOR = select(
    DatabaseEpoch.value, func.coalesce(OWNER_REVISION.scalar_subquery(), 0)
)


@dataclass(frozen=True)
class SyncCursor:
    epoch: UUID
    revision: int

    @classmethod
    def parse(cls, text: CursorText) -> Self:
        epoch, revision = text.split(".")
        return cls(UUID(epoch), int(revision))

    def __str__(self) -> str:
        return f"{self.epoch.hex}.{self.revision}"


async def select_latest_cursor(session: AsyncSession, owner_id: UUID) -> SyncCursor:
    epoch, revision = (await session.execute(SELECT_LATEST_CURSOR, {"owner_id": owner_id})).one()
    return SyncCursor(epoch, revision)


async def rotate_epoch(session: AsyncSession) -> None:
    """Invalidate every cursor, so that each device replaces its replica at its next sync.

    Call this after restoring a backup: the restored database issues revision numbers again that
    devices have already seen.
    """
    await session.execute(update(DatabaseEpoch).values(value=func.gen_random_uuid()))
