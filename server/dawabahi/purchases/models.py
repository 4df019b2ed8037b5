from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import (
    Authored,
    Editable,
    JsonObject,
    SyncedRecord,
    create_sync_constraints,
)


class Supplier(Editable, SyncedRecord):
    __tablename__ = "suppliers"
    __table_args__ = create_sync_constraints()

    name: Mapped[str]
    gstin: Mapped[str | None]
    phone: Mapped[str | None]
    area: Mapped[str | None]
    address: Mapped[str | None]
    drug_licence: Mapped[str | None]
    opening_balance_paise: Mapped[int] = mapped_column(server_default="0")
    archived_at: Mapped[int | None]


class Purchase(Authored, Editable, SyncedRecord):
    __tablename__ = "purchases"
    __table_args__ = create_sync_constraints(supplier_id="suppliers")

    supplier_id: Mapped[UUID]
    invoice_no: Mapped[str]
    invoice_date: Mapped[date]
    lines: Mapped[list[JsonObject]]
    footer_discount_paise: Mapped[int] = mapped_column(server_default="0")
    taxable_paise: Mapped[int]
    tax_paise: Mapped[int]
    total_paise: Mapped[int]
    printed_total_paise: Mapped[int | None]
    photo_file_ids: Mapped[list[str]] = mapped_column(server_default="[]")


class SupplierPayment(Authored, SyncedRecord):
    __tablename__ = "supplier_payments"
    __table_args__ = create_sync_constraints(supplier_id="suppliers")

    supplier_id: Mapped[UUID]
    amount_paise: Mapped[int]
    mode: Mapped[str]
    business_date: Mapped[date]
    note: Mapped[str | None]
    reversed_at: Mapped[int | None]
    reversed_by: Mapped[UUID | None]


class SupplierReturn(Authored, SyncedRecord):
    __tablename__ = "supplier_returns"
    __table_args__ = create_sync_constraints(supplier_id="suppliers")

    supplier_id: Mapped[UUID]
    number: Mapped[str]
    lines: Mapped[list[JsonObject]]
    total_paise: Mapped[int]
    business_date: Mapped[date]
    note: Mapped[str | None]
    reversed_at: Mapped[int | None]
    reversed_by: Mapped[UUID | None]


class SupplierItemAlias(Editable, SyncedRecord):
    __tablename__ = "supplier_item_aliases"
    __table_args__ = create_sync_constraints(supplier_id="suppliers", medicine_id="medicines")

    supplier_id: Mapped[UUID]
    printed_name: Mapped[str]
    medicine_id: Mapped[UUID]


class SupplierColumnMapping(Editable, SyncedRecord):
    __tablename__ = "supplier_column_mappings"
    __table_args__ = create_sync_constraints(supplier_id="suppliers")

    supplier_id: Mapped[UUID]
    layout_key: Mapped[str]
    column_indexes: Mapped[JsonObject]
