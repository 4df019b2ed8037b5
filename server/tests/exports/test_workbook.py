import re
from decimal import Decimal
from io import BytesIO
from zipfile import ZipFile

import pytest
from hypothesis import example, given, settings
from hypothesis.strategies import integers, lists
from openpyxl import load_workbook

from dawabahi.exports import workbook as workbook_module
from dawabahi.exports.cells import PAISE, Column, create_amount_columns
from dawabahi.exports.workbook import Sheet, write_workbook


def render_sheet(columns, rows):
    output_file = BytesIO()
    write_workbook(output_file, [Sheet("Bills", columns, rows)])
    return output_file


@pytest.mark.parametrize(
    "text",
    ["=1+1", "+91 98", "-5", "@SUM(A1)", "{=A1}", "0042", "12E4", "1-Jan", "<r>a&b</r>", "दवा ₹"],
)
def test_text_stays_text(text):
    cell = load_workbook(render_sheet([Column("Name")], [(text,)])).active["A2"]

    assert (cell.value, cell.data_type, cell.number_format) == (text, "s", "@")


def test_a_control_character_is_escaped():
    cell = load_workbook(render_sheet([Column("Name")], [("A\x1dB",)])).active["A2"]

    assert cell.value == "A_x001D_B"


@settings(max_examples=20, derandomize=True, deadline=None, database=None)
@given(lists(integers(-(10**14), 10**14), min_size=1))
@example([7, 0, 8_999_999_999])
def test_the_stored_digits_of_an_amount_are_exact(amounts_paise):
    output_file = render_sheet([Column("Total", PAISE)], [(amount,) for amount in amounts_paise])

    xml = ZipFile(output_file).read("xl/worksheets/sheet1.xml").decode()
    assert [Decimal(text) * 100 for text in re.findall("<v>(.*?)</v>", xml)] == amounts_paise


def test_rows_past_the_limit_continue_on_another_sheet_with_one_total(monkeypatch):
    monkeypatch.setattr(workbook_module, "MAX_SHEET_DATA_ROWS", 2)
    columns = [Column("Number"), *create_amount_columns("Amount")]

    workbook = load_workbook(render_sheet(columns, [(name, 100) for name in "ABCD"]))

    assert {sheet.title: list(sheet.values) for sheet in workbook} == {
        "Bills": [("Number", "Amount"), ("A", 1), ("B", 1)],
        "Bills (2)": [("Number", "Amount"), ("C", 1), ("D", 1), (None, None), ("Total", 4)],
    }
