from itertools import count

import pytest
from sqlalchemy import update

from dawabahi.stores.models import Device
from tests.export_support import (
    APRIL,
    MAY,
    BillingDevice,
    download_workbook,
    get_export,
    parse_instant,
    read_columns,
)
from tests.support import read_error, read_json, register_device

PURCHASE_HEADERS = ("Taxable value", "CGST", "SGST/UTGST", "IGST", "Round off", "Total")


@pytest.fixture
def billing_device(owner):
    return BillingDevice(owner)


def read_sales(owner, *headers, period=APRIL):
    return read_columns(download_workbook(owner, "sales-register", period)["Sales"], *headers)


def read_purchases(owner):
    workbook = download_workbook(owner, "purchase-register")
    return read_columns(workbook["Purchases"], *PURCHASE_HEADERS)


def read_stock(owner, *headers):
    return read_columns(download_workbook(owner, "closing-stock")["Closing stock"], *headers)


def test_a_month_runs_from_midnight_to_midnight_in_india(owner, billing_device):
    for time in ("03-31 23:59", "04-01 00:30", "04-30 23:59", "05-01 00:00"):
        billing_device.create_bill(f"2026-{time}")

    assert read_sales(owner, "Number") == [("NM-A1-000002",), ("NM-A1-000003",)]


def test_a_cancelled_bill_and_its_return_are_listed_without_amounts(owner, billing_device):
    sale = billing_device.create_bill()
    billing_device.return_units(sale, "2026-04-11")
    billing_device.cancel_bill(sale, "2026-04-12")

    assert read_sales(owner, "Total", "Note") == [
        (None, "Cancelled"),
        (None, "Against NM-A1-000001, which is cancelled"),
    ]


def test_a_return_counts_less_its_excess(owner, billing_device):
    sale = billing_device.create_bill(items=[{"quantity": 3}])
    billing_device.return_units(sale, "2026-04-11", quantity=2)
    BillingDevice(register_device(owner)).return_units(sale, "2026-04-12", quantity=2)

    assert read_sales(owner, "Taxable value", "Round off", "Total") == [
        (300, 0, 336),
        (-200, 0, -224),
        (-100, 0, -112),
    ]


def test_a_bill_cancelled_after_its_month_is_listed_in_the_month_of_cancellation(
    owner, billing_device
):
    billing_device.cancel_bill(billing_device.create_bill(), "2026-05-20")

    sheet = download_workbook(owner, "sales-register", MAY)["Earlier bills cancelled"]
    assert read_columns(sheet, "Number", "Total") == [("NM-A1-000001", 112)]


def test_a_purchase_within_the_state_has_cgst_and_sgst(owner, billing_device):
    billing_device.purchase(supplier_gstin="27ABCDE1234F1Z0")

    assert read_purchases(owner) == [(1001, 25.03, 25.02, 0, -0.05, 1051)]


def test_a_purchase_from_another_state_has_igst(owner, billing_device):
    billing_device.purchase(supplier_gstin="29ABCDE1234F1ZW")

    assert read_purchases(owner) == [(1001, 0, 0, 50.05, -0.05, 1051)]


def test_a_cancelled_purchase_is_left_out(owner, billing_device):
    billing_device.purchase(lines=[], taxablePaise=0, taxPaise=0, totalPaise=0)

    assert read_purchases(owner) == []


def test_closing_stock_ignores_later_sales(owner, billing_device):
    billing_device.create_bill("2026-04-30 23:59")
    billing_device.create_bill("2026-05-01 00:00")

    assert read_stock(owner, "Units", "Value at cost", "Value at MRP") == [(99, 7920, 11088)]


def test_closing_stock_counts_a_purchase_on_its_invoice_date(owner, billing_device):
    billing_device.purchase(invoice_date="2026-04-30")
    billing_device.purchase(invoice_date="2026-05-01")

    assert read_stock(owner, "Units") == [(110,)]


def test_closing_stock_includes_the_units_of_a_bill_cancelled_later(owner, billing_device):
    billing_device.cancel_bill(billing_device.create_bill(), "2026-05-20")

    assert read_stock(owner, "Units") == [(100,)]


def test_a_shortfall_has_no_value(owner, billing_device):
    billing_device.create_bill(items=[{"quantity": 101}])

    assert read_stock(owner, "Units", "Value at cost", "Note") == [(-1, 0, "Sold beyond stock")]


def test_an_unknown_cost_is_blank(owner, billing_device):
    batch = {"id": billing_device.batch["id"], "purchaseRatePaise": None}
    billing_device.send_change("batch.update", {"batches": [batch]})

    assert read_stock(owner, "Value at cost", "Note") == [(None, "Cost unknown")]


def test_the_summary_counts_gaps_in_bill_numbers(owner, billing_device):
    billing_device.bill_serials = count(1, step=3)
    billing_device.create_bill()
    billing_device.create_bill()

    assert read_json(get_export(owner, "summary"))["missingDocumentCount"] == 2


def test_the_summary_counts_medicines_without_hsn(owner, billing_device):
    billing_device.create_bill(items=[{"hsn": None}, {"hsn": None}])

    assert read_json(get_export(owner, "summary"))["missingHsnCount"] == 1


def test_the_summary_names_a_device_that_last_synced_within_the_period(owner, staff, session):
    for caller, time in ((owner, "2026-05-01"), (staff, "2026-04-29")):
        statement = update(Device).filter_by(id=caller.device_id)
        session.execute(statement.values(last_synced_at=parse_instant(time)))
    session.commit()

    assert read_json(get_export(owner, "summary"))["unsyncedDevices"] == [
        {"name": "Counter phone (A2)", "lastSyncedDate": "2026-04-29"}
    ]


@pytest.mark.parametrize("end_date", ["2026-03-31", "2027-04-02", "9999-12-31", "April"])
def test_a_reversed_long_or_malformed_period_is_refused(owner, end_date):
    response = get_export(owner, "sales-register", APRIL | {"endDate": end_date})

    assert read_error(response) == (422, "invalid_request")
