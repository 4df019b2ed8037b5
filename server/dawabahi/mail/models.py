from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import Base


class OutboxMail(Base):
    """A mail that waits for the worker. The row is deleted once it is sent or has expired."""

    __tablename__ = "outbox_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[int] = mapped_column(default=0, index=True)
    # When the code in `body` stops working.
    expires_at: Mapped[int]
