from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import bindparam, select, update

from dawabahi.core.clock import get_current_instant
from dawabahi.core.database import DatabaseSession
from dawabahi.core.errors import ApiError
from dawabahi.stores.dependencies import QueryMember
from dawabahi.stores.models import Device, Member, StoreCounters

# `Device.last_synced_at` is written at most this often, so that most pulls write nothing.
LAST_SYNC_RESOLUTION_MS = 30_000

IS_DEVICE = (Device.store_id == bindparam("device_store_id")) & (
    Device.id == bindparam("device_id")
)
REGISTRATION_QUERY = (
    select(StoreCounters.sync_epoch, StoreCounters.sequence, Device.last_synced_at)
    .join(Device)
    .where(IS_DEVICE, Device.removed_at.is_(None))
)
LAST_SYNC_UPDATE = update(Device).where(IS_DEVICE)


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
    parameters = {"device_store_id": member.store_id, "device_id": device_id}
    registration = session.connection().execute(REGISTRATION_QUERY, parameters).one_or_none()
    if registration is None:
        raise ApiError(409, "unknown_device", f"Device {device_id} is not registered")
    current_epoch, latest_sequence, last_synced_at = registration
    if current_epoch != epoch:
        raise ApiError(409, "epoch_changed", f"Epoch {epoch} ended with a restore from backup")

    now = get_current_instant()
    if now - (last_synced_at or 0) > LAST_SYNC_RESOLUTION_MS:
        session.connection().execute(LAST_SYNC_UPDATE, parameters | {"last_synced_at": now})
        # Releases the device's row before a push locks the store, which avoids a deadlock.
        session.commit()
    return SyncScope(member, device_id, latest_sequence)


CurrentSyncScope = Annotated[SyncScope, Depends(resolve_sync_scope)]
