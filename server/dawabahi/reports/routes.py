from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dawabahi.accounts.dependencies import AccessClaims, CurrentUser
from dawabahi.core.clock import get_business_date, get_current_instant
from dawabahi.core.database import DatabaseSession
from dawabahi.core.errors import ApiError
from dawabahi.core.schemas import Name
from dawabahi.reports.sales import sum_sales
from dawabahi.reports.schemas import Dashboard, MedicineStock, StoreFigures
from dawabahi.reports.stock_alerts import count_stock_alerts
from dawabahi.reports.stock_search import search_stock
from dawabahi.stores.models import Device, Member, Store

router = APIRouter(tags=["reports"])


def list_owned_stores(user: CurrentUser, session: DatabaseSession) -> list[Store]:
    statement = (
        select(Store)
        .join(Member, Member.store_id == Store.store_id)
        .where(Member.id == user.id, Member.role == "owner", Member.removed_at.is_(None))
        .order_by(Store.name, Store.id)
    )
    stores = list(session.scalars(statement))
    if not stores:
        raise ApiError(403, "owner_only", "The route needs role owner in at least one store")
    return stores


OwnedStores = Annotated[list[Store], Depends(list_owned_stores)]


def _get_last_sync_times(
    session: Session, store_ids: list[UUID], auth_session_id: UUID
) -> dict[UUID, int | None]:
    """The caller's device counts only where no other has synced: it would hide an idle counter."""
    latest_time = func.max(Device.last_synced_at)
    statement = (
        select(
            Device.store_id,
            func.coalesce(
                latest_time.filter(Device.auth_session_id != auth_session_id), latest_time
            ),
        )
        .where(Device.store_id.in_(store_ids), Device.removed_at.is_(None))
        .group_by(Device.store_id)
    )
    return dict(session.execute(statement).all())


@router.get("/dashboard")
def get_dashboard(
    stores: OwnedStores,
    claims: AccessClaims,
    session: DatabaseSession,
    business_date: Annotated[date | None, Query(alias="businessDate")] = None,
) -> Dashboard:
    """Figures of each store that the caller owns. `businessDate` defaults to today."""
    now = get_current_instant()
    today = get_business_date(now)
    sales_date = business_date or today
    store_ids = [store.id for store in stores]
    sales = sum_sales(session, store_ids, sales_date)
    alerts = count_stock_alerts(session, stores, today)
    sync_times = _get_last_sync_times(session, store_ids, claims.auth_session_id)
    figures = [
        StoreFigures(
            id=store.id,
            name=store.name,
            low_stock_count=alerts[store.id].low_stock_count,
            expiring_count=alerts[store.id].expiring_count,
            last_synced_at=sync_times.get(store.id),
            **dict(sales[store.id]),
        )
        for store in stores
    ]
    return Dashboard(business_date=sales_date, generated_at=now, stores=figures)


@router.get("/dashboard/stock")
def find_stock(stores: OwnedStores, session: DatabaseSession, query: Name) -> list[MedicineStock]:
    """The medicines whose name matches `query`, with the caller's stores that have them."""
    today = get_business_date(get_current_instant())
    return search_stock(session, [store.id for store in stores], query, today)
