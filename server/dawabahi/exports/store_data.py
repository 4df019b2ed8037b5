"""Every synced table of one store, a sheet each."""

from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Connection, FromClause, Table, select, true

from dawabahi.billing.rows import Tender
from dawabahi.exports.data_columns import (
    Field,
    create_field,
    expand_json_array,
    format_header,
    list_column_fields,
    list_json_fields,
)
from dawabahi.exports.data_parts import DataPart
from dawabahi.exports.scope import get_end_instant, get_start_instant
from dawabahi.exports.workbook import Sheet, stream_rows
from dawabahi.metadata import metadata
from dawabahi.orders.changes import OrderLine
from dawabahi.purchases.lines import PurchaseLine, SupplierReturnLine
from dawabahi.sync.pull import HISTORY_TABLE_NAMES
from dawabahi.sync.tables import INTERNAL_COLUMN_NAMES, SYNCED_TABLES, get_table_rules

# A reference to one of these tables gets a second column, which a person can read.
LABEL_COLUMN_BY_TABLE_NAME = {
    "batches": "batch_no",
    "bills": "number",
    "customers": "name",
    "doctors": "name",
    "medicines": "name",
    "purchases": "invoice_no",
    "sale_returns": "number",
    "suppliers": "name",
}
PARENT_REFERENCE_BY_TABLE_NAME = {"bill_lines": "bill_id", "sale_return_lines": "sale_return_id"}
# These JSON arrays get a sheet each; a long one would exceed a cell's 32,767 characters.
ARRAY_SHEETS: dict[tuple[str, str], tuple[str, type[BaseModel]]] = {
    ("bills", "tenders"): ("Bill tenders", Tender),
    ("orders", "lines"): ("Order lines", OrderLine),
    ("purchases", "lines"): ("Purchase lines", PurchaseLine),
    ("supplier_returns", "lines"): ("Supplier return lines", SupplierReturnLine),
}


def _join_references(table: Table) -> tuple[FromClause, dict[str, FromClause]]:
    """Return `table` joined to each labelled table that it references, and those by column."""
    source: FromClause = table
    targets: dict[str, FromClause] = {}
    for name, table_name in get_table_rules(table).table_name_by_reference.items():
        if table_name in LABEL_COLUMN_BY_TABLE_NAME:
            target = targets[name] = metadata.tables[table_name].alias()
            is_target = (target.c.store_id == table.c.store_id) & (target.c.id == table.c[name])
            source = source.outerjoin(target, is_target)
    return source, targets


def _list_table_fields(table: Table, targets: dict[str, FromClause]) -> list[Field]:
    fields = []
    table_name_by_reference = get_table_rules(table).table_name_by_reference
    for name in (table_column.name for table_column in table.columns):
        if name in INTERNAL_COLUMN_NAMES or (table.name, name) in ARRAY_SHEETS:
            continue
        if name in targets:
            label = targets[name].c[LABEL_COLUMN_BY_TABLE_NAME[table_name_by_reference[name]]]
            fields.append(create_field(name.removesuffix("_id"), label))
        fields.extend(list_column_fields(table, name))
    return fields


def _match_part(time_column: ColumnElement[int], part: DataPart) -> ColumnElement[bool]:
    condition: ColumnElement[bool] = true()
    if part.start_date:
        condition &= time_column >= get_start_instant(part.start_date)
    if part.end_date:
        condition &= time_column < get_end_instant(part.end_date)
    return condition


def _build_table_sheets(
    connection: Connection, store_id: UUID, part: DataPart, table: Table
) -> list[Sheet]:
    """Dated records are divided among the parts. All others are in the last part."""
    source, targets = _join_references(table)
    parent = targets.get(PARENT_REFERENCE_BY_TABLE_NAME.get(table.name, ""), table)
    time_column = parent.c.get("created_at") if table.name in HISTORY_TABLE_NAMES else None
    if time_column is None and part.end_date is not None:
        return []
    condition = table.c.store_id == store_id
    order: list[ColumnElement[Any]] = [table.c.sequence]
    if time_column is not None:
        condition &= _match_part(time_column, part)
        order = [time_column, parent.c.id]

    def build_sheet(name: str, fields: list[Field], source: FromClause, *order: Any) -> Sheet:
        values = (value.label(f"field_{index}") for index, (_, value) in enumerate(fields))
        statement = select(*values).select_from(source).where(condition).order_by(*order)
        return Sheet(name, [column for column, _ in fields], stream_rows(connection, statement))

    table_fields = _list_table_fields(table, targets)
    row_order = table.c.get("position", table.c.id)
    sheets = [build_sheet(format_header(table.name), table_fields, source, *order, row_order)]
    for (table_name, column_name), (sheet_name, model) in ARRAY_SHEETS.items():
        if table_name == table.name:
            elements = expand_json_array(table.c[column_name])
            parent_field = create_field(f"{table.name.removesuffix('s')}_id", table.c.id)
            fields = [parent_field, *list_json_fields(elements.c.value, model)]
            array_source = table.join(elements, true())
            sheets.append(
                build_sheet(sheet_name, fields, array_source, *order, elements.c.position)
            )
    return sheets


def build_store_data(connection: Connection, store_id: UUID, part: DataPart) -> list[Sheet]:
    sheets = [
        sheet
        for table in SYNCED_TABLES
        for sheet in _build_table_sheets(connection, store_id, part, table)
    ]
    return sorted(sheets, key=lambda sheet: sheet.name)
