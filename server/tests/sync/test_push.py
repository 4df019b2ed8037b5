from concurrent.futures import ThreadPoolExecutor

import pytest

from dawabahi.sync.schemas import MAX_BATCH_LENGTH
from dawabahi.sync.validation import MAX_ROWS_PER_CHANGE
from tests.support import read_error
from tests.sync_support import (
    add_batch,
    apply_changes,
    build_bill_change,
    build_change,
    build_stock_change,
    create_id,
    get_sync_params,
    post_changes,
    pull_row,
    pull_rows,
    push_changes,
)


def build_doctor_change(caller, **fields):
    doctor = {"id": create_id(), "name": "Dr Rao", **fields}
    return build_change(caller, "doctor.save", {"doctors": [doctor]})


def summarize_results(results):
    return [(result["status"], result.get("code")) for result in results]


def test_a_bill_reduces_its_batch(owner):
    batch = add_batch(owner, quantity=10)
    apply_changes(owner, build_bill_change(owner, batch, quantity=2))
    assert pull_row(owner, "batches", batch["id"])["quantity"] == 8


def test_concurrent_retries_of_a_committed_bill_apply_nothing(owner):
    batch = add_batch(owner, quantity=10)
    change = build_bill_change(owner, batch, quantity=2)
    first_results = push_changes(owner, change)

    with ThreadPoolExecutor(2) as executor:
        retry_results = list(executor.map(lambda _: push_changes(owner, change), range(2)))

    assert retry_results == [first_results, first_results]
    assert len(pull_rows(owner, "bills")) == 1
    assert pull_row(owner, "batches", batch["id"])["quantity"] == 8


def test_concurrent_first_attempts_apply_once(owner):
    batch = add_batch(owner, quantity=10)
    change = build_bill_change(owner, batch, quantity=2)
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: apply_changes(owner, change), range(4)))
    assert pull_row(owner, "batches", batch["id"])["quantity"] == 8


def test_a_change_repeated_in_one_batch_applies_once(owner):
    batch = add_batch(owner, quantity=10)
    change = build_bill_change(owner, batch, quantity=2)
    apply_changes(owner, change, change)
    assert pull_row(owner, "batches", batch["id"])["quantity"] == 8


def test_a_stored_bill_cannot_be_created_again_under_another_change_id(owner):
    change = build_bill_change(owner, add_batch(owner))
    results = push_changes(owner, change, {**change, "id": create_id()})
    assert summarize_results(results) == [("applied", None), ("refused", "already_exists")]


def test_a_bill_beyond_the_stock_is_accepted(owner):
    batch = add_batch(owner, quantity=1)
    apply_changes(owner, build_bill_change(owner, batch, quantity=3))
    assert pull_row(owner, "batches", batch["id"])["quantity"] == -2


def test_a_change_may_reference_a_record_created_earlier_in_its_batch(owner):
    stock_change = build_stock_change(owner, quantity=5)
    batch = stock_change["payload"]["batches"][0]
    apply_changes(owner, stock_change, build_bill_change(owner, batch))
    assert pull_row(owner, "batches", batch["id"])["quantity"] == 4


def test_a_change_with_a_missing_reference_waits(owner):
    unsent_batch = build_stock_change(owner)["payload"]["batches"][0]
    results = push_changes(owner, build_bill_change(owner, unsent_batch))
    assert summarize_results(results) == [("waiting", "missing_reference")]
    assert pull_rows(owner, "bills") == []


def test_a_reference_to_another_store_is_refused(owner, other_owner):
    (result,) = push_changes(owner, build_bill_change(owner, add_batch(other_owner)))
    assert (result["httpStatus"], result["code"]) == (403, "other_store")


def test_a_refusal_blocks_no_other_change(owner):
    changes = [build_doctor_change(owner, name=name) for name in ("Dr Rao", "", "Dr Sen")]
    statuses = [result["status"] for result in push_changes(owner, *changes)]
    assert statuses == ["applied", "refused", "applied"]


def test_a_value_that_the_database_rejects_refuses_only_its_change(owner, session):
    session.connection().exec_driver_sql(
        "ALTER TABLE doctors ADD CONSTRAINT rejects_test_name CHECK (name <> 'Rejected name')"
    )
    session.commit()
    changes = [build_doctor_change(owner, name=name) for name in ("A", "Rejected name", "B")]
    statuses = [result["status"] for result in push_changes(owner, *changes)]
    assert statuses == ["applied", "refused", "applied"]
    assert sorted(doctor["name"] for doctor in pull_rows(owner, "doctors")) == ["A", "B"]


@pytest.mark.parametrize(
    "fields", [{"name": "x" * 201}, {"name": "a\0b"}, {"name": None}, {"storeId": create_id()}]
)
def test_an_invalid_field_is_refused_and_named(owner, fields):
    (result,) = push_changes(owner, build_doctor_change(owner, **fields))
    assert result["httpStatus"] == 422
    assert result["detail"].startswith(f"payload.doctors.0.{next(iter(fields))}")


@pytest.mark.parametrize("fields", [{"type": "doctor.delete"}, {"version": 2}])
def test_an_unknown_type_or_version_is_refused(owner, fields):
    results = push_changes(owner, build_doctor_change(owner) | fields)
    assert summarize_results(results) == [("refused", "unsupported_change")]


def test_a_ledger_row_must_name_a_document_of_its_change(owner):
    change = build_stock_change(owner)
    change["payload"]["stockMovements"][0]["sourceId"] = create_id()
    assert summarize_results(push_changes(owner, change)) == [("refused", "invalid_change")]


def test_a_batch_above_the_length_limit_is_refused(owner):
    changes = [build_doctor_change(owner) for _ in range(MAX_BATCH_LENGTH + 1)]
    assert read_error(post_changes(owner, *changes)) == (422, "invalid_request")


def test_a_change_above_the_row_limit_is_refused(owner):
    doctors = [{"id": create_id(), "name": "Dr Rao"} for _ in range(MAX_ROWS_PER_CHANGE + 1)]
    results = push_changes(owner, build_change(owner, "doctor.save", {"doctors": doctors}))
    assert summarize_results(results) == [("refused", "change_too_large")]


@pytest.mark.parametrize(
    ("parameter", "code"), [("epoch", "epoch_changed"), ("deviceId", "unknown_device")]
)
def test_a_stale_registration_gets_a_conflict(owner, parameter, code):
    params = get_sync_params(owner) | {parameter: create_id()}
    assert read_error(owner.post("/sync", params=params, json={"changes": []})) == (409, code)
