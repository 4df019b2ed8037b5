from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import Authored, Base, Editable, SyncedRecord, create_sync_constraints


class DayClosing(Authored, Editable, SyncedRecord):
    __tablename__ = "day_closings"
    __table_args__ = create_sync_constraints()

    business_date: Mapped[date]
    opening_cash_paise: Mapped[int]
    expected_cash_paise: Mapped[int]
    counted_cash_paise: Mapped[int]
    note: Mapped[str | None]


class CashPayout(Authored, SyncedRecord):
    __tablename__ = "cash_payouts"
    __table_args__ = create_sync_constraints()

    amount_paise: Mapped[int]
    note: Mapped[str]
    business_date: Mapped[date]
    reversed_at: Mapped[int | None]
    reversed_by: Mapped[UUID | None]


class StockAlert(Base):
    """A medicine that is low or expiring. Derived from its batches; devices do not download it."""

    __tablename__ = "stock_alerts"

    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    medicine_id: Mapped[UUID] = mapped_column(primary_key=True)
    is_low: Mapped[bool]
    is_expiring: Mapped[bool]


class StockAlertSummary(Base):
    """Counts a store's `StockAlert` rows, and records the inputs that they were computed from."""

    __tablename__ = "stock_alert_summaries"

    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int | None]
    business_date: Mapped[date | None]
    expiry_alert_days: Mapped[int | None]
    low_stock_count: Mapped[int] = mapped_column(server_default="0")
    expiring_count: Mapped[int] = mapped_column(server_default="0")
