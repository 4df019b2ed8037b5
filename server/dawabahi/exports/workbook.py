"""Writes sheets row by row through temporary files, so memory does not grow with the row count."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, count, islice
from tempfile import TemporaryDirectory
from typing import IO, Any, Literal

from sqlalchemy import Connection, Executable, Row
from xlsxwriter import Workbook

from dawabahi.exports.cells import Column

# Excel's limit is 1,048,576 rows, heading and totals included.
MAX_SHEET_DATA_ROWS = 1_000_000
TITLED_HEADER_ROW_INDEX = 3
FETCH_ROW_COUNT = 2000
HEADER_STYLE = {"bold": True, "bg_color": "#E9F0FA", "bottom": 1, "text_wrap": True}

Cells = Sequence[Any]


@dataclass(frozen=True)
class Sheet:
    """A sheet with `title` has its headers in row 4, and one without in row 1.

    Totals `above` take rows 2 and 3, as in the GSTR-1 template; `rows` is then held in memory.
    """

    name: str
    columns: Sequence[Column]
    rows: Iterable[Cells]
    title: str | None = None
    totals_position: Literal["above", "below"] = "below"


def stream_rows(connection: Connection, statement: Executable) -> Iterator[Row[*tuple[Any, ...]]]:
    """Read through a server-side cursor, which opens at the first row."""
    options = {"yield_per": FETCH_ROW_COUNT}
    with connection.execute(statement, execution_options=options) as result:
        yield from result


class _SheetWriter:
    def __init__(self, workbook: Workbook, sheet: Sheet, name: str) -> None:
        self.workbook = workbook
        self.sheet = sheet
        self.worksheet = workbook.add_worksheet(name)
        self.bold_format = workbook.add_format({"bold": True})
        self.header_row_index = TITLED_HEADER_ROW_INDEX if sheet.title else 0

    def write_heading(self, totals: dict[int, int]) -> None:
        if self.sheet.title:
            self.worksheet.write_string(0, 0, self.sheet.title, self.bold_format)
        if self.sheet.totals_position == "above":
            for index in totals:
                label = f"Total {self.sheet.columns[index].header.removeprefix('Total ')}"
                self.worksheet.write_string(1, index, label, self.bold_format)
            self.write_totals(2, totals)
        header_format = self.workbook.add_format(HEADER_STYLE)
        for index, column in enumerate(self.sheet.columns):
            self.worksheet.set_column(index, index, column.cell_type.width)
            self.worksheet.write_string(self.header_row_index, index, column.header, header_format)
        self.worksheet.freeze_panes(self.header_row_index + 1, 0)

    def write_rows(self, rows: Iterable[Cells]) -> int:
        """Return the index of the last row. None is a blank cell."""
        cell_writers = [
            (
                getattr(self.worksheet, column.cell_type.write_method),
                column.cell_type.convert,
                self.workbook.add_format({"num_format": column.cell_type.number_format}),
            )
            for column in self.sheet.columns
        ]
        row_index = self.header_row_index
        for cells in rows:
            row_index += 1
            for index, value in enumerate(cells):
                if value is not None:
                    write_cell, convert, cell_format = cell_writers[index]
                    write_cell(row_index, index, convert(value), cell_format)
        self.worksheet.autofilter(self.header_row_index, 0, row_index, len(cell_writers) - 1)
        return row_index

    def write_totals(self, row_index: int, totals: dict[int, int]) -> None:
        """Totals are values, because the previews of chat and mail apps compute no formulas."""
        for index, total in totals.items():
            cell_type = self.sheet.columns[index].cell_type
            style = self.workbook.add_format({"bold": True, "num_format": cell_type.number_format})
            self.worksheet.write_number(row_index, index, cell_type.convert(total), style)


def _accumulate_totals(rows: Iterable[Cells], totals: dict[int, int]) -> Iterator[Cells]:
    for cells in rows:
        for index in totals:
            totals[index] += cells[index] or 0
        yield cells


def _write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    """Rows past `MAX_SHEET_DATA_ROWS` continue on sheets named `<name> (2)`, `<name> (3)`..."""
    totals = {index: 0 for index, column in enumerate(sheet.columns) if column.is_summed}
    rows = _accumulate_totals(sheet.rows, totals)
    if sheet.totals_position == "above":
        rows = iter(list(rows))

    for number in count(1):
        name = sheet.name if number == 1 else f"{sheet.name} ({number})"
        writer = _SheetWriter(workbook, sheet, name)
        writer.write_heading(totals)
        last_row_index = writer.write_rows(islice(rows, MAX_SHEET_DATA_ROWS))
        if (next_cells := next(rows, None)) is None:
            break
        rows = chain([next_cells], rows)

    if totals and sheet.totals_position == "below":
        # The blank row keeps the totals out of a sort or filter.
        writer.worksheet.write_string(last_row_index + 2, 0, "Total", writer.bold_format)
        writer.write_totals(last_row_index + 2, totals)


def write_workbook(output_file: IO[bytes], sheets: Iterable[Sheet]) -> None:
    with TemporaryDirectory() as temporary_directory:
        workbook = Workbook(output_file, {"constant_memory": True, "tmpdir": temporary_directory})
        for sheet in sheets:
            _write_sheet(workbook, sheet)
        workbook.close()
