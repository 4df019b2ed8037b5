import pytest

from tests.sync_support import (
    add_batch,
    apply_changes,
    build_bill_change,
    build_change,
    build_movement,
    build_stamp,
    create_id,
    pull_row,
    pull_rows,
    push_changes,
)

OPENING_TIME = 1_790_000_000_000


def build_adjustment(caller, batch, kind, quantity, quantity_delta, minute=0):
    stamp = build_stamp(caller, OPENING_TIME + minute * 60_000)
    adjustment = {"id": create_id(), "batchId": batch["id"], "kind": kind, "quantity": quantity}
    movement = build_movement(stamp, batch["id"], quantity_delta, kind, adjustment["id"])
    payload = {"stockAdjustments": [adjustment | stamp], "stockMovements": [movement]}
    return build_change(caller, "stock.adjust", payload)


def build_sale(caller, batch, quantity, minute):
    return build_bill_change(caller, batch, quantity, created_at=OPENING_TIME + minute * 60_000)


def get_quantity(caller, batch):
    return pull_row(caller, "batches", batch["id"])["quantity"]


@pytest.fixture
def batch(owner):
    return add_batch(owner, quantity=1000, created_at=OPENING_TIME)


@pytest.mark.parametrize("is_count_first", [True, False])
def test_a_count_stands_against_an_earlier_offline_sale(owner, staff, batch, is_count_first):
    pushes = [
        (staff, build_sale(staff, batch, 100, minute=1)),
        (owner, build_adjustment(owner, batch, "count", 900, -100, minute=2)),
    ]
    for caller, change in reversed(pushes) if is_count_first else pushes:
        apply_changes(caller, change)
    assert get_quantity(owner, batch) == 900


def test_a_count_without_a_delta_stands_too(owner, staff, batch):
    apply_changes(owner, build_adjustment(owner, batch, "count", 1000, 0, minute=2))
    apply_changes(staff, build_sale(staff, batch, 100, minute=1))
    assert get_quantity(owner, batch) == 1000


def test_a_sale_after_a_count_reduces_it(owner, staff, batch):
    apply_changes(staff, build_sale(staff, batch, 100, minute=3))
    apply_changes(owner, build_adjustment(owner, batch, "count", 900, -100, minute=2))
    assert get_quantity(owner, batch) == 800


def test_the_later_of_two_counts_stands(owner, staff, batch):
    apply_changes(owner, build_adjustment(owner, batch, "count", 950, -50, minute=2))
    apply_changes(staff, build_adjustment(staff, batch, "count", 900, -100, minute=1))
    assert get_quantity(owner, batch) == 950


def test_the_movements_still_sum_to_the_quantity_after_a_correction(owner, staff, batch):
    apply_changes(owner, build_adjustment(owner, batch, "count", 900, -100, minute=2))
    apply_changes(staff, build_sale(staff, batch, 100, minute=1))
    assert sum(row["quantityDelta"] for row in pull_rows(owner, "stockMovements")) == 900


def test_staff_can_write_stock_off(staff, batch):
    apply_changes(staff, build_adjustment(staff, batch, "write_off", 30, -30, minute=1))
    assert get_quantity(staff, batch) == 970


def repack_batch(caller, batch, minute):
    """Move all 1,000 units into packs of 10, and return the new batch row."""
    target = batch | {"id": create_id(), "unitsPerPack": 10}
    change = build_adjustment(caller, batch, "repack", 1000, -1000, minute)
    payload = change["payload"]
    payload["batches"] = [target]
    payload["stockAdjustments"][0]["targetBatchId"] = target["id"]
    target_fields = {"id": create_id(), "batchId": target["id"], "quantityDelta": 10000}
    payload["stockMovements"].append(payload["stockMovements"][0] | target_fields)
    apply_changes(caller, change)
    return target


def test_a_repack_moves_the_stock_to_its_target(owner, batch):
    target = repack_batch(owner, batch, minute=1)
    assert (get_quantity(owner, batch), get_quantity(owner, target)) == (0, 10000)


def test_a_repack_on_two_offline_devices_moves_the_stock_once(owner, staff, batch):
    targets = [repack_batch(owner, batch, minute=2), repack_batch(staff, batch, minute=1)]
    assert [get_quantity(owner, row) for row in [batch, *targets]] == [0, 10000, 0]


def test_a_repack_stands_after_an_offline_sale(owner, staff, batch):
    apply_changes(staff, build_sale(staff, batch, 900, minute=1))
    target = repack_batch(owner, batch, minute=2)
    assert get_quantity(owner, target) == 10000


@pytest.mark.parametrize(
    "movement_fields",
    [{"quantityDelta": 30}, {"kind": "sale"}, {"createdAt": 1}, {"batchId": create_id()}],
    ids=lambda fields: next(iter(fields)),
)
def test_a_movement_that_differs_from_its_adjustment_is_refused(owner, batch, movement_fields):
    change = build_adjustment(owner, batch, "write_off", 30, -30)
    change["payload"]["stockMovements"][0] |= movement_fields
    (result,) = push_changes(owner, change)
    assert result["code"] == "invalid_change"
    assert get_quantity(owner, batch) == 1000
