import pytest

from tests.support import create_owner, generate_gstin
from tests.sync_support import apply_changes, build_change, pull_row, push_changes


def build_store_change(caller, **fields):
    return build_change(caller, "store.update", {"stores": [{"id": caller.store_id, **fields}]})


def pull_store(caller):
    return pull_row(caller, "stores", caller.store_id)


def test_staff_receive_the_owners_invoice_settings(owner, staff):
    expected = {"templateNo": 4, "font": "poppins", "upiId": "nirmal@okbank"}

    apply_changes(owner, build_store_change(owner, **expected))

    assert pull_store(staff).items() >= expected.items()


def test_an_edit_keeps_the_fields_that_it_omits(owner):
    apply_changes(owner, build_store_change(owner, footerText="Get well soon"))

    apply_changes(owner, build_store_change(owner, templateNo=2))

    assert pull_store(owner)["footerText"] == "Get well soon"


@pytest.mark.parametrize(
    "fields",
    [
        {"templateNo": 8},
        {"font": "comicSans"},
        {"invoicePrefix": "0A"},
        {"invoicePrefix": "ABCDE"},
        {"staffDiscountLimitBasisPoints": 10001},
        {"name": None},
    ],
)
def test_an_invalid_setting_changes_nothing(owner, fields):
    expected = pull_store(owner)

    [result] = push_changes(owner, build_store_change(owner, **fields))

    assert result["status"] == "refused"
    assert pull_store(owner) == expected


def test_stores_with_one_gstin_cannot_share_a_prefix(client):
    gstin = generate_gstin()
    first_owner = create_owner(client, gstin=gstin, stateCode=gstin[:2])
    second_owner = create_owner(client, gstin=gstin, stateCode=gstin[:2])
    prefix = pull_store(first_owner)["invoicePrefix"]

    [result] = push_changes(second_owner, build_store_change(second_owner, invoicePrefix=prefix))

    assert result["code"] == "invoice_prefix_taken"


def test_a_prefix_that_a_store_gave_up_stays_taken(client):
    gstin = generate_gstin()
    first_owner = create_owner(client, gstin=gstin, stateCode=gstin[:2])
    second_owner = create_owner(client, gstin=gstin, stateCode=gstin[:2])
    apply_changes(first_owner, build_store_change(first_owner, invoicePrefix="OLD"))
    apply_changes(first_owner, build_store_change(first_owner, invoicePrefix="NEW"))

    [result] = push_changes(second_owner, build_store_change(second_owner, invoicePrefix="OLD"))

    assert result["code"] == "invoice_prefix_taken"


def test_a_new_store_does_not_get_a_prefix_that_another_gave_up(client):
    gstin = generate_gstin()
    first_owner = create_owner(client, gstin=gstin, stateCode=gstin[:2])
    previous_prefix = pull_store(first_owner)["invoicePrefix"]
    apply_changes(first_owner, build_store_change(first_owner, invoicePrefix="NEW"))

    second_owner = create_owner(client, gstin=gstin, stateCode=gstin[:2])

    assert pull_store(second_owner)["invoicePrefix"] != previous_prefix


def test_a_store_can_return_to_its_previous_prefix(owner):
    previous_prefix = pull_store(owner)["invoicePrefix"]
    apply_changes(owner, build_store_change(owner, invoicePrefix="NEW"))

    apply_changes(owner, build_store_change(owner, invoicePrefix=previous_prefix))

    assert pull_store(owner)["invoicePrefix"] == previous_prefix


def test_two_edits_in_one_batch_cannot_combine_into_a_taken_prefix(client):
    gstin = generate_gstin()
    first_owner = create_owner(client, gstin=gstin, stateCode=gstin[:2])
    apply_changes(first_owner, build_store_change(first_owner, invoicePrefix="ONE"))
    second_owner = create_owner(client, name="Other Chemist")

    results = push_changes(
        second_owner,
        build_store_change(second_owner, gstin=gstin, stateCode=gstin[:2]),
        build_store_change(second_owner, invoicePrefix="ONE"),
    )

    assert [result["status"] for result in results] == ["applied", "refused"]
