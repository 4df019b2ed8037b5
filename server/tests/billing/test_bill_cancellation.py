import pytest

from tests.support import register_device
from tests.sync_support import (
    add_batch,
    add_customer,
    apply_changes,
    build_bill_change,
    build_change,
    build_dues_entry,
    build_movement,
    build_stamp,
    pull_row,
    push_changes,
)


@pytest.fixture
def sale(owner):
    """The payload of a credit bill for 3 of a batch of 10."""
    change = build_bill_change(owner, add_batch(owner, 10), 3, add_customer(owner))
    apply_changes(owner, change)
    return change["payload"]


def build_cancellation(caller, sale, reason=None):
    (bill,), (line,) = sale["bills"], sale["billLines"]
    stamp = build_stamp(caller)
    source = ("cancellation", bill["id"])
    cancellation = {
        "id": bill["id"],
        "status": "cancelled",
        "cancelledAt": stamp["createdAt"],
        "cancelledBy": caller.user_id,
        "cancelReason": reason,
        "cancelRefundPaise": 0,
    }
    payload = {
        "bills": [cancellation],
        "stockMovements": [build_movement(stamp, line["batchId"], line["quantity"], *source)],
        "duesEntries": [build_dues_entry(stamp, bill["customerId"], -bill["totalPaise"], *source)],
    }
    return build_change(caller, "bill.cancel", payload)


def pull_balances(owner, sale):
    batch = pull_row(owner, "batches", sale["billLines"][0]["batchId"])
    customer = pull_row(owner, "customers", sale["bills"][0]["customerId"])
    return batch["quantity"], customer["duesPaise"]


def test_cancellation_restores_stock_and_dues(owner, sale):
    apply_changes(owner, build_cancellation(owner, sale))

    assert pull_balances(owner, sale) == (10, 0)


def test_cancellations_from_two_devices_reverse_the_bill_once(owner, sale):
    for device in (owner, register_device(owner)):
        apply_changes(device, build_cancellation(device, sale))

    assert pull_balances(owner, sale) == (10, 0)


def test_first_cancellation_keeps_its_reason(owner, sale):
    apply_changes(owner, build_cancellation(owner, sale, "Wrong item"))
    apply_changes(owner, build_cancellation(owner, sale, "Duplicate"))

    assert pull_row(owner, "bills", sale["bills"][0]["id"])["cancelReason"] == "Wrong item"


def test_staff_cancellation_is_refused(owner, staff, sale):
    (result,) = push_changes(staff, build_cancellation(staff, sale))

    assert (result["status"], result["httpStatus"]) == ("refused", 403)
    assert pull_balances(owner, sale) == (7, 33600)
