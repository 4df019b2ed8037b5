"""GSTR-1 against the sales register, over two months of generated sales in two stores."""

import random
from collections import Counter

import pytest

from tests.export_support import (
    AMOUNT_NAMES,
    APRIL,
    MAY,
    REGISTERED_BUYER,
    BillingDevice,
    download_workbook,
    get_export,
    read_columns,
    sum_paise,
)
from tests.support import create_owner, create_store, generate_gstin, read_json, register_device

BILL_COUNT = 120
RATES = (0, 5, 12, 18, 40)


def generate_item(generator):
    return {
        "gstRate": generator.choice(RATES),
        "hsn": generator.choice(["3004", "0402", "9018", None]),
        "quantity": generator.randint(1, 9),
        "mrpPaise": generator.randint(101, 90_000),
    }


@pytest.fixture(scope="module")
def history(client):
    """Return the owner, and each month's totals as the sent documents give them."""
    generator = random.Random(8)
    gstin = generate_gstin()
    owner = create_owner(client, gstin=gstin)
    branch = register_device(create_store(owner, gstin=gstin, name="Station Branch"))
    billing_devices = [
        BillingDevice(owner),
        BillingDevice(register_device(owner)),
        BillingDevice(branch, prefix="SB"),
    ]
    totals_by_month = {"04": Counter(), "05": Counter()}

    def count_document(document, sign):
        for name in (*AMOUNT_NAMES, "totalPaise"):
            totals_by_month[document["businessDate"][5:7]][name] += sign * document[name]

    for index in range(BILL_COUNT):
        billing_device = generator.choice(billing_devices)
        date = f"2026-{'04' if index < 80 else '05'}-{generator.randint(1, 28):02d}"
        items = [generate_item(generator) for _ in range(generator.randint(1, 4))]
        buyer = generator.choice([None, {"name": "Asha"}, REGISTERED_BUYER])
        sale = billing_device.create_bill(date, items, buyer)
        returns = []
        if generator.random() < 0.3:
            return_date = generator.choice([f"{date} 18:00", "2026-05-30"])
            quantity = generator.randint(1, items[0]["quantity"])
            returns = billing_device.return_units(sale, return_date, quantity)["saleReturns"]
        if generator.random() < 0.15:
            billing_device.cancel_bill(sale, "2026-05-31")
            continue
        count_document(sale["bills"][0], 1)
        for sale_return in returns:
            count_document(sale_return, -1)
    return owner, totals_by_month


@pytest.fixture(scope="module", params=[APRIL, MAY], ids=["April", "May"])
def period(request):
    return request.param


@pytest.fixture(scope="module")
def expected_totals(history, period):
    return history[1][period["startDate"][5:7]]


@pytest.fixture(scope="module")
def gstr1(history, period):
    return download_workbook(history[0], "gstr1", period)


@pytest.fixture(scope="module")
def register(history, period):
    return download_workbook(history[0], "sales-register", period)["Sales"]


def sum_taxable_paise(gstr1):
    return (
        sum_paise(gstr1["b2b,sez,de"], "Taxable Value")
        + sum_paise(gstr1["b2cs"], "Taxable Value")
        - sum_paise(gstr1["cdnr"], "Taxable Value")
        + sum_paise(gstr1["exemp"], "Nil Rated Supplies")
    )


def test_the_history_fills_every_sheet(gstr1):
    assert [sheet.title for sheet in gstr1 if sheet.max_row < 5] == []


def test_the_register_equals_the_documents(register, expected_totals):
    headers = ("Taxable value", "CGST", "SGST/UTGST", "Total")

    assert [sum_paise(register, header) for header in headers] == list(expected_totals.values())


def test_gstr1_taxable_value_equals_the_register(gstr1, register):
    assert sum_taxable_paise(gstr1) == sum_paise(register, "Taxable value")


def test_gstr1_nil_rated_value_equals_the_register(gstr1, register):
    assert sum_paise(gstr1["exemp"], "Nil Rated Supplies") == sum_paise(register, "Taxable at 0%")


@pytest.mark.parametrize(
    ("hsn_header", "register_header"),
    [
        ("Taxable Value", "Taxable value"),
        ("Central Tax Amount", "CGST"),
        ("State/UT Tax Amount", "SGST/UTGST"),
    ],
)
def test_the_hsn_sheets_equal_the_register(gstr1, register, hsn_header, register_header):
    hsn_paise = sum(sum_paise(gstr1[name], hsn_header) for name in ("hsn(b2b)", "hsn(b2c)"))

    assert hsn_paise == sum_paise(register, register_header)


def test_the_docs_sheet_counts_every_row_of_the_register(gstr1, register):
    totals = read_columns(register, "Total")
    document_counts, cancelled_counts = zip(
        *read_columns(gstr1["docs"], "Total Number", "Cancelled"), strict=True
    )

    assert (sum(document_counts), sum(cancelled_counts)) == (len(totals), totals.count((None,)))


def test_the_summary_equals_the_documents(history, period, expected_totals):
    summary = read_json(get_export(history[0], "summary", period))

    assert summary["salesPaise"] == expected_totals["totalPaise"]
    assert summary["taxPaise"] == expected_totals["cgstPaise"] + expected_totals["sgstPaise"]
