import pytest

from dawabahi.core.clock import get_business_date, get_current_instant
from tests.support import register_device
from tests.sync_support import (
    add_customer,
    apply_changes,
    build_change,
    build_dues_entry,
    build_stamp,
    create_id,
    pull_row,
    push_changes,
)


@pytest.fixture
def customer_id(owner):
    return add_customer(owner)["id"]


def pull_dues(owner, customer_id):
    return pull_row(owner, "customers", customer_id)["duesPaise"]


def build_opening_change(caller, customer_id, amount_paise, **change_fields):
    """Set opening dues, as a device does that knows of none."""
    entry = build_dues_entry(build_stamp(caller), customer_id, amount_paise, "opening", customer_id)
    customer = {"id": customer_id, "name": "Asha Verma", "openingDuesPaise": amount_paise}
    payload = {"customers": [customer], "duesEntries": [entry]}
    return build_change(caller, "customer.save", payload, **change_fields)


def build_payment(caller, customer_id, amount_paise=5000):
    stamp = build_stamp(caller)
    payment = {
        "id": create_id(),
        "customerId": customer_id,
        "amountPaise": amount_paise,
        "mode": "cash",
        "businessDate": get_business_date(stamp["createdAt"]).isoformat(),
        **stamp,
    }
    entry = build_dues_entry(stamp, customer_id, -amount_paise, "payment", payment["id"])
    return build_change(caller, "payment.create", {"payments": [payment], "duesEntries": [entry]})


def build_reversal(caller, payment_change):
    (payment,) = payment_change["payload"]["payments"]
    stamp = build_stamp(caller)
    reversal = {"id": payment["id"], "reversedAt": stamp["createdAt"], "reversedBy": caller.user_id}
    entry = build_dues_entry(
        stamp, payment["customerId"], payment["amountPaise"], "payment_reversal", payment["id"]
    )
    return build_change(caller, "payment.reverse", {"payments": [reversal], "duesEntries": [entry]})


def test_staff_set_opening_dues_of_a_new_customer(owner, staff):
    customer_id = create_id()

    apply_changes(staff, build_opening_change(staff, customer_id, 25000))

    assert pull_dues(owner, customer_id) == 25000


def test_staff_cannot_change_opening_dues(owner, staff, customer_id):
    (result,) = push_changes(staff, build_opening_change(staff, customer_id, 25000))

    assert (result["status"], result["httpStatus"]) == ("refused", 403)
    assert pull_dues(owner, customer_id) == 0


def test_opening_entry_without_an_opening_edit_has_no_effect(owner, staff, customer_id):
    change = build_opening_change(staff, customer_id, -25000)
    del change["payload"]["customers"][0]["openingDuesPaise"]

    apply_changes(staff, change)

    assert pull_dues(owner, customer_id) == 0


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_later_of_two_offline_opening_edits_is_the_balance(owner, arrival_order):
    customer_id, now = create_id(), get_current_instant()
    apply_changes(owner, build_opening_change(owner, customer_id, 0, editedAt=now - 3000))
    devices = (owner, register_device(owner))
    changes = (
        build_opening_change(devices[0], customer_id, 10000, editedAt=now - 2000),
        build_opening_change(devices[1], customer_id, 30000, editedAt=now - 1000),
    )

    for index in arrival_order:
        push_changes(devices[index], changes[index])

    assert pull_dues(owner, customer_id) == 30000


def test_staff_payment_reduces_dues(owner, staff, customer_id):
    apply_changes(staff, build_payment(staff, customer_id, 5000))

    assert pull_dues(owner, customer_id) == -5000


def test_payment_of_zero_is_refused(owner, customer_id):
    (result,) = push_changes(owner, build_payment(owner, customer_id, 0))

    assert (result["status"], result["httpStatus"]) == ("refused", 422)


def test_reversals_from_two_devices_restore_dues_once(owner, customer_id):
    payment = build_payment(owner, customer_id)
    apply_changes(owner, payment)

    for device in (owner, register_device(owner)):
        apply_changes(device, build_reversal(device, payment))

    assert pull_dues(owner, customer_id) == 0


def test_staff_reversal_is_refused(owner, staff, customer_id):
    payment = build_payment(staff, customer_id, 5000)
    apply_changes(staff, payment)

    (result,) = push_changes(staff, build_reversal(staff, payment))

    assert (result["status"], result["httpStatus"]) == ("refused", 403)
    assert pull_dues(owner, customer_id) == -5000
