from datetime import date
from typing import Any

from sqlalchemy import Select, func, or_, select

from dawabahi.stock.models import Batch


def select_sellable_batches(today: date) -> Select[*tuple[Any, ...]]:
    """Select the unexpired batches in stock. Rows that sell as one batch are summed first."""
    return (
        select(Batch.medicine_id, Batch.expiry, func.sum(Batch.quantity).label("quantity"))
        .where(Batch.quantity != 0, or_(Batch.expiry.is_(None), Batch.expiry >= today))
        .group_by(
            Batch.medicine_id, Batch.expiry, Batch.batch_no, Batch.units_per_pack, Batch.mrp_paise
        )
        .having(func.sum(Batch.quantity) > 0)
    )
