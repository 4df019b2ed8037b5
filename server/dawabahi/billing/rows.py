from collections.abc import Sequence
from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from dawabahi.billing.models import Bill, BillLine
from dawabahi.core.clock import get_business_date
from dawabahi.core.schemas import (
    MAX_DOCUMENT_LINES,
    BasisPoints,
    DocumentNumber,
    Gstin,
    GstRate,
    GstScheme,
    Instant,
    LongText,
    LooseUnit,
    Name,
    PackUnit,
    Paise,
    PositiveQuantity,
    Schedule,
    ShortText,
    SignedPaise,
    StateCode,
    TenderMode,
    UnitsPerPack,
)
from dawabahi.sync.rows import AuthoredRow, NewRow, PayloadModel, TransitionRow

MAX_TENDER_COUNT = 10
MAX_ROUNDING_PAISE = 50


def require_equal(description: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise ValueError(f"{description} is {actual}, expected {expected}")


class TaxedLine(NewRow):
    quantity: PositiveQuantity
    gross_paise: Paise
    taxable_paise: Paise
    cgst_paise: Paise
    sgst_paise: Paise


class TaxDocument(AuthoredRow):
    """A bill or a credit note. The server checks its sums; the tax formula is the app's alone."""

    on_conflict = "refuse"

    number: DocumentNumber
    business_date: date
    taxable_paise: Paise
    cgst_paise: Paise
    sgst_paise: Paise
    round_off_paise: SignedPaise
    total_paise: Paise

    @model_validator(mode="after")
    def check_total(self) -> Self:
        require_equal("businessDate", self.business_date, get_business_date(self.created_at))
        parts = self.taxable_paise + self.cgst_paise + self.sgst_paise + self.round_off_paise
        require_equal("totalPaise", self.total_paise, parts)
        return self

    def check_line_sums(self, lines: Sequence[TaxedLine]) -> None:
        require_equal("taxablePaise", self.taxable_paise, sum(line.taxable_paise for line in lines))
        require_equal("cgstPaise", self.cgst_paise, sum(line.cgst_paise for line in lines))
        require_equal("sgstPaise", self.sgst_paise, sum(line.sgst_paise for line in lines))


class Seller(PayloadModel):
    name: Name
    address: LongText
    phone: ShortText | None = None
    gstin: Gstin
    drug_licence: ShortText
    state_code: StateCode
    gst_scheme: GstScheme
    upi_id: ShortText | None = None
    footer_text: LongText | None = None
    logo_file_id: UUID | None = None


class Buyer(PayloadModel):
    name: Name
    phone: ShortText | None = None
    address: LongText | None = None
    gstin: Gstin | None = None


class Prescription(PayloadModel):
    doctor_name: ShortText | None = None
    doctor_address: LongText | None = None
    patient_name: ShortText | None = None
    patient_address: LongText | None = None


class Tender(PayloadModel):
    mode: TenderMode
    amount_paise: Paise


class BillRow(TaxDocument):
    record_class = Bill

    customer_id: UUID | None = None
    doctor_id: UUID | None = None
    seller: Seller
    buyer: Buyer | None = None
    prescription: Prescription | None = None
    subtotal_paise: Paise
    discount_paise: Paise
    paid_paise: Paise
    change_paise: Paise = 0
    mode: TenderMode | Literal["credit", "split"]
    tenders: tuple[Tender, ...] = Field(max_length=MAX_TENDER_COUNT)
    status: Literal["active"] = "active"

    @model_validator(mode="after")
    def check_payment(self) -> Self:
        tendered_paise = sum(tender.amount_paise for tender in self.tenders)
        require_equal("paidPaise", self.paid_paise, tendered_paise)
        if self.paid_paise > self.total_paise:
            raise ValueError(f"paidPaise {self.paid_paise} exceeds totalPaise {self.total_paise}")
        if self.paid_paise < self.total_paise and self.customer_id is None:
            raise ValueError("customerId is required when paidPaise is below totalPaise")
        return self


class BillLineRow(TaxedLine):
    record_class = BillLine

    bill_id: UUID
    position: Annotated[int, Field(ge=0, le=MAX_DOCUMENT_LINES)]
    medicine_id: UUID
    batch_id: UUID
    name: Name
    manufacturer: ShortText | None = None
    hsn: ShortText | None = None
    schedule: Schedule
    batch_no: ShortText
    expiry: date | None = None
    units_per_pack: UnitsPerPack
    pack_unit: PackUnit
    loose_unit: LooseUnit
    mrp_paise: Paise
    discount_basis_points: BasisPoints
    gst_rate: GstRate
    cost_at_sale_paise: Paise | None = None


class BillCancellation(TransitionRow):
    record_class = Bill
    author_column = "cancelled_by"

    status: Literal["cancelled"]
    cancelled_at: Instant
    cancelled_by: UUID
    cancel_reason: LongText | None = None
    cancel_refund_paise: Paise
