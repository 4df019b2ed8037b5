"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold while Redis is down.

Counting commits the session, so it must precede the request's other writes and locks.
"""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawabahi.accounts.models import RateLimitCounter
from dawabahi.core.clock import get_current_instant
from dawabahi.core.config import get_settings
from dawabahi.core.errors import ApiError


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


def count_attempt(session: Session, key: str, limit: int) -> tuple[str, int]:
    """Count one attempt and return its counter's primary key, or raise 429 above `limit`."""
    now = get_current_instant()
    window_length = get_settings().rate_limit_window_seconds * 1000
    window_ends_at = now - now % window_length + window_length
    key_hash = hashlib.sha256(key.encode()).hexdigest()
    attempt_count = session.scalars(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, window_ends_at=window_ends_at, attempt_count=1)
        .on_conflict_do_update(
            constraint=RateLimitCounter.__table__.primary_key,
            set_={"attempt_count": RateLimitCounter.attempt_count + 1},
        )
        .returning(RateLimitCounter.attempt_count)
    ).one()
    session.commit()
    if attempt_count > limit:
        retry_seconds = (window_ends_at - now) // 1000 + 1
        detail = f"More than {limit} attempts; retry in {retry_seconds} seconds"
        raise ApiError(429, "too_many_attempts", detail, {"Retry-After": str(retry_seconds)})
    return key_hash, window_ends_at


@contextmanager
def limit_failures(session: Session, action: str, account: str, address: str) -> Iterator[None]:
    """Limit how often the block may raise, for one account and for one client address.

    The attempt is counted first and refunded on success, so parallel guesses cannot pass the limit.
    """
    settings = get_settings()
    counter_keys = [
        count_attempt(session, f"{action}:address:{address}", settings.failed_attempts_per_address),
        count_attempt(session, f"{action}:account:{account}", settings.failed_attempts_per_account),
    ]
    yield
    for key_hash, window_ends_at in counter_keys:
        session.execute(
            update(RateLimitCounter)
            .filter_by(key_hash=key_hash, window_ends_at=window_ends_at)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )
