from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from dawabahi.accounts.models import User
from dawabahi.core.clock import get_current_instant
from dawabahi.stores.models import Invite, Member, Store
from dawabahi.stores.schemas import MemberSummary, Role, StoreSummary
from dawabahi.stores.sequence import take_next_sequence


def list_user_stores(session: Session, user_id: UUID) -> list[StoreSummary]:
    rows = session.execute(
        select(Store.id, Store.name, Member.role)
        .join(Member, Member.store_id == Store.store_id)
        .where(Member.id == user_id, Member.removed_at.is_(None))
        .order_by(Store.name, Store.id)
    )
    return [StoreSummary(**row) for row in rows.mappings()]


def find_user_store(session: Session, user_id: UUID, store_id: UUID) -> StoreSummary | None:
    stores = list_user_stores(session, user_id)
    return next((store for store in stores if store.id == store_id), None)


def list_members(session: Session, store_id: UUID) -> list[MemberSummary]:
    rows = session.execute(
        select(Member.id, Member.name, Member.role, User.phone, User.email)
        .join(User, User.id == Member.id)
        .where(Member.store_id == store_id, Member.removed_at.is_(None))
        .order_by(Member.role, Member.name)
    )
    return [MemberSummary(**row) for row in rows.mappings()]


def add_member(session: Session, store_id: UUID, user: User, role: Role) -> None:
    """Add `user` to the store, or restore their removed membership."""
    sequence = take_next_sequence(session, store_id)
    session.merge(
        Member(
            store_id=store_id,
            id=user.id,
            sequence=sequence,
            name=user.name,
            role=role,
            removed_at=None,
        )
    )


def remove_member(session: Session, store_id: UUID, user_id: UUID) -> None:
    """End the membership. The row stays, because documents name their author."""
    sequence = take_next_sequence(session, store_id)
    session.execute(
        update(Member)
        .filter_by(store_id=store_id, id=user_id, removed_at=None)
        .values(sequence=sequence, removed_at=get_current_instant())
    )


def close_store(session: Session, store_id: UUID) -> None:
    """End all access to a store that no longer has an owner to manage it. Its records stay."""
    session.execute(delete(Invite).where(Invite.store_id == store_id))
    for member in list_members(session, store_id):
        remove_member(session, store_id, member.id)
