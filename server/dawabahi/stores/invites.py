from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawabahi.accounts.codes import generate_code, hash_short_code
from dawabahi.accounts.models import User
from dawabahi.core.clock import get_current_instant
from dawabahi.core.errors import ApiError
from dawabahi.mail.messages import queue_invite_mail
from dawabahi.stores.members import add_member, find_user_store
from dawabahi.stores.models import Invite, Member, Store
from dawabahi.stores.schemas import CreatedInvite, PendingInvite, StoreSummary

INVITE_DAYS = 7


def create_invite(
    session: Session, owner: Member, name: str | None, email: str | None
) -> CreatedInvite:
    code = generate_code(group_count=2)
    expires_at = get_current_instant() + INVITE_DAYS * 24 * 60 * 60_000
    invite = Invite(
        store_id=owner.store_id,
        code_hash=hash_short_code(code),
        name=name,
        email=email,
        expires_at=expires_at,
    )
    session.add(invite)
    session.flush()
    if email:
        store = session.get_one(Store, (owner.store_id, owner.store_id))
        queue_invite_mail(session, email, owner.name, store.name, code, INVITE_DAYS, expires_at)
    return CreatedInvite(id=invite.id, name=name, email=email, expires_at=expires_at, code=code)


def list_pending_invites(session: Session, store_id: UUID) -> list[PendingInvite]:
    rows = session.execute(
        select(Invite.id, Invite.name, Invite.email, Invite.expires_at)
        .filter_by(store_id=store_id, accepted_by=None)
        .where(Invite.expires_at > get_current_instant())
        .order_by(Invite.expires_at.desc())
    )
    return [PendingInvite(**row) for row in rows.mappings()]


def accept_invite(session: Session, code: str, user: User) -> StoreSummary:
    """Make `user` staff of the code's store. A current member gets the store and uses no code."""
    invite = session.scalar(
        select(Invite)
        .where(Invite.code_hash == hash_short_code(code), Invite.expires_at > get_current_instant())
        .with_for_update()
    )
    store = find_user_store(session, user.id, invite.store_id) if invite else None
    if invite and invite.accepted_by is None and store is None:
        invite.accepted_by = user.id
        add_member(session, invite.store_id, user, "staff")
        store = find_user_store(session, user.id, invite.store_id)
    if store is None:
        raise ApiError(422, "invalid_invite", "The invite code is wrong, used or expired")
    return store
