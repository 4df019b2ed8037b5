"""Counts low and expiring medicines. Within a day, only changed medicines are evaluated again."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, false, func, select, true, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from dawabahi.reports.models import StockAlert, StockAlertSummary
from dawabahi.reports.stock_levels import select_sellable_batches
from dawabahi.stock.models import Batch, Medicine
from dawabahi.stores.models import Store, StoreCounters
from dawabahi.sync.writer import match_any

# Bounds one run of the background job, so that it does not delay mail.
MAX_REFRESHED_STORE_COUNT = 50


def _list_changed_medicine_ids(session: Session, store_id: UUID, sequence: int) -> set[UUID]:
    statement = union(
        select(Medicine.id).where(Medicine.store_id == store_id, Medicine.sequence > sequence),
        select(Batch.medicine_id).where(Batch.store_id == store_id, Batch.sequence > sequence),
    )
    return set(session.scalars(statement))


def _replace_alerts(
    session: Session, store: Store, today: date, medicine_ids: set[UUID] | None
) -> None:
    """Evaluate `medicine_ids`, or every medicine of `store` when it is None."""

    def match_medicines(column: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
        return true() if medicine_ids is None else match_any(column, medicine_ids)

    batches = (
        select_sellable_batches(today)
        .where(Batch.store_id == store.id, match_medicines(Batch.medicine_id))
        .subquery()
    )
    quantity = func.coalesce(func.sum(batches.c.quantity), 0)
    last_date = today + timedelta(days=store.expiry_alert_days)
    is_low = func.coalesce(quantity <= Medicine.reorder_level * Medicine.units_per_pack, false())
    is_expiring = func.coalesce(func.min(batches.c.expiry) <= last_date, false())
    alerts = (
        select(Medicine.store_id, Medicine.id, is_low, is_expiring)
        .outerjoin(batches, batches.c.medicine_id == Medicine.id)
        .where(Medicine.store_id == store.id, match_medicines(Medicine.id))
        .where(Medicine.archived_at.is_(None))
        .group_by(Medicine.store_id, Medicine.id)
        .having(is_low | is_expiring)
    )
    session.execute(
        delete(StockAlert)
        .where(StockAlert.store_id == store.id, match_medicines(StockAlert.medicine_id))
        .execution_options(synchronize_session=False)
    )
    columns = ["store_id", "medicine_id", "is_low", "is_expiring"]
    session.execute(insert(StockAlert).from_select(columns, alerts))


def _refresh_summary(
    session: Session, summary: StockAlertSummary, store: Store, today: date, sequence: int
) -> None:
    medicine_ids = None
    has_same_window = (
        summary.business_date == today and summary.expiry_alert_days == store.expiry_alert_days
    )
    if has_same_window and summary.sequence is not None:
        if summary.sequence >= sequence:
            return
        medicine_ids = _list_changed_medicine_ids(session, store.id, summary.sequence)

    _replace_alerts(session, store, today, medicine_ids)
    counts = select(
        func.count().filter(StockAlert.is_low), func.count().filter(StockAlert.is_expiring)
    ).where(StockAlert.store_id == store.id)
    summary.low_stock_count, summary.expiring_count = session.execute(counts).one()
    summary.sequence = sequence
    summary.business_date = today
    summary.expiry_alert_days = store.expiry_alert_days


def count_stock_alerts(
    session: Session, stores: list[Store], today: date
) -> dict[UUID, StockAlertSummary]:
    stores_by_id = {store.id: store for store in stores}
    new_rows = [{"store_id": store_id} for store_id in sorted(stores_by_id)]
    session.execute(insert(StockAlertSummary).values(new_rows).on_conflict_do_nothing())
    # The lock orders concurrent dashboards; a push never waits for it. The sequence number is read
    # before the stock, so a write in between is evaluated again by the next request.
    rows = session.execute(
        select(StockAlertSummary, StoreCounters.sequence)
        .join(StoreCounters, StoreCounters.store_id == StockAlertSummary.store_id)
        .where(StockAlertSummary.store_id.in_(stores_by_id))
        .order_by(StockAlertSummary.store_id)
        .with_for_update(of=StockAlertSummary)
    ).all()
    with session.no_autoflush:
        for summary, sequence in rows:
            _refresh_summary(session, summary, stores_by_id[summary.store_id], today, sequence)
    return {summary.store_id: summary for summary, _ in rows}


def refresh_outdated_summaries(session: Session, today: date) -> None:
    """Recount stores last counted before `today`, which spares a dashboard the day's full pass."""
    statement = (
        select(Store)
        .join(StockAlertSummary, StockAlertSummary.store_id == Store.store_id)
        .where(StockAlertSummary.business_date < today)
        .limit(MAX_REFRESHED_STORE_COUNT)
    )
    for store in session.scalars(statement).all():
        count_stock_alerts(session, [store], today)
        session.commit()
