from tests.sync_support import (
    apply_changes,
    build_change,
    build_stamp,
    create_id,
    pull_row,
    push_changes,
)


def build_closing_change(caller, closing_id, counted_cash_paise):
    closing = {
        "id": closing_id,
        "businessDate": "2027-01-11",
        "openingCashPaise": 0,
        "expectedCashPaise": 5000,
        "countedCashPaise": counted_cash_paise,
        **build_stamp(caller),
    }
    return build_change(caller, "day_closing.save", {"dayClosings": [closing]})


def test_a_second_count_replaces_the_first(owner, staff):
    closing_id = create_id()
    apply_changes(staff, build_closing_change(staff, closing_id, 4000))
    apply_changes(staff, build_closing_change(staff, closing_id, 5000))

    assert pull_row(owner, "dayClosings", closing_id)["countedCashPaise"] == 5000


def test_a_user_cannot_replace_the_closing_of_another(owner, staff):
    closing_id = create_id()
    apply_changes(owner, build_closing_change(owner, closing_id, 4000))

    [result] = push_changes(staff, build_closing_change(staff, closing_id, 5000))

    assert (result["httpStatus"], result["code"]) == (403, "not_author")


def test_the_owner_reverses_a_payout_of_staff(owner, staff):
    payout = {"id": create_id(), "amountPaise": 6000, "note": "Tea", "businessDate": "2027-01-11"}
    payload = {"cashPayouts": [payout | build_stamp(staff)]}
    apply_changes(staff, build_change(staff, "cash_payout.create", payload))

    reversal = {"id": payout["id"], "reversedAt": 1000, "reversedBy": owner.user_id}
    apply_changes(owner, build_change(owner, "cash_payout.reverse", {"cashPayouts": [reversal]}))

    assert pull_row(staff, "cashPayouts", payout["id"])["reversedBy"] == owner.user_id
