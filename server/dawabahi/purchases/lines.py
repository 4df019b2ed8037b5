"""The lines that purchases and supplier returns hold as JSON."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dawabahi.core.schemas import (
    MAX_QUANTITY,
    BasisPoints,
    GstRate,
    Paise,
    PositiveQuantity,
    Quantity,
    UnitsPerPack,
)
from dawabahi.sync.rows import PayloadModel

# Suppliers split a free-goods scheme into fractions of a pack, as in `2.750 + .250`.
PackCount = Annotated[float, Field(ge=0, le=MAX_QUANTITY)]
MILLIPACKS_PER_PACK = 1000


class PurchaseLine(PayloadModel):
    batch_id: UUID
    pack_count: PackCount
    free_pack_count: PackCount
    units_per_pack: UnitsPerPack
    # Base units that were in stock before the line was attached to their batch.
    attached_quantity: Quantity
    rate_paise: Paise
    discount_basis_points: BasisPoints
    gst_rate: GstRate

    @property
    def received_milliunits(self) -> int:
        millipacks = round((self.pack_count + self.free_pack_count) * MILLIPACKS_PER_PACK)
        return millipacks * self.units_per_pack

    @property
    def quantity_delta(self) -> int:
        return self.received_milliunits // MILLIPACKS_PER_PACK - self.attached_quantity

    @model_validator(mode="after")
    def check_whole_units(self) -> Self:
        if self.received_milliunits % MILLIPACKS_PER_PACK != 0:
            raise ValueError("(packCount + freePackCount) * unitsPerPack must be an integer")
        return self


class SupplierReturnLine(PayloadModel):
    batch_id: UUID
    quantity: PositiveQuantity
    amount_paise: Paise

    @property
    def quantity_delta(self) -> int:
        return -self.quantity
