import pytest

from tests.sync_support import (
    add_batch,
    add_customer,
    apply_changes,
    build_bill_change,
    create_id,
    pull_row,
    pull_rows,
    push_changes,
)


def test_staff_bill_reduces_stock(owner, staff):
    batch = add_batch(owner, quantity=10)

    apply_changes(staff, build_bill_change(staff, batch, quantity=3))

    assert pull_row(owner, "batches", batch["id"])["quantity"] == 7


def test_credit_bill_adds_to_dues(owner):
    customer = add_customer(owner)

    apply_changes(owner, build_bill_change(owner, add_batch(owner), credit_customer=customer))

    assert pull_row(owner, "customers", customer["id"])["duesPaise"] == 11200


def test_bill_above_stock_is_accepted(owner):
    batch = add_batch(owner, quantity=1)

    apply_changes(owner, build_bill_change(owner, batch, quantity=3))

    assert pull_row(owner, "batches", batch["id"])["quantity"] == -2


@pytest.mark.parametrize(
    ("table", "fields", "expected_detail"),
    [
        ("bills", {"totalPaise": 11300}, "totalPaise"),
        ("bills", {"subtotalPaise": 1}, "subtotalPaise"),
        ("bills", {"businessDate": "2020-01-01"}, "businessDate"),
        ("bills", {"tenders": []}, "paidPaise"),
        ("bills", {"tenders": [], "paidPaise": 0}, "customerId"),
        ("billLines", {"cgstPaise": 601}, "cgstPaise"),
        ("billLines", {"billId": create_id()}, "billLines.billId"),
        ("stockMovements", {"quantityDelta": -2}, "stockMovements"),
    ],
)
def test_inconsistent_bill_is_refused(owner, table, fields, expected_detail):
    change = build_bill_change(owner, add_batch(owner))
    change["payload"][table][0].update(fields)

    (result,) = push_changes(owner, change)

    assert (result["status"], result["httpStatus"]) == ("refused", 422)
    assert expected_detail in result["detail"]
    assert pull_rows(owner, "bills") == []


def test_credit_bill_without_dues_entry_is_refused(owner):
    change = build_bill_change(owner, add_batch(owner), credit_customer=add_customer(owner))
    del change["payload"]["duesEntries"]

    (result,) = push_changes(owner, change)

    assert "duesEntries" in result["detail"]
