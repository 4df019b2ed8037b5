import pytest

from tests.sync_support import (
    add_batch,
    apply_changes,
    build_change,
    create_id,
    pull_page,
    pull_row,
    pull_rows,
    push_changes,
)

LOWEST_ID = "00000000-0000-4000-8000-000000000000"
HIGHEST_ID = "ffffffff-ffff-4fff-bfff-ffffffffffff"
YEAR_2100 = 4_102_444_800_000


def build_edit(caller, doctor_id, edited_at, **fields):
    payload = {"doctors": [{"id": doctor_id, **fields}]}
    return build_change(caller, "doctor.save", payload, editedAt=edited_at)


@pytest.fixture
def doctor_id(owner):
    doctor_id = create_id()
    apply_changes(owner, build_edit(owner, doctor_id, 1000, name="Dr Rao", clinic="City Clinic"))
    return doctor_id


def test_the_later_edit_wins_although_it_arrives_first(owner, doctor_id):
    apply_changes(owner, build_edit(owner, doctor_id, 3000, name="Later"))
    apply_changes(owner, build_edit(owner, doctor_id, 2000, name="Earlier"))
    assert pull_row(owner, "doctors", doctor_id)["name"] == "Later"


def test_a_tie_goes_to_the_higher_change_id(owner, doctor_id):
    apply_changes(owner, build_edit(owner, doctor_id, 2000, name="High") | {"id": HIGHEST_ID})
    apply_changes(owner, build_edit(owner, doctor_id, 2000, name="Low") | {"id": LOWEST_ID})
    assert pull_row(owner, "doctors", doctor_id)["name"] == "High"


def test_an_edit_from_the_future_does_not_block_later_edits(owner, doctor_id, advance_clock):
    apply_changes(owner, build_edit(owner, doctor_id, YEAR_2100, name="Future"))
    advance_clock(seconds=1)
    payload = {"doctors": [{"id": doctor_id, "name": "Now"}]}
    apply_changes(owner, build_change(owner, "doctor.save", payload))
    assert pull_row(owner, "doctors", doctor_id)["name"] == "Now"


def test_capped_edits_in_one_batch_keep_their_order(owner, doctor_id):
    apply_changes(
        owner,
        build_edit(owner, doctor_id, YEAR_2100, name="First") | {"id": HIGHEST_ID},
        build_edit(owner, doctor_id, YEAR_2100 + 1, name="Second") | {"id": LOWEST_ID},
    )
    assert pull_row(owner, "doctors", doctor_id)["name"] == "Second"


def test_an_absent_field_stays_unchanged(owner, doctor_id):
    apply_changes(owner, build_edit(owner, doctor_id, 2000, name="Dr Sen"))
    assert pull_row(owner, "doctors", doctor_id)["clinic"] == "City Clinic"


def test_a_null_field_is_cleared(owner, doctor_id):
    apply_changes(owner, build_edit(owner, doctor_id, 2000, clinic=None))
    assert pull_row(owner, "doctors", doctor_id)["clinic"] is None


def test_a_losing_edit_gets_the_current_row_back(owner, doctor_id):
    cursor = pull_page(owner)["cursor"]
    apply_changes(owner, build_edit(owner, doctor_id, 500, name="Stale"))
    assert [doctor["name"] for doctor in pull_rows(owner, "doctors", cursor)] == ["Dr Rao"]


def test_a_partial_edit_waits_for_its_record(owner):
    (result,) = push_changes(owner, build_edit(owner, create_id(), 2000, clinic="City Clinic"))
    assert (result["status"], result["code"]) == ("waiting", "missing_reference")


def test_the_pack_size_of_a_batch_never_changes(owner):
    batch = add_batch(owner)
    payload = {"batches": [{"id": batch["id"], "unitsPerPack": 15}]}
    apply_changes(owner, build_change(owner, "batch.update", payload))
    assert pull_row(owner, "batches", batch["id"])["unitsPerPack"] == 1


def test_an_earlier_edit_keeps_the_fields_that_no_later_edit_set(owner, doctor_id):
    apply_changes(owner, build_edit(owner, doctor_id, 3000, name="Later"))
    apply_changes(owner, build_edit(owner, doctor_id, 2000, name="Earlier", clinic="Ruby Hall"))
    doctor = pull_row(owner, "doctors", doctor_id)
    assert (doctor["name"], doctor["clinic"]) == ("Later", "Ruby Hall")


def test_the_later_edit_wins_although_its_batch_sends_it_first(owner, doctor_id):
    apply_changes(
        owner,
        build_edit(owner, doctor_id, 3000, name="Later"),
        build_edit(owner, doctor_id, 2000, name="Earlier"),
    )
    assert pull_row(owner, "doctors", doctor_id)["name"] == "Later"


def test_an_edit_in_the_batch_that_creates_the_record_keeps_its_time(owner):
    doctor_id = create_id()
    apply_changes(
        owner,
        build_edit(owner, doctor_id, 1000, name="Dr Rao"),
        build_edit(owner, doctor_id, 3000, name="Later"),
    )
    apply_changes(owner, build_edit(owner, doctor_id, 2000, name="Earlier", clinic="Ruby Hall"))
    doctor = pull_row(owner, "doctors", doctor_id)
    assert (doctor["name"], doctor["clinic"]) == ("Later", "Ruby Hall")
