from dawabahi.core.clock import get_current_instant
from tests.sync_support import (
    add_batch,
    apply_changes,
    build_change,
    build_stamp,
    create_id,
    pull_row,
    push_changes,
)

LINE = {"medicineId": None, "name": "Knee Cap", "packCount": 2}


def build_order(line):
    return {"id": create_id(), "status": "draft", "lines": [line], "createdAt": 1}


def build_order_change(caller, order, age_ms=0):
    edited_at = get_current_instant() - age_ms
    return build_change(caller, "order.save", {"orders": [order]}, editedAt=edited_at)


def test_a_change_of_status_keeps_the_lines(owner):
    order = build_order(LINE)
    apply_changes(owner, build_order_change(owner, order, age_ms=1000))

    apply_changes(owner, build_order_change(owner, {"id": order["id"], "status": "sent"}))

    row = pull_row(owner, "orders", order["id"])
    assert (row["status"], row["lines"]) == ("sent", [LINE])


def test_a_line_of_no_packs_is_refused(owner):
    [result] = push_changes(owner, build_order_change(owner, build_order(LINE | {"packCount": 0})))
    assert result["status"] == "refused"


def test_a_line_cannot_name_the_medicine_of_another_store(owner, other_owner):
    line = LINE | {"medicineId": add_batch(other_owner)["medicineId"]}
    [result] = push_changes(owner, build_order_change(owner, build_order(line)))
    assert result["status"] != "applied"


def test_a_shortage_from_staff_reaches_the_owner(owner, staff):
    shortage = {"id": create_id(), "name": "Knee Cap", **build_stamp(staff)}
    apply_changes(staff, build_change(staff, "shortage.save", {"shortages": [shortage]}))
    assert pull_row(owner, "shortages", shortage["id"])["resolvedAt"] is None
