"""Base classes of the tables."""

from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, MetaData, Table, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

JsonObject = dict[str, Any]


class Base(DeclarativeBase):
    __table__: ClassVar[Table]

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        int: BigInteger,
        str: Text,
        JsonObject: JSONB,
        list[JsonObject]: JSONB,
        list[str]: JSONB,
    }


class SyncedRecord(Base):
    """A row of one store that devices download. Its keys begin with `store_id`."""

    __abstract__ = True

    store_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-3)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    # The store's sequence number at the last write to the row.
    sequence: Mapped[int] = mapped_column(sort_order=-1)


class Editable:
    """Marks a table whose rows follow last write wins."""

    # The version of the change that created the row.
    edited_at: Mapped[int] = mapped_column(server_default="0")
    edit_change_id: Mapped[UUID | None]
    # For each column edited since then, `[edited_at, change_id]` of its winning edit.
    field_versions: Mapped[JsonObject | None]


class Authored:
    created_at: Mapped[int]
    created_by: Mapped[UUID]


def create_store_index(
    column_name: str, where: str | None = None, name: str | None = None
) -> Index:
    """Return a partial index, by default of the rows whose `column_name` is not null.

    Only a query that compares that column can then use it. Without current statistics, PostgreSQL
    would otherwise also choose it to find one id, and read every row of the store.
    """
    predicate = text(where or f"{column_name} IS NOT NULL")
    return Index(name, "store_id", column_name, postgresql_where=predicate)


def create_sync_constraints(**table_name_by_column: str) -> tuple[Any, ...]:
    """Return the index that a pull pages by, and a same-store foreign key for each argument."""
    foreign_keys = [
        ForeignKeyConstraint(["store_id", column], [f"{table}.store_id", f"{table}.id"])
        for column, table in table_name_by_column.items()
    ]
    return (create_store_index("sequence"), *foreign_keys)
