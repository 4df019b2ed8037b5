import pytest

from dawabahi.sync.schemas import PullResponse
from tests.support import read_json
from tests.sync_support import (
    add_batch,
    apply_changes,
    build_bill_change,
    build_change,
    create_id,
    get_sync_params,
    list_page_rows,
    pull_page,
    pull_rows,
)


@pytest.fixture
def bill_ids(owner):
    """Three bills, oldest first, that empty their batch."""
    batch = add_batch(owner, quantity=3)
    changes = [build_bill_change(owner, batch) for _ in range(3)]
    for change in changes:
        apply_changes(owner, change)
    return [change["payload"]["bills"][0]["id"] for change in changes]


def list_current_pages(caller, **params):
    pages = [pull_page(caller, **params)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(caller, pages[-1]["cursor"], **params))
    return pages


def list_history_pages(caller, until, limit):
    pages = []
    while until > 0:
        params = {**get_sync_params(caller), "until": until, "limit": limit}
        pages.append(read_json(caller.get("/sync/history", params=params)))
        until = pages[-1]["cursor"]
    return pages


def list_ids(pages, table, column="id"):
    return [row[column] for page in pages for row in list_page_rows(page, table)]


def test_pages_deliver_each_bill_once_in_order(owner, bill_ids):
    assert list_ids(list_current_pages(owner, limit=2), "bills") == bill_ids


@pytest.mark.usefixtures("bill_ids")
def test_a_page_keeps_a_bill_with_its_lines(owner):
    for page in list_current_pages(owner, limit=1):
        assert list_ids([page], "bills") == list_ids([page], "billLines", "billId")


@pytest.mark.usefixtures("bill_ids")
def test_a_pull_from_the_cursor_is_empty(owner):
    assert pull_page(owner, pull_page(owner)["cursor"])["rows"] == {}


@pytest.mark.usefixtures("bill_ids")
def test_a_page_matches_the_published_schema(owner):
    page = pull_page(owner)
    assert PullResponse.model_validate(page).model_dump(mode="json", exclude_unset=True) == page


@pytest.mark.usefixtures("bill_ids")
def test_the_catalogue_leaves_out_documents_and_empty_batches(owner):
    boundary = pull_page(owner)["cursor"]
    rows = pull_page(owner, historyBoundary=boundary)["rows"]
    assert sorted(rows) == ["medicines", "members", "stores"]


def test_history_arrives_newest_first(owner, bill_ids):
    pages = list_history_pages(owner, pull_page(owner)["cursor"], limit=1)
    assert list_ids(pages, "bills") == bill_ids[::-1]


@pytest.mark.usefixtures("bill_ids")
def test_history_includes_empty_batches(owner):
    pages = list_history_pages(owner, pull_page(owner)["cursor"], limit=100)
    assert list_ids(pages, "batches", "quantity") == [0]


@pytest.mark.usefixtures("bill_ids")
def test_another_store_gets_none_of_the_rows(other_owner):
    assert sorted(pull_page(other_owner)["rows"]) == ["members", "stores"]


def test_text_survives_the_round_trip(owner):
    name = 'डॉ. O\'Neil "\\ 100%" <b>😀'
    doctor = {"id": create_id(), "name": name}
    apply_changes(owner, build_change(owner, "doctor.save", {"doctors": [doctor]}))
    assert pull_rows(owner, "doctors")[0]["name"] == name
