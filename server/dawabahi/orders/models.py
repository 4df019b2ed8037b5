from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dawabahi.core.models import (
    Authored,
    Editable,
    JsonObject,
    SyncedRecord,
    create_sync_constraints,
)


class Order(Editable, SyncedRecord):
    __tablename__ = "orders"
    __table_args__ = create_sync_constraints(supplier_id="suppliers", purchase_id="purchases")

    supplier_id: Mapped[UUID | None]
    status: Mapped[str] = mapped_column(server_default="draft")
    lines: Mapped[list[JsonObject]]
    purchase_id: Mapped[UUID | None]
    created_at: Mapped[int]
    sent_at: Mapped[int | None]


class Shortage(Authored, Editable, SyncedRecord):
    __tablename__ = "shortages"
    __table_args__ = create_sync_constraints(medicine_id="medicines")

    name: Mapped[str]
    medicine_id: Mapped[UUID | None]
    resolved_at: Mapped[int | None]
