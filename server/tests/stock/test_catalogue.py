from tests.sync_support import (
    add_batch,
    apply_changes,
    build_change,
    build_stamp,
    create_id,
    pull_row,
    pull_rows,
    push_changes,
)


def build_batch_edit(caller, batch, **fields):
    return build_change(caller, "batch.update", {"batches": [{"id": batch["id"], **fields}]})


def build_bulk_update(caller, medicines):
    return build_change(caller, "medicine.bulk_update", {"medicines": medicines})


def test_an_entry_gives_its_batch_the_quantity(staff):
    batch = add_batch(staff, quantity=25)
    assert pull_row(staff, "batches", batch["id"])["quantity"] == 25


def test_a_batch_edit_cannot_set_the_quantity(owner):
    batch = add_batch(owner)
    push_changes(owner, build_batch_edit(owner, batch, quantity=99))
    assert pull_row(owner, "batches", batch["id"])["quantity"] == 10


def test_a_batch_keeps_its_pack_size(owner):
    batch = add_batch(owner)
    push_changes(owner, build_batch_edit(owner, batch, unitsPerPack=15))
    assert pull_row(owner, "batches", batch["id"])["unitsPerPack"] == 1


def test_a_price_change_names_its_author(staff):
    batch = add_batch(staff)
    change = build_batch_edit(staff, batch, mrpPaise=12000)
    prices = {"previousMrpPaise": 11200, "mrpPaise": 12000}
    row = {"id": create_id(), "batchId": batch["id"], **prices, **build_stamp(staff)}
    change["payload"]["priceChanges"] = [row]
    apply_changes(staff, change)
    assert [row["createdBy"] for row in pull_rows(staff, "priceChanges")] == [staff.user_id]


def test_a_bulk_update_leaves_other_fields_alone(owner):
    medicine_id = add_batch(owner)["medicineId"]
    apply_changes(owner, build_bulk_update(owner, [{"id": medicine_id, "schedule": "H1"}]))
    medicine = pull_row(owner, "medicines", medicine_id)
    assert (medicine["schedule"], medicine["gstRate"]) == ("H1", 12)


def test_staff_cannot_update_in_bulk(staff):
    medicine_id = add_batch(staff)["medicineId"]
    (result,) = push_changes(staff, build_bulk_update(staff, [{"id": medicine_id, "gstRate": 5}]))
    assert result["code"] == "owner_only"


def test_a_bulk_update_of_more_than_500_rows_is_refused(owner):
    medicines = [{"id": create_id(), "name": "Item"} for _ in range(501)]
    (result,) = push_changes(owner, build_bulk_update(owner, medicines))
    assert result["code"] == "invalid_change"


def test_a_batch_of_another_store_cannot_be_edited(owner, other_owner):
    batch = add_batch(owner)
    push_changes(other_owner, build_batch_edit(other_owner, batch, mrpPaise=1))
    assert pull_row(owner, "batches", batch["id"])["mrpPaise"] == 11200
