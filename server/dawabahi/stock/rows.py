from datetime import date
from typing import Literal
from uuid import UUID

from dawabahi.core.schemas import (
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
    UnitsPerPack,
)
from dawabahi.stock.models import Barcode, Batch, Medicine, PriceChange, StockAdjustment
from dawabahi.sync.ledger_rows import StockMovementRow
from dawabahi.sync.rows import UNSET, AuthoredRow, EditRow


class MedicineEdit(EditRow):
    record_class = Medicine

    name: Name = UNSET
    manufacturer: ShortText | None = None
    composition: LongText | None = None
    hsn: ShortText | None = None
    gst_rate: GstRate | None = None
    units_per_pack: UnitsPerPack = UNSET
    pack_unit: PackUnit = UNSET
    loose_unit: LooseUnit = UNSET
    rack: ShortText | None = None
    schedule: Schedule = UNSET
    has_expiry: bool = UNSET
    reorder_level: Quantity | None = None
    reorder_qty: Quantity | None = None
    preferred_supplier_id: UUID | None = None
    archived_at: Instant | None = None


class BarcodeEdit(EditRow):
    record_class = Barcode

    medicine_id: UUID = UNSET
    code: LongText = UNSET
    archived_at: Instant | None = None


class BatchEdit(EditRow):
    record_class = Batch
    creation_fields = frozenset({"medicine_id", "units_per_pack", "created_at"})

    medicine_id: UUID = UNSET
    batch_no: ShortText = UNSET
    expiry: date | None = None
    mrp_paise: Paise = UNSET
    purchase_rate_paise: Paise | None = None
    units_per_pack: UnitsPerPack = UNSET
    supplier_id: UUID | None = None
    purchase_id: UUID | None = None
    created_at: Instant = UNSET


class StockAdjustmentRow(AuthoredRow):
    record_class = StockAdjustment

    batch_id: UUID
    kind: Literal["entry", "count", "write_off", "repack"]
    quantity: Quantity
    target_batch_id: UUID | None = None
    reason: LongText | None = None

    def check_movements(self, movements: list[StockMovementRow]) -> None:
        """Raise `ValueError` unless `movements` are those that this adjustment describes."""
        batch_ids = [self.batch_id, *([self.target_batch_id] if self.kind == "repack" else [])]
        actual_keys = [(row.batch_id, row.kind, row.created_at) for row in movements]
        if actual_keys != [(batch_id, self.kind, self.created_at) for batch_id in batch_ids]:
            raise ValueError(
                f"Adjustment {self.id} needs one movement per batch, with its kind and createdAt"
            )
        # The delta of a count depends on the device's balance; `settle_counts` corrects it.
        expected_delta = self.quantity if self.kind == "entry" else -self.quantity
        if self.kind != "count" and movements[0].quantity_delta != expected_delta:
            raise ValueError(
                f"quantityDelta is {movements[0].quantity_delta}, "
                f"but adjustment {self.id} moves {expected_delta}"
            )


class PriceChangeRow(AuthoredRow):
    record_class = PriceChange

    batch_id: UUID
    previous_mrp_paise: Paise
    mrp_paise: Paise
