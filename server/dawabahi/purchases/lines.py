"""The lines that purchases and supplier returns hold as JSON."""

from uuid import UUID

from dawabahi.core.schemas import (
    BasisPoints,
    GstRate,
    Paise,
    PositiveQuantity,
    Quantity,
    UnitsPerPack,
)
from dawabahi.sync.rows import PayloadModel


class PurchaseLine(PayloadModel):
    batch_id: UUID
    pack_count: Quantity
    free_pack_count: Quantity
    units_per_pack: UnitsPerPack
    # Base units that were in stock before the line was attached to their batch.
    attached_quantity: Quantity
    rate_paise: Paise
    discount_basis_points: BasisPoints
    gst_rate: GstRate

    @property
    def quantity_delta(self) -> int:
        received_quantity = (self.pack_count + self.free_pack_count) * self.units_per_pack
        return received_quantity - self.attached_quantity


class SupplierReturnLine(PayloadModel):
    batch_id: UUID
    quantity: PositiveQuantity
    amount_paise: Paise

    @property
    def quantity_delta(self) -> int:
        return -self.quantity
