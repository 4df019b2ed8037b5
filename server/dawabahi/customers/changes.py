from datetime import date
from typing import Literal
from uuid import UUID

from dawabahi.core.schemas import (
    BasisPoints,
    Gstin,
    Instant,
    LongText,
    Name,
    PaymentMode,
    PositivePaise,
    ShortText,
    SignedPaise,
)
from dawabahi.customers.models import Appointment, Customer, Payment
from dawabahi.customers.settlement import settle_opening_dues, settle_payments
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.ledger_rows import DuesEntryRow
from dawabahi.sync.rows import UNSET, AuthoredRow, EditRow, ReversalRow


class CustomerEdit(EditRow):
    record_class = Customer
    owner_only_fields = frozenset({"opening_dues_paise"})

    name: Name = UNSET
    phone: ShortText | None = None
    gstin: Gstin | None = None
    address: LongText | None = None
    default_discount_basis_points: BasisPoints = UNSET
    opening_dues_paise: SignedPaise = UNSET
    archived_at: Instant | None = None


class CustomerSavePayload(Payload):
    customers: tuple[CustomerEdit, ...]
    dues_entries: tuple[DuesEntryRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {customer.id for customer in self.customers}


class PaymentRow(AuthoredRow):
    record_class = Payment

    customer_id: UUID
    amount_paise: PositivePaise
    mode: PaymentMode
    business_date: date
    note: LongText | None = None


class PaymentCreatePayload(Payload):
    payments: tuple[PaymentRow]
    dues_entries: tuple[DuesEntryRow, ...]

    def get_source_ids(self) -> set[UUID]:
        return {self.payments[0].id}


class PaymentReversal(ReversalRow):
    record_class = Payment


class PaymentReversePayload(Payload):
    payments: tuple[PaymentReversal]
    dues_entries: tuple[DuesEntryRow, ...]

    def get_source_ids(self) -> set[UUID]:
        return {self.payments[0].id}


class AppointmentEdit(EditRow):
    record_class = Appointment

    customer_id: UUID = UNSET
    doctor_id: UUID | None = None
    scheduled_at: Instant = UNSET
    note: LongText | None = None
    status: Literal["booked", "done", "cancelled"] = UNSET


class AppointmentSavePayload(Payload):
    appointments: tuple[AppointmentEdit, ...]


CUSTOMER_CHANGE_TYPES = [
    ChangeType("customer.save", CustomerSavePayload, settle=settle_opening_dues),
    ChangeType("payment.create", PaymentCreatePayload, settle=settle_payments),
    ChangeType(
        "payment.reverse", PaymentReversePayload, is_owner_only=True, settle=settle_payments
    ),
    ChangeType("appointment.save", AppointmentSavePayload),
]
