from datetime import date
from uuid import UUID

from dawabahi.core.schemas import ApiModel


class SalesFigures(ApiModel):
    sales_paise: int = 0
    bill_count: int = 0
    returned_paise: int = 0


class StoreFigures(SalesFigures):
    id: UUID
    name: str
    low_stock_count: int
    expiring_count: int
    last_synced_at: int | None


class Dashboard(ApiModel):
    """Sales are those of `business_date`. Stock counts are those of `generated_at`."""

    business_date: date
    generated_at: int
    stores: list[StoreFigures]


class StoreStock(ApiModel):
    """Unexpired stock, in base units. `expiry` is the earliest."""

    medicine_id: UUID
    store_id: UUID
    store_name: str
    quantity: int
    expiry: date | None
    units_per_pack: int
    pack_unit: str
    loose_unit: str


class MedicineStock(ApiModel):
    name: str
    stores: list[StoreStock]
