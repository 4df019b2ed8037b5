from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from dawabahi.stores.models import StoreCounters


def take_next_sequence(session: Session, store_id: UUID) -> int:
    """Lock the store until commit, and return the sequence number for the rows written.

    The lock makes sequence numbers become visible in order, so a pull cannot skip a row.
    """
    statement = (
        update(StoreCounters)
        .where(StoreCounters.store_id == store_id)
        .values(sequence=StoreCounters.sequence + 1)
        .returning(StoreCounters.sequence)
    )
    return session.connection().execute(statement).scalar_one()
