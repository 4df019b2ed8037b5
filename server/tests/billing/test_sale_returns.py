import pytest

from tests.sale_support import add_credit_sale, build_cancellation, build_return, pull_balances
from tests.sync_support import apply_changes, create_id, pull_row, pull_rows, push_changes


@pytest.fixture
def sale(owner):
    return add_credit_sale(owner)


def pull_excess_refund(owner, sale):
    return pull_row(owner, "bills", sale["bills"][0]["id"])["excessRefundPaise"]


def test_staff_return_restocks_and_credits_dues(owner, staff, sale):
    apply_changes(staff, build_return(staff, sale, 2))

    assert pull_balances(owner, sale) == (9, 11200)


def test_written_off_return_leaves_stock_unchanged(owner, sale):
    apply_changes(owner, build_return(owner, sale, 2, is_restocked=False))

    assert pull_balances(owner, sale) == (7, 11200)


def test_returns_from_two_devices_are_capped_at_the_quantity_sold(owner, staff, sale):
    for device in (owner, staff):
        apply_changes(device, build_return(device, sale, 2))

    assert pull_balances(owner, sale) == (10, 0)


def test_later_return_carries_the_excess_although_it_arrives_first(owner, staff, sale):
    earlier, later = build_return(owner, sale, 2), build_return(staff, sale, 2)
    earlier["payload"]["saleReturns"][0]["createdAt"] -= 1

    apply_changes(staff, later)
    apply_changes(owner, earlier)

    returns = sorted(pull_rows(owner, "saleReturns"), key=lambda row: row["createdAt"])
    assert [row["excessPaise"] for row in returns] == [0, 11200]


def test_cash_refunded_twice_is_an_excess_refund(owner, staff, sale):
    for device in (owner, staff):
        apply_changes(device, build_return(device, sale, 2, is_credited=False))

    assert pull_excess_refund(owner, sale) == 11200


@pytest.mark.parametrize("round_off_paise", [100, -100])
def test_rounding_difference_between_returns_leaves_no_dues(owner, staff, sale, round_off_paise):
    apply_changes(owner, build_return(owner, sale, 1))
    apply_changes(staff, build_return(staff, sale, 2, round_off_paise=round_off_paise))

    assert pull_balances(owner, sale) == (10, 0)


def test_rounding_difference_comes_off_credit_before_cash(owner, staff, sale):
    apply_changes(owner, build_return(owner, sale, 1))
    apply_changes(staff, build_return(staff, sale, 2, is_credited=False, round_off_paise=100))

    assert pull_balances(owner, sale) == (10, 22500)
    assert pull_excess_refund(owner, sale) == 0


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_cancellation_and_return_reverse_the_bill_once(owner, staff, sale, arrival_order):
    pushes = ((owner, build_cancellation(owner, sale)), (staff, build_return(staff, sale, 2)))

    for index in arrival_order:
        apply_changes(*pushes[index])

    assert pull_balances(owner, sale) == (10, 0)


def test_cancellation_does_not_restock_written_off_units(owner, staff, sale):
    apply_changes(owner, build_cancellation(owner, sale))
    apply_changes(staff, build_return(staff, sale, 2, is_restocked=False))

    assert pull_balances(owner, sale) == (8, 0)


@pytest.mark.parametrize(
    ("table", "fields", "expected_detail"),
    [
        ("saleReturns", {"refundPaise": 100}, "totalPaise"),
        ("saleReturnLines", {"cgstPaise": 601}, "cgstPaise"),
        ("saleReturnLines", {"saleReturnId": create_id()}, "saleReturnLines.saleReturnId"),
    ],
)
def test_inconsistent_return_is_refused(owner, sale, table, fields, expected_detail):
    change = build_return(owner, sale, 1)
    change["payload"][table][0].update(fields)

    (result,) = push_changes(owner, change)

    assert (result["status"], result["httpStatus"]) == ("refused", 422)
    assert expected_detail in result["detail"]
