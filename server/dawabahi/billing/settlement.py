"""Brings the ledgers in line with bills that offline devices cancelled or took returns on."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from dawabahi.billing.models import Bill, BillLine, SaleReturn, SaleReturnLine
from dawabahi.sync.ledgers import DUES_LEDGER, STOCK_LEDGER
from dawabahi.sync.writer import StoreWriter, match_any

PAISE_PER_RUPEE = 100

Record = Row[*tuple[Any, ...]]


@dataclass
class BillHistory:
    bill: Record
    lines: list[Record] = field(default_factory=list)
    # Each return with its lines, oldest first.
    returns: list[tuple[Record, list[Record]]] = field(default_factory=list)


@dataclass
class ReturnOutcome:
    """What a bill's returns amount to once each line is capped at the quantity sold."""

    restocked_by_line: Counter[UUID] = field(default_factory=Counter)
    written_off_by_line: Counter[UUID] = field(default_factory=Counter)
    excess_paise_by_return: dict[UUID, int] = field(default_factory=dict)
    credited_paise: int = 0
    excess_refund_paise: int = 0


def _load_histories(writer: StoreWriter, bill_ids: set[UUID]) -> list[BillHistory]:
    def load_rows(model: Any, id_column: Any, ids: set[UUID]) -> list[Record]:
        statement = select(model.__table__).where(
            model.store_id == writer.store_id, match_any(id_column, ids)
        )
        return list(writer.connection.execute(statement))

    histories = {bill.id: BillHistory(bill) for bill in load_rows(Bill, Bill.id, bill_ids)}
    for line in load_rows(BillLine, BillLine.bill_id, bill_ids):
        histories[line.bill_id].lines.append(line)

    returns = load_rows(SaleReturn, SaleReturn.bill_id, bill_ids)
    return_ids = {sale_return.id for sale_return in returns}
    lines_by_return: dict[UUID, list[Record]] = defaultdict(list)
    for line in load_rows(SaleReturnLine, SaleReturnLine.sale_return_id, return_ids):
        lines_by_return[line.sale_return_id].append(line)
    for sale_return in sorted(returns, key=lambda record: (record.created_at, record.id)):
        histories[sale_return.bill_id].returns.append(
            (sale_return, lines_by_return[sale_return.id])
        )
    return list(histories.values())


def _cap_quantities(history: BillHistory) -> ReturnOutcome:
    outcome = ReturnOutcome()
    returnable_by_line = Counter({line.id: line.quantity for line in history.lines})
    for sale_return, lines in history.returns:
        excess_gross_paise = 0
        for line in lines:
            accepted_quantity = min(line.quantity, returnable_by_line[line.bill_line_id])
            returnable_by_line[line.bill_line_id] -= accepted_quantity
            totals = outcome.restocked_by_line if line.is_restocked else outcome.written_off_by_line
            totals[line.bill_line_id] += accepted_quantity
            excess_quantity = line.quantity - accepted_quantity
            excess_gross_paise += line.gross_paise * excess_quantity // line.quantity

        gross_paise = sum(line.gross_paise for line in lines)
        excess_paise = sale_return.total_paise * excess_gross_paise // max(gross_paise, 1)
        outcome.excess_paise_by_return[sale_return.id] = excess_paise
    return outcome


def _divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def _calculate_returned_value(history: BillHistory, outcome: ReturnOutcome) -> int:
    """Return the total that one credit note for all of the accepted units would have."""
    returned_by_line = outcome.restocked_by_line + outcome.written_off_by_line
    gross_paise = sum(
        _divide_half_up(line.gross_paise * returned_by_line[line.id], line.quantity)
        for line in history.lines
    )
    return _divide_half_up(gross_paise, PAISE_PER_RUPEE) * PAISE_PER_RUPEE


def _correct_rounding(history: BillHistory, outcome: ReturnOutcome) -> None:
    """Adjust the excesses so that the returns, less their excesses, sum to the returned value.

    Offline devices each round to the rupee without the others' returns. If they refunded too
    little in total, an excess becomes negative, which adds to the credit.
    """
    excess_by_return = outcome.excess_paise_by_return
    returns = [sale_return for sale_return, _ in reversed(history.returns)]
    counted_paise = sum(row.total_paise - excess_by_return[row.id] for row in returns)
    difference_paise = counted_paise - _calculate_returned_value(history, outcome)
    # Returns with credit left come first: credit can be corrected, and refunded cash cannot.
    for row in sorted(returns, key=lambda row: row.credited_paise <= excess_by_return[row.id]):
        share_paise = min(difference_paise, row.total_paise - excess_by_return[row.id])
        excess_by_return[row.id] += share_paise
        difference_paise -= share_paise


def _cap_returns(history: BillHistory) -> ReturnOutcome:
    outcome = _cap_quantities(history)
    _correct_rounding(history, outcome)
    for sale_return, _ in history.returns:
        excess_paise = outcome.excess_paise_by_return[sale_return.id]
        # The excess comes off the credit first. Beyond that it is cash that has left the shop.
        outcome.credited_paise += max(sale_return.credited_paise - excess_paise, 0)
        outcome.excess_refund_paise += max(excess_paise - sale_return.credited_paise, 0)
    return outcome


def _calculate_stock_deltas(history: BillHistory, outcome: ReturnOutcome) -> Counter[UUID]:
    deltas = Counter[UUID]()
    for line in history.lines:
        if history.bill.status == "cancelled":
            deltas[line.batch_id] -= outcome.written_off_by_line[line.id]
        else:
            deltas[line.batch_id] -= line.quantity - outcome.restocked_by_line[line.id]
    return deltas


def _calculate_dues_deltas(bill: Record, outcome: ReturnOutcome) -> dict[UUID, int]:
    if bill.customer_id is None or bill.status == "cancelled":
        return {}
    return {bill.customer_id: bill.total_paise - bill.paid_paise - outcome.credited_paise}


def _calculate_excess_refund(history: BillHistory, outcome: ReturnOutcome) -> int:
    bill = history.bill
    if bill.status != "cancelled":
        return outcome.excess_refund_paise
    returned_paise: int = sum(sale_return.refund_paise for sale_return, _ in history.returns)
    return max(int(bill.cancel_refund_paise + returned_paise - bill.paid_paise), 0)


def settle_bills(writer: StoreWriter, bill_ids: set[UUID]) -> None:
    stock_deltas, dues_deltas = {}, {}
    bill_updates, return_updates = [], []
    for history in _load_histories(writer, bill_ids):
        bill = history.bill
        outcome = _cap_returns(history)
        stock_deltas[bill.id] = _calculate_stock_deltas(history, outcome)
        dues_deltas[bill.id] = _calculate_dues_deltas(bill, outcome)

        excess_refund_paise = _calculate_excess_refund(history, outcome)
        if excess_refund_paise != bill.excess_refund_paise:
            bill_updates.append({"id": bill.id, "excess_refund_paise": excess_refund_paise})
        for sale_return, _ in history.returns:
            excess_paise = outcome.excess_paise_by_return[sale_return.id]
            if excess_paise != sale_return.excess_paise:
                return_updates.append({"id": sale_return.id, "excess_paise": excess_paise})

    STOCK_LEDGER.settle_sources(writer, stock_deltas)
    DUES_LEDGER.settle_sources(writer, dues_deltas)
    writer.update_rows(Bill.__table__, bill_updates)
    writer.update_rows(SaleReturn.__table__, return_updates)
