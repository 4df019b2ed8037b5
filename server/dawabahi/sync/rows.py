"""Base classes of the rows that a change carries. A row's class decides how it is written."""

from collections.abc import Iterator
from typing import Any, ClassVar, Literal
from uuid import UUID

from pydantic import ConfigDict
from sqlalchemy import Connection

from dawabahi.core.models import SyncedRecord
from dawabahi.core.schemas import ApiModel, Instant

# The default of a field that a payload may omit. Pydantic does not validate defaults, so an
# explicit null is still refused, and `exclude_unset` keeps the field out of every statement.
UNSET: Any = None

RecordKey = tuple[str, UUID]


class PayloadModel(ApiModel):
    model_config = ConfigDict(validate_by_name=False)


class Row(PayloadModel):
    record_class: ClassVar[type[SyncedRecord]]

    id: UUID

    def list_embedded_references(self) -> Iterator[RecordKey]:
        """Yield the references inside JSON columns, which no foreign key describes."""
        yield from ()

    def check_records(self, connection: Connection, store_id: UUID, author_id: UUID) -> None:
        """Raise `ChangeError` if stored records forbid this row. It runs once per row."""


class NewRow(Row):
    """Inserted once. If its id exists, the row is skipped or its change is refused."""

    on_conflict: ClassVar[Literal["skip", "refuse"]] = "skip"


class AuthoredRow(NewRow):
    created_at: Instant
    # The server stores the change's author, whatever this field holds.
    created_by: UUID


class EditRow(Row):
    """Creates the record, or changes each field that it sets unless a later edit set it."""

    is_creatable: ClassVar[bool] = True
    # Fields that keep the value with which the record was created.
    creation_fields: ClassVar[frozenset[str]] = frozenset({"created_at", "created_by"})
    # Fields that staff may set when they create the record, but not afterwards.
    owner_only_fields: ClassVar[frozenset[str]] = frozenset()


class TransitionRow(Row):
    """A one-way change of state, such as a cancellation. The first one to arrive stands."""

    # Null until the transition, then the id of its author.
    author_column: ClassVar[str]


class ReversalRow(TransitionRow):
    author_column = "reversed_by"

    reversed_at: Instant
    reversed_by: UUID
