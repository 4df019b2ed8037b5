from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawabahi.accounts.models import User
from dawabahi.core.errors import ApiError
from dawabahi.stores.invoice_prefix import choose_invoice_prefix
from dawabahi.stores.members import add_member, find_user_store
from dawabahi.stores.models import PrefixClaim, Store, StoreCounters
from dawabahi.stores.prefix_claims import claim_invoice_prefixes
from dawabahi.stores.schemas import CreateStoreRequest, StoreSummary
from dawabahi.stores.sequence import take_next_sequence


def lock_invoice_prefixes(session: Session, gstin: str) -> set[str]:
    """Return the prefixes claimed under `gstin`. Other callers wait until this session commits."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(gstin))))
    return set(session.scalars(select(PrefixClaim.invoice_prefix).filter_by(gstin=gstin)))


def create_store(session: Session, owner: User, request: CreateStoreRequest) -> StoreSummary:
    """Create the store, or return it if `owner` has already created `request.id`."""
    is_new = session.scalar(
        insert(StoreCounters)
        .values(store_id=request.id)
        .on_conflict_do_nothing()
        .returning(StoreCounters.store_id)
    )
    if is_new:
        taken_prefixes = lock_invoice_prefixes(session, request.gstin)
        store = Store(
            **dict(request),
            store_id=request.id,
            sequence=take_next_sequence(session, request.id),
            invoice_prefix=choose_invoice_prefix(request.name, taken_prefixes),
        )
        session.add(store)
        session.flush()
        claim_invoice_prefixes(session.connection(), [request.id])
        add_member(session, request.id, owner, "owner")

    summary = find_user_store(session, owner.id, request.id)
    if summary is None or summary.role != "owner":
        raise ApiError(409, "store_id_taken", f"Another user owns store {request.id}")
    return summary
