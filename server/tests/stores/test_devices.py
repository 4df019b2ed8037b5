from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from dawabahi.start_new_epoch import start_new_epoch
from dawabahi.stores.devices import DEVICE_CODES
from dawabahi.stores.models import Device, StoreCounters
from tests.support import read_error, read_json, register_device, sign_in


def post_device(caller, device_id):
    body = {"id": device_id, "name": "Counter phone"}
    return caller.post(f"/stores/{caller.store_id}/devices", json=body)


def delete_device(owner, device_id):
    return owner.delete(f"/stores/{owner.store_id}/devices/{device_id}")


def set_issued_code_count(session, store_id, count):
    statement = update(StoreCounters).filter_by(store_id=store_id)
    session.execute(statement.values(issued_device_code_count=count))
    session.commit()


@pytest.fixture
def unrestored_device(session, owner):
    """A device that registered after the backup from which the store was then restored."""
    device = register_device(owner)
    session.execute(delete(Device).filter_by(id=device.device_id))
    set_issued_code_count(session, owner.store_id, 1)
    start_new_epoch(session.connection())
    session.commit()
    return device


def test_concurrent_devices_get_consecutive_codes(owner):
    with ThreadPoolExecutor(3) as executor:
        codes = executor.map(lambda _: register_device(owner).device_code, range(3))

    assert [owner.device_code, *sorted(codes)] == ["A1", "A2", "A3", "A4"]


def test_registering_again_keeps_the_code(owner):
    assert register_device(owner, id=owner.device_id).device_code == "A1"


def test_the_code_of_a_removed_device_is_not_issued_again(owner, staff):
    delete_device(owner, staff.device_id)

    assert register_device(owner, code=staff.device_code).device_code == "A3"


def test_removing_a_device_signs_it_out(owner, staff):
    delete_device(owner, staff.device_id)

    assert read_error(post_device(staff, staff.device_id)) == (401, "invalid_token")


def test_removal_revokes_the_latest_sign_in_on_the_device(client, owner, staff):
    latest_sign_in = register_device(sign_in(client, staff.login), id=staff.device_id)

    delete_device(owner, staff.device_id)

    assert latest_sign_in.get("/account").status_code == 401


def test_signing_in_on_a_removed_device_registers_it_again(client, owner, staff):
    delete_device(owner, staff.device_id)

    register_device(sign_in(client, staff.login), id=staff.device_id)

    devices = read_json(owner.get(f"/stores/{owner.store_id}/access"))["devices"]
    assert [(device["code"], device["userName"], device["isCurrent"]) for device in devices] == [
        ("A1", "Asha Nair", True),
        ("A2", "Ravi Kumar", False),
    ]


def test_another_store_cannot_remove_a_device(owner, other_owner):
    assert read_error(delete_device(other_owner, owner.device_id)) == (404, "not_found")


def test_a_device_keeps_its_code_after_a_restore(unrestored_device):
    assert (
        register_device(unrestored_device, id=unrestored_device.device_id, code="A2").device_code
        == "A2"
    )


def test_a_code_issued_since_the_backup_goes_to_no_new_device(owner, unrestored_device):
    assert register_device(owner).device_code not in ("A1", unrestored_device.device_code)


def test_a_reclaimed_code_is_skipped(owner):
    register_device(owner, code="A2")

    assert register_device(owner).device_code == "A3"


def test_a_new_epoch_reaches_the_devices(session, owner):
    old_epoch = read_json(post_device(owner, owner.device_id))["epoch"]

    start_new_epoch(session.connection())
    session.commit()

    assert read_json(post_device(owner, owner.device_id))["epoch"] != old_epoch


def test_a_store_without_codes_left_is_refused(session, owner):
    set_issued_code_count(session, owner.store_id, len(DEVICE_CODES))

    assert read_error(post_device(owner, str(uuid4()))) == (409, "no_device_codes")
