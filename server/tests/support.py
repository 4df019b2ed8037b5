"""Helpers that create users, stores and devices through the API."""

import secrets
import time
from dataclasses import dataclass, replace
from uuid import uuid4

from fastapi.testclient import TestClient

PASSWORD = "correct horse battery"


@dataclass(frozen=True)
class Caller:
    """A signed-in user. `get`, `post`, `put` and `delete` send their access token."""

    client: TestClient
    user_id: str
    login: str
    access_token: str
    refresh_token: str
    recovery_code: str | None = None
    store_id: str | None = None
    device_id: str | None = None
    device_code: str | None = None

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}

    def request(self, method, path, **options):
        return self.client.request(method, path, headers=self.headers, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)

    def put(self, path, **options):
        return self.request("PUT", path, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)


def read_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


def wait_until(get_result, timeout_seconds=30):
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No truthy result in {timeout_seconds} seconds"
        time.sleep(0.05)
    return result


def generate_phone():
    return f"9{secrets.randbelow(10**9):09d}"


def generate_email():
    return f"{uuid4().hex}@example.com"


def generate_gstin():
    return f"27{''.join(secrets.choice('ABCDEFGHJKLMNP') for _ in range(5))}1234F1Z0"


def create_caller(client, login, session):
    return Caller(
        client=client,
        user_id=session["user"]["id"],
        login=login,
        access_token=session["accessToken"],
        refresh_token=session["refreshToken"],
        recovery_code=session.get("recoveryCode"),
        store_id=session["stores"][0]["id"] if session["stores"] else None,
    )


def sign_up(client, login=None, **fields):
    login = login or generate_phone()
    body = {"name": "Asha Nair", "login": login, "password": PASSWORD, **fields}
    return create_caller(client, login, read_json(client.post("/auth/signup", json=body)))


def post_sign_in(client, login, password=PASSWORD):
    return client.post("/auth/login", json={"login": login, "password": password})


def sign_in(client, login):
    return create_caller(client, login, read_json(post_sign_in(client, login)))


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def build_store_body(**fields):
    return {
        "id": str(uuid4()),
        "name": "Nair Medicals",
        "gstin": generate_gstin(),
        "drugLicence": "MH-PZ1-123456",
        "stateCode": "27",
        "address": "12 Station Road, Pune",
        **fields,
    }


def create_store(caller, **fields):
    store = read_json(caller.post("/stores", json=build_store_body(**fields)))
    return replace(caller, store_id=store["id"])


def register_device(caller, **fields):
    """Return `caller` on a new device of their store."""
    body = {"id": str(uuid4()), "name": "Counter phone", **fields}
    registration = read_json(caller.post(f"/stores/{caller.store_id}/devices", json=body))
    return replace(caller, device_id=body["id"], device_code=registration["code"])


def create_owner(client, **store_fields):
    return register_device(create_store(sign_up(client), **store_fields))


def create_invite(owner, **fields):
    return read_json(owner.post(f"/stores/{owner.store_id}/invites", json=fields))


def create_staff(owner):
    invite = create_invite(owner)
    return register_device(sign_up(owner.client, name="Ravi Kumar", inviteCode=invite["code"]))
