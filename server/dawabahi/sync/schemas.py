from functools import reduce
from operator import or_
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, PlainValidator

from dawabahi.core.schemas import ApiModel, Instant, ShortText
from dawabahi.sync.registry import CHANGE_TYPES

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


class TableRows(ApiModel):
    columns: list[str]
    values: list[list[Any]] = Field(description="One list per row, in the order of `columns`.")


class PageHeader(ApiModel):
    cursor: int = Field(description="The `since`, or for history the `until`, of the next page.")
    has_more: bool
    latest_sequence: int
    server_time: int


class PullResponse(PageHeader):
    rows: dict[str, TableRows] = Field(description="By table name; a table without rows is absent.")
