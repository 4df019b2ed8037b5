"""Tries every route and change type as owner, staff, another store's owner and nobody."""

from dataclasses import dataclass
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.routing import iter_route_contexts
from starlette.routing import WebSocketRoute

from dawabahi.app import create_api
from dawabahi.sync.registry import CHANGE_TYPES
from tests.access_table import CHANGE_ACCESS, ROUTE_ACCESS, SOCKET_ACCESS
from tests.images import encode_image
from tests.support import Caller, create_invite, create_owner, create_staff, read_error
from tests.sync_support import build_change, get_sync_params

CALLER_NAMES = ["owner", "staff", "other_owner", "nobody"]


@dataclass(frozen=True)
class StoreFixture:
    owner: Caller
    staff: Caller
    other_owner: Caller
    path_parameters: dict
    nobody: None = None


def create_store_fixture(client):
    owner = create_owner(client)
    staff = create_staff(owner)
    file_id = uuid4()
    owner.put(f"/stores/{owner.store_id}/files/{file_id}", files={"file": encode_image()})
    path_parameters = {
        "store_id": owner.store_id,
        "user_id": staff.user_id,
        "device_id": staff.device_id,
        "invite_id": create_invite(owner)["id"],
        "file_id": file_id,
    }
    return StoreFixture(owner, staff, create_owner(client), path_parameters)


@pytest.fixture(scope="module")
def shared_store(client):
    """For requests that change nothing."""
    return create_store_fixture(client)


def get_headers(caller):
    return caller.headers if caller else {}


def test_every_route_has_a_row():
    route_names, socket_paths = set(), set()
    for route in iter_route_contexts(create_api().routes):
        if isinstance(route.original_route, WebSocketRoute):
            socket_paths.add(route.original_route.path)
        else:
            route_names.update(f"{method} {route.path}" for method in route.methods - {"HEAD"})

    assert route_names == set(ROUTE_ACCESS)
    assert socket_paths == set(SOCKET_ACCESS)


def test_every_change_type_has_a_row():
    assert set(CHANGE_TYPES) == set(CHANGE_ACCESS)


@pytest.mark.parametrize("caller_name", CALLER_NAMES)
@pytest.mark.parametrize("route_name", ROUTE_ACCESS)
def test_a_route_admits_only_its_audience(client, shared_store, route_name, caller_name):
    method, path = route_name.split()
    access = ROUTE_ACCESS[route_name]
    expected_refusal = access.audience.get(caller_name)
    store = shared_store if expected_refusal or method == "GET" else create_store_fixture(client)

    response = client.request(
        method,
        path.format_map(store.path_parameters),
        headers=get_headers(getattr(store, caller_name)),
        **access.build_options(store),
    )

    assert (None if response.is_success else read_error(response)) == expected_refusal


@pytest.mark.parametrize("caller_name", CALLER_NAMES)
@pytest.mark.parametrize("path", SOCKET_ACCESS)
def test_a_socket_admits_only_its_audience(client, shared_store, path, caller_name):
    caller = getattr(shared_store, caller_name)

    with client.websocket_connect(path) as socket:
        socket.send_json({"accessToken": caller.access_token if caller else ""})
        try:
            is_admitted = socket.receive_json() == {"type": "ready"}
        except WebSocketDisconnect:
            is_admitted = False

    assert is_admitted == (caller_name not in SOCKET_ACCESS[path])


@pytest.mark.parametrize("caller_name", CALLER_NAMES)
@pytest.mark.parametrize("change_type", CHANGE_ACCESS)
def test_a_change_type_admits_only_its_audience(client, shared_store, change_type, caller_name):
    """The server checks the role first, so only an admitted caller has the payload refused."""
    caller = getattr(shared_store, caller_name)
    change = build_change(caller or shared_store.owner, change_type, payload=None)

    response = client.post(
        "/sync",
        headers=get_headers(caller),
        params=get_sync_params(shared_store.owner),
        json={"changes": [change]},
    )

    if response.is_success:
        [result] = response.json()["results"]
        refusal = (result["httpStatus"], result["code"])
    else:
        refusal = read_error(response)
    assert refusal == CHANGE_ACCESS[change_type].get(caller_name, (422, "invalid_change"))
