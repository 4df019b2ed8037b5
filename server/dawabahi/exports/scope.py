"""The stores and dates that an accountant's export covers."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field
from sqlalchemy import ColumnElement, Connection, and_, select
from sqlalchemy.orm import InstrumentedAttribute

from dawabahi.core.clock import INDIA_TIMEZONE
from dawabahi.core.database import DatabaseSession
from dawabahi.core.errors import ApiError
from dawabahi.core.models import SyncedRecord
from dawabahi.stores.dependencies import CurrentOwner
from dawabahi.stores.models import Member, Store

MAX_PERIOD_DAYS = 366

PeriodDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]


def get_start_instant(business_date: date) -> int:
    return int(datetime.combine(business_date, time.min, INDIA_TIMEZONE).timestamp()) * 1000


def get_end_instant(business_date: date) -> int:
    """Return the first instant after `business_date`."""
    return get_start_instant(business_date + timedelta(days=1))


def match_reference(
    model: type[SyncedRecord], id_column: InstrumentedAttribute[UUID]
) -> ColumnElement[bool]:
    """Return the join condition from `id_column` to the `model` row of the same store."""
    return and_(model.store_id == id_column.class_.store_id, model.id == id_column)


@dataclass(frozen=True)
class ExportScope:
    """`connection` reads one snapshot. Both dates are inclusive."""

    connection: Connection
    gstin: str
    gst_scheme: str
    store_names: dict[UUID, str]
    start_date: date
    end_date: date

    @property
    def state_code(self) -> str:
        return self.gstin[:2]

    def describe_period(self) -> str:
        return f"GSTIN {self.gstin}, {self.start_date:%d %b %Y} to {self.end_date:%d %b %Y}"

    def match_stores(self, store_id_column: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
        return store_id_column.in_(list(self.store_names))

    def match_period(self, date_column: InstrumentedAttribute[date]) -> ColumnElement[bool]:
        """Match the rows of the scope's stores whose `date_column` is in the period."""
        return and_(
            self.match_stores(date_column.class_.store_id),
            date_column.between(self.start_date, self.end_date),
        )


def open_snapshot(_owner: CurrentOwner, session: DatabaseSession) -> Connection:
    """Start a transaction in which every sheet sees the same rows while devices keep syncing."""
    session.commit()
    return session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


Snapshot = Annotated[Connection, Depends(open_snapshot)]


def get_export_scope(
    start_date: Annotated[PeriodDate, Query(alias="startDate")],
    end_date: Annotated[PeriodDate, Query(alias="endDate")],
    owner: CurrentOwner,
    connection: Snapshot,
) -> ExportScope:
    """Anyone can enter any GSTIN, so the scope holds only stores that `owner` owns."""
    if not 0 <= (end_date - start_date).days < MAX_PERIOD_DAYS:
        detail = f"startDate {start_date} to endDate {end_date} is not 1 to {MAX_PERIOD_DAYS} days"
        raise ApiError(422, "invalid_request", detail)

    gstin, gst_scheme = connection.execute(
        select(Store.gstin, Store.gst_scheme).filter_by(store_id=owner.store_id)
    ).one()
    stores = connection.execute(
        select(Store.store_id, Store.name, Store.invoice_prefix)
        .join(Member, Member.store_id == Store.store_id)
        .where(Member.id == owner.id, Member.role == "owner", Member.removed_at.is_(None))
        .where(Store.gstin == gstin)
        .order_by(Store.name, Store.invoice_prefix)
    )
    # Branches may share a name, but not an invoice prefix.
    store_names = {store_id: f"{name} ({prefix})" for store_id, name, prefix in stores}
    return ExportScope(connection, gstin, gst_scheme, store_names, start_date, end_date)


CurrentScope = Annotated[ExportScope, Depends(get_export_scope)]
