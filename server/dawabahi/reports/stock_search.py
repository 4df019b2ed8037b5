"""Finds the stores that have a medicine in stock."""

from datetime import date
from itertools import groupby, islice
from uuid import UUID

from sqlalchemy import ColumnElement, Text, func, select, true
from sqlalchemy.orm import Session

from dawabahi.reports.schemas import MedicineStock, StoreStock
from dawabahi.reports.stock_levels import select_sellable_batches
from dawabahi.stock.models import Batch, Medicine
from dawabahi.stores.models import Store

MAX_NAME_COUNT = 20
LAST_CODE_POINT = "\U0010ffff"

# The expression of the index `ix_medicines_store_id_sort_name`.
SORT_NAME = func.lower(Medicine.name.collate("C"), type_=Text)


def _list_matches(
    session: Session, store_ids: list[UUID], today: date, conditions: list[ColumnElement[bool]]
) -> list[MedicineStock]:
    batches = (
        select_sellable_batches(today)
        .where(Batch.store_id == Medicine.store_id, Batch.medicine_id == Medicine.id)
        .correlate(Medicine)
        .lateral()
    )
    stock = select(
        func.sum(batches.c.quantity).label("quantity"), func.min(batches.c.expiry).label("expiry")
    ).lateral()
    matches = (
        select(
            Medicine.name,
            SORT_NAME.label("sort_name"),
            Medicine.id.label("medicine_id"),
            Medicine.units_per_pack,
            Medicine.pack_unit,
            Medicine.loose_unit,
            stock,
        )
        .join_from(Medicine, stock, stock.c.quantity > 0)
        .where(Medicine.store_id == Store.id, Medicine.archived_at.is_(None), *conditions)
        .order_by(SORT_NAME)
        .limit(MAX_NAME_COUNT)
        .correlate(Store)
        .lateral()
    )
    rows = session.execute(
        select(Store.store_id, Store.name.label("store_name"), matches)
        .join_from(Store, matches, true())
        .where(Store.store_id.in_(store_ids))
        .order_by(matches.c.sort_name, matches.c.quantity.desc(), Store.name)
    )
    groups = (list(group) for _, group in groupby(rows, key=lambda row: row.sort_name))
    return [
        MedicineStock(
            name=group[0].name,
            stores=[StoreStock.model_validate(row, from_attributes=True) for row in group],
        )
        for group in islice(groups, MAX_NAME_COUNT)
    ]


def search_stock(
    session: Session, store_ids: list[UUID], query: str, today: date
) -> list[MedicineStock]:
    """Match names that contain every word. Those that begin with the first word take priority."""
    words = query.lower().split()
    if not words:
        return []
    has_words = [SORT_NAME.contains(word, autoescape=True) for word in words]
    has_prefix = SORT_NAME.between(words[0], words[0] + LAST_CODE_POINT)
    prefix_matches = _list_matches(session, store_ids, today, [has_prefix, *has_words[1:]])
    return prefix_matches or _list_matches(session, store_ids, today, has_words)
