from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import (
    Authored,
    JsonObject,
    SyncedRecord,
    create_store_index,
    create_sync_constraints,
)


class Bill(Authored, SyncedRecord):
    __tablename__ = "bills"
    __table_args__ = (
        *create_sync_constraints(customer_id="customers", doctor_id="doctors"),
        create_store_index("business_date"),
    )

    number: Mapped[str]
    business_date: Mapped[date]
    customer_id: Mapped[UUID | None]
    doctor_id: Mapped[UUID | None]
    seller: Mapped[JsonObject]
    buyer: Mapped[JsonObject | None]
    prescription: Mapped[JsonObject | None]
    subtotal_paise: Mapped[int]
    discount_paise: Mapped[int]
    taxable_paise: Mapped[int]
    cgst_paise: Mapped[int]
    sgst_paise: Mapped[int]
    round_off_paise: Mapped[int]
    total_paise: Mapped[int]
    paid_paise: Mapped[int]
    change_paise: Mapped[int] = mapped_column(server_default="0")
    mode: Mapped[str]
    tenders: Mapped[list[JsonObject]]
    status: Mapped[str] = mapped_column(server_default="active")
    cancelled_at: Mapped[int | None]
    cancelled_by: Mapped[UUID | None]
    cancel_reason: Mapped[str | None]
    cancel_refund_paise: Mapped[int | None]
    # Cash that offline devices refunded on this bill beyond what the customer was owed.
    excess_refund_paise: Mapped[int] = mapped_column(server_default="0")


class BillLine(SyncedRecord):
    __tablename__ = "bill_lines"
    __table_args__ = (
        *create_sync_constraints(bill_id="bills", medicine_id="medicines", batch_id="batches"),
        create_store_index("bill_id"),
    )

    bill_id: Mapped[UUID]
    position: Mapped[int]
    medicine_id: Mapped[UUID]
    batch_id: Mapped[UUID]
    name: Mapped[str]
    manufacturer: Mapped[str | None]
    hsn: Mapped[str | None]
    schedule: Mapped[str]
    batch_no: Mapped[str]
    expiry: Mapped[date | None]
    units_per_pack: Mapped[int]
    pack_unit: Mapped[str]
    loose_unit: Mapped[str]
    quantity: Mapped[int]
    mrp_paise: Mapped[int]
    discount_basis_points: Mapped[int]
    gst_rate: Mapped[int]
    gross_paise: Mapped[int]
    taxable_paise: Mapped[int]
    cgst_paise: Mapped[int]
    sgst_paise: Mapped[int]
    cost_at_sale_paise: Mapped[int | None]


class SaleReturn(Authored, SyncedRecord):
    __tablename__ = "sale_returns"
    __table_args__ = (
        *create_sync_constraints(bill_id="bills"),
        create_store_index("bill_id"),
        create_store_index("business_date"),
    )

    number: Mapped[str]
    bill_id: Mapped[UUID]
    business_date: Mapped[date]
    taxable_paise: Mapped[int]
    cgst_paise: Mapped[int]
    sgst_paise: Mapped[int]
    round_off_paise: Mapped[int]
    total_paise: Mapped[int]
    credited_paise: Mapped[int]
    refund_paise: Mapped[int]
    reason: Mapped[str | None]
    # The value of returned units that an earlier return had already taken back.
    excess_paise: Mapped[int] = mapped_column(server_default="0")


class SaleReturnLine(SyncedRecord):
    __tablename__ = "sale_return_lines"
    __table_args__ = (
        *create_sync_constraints(sale_return_id="sale_returns", bill_line_id="bill_lines"),
        create_store_index("sale_return_id"),
    )

    sale_return_id: Mapped[UUID]
    bill_line_id: Mapped[UUID]
    quantity: Mapped[int]
    is_restocked: Mapped[bool]
    gross_paise: Mapped[int]
    taxable_paise: Mapped[int]
    cgst_paise: Mapped[int]
    sgst_paise: Mapped[int]
