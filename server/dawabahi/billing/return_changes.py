from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from dawabahi.billing.models import SaleReturn, SaleReturnLine
from dawabahi.billing.rows import TaxDocument, TaxedLine, require_equal
from dawabahi.billing.settlement import settle_bills
from dawabahi.core.schemas import LongText, Paise
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.ledger_rows import DuesEntryRow, StockMovementRow


class SaleReturnRow(TaxDocument):
    record_class = SaleReturn

    bill_id: UUID
    credited_paise: Paise
    refund_paise: Paise
    reason: LongText | None = None


class SaleReturnLineRow(TaxedLine):
    record_class = SaleReturnLine

    sale_return_id: UUID
    bill_line_id: UUID
    is_restocked: bool


class SaleReturnPayload(Payload):
    sale_returns: tuple[SaleReturnRow]
    sale_return_lines: tuple[SaleReturnLineRow, ...] = Field(min_length=1)
    stock_movements: tuple[StockMovementRow, ...] = ()
    dues_entries: tuple[DuesEntryRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {self.sale_returns[0].bill_id}

    @model_validator(mode="after")
    def check_sums(self) -> Self:
        (sale_return,) = self.sale_returns
        parent_ids = {line.sale_return_id for line in self.sale_return_lines}
        require_equal("saleReturnLines.saleReturnId", parent_ids, {sale_return.id})
        sale_return.check_line_sums(self.sale_return_lines)
        repaid_paise = sale_return.credited_paise + sale_return.refund_paise
        require_equal("totalPaise", sale_return.total_paise, repaid_paise)
        return self


RETURN_CHANGE_TYPES = [ChangeType("sale_return.create", SaleReturnPayload, settle=settle_bills)]
