from sqlalchemy.orm import Mapped

from dawabahi.core.models import Editable, SyncedRecord, create_sync_constraints


class Doctor(Editable, SyncedRecord):
    __tablename__ = "doctors"
    __table_args__ = create_sync_constraints()

    name: Mapped[str]
    specialty: Mapped[str | None]
    clinic: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[str | None]
    archived_at: Mapped[int | None]
