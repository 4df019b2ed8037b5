from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import (
    Authored,
    Editable,
    SyncedRecord,
    create_store_index,
    create_sync_constraints,
)


class Customer(Editable, SyncedRecord):
    __tablename__ = "customers"
    __table_args__ = create_sync_constraints()

    name: Mapped[str]
    phone: Mapped[str | None]
    gstin: Mapped[str | None]
    address: Mapped[str | None]
    default_discount_basis_points: Mapped[int] = mapped_column(server_default="0")
    opening_dues_paise: Mapped[int] = mapped_column(server_default="0")
    archived_at: Mapped[int | None]
    # The sum of the customer's dues entries.
    dues_paise: Mapped[int] = mapped_column(server_default="0")


class DuesEntry(Authored, SyncedRecord):
    __tablename__ = "dues_entries"
    __table_args__ = (
        *create_sync_constraints(customer_id="customers"),
        create_store_index("source_id"),
    )

    customer_id: Mapped[UUID]
    amount_paise: Mapped[int]
    kind: Mapped[str]
    source_id: Mapped[UUID]


class Payment(Authored, SyncedRecord):
    __tablename__ = "payments"
    __table_args__ = create_sync_constraints(customer_id="customers")

    customer_id: Mapped[UUID]
    amount_paise: Mapped[int]
    mode: Mapped[str]
    business_date: Mapped[date]
    note: Mapped[str | None]
    reversed_at: Mapped[int | None]
    reversed_by: Mapped[UUID | None]


class Appointment(Editable, SyncedRecord):
    __tablename__ = "appointments"
    __table_args__ = create_sync_constraints(customer_id="customers", doctor_id="doctors")

    customer_id: Mapped[UUID]
    doctor_id: Mapped[UUID | None]
    scheduled_at: Mapped[int]
    note: Mapped[str | None]
    status: Mapped[str] = mapped_column(server_default="booked")
