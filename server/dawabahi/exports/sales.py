"""The bills and credit notes of a period. GSTR-1 and the sales register both read these queries.

A credit note has negative figures and counts on its own date. A cancelled bill and its credit
notes keep their rows, with `is_active` false.
"""

from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    Subquery,
    Text,
    case,
    cast,
    false,
    func,
    literal,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from dawabahi.billing.models import Bill, BillLine, SaleReturn, SaleReturnLine
from dawabahi.exports.scope import ExportScope, match_reference
from dawabahi.stock.models import Medicine

FIGURE_NAMES = ("quantity", "taxable_paise", "cgst_paise", "sgst_paise")

AnySelect = Select[*tuple[Any, ...]]


def sum_integers(column: ColumnElement[Any]) -> ColumnElement[int]:
    """PostgreSQL sums integers as `numeric`, and no rows as null."""
    return cast(func.coalesce(func.sum(column), 0), BigInteger)


def _select_document_fields(model: type[Bill | SaleReturn]) -> AnySelect:
    return select(
        model.store_id,
        model.id.label("document_id"),
        model.number,
        model.business_date,
        model.created_at,
        Bill.number.label("bill_number"),
        Bill.mode,
        Bill.buyer["name"].astext.label("buyer_name"),
        Bill.buyer["gstin"].astext.label("buyer_gstin"),
        (Bill.status == "active").label("is_active"),
        (Bill.seller["gstScheme"].astext == "composition").label("is_composition"),
    )


def _select_bills(scope: ExportScope) -> AnySelect:
    return (
        _select_document_fields(Bill)
        .add_columns(
            false().label("is_credit_note"), Bill.total_paise, literal(0).label("excess_paise")
        )
        .select_from(Bill)
        .where(scope.match_period(Bill.business_date))
    )


def _select_credit_notes() -> AnySelect:
    return (
        _select_document_fields(SaleReturn)
        .add_columns(
            true().label("is_credit_note"),
            (SaleReturn.excess_paise - SaleReturn.total_paise).label("total_paise"),
            SaleReturn.excess_paise,
        )
        .join_from(SaleReturn, Bill, match_reference(Bill, SaleReturn.bill_id))
    )


def select_documents(scope: ExportScope) -> Subquery:
    credit_notes = _select_credit_notes().where(scope.match_period(SaleReturn.business_date))
    return union_all(_select_bills(scope), credit_notes).subquery()


def _add_item_fields(statement: AnySelect) -> AnySelect:
    """A line that was sold without an HSN code takes the code that its medicine has now."""
    medicine_hsn = select(Medicine.hsn).where(match_reference(Medicine, BillLine.medicine_id))
    return statement.add_columns(
        BillLine.medicine_id,
        func.coalesce(BillLine.hsn, medicine_hsn.scalar_subquery()).label("hsn"),
        case((BillLine.units_per_pack > 1, BillLine.loose_unit), else_=BillLine.pack_unit).label(
            "unit"
        ),
        BillLine.gst_rate,
    )


def _calculate_accepted_quantity() -> ColumnElement[int]:
    """Offline devices can take back the same units. Only the first return of a unit counts."""
    cumulative_quantity = func.sum(SaleReturnLine.quantity).over(
        partition_by=(SaleReturnLine.store_id, SaleReturnLine.bill_line_id),
        order_by=(SaleReturn.created_at, SaleReturn.id, SaleReturnLine.id),
    )
    earlier_quantity = cast(cumulative_quantity, BigInteger) - SaleReturnLine.quantity
    returnable_quantity = func.greatest(BillLine.quantity - earlier_quantity, 0)
    return func.least(SaleReturnLine.quantity, returnable_quantity, type_=BigInteger)


def _select_credit_note_lines(scope: ExportScope) -> AnySelect:
    """The period's filter comes last, because a bill's returns of other periods cap these too."""
    returned_bills = select(SaleReturn.store_id, SaleReturn.bill_id).where(
        scope.match_period(SaleReturn.business_date)
    )
    line = SaleReturnLine.__table__.c
    accepted_quantity = _calculate_accepted_quantity()
    accepted_figures = [
        (-((2 * line[name] * accepted_quantity + line.quantity) // (2 * line.quantity))).label(name)
        for name in FIGURE_NAMES
    ]
    lines = (
        _add_item_fields(_select_credit_notes())
        .add_columns(*accepted_figures)
        .join(SaleReturnLine, match_reference(SaleReturn, SaleReturnLine.sale_return_id))
        .join(BillLine, match_reference(BillLine, SaleReturnLine.bill_line_id))
        .where(tuple_(SaleReturn.store_id, SaleReturn.bill_id).in_(returned_bills.correlate(None)))
        .subquery()
    )
    return select(lines).where(lines.c.business_date.between(scope.start_date, scope.end_date))


def select_lines(scope: ExportScope) -> Subquery:
    """Select each line, with the columns of `select_documents` repeated."""
    bill_lines = (
        _add_item_fields(_select_bills(scope))
        .add_columns(*(BillLine.__table__.c[name] for name in FIGURE_NAMES))
        .join(BillLine, match_reference(Bill, BillLine.bill_id))
    )
    return union_all(bill_lines, _select_credit_note_lines(scope)).subquery()


def select_series(scope: ExportScope) -> AnySelect:
    """Select the range and counts of each number series, such as `NM-A1-` or `NM-A1-R`."""
    document = select_documents(scope).c
    series = func.rtrim(document.number, "0123456789")
    digits = func.substr(document.number, func.length(series) + 1)
    serial = cast(func.concat("0", digits), BigInteger)
    numbers = func.array_agg(aggregate_order_by(document.number, serial), type_=ARRAY(Text))
    return (
        select(
            document.is_credit_note,
            document.is_composition,
            numbers[1].label("first_number"),
            numbers[func.cardinality(numbers)].label("last_number"),
            (func.max(serial) - func.min(serial) + 1 - func.count(serial.distinct())).label(
                "missing_count"
            ),
            func.count().label("document_count"),
            func.count().filter(~document.is_active).label("cancelled_count"),
        )
        .group_by(document.is_credit_note, series, document.is_composition, document.store_id)
        .order_by(document.is_credit_note, series)
    )
