from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str]
    recovery_code_hash: Mapped[str | None]
    reset_code_hash: Mapped[str | None]
    reset_code_expires_at: Mapped[int | None]


class AuthSession(Base):
    """One sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The generations of the newest refresh token and of the one that was exchanged for it.
    generation: Mapped[int] = mapped_column(default=0)
    exchanged_generation: Mapped[int | None]
    refreshed_at: Mapped[int]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    window_ends_at: Mapped[int] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
