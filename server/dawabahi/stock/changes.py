from uuid import UUID

from dawabahi.stock.rows import (
    BarcodeEdit,
    BatchEdit,
    MedicineEdit,
    PriceChangeRow,
    StockAdjustmentRow,
)
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.ledger_rows import StockMovementRow


class MedicineSavePayload(Payload):
    medicines: tuple[MedicineEdit, ...] = ()
    barcodes: tuple[BarcodeEdit, ...] = ()


class BatchUpdatePayload(Payload):
    batches: tuple[BatchEdit, ...]
    price_changes: tuple[PriceChangeRow, ...] = ()


class StockAdjustPayload(Payload):
    batches: tuple[BatchEdit, ...] = ()
    stock_adjustments: tuple[StockAdjustmentRow, ...]
    stock_movements: tuple[StockMovementRow, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {adjustment.id for adjustment in self.stock_adjustments}


class StockAddPayload(StockAdjustPayload, MedicineSavePayload):
    pass


STOCK_CHANGE_TYPES = [
    ChangeType("medicine.save", MedicineSavePayload),
    ChangeType("medicine.bulk_update", MedicineSavePayload, is_owner_only=True),
    ChangeType("barcode.save", MedicineSavePayload),
    ChangeType("batch.update", BatchUpdatePayload),
    ChangeType("stock.add", StockAddPayload),
    ChangeType("stock.adjust", StockAdjustPayload),
]
