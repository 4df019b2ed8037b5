from itertools import count

import pytest

from tests.export_support import (
    MAY,
    REGISTERED_BUYER,
    BillingDevice,
    download_workbook,
    get_export,
    read_columns,
    sum_paise,
)
from tests.support import (
    create_invite,
    create_owner,
    create_store,
    generate_gstin,
    read_error,
    register_device,
)

HSN_HEADERS = (
    "HSN,Description,UQC,Total Quantity,Total Value,Rate,Taxable Value,Integrated Tax Amount,"
    "Central Tax Amount,State/UT Tax Amount,Cess Amount"
)
TEMPLATE_HEADERS = {
    "b2b,sez,de": "GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,"
    "Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,"
    "Taxable Value,Cess Amount",
    "b2cs": "Type,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,"
    "E-Commerce GSTIN",
    "cdnr": "GSTIN/UIN of Recipient,Receiver Name,Note Number,Note Date,Note Type,Place Of Supply,"
    "Reverse Charge,Note Supply Type,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,"
    "Cess Amount",
    "exemp": "Description,Nil Rated Supplies,Exempted(other than nil rated/non GST supply),"
    "Non-GST Supplies",
    "hsn(b2b)": HSN_HEADERS,
    "hsn(b2c)": HSN_HEADERS,
    "docs": "Nature of Document,Sr. No. From,Sr. No. To,Total Number,Cancelled",
}
NIL_RATED_ITEM = {"gstRate": 0, "mrpPaise": 5000}


@pytest.fixture
def billing_device(owner):
    return BillingDevice(owner)


def read_data_lines(worksheet):
    rows = worksheet.iter_rows(min_row=5, values_only=True)
    return ["|".join("" if value is None else str(value) for value in row) for row in rows]


def switch_to_composition(billing_device):
    billing_device.send_change(
        "store.update",
        {"stores": [{"id": billing_device.caller.store_id, "gstScheme": "composition"}]},
    )


def test_row_4_has_the_headers_of_the_template(owner):
    workbook = download_workbook(owner, "gstr1")

    headers = {sheet.title: ",".join(cell.value for cell in sheet[4]) for sheet in workbook}
    assert headers == TEMPLATE_HEADERS


def test_a_registered_buyers_bill_has_a_row_per_taxed_rate(owner, billing_device):
    items = [{}, {}, {"gstRate": 5, "mrpPaise": 10500}, NIL_RATED_ITEM]
    billing_device.create_bill(items=items, buyer=REGISTERED_BUYER)

    bill = "27ABCDE1234F1Z0|City Clinic|NM-A1-000001|10-Apr-26|379.0|27-Maharashtra|N||Regular B2B|"
    assert read_data_lines(download_workbook(owner, "gstr1")["b2b,sez,de"]) == [
        f"{bill}|5|100.0|0.0",
        f"{bill}|12|200.0|0.0",
    ]


def test_nil_rated_lines_are_split_by_the_buyers_registration(owner, billing_device):
    billing_device.create_bill(items=[{}, NIL_RATED_ITEM], buyer=REGISTERED_BUYER)
    billing_device.create_bill(items=[NIL_RATED_ITEM, NIL_RATED_ITEM])

    values = dict(
        read_columns(
            download_workbook(owner, "gstr1")["exemp"], "Description", "Nil Rated Supplies"
        )
    )
    assert values["Intra-State supplies to registered persons"] == 50
    assert values["Intra-State supplies to unregistered persons"] == 100


def test_a_registered_buyers_return_is_a_credit_note_of_its_own_month(owner, billing_device):
    billing_device.return_units(billing_device.create_bill(buyer=REGISTERED_BUYER), "2026-05-02")

    assert read_data_lines(download_workbook(owner, "gstr1", MAY)["cdnr"]) == [
        "27ABCDE1234F1Z0|City Clinic|NM-A1-R00001|02-May-26|C|27-Maharashtra|N|Regular B2B|112.0"
        "||12|100.0|0.0"
    ]


