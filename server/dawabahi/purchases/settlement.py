from collections import Counter
from uuid import UUID

from sqlalchemy import select

from dawabahi.purchases.lines import PurchaseLine, SupplierReturnLine
from dawabahi.purchases.models import Purchase, SupplierReturn
from dawabahi.sync.ledgers import STOCK_LEDGER
from dawabahi.sync.writer import StoreWriter, match_any


def _settle_documents(
    writer: StoreWriter,
    document_ids: set[UUID],
    model: type[Purchase | SupplierReturn],
    line_class: type[PurchaseLine | SupplierReturnLine],
) -> None:
    statement = select(model.id, model.lines).where(
        model.store_id == writer.store_id, match_any(model.id, document_ids)
    )
    expected_deltas: dict[UUID, Counter[UUID]] = {}
    for document_id, stored_lines in writer.connection.execute(statement):
        deltas = expected_deltas[document_id] = Counter()
        for stored_line in stored_lines:
            line = line_class.model_validate(stored_line)
            deltas[line.batch_id] += line.quantity_delta
    STOCK_LEDGER.settle_sources(writer, expected_deltas)


def settle_purchases(writer: StoreWriter, purchase_ids: set[UUID]) -> None:
    """Make each purchase's movements equal the lines of its winning version."""
    _settle_documents(writer, purchase_ids, Purchase, PurchaseLine)


def settle_supplier_returns(writer: StoreWriter, return_ids: set[UUID]) -> None:
    """Make a return's lines leave stock once, or not at all if it is reversed."""
    statement = select(SupplierReturn.id).where(
        SupplierReturn.store_id == writer.store_id,
        match_any(SupplierReturn.id, return_ids),
        SupplierReturn.reversed_at.is_not(None),
    )
    reversed_ids = set(writer.connection.scalars(statement))
    _settle_documents(writer, return_ids - reversed_ids, SupplierReturn, SupplierReturnLine)
    STOCK_LEDGER.settle_sources(writer, {return_id: {} for return_id in reversed_ids})
