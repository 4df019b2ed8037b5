from tests.sync_support import (
    apply_changes,
    build_change,
    build_dues_entry,
    build_movement,
    build_stamp,
    create_id,
    pull_row,
    push_changes,
)


def build_stock_payload(caller, quantity=30):
    stamp = build_stamp(caller)
    medicine = {
        "id": create_id(),
        "name": "Amlorin 5 Tablet",
        "unitsPerPack": 15,
        "packUnit": "strip",
        "looseUnit": "tablet",
        "schedule": "none",
        "hasExpiry": True,
    }
    batch = {
        "id": create_id(),
        "medicineId": medicine["id"],
        "batchNo": "AM2611",
        "expiry": "2028-03-31",
        "mrpPaise": 2545,
        "purchaseRatePaise": None,
        "unitsPerPack": 15,
        "createdAt": stamp["createdAt"],
    }
    movement = build_movement(stamp, batch["id"], quantity, "entry", batch["id"])
    return {
        "medicines": [medicine],
        "batches": [batch],
        "stockMovements": [movement | {"id": batch["id"]}],
    }


def build_customer_payload(caller, customer_id, dues_paise):
    customer = {
        "id": customer_id,
        "name": "Asha Verma",
        "defaultDiscountBasisPoints": 0,
        "openingDuesPaise": dues_paise,
    }
    entry = build_dues_entry(build_stamp(caller), customer_id, dues_paise, "opening", customer_id)
    entries = [entry | {"id": customer_id}] if dues_paise else []
    return {"customers": [customer], "duesEntries": entries}


def test_stock_that_is_imported_twice_counts_once(owner):
    payload = build_stock_payload(owner)

    for _ in range(2):
        apply_changes(owner, build_change(owner, "import.stock", payload))

    assert pull_row(owner, "batches", payload["batches"][0]["id"])["quantity"] == 30


def test_a_second_import_keeps_an_edit_of_the_medicine(owner):
    payload = build_stock_payload(owner)
    medicine_id = payload["medicines"][0]["id"]
    edit = {"medicines": [{"id": medicine_id, "name": "Amlorin 5"}]}
    apply_changes(owner, build_change(owner, "import.stock", payload))
    apply_changes(owner, build_change(owner, "medicine.save", edit))

    apply_changes(owner, build_change(owner, "import.stock", payload))

    assert pull_row(owner, "medicines", medicine_id)["name"] == "Amlorin 5"


def test_a_movement_with_its_own_id_is_refused(owner):
    payload = build_stock_payload(owner)
    payload["stockMovements"][0]["id"] = create_id()

    [result] = push_changes(owner, build_change(owner, "import.stock", payload))

    assert (result["status"], result["code"]) == ("refused", "invalid_change")


def test_negative_opening_stock_is_refused(owner):
    change = build_change(owner, "import.stock", build_stock_payload(owner, quantity=-3))

    [result] = push_changes(owner, change)

    assert (result["status"], result["code"]) == ("refused", "invalid_change")


def test_opening_dues_that_are_imported_twice_count_once(owner):
    customer_id = create_id()
    payload = build_customer_payload(owner, customer_id, 30000)

    for _ in range(2):
        apply_changes(owner, build_change(owner, "import.customers", payload))

    assert pull_row(owner, "customers", customer_id)["duesPaise"] == 30000


def test_the_first_import_of_a_customer_sets_the_opening_dues(owner):
    customer_id = create_id()

    for dues_paise in (0, 30000):
        payload = build_customer_payload(owner, customer_id, dues_paise)
        apply_changes(owner, build_change(owner, "import.customers", payload))

    assert pull_row(owner, "customers", customer_id)["duesPaise"] == 0
