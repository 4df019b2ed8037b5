"""Instants are epoch milliseconds, as in the app. A business date is a date in Asia/Kolkata."""

import time
from datetime import date, datetime, timedelta, timezone

INDIA_TIMEZONE = timezone(timedelta(hours=5, minutes=30))


def get_current_instant() -> int:
    return time.time_ns() // 1_000_000


def get_business_date(instant: int) -> date:
    return datetime.fromtimestamp(instant // 1000, INDIA_TIMEZONE).date()
