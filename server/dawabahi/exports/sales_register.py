from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import groupby
from operator import attrgetter
from typing import Any

from sqlalchemy import Row, select

from dawabahi.billing.models import Bill
from dawabahi.exports.cells import (
    DATE,
    INSTANT,
    LONG_TEXT,
    NUMBER,
    Column,
    create_amount_columns,
)
from dawabahi.exports.sales import select_lines, sum_integers
from dawabahi.exports.scope import ExportScope, get_end_instant, get_start_instant
from dawabahi.exports.workbook import Cells, Sheet, stream_rows

AMOUNT_NAMES = ("taxable_paise", "cgst_paise", "sgst_paise")
AMOUNT_COLUMNS = create_amount_columns("Taxable value", "CGST", "SGST/UTGST")
DOCUMENT_COLUMNS = [
    Column("Date", DATE),
    Column("Number"),
    Column("Type"),
    Column("Store", LONG_TEXT),
    Column("Buyer", LONG_TEXT),
    Column("Buyer GSTIN"),
    Column("Payment"),
    *AMOUNT_COLUMNS,
    *create_amount_columns("Round off", "Total"),
]
RATE_TOTAL_COLUMNS = [
    Column("Store", LONG_TEXT),
    Column("Type"),
    Column("Buyers"),
    Column("GST %", NUMBER),
    *AMOUNT_COLUMNS,
]
LATE_CANCELLATION_COLUMNS = [
    Column("Date", DATE),
    Column("Number"),
    Column("Cancelled on", INSTANT),
    Column("Reason", LONG_TEXT),
    *AMOUNT_COLUMNS,
    *create_amount_columns("Total"),
]

Record = Row[*tuple[Any, ...]]


def _describe_type(row: Record) -> str:
    if row.is_credit_note:
        return "Credit note (composition)" if row.is_composition else "Credit note"
    return "Bill (composition)" if row.is_composition else "Bill"


def _describe_document(row: Record) -> str | None:
    if not row.is_credit_note:
        return None if row.is_active else "Cancelled"
    if not row.is_active:
        return f"Against {row.bill_number}, which is cancelled"
    if row.excess_paise:
        return f"Against {row.bill_number}; adjusted for another phone's return of the same bill"
    return f"Against {row.bill_number}"


def _load_rate_totals(scope: ExportScope) -> Sequence[Record]:
    line = select_lines(scope).c
    is_registered = line.buyer_gstin.is_not(None).label("is_registered")
    keys = (line.store_id, line.is_composition, line.is_credit_note, is_registered, line.gst_rate)
    return scope.connection.execute(
        select(*keys, *(sum_integers(line[name]) for name in AMOUNT_NAMES))
        .where(line.is_active)
        .group_by(*keys)
        .order_by(*keys)
    ).all()


def _generate_document_rows(scope: ExportScope, rates: list[int]) -> Iterator[Cells]:
    """Yield a row per document. One that does not count has a note and no amounts."""
    line = select_lines(scope).c
    statement = select(
        *line["document_id", "store_id", "business_date", "number", "bill_number", "mode"],
        *line["is_credit_note", "is_composition", "is_active", "buyer_name", "buyer_gstin"],
        *line["total_paise", "excess_paise", "gst_rate", *AMOUNT_NAMES],
    ).order_by(line.created_at, line.document_id)
    rows = stream_rows(scope.connection, statement)
    for _, document_rows in groupby(rows, attrgetter("document_id")):
        lines = list(document_rows)
        document = lines[0]
        amounts: list[int | None] = [None] * (len(AMOUNT_NAMES) + 2)
        taxable_by_rate = Counter[int]()
        if document.is_active:
            sums = [sum(getattr(row, name) for row in lines) for name in AMOUNT_NAMES]
            amounts = [*sums, document.total_paise - sum(sums), document.total_paise]
            for row in lines:
                taxable_by_rate[row.gst_rate] += row.taxable_paise
        yield (
            document.business_date,
            document.number,
            _describe_type(document),
            scope.store_names[document.store_id],
            document.buyer_name,
            document.buyer_gstin,
            None if document.is_credit_note else document.mode.upper(),
            *amounts,
            *map(taxable_by_rate.get, rates),
            _describe_document(document),
        )


def _stream_late_cancellations(scope: ExportScope) -> Iterator[Cells]:
    """These bills may be in a return that is already filed, which then needs an amendment."""
    statement = (
        select(Bill.business_date, Bill.number, Bill.cancelled_at, Bill.cancel_reason)
        .add_columns(Bill.taxable_paise, Bill.cgst_paise, Bill.sgst_paise, Bill.total_paise)
        .where(scope.match_stores(Bill.store_id), Bill.business_date < scope.start_date)
        .where(Bill.cancelled_at >= get_start_instant(scope.start_date))
        .where(Bill.cancelled_at < get_end_instant(scope.end_date))
        .order_by(Bill.created_at)
    )
    return stream_rows(scope.connection, statement)


def build_sales_register(scope: ExportScope) -> list[Sheet]:
    rate_totals = _load_rate_totals(scope)
    rates = sorted({row.gst_rate for row in rate_totals})
    document_columns = [
        *DOCUMENT_COLUMNS,
        *create_amount_columns(*(f"Taxable at {rate}%" for rate in rates)),
        Column("Note", LONG_TEXT),
    ]
    rate_rows = [
        (
            scope.store_names[row.store_id],
            _describe_type(row),
            "Registered" if row.is_registered else "Unregistered",
            row.gst_rate,
            *row[-len(AMOUNT_NAMES) :],
        )
        for row in rate_totals
    ]
    period = scope.describe_period()
    return [
        Sheet(
            "Sales",
            document_columns,
            _generate_document_rows(scope, rates),
            f"Sales register, {period}",
        ),
        Sheet("By GST rate", RATE_TOTAL_COLUMNS, rate_rows, f"Sales by GST rate, {period}"),
        Sheet(
            "Earlier bills cancelled",
            LATE_CANCELLATION_COLUMNS,
            _stream_late_cancellations(scope),
            f"Bills of earlier periods that were cancelled in this one, {period}",
        ),
    ]
