"""The steps that all closet writes share."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.dependencies import CurrentUser
from wearcast.context import Transaction
from wearcast.errors import ApiError, ErrorCode, NotFoundError
from wearcast.sync.merge import clamp_to_now
from wearcast.sync.models import SyncedRecord, Tombstone
from wearcast.sync.statements import (
    INCREMENT_REVISION,
    build_created_id_query,
    build_insert_statement,
    build_owned_ids_query,
)

RecordT = TypeVar("RecordT", bound=SyncedRecord)


@dataclass(frozen=True)
class ClosetWriter:
    """A transaction that holds the lock on one owner's closet.

    Every row that it changes must be stamped with `revision`, or no device will pull the change.
    """

    session: AsyncSession
    owner_id: UUID
    revision: int

    async def select_deleted_ids(
        self, model: type[SyncedRecord], ids: Collection[UUID]
    ) -> set[UUID]:
        return set(
            await self.session.scalars(
                select(Tombstone.id).where(
                    Tombstone.owner_id == self.owner_id,
                    Tombstone.record_type == model.record_type,
                    Tombstone.id.in_(ids),
                )
            )
        )

    async def require_deleted(self, model: type[SyncedRecord], ids: Collection[UUID]) -> None:
        """Raise 404 unless each of `ids` names a record that the owner has deleted."""
        if ids and (unknown_ids := set(ids) - await self.select_deleted_ids(model, ids)):
            raise NotFoundError(f"{model.record_type}_id", min(unknown_ids))

    async def find_record(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        """Return the owner's record, or None if it was deleted. Raise 404 for any other ID."""
        record = await self.session.scalar(
            select(model).where(model.id == record_id, model.owner_id == self.owner_id)
        )
        if record is None:
            await self.require_deleted(model, [record_id])
        return record

    async def filter_existing_ids(self, model: type[SyncedRecord], ids: list[UUID]) -> list[UUID]:
        """Return `ids` without those that were deleted. Raise 404 for a foreign or unknown ID."""
        parameters = {"ids": ids, "owner_id": self.owner_id}
        existing_ids = set(await self.session.scalars(build_owned_ids_query(model), parameters))
        await self.require_deleted(model, set(ids) - existing_ids)
        return [record_id for record_id in ids if record_id in existing_ids]

    async def is_replayed_create(self, model: type[SyncedRecord], record_id: UUID) -> bool:
        """Return whether the owner has created `record_id` before, even if it is now deleted."""
        parameters = {"id": record_id, "owner_id": self.owner_id}
        return await self.session.scalar(build_created_id_query(model), parameters) is not None

    async def check_record_limit(
        self, model: type[SyncedRecord], max_count: int, error_code: ErrorCode
    ) -> None:
        statement = select(func.count()).select_from(model).where(model.owner_id == self.owner_id)
        if (await self.session.execute(statement)).scalar_one() >= max_count:
            raise ApiError(error_code, f"A closet holds at most {max_count} {model.__tablename__}")

    async def insert_record(
        self, model: type[SyncedRecord], record_id: UUID, values: Mapping[str, Any]
    ) -> None:
        """Insert a record with `values`. Raise 404 if another owner has used `record_id`."""
        inserted_id = await self.session.scalar(
            build_insert_statement(model),
            {
                **values,
                "id": record_id,
                "owner_id": self.owner_id,
                "revision": self.revision,
                "created_at": clamp_to_now(values["created_at"]),
            },
        )
        if inserted_id is None:
            raise NotFoundError(f"{model.record_type}_id", record_id)

    def update_record(self, record: SyncedRecord, values: Mapping[str, Any]) -> None:
        for name, value in values.items():
            setattr(record, name, value)
        record.revision = self.revision

    async def insert_tombstones(self, model: type[SyncedRecord], ids: Collection[UUID]) -> None:
        values = {
            "owner_id": self.owner_id,
            "record_type": model.record_type,
            "revision": self.revision,
        }
        if ids:
            rows = [{**values, "id": record_id} for record_id in ids]
            await self.session.execute(insert(Tombstone), rows)

    async def delete_records(
        self, model: type[SyncedRecord], condition: ColumnElement[bool]
    ) -> None:
        """Replace the owner's records that meet `condition` with tombstones."""
        deleted_ids = await self.session.scalars(
            delete(model).where(model.owner_id == self.owner_id, condition).returning(model.id)
        )
        await self.insert_tombstones(model, deleted_ids.all())


async def lock_closet(session: AsyncSession, owner_id: UUID) -> ClosetWriter:
    """Take the next revision of a closet, which stays locked until `session` ends."""
    result = await session.execute(INCREMENT_REVISION, {"owner_id": owner_id})
    return ClosetWriter(session, owner_id, result.scalar_one())


async def lock_current_closet(session: Transaction, user: CurrentUser) -> ClosetWriter:
    return await lock_closet(session, user.id)


CurrentCloset = Annotated[ClosetWriter, Depends(lock_current_closet)]
