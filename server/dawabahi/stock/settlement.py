from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select

from dawabahi.core.models import JsonObject
from dawabahi.stock.models import Batch, StockAdjustment, StockMovement
from dawabahi.sync.ledgers import STOCK_LEDGER
from dawabahi.sync.writer import StoreWriter, match_any


def _select_affected_counts() -> Select[UUID, UUID, int, int, UUID]:
    """Select the counts dated at or after a movement that this push wrote to their batch."""
    new_movements = (
        select(StockMovement.batch_id, StockMovement.created_at)
        .where(StockMovement.store_id == bindparam("store_id"))
        .where(StockMovement.sequence == bindparam("sequence"))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    return (
        select(
            StockAdjustment.id,
            StockAdjustment.batch_id,
            StockAdjustment.quantity,
            StockAdjustment.created_at,
            StockAdjustment.created_by,
        )
        .where(
            StockAdjustment.store_id == bindparam("store_id"),
            # Rendered inline, so that the partial index applies to a prepared statement.
            StockAdjustment.kind == bindparam("kind", "count", literal_execute=True),
            exists().where(
                new_movements.c.batch_id == StockAdjustment.batch_id,
                new_movements.c.created_at <= StockAdjustment.created_at,
            ),
        )
        .order_by(StockAdjustment.created_at, StockAdjustment.id)
    )


AFFECTED_COUNTS_QUERY = _select_affected_counts()


def settle_counts(writer: StoreWriter) -> None:
    """Make each count stand: the movements dated up to it must sum to the counted quantity."""
    parameters = {"store_id": writer.store_id, "sequence": writer.sequence}
    counts = writer.connection.execute(AFFECTED_COUNTS_QUERY, parameters).all()
    if not counts:
        return

    statement = select(
        StockMovement.batch_id, StockMovement.created_at, StockMovement.quantity_delta
    ).where(
        StockMovement.store_id == writer.store_id,
        match_any(StockMovement.batch_id, {count.batch_id for count in counts}),
    )
    movements_by_batch: dict[UUID, list[tuple[int, int]]] = defaultdict(list)
    for batch_id, created_at, delta in writer.connection.execute(statement):
        movements_by_batch[batch_id].append((created_at, delta))

    corrections: list[JsonObject] = []
    for count_id, batch_id, counted_quantity, counted_at, counted_by in counts:
        movements = movements_by_batch[batch_id]
        balance = sum(delta for created_at, delta in movements if created_at <= counted_at)
        if difference := counted_quantity - balance:
            movements.append((counted_at, difference))
            corrections.append(
                STOCK_LEDGER.create_correction(
                    count_id, batch_id, difference, counted_at, counted_by
                )
            )
    STOCK_LEDGER.append_entries(writer, corrections)


def settle_repacks(writer: StoreWriter, adjustment_ids: set[UUID]) -> None:
    """Reverse each of `adjustment_ids` that repacks stock which another repack already moved.

    Two offline devices that correct the same pack size would otherwise double the stock.
    """
    is_repack = (StockAdjustment.store_id == writer.store_id) & (StockAdjustment.kind == "repack")
    statement = (
        select(
            StockAdjustment.id, StockAdjustment.batch_id, StockAdjustment.quantity, Batch.quantity
        )
        .join(Batch, (Batch.store_id == writer.store_id) & (Batch.id == StockAdjustment.batch_id))
        .where(is_repack, match_any(StockAdjustment.id, adjustment_ids), Batch.quantity < 0)
        .order_by(StockAdjustment.created_at.desc())
    )
    overdrawing_repacks = writer.connection.execute(statement).all()
    if not overdrawing_repacks:
        return

    balances = {batch_id: balance for _, batch_id, _, balance in overdrawing_repacks}
    repack_counts = Counter(
        writer.connection.scalars(
            select(StockAdjustment.batch_id).where(
                is_repack, match_any(StockAdjustment.batch_id, balances)
            )
        )
    )
    reversed_ids = []
    for repack_id, batch_id, quantity, _ in overdrawing_repacks:
        # A small shortfall comes from an offline sale; a repeated repack overdraws by its size.
        if repack_counts[batch_id] > 1 and abs(balances[batch_id] + quantity) < -balances[batch_id]:
            reversed_ids.append(repack_id)
            repack_counts[batch_id] -= 1
            balances[batch_id] += quantity
    STOCK_LEDGER.settle_sources(writer, {repack_id: {} for repack_id in reversed_ids})
