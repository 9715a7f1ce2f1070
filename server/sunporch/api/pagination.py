"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from sunporch.api.fields import Timestamp
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.database import TeamRecordT, db
from sunporch.errors import InvalidFieldError

ItemT = TypeVar("ItemT")
CursorT = TypeVar("CursorT", bound=BaseModel)


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=50, ge=1, le=200)


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RecordPage(Generic[ItemT]):
    """A page of models. A route converts it with `Page[Schema].model_validate`."""

    items: Sequence[ItemT]
    next_cursor: str | None


class PageCursor(BaseModel):
    """The sort key of the last row of a page."""

    timestamp: Timestamp
    id: UUID


def encode_cursor(cursor: BaseModel) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode().rstrip("=")


def decode_cursor(cursor_class: type[CursorT], encoded_cursor: str) -> CursorT:
    try:
        return cursor_class.model_validate_json(urlsafe_b64decode(encoded_cursor + "=="))
    except ValueError as error:
        raise InvalidFieldError(
            "cursor",
            "Refresh and try again.",
            detail=f"cursor must be a value returned by this route, got {encoded_cursor!r}",
        ) from error


def fetch_page(
    statement: Select[TeamRecordT],
    sort_column: InstrumentedAttribute[datetime],
    query: PageQuery,
    *,
    descending: bool = True,
) -> RecordPage[TeamRecordT]:
    """Fetch one page of `statement`, ordered by `sort_column` and then by id."""
    key_columns = (sort_column, sort_column.parent.entity.id)
    if query.cursor:
        cursor = decode_cursor(PageCursor, query.cursor)
        row_key, cursor_key = tuple_(*key_columns), (cursor.timestamp, cursor.id)
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    ordering = [column.desc() if descending else column for column in key_columns]
    records = db.session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).all()
    if len(records) <= query.limit:
        return RecordPage(records, next_cursor=None)
    last_record = records[query.limit - 1]
    next_cursor = PageCursor(timestamp=getattr(last_record, sort_column.key), id=last_record.id)
    return RecordPage(records[: query.limit], encode_cursor(next_cursor))
