from functools import reduce
from operator import or_
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, PlainValidator, create_model
from pydantic.alias_generators import to_pascal
from sqlalchemy import Column, Table
from sqlalchemy.dialects.postgresql import JSONB

from dawabahi.core.schemas import ApiModel, Instant, ShortText
from dawabahi.sync.registry import CHANGE_TYPES
from dawabahi.sync.tables import INTERNAL_COLUMN_NAMES, SYNCED_TABLES

MAX_BATCH_LENGTH = 500

_ANY_PAYLOAD = reduce(or_, (change_type.payload_class for change_type in CHANGE_TYPES.values()))


class Change(ApiModel):
    id: UUID = Field(description="The idempotency key.")
    type: ShortText = Field(examples=list(CHANGE_TYPES))
    version: int
    author_id: UUID
    edited_at: Instant
    # Each payload is validated later, by its type, so that an invalid one refuses only its change.
    payload: Annotated[
        Any, PlainValidator(lambda payload: payload, json_schema_input_type=_ANY_PAYLOAD)
    ]


class PushRequest(ApiModel):
    changes: list[Change] = Field(max_length=MAX_BATCH_LENGTH)


class ChangeResult(ApiModel):
    id: UUID
    status: Literal["applied", "waiting", "refused"]
    sequence: int | None = Field(None, description="Set when the change is applied.")
    http_status: Literal[403, 422] | None = Field(None, description="Set when it is refused.")
    code: str | None = None
    detail: str | None = None


class PushResponse(ApiModel):
    results: list[ChangeResult] = Field(description="One per change, in the order sent.")


def _get_field_type(column: Column[Any]) -> Any:
    field_type = Any if isinstance(column.type, JSONB) else column.type.python_type
    return field_type | None if column.nullable else field_type


def _create_record_schema(table: Table) -> Any:
    fields: dict[str, Any] = {
        column.name: (_get_field_type(column), ...)
        for column in table.columns
        if column.name not in INTERNAL_COLUMN_NAMES
    }
    return create_model(f"{to_pascal(table.name)}Record", __base__=ApiModel, **fields)


def _create_page_rows_schema() -> Any:
    fields: dict[str, Any] = {
        table.name: (list.__class_getitem__(_create_record_schema(table)), None)
        for table in SYNCED_TABLES
    }
    return create_model("PageRows", __base__=ApiModel, **fields)


PageRows = _create_page_rows_schema()


class PageHeader(ApiModel):
    cursor: int = Field(description="The `since`, or for history the `until`, of the next page.")
    has_more: bool
    latest_sequence: int
    server_time: int


PullResponse = create_model("PullResponse", __base__=PageHeader, rows=(PageRows, ...))
