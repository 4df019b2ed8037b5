"""Divides a store's history into periods, so that no request or file grows with its length."""

from datetime import date, timedelta
from itertools import pairwise
from uuid import UUID

from sqlalchemy import Connection, func, select

from dawabahi.billing.models import Bill
from dawabahi.core.schemas import ApiModel

MAX_PART_BILL_COUNT = 10_000


class DataPart(ApiModel):
    """Both dates are inclusive. The first part has no start and the last has no end."""

    start_date: date | None = None
    end_date: date | None = None


def list_data_parts(connection: Connection, store_id: UUID) -> list[DataPart]:
    daily_counts = connection.execute(
        select(Bill.business_date, func.count())
        .where(Bill.store_id == store_id)
        .group_by(Bill.business_date)
        .order_by(Bill.business_date)
    )
    boundaries: list[date] = []
    part_bill_count = 0
    for business_date, bill_count in daily_counts:
        if part_bill_count > 0 and part_bill_count + bill_count > MAX_PART_BILL_COUNT:
            boundaries.append(business_date)
            part_bill_count = 0
        part_bill_count += bill_count
    return [
        DataPart(start_date=start_date, end_date=next_date and next_date - timedelta(days=1))
        for start_date, next_date in pairwise([None, *boundaries, None])
    ]
