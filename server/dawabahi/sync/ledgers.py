"""The append-only ledgers, and the balances that are their sums."""

from collections import Counter, defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import Table, select

from dawabahi.core.clock import get_current_instant
from dawabahi.core.models import JsonObject
from dawabahi.customers.models import Customer, DuesEntry
from dawabahi.stock.models import Batch, StockMovement
from dawabahi.sync.writer import StoreWriter, match_any

# The author of a correction to a document that has no ledger row of its own.
SERVER_AUTHOR_ID = UUID(int=0)

# For each source document, the net delta that it must have on each account.
ExpectedDeltas = Mapping[UUID, Mapping[UUID, int]]


@dataclass(frozen=True)
class Ledger:
    table: Table
    account_column: str
    delta_column: str
    account_table: Table
    balance_column: str

    def append_entries(self, writer: StoreWriter, entries: list[JsonObject]) -> None:
        """Insert the entries whose id is new and add their deltas to the balances.

        Every account named is written, so that the sender downloads its true balance.
        """
        skip_counts = Counter(writer.insert_rows(self.table, entries))
        deltas = defaultdict[UUID, int](int)
        # Of the entries that share an id, only the first can have been inserted.
        for entry in reversed(entries):
            delta = entry[self.delta_column]
            if skip_counts and skip_counts[entry["id"]] > 0:
                skip_counts[entry["id"]] -= 1
                delta = 0
            deltas[entry[self.account_column]] += delta
        increments = ({"id": key, self.balance_column: delta} for key, delta in deltas.items())
        writer.update_rows(self.account_table, increments, is_increment=True)

    def create_correction(
        self, source_id: UUID, account_id: UUID, delta: int, created_at: int, created_by: UUID
    ) -> JsonObject:
        return {
            "id": uuid4(),
            "kind": "correction",
            "source_id": source_id,
            self.account_column: account_id,
            self.delta_column: delta,
            "created_at": created_at,
            "created_by": created_by,
        }

    def settle_sources(self, writer: StoreWriter, expected_deltas: ExpectedDeltas) -> None:
        """Append the corrections that bring each source's entries to `expected_deltas`."""
        differences = Counter[tuple[UUID, UUID]]()
        for source_id, deltas in expected_deltas.items():
            for account_id, delta in deltas.items():
                differences[source_id, account_id] = delta

        columns = self.table.c
        statement = (
            select(self.table)
            .where(columns.store_id == writer.store_id)
            .where(match_any(columns.source_id, expected_deltas))
            .order_by(columns.created_at)
        )
        # A correction takes the time and author of the latest entry that it corrects.
        stamps: dict[tuple[UUID, UUID], tuple[int, UUID]] = {}
        for entry in writer.connection.execute(statement).mappings():
            key = entry["source_id"], entry[self.account_column]
            differences[key] -= entry[self.delta_column]
            stamps[key] = entry["created_at"], entry["created_by"]

        server_stamp = get_current_instant(), SERVER_AUTHOR_ID
        corrections = [
            self.create_correction(*key, difference, *stamps.get(key, server_stamp))
            for key, difference in differences.items()
            if difference != 0
        ]
        self.append_entries(writer, corrections)


STOCK_LEDGER = Ledger(
    StockMovement.__table__, "batch_id", "quantity_delta", Batch.__table__, "quantity"
)
DUES_LEDGER = Ledger(
    DuesEntry.__table__, "customer_id", "amount_paise", Customer.__table__, "dues_paise"
)
LEDGERS_BY_TABLE = {ledger.table: ledger for ledger in (STOCK_LEDGER, DUES_LEDGER)}
