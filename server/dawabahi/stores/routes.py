from uuid import UUID

from fastapi import APIRouter, BackgroundTasks
from sqlalchemy import delete

from dawabahi.accounts.dependencies import AccessClaims, CurrentUser
from dawabahi.accounts.logins import normalize_email
from dawabahi.accounts.rate_limits import ClientAddress, count_attempt, limit_failures
from dawabahi.core.config import get_settings
from dawabahi.core.database import DatabaseSession
from dawabahi.core.errors import ApiError
from dawabahi.live.publisher import publish_access_change, publish_store_change
from dawabahi.stores import creation, devices, invites, members
from dawabahi.stores.dependencies import CurrentMember, CurrentOwner
from dawabahi.stores.models import Invite, Member
from dawabahi.stores.schemas import (
    AcceptInviteRequest,
    CreatedInvite,
    CreateInviteRequest,
    CreateStoreRequest,
    DeviceRegistration,
    RegisterDeviceRequest,
    StoreAccess,
    StoreSummary,
)

router = APIRouter(tags=["stores"])


@router.post("/stores")
def create_store(
    body: CreateStoreRequest, user: CurrentUser, session: DatabaseSession, tasks: BackgroundTasks
) -> StoreSummary:
    tasks.add_task(publish_access_change, user.id)
    return creation.create_store(session, user, body)


@router.get("/stores/{store_id}/access")
def get_store_access(
    owner: CurrentOwner, claims: AccessClaims, session: DatabaseSession
) -> StoreAccess:
    return StoreAccess(
        members=members.list_members(session, owner.store_id),
        invites=invites.list_pending_invites(session, owner.store_id),
        devices=devices.list_devices(session, owner.store_id, claims.auth_session_id),
    )


@router.post("/stores/{store_id}/invites")
def create_invite(
    body: CreateInviteRequest, owner: CurrentOwner, session: DatabaseSession, address: ClientAddress
) -> CreatedInvite:
    email = normalize_email(body.email) if body.email else None
    count_attempt(session, f"create-invite:{owner.id}", get_settings().invites_per_account)
    if email:
        count_attempt(session, f"mail:{address}", get_settings().mails_per_address)
    return invites.create_invite(session, owner, body.name, email)


@router.delete("/stores/{store_id}/invites/{invite_id}", status_code=204)
def cancel_invite(invite_id: UUID, owner: CurrentOwner, session: DatabaseSession) -> None:
    session.execute(delete(Invite).filter_by(store_id=owner.store_id, id=invite_id))


@router.post("/invites/accept")
def accept_invite(
    body: AcceptInviteRequest,
    user: CurrentUser,
    session: DatabaseSession,
    address: ClientAddress,
    tasks: BackgroundTasks,
) -> StoreSummary:
    with limit_failures(session, "invite", str(user.id), address):
        store = invites.accept_invite(session, body.code, user)
    tasks.add_task(publish_store_change, store.id)
    tasks.add_task(publish_access_change, user.id)
    return store


@router.delete("/stores/{store_id}/members/{user_id}", status_code=204)
def remove_member(
    user_id: UUID, owner: CurrentOwner, session: DatabaseSession, tasks: BackgroundTasks
) -> None:
    member = session.get(Member, (owner.store_id, user_id))
    if member is None:
        raise ApiError(404, "not_found", f"Store {owner.store_id} has no member {user_id}")
    if member.is_owner:
        raise ApiError(422, "owner_not_removable", f"User {user_id} owns the store")
    members.remove_member(session, owner.store_id, user_id)
    tasks.add_task(publish_store_change, owner.store_id)
    tasks.add_task(publish_access_change, user_id)


@router.post("/stores/{store_id}/devices")
def register_device(
    body: RegisterDeviceRequest,
    member: CurrentMember,
    claims: AccessClaims,
    session: DatabaseSession,
) -> DeviceRegistration:
    """Bind the device to the caller's session, and return the code for its document numbers."""
    return devices.register_device(session, member.store_id, claims, body)


@router.delete("/stores/{store_id}/devices/{device_id}", status_code=204)
def remove_device(
    device_id: UUID, owner: CurrentOwner, session: DatabaseSession, tasks: BackgroundTasks
) -> None:
    device = devices.remove_device(session, owner.store_id, device_id)
    tasks.add_task(publish_access_change, device.user_id)
