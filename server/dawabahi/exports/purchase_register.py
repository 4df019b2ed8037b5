"""Purchases count on the date of the supplier's invoice. A cancelled purchase has no lines."""

from collections import Counter
from collections.abc import Iterator
from typing import Any

from sqlalchemy import Row, func, select

from dawabahi.exports.cells import DATE, LONG_TEXT, NUMBER, Column, create_amount_columns
from dawabahi.exports.purchase_amounts import calculate_line_amounts
from dawabahi.exports.scope import ExportScope, match_reference
from dawabahi.exports.workbook import Cells, Sheet, stream_rows
from dawabahi.purchases.lines import PurchaseLine
from dawabahi.purchases.models import Purchase, Supplier, SupplierReturn

DOCUMENT_COLUMNS = [
    Column("Date", DATE),
    Column("Number"),
    Column("Store", LONG_TEXT),
    Column("Distributor", LONG_TEXT),
    Column("Distributor GSTIN"),
]
TAX_COLUMNS = create_amount_columns("Taxable value", "CGST", "SGST/UTGST", "IGST")
PURCHASE_COLUMNS = [*DOCUMENT_COLUMNS, *TAX_COLUMNS, *create_amount_columns("Round off", "Total")]
RATE_COLUMNS = [*DOCUMENT_COLUMNS, Column("GST %", NUMBER), *TAX_COLUMNS]
RETURN_COLUMNS = [*DOCUMENT_COLUMNS, *create_amount_columns("Total"), Column("Note", LONG_TEXT)]

Record = Row[*tuple[Any, ...]]


def _stream_purchases(scope: ExportScope) -> Iterator[Record]:
    statement = (
        select(Purchase.__table__, Supplier.name, Supplier.gstin)
        .join(Supplier, match_reference(Supplier, Purchase.supplier_id))
        .where(scope.match_period(Purchase.invoice_date))
        .where(func.jsonb_array_length(Purchase.lines) > 0)
        .order_by(Purchase.invoice_date, Purchase.created_at)
    )
    return stream_rows(scope.connection, statement)


def _list_document_cells(scope: ExportScope, purchase: Record) -> Cells:
    store_name = scope.store_names[purchase.store_id]
    return purchase.invoice_date, purchase.invoice_no, store_name, purchase.name, purchase.gstin


def _split_tax_by_rate(scope: ExportScope, purchase: Record) -> dict[int, tuple[int, ...]]:
    """Return the cells of `TAX_COLUMNS` for each rate. A supplier in another state charges IGST."""
    lines = [PurchaseLine.model_validate(line) for line in purchase.lines]
    line_amounts = calculate_line_amounts(lines, purchase.footer_discount_paise)
    taxable_by_rate, tax_by_rate = Counter[int](), Counter[int]()
    for line, amounts in zip(lines, line_amounts, strict=True):
        taxable_by_rate[line.gst_rate] += amounts.taxable_paise
        tax_by_rate[line.gst_rate] += amounts.tax_paise

    is_inter_state = purchase.gstin is not None and not purchase.gstin.startswith(scope.state_code)
    return {
        rate: (taxable_by_rate[rate], 0, 0, tax_paise)
        if is_inter_state
        else (taxable_by_rate[rate], tax_paise - tax_paise // 2, tax_paise // 2, 0)
        for rate, tax_paise in sorted(tax_by_rate.items())
    }


def _generate_purchase_rows(scope: ExportScope) -> Iterator[Cells]:
    for purchase in _stream_purchases(scope):
        amounts_by_rate = _split_tax_by_rate(scope, purchase)
        amounts = [sum(column) for column in zip(*amounts_by_rate.values(), strict=True)]
        totals = (purchase.total_paise - sum(amounts), purchase.total_paise)
        yield (*_list_document_cells(scope, purchase), *amounts, *totals)


def _generate_rate_rows(scope: ExportScope) -> Iterator[Cells]:
    for purchase in _stream_purchases(scope):
        for rate, amounts in _split_tax_by_rate(scope, purchase).items():
            yield (*_list_document_cells(scope, purchase), rate, *amounts)


def _generate_return_rows(scope: ExportScope) -> Iterator[Cells]:
    statement = (
        select(SupplierReturn.__table__, Supplier.name, Supplier.gstin)
        .join(Supplier, match_reference(Supplier, SupplierReturn.supplier_id))
        .where(scope.match_period(SupplierReturn.business_date))
        .where(SupplierReturn.reversed_at.is_(None))
        .order_by(SupplierReturn.business_date, SupplierReturn.created_at)
    )
    for row in stream_rows(scope.connection, statement):
        document = (row.business_date, row.number, scope.store_names[row.store_id])
        yield (*document, row.name, row.gstin, row.total_paise, row.note)


def build_purchase_register(scope: ExportScope) -> list[Sheet]:
    title = f"Purchase register, {scope.describe_period()}"
    return [
        Sheet("Purchases", PURCHASE_COLUMNS, _generate_purchase_rows(scope), title),
        Sheet("By GST rate", RATE_COLUMNS, _generate_rate_rows(scope), title),
        Sheet("Returns to distributors", RETURN_COLUMNS, _generate_return_rows(scope), title),
    ]
