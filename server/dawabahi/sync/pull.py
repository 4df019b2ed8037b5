"""Pages of a store's rows by sequence number. PostgreSQL builds their JSON.

A page never divides the rows of one sequence number, so a document arrives with its lines.
A new device passes the store's sequence number at its registration as `history_boundary`:
history up to that number is left out of its pulls, and follows through `read_history_page`.
"""

import json
from collections.abc import Callable
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Connection,
    Executable,
    Table,
    Text,
    Uuid,
    and_,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    select,
    true,
    union_all,
)

from dawabahi.core.clock import get_current_instant
from dawabahi.core.models import JsonObject
from dawabahi.stock.models import Batch
from dawabahi.stores.models import StoreCounters
from dawabahi.sync.schemas import PageHeader
from dawabahi.sync.tables import INTERNAL_COLUMN_NAMES, SYNCED_TABLES

# A device can bill without these tables, and without the batches that are empty.
HISTORY_TABLE_NAMES = frozenset(
    {
        "appointments",
        "bill_lines",
        "bills",
        "cash_payouts",
        "day_closings",
        "dues_entries",
        "orders",
        "payments",
        "price_changes",
        "purchases",
        "sale_return_lines",
        "sale_returns",
        "stock_adjustments",
        "stock_movements",
        "supplier_payments",
        "supplier_returns",
    }
)

STORE_ID = bindparam("store_id", type_=Uuid)
AFTER = bindparam("after", type_=BigInteger)
UNTIL = bindparam("until", type_=BigInteger)
HISTORY_BOUNDARY = bindparam("history_boundary", type_=BigInteger)
ROW_LIMIT = bindparam("row_limit", type_=BigInteger)

TableFilter = Callable[[Table], ColumnElement[bool] | None]


def _filter_current_rows(table: Table) -> ColumnElement[bool]:
    is_after_boundary = table.c.sequence > HISTORY_BOUNDARY
    if table is Batch.__table__:
        return or_(table.c.quantity != 0, is_after_boundary)
    return is_after_boundary if table.name in HISTORY_TABLE_NAMES else true()


def _filter_history_rows(table: Table) -> ColumnElement[bool] | None:
    if table is Batch.__table__:
        # Rendered inline, so that the partial index applies to a prepared statement.
        return table.c.quantity == literal_column("0")
    return true() if table.name in HISTORY_TABLE_NAMES else None


def _build_conditions(filter_table: TableFilter) -> dict[Table, ColumnElement[bool]]:
    return {
        table: and_(
            table.c.store_id == STORE_ID,
            table.c.sequence > AFTER,
            table.c.sequence <= UNTIL,
            condition,
        )
        for table in SYNCED_TABLES
        if (condition := filter_table(table)) is not None
    }


def _build_page_end_query(filter_table: TableFilter, *, is_descending: bool) -> Executable:
    """Select the sequence number of the row that fills a page, if there are that many rows."""

    def sort_by(sequence: ColumnElement[int]) -> ColumnElement[int]:
        return sequence.desc() if is_descending else sequence.asc()

    sequences = union_all(
        *(
            select(table.c.sequence)
            .where(condition)
            .order_by(sort_by(table.c.sequence))
            .limit(ROW_LIMIT)
            for table, condition in _build_conditions(filter_table).items()
        )
    ).subquery()
    return select(sequences).order_by(sort_by(sequences.c.sequence)).offset(ROW_LIMIT - 1).limit(1)


def _select_json_member(table: Table, condition: ColumnElement[bool]) -> ColumnElement[str]:
    """Select `"tableName":{"columns":[...],"values":[...]}`, or null if no row matches."""
    columns = [column for column in table.columns if column.name not in INTERNAL_COLUMN_NAMES]
    column_names = json.dumps([to_camel(column.name) for column in columns])
    prefix = f'"{to_camel(table.name)}":{{"columns":{column_names},"values":'
    values = cast(func.json_agg(func.json_build_array(*columns)), Text)
    member = literal_column(f"'{prefix}'", Text) + values + literal_column("'}'", Text)
    return select(member).where(condition).scalar_subquery()


def _build_rows_query(filter_table: TableFilter) -> Executable:
    """Select the rows and the store's sequence number in one statement, and so in one snapshot."""
    members = [
        _select_json_member(table, condition)
        for table, condition in _build_conditions(filter_table).items()
    ]
    return select(StoreCounters.sequence, func.concat_ws(",", *members)).where(
        StoreCounters.store_id == STORE_ID
    )


CURRENT_PAGE_END_QUERY = _build_page_end_query(_filter_current_rows, is_descending=False)
CURRENT_ROWS_QUERY = _build_rows_query(_filter_current_rows)
HISTORY_PAGE_END_QUERY = _build_page_end_query(_filter_history_rows, is_descending=True)
HISTORY_ROWS_QUERY = _build_rows_query(_filter_history_rows)


def _render_page(cursor: int, has_more: bool, latest_sequence: int, json_members: str) -> str:
    header = PageHeader(
        cursor=cursor,
        has_more=has_more,
        latest_sequence=latest_sequence,
        server_time=get_current_instant(),
    )
    return f'{header.model_dump_json().removesuffix("}")},"rows":{{{json_members}}}}}'


def read_current_page(
    connection: Connection,
    store_id: UUID,
    *,
    since: int,
    latest_sequence: int,
    history_boundary: int,
    row_limit: int,
) -> str:
    """Return the JSON of the first page of rows written after `since`."""
    if since >= latest_sequence:
        return _render_page(latest_sequence, False, latest_sequence, "")
    parameters: JsonObject = {
        "store_id": store_id,
        "after": since,
        "until": latest_sequence,
        "history_boundary": history_boundary,
    }
    until = latest_sequence
    # The usual pull is one push behind, and a page never divides a push.
    if latest_sequence - since > 1:
        page_end = connection.scalar(CURRENT_PAGE_END_QUERY, parameters | {"row_limit": row_limit})
        until = page_end or latest_sequence
    latest_sequence, json_members = connection.execute(
        CURRENT_ROWS_QUERY, parameters | {"until": until}
    ).one()
    return _render_page(until, until < latest_sequence, latest_sequence, json_members)


def read_history_page(connection: Connection, store_id: UUID, *, until: int, row_limit: int) -> str:
    """Return the JSON of the newest page of history written up to `until`."""
    parameters: JsonObject = {"store_id": store_id, "after": 0, "until": until}
    page_end = connection.scalar(HISTORY_PAGE_END_QUERY, parameters | {"row_limit": row_limit})
    after = page_end - 1 if page_end else 0
    latest_sequence, json_members = connection.execute(
        HISTORY_ROWS_QUERY, parameters | {"after": after}
    ).one()
    return _render_page(after, after > 0, latest_sequence, json_members)
