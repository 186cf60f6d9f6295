"""Keyset pagination, which neither repeats nor skips a row when rows are inserted."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query
from pydantic import Field, TypeAdapter
from sqlalchemy import Row, Select, bindparam, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from wearcast.errors import InvalidFieldError
from wearcast.schemas import EMPTY_AS_NONE, Timestamp

PAGE_SIZE = 20
TIMESTAMP_AND_ID: TypeAdapter[Any] = TypeAdapter(tuple[Timestamp, UUID])

Cursor = Annotated[
    Annotated[str, Field(max_length=200)] | None,
    EMPTY_AS_NONE,
    Query(description="The `next_cursor` of the previous page"),
]


@dataclass(frozen=True)
class RowPage:
    rows: Sequence[Row[*tuple[Any, ...]]]
    next_cursor: str | None


class PagedQuery:
    """`query` in descending order of `key_columns`, which together must be unique.

    `key_adapter` validates the tuple of their values in a cursor. Create an instance at import,
    and pass the values of its bind parameters to `select_page`.
    """

    def __init__(
        self,
        query: Select[*tuple[Any, ...]],
        key_columns: Sequence[QueryableAttribute[Any]],
        key_adapter: TypeAdapter[Any] = TIMESTAMP_AND_ID,
    ) -> None:
        columns = {f"key_{index}": column for index, column in enumerate(key_columns)}
        cursor_key = [bindparam(name, type_=column.type) for name, column in columns.items()]
        self.key_names = list(columns)
        self.key_adapter = key_adapter
        self.first_page_query = (
            query.add_columns(*(column.label(name) for name, column in columns.items()))
            .order_by(*(column.desc() for column in key_columns))
            # With a bound limit, PostgreSQL would plan the prepared statement on every execution.
            .limit(literal_column(str(PAGE_SIZE + 1)))
        )
        self.next_page_query = self.first_page_query.where(
            tuple_(*key_columns) < tuple_(*cursor_key)
        )

    def encode_cursor(self, row: Row[*tuple[Any, ...]]) -> str:
        key = tuple(getattr(row, name) for name in self.key_names)
        return urlsafe_b64encode(self.key_adapter.dump_json(key)).decode()

    def decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            key = self.key_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldError("cursor", "value is not a next_cursor of this list") from error
        return dict(zip(self.key_names, key, strict=True))

    async def select_page(
        self, session: AsyncSession, cursor: str | None, parameters: Mapping[str, Any]
    ) -> RowPage:
        if cursor is None:
            result = await session.execute(self.first_page_query, parameters)
        else:
            key = self.decode_cursor(cursor)
            result = await session.execute(self.next_page_query, {**parameters, **key})
        rows = result.all()
        next_cursor = self.encode_cursor(rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None
        return RowPage(rows[:PAGE_SIZE], next_cursor)
