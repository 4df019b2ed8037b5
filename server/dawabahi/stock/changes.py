from collections import defaultdict
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from dawabahi.stock.rows import (
    BarcodeEdit,
    BatchEdit,
    MedicineEdit,
    PriceChangeRow,
    StockAdjustmentRow,
)
from dawabahi.stock.settlement import settle_repacks
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.ledger_rows import StockMovementRow

MAX_BULK_ROW_COUNT = 500


class MedicineSavePayload(Payload):
    medicines: tuple[MedicineEdit, ...] = ()
    barcodes: tuple[BarcodeEdit, ...] = ()


class MedicineBulkUpdatePayload(Payload):
    medicines: tuple[MedicineEdit, ...] = Field(max_length=MAX_BULK_ROW_COUNT)


class BatchUpdatePayload(Payload):
    batches: tuple[BatchEdit, ...]
    price_changes: tuple[PriceChangeRow, ...] = ()


class StockAdjustPayload(Payload):
    batches: tuple[BatchEdit, ...] = ()
    stock_adjustments: tuple[StockAdjustmentRow, ...]
    stock_movements: tuple[StockMovementRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {adjustment.id for adjustment in self.stock_adjustments}

    @model_validator(mode="after")
    def check_movements(self) -> Self:
        movements_by_source: dict[UUID, list[StockMovementRow]] = defaultdict(list)
        for movement in self.stock_movements:
            movements_by_source[movement.source_id].append(movement)
        for adjustment in self.stock_adjustments:
            adjustment.check_movements(movements_by_source[adjustment.id])
        return self


class StockAddPayload(StockAdjustPayload, MedicineSavePayload):
    pass


STOCK_CHANGE_TYPES = [
    ChangeType("medicine.save", MedicineSavePayload),
    ChangeType("medicine.bulk_update", MedicineBulkUpdatePayload, is_owner_only=True),
    ChangeType("barcode.save", MedicineSavePayload),
    ChangeType("batch.update", BatchUpdatePayload),
    ChangeType("stock.add", StockAddPayload),
    ChangeType("stock.adjust", StockAdjustPayload, settle=settle_repacks),
]
