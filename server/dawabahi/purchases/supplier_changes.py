from collections.abc import Iterator
from datetime import date
from uuid import UUID

from pydantic import Field

from dawabahi.core.schemas import (
    MAX_DOCUMENT_LINES,
    Gstin,
    Instant,
    LongText,
    Name,
    Paise,
    PaymentMode,
    PositivePaise,
    ShortText,
    SignedPaise,
)
from dawabahi.purchases.lines import SupplierReturnLine
from dawabahi.purchases.models import Supplier, SupplierPayment, SupplierReturn
from dawabahi.purchases.settlement import settle_supplier_returns
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.ledger_rows import StockMovementRow
from dawabahi.sync.rows import UNSET, AuthoredRow, EditRow, NewRow, RecordKey, ReversalRow, Row


class SupplierFields(Row):
    record_class = Supplier

    gstin: Gstin | None = None
    phone: ShortText | None = None
    area: ShortText | None = None
    address: LongText | None = None
    drug_licence: ShortText | None = None
    opening_balance_paise: SignedPaise = UNSET


class NewSupplier(SupplierFields, NewRow):
    name: Name


class SupplierEdit(SupplierFields, EditRow):
    name: Name = UNSET
    archived_at: Instant | None = None


class SupplierCreatePayload(Payload):
    suppliers: tuple[NewSupplier]


class SupplierUpdatePayload(Payload):
    suppliers: tuple[SupplierEdit]


class SupplierPaymentRow(AuthoredRow):
    record_class = SupplierPayment

    supplier_id: UUID
    amount_paise: PositivePaise
    mode: PaymentMode
    business_date: date
    note: LongText | None = None


class SupplierPaymentCreatePayload(Payload):
    supplier_payments: tuple[SupplierPaymentRow]


class SupplierPaymentReversal(ReversalRow):
    record_class = SupplierPayment


class SupplierPaymentReversePayload(Payload):
    supplier_payments: tuple[SupplierPaymentReversal]


class SupplierReturnRow(AuthoredRow):
    record_class = SupplierReturn

    supplier_id: UUID
    number: Name
    lines: tuple[SupplierReturnLine, ...] = Field(max_length=MAX_DOCUMENT_LINES)
    total_paise: Paise
    business_date: date
    note: LongText | None = None

    def list_embedded_references(self) -> Iterator[RecordKey]:
        return (("batches", line.batch_id) for line in self.lines)


class SupplierReturnPayload(Payload):
    supplier_returns: tuple[SupplierReturnRow]
    stock_movements: tuple[StockMovementRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {self.supplier_returns[0].id}


class SupplierReturnReversal(ReversalRow):
    record_class = SupplierReturn


class SupplierReturnReversePayload(Payload):
    supplier_returns: tuple[SupplierReturnReversal]
    stock_movements: tuple[StockMovementRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {self.supplier_returns[0].id}


SUPPLIER_CHANGE_TYPES = [
    ChangeType("supplier.create", SupplierCreatePayload),
    ChangeType("supplier.update", SupplierUpdatePayload, is_owner_only=True),
    ChangeType("supplier_payment.create", SupplierPaymentCreatePayload, is_owner_only=True),
    ChangeType("supplier_payment.reverse", SupplierPaymentReversePayload, is_owner_only=True),
    ChangeType(
        "supplier_return.create",
        SupplierReturnPayload,
        is_owner_only=True,
        settle=settle_supplier_returns,
    ),
    ChangeType(
        "supplier_return.reverse",
        SupplierReturnReversePayload,
        is_owner_only=True,
        settle=settle_supplier_returns,
    ),
]
