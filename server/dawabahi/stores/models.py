from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import Base, Editable, SyncedRecord, create_sync_constraints


class Store(Editable, SyncedRecord):
    """The profile that devices download. `id` equals `store_id`."""

    __tablename__ = "stores"
    __table_args__ = create_sync_constraints()

    name: Mapped[str]
    gstin: Mapped[str]
    drug_licence: Mapped[str]
    state_code: Mapped[str]
    address: Mapped[str]
    phone: Mapped[str | None]
    upi_id: Mapped[str | None]
    logo_file_id: Mapped[UUID | None]
    invoice_prefix: Mapped[str]
    gst_scheme: Mapped[str] = mapped_column(server_default="regular")
    template_no: Mapped[int] = mapped_column(server_default="1")
    font: Mapped[str] = mapped_column(server_default="mukta")
    footer_text: Mapped[str | None]
    expiry_alert_days: Mapped[int] = mapped_column(server_default="90")
    staff_discount_limit_basis_points: Mapped[int | None]


class PrefixClaim(Base):
    """A prefix that a store has used under a GSTIN. It is never released: its bills remain."""

    __tablename__ = "prefix_claims"

    gstin: Mapped[str] = mapped_column(primary_key=True)
    invoice_prefix: Mapped[str] = mapped_column(primary_key=True)
    # The id of the store.
    holder_id: Mapped[UUID]


class StoreCounters(Base):
    """The row that every write to a store locks. Devices do not download it."""

    __tablename__ = "store_counters"

    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(default=0)
    # Replaced after a restore from backup, which makes devices resend and download again.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    issued_device_code_count: Mapped[int] = mapped_column(default=0)


class Member(SyncedRecord):
    """A user's membership of a store. `id` is the user's id."""

    __tablename__ = "members"
    __table_args__ = (*create_sync_constraints(), Index(None, "id"))

    name: Mapped[str]
    role: Mapped[str]
    removed_at: Mapped[int | None]

    @property
    def is_owner(self) -> bool:
        return self.role == "owner"


class Device(Base):
    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("store_id", "code"),)

    store_id: Mapped[UUID] = mapped_column(ForeignKey("store_counters.store_id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    code: Mapped[str]
    name: Mapped[str]
    # The latest sign-in on the device.
    user_id: Mapped[UUID]
    auth_session_id: Mapped[UUID]
    last_synced_at: Mapped[int | None]
    removed_at: Mapped[int | None]


class Invite(Base):
    __tablename__ = "invites"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("store_counters.store_id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code_hash: Mapped[str] = mapped_column(index=True)
    name: Mapped[str | None]
    email: Mapped[str | None]
    expires_at: Mapped[int]
    accepted_by: Mapped[UUID | None]
