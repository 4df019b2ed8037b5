from collections.abc import Iterator
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dawabahi.core.schemas import MAX_DOCUMENT_LINES, Instant, Name, PositiveQuantity
from dawabahi.orders.models import Order, Shortage
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.rows import UNSET, EditRow, PayloadModel, RecordKey


class OrderLine(PayloadModel):
    medicine_id: UUID | None
    name: Name
    pack_count: PositiveQuantity


class OrderEdit(EditRow):
    record_class = Order

    supplier_id: UUID | None = None
    status: Literal["draft", "sent", "received", "cancelled"] = UNSET
    lines: Annotated[tuple[OrderLine, ...], Field(max_length=MAX_DOCUMENT_LINES)] = UNSET
    purchase_id: UUID | None = None
    created_at: Instant = UNSET
    sent_at: Instant | None = None

    def list_embedded_references(self) -> Iterator[RecordKey]:
        return (("medicines", line.medicine_id) for line in self.lines or () if line.medicine_id)


class ShortageEdit(EditRow):
    record_class = Shortage

    name: Name = UNSET
    medicine_id: UUID | None = None
    created_at: Instant = UNSET
    created_by: UUID = UNSET
    resolved_at: Instant | None = None


class OrderSavePayload(Payload):
    orders: tuple[OrderEdit, ...]
    shortages: tuple[ShortageEdit, ...] = ()


class ShortageSavePayload(Payload):
    shortages: tuple[ShortageEdit, ...]


ORDER_CHANGE_TYPES = [
    ChangeType("order.save", OrderSavePayload, is_owner_only=True),
    ChangeType("shortage.save", ShortageSavePayload),
]
