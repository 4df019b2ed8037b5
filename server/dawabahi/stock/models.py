from datetime import date
from uuid import UUID

from sqlalchemy import Index, text, true
from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import (
    Authored,
    Editable,
    SyncedRecord,
    create_store_index,
    create_sync_constraints,
)


class Medicine(Editable, SyncedRecord):
    __tablename__ = "medicines"
    __table_args__ = (
        *create_sync_constraints(preferred_supplier_id="suppliers"),
        Index(
            "ix_medicines_store_id_sort_name",
            "store_id",
            text('lower(name COLLATE "C")'),
            postgresql_where=text("name IS NOT NULL"),
        ),
    )

    name: Mapped[str]
    manufacturer: Mapped[str | None]
    composition: Mapped[str | None]
    hsn: Mapped[str | None]
    gst_rate: Mapped[int | None]
    units_per_pack: Mapped[int] = mapped_column(server_default="1")
    pack_unit: Mapped[str] = mapped_column(server_default="piece")
    loose_unit: Mapped[str] = mapped_column(server_default="piece")
    rack: Mapped[str | None]
    schedule: Mapped[str] = mapped_column(server_default="none")
    has_expiry: Mapped[bool] = mapped_column(server_default=true())
    reorder_level: Mapped[int | None]
    reorder_qty: Mapped[int | None]
    preferred_supplier_id: Mapped[UUID | None]
    archived_at: Mapped[int | None]


class Barcode(Editable, SyncedRecord):
    __tablename__ = "barcodes"
    __table_args__ = create_sync_constraints(medicine_id="medicines")

    medicine_id: Mapped[UUID]
    code: Mapped[str]
    archived_at: Mapped[int | None]


class Batch(Editable, SyncedRecord):
    __tablename__ = "batches"
    __table_args__ = (
        *create_sync_constraints(
            medicine_id="medicines", supplier_id="suppliers", purchase_id="purchases"
        ),
        create_store_index("medicine_id"),
        create_store_index("sequence", where="quantity = 0", name="ix_batches_empty"),
    )

    medicine_id: Mapped[UUID]
    batch_no: Mapped[str]
    expiry: Mapped[date | None]
    mrp_paise: Mapped[int]
    purchase_rate_paise: Mapped[int | None]
    units_per_pack: Mapped[int]
    supplier_id: Mapped[UUID | None]
    purchase_id: Mapped[UUID | None]
    created_at: Mapped[int]
    # The sum of the batch's stock movements.
    quantity: Mapped[int] = mapped_column(server_default="0")


class StockAdjustment(Authored, SyncedRecord):
    __tablename__ = "stock_adjustments"
    __table_args__ = (
        *create_sync_constraints(batch_id="batches", target_batch_id="batches"),
        create_store_index("batch_id", where="kind = 'count'"),
    )

    batch_id: Mapped[UUID]
    kind: Mapped[str]
    quantity: Mapped[int]
    target_batch_id: Mapped[UUID | None]
    reason: Mapped[str | None]


class StockMovement(Authored, SyncedRecord):
    __tablename__ = "stock_movements"
    __table_args__ = (
        *create_sync_constraints(batch_id="batches"),
        create_store_index("batch_id"),
        create_store_index("source_id"),
    )

    batch_id: Mapped[UUID]
    quantity_delta: Mapped[int]
    kind: Mapped[str]
    source_id: Mapped[UUID]


class PriceChange(Authored, SyncedRecord):
    __tablename__ = "price_changes"
    __table_args__ = create_sync_constraints(batch_id="batches")

    batch_id: Mapped[UUID]
    previous_mrp_paise: Mapped[int]
    mrp_paise: Mapped[int]
