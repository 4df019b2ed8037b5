import pytest

from tests.sync_support import (
    add_customer,
    apply_changes,
    build_change,
    create_id,
    pull_row,
    push_changes,
)


@pytest.fixture
def appointment(owner):
    customer_id = add_customer(owner)["id"]
    return {"id": create_id(), "customerId": customer_id, "scheduledAt": 1_800_000_000_000}


def build_appointment_change(caller, fields):
    return build_change(caller, "appointment.save", {"appointments": [fields]})


def test_status_edit_keeps_the_other_fields(owner, staff, appointment):
    apply_changes(owner, build_appointment_change(owner, appointment | {"note": "Refill"}))

    apply_changes(
        staff, build_appointment_change(staff, {"id": appointment["id"], "status": "done"})
    )

    row = pull_row(owner, "appointments", appointment["id"])
    assert (row["status"], row["note"]) == ("done", "Refill")


def test_unknown_status_is_refused(owner, appointment):
    (result,) = push_changes(
        owner, build_appointment_change(owner, appointment | {"status": "missed"})
    )

    assert (result["status"], result["httpStatus"]) == ("refused", 422)


def test_appointment_waits_for_its_doctor(owner, appointment):
    (result,) = push_changes(
        owner, build_appointment_change(owner, appointment | {"doctorId": create_id()})
    )

    assert result["status"] == "waiting"
