import json
from contextlib import contextmanager
from dataclasses import replace
from uuid import UUID

import httpx2
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dawabahi.core.database import get_engine
from dawabahi.live.publisher import publish_store_change
from tests.processes import find_free_port, run_api, run_redis
from tests.support import create_staff, create_store, sign_in, wait_until

RECEIVE_TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
def api_address(settings):
    """A second API process. Requests through `client` run in the test process."""
    with run_api() as address:
        yield address


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(socket):
    try:
        while True:
            receive_message(socket)
    except ConnectionClosed:
        return socket.close_code


@contextmanager
def open_socket(address, caller):
    with connect(f"ws://{address}/live", proxy=None) as socket:
        socket.send(json.dumps({"accessToken": caller.access_token}))
        assert receive_message(socket) == {"type": "ready"}
        yield socket


def test_a_change_reaches_a_socket_of_another_process(api_address, owner, staff):
    with open_socket(api_address, staff) as socket:
        publish_store_change(UUID(owner.store_id), UUID(owner.device_id))

        assert receive_message(socket) == {
            "type": "changed",
            "storeId": owner.store_id,
            "sourceDeviceId": owner.device_id,
        }


def test_a_change_of_another_store_is_not_sent(api_address, owner, other_owner):
    with open_socket(api_address, owner) as socket:
        publish_store_change(UUID(other_owner.store_id))
        publish_store_change(UUID(owner.store_id))

        assert receive_message(socket)["storeId"] == owner.store_id


def test_the_socket_of_removed_staff_closes(api_address, owner, staff):
    with open_socket(api_address, staff) as socket:
        owner.delete(f"/stores/{owner.store_id}/members/{staff.user_id}")

        assert receive_close_code(socket) == 4409


def test_the_socket_closes_when_its_user_adds_a_store(api_address, owner):
    with open_socket(api_address, owner) as socket:
        create_store(owner)

        assert receive_close_code(socket) == 4409


def test_the_socket_of_a_removed_device_closes(api_address, owner, staff):
    with open_socket(api_address, staff) as socket:
        owner.delete(f"/stores/{owner.store_id}/devices/{staff.device_id}")

        assert receive_close_code(socket) == 4401


def test_the_socket_closes_when_its_token_expires(api_address, owner, settings, monkeypatch):
    monkeypatch.setattr(settings, "access_token_seconds", 2)

    with open_socket(api_address, sign_in(owner.client, owner.login)) as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ['{"accessToken": "wrong"}', "{}", "not JSON", b"\x00"])
def test_a_first_message_without_a_valid_token_closes_the_socket(api_address, message):
    with connect(f"ws://{api_address}/live", proxy=None) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_an_open_socket_holds_no_database_connection(client, owner):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": owner.access_token})
        socket.receive_json()

        assert wait_until(lambda: get_engine().pool.checkedout() == 0)


def test_a_change_during_a_redis_outage_is_reported_after_it(owner):
    redis_port = find_free_port()
    with (
        run_api({"REDIS_URL": f"redis://127.0.0.1:{redis_port}"}) as address,
        httpx2.Client(base_url=f"http://{address}", trust_env=False) as client,
        open_socket(address, owner) as socket,
    ):
        for _outage in range(2):
            create_staff(replace(owner, client=client))

            with run_redis(redis_port):
                assert receive_message(socket)["storeId"] == owner.store_id
