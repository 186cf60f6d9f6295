"""The statements of most closet writes. Building one costs about as much as executing it."""

from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, CompoundSelect, Select, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert

from wearcast.sync.models import ClosetRevision, SyncedRecord, Tombstone

# For `== ANY_ID`. Unlike IN, it gives one prepared statement for any number of IDs.
ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))

INCREMENT_REVISION = (
    insert(ClosetRevision)
    .values(owner_id=bindparam("owner_id"), revision=1)
    .on_conflict_do_update(
        index_elements=[ClosetRevision.owner_id], set_={"revision": ClosetRevision.revision + 1}
    )
    .returning(ClosetRevision.revision)
    .execution_options(dml_strategy="raw")
)


@cache
def build_owned_ids_query(model: type[SyncedRecord]) -> Select[UUID]:
    return select(model.id).where(model.id == ANY_ID, model.owner_id == bindparam("owner_id"))


@cache
def build_created_id_query(model: type[SyncedRecord]) -> CompoundSelect[UUID]:
    """Select `id` if it names a record or a tombstone of `owner_id`."""
    record_id, owner_id = bindparam("id", type_=Uuid), bindparam("owner_id", type_=Uuid)
    record = select(model.id).where(model.id == record_id, model.owner_id == owner_id)
    tombstone = select(Tombstone.id).where(
        Tombstone.owner_id == owner_id,
        Tombstone.record_type == model.record_type,
        Tombstone.id == record_id,
    )
    return record.union_all(tombstone)


@cache
def build_insert_statement(model: type[SyncedRecord]) -> ReturningInsert[UUID]:
    statement = insert(model).on_conflict_do_nothing(index_elements=[model.id]).returning(model.id)
    # "raw" skips the ORM's preparation for inserting many rows.
    return statement.execution_options(dml_strategy="raw")
