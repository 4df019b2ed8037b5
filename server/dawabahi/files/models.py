from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import Authored, Base


class StoredFile(Authored, Base):
    """A logo or a bill photo. Its content never changes."""

    __tablename__ = "files"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("store_counters.store_id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    mime_type: Mapped[str]
    content: Mapped[bytes]
