from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from dawabahi.stores.models import StoreCounters

NEXT_SEQUENCE_UPDATE = (
    update(StoreCounters)
    .where(StoreCounters.store_id == bindparam("locked_store_id"))
    .values(sequence=StoreCounters.sequence + 1)
    .returning(StoreCounters.sequence)
)


def take_next_sequence(session: Session, store_id: UUID) -> int:
    """Lock the store until commit, and return the sequence number for the rows written.

    The lock makes sequence numbers become visible in order, so a pull cannot skip a row.
    """
    parameters = {"locked_store_id": store_id}
    sequence: int = session.connection().execute(NEXT_SEQUENCE_UPDATE, parameters).scalar_one()
    return sequence
