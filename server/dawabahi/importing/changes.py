"""Imports. Devices derive the ids from the file, and every row is inserted once, so a second
import of the same file neither doubles a balance nor overwrites a later edit."""

from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from dawabahi.core.schemas import (
    BasisPoints,
    Gstin,
    GstRate,
    Instant,
    LongText,
    LooseUnit,
    Name,
    PackUnit,
    Paise,
    Quantity,
    Schedule,
    ShortText,
    SignedPaise,
    UnitsPerPack,
)
from dawabahi.customers.models import Customer
from dawabahi.customers.settlement import settle_opening_dues
from dawabahi.stock.models import Barcode, Batch, Medicine
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.ledger_rows import DuesEntryRow, StockMovementRow
from dawabahi.sync.rows import NewRow

MAX_IMPORTED_ROW_COUNT = 500


class ImportedMedicine(NewRow):
    record_class = Medicine

    name: Name
    manufacturer: ShortText | None = None
    composition: LongText | None = None
    hsn: ShortText | None = None
    gst_rate: GstRate | None = None
    units_per_pack: UnitsPerPack
    pack_unit: PackUnit
    loose_unit: LooseUnit
    rack: ShortText | None = None
    schedule: Schedule
    has_expiry: bool
    reorder_level: Quantity | None = None
    reorder_qty: Quantity | None = None
    preferred_supplier_id: UUID | None = None
    archived_at: Instant | None = None


class ImportedBarcode(NewRow):
    record_class = Barcode

    medicine_id: UUID
    code: LongText
    archived_at: Instant | None = None


class ImportedBatch(NewRow):
    record_class = Batch

    medicine_id: UUID
    batch_no: ShortText
    expiry: date | None
    mrp_paise: Paise
    purchase_rate_paise: Paise | None
    units_per_pack: UnitsPerPack
    created_at: Instant


class StockImportPayload(Payload):
    medicines: tuple[ImportedMedicine, ...] = Field((), max_length=MAX_IMPORTED_ROW_COUNT)
    barcodes: tuple[ImportedBarcode, ...] = ()
    batches: tuple[ImportedBatch, ...] = Field((), max_length=MAX_IMPORTED_ROW_COUNT)
    stock_movements: tuple[StockMovementRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {batch.id for batch in self.batches}

    @model_validator(mode="after")
    def check_movements(self) -> Self:
        for row in self.stock_movements:
            is_opening = row.id == row.batch_id == row.source_id and row.kind == "entry"
            if not is_opening or row.quantity_delta <= 0:
                raise ValueError(
                    f"Movement {row.id} must be a positive entry whose id is its batchId"
                )
        return self


class ImportedCustomer(NewRow):
    record_class = Customer

    name: Name
    phone: ShortText | None = None
    gstin: Gstin | None = None
    address: LongText | None = None
    default_discount_basis_points: BasisPoints
    opening_dues_paise: SignedPaise


class CustomerImportPayload(Payload):
    customers: tuple[ImportedCustomer, ...] = Field(max_length=MAX_IMPORTED_ROW_COUNT)
    dues_entries: tuple[DuesEntryRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {customer.id for customer in self.customers}


IMPORT_CHANGE_TYPES = [
    ChangeType("import.stock", StockImportPayload, is_owner_only=True),
    ChangeType(
        "import.customers", CustomerImportPayload, is_owner_only=True, settle=settle_opening_dues
    ),
]
