from tests.sync_support import (
    apply_changes,
    build_change,
    create_id,
    pull_row,
    pull_rows,
    push_changes,
)


def build_doctor_change(caller, doctor):
    return build_change(caller, "doctor.save", {"doctors": [doctor]})


def test_the_owner_receives_a_doctor_that_staff_added(owner, staff):
    doctor = {"id": create_id(), "name": "डॉ. मीरा कुलकर्णी", "clinic": "Sanjeevani Clinic"}

    apply_changes(staff, build_doctor_change(staff, doctor))

    assert pull_row(owner, "doctors", doctor["id"]).items() >= doctor.items()


def test_archiving_keeps_the_other_fields(owner):
    doctor = {"id": create_id(), "name": "Dr. Anil Rao", "phone": "9000000201"}
    archival = {"id": doctor["id"], "archivedAt": 1_800_000_000_000}
    apply_changes(owner, build_doctor_change(owner, doctor))

    apply_changes(owner, build_doctor_change(owner, archival))

    assert pull_row(owner, "doctors", doctor["id"]).items() >= (doctor | archival).items()


def test_an_empty_name_is_refused(owner):
    [result] = push_changes(owner, build_doctor_change(owner, {"id": create_id(), "name": ""}))

    assert result["status"] == "refused"
    assert pull_rows(owner, "doctors") == []
