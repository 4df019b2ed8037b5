from datetime import date

from sqlalchemy.orm import Mapped

from dawabahi.core.models import Authored, Editable, SyncedRecord, create_sync_constraints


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
