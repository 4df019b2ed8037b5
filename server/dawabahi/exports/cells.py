"""The column types of a sheet. A cell's type follows its column, never its content."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from dawabahi.core.clock import INDIA_TIMEZONE


@dataclass(frozen=True)
class CellType:
    """`write_method` names the worksheet method that receives the result of `convert`."""

    write_method: str
    convert: Callable[[Any], Any]
    number_format: str
    width: int


def _convert_hundredths(value: int) -> Decimal:
    """A float would be stored with binary rounding digits, as in 0.07000000000000001."""
    return Decimal(value).scaleb(-2)


def _convert_instant(instant: int) -> datetime:
    return datetime.fromtimestamp(instant // 1000, INDIA_TIMEZONE).replace(tzinfo=None)


# The `@` format keeps a cell text when the reader edits it.
TEXT = CellType("write_string", str, "@", 18)
LONG_TEXT = CellType("write_string", str, "@", 34)
NUMBER = CellType("write_number", lambda value: value, "General", 10)
PAISE = CellType("write_number", _convert_hundredths, "#,##0.00", 15)
BASIS_POINTS = CellType("write_number", _convert_hundredths, "0.00", 11)
DATE = CellType("write_datetime", lambda value: value, "dd-mmm-yyyy", 13)
INSTANT = CellType("write_datetime", _convert_instant, "dd-mmm-yyyy hh:mm:ss", 21)
BOOLEAN = CellType("write_string", lambda value: "Yes" if value else "No", "@", 10)


@dataclass(frozen=True)
class Column:
    header: str
    cell_type: CellType = TEXT
    is_summed: bool = False


def create_amount_columns(*headers: str) -> list[Column]:
    return [Column(header, PAISE, is_summed=True) for header in headers]
