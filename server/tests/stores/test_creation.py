import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dawabahi.stores.invoice_prefix import choose_invoice_prefix
from dawabahi.stores.models import Store
from tests.support import (
    build_store_body,
    create_store,
    generate_gstin,
    read_error,
    read_json,
    sign_up,
)


def test_the_creator_owns_the_store(client):
    body = build_store_body()

    store = read_json(sign_up(client).post("/stores", json=body))

    assert store == {"id": body["id"], "name": "Nair Medicals", "role": "owner"}


def test_concurrent_retries_create_one_store(client):
    user, body = sign_up(client), build_store_body()

    with ThreadPoolExecutor(4) as executor:
        stores = list(executor.map(lambda _: read_json(user.post("/stores", json=body)), range(4)))

    assert stores == read_json(user.get("/account"))["stores"] * 4


def test_the_id_of_another_users_store_is_refused(owner, staff, other_owner):
    body = build_store_body(id=owner.store_id)

    assert read_error(other_owner.post("/stores", json=body)) == (409, "store_id_taken")
    assert read_error(staff.post("/stores", json=body)) == (409, "store_id_taken")


@pytest.mark.parametrize("fields", [{"gstin": "27ABCDE1234"}, {"stateCode": "29"}, {"name": " "}])
def test_invalid_details_are_refused(owner, fields):
    response = owner.post("/stores", json=build_store_body(**fields))

    assert read_error(response) == (422, "invalid_request")


def test_stores_with_one_gstin_get_different_prefixes(session, owner):
    gstin = generate_gstin()

    with ThreadPoolExecutor(3) as executor:
        store_ids = executor.map(lambda _: create_store(owner, gstin=gstin).store_id, range(3))

    prefixes = {session.get(Store, (store_id, store_id)).invoice_prefix for store_id in store_ids}
    assert prefixes == {"NM", "NM2", "NM3"}


@pytest.mark.parametrize(
    ("store_name", "expected_prefix"),
    [
        ("Sri Venkateswara Medicals", "SVM"),
        ("new life medical & general stores", "NLMG"),
        ("शर्मा मेडिकल स्टोर", "SMS"),
        ("24x7 Chemist", "2C"),
        ("007 Pharma", "P"),
        ("+++", "DB"),
    ],
)
def test_the_prefix_is_the_initials(store_name, expected_prefix):
    assert choose_invoice_prefix(store_name, set()) == expected_prefix


@settings(derandomize=True, deadline=None, database=None, max_examples=50)
@given(st.text(), st.integers(1, 120))
def test_any_name_gives_distinct_prefixes_that_fit_a_bill_number(store_name, store_count):
    prefixes = set()
    for _ in range(store_count):
        prefixes.add(choose_invoice_prefix(store_name, prefixes))

    assert len(prefixes) == store_count
    assert all(re.fullmatch(r"[A-Z1-9][A-Z0-9]{0,3}", prefix) for prefix in prefixes)
