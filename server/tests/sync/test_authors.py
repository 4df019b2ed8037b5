from tests.sync_support import (
    add_batch,
    apply_changes,
    build_bill_change,
    build_change,
    pull_rows,
    push_changes,
)


def test_the_owner_uploads_a_staff_bill_under_its_author(owner, staff):
    apply_changes(owner, build_bill_change(staff, add_batch(owner)))
    assert pull_rows(owner, "bills")[0]["createdBy"] == staff.user_id


def test_a_change_by_the_owner_waits_in_a_staff_session(owner, staff):
    (result,) = push_changes(staff, build_bill_change(owner, add_batch(owner)))
    assert (result["status"], result["code"]) == ("waiting", "other_author")


def test_any_member_learns_that_a_change_was_applied(owner, staff):
    change = build_bill_change(owner, add_batch(owner))
    assert push_changes(owner, change) == push_changes(staff, change)


def test_a_staff_change_gains_no_rights_from_the_owners_session(owner, staff):
    change = build_change(staff, "store.update", {"stores": [{"id": owner.store_id, "name": "X"}]})
    (result,) = push_changes(owner, change)
    assert (result["httpStatus"], result["code"]) == (403, "owner_only")


def test_a_row_cannot_claim_another_author(owner, staff):
    change = build_bill_change(staff, add_batch(owner))
    change["payload"]["bills"][0]["createdBy"] = owner.user_id
    apply_changes(staff, change)
    assert pull_rows(owner, "bills")[0]["createdBy"] == staff.user_id
