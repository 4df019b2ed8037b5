from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints
from sqlalchemy import Connection, exists, select

from dawabahi.core.schemas import (
    BasisPoints,
    Gstin,
    GstScheme,
    LongText,
    Name,
    ShortText,
    StateCode,
)
from dawabahi.stores.models import PrefixClaim, Store
from dawabahi.stores.prefix_claims import claim_invoice_prefixes
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.errors import ChangeError
from dawabahi.sync.rows import UNSET, EditRow
from dawabahi.sync.writer import StoreWriter

InvoicePrefix = Annotated[str, StringConstraints(pattern=r"^[A-Z1-9][A-Z0-9]{0,3}$")]
InvoiceFont = Literal["mukta", "bitter", "hind", "poppins", "zillaSlab", "plexMono"]


class StoreEdit(EditRow):
    record_class = Store
    is_creatable = False

    name: Name = UNSET
    gstin: Gstin = UNSET
    drug_licence: Name = UNSET
    state_code: StateCode = UNSET
    address: LongText = UNSET
    phone: ShortText | None = None
    upi_id: ShortText | None = None
    logo_file_id: UUID | None = None
    invoice_prefix: InvoicePrefix = UNSET
    gst_scheme: GstScheme = UNSET
    template_no: Annotated[int, Field(ge=1, le=7)] = UNSET
    font: InvoiceFont = UNSET
    footer_text: LongText | None = None
    expiry_alert_days: Annotated[int, Field(ge=1, le=730)] = UNSET
    staff_discount_limit_basis_points: BasisPoints | None = None

    def check_records(self, connection: Connection, store_id: UUID, author_id: UUID) -> None:
        """Refuse a prefix that another store has used under the same GSTIN."""
        if not self.model_fields_set & {"gstin", "invoice_prefix"}:
            return
        stored = connection.execute(
            select(Store.gstin, Store.invoice_prefix).filter_by(store_id=store_id)
        ).one()
        prefix = self.invoice_prefix or stored.invoice_prefix
        is_taken = exists().where(
            PrefixClaim.holder_id != store_id,
            PrefixClaim.gstin == (self.gstin or stored.gstin),
            PrefixClaim.invoice_prefix == prefix,
        )
        if connection.scalar(select(is_taken)):
            detail = f"Another store with this GSTIN has used invoicePrefix {prefix}"
            raise ChangeError(422, "invoice_prefix_taken", detail)


class StoreUpdatePayload(Payload):
    stores: tuple[StoreEdit]


def settle_prefix(writer: StoreWriter, _source_ids: set[UUID]) -> None:
    claim_invoice_prefixes(writer.connection, [writer.store_id])


STORE_CHANGE_TYPES = [
    ChangeType("store.update", StoreUpdatePayload, is_owner_only=True, settle=settle_prefix)
]
