"""The declarative base and the PostgreSQL engine."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from pydantic.alias_generators import to_snake
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from wearcast.connection_pool import FairPool

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a PostgreSQL enum of the values of `enum_class`, named after it in snake case."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        values_callable=lambda members: [member.value for member in members],
    )


def create_database_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    return create_async_engine(
        database_url,
        poolclass=FairPool,
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


async def release_connection(session: AsyncSession) -> None:
    """Commit `session` so that its connection returns to the pool before slow work starts.

    Loaded objects stay readable, and the next statement begins a new transaction.
    """
    await session.commit()
