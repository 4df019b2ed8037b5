"""Derives the columns of a table's sheet from its model, so that a new column is exported too."""

from typing import Any

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from sqlalchemy import (
    BigInteger,
    Boolean,
    ColumnElement,
    Date,
    FromClause,
    Numeric,
    Table,
    Text,
    Uuid,
    cast,
    column,
    func,
)
from sqlalchemy.dialects.postgresql import JSONB

from dawabahi.billing.rows import Buyer, Prescription, Seller
from dawabahi.exports.cells import (
    BASIS_POINTS,
    BOOLEAN,
    DATE,
    INSTANT,
    NUMBER,
    PAISE,
    TEXT,
    CellType,
    Column,
)

# The fields of these JSON objects each get a column.
OBJECT_MODELS: dict[str, type[BaseModel]] = {
    "seller": Seller,
    "buyer": Buyer,
    "prescription": Prescription,
}
ACRONYMS = frozenset({"gst", "gstin", "cgst", "sgst", "hsn", "id", "mrp", "upi"})
CELL_TYPE_BY_SUFFIX = {"_paise": PAISE, "_basis_points": BASIS_POINTS, "_at": INSTANT}
CELL_TYPE_BY_SQL_TYPE = {BigInteger: NUMBER, Numeric: NUMBER, Date: DATE, Boolean: BOOLEAN}

Field = tuple[Column, ColumnElement[Any]]


def format_header(name: str) -> str:
    """Return `Previous MRP` for `previous_mrp_paise`."""
    words = name.removesuffix("_paise").replace("basis_points", "%").split("_")
    header = " ".join(word.upper() if word in ACRONYMS else word for word in words)
    return header[0].upper() + header[1:]


def _get_cell_type(name: str, expression: ColumnElement[Any]) -> CellType:
    for suffix, cell_type in CELL_TYPE_BY_SUFFIX.items():
        if name.endswith(suffix):
            return cell_type
    return CELL_TYPE_BY_SQL_TYPE.get(type(expression.type), TEXT)


def create_field(name: str, expression: ColumnElement[Any]) -> Field:
    sheet_column = Column(format_header(name), _get_cell_type(name, expression))
    # PostgreSQL prints these faster than Python can parse and print them.
    is_printed = isinstance(expression.type, Uuid | JSONB)
    return sheet_column, cast(expression, Text) if is_printed else expression


def list_json_fields(
    json_object: ColumnElement[Any], model: type[BaseModel], prefix: str = ""
) -> list[Field]:
    fields = []
    for name, model_field in model.model_fields.items():
        value = json_object[to_camel(name)].astext
        is_number = model_field.annotation in (int, float) or name == "gst_rate"
        fields.append(create_field(prefix + name, cast(value, Numeric) if is_number else value))
    return fields


def list_column_fields(table: Table, name: str) -> list[Field]:
    if name in OBJECT_MODELS:
        return list_json_fields(table.c[name], OBJECT_MODELS[name], f"{name}_")
    return [create_field(name, table.c[name])]


def expand_json_array(array: ColumnElement[Any]) -> FromClause:
    """Return a table of the elements of `array`, with columns `value` and `position`."""
    return (
        func.jsonb_array_elements(array)
        .table_valued(column("value", JSONB), with_ordinality="position")
        .render_derived()
        .lateral()
    )
