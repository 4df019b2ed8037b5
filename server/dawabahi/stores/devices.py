from string import ascii_uppercase
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawabahi.accounts.auth_sessions import revoke_auth_session
from dawabahi.accounts.tokens import TokenClaims
from dawabahi.core.clock import get_current_instant
from dawabahi.core.errors import ApiError
from dawabahi.stores.models import Device, Member, StoreCounters
from dawabahi.stores.schemas import DeviceRegistration, DeviceSummary, RegisterDeviceRequest

# A1 to Z9, then AA to ZZ.
DEVICE_CODES = [
    first + second
    for second_characters in ("123456789", ascii_uppercase)
    for first in ascii_uppercase
    for second in second_characters
]


def assign_device_code(session: Session, counters: StoreCounters, old_code: str | None) -> str:
    """Return `old_code` if a restore lost its row and it is free, or else the next new code."""
    held_codes = set(session.scalars(select(Device.code).filter_by(store_id=counters.store_id)))
    if old_code and old_code not in held_codes:
        return old_code
    for code in DEVICE_CODES[counters.issued_device_code_count :]:
        counters.issued_device_code_count += 1
        if code not in held_codes:
            return code
    raise ApiError(409, "no_device_codes", f"All {len(DEVICE_CODES)} device codes are issued")


def register_device(
    session: Session, store_id: UUID, claims: TokenClaims, request: RegisterDeviceRequest
) -> DeviceRegistration:
    counters = session.get_one(StoreCounters, store_id, with_for_update=True)
    device = session.get(Device, (store_id, request.id))
    if device is None:
        code = assign_device_code(session, counters, request.code)
        device = Device(store_id=store_id, id=request.id, code=code)
        session.add(device)
    device.name = request.name
    device.user_id = claims.user_id
    device.auth_session_id = claims.auth_session_id
    device.removed_at = None
    return DeviceRegistration(
        code=device.code,
        epoch=counters.sync_epoch,
        sequence=counters.sequence,
        server_time=get_current_instant(),
    )


def list_devices(session: Session, store_id: UUID, auth_session_id: UUID) -> list[DeviceSummary]:
    rows = session.execute(
        select(
            Device.id,
            Device.code,
            Device.name,
            Device.last_synced_at,
            Member.name.label("user_name"),
            (Device.auth_session_id == auth_session_id).label("is_current"),
        )
        .outerjoin(Member, (Member.store_id == Device.store_id) & (Member.id == Device.user_id))
        .where(Device.store_id == store_id, Device.removed_at.is_(None))
        .order_by(Device.code)
    )
    return [DeviceSummary(**row) for row in rows.mappings()]


def remove_device(session: Session, store_id: UUID, device_id: UUID) -> Device:
    """Sign the device out. Its row stays, so that its code is never issued again."""
    device = session.get(Device, (store_id, device_id), with_for_update=True)
    if device is None:
        raise ApiError(404, "not_found", f"Store {store_id} has no device {device_id}")
    device.removed_at = get_current_instant()
    revoke_auth_session(session, device.auth_session_id)
    return device
