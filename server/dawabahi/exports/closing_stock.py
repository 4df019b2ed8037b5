from collections.abc import Iterator
from typing import Any

from sqlalchemy import Row, Subquery, func, select

from dawabahi.billing.models import Bill
from dawabahi.exports.cells import DATE, LONG_TEXT, NUMBER, PAISE, Column, create_amount_columns
from dawabahi.exports.purchase_amounts import scale_amount
from dawabahi.exports.sales import sum_integers
from dawabahi.exports.scope import ExportScope, get_end_instant, match_reference
from dawabahi.exports.workbook import Cells, Sheet, stream_rows
from dawabahi.purchases.models import Purchase
from dawabahi.stock.models import Batch, Medicine, StockMovement

COLUMNS = [
    Column("Store", LONG_TEXT),
    Column("Item", LONG_TEXT),
    Column("Manufacturer"),
    Column("HSN"),
    Column("GST %", NUMBER),
    Column("Batch"),
    Column("Expiry", DATE),
    Column("Units", NUMBER),
    Column("Units per pack", NUMBER),
    Column("Cost per pack", PAISE),
    Column("MRP per pack", PAISE),
    *create_amount_columns("Value at cost", "Value at MRP"),
    Column("Note", LONG_TEXT),
]


def _select_balances(scope: ExportScope) -> Subquery:
    """Select each batch row's balance at the end of the period.

    To agree with the registers, a purchase moves stock on its invoice date, and a cancellation
    on the date of its bill.
    """
    document_date = func.coalesce(Purchase.invoice_date, Bill.business_date)
    is_counted = func.coalesce(
        document_date <= scope.end_date, StockMovement.created_at < get_end_instant(scope.end_date)
    )
    is_cancelled_bill = match_reference(Bill, StockMovement.source_id) & (
        Bill.status == "cancelled"
    )
    quantity = sum_integers(StockMovement.quantity_delta.expression)
    return (
        select(StockMovement.store_id, StockMovement.batch_id, quantity.label("quantity"))
        .outerjoin(Purchase, match_reference(Purchase, StockMovement.source_id))
        .outerjoin(Bill, is_cancelled_bill)
        .where(scope.match_stores(StockMovement.store_id), is_counted)
        .group_by(StockMovement.store_id, StockMovement.batch_id)
        .having(quantity != 0)
        .subquery()
    )


def _describe_batch(scope: ExportScope, row: Row[*tuple[Any, ...]]) -> str | None:
    notes = {
        "Sold beyond stock": row.sellable_quantity < 0,
        "Expired": row.expiry is not None and row.expiry < scope.end_date,
        "Cost unknown": row.purchase_rate_paise is None,
    }
    return "; ".join(note for note, is_true in notes.items() if is_true) or None


def _generate_rows(scope: ExportScope) -> Iterator[Cells]:
    balance = _select_balances(scope).c
    # Rows that agree in these columns sell as one batch, whose stock stops at zero.
    batch_key = (Batch.batch_no, Batch.expiry, Batch.units_per_pack, Batch.mrp_paise)
    sellable_quantity = func.sum(balance.quantity).over(
        partition_by=(Batch.store_id, Batch.medicine_id, *batch_key)
    )
    statement = (
        select(Batch.store_id, *batch_key, Batch.purchase_rate_paise, balance.quantity)
        .add_columns(Medicine.name, Medicine.manufacturer, Medicine.hsn, Medicine.gst_rate)
        .add_columns(sellable_quantity.label("sellable_quantity"))
        .join_from(Batch, Medicine, match_reference(Medicine, Batch.medicine_id))
        .where(Batch.store_id == balance.store_id, Batch.id == balance.batch_id)
        .order_by(Batch.store_id, func.lower(Medicine.name), Batch.expiry, Batch.created_at)
    )
    for row in stream_rows(scope.connection, statement):
        valued_quantity = row.quantity if row.sellable_quantity > 0 else 0
        prices = (row.purchase_rate_paise, row.mrp_paise)
        values = [
            None if price is None else scale_amount(price, valued_quantity, row.units_per_pack)
            for price in prices
        ]
        item = (scope.store_names[row.store_id], row.name, row.manufacturer, row.hsn, row.gst_rate)
        batch = (row.batch_no, row.expiry, row.quantity, row.units_per_pack)
        yield (*item, *batch, *prices, *values, _describe_batch(scope, row))


def build_closing_stock(scope: ExportScope) -> list[Sheet]:
    title = f"Closing stock, GSTIN {scope.gstin}, on {scope.end_date:%d %b %Y}"
    return [Sheet("Closing stock", COLUMNS, _generate_rows(scope), title)]
