"""Stores that share a GSTIN file one return, so their bill numbers must differ."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Connection, exists, insert, select

from dawabahi.stores.models import PrefixClaim, Store


def claim_invoice_prefixes(connection: Connection, store_ids: Collection[UUID]) -> None:
    """Claim the stores' current prefixes. Raise `IntegrityError` if another store holds one."""
    is_claimed = exists().where(
        PrefixClaim.gstin == Store.gstin,
        PrefixClaim.invoice_prefix == Store.invoice_prefix,
        PrefixClaim.holder_id == Store.store_id,
    )
    new_claims = select(Store.gstin, Store.invoice_prefix, Store.store_id).where(
        Store.store_id.in_(store_ids), ~is_claimed
    )
    connection.execute(
        insert(PrefixClaim).from_select(["gstin", "invoice_prefix", "holder_id"], new_claims)
    )
