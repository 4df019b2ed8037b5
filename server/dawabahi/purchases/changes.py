from collections.abc import Iterator
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dawabahi.core.schemas import MAX_DOCUMENT_LINES, Instant, Name, Paise
from dawabahi.purchases.lines import PurchaseLine
from dawabahi.purchases.models import Purchase, SupplierColumnMapping, SupplierItemAlias
from dawabahi.purchases.settlement import settle_purchases
from dawabahi.stock.rows import BatchEdit, MedicineEdit, PriceChangeRow
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.ledger_rows import StockMovementRow
from dawabahi.sync.rows import UNSET, EditRow, RecordKey

MAX_PHOTO_COUNT = 20
MAX_MAPPED_COLUMN_COUNT = 100


class PurchaseVersion(EditRow):
    """A purchase is sent whole, so that its lines and totals always come from one version."""

    record_class = Purchase

    supplier_id: UUID
    invoice_no: Name
    invoice_date: date
    lines: tuple[PurchaseLine, ...] = Field(max_length=MAX_DOCUMENT_LINES)
    footer_discount_paise: Paise
    taxable_paise: Paise
    tax_paise: Paise
    total_paise: Paise
    printed_total_paise: Paise | None
    photo_file_ids: tuple[UUID, ...] = Field(max_length=MAX_PHOTO_COUNT)
    created_at: Instant
    created_by: UUID

    def list_embedded_references(self) -> Iterator[RecordKey]:
        return (("batches", line.batch_id) for line in self.lines)


class SupplierItemAliasEdit(EditRow):
    record_class = SupplierItemAlias

    supplier_id: UUID = UNSET
    printed_name: Name = UNSET
    medicine_id: UUID = UNSET


class PurchaseSavePayload(Payload):
    purchases: tuple[PurchaseVersion]
    medicines: tuple[MedicineEdit, ...] = ()
    batches: tuple[BatchEdit, ...] = ()
    price_changes: tuple[PriceChangeRow, ...] = ()
    stock_movements: tuple[StockMovementRow, ...] = ()
    supplier_item_aliases: tuple[SupplierItemAliasEdit, ...] = ()

    def get_source_ids(self) -> set[UUID]:
        return {self.purchases[0].id}


class SupplierColumnMappingEdit(EditRow):
    record_class = SupplierColumnMapping

    supplier_id: UUID
    layout_key: Name
    column_indexes: dict[Name, Annotated[int, Field(ge=0, le=20_000)]] = Field(
        max_length=MAX_MAPPED_COLUMN_COUNT
    )


class ColumnMappingSavePayload(Payload):
    supplier_column_mappings: tuple[SupplierColumnMappingEdit]


PURCHASE_CHANGE_TYPES = [
    ChangeType("purchase.save", PurchaseSavePayload, settle=settle_purchases),
    ChangeType("column_mapping.save", ColumnMappingSavePayload),
]
