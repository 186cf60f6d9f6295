from datetime import datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wearcast.accounts.models import User
from wearcast.database import Base, create_enum_type
from wearcast.sync.enums import RecordType


class DatabaseEpoch(Base):
    """The single row that identifies this database's history in every sync cursor."""

    __tablename__ = "database_epoch"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    value: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())


class ClosetRevision(Base):
    """An owner's write counter. Its row lock serialises the writes to that owner's closet."""

    __tablename__ = "closet_revisions"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(BigInteger)


class Tombstone(Base):
    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    record_type: Mapped[RecordType] = mapped_column(create_enum_type(RecordType), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


class SyncedRecord(Base):
    """A record that the app replicates. `revision` is that of the last write to change it."""

    __abstract__ = True

    record_type: ClassVar[RecordType]

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]


class EditableRecord(SyncedRecord):
    """A synced record whose fields merge by last-write-wins. Timestamps in JSON are ISO 8601."""

    __abstract__ = True

    updated_at: Mapped[datetime]
    # The timestamp of the last accepted write to each field.
    field_timestamps: Mapped[dict[str, str]] = mapped_column(JSONB)
    # Future client timestamps, each with the server time that replaced it.
    clamped_timestamps: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
