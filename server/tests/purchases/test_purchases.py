import pytest

from dawabahi.core.clock import get_current_instant
from tests.sync_support import (
    add_batch,
    apply_changes,
    build_change,
    build_movement,
    build_stamp,
    create_id,
    pull_row,
    push_changes,
)


@pytest.fixture
def supplier_id(owner):
    supplier = {"id": create_id(), "name": "Lotus Distributors"}
    apply_changes(owner, build_change(owner, "supplier.create", {"suppliers": [supplier]}))
    return supplier["id"]


@pytest.fixture
def batch_id(owner):
    """A batch that holds 10 units before any purchase."""
    return add_batch(owner, quantity=10)["id"]


def build_line(batch_id, pack_count, **fields):
    return {
        "batchId": batch_id,
        "packCount": pack_count,
        "freePackCount": 0,
        "unitsPerPack": 1,
        "attachedQuantity": 0,
        "ratePaise": 8000,
        "discountBasisPoints": 0,
        "gstRate": 0,
        **fields,
    }


@pytest.fixture
def build_version(owner, supplier_id, batch_id):
    """Return the function that builds one version of the same purchase."""
    stamp = build_stamp(owner)
    purchase = {
        "id": create_id(),
        "supplierId": supplier_id,
        "invoiceNo": "LD/4471",
        "invoiceDate": "2027-01-05",
        "footerDiscountPaise": 0,
        "taxablePaise": 0,
        "taxPaise": 0,
        "totalPaise": 0,
        "printedTotalPaise": None,
        "photoFileIds": [],
        **stamp,
    }

    def build_purchase_change(lines, quantity_delta, age_ms=0):
        movement = build_movement(stamp, batch_id, quantity_delta, "purchase", purchase["id"])
        payload = {"purchases": [purchase | {"lines": lines}], "stockMovements": [movement]}
        edited_at = get_current_instant() - age_ms
        return build_change(owner, "purchase.save", payload, editedAt=edited_at)

    return build_purchase_change


def get_quantity(caller, batch_id):
    return pull_row(caller, "batches", batch_id)["quantity"]


@pytest.mark.parametrize("step", [1, -1])
def test_stock_follows_the_latest_version_in_either_order(owner, batch_id, build_version, step):
    apply_changes(owner, build_version([build_line(batch_id, 10)], 10, age_ms=3000))
    edits = [
        build_version([build_line(batch_id, 8)], -2, age_ms=2000),
        build_version([build_line(batch_id, 7)], -3, age_ms=1000),
    ]

    for change in edits[::step]:
        apply_changes(owner, change)

    assert get_quantity(owner, batch_id) == 10 + 7


def test_a_purchase_cancelled_twice_is_reversed_once(owner, batch_id, build_version):
    apply_changes(owner, build_version([build_line(batch_id, 5)], 5, age_ms=1000))
    apply_changes(owner, build_version([], -5), build_version([], -5))
    assert get_quantity(owner, batch_id) == 10


def test_attached_stock_is_not_added_again(owner, batch_id, build_version):
    apply_changes(owner, build_version([build_line(batch_id, 12, attachedQuantity=10)], 2))
    assert get_quantity(owner, batch_id) == 12


def test_fractional_packs_add_whole_units(owner, batch_id, build_version):
    apply_changes(owner, build_version([build_line(batch_id, 2.7, freePackCount=0.3)], 3))
    assert get_quantity(owner, batch_id) == 13


def test_a_fraction_of_a_unit_is_refused(owner, batch_id, build_version):
    [result] = push_changes(owner, build_version([build_line(batch_id, 2.5)], 2))
    assert result["status"] == "refused"


def test_a_line_cannot_name_the_batch_of_another_store(owner, other_owner, build_version):
    line = build_line(add_batch(other_owner)["id"], 1)
    [result] = push_changes(owner, build_version([line], 1))
    assert result["status"] != "applied"


def test_a_return_takes_its_lines_out_of_stock(owner, supplier_id, batch_id):
    stamp = build_stamp(owner)
    supplier_return = {
        "id": create_id(),
        "supplierId": supplier_id,
        "number": "NM-A1-D00001",
        "lines": [{"batchId": batch_id, "quantity": 4, "amountPaise": 32000}],
        "totalPaise": 32000,
        "businessDate": "2027-01-05",
        **stamp,
    }
    movement = build_movement(stamp, batch_id, -4, "supplier_return", supplier_return["id"])
    payload = {"supplierReturns": [supplier_return], "stockMovements": [movement]}

    apply_changes(owner, build_change(owner, "supplier_return.create", payload))

    assert get_quantity(owner, batch_id) == 6


def test_staff_cannot_edit_a_supplier_by_creating_it_again(owner, staff, supplier_id):
    payload = {"suppliers": [{"id": supplier_id, "name": "Other", "openingBalancePaise": 100}]}
    push_changes(staff, build_change(staff, "supplier.create", payload))
    assert pull_row(owner, "suppliers", supplier_id)["openingBalancePaise"] == 0