def test_an_unregistered_buyers_return_is_subtracted_in_b2cs(owner, billing_device):
    billing_device.return_units(billing_device.create_bill(items=[{"quantity": 3}]), "2026-04-11")

    assert read_data_lines(download_workbook(owner, "gstr1")["b2cs"]) == [
        "OE|27-Maharashtra||12|200.0|0.0|"
    ]


def test_units_that_two_devices_took_back_reduce_the_tax_once(owner, billing_device):
    sale = billing_device.create_bill(items=[{"quantity": 3}])
    billing_device.return_units(sale, "2026-04-11", quantity=2)
    BillingDevice(register_device(owner)).return_units(sale, "2026-05-02", quantity=2)

    assert sum_paise(download_workbook(owner, "gstr1", MAY)["b2cs"], "Taxable Value") == -10000


def test_hsn_quantities_are_in_the_unit_that_was_sold(owner, billing_device):
    strip = {"packUnit": "strip", "looseUnit": "tablet", "unitsPerPack": 10, "quantity": 6}
    billing_device.create_bill(items=[strip, {"packUnit": "bottle"}, {"hsn": "0402"}])

    sheet = download_workbook(owner, "gstr1")["hsn(b2c)"]
    assert read_columns(sheet, "HSN", "UQC", "Total Quantity") == [
        ("0402", "NOS-NUMBERS", 1),
        ("3004", "BTL-BOTTLES", 1),
        ("3004", "TBS-TABLETS", 6),
    ]


def test_a_line_without_hsn_takes_the_code_entered_later(owner, billing_device):
    billing_device.create_bill(items=[{"hsn": None}])
    billing_device.send_change(
        "medicine.save", {"medicines": [{"id": billing_device.batch["medicineId"], "hsn": "3003"}]}
    )

    assert read_columns(download_workbook(owner, "gstr1")["hsn(b2c)"], "HSN") == [("3003",)]


def test_docs_has_a_row_per_series(owner, billing_device):
    billing_device.return_units(billing_device.create_bill(), "2026-04-11")
    billing_device.cancel_bill(billing_device.create_bill(), "2026-04-11")
    second_device = BillingDevice(register_device(owner))
    second_device.bill_serials = count(999_999)
    second_device.create_bill()
    second_device.create_bill()

    assert read_data_lines(download_workbook(owner, "gstr1")["docs"]) == [
        "Invoices for outward supply|NM-A1-000001|NM-A1-000002|2|1",
        "Invoices for outward supply|NM-A2-999999|NM-A2-1000000|2|0",
        "Credit Note|NM-A1-R00001|NM-A1-R00001|1|0",
    ]


def test_a_store_with_another_gstin_is_left_out(owner):
    BillingDevice(register_device(create_store(owner))).create_bill()

    assert read_data_lines(download_workbook(owner, "gstr1")["docs"]) == []


def test_another_owners_store_with_the_same_gstin_is_left_out(client):
    gstin = generate_gstin()
    owner, other_owner = create_owner(client, gstin=gstin), create_owner(client, gstin=gstin)
    BillingDevice(other_owner).create_bill()
    response = owner.post("/invites/accept", json={"code": create_invite(other_owner)["code"]})

    assert response.json()["role"] == "staff"
    assert read_data_lines(download_workbook(owner, "gstr1")["docs"]) == []


def test_a_composition_dealer_is_refused(owner, billing_device):
    switch_to_composition(billing_device)

    assert read_error(get_export(owner, "gstr1")) == (409, "gstr1_not_applicable")


def test_a_month_in_which_the_scheme_changed_has_only_its_regular_bills(owner, billing_device):
    billing_device.create_bill()
    switch_to_composition(billing_device)
    billing_device.create_bill(items=[NIL_RATED_ITEM], gst_scheme="composition")

    assert sum_paise(download_workbook(owner, "gstr1")["hsn(b2c)"], "Taxable Value") == 10000
