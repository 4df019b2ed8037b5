import pytest

from tests.sale_support import add_credit_sale, build_cancellation, pull_balances
from tests.support import register_device
from tests.sync_support import apply_changes, pull_row, push_changes


@pytest.fixture
def sale(owner):
    return add_credit_sale(owner)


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
