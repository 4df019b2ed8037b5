from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dawabahi.core.schemas import MAX_QUANTITY, SignedPaise
from dawabahi.customers.models import DuesEntry
from dawabahi.stock.models import StockMovement
from dawabahi.sync.rows import AuthoredRow


class LedgerRow(AuthoredRow):
    source_id: UUID


class StockMovementRow(LedgerRow):
    record_class = StockMovement

    batch_id: UUID
    quantity_delta: Annotated[int, Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY)]
    kind: Literal[
        "sale",
        "cancellation",
        "sale_return",
        "purchase",
        "supplier_return",
        "supplier_return_reversal",
        "entry",
        "count",
        "write_off",
        "repack",
    ]


class DuesEntryRow(LedgerRow):
    record_class = DuesEntry

    customer_id: UUID
    amount_paise: SignedPaise
    kind: Literal["sale", "cancellation", "sale_return", "payment", "payment_reversal", "opening"]
