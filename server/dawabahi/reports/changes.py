from datetime import date
from uuid import UUID

from sqlalchemy import Connection, select

from dawabahi.core.schemas import Instant, LongText, Paise, PositivePaise, SignedPaise
from dawabahi.reports.models import CashPayout, DayClosing
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.errors import ChangeError
from dawabahi.sync.rows import AuthoredRow, EditRow, ReversalRow


class DayClosingVersion(EditRow):
    record_class = DayClosing

    business_date: date
    opening_cash_paise: Paise
    expected_cash_paise: SignedPaise
    counted_cash_paise: Paise
    note: LongText | None = None
    created_at: Instant
    created_by: UUID

    def check_records(self, connection: Connection, store_id: UUID, author_id: UUID) -> None:
        statement = select(DayClosing.created_by).filter_by(store_id=store_id, id=self.id)
        if connection.scalar(statement) not in (None, author_id):
            raise ChangeError(403, "not_author", f"Day closing {self.id} belongs to another user")


class DayClosingSavePayload(Payload):
    day_closings: tuple[DayClosingVersion]


class CashPayoutRow(AuthoredRow):
    record_class = CashPayout

    amount_paise: PositivePaise
    note: LongText
    business_date: date


class CashPayoutPayload(Payload):
    cash_payouts: tuple[CashPayoutRow]


class CashPayoutReversal(ReversalRow):
    record_class = CashPayout


class CashPayoutReversePayload(Payload):
    cash_payouts: tuple[CashPayoutReversal]


REPORT_CHANGE_TYPES = [
    ChangeType("day_closing.save", DayClosingSavePayload),
    ChangeType("cash_payout.create", CashPayoutPayload),
    ChangeType("cash_payout.reverse", CashPayoutReversePayload, is_owner_only=True),
]
