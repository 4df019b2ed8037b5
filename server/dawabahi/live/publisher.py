"""Publishing is best effort: a device that misses an event gets the rows at its next sync."""

import logging
from functools import cache
from uuid import UUID

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from dawabahi.core.config import get_settings
from dawabahi.live.events import AccessChange, LiveEvent, StoreChange, get_channel_name

REDIS_TIMEOUT_SECONDS = 0.25

logger = logging.getLogger(__name__)


@cache
def get_redis_client() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )


def publish_event(event: LiveEvent) -> None:
    try:
        get_redis_client().publish(get_channel_name(), event.model_dump_json())
    except RedisError as error:
        logger.warning("Publishing a live event of type %s failed: %s", event.type, error)


def publish_store_change(store_id: UUID, source_device_id: UUID | None = None) -> None:
    publish_event(StoreChange(store_id=store_id, source_device_id=source_device_id))


def publish_access_change(user_id: UUID) -> None:
    publish_event(AccessChange(user_id=user_id))
