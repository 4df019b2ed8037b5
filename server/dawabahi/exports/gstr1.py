"""GSTR-1. Bills that were issued under the composition scheme are no part of it."""

from collections import Counter
from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import Row, case, func, select

from dawabahi.core.errors import ApiError
from dawabahi.exports.gst_codes import DEFAULT_UQC, UQC_BY_UNIT, format_place_of_supply
from dawabahi.exports.gstr1_layout import COLUMNS_BY_SHEET_NAME
from dawabahi.exports.sales import (
    FIGURE_NAMES,
    select_documents,
    select_lines,
    select_series,
    sum_integers,
)
from dawabahi.exports.scope import ExportScope
from dawabahi.exports.workbook import Cells, Sheet, stream_rows

Records = Sequence[Row[*tuple[Any, ...]]]


def is_gstr1_applicable(scope: ExportScope) -> bool:
    """The period's documents decide, since the scheme can change. Without any, the store's does."""
    document = select_documents(scope).c
    is_composition = scope.connection.scalar(select(func.bool_and(document.is_composition)))
    return scope.gst_scheme == "regular" if is_composition is None else not is_composition


def _load_hsn_totals(scope: ExportScope) -> Records:
    line = select_lines(scope).c
    keys = (
        line.buyer_gstin.is_not(None).label("is_registered"),
        line.hsn,
        case(UQC_BY_UNIT, value=line.unit, else_=DEFAULT_UQC).label("uqc"),
        line.gst_rate,
    )
    return scope.connection.execute(
        select(*keys, *(sum_integers(line[name]).label(name) for name in FIGURE_NAMES))
        .where(line.is_active, ~line.is_composition)
        .group_by(*keys)
        .order_by(*keys)
    ).all()


def _generate_registered_rows(scope: ExportScope, is_credit_note: bool) -> Iterator[Cells]:
    """Yield a row per document and rate. A credit note's figures are positive in this form."""
    line = select_lines(scope).c
    keys = (line.business_date, line.number, line.document_id, line.gst_rate)
    fields = (line.buyer_gstin, line.buyer_name, line.total_paise)
    statement = (
        select(*keys, *fields, sum_integers(line.taxable_paise).label("taxable_paise"))
        .where(line.is_active, ~line.is_composition, line.is_credit_note == is_credit_note)
        .where(line.buyer_gstin.is_not(None), line.gst_rate > 0, line.quantity != 0)
        .group_by(*keys, *fields)
        .order_by(*keys)
    )
    place = format_place_of_supply(scope.state_code)
    for row in stream_rows(scope.connection, statement):
        details = (
            ("C", place, "N", "Regular B2B", -row.total_paise, None)
            if is_credit_note
            else (row.total_paise, place, "N", None, "Regular B2B", None)
        )
        identity = (row.buyer_gstin, row.buyer_name, row.number, f"{row.business_date:%d-%b-%y}")
        yield (*identity, *details, row.gst_rate, abs(row.taxable_paise), 0)


def _list_b2cs_rows(scope: ExportScope, hsn_totals: Records) -> list[Cells]:
    taxable_by_rate = Counter[int]()
    for row in hsn_totals:
        if not row.is_registered and row.gst_rate > 0:
            taxable_by_rate[row.gst_rate] += row.taxable_paise
    place = format_place_of_supply(scope.state_code)
    return [
        ("OE", place, None, rate, taxable_paise, 0, None)
        for rate, taxable_paise in sorted(taxable_by_rate.items())
    ]


def _list_nil_rated_rows(hsn_totals: Records) -> list[Cells]:
    nil_rated_rows = [row for row in hsn_totals if row.gst_rate == 0]
    registered_paise = sum(row.taxable_paise for row in nil_rated_rows if row.is_registered)
    unregistered_paise = sum(row.taxable_paise for row in nil_rated_rows) - registered_paise
    return [
        ("Inter-State supplies to registered persons", 0, 0, 0),
        ("Intra-State supplies to registered persons", registered_paise, 0, 0),
        ("Inter-State supplies to unregistered persons", 0, 0, 0),
        ("Intra-State supplies to unregistered persons", unregistered_paise, 0, 0),
    ]


def _generate_hsn_rows(hsn_totals: Records, is_registered: bool) -> Iterator[Cells]:
    for row in hsn_totals:
        if row.is_registered == is_registered:
            item = (row.hsn, None if row.hsn else "HSN code missing", row.uqc, row.quantity)
            value_paise = row.taxable_paise + row.cgst_paise + row.sgst_paise
            taxes = (0, row.cgst_paise, row.sgst_paise, 0)
            yield (*item, value_paise, row.gst_rate, row.taxable_paise, *taxes)


def _generate_series_rows(scope: ExportScope) -> Iterator[Cells]:
    for row in scope.connection.execute(select_series(scope)):
        if not row.is_composition:
            nature = "Credit Note" if row.is_credit_note else "Invoices for outward supply"
            yield nature, row.first_number, row.last_number, row.document_count, row.cancelled_count


def build_gstr1(scope: ExportScope) -> list[Sheet]:
    if not is_gstr1_applicable(scope):
        detail = f"gstScheme is composition for {scope.describe_period()}"
        raise ApiError(409, "gstr1_not_applicable", detail)

    hsn_totals = _load_hsn_totals(scope)
    rows_by_sheet_name = {
        "b2b,sez,de": _generate_registered_rows(scope, is_credit_note=False),
        "b2cs": _list_b2cs_rows(scope, hsn_totals),
        "cdnr": _generate_registered_rows(scope, is_credit_note=True),
        "exemp": _list_nil_rated_rows(hsn_totals),
        "hsn(b2b)": _generate_hsn_rows(hsn_totals, is_registered=True),
        "hsn(b2c)": _generate_hsn_rows(hsn_totals, is_registered=False),
        "docs": _generate_series_rows(scope),
    }
    title = f"GSTR-1, {scope.describe_period()}"
    return [
        Sheet(name, COLUMNS_BY_SHEET_NAME[name], rows, title, totals_position="above")
        for name, rows in rows_by_sheet_name.items()
    ]
