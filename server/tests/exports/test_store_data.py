from datetime import datetime

import pytest

from dawabahi.exports import data_parts
from dawabahi.exports.data_columns import format_header
from dawabahi.sync.tables import SYNCED_TABLES
from tests.export_support import (
    REGISTERED_BUYER,
    BillingDevice,
    download_workbook,
    get_export,
    read_columns,
)
from tests.support import create_store, read_json, register_device


@pytest.fixture
def billing_device(owner):
    return BillingDevice(owner)


def read_data(owner, sheet_name, *headers):
    return read_columns(download_workbook(owner, "data", {})[sheet_name], *headers, header_row=1)


def test_every_synced_table_has_a_sheet(owner):
    expected_names = {format_header(table.name) for table in SYNCED_TABLES}

    assert expected_names <= set(download_workbook(owner, "data", {}).sheetnames)


def test_a_bill_has_rupees_india_time_and_its_buyer(owner, billing_device):
    billing_device.create_bill("2026-04-01 00:30", buyer=REGISTERED_BUYER)

    assert read_data(owner, "Bills", "Total", "Created at", "Buyer GSTIN") == [
        (112, datetime.fromisoformat("2026-04-01 00:30"), REGISTERED_BUYER["gstin"])
    ]


def test_a_reference_has_a_readable_label(owner, billing_device):
    assert read_data(owner, "Batches", "Medicine", "Medicine ID") == [
        ("Paracetamol 650", billing_device.batch["medicineId"])
    ]


def test_purchase_lines_have_their_own_sheet(owner, billing_device):
    (purchase,) = billing_device.purchase()["purchases"]

    assert read_data(owner, "Purchase lines", "Purchase ID", "Pack count", "Rate") == [
        (purchase["id"], 10, 100.1)
    ]


def test_the_owners_other_store_is_left_out(owner):
    BillingDevice(register_device(create_store(owner))).create_bill()

    assert read_data(owner, "Bills", "Number") == []


def test_the_parts_hold_every_record_once(owner, billing_device, monkeypatch):
    monkeypatch.setattr(data_parts, "MAX_PART_BILL_COUNT", 2)
    sales = [billing_device.create_bill(f"2026-04-0{day}") for day in (1, 2, 3, 3, 5)]
    billing_device.return_units(sales[0], "2026-05-20")
    billing_device.purchase()

    def read_rows_by_sheet(periods):
        rows_by_sheet = {}
        for period in periods:
            params = {name: date for name, date in period.items() if date}
            for sheet in download_workbook(owner, "data", params):
                rows = sheet.iter_rows(min_row=2, values_only=True)
                rows_by_sheet.setdefault(sheet.title, []).extend(rows)
        return rows_by_sheet

    parts = read_json(get_export(owner, "data-parts", {}))
    assert [part["endDate"] for part in parts] == ["2026-04-02", "2026-04-04", None]
    assert read_rows_by_sheet(parts) == read_rows_by_sheet([{}])
