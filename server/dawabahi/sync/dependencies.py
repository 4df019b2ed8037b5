from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import select, update

from dawabahi.core.clock import get_current_instant
from dawabahi.core.database import DatabaseSession
from dawabahi.core.errors import ApiError
from dawabahi.stores.dependencies import QueryMember
from dawabahi.stores.models import Device, Member, StoreCounters

# `Device.last_synced_at` is written at most this often, so that most pulls write nothing.
LAST_SYNC_RESOLUTION_MS = 30_000


@dataclass(frozen=True)
class SyncScope:
    member: Member
    device_id: UUID
    latest_sequence: int


def resolve_sync_scope(
    session: DatabaseSession,
    member: QueryMember,
    device_id: Annotated[UUID, Query(alias="deviceId")],
    epoch: UUID,
) -> SyncScope:
    """Answer 409 if the device must register again before it syncs."""
    is_device = (Device.store_id == member.store_id) & (Device.id == device_id)
    statement = (
        select(StoreCounters.sync_epoch, StoreCounters.sequence, Device.last_synced_at)
        .join(Device)
        .where(is_device, Device.removed_at.is_(None))
    )
    registration = session.execute(statement).one_or_none()
    if registration is None:
        raise ApiError(409, "unknown_device", f"Device {device_id} is not registered")
    current_epoch, latest_sequence, last_synced_at = registration
    if current_epoch != epoch:
        raise ApiError(409, "epoch_changed", f"Epoch {epoch} ended with a restore from backup")

    now = get_current_instant()
    if now - (last_synced_at or 0) > LAST_SYNC_RESOLUTION_MS:
        session.execute(update(Device).where(is_device).values(last_synced_at=now))
        # Releases the device's row before a push locks the store, which avoids a deadlock.
        session.commit()
    return SyncScope(member, device_id, latest_sequence)


CurrentSyncScope = Annotated[SyncScope, Depends(resolve_sync_scope)]
