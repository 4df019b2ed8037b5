from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import TYPE_CHECKING
from uuid import UUID

from dawabahi.sync.rows import PayloadModel, Row

if TYPE_CHECKING:
    from dawabahi.sync.writer import StoreWriter

# Appends the corrections that make the ledgers agree with the documents of the given ids.
SettleFunction = Callable[["StoreWriter", set[UUID]], None]


class Payload(PayloadModel):
    """The rows of one change. Each field is a list of rows, named after their table."""

    def list_rows(self) -> Iterator[Row]:
        for rows in self.__dict__.values():
            yield from rows

    def get_source_ids(self) -> set[UUID]:
        """Return the ids of the documents that this change's ledger rows may name as source."""
        return set()


@dataclass(frozen=True)
class ChangeType:
    name: str
    payload_class: type[Payload]
    is_owner_only: bool = False
    settle: SettleFunction | None = None
