"""The events that API processes exchange through Redis."""

from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, TypeAdapter

from dawabahi.core.config import get_settings
from dawabahi.core.schemas import ApiModel


class StoreChange(ApiModel):
    """The store has rows to pull. Sockets receive this event unchanged."""

    model_config = ConfigDict(frozen=True)

    type: Literal["changed"] = "changed"
    store_id: UUID
    source_device_id: UUID | None = None


class AccessChange(ApiModel):
    """The user's stores or auth sessions changed, so their sockets must be authorized again."""

    model_config = ConfigDict(frozen=True)

    type: Literal["access"] = "access"
    user_id: UUID


LiveEvent = StoreChange | AccessChange
live_event_adapter: TypeAdapter[LiveEvent] = TypeAdapter(LiveEvent)


def get_channel_name() -> str:
    return f"{get_settings().redis_prefix}live"
