"""Fans one Redis subscription out to the sockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from dawabahi.core.config import get_settings
from dawabahi.live.events import (
    AccessChange,
    LiveEvent,
    StoreChange,
    get_channel_name,
    live_event_adapter,
)

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15
REDIS_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class EventQueue:
    """The unsent events of one socket. Equal events merge, which bounds a slow socket's queue."""

    def __init__(self) -> None:
        self._events: dict[LiveEvent, None] = {}
        self._has_events = asyncio.Event()

    def put_event(self, event: LiveEvent) -> None:
        self._events[event] = None
        self._has_events.set()

    async def take_events(self) -> list[LiveEvent]:
        await self._has_events.wait()
        self._has_events.clear()
        events, self._events = list(self._events), {}
        return events


class LiveHub:
    def __init__(self) -> None:
        self._queues_by_store: defaultdict[UUID, set[EventQueue]] = defaultdict(set)
        self._queues_by_user: defaultdict[UUID, set[EventQueue]] = defaultdict(set)

    @contextmanager
    def subscribe_queue(
        self, queue: EventQueue, user_id: UUID, store_ids: set[UUID]
    ) -> Iterator[None]:
        entries = [(self._queues_by_store, store_id) for store_id in store_ids]
        entries.append((self._queues_by_user, user_id))
        for index, key in entries:
            index[key].add(queue)
        try:
            yield
        finally:
            for index, key in entries:
                index[key].discard(queue)
                if not index[key]:
                    del index[key]

    def dispatch_event(self, event: LiveEvent) -> None:
        if isinstance(event, StoreChange):
            queues = self._queues_by_store.get(event.store_id, set())
        else:
            queues = self._queues_by_user.get(event.user_id, set())
        for queue in queues:
            queue.put_event(event)

    def dispatch_missed_events(self) -> None:
        """Assume that everything changed while there was no subscription."""
        for user_id in self._queues_by_user:
            self.dispatch_event(AccessChange(user_id=user_id))
        for store_id in self._queues_by_store:
            self.dispatch_event(StoreChange(store_id=store_id))

    async def relay_events(self) -> None:
        """Dispatch the channel's events until cancelled, subscribing again after an outage."""
        while True:
            try:
                await self._relay_until_disconnected()
            except (RedisError, OSError) as error:
                logger.warning("The Redis subscription failed: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_until_disconnected(self) -> None:
        client = Redis.from_url(
            get_settings().redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_keepalive=True,
            health_check_interval=PING_INTERVAL_SECONDS,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(get_channel_name())
            while True:
                message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message and message["type"] == "subscribe":
                    self.dispatch_missed_events()
                elif message and message["type"] == "message":
                    self.dispatch_event(live_event_adapter.validate_json(message["data"]))
