from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import Base


class AppliedChange(Base):
    """The idempotency record of one change."""

    __tablename__ = "applied_changes"

    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int]
