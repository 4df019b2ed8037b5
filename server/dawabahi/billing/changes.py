from collections import Counter
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from dawabahi.billing.rows import (
    MAX_ROUNDING_PAISE,
    BillCancellation,
    BillLineRow,
    BillRow,
    require_equal,
)
from dawabahi.billing.settlement import settle_bills
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.ledger_rows import DuesEntryRow, StockMovementRow


class BillCreatePayload(Payload):
    bills: tuple[BillRow]
    bill_lines: tuple[BillLineRow, ...] = Field(min_length=1)
    stock_movements: tuple[StockMovementRow, ...]
    dues_entries: tuple[DuesEntryRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {self.bills[0].id}

    @model_validator(mode="after")
    def check_lines(self) -> Self:
        (bill,) = self.bills
        require_equal("billLines.billId", {line.bill_id for line in self.bill_lines}, {bill.id})
        bill.check_line_sums(self.bill_lines)
        gross_paise = sum(line.gross_paise for line in self.bill_lines)
        require_equal("subtotalPaise", bill.subtotal_paise, gross_paise + bill.discount_paise)
        if abs(bill.total_paise - gross_paise) > MAX_ROUNDING_PAISE:
            raise ValueError(f"totalPaise {bill.total_paise} is not {gross_paise} rounded")
        return self

    @model_validator(mode="after")
    def check_deltas(self) -> Self:
        """A new bill's deltas must equal its lines, so that it needs no settlement."""
        (bill,) = self.bills
        unmatched_quantities = Counter[UUID]()
        for line in self.bill_lines:
            unmatched_quantities[line.batch_id] += line.quantity
        for movement in self.stock_movements:
            unmatched_quantities[movement.batch_id] += movement.quantity_delta
        if any(unmatched_quantities.values()):
            raise ValueError("stockMovements do not match the quantities of billLines")

        unpaid_paise = bill.total_paise - bill.paid_paise
        require_equal(
            "duesEntries",
            [(entry.customer_id, entry.amount_paise) for entry in self.dues_entries],
            [(bill.customer_id, unpaid_paise)] if unpaid_paise else [],
        )
        return self


class BillCancelPayload(Payload):
    bills: tuple[BillCancellation]
    stock_movements: tuple[StockMovementRow, ...] = ()
    dues_entries: tuple[DuesEntryRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {self.bills[0].id}


BILL_CHANGE_TYPES = [
    ChangeType("bill.create", BillCreatePayload),
    ChangeType("bill.cancel", BillCancelPayload, is_owner_only=True, settle=settle_bills),
]
